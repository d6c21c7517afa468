import { MOVED_EVENT_DAY_COUNT } from "../constants/limits";
import { addDaysToDate } from "./dates";
import { normalizeLabel } from "./text";

// Review compares every row with every saved event on each edit. Both are immutable.
const titleKeys = new WeakMap();

function getTitleKey(record) {
  if (!titleKeys.has(record)) titleKeys.set(record, normalizeLabel(record.title));
  return titleKeys.get(record);
}

export function hasSameChildAndTitle(first, second) {
  return first.childId === second.childId && getTitleKey(first) === getTitleKey(second);
}

/** Returns the dates between which a saved event can match a row dated `date`. */
export function getMatchRange(date) {
  return {
    startDate: addDaysToDate(date, -MOVED_EVENT_DAY_COUNT),
    endDate: addDaysToDate(date, MOVED_EVENT_DAY_COUNT)
  };
}

/** Returns the `labels` that `event` lacks, without blanks and repeats. */
export function listAddedLabels(event, labels) {
  const knownKeys = new Set(["", ...event.items.map((item) => normalizeLabel(item.label))]);
  return labels.filter((label) => {
    const key = normalizeLabel(label);
    const isAdded = !knownKeys.has(key);
    knownKeys.add(key);
    return isAdded;
  });
}

/** A sheet that omits a time does not change the saved one. */
export function hasTimeChange(event, { startTime, endTime }) {
  if (!startTime) return false;
  return startTime !== event.startTime || (Boolean(endTime) && endTime !== event.endTime);
}

function describeMatch(event, row) {
  const changes = {
    addedItems: listAddedLabels(event, row.items),
    hasTimeChange: hasTimeChange(event, row)
  };
  if (event.date !== row.date) return { type: "moved", event, ...changes };
  const isChanged = changes.addedItems.length > 0 || changes.hasTimeChange;
  return { type: isChanged ? "changed" : "duplicate", event, ...changes };
}

/** Returns the saved event with the same date, child and title as `row`, if any. */
export function findDuplicateEvent(row, savedEvents) {
  return savedEvents.find((event) => event.date === row.date && hasSameChildAndTitle(event, row));
}

function findMovedEvent(row, { rows, savedEvents, today }) {
  const { startDate, endDate } = getMatchRange(row.date);
  const events = savedEvents.filter(
    (event) =>
      event.date >= today &&
      event.date >= startDate &&
      event.date <= endDate &&
      // A rain date shares its event's title, and is not a new date for that event.
      (event.kind === "rainDate") === (row.kind === "rainDate") &&
      hasSameChildAndTitle(event, row)
  );
  if (events.length !== 1) return undefined;

  const isStillListed = rows.some((listedRow) => findDuplicateEvent(listedRow, events));
  return isStillListed ? undefined : events[0];
}

/** Returns how `row`, one of a sheet's `rows`, relates to a saved event, or null if it is new. */
export function findSavedMatch(row, { rows, savedEvents, today }) {
  if (!row.date) return null;
  const event =
    findDuplicateEvent(row, savedEvents) ?? findMovedEvent(row, { rows, savedEvents, today });
  return event ? describeMatch(event, row) : null;
}
