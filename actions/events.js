import { findRainDateEvent, getEvent } from "../database/events";
import {
  deleteEventRows,
  updateDeadlineSubmitted,
  updateItemPacked,
  writeEvents
} from "../database/eventWrites";
import { applyEventChanges, buildNewEvent, getRainDateChanges } from "../utils/eventChanges";
import { eventFields, parseEventInput } from "../utils/validation";
import { deleteWithEntries } from "./calendarEntries";
import { createChangeContext, finishEventChanges } from "./eventChanges";

async function requireEvent(transaction, id) {
  const event = await getEvent(transaction, id);
  if (!event) throw new Error(`event ${id} does not exist`);
  return event;
}

async function finishEventChange(services, event) {
  const { events, hasMissedReminder } = await finishEventChanges(services, [event]);
  return { event: events[0], hasMissedReminder };
}

/** Adds an event, or edits the one with `input.id`. Rejects when `input` is invalid. */
export async function saveEvent(services, input) {
  const fields = parseEventInput(input);
  const context = createChangeContext(services);

  const savedEvent = await services.database.transact(async (transaction) => {
    const event = input.id
      ? applyEventChanges(await requireEvent(transaction, input.id), fields, context)
      : buildNewEvent(fields, null, context);
    await writeEvents(transaction, [event]);
    return event;
  });
  return finishEventChange(services, savedEvent);
}

export function deleteEvent(services, id, { shouldRemoveEntries = false } = {}) {
  const deleteRows = (transaction) => deleteEventRows(transaction, { id });
  return deleteWithEntries(services, deleteRows, shouldRemoveEntries);
}

export async function setItemPacked({ database }, itemId, isPacked) {
  await database.transact((transaction) => updateItemPacked(transaction, itemId, isPacked));
}

export async function setDeadlineSubmitted({ database }, id, isSubmitted) {
  await database.transact((transaction) =>
    updateDeadlineSubmitted(transaction, id, isSubmitted, new Date().toISOString())
  );
}

/**
 * Moves an event to `newDate`. It replaces its registered rain date, unless that is still later
 * than `newDate` and so remains a fallback.
 */
export async function postponeEvent(services, id, newDate) {
  const date = eventFields.date.parse(newDate);
  const context = createChangeContext(services);
  let movedEvent;

  async function moveEvent(transaction) {
    const event = await requireEvent(transaction, id);
    const rainDate = await findRainDateEvent(transaction, event);
    const isReplacing = rainDate !== null && rainDate.date <= date;

    const changes = { date, ...(isReplacing && getRainDateChanges(event, rainDate)) };
    movedEvent = applyEventChanges(event, changes, context);
    await writeEvents(transaction, [movedEvent]);

    const entryIds = isReplacing ? await deleteEventRows(transaction, { id: rainDate.id }) : [];
    return entryIds.filter((entryId) => entryId !== movedEvent.calendarEventId);
  }

  const { failedEntryCount } = await deleteWithEntries(services, moveEvent, true);
  return { ...(await finishEventChange(services, movedEvent)), failedEntryCount };
}
