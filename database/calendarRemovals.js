// A removal is the entry reference of a deleted event. It stays until the entry has been removed.

export async function insertRemovals(transaction, references) {
  if (references.length === 0) return;
  await transaction.run(
    `INSERT OR REPLACE INTO calendar_removals (event_id, reference)
    SELECT value ->> 'eventId', value FROM json_each(?)`,
    [JSON.stringify(references)]
  );
}

export async function listRemovals(database) {
  const rows = await database.getAll("SELECT reference FROM calendar_removals");
  return rows.map((row) => JSON.parse(row.reference));
}

export function deleteRemovals(transaction, eventIds) {
  return transaction.run(
    "DELETE FROM calendar_removals WHERE event_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(eventIds)]
  );
}

/** Counts the entries that are waiting to be created, updated or removed. */
export async function countPendingEntries(database) {
  const row = await database.getFirst(
    `SELECT (SELECT count(*) FROM events WHERE is_calendar_outdated = 1)
      + (SELECT count(*) FROM calendar_removals) AS entryCount`
  );
  return row.entryCount;
}
