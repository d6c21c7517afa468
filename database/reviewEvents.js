import { selectEvents } from "./eventRows";

/**
 * Lists the events, of any child, that Review compares with a sheet: those saved on or first read
 * for one of `dates`, and those within one of `titleRanges`, each [titleKey, startDate, endDate].
 */
export function listEventsForReview(database, { dates, titleRanges }) {
  return selectEvents(
    database,
    `WHERE rowid IN (
      SELECT rowid FROM events WHERE date IN (SELECT value FROM json_each(?))
      UNION
      SELECT rowid FROM events
      WHERE reading IS NOT NULL AND reading ->> 'date' IN (SELECT value FROM json_each(?))
      UNION
      SELECT titled.rowid FROM json_each(?) CROSS JOIN events AS titled
      WHERE title_key = value ->> 0 AND titled.date BETWEEN value ->> 1 AND value ->> 2
    ) ORDER BY date, rowid`,
    [dates, dates, titleRanges].map((values) => JSON.stringify(values))
  );
}
