import { selectEntryReferences } from "./calendarLinks";
import { buildScopeCondition, toEventRow, toItemRows } from "./eventRows";
import { upsertRows } from "./upsertRows";

/** Inserts or replaces `events` with their items. */
export async function writeEvents(transaction, events) {
  await upsertRows(transaction, "events", events.map(toEventRow));
  await transaction.run("DELETE FROM items WHERE event_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(events.map((event) => event.id))
  ]);
  await upsertRows(transaction, "items", events.flatMap(toItemRows));
}

/** Deletes the events in `scope`, and returns references to their calendar entries. */
export async function deleteEventRows(transaction, scope) {
  const { sql, parameters } = buildScopeCondition(scope);
  const condition = `${sql} AND calendar_id IS NOT NULL`;
  const references = await selectEntryReferences(transaction, condition, parameters);
  await transaction.run(`DELETE FROM events WHERE ${sql}`, parameters);
  return references;
}

/** Like deleteEventRows, for the events `ids`. */
export async function deleteEventsByIds(transaction, ids) {
  const references = [];
  for (const id of ids) references.push(...(await deleteEventRows(transaction, { id })));
  return references;
}

export function updateItemPacked(transaction, itemId, isPacked) {
  return transaction.run("UPDATE items SET is_packed = ? WHERE id = ?", [Number(isPacked), itemId]);
}

export function updateDeadlineSubmitted(transaction, id, isSubmitted, updatedAt) {
  return transaction.run(
    "UPDATE events SET is_submitted = ?, updated_at = ? WHERE id = ? AND kind = 'deadline'",
    [Number(isSubmitted), updatedAt, id]
  );
}
