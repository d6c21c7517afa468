import { getEvent, listEventsByIds } from "../database/events";
import {
  deleteEventsByIds,
  updateDeadlineSubmitted,
  updateItemPacked,
  writeEvents
} from "../database/eventWrites";
import { listRainDates } from "../database/rainDates";
import { toDateString } from "../utils/dates";
import { applyEventChanges, buildNewEvent, getMergeChanges } from "../utils/eventChanges";
import { getEarliestPostponementDate } from "../utils/postponement";
import { eventFields, parseEventInput } from "../utils/validation";
import { deleteWithEntries } from "./calendarEntries";
import { createChangeContext, finishEventChanges, writeEventChanges } from "./eventChanges";

async function requireEvent(transaction, id) {
  const event = await getEvent(transaction, id);
  if (!event) throw new Error(`event ${id} does not exist`);
  return event;
}

/** Resolves with the result of a save for the first of `newEvents`. */
async function addEvents(services, newEvents) {
  await services.database.transact((transaction) => writeEvents(transaction, newEvents));
  const { events } = await finishEventChanges(services, newEvents);
  return { event: events[0], isMerged: false, failedEntryCount: 0 };
}

async function changeEvent(services, id, fields, replacedIds) {
  const context = createChangeContext(services);
  let change;

  async function writeChanges(transaction) {
    const savedEvent = await requireEvent(transaction, id);
    change = await writeEventChanges(transaction, savedEvent, fields, context, replacedIds);
    return change.entryReferences;
  }

  const { failedEntryCount } = await deleteWithEntries(services, writeChanges, true);
  const { events } = await finishEventChanges(services, [change.event]);
  return { event: events[0], isMerged: change.isMerged, failedEntryCount };
}

/**
 * Adds an event, or edits the one with `input.id`, which then replaces the events `replacedIds`.
 * Resolves with { event, isMerged, failedEntryCount }, and rejects when `input` is invalid.
 */
export async function saveEvent(services, input, { replacedIds } = {}) {
  const fields = parseEventInput(input);
  return input.id
    ? changeEvent(services, input.id, fields, replacedIds)
    : addEvents(services, [buildNewEvent(fields, null, createChangeContext(services))]);
}

/** Adds the items, note and times of `input` to the event `id`, which it would duplicate. */
export async function mergeIntoEvent(services, id, input) {
  const event = await requireEvent(services.database, id);
  const changes = getMergeChanges(event, parseEventInput(input));
  eventFields.note.parse(changes.note);
  return { ...(await changeEvent(services, id, changes)), isMerged: true };
}

/** Adds `input`, and the rain dates of `event`, for `childId`, with their sheet and nothing packed. */
export async function copyEvent(services, event, input, childId) {
  const context = createChangeContext(services);
  function buildCopy(source, sourceInput = source) {
    const items = sourceInput.items.map(({ label }) => ({ label }));
    const fields = parseEventInput({ ...sourceInput, childId, items });
    return buildNewEvent({ ...fields, reading: source.reading }, source.scanId, context);
  }

  const copy = buildCopy(event, input);
  const hasOwnRainDate = (await listRainDates(services.database, copy)).length > 0;
  const rainDates = hasOwnRainDate ? [] : await listRainDates(services.database, event);
  const laterRainDates = rainDates.filter(({ date }) => date > copy.date);
  return addEvents(services, [copy, ...laterRainDates.map((rainDate) => buildCopy(rainDate))]);
}

/** Moves an event to `newDate` as saveEvent would, together with the form's unsaved `edits`. */
export async function postponeEvent(services, id, newDate, { edits, replacedIds } = {}) {
  const date = eventFields.date.parse(newDate);
  const event = await requireEvent(services.database, id);
  const earliestDate = getEarliestPostponementDate(event.date, toDateString(new Date()));
  if (date < earliestDate) throw new Error(`newDate is ${date}; the earliest is ${earliestDate}`);
  return changeEvent(services, id, { ...(edits && parseEventInput(edits)), date }, replacedIds);
}

export function deleteEvents(services, ids, { shouldRemoveEntries = false } = {}) {
  const deleteRows = (transaction) => deleteEventsByIds(transaction, ids);
  return deleteWithEntries(services, deleteRows, shouldRemoveEntries);
}

/**
 * Keeps rain dates whose items are needed although the outing was held. Each becomes an ordinary
 * event that is named after its first item, such as お弁当の日.
 */
export async function keepRainDates(services, ids) {
  const context = createChangeContext(services);
  const toOrdinaryEvent = (rainDate) =>
    applyEventChanges(
      rainDate,
      { kind: "event", title: `${rainDate.items[0].label}の日` },
      context
    );

  const keptEvents = await services.database.transact(async (transaction) => {
    const events = (await listEventsByIds(transaction, ids)).map(toOrdinaryEvent);
    await writeEvents(transaction, events);
    return events;
  });
  await finishEventChanges(services, keptEvents);
}

export async function setItemPacked({ database }, itemId, isPacked) {
  await database.transact((transaction) => updateItemPacked(transaction, itemId, isPacked));
}

export async function setDeadlineSubmitted({ database }, id, isSubmitted) {
  await database.transact((transaction) =>
    updateDeadlineSubmitted(transaction, id, isSubmitted, new Date().toISOString())
  );
}
