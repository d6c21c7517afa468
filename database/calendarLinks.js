import { buildScopeCondition } from "./eventRows";

export function updateCalendarLink(transaction, id, link) {
  return transaction.run(
    `UPDATE events SET calendar_event_id = ?, calendar_id = ?, is_calendar_outdated = ?
    WHERE id = ?`,
    [link.calendarEventId, link.calendarId, Number(link.isCalendarOutdated), id]
  );
}

export function markEntriesOutdated(transaction, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  return transaction.run(
    `UPDATE events SET is_calendar_outdated = 1 WHERE ${sql} AND calendar_event_id IS NOT NULL`,
    parameters
  );
}

/** Returns the first of `entryIds` that no event is linked to, or null. */
export async function findUnlinkedEntryId(database, entryIds) {
  if (entryIds.length === 0) return null;
  const row = await database.getFirst(
    `SELECT value AS entryId FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM events WHERE calendar_event_id = value) LIMIT 1`,
    [JSON.stringify(entryIds)]
  );
  return row?.entryId ?? null;
}

/** Lists the latest first, so that upcoming entries are corrected before past ones. */
export async function listOutdatedEventIds(database) {
  const rows = await database.getAll(
    "SELECT id FROM events WHERE is_calendar_outdated = 1 ORDER BY date DESC"
  );
  return rows.map((row) => row.id);
}
