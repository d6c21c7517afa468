import { selectEntryReferences } from "./calendarLinks";

// A relink is an event whose entry has yet to be looked up, after a restore or an upgrade.

/** Each of `relinks` is { eventId, unmarkedEntry }. */
export function insertRelinks(transaction, relinks) {
  return transaction.run(
    `INSERT OR REPLACE INTO calendar_relinks (event_id, unmarked_entry)
    SELECT value ->> 'eventId', value ->> 'unmarkedEntry' FROM json_each(?)`,
    [JSON.stringify(relinks)]
  );
}

export function listRelinks(database) {
  return selectEntryReferences(database, "id IN (SELECT event_id FROM calendar_relinks)");
}

/** Records that the events `ids` have no entry. An export that is waiting stays requested. */
export async function dismissRelinks(transaction, ids) {
  const parameters = [JSON.stringify(ids)];
  await transaction.run(
    `UPDATE events SET calendar_event_id = NULL, calendar_id = NULL, is_calendar_outdated = 0
    WHERE id IN (SELECT value FROM json_each(?)) AND calendar_event_id IS NOT NULL`,
    parameters
  );
  await transaction.run(
    "DELETE FROM calendar_relinks WHERE event_id IN (SELECT value FROM json_each(?))",
    parameters
  );
}
