import { listDuplicateEvents } from "../database/eventFormQueries";
import { listEventsByScan } from "../database/events";
import { writeEvents } from "../database/eventWrites";
import { applyEventChanges } from "../utils/eventChanges";
import { createChangeContext, finishEventChanges } from "./eventChanges";

/** Lists the events of `scan` and its child that the child `childId` does not have yet. */
export async function listReassignableEvents(database, scan, childId) {
  const events = [];
  for (const event of await listEventsByScan(database, scan.id)) {
    if (event.childId !== scan.childId) continue;
    const { title, date } = event;
    const duplicates = await listDuplicateEvents(database, { title, date, childId });
    if (duplicates.length === 0) events.push(event);
  }
  return events;
}

/** Gives those events to the child `childId`. `scan` still names the previous child. */
export async function reassignSheetEvents(services, scan, childId) {
  const context = createChangeContext(services);
  const changedEvents = await services.database.transact(async (transaction) => {
    const savedEvents = await listReassignableEvents(transaction, scan, childId);
    const events = savedEvents.map((event) => applyEventChanges(event, { childId }, context));
    await writeEvents(transaction, events);
    return events;
  });
  await finishEventChanges(services, changedEvents);
}
