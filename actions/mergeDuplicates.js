import { listUnassignedDuplicates } from "../database/duplicateEvents";
import { getEvent } from "../database/events";
import { deleteEventRows, writeEvents } from "../database/eventWrites";
import { applyEventChanges, canMergeEvents } from "../utils/eventChanges";
import { inheritFromReplacedEvents } from "../utils/postponement";

/**
 * Merges the events that would be duplicates once `childId` is cleared from them. Returns the entry
 * references of the deleted events.
 */
export async function mergeUnassignedDuplicates(transaction, childId, context) {
  const entryReferences = [];
  for (const { assignedId, unassignedId } of await listUnassignedDuplicates(transaction, childId)) {
    const keptEvent = await getEvent(transaction, unassignedId);
    const duplicate = await getEvent(transaction, assignedId);
    if (!canMergeEvents([keptEvent, duplicate])) continue;

    const remindEnabled = keptEvent.remindEnabled || duplicate.remindEnabled;
    const changes = inheritFromReplacedEvents(keptEvent, { remindEnabled }, [duplicate]);
    await writeEvents(transaction, [applyEventChanges(keptEvent, changes, context)]);
    entryReferences.push(...(await deleteEventRows(transaction, { id: duplicate.id })));
  }
  return entryReferences;
}
