import { selectEvents } from "./eventRows";

/**
 * Lists the events, of any child, that Review compares with a sheet: those saved on or first read
 * for one of `dates`, and those with one of `titleKeys` from `startDate` to `endDate`.
 */
export function listEventsForReview(database, { dates, titleKeys, startDate, endDate }) {
  return selectEvents(
    database,
    `WHERE rowid IN (
      SELECT rowid FROM events WHERE date IN (SELECT value FROM json_each(?))
      UNION
      SELECT rowid FROM events
      WHERE reading IS NOT NULL AND reading ->> 'date' IN (SELECT value FROM json_each(?))
      UNION
      SELECT rowid FROM events
      WHERE title_key IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?
    ) ORDER BY date, rowid`,
    [...[dates, dates, titleKeys].map((values) => JSON.stringify(values)), startDate, endDate]
  );
}
