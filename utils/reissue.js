import { splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_NOTE_LENGTH } from "../constants/limits";
import { getItemKey } from "./itemKeys";
import { listAddedLabels, listRowItems } from "./review";
import { removeRainDateRemarks } from "./rainDate";
import { countCharacters, normalizeLabel } from "./text";

// A reissue is a three-way merge of the saved event, the new row, and what was read for the event
// before. What the parent changed since that earlier reading is kept. `day` is a row with the
// `date` and the `reading` of one of its days.

const EMPTY_READING = { items: [], startTime: null, endTime: null, dismissalTime: null, note: "" };

function getPreviousReading(event) {
  if (event.reading) return event.reading;
  // Version 1 stored no reading. A scanned event that was never edited is its own.
  const isAsScanned = event.scanId !== null && event.updatedAt === event.createdAt;
  return isAsScanned ? { ...event, items: event.items.map((item) => item.label) } : EMPTY_READING;
}

function includesLabel(labels, label) {
  return labels.some((other) => getItemKey(other) === getItemKey(label));
}

function compareItems(event, day, previous) {
  const savedLabels = event.items.map((item) => item.label);
  const labels = listRowItems(day);
  const readLabels = day.reading?.items ?? [];
  const isRereadLabel = (label) =>
    includesLabel(previous.items, label) && includesLabel(readLabels, label);
  const isOmittedLabel = (label) =>
    includesLabel(previous.items, label) && !includesLabel(labels, label);
  const isUnneededLabel = (label) =>
    day.unneededText.includes(label) && !includesLabel(labels, label);
  // A schedule that only names the event says nothing about its items.
  const hasItemList = !day.shouldKeepSavedItems && labels.length + readLabels.length > 0;
  return {
    addedLabels: listAddedLabels(savedLabels, labels).filter((label) => !isRereadLabel(label)),
    removedLabels: savedLabels.filter(
      (label) => isUnneededLabel(label) || (hasItemList && isOmittedLabel(label))
    )
  };
}

/** Tells whether `day` has a value for `field`, other than the one that was read last time too. */
function hasNewValue(day, previous, field) {
  const value = day[field];
  return Boolean(value) && (value !== previous[field] || value !== day.reading?.[field]);
}

function mergeTimes(event, day, previous) {
  const [startTime, endTime, dismissalTime] = ["startTime", "endTime", "dismissalTime"].map(
    (field) => (hasNewValue(day, previous, field) ? day[field] : event[field])
  );
  return { startTime, endTime: startTime && endTime > startTime ? endTime : null, dismissalTime };
}

function truncateNote(note) {
  if (countCharacters(note) <= MAX_NOTE_LENGTH) return note;
  return `${[...splitGraphemes(note)].slice(0, MAX_NOTE_LENGTH - 1).join("")}…`;
}

/** The parent's own text comes first, so that the length limit never cuts it. */
function mergeReissuedNote(event, day, previous) {
  if (!hasNewValue(day, previous, "note")) {
    // The rain date that was printed for the old date does not hold for a new one.
    const isStale = day.date !== event.date && !day.note;
    return isStale ? removeRainDateRemarks(event.note, previous.note) : event.note;
  }
  const ownNote = event.note.replace(previous.note, "").trim();
  const [savedKey, ownKey, previousKey, newKey] = [
    event.note,
    ownNote,
    previous.note,
    day.note
  ].map(normalizeLabel);
  if (newKey === savedKey || newKey === previousKey) return event.note;
  return ownKey.includes(newKey) ? ownNote : truncateNote(`${ownNote}\n${day.note}`.trim());
}

/** Returns the times and note that `event` has after the reissue, and the items that differ. */
export function compareReissue(event, day) {
  const previous = getPreviousReading(event);
  return {
    ...mergeTimes(event, day, previous),
    ...compareItems(event, day, previous),
    note: mergeReissuedNote(event, day, previous)
  };
}

/** Ignores the date, which differs when the parent has corrected it. */
export function hasReissueChanges(event, day) {
  const { addedLabels, removedLabels, ...fields } = compareReissue(event, {
    ...day,
    date: event.date
  });
  return (
    addedLabels.length + removedLabels.length > 0 ||
    Object.entries(fields).some(([field, value]) => value !== event[field])
  );
}

/** A field that the new sheet omits, or a list that it only adds to, keeps its earlier reading. */
function mergeReadings(previous, { reading, shouldKeepSavedItems }) {
  const inheritedFields = Object.keys(EMPTY_READING)
    .filter((field) => !reading[field]?.length || (field === "items" && shouldKeepSavedItems))
    .map((field) => [field, previous[field]]);
  return { ...reading, ...Object.fromEntries(inheritedFields) };
}

/** Returns the fields that applyEventChanges needs to update `event` from `day`. */
export function getReissueChanges(event, day) {
  const { addedLabels, removedLabels, ...fields } = compareReissue(event, day);
  const previous = getPreviousReading(event);
  return {
    ...fields,
    date: day.date,
    allDay: !fields.startTime,
    items: [
      ...event.items.filter((item) => !removedLabels.includes(item.label)),
      ...addedLabels.map((label) => ({ label }))
    ],
    reading: day.reading ? mergeReadings(previous, day) : null
  };
}
