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

/** Lists the latest first, so that upcoming entries are corrected before past ones. */
export async function listOutdatedEventIds(database) {
  const rows = await database.getAll(
    "SELECT id FROM events WHERE is_calendar_outdated = 1 ORDER BY date DESC"
  );
  return rows.map((row) => row.id);
}
