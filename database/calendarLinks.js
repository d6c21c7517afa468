import { buildScopeCondition } from "./eventRows";

// An event with a calendar_id and no calendar_event_id is waiting for its entry to be created.

/**
 * Lists, for the events that match `condition`, what finding their entries takes:
 * { eventId, date, entryId, unmarkedEntry, searchCalendarId }. An entry that was never linked can
 * only be in the calendar `searchCalendarId`; null stands for every calendar.
 */
export async function selectEntryReferences(database, condition, parameters) {
  const rows = await database.getAll(
    `SELECT id AS eventId, date, calendar_event_id AS entryId, unmarked_entry AS unmarkedEntry,
      iif(calendar_event_id IS NULL AND event_id IS NULL, calendar_id, NULL) AS searchCalendarId
    FROM events LEFT JOIN calendar_relinks ON event_id = id WHERE ${condition}`,
    parameters
  );
  return rows.map((row) => ({ ...row, unmarkedEntry: JSON.parse(row.unmarkedEntry) }));
}

export async function getEntryReference(database, id) {
  const [reference] = await selectEntryReferences(database, "id = ?", [id]);
  return reference ?? null;
}

export function listLinkedReferences(database) {
  return selectEntryReferences(database, "calendar_event_id IS NOT NULL", []);
}

export async function updateCalendarLink(transaction, id, link) {
  await transaction.run(
    `UPDATE events SET calendar_event_id = ?, calendar_id = ?, is_calendar_outdated = ?
    WHERE id = ?`,
    [link.calendarEventId, link.calendarId, Number(link.isCalendarOutdated), id]
  );
  await transaction.run("DELETE FROM calendar_relinks WHERE event_id = ?", [id]);
}

/** Records that the events `ids` are to be exported, so that an interrupted export resumes. */
export function requestEntries(transaction, ids, calendarId) {
  return transaction.run(
    `UPDATE events SET calendar_id = coalesce(calendar_id, ?), is_calendar_outdated = 1
    WHERE id IN (SELECT value FROM json_each(?))`,
    [calendarId, JSON.stringify(ids)]
  );
}

export function markEntriesOutdated(transaction, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return transaction.run(
    `UPDATE events SET is_calendar_outdated = 1 WHERE ${sql} AND calendar_event_id IS NOT NULL`,
    parameters
  );
}

export function unlinkOutdatedEvents(transaction) {
  return transaction.run(
    `UPDATE events SET calendar_event_id = NULL, calendar_id = NULL, is_calendar_outdated = 0
    WHERE is_calendar_outdated = 1`
  );
}

/** Lists the latest first, so that upcoming entries are corrected before past ones. */
export async function listOutdatedEventIds(database) {
  const rows = await database.getAll(
    "SELECT id FROM events WHERE is_calendar_outdated = 1 ORDER BY date DESC"
  );
  return rows.map((row) => row.id);
}

/** Lists the calendar id of each of the events `ids` that has an entry. */
export async function listLinkedCalendarIds(database, ids) {
  const rows = await database.getAll(
    `SELECT calendar_id AS calendarId FROM events
    WHERE id IN (SELECT value FROM json_each(?)) AND calendar_event_id IS NOT NULL`,
    [JSON.stringify(ids)]
  );
  return rows.map((row) => row.calendarId);
}
