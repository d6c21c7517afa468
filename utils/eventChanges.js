import { listMissingLabels } from "./itemLabels";
import { normalizeLabel } from "./text";
import { eventFields } from "./validation";

export const NO_CALENDAR_LINK = {
  calendarEventId: null,
  calendarId: null,
  isCalendarOutdated: false
};

/** Returns the link of an event whose entry has yet to be created in `calendarId`. */
export function requestCalendarLink(calendarId) {
  return { calendarEventId: null, calendarId, isCalendarOutdated: true };
}

// `context` is a result of createChangeContext. `fields` is a result of parseEventInput, or part
// of one.

/** Returns the stored form of `item`, or null if its label or the event's `date` has changed. */
export function findUnchangedItem(event, item, date) {
  const savedItem = event.date === date && event.items.find(({ id }) => id === item.id);
  return savedItem && normalizeLabel(savedItem.label) === normalizeLabel(item.label)
    ? savedItem
    : null;
}

function buildItems({ items, date }, savedEvent, { createId }) {
  const unusedIds = new Set(savedEvent?.items.map((item) => item.id));
  return items.map((item) => {
    const isSaved = unusedIds.delete(item.id);
    const wasPacked = isSaved && Boolean(findUnchangedItem(savedEvent, item, date)?.isPacked);
    return {
      id: isSaved ? item.id : createId(),
      label: item.label,
      isPacked: item.shouldMarkPacked ?? wasPacked
    };
  });
}

export function buildNewEvent(fields, scanId, context) {
  const { autoExportCalendarId } = context;
  return {
    reading: null,
    ...fields,
    id: context.createId(),
    scanId,
    originScanId: scanId,
    items: buildItems(fields, null, context),
    isSubmitted: false,
    notificationId: null,
    ...(autoExportCalendarId ? requestCalendarLink(autoExportCalendarId) : NO_CALENDAR_LINK),
    createdAt: context.timestamp,
    updatedAt: context.timestamp
  };
}

/**
 * Returns `event` with `fields` applied. An item stays packed unless its label or the date
 * changes. An exported event is out of date until its calendar entry has been rewritten.
 */
export function applyEventChanges(event, fields, context) {
  const changed = { ...event, ...fields };
  return {
    ...changed,
    items: buildItems(changed, event, context),
    isSubmitted: event.isSubmitted && changed.kind === "deadline",
    isCalendarOutdated: changed.calendarId !== null,
    updatedAt: context.timestamp
  };
}

export function mergeItems(event, otherEvent) {
  const labels = otherEvent.items.map((item) => item.label);
  return [...event.items, ...listMissingLabels(event.items, labels).map((label) => ({ label }))];
}

function mergeNotes(note, otherNote) {
  if (note.includes(otherNote)) return note;
  return otherNote.includes(note) ? otherNote : `${note}\n${otherNote}`;
}

/** Returns what `event` gains from `otherEvent`: its items, its note, and the times that it has. */
export function getMergeChanges(event, otherEvent) {
  const { startTime, endTime, dismissalTime } = otherEvent;
  return {
    items: mergeItems(event, otherEvent),
    note: mergeNotes(event.note, otherEvent.note),
    ...(startTime && { allDay: false, startTime, endTime }),
    ...(dismissalTime && { dismissalTime })
  };
}

/** Tells whether the notes of all `events` fit in one. */
export function canMergeEvents(events) {
  const note = events.map((event) => event.note).reduce(mergeNotes);
  return eventFields.note.safeParse(note).success;
}
