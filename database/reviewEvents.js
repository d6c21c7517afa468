import { selectEvents } from "./eventRows";

/**
 * Lists the events of `childIds` (which can hold null) that Review compares with a sheet: those
 * from `startDate` to `endDate`, and those saved on or first read for one of `dates`.
 */
export function listEventsForReview(database, { childIds, dates, startDate, endDate }) {
  return selectEvents(
    database,
    `WHERE rowid IN (
      SELECT rowid FROM events WHERE date BETWEEN ? AND ?
      UNION
      SELECT rowid FROM events WHERE date IN (SELECT value FROM json_each(?))
      UNION
      SELECT rowid FROM events
      WHERE reading IS NOT NULL AND reading ->> 'date' IN (SELECT value FROM json_each(?))
    ) AND EXISTS (SELECT 1 FROM json_each(?) WHERE value IS child_id) ORDER BY date, rowid`,
    [startDate, endDate, ...[dates, dates, childIds].map((values) => JSON.stringify(values))]
  );
}
