import { addDaysToDate } from "./dates";
import { getMergeChanges, mergeItems, requestCalendarLink } from "./eventChanges";
import {
  canBeOuting,
  hasRelatedTitle,
  isRainDate,
  removeRainDateRemarks,
  scoreMatch,
  selectOuting
} from "./rainDate";

// `nearbyEvents` is a result of listNearbyEvents. `event` has its edits, but still its saved date.

export function getEarliestPostponementDate(eventDate, today) {
  return eventDate < today ? today : addDaysToDate(eventDate, 1);
}

/** Returns the rain dates that are reserved for `event`, in the order of `nearbyEvents`. */
export function selectRainDates(event, nearbyEvents) {
  const otherEvents = nearbyEvents.filter(({ id }) => id !== event.id);
  return otherEvents.filter(
    (other) => isRainDate(other) && selectOuting(other, [event, ...otherEvents]) === event
  );
}

function couldBeReservedFor(event, rainDate, nearbyEvents) {
  if (hasRelatedTitle(event, rainDate)) return [event.childId, null].includes(rainDate.childId);
  const otherEvents = nearbyEvents.filter(({ id }) => id !== event.id);
  return rainDate.childId === event.childId && selectOuting(rainDate, otherEvents) === null;
}

/**
 * Returns the rain dates that a move to `newDate` makes obsolete: those of `event` up to that date,
 * and any on that date that could be its own. The parent has to confirm the unsure ones.
 */
export function selectObsoleteRainDates(event, newDate, nearbyEvents) {
  if (!canBeOuting(event)) return { sureRainDates: [], unsureRainDates: [] };
  const passedRainDates = selectRainDates(event, nearbyEvents).filter(
    ({ date }) => date <= newDate
  );
  const sureRainDates = passedRainDates.filter((rainDate) => scoreMatch(event, rainDate) > 0);
  const isPossible = (other) =>
    passedRainDates.includes(other) ||
    (other.date === newDate && isRainDate(other) && couldBeReservedFor(event, other, nearbyEvents));
  return {
    sureRainDates,
    unsureRainDates: nearbyEvents.filter(
      (other) => isPossible(other) && !sureRainDates.includes(other)
    )
  };
}

/** Returns the times in `fields` that differ from those of `savedEvent`. */
function getEditedTimes(savedEvent, fields) {
  const isEdited = (name) => fields[name] !== savedEvent[name];
  const { allDay, startTime, endTime, dismissalTime } = fields;
  return {
    ...(["startTime", "endTime"].some(isEdited) && { allDay, startTime, endTime }),
    ...(isEdited("dismissalTime") && { dismissalTime })
  };
}

/**
 * Returns `savedEvent` with `fields`, and with what it inherits from `replacedEvents`: the items of
 * each, the note and times of those on its new date, and an export if it has none of its own.
 */
export function inheritFromReplacedEvents(savedEvent, fields, replacedEvents) {
  const editedEvent = { ...savedEvent, ...fields };
  const note = replacedEvents.some(isRainDate)
    ? removeRainDateRemarks(editedEvent.note, savedEvent.reading?.note ?? "")
    : editedEvent.note;
  const mergedEvent = replacedEvents.reduce(
    (event, other) => ({
      ...event,
      ...(other.date === event.date
        ? getMergeChanges(event, other)
        : { items: mergeItems(event, other) }),
      ...(other.calendarId && !event.calendarId && requestCalendarLink(other.calendarId))
    }),
    { ...editedEvent, note }
  );
  return { ...mergedEvent, ...getEditedTimes(savedEvent, editedEvent) };
}
