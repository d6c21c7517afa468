import { addHours } from "date-fns/addHours";

import { addChildPrefix, formatDismissal, formatEventTitle, formatItemList } from "./eventText";

// An entry's id differs from phone to phone, so its notes end with a mark that names its event.
const MARK_PATTERN = /\[あしたく [\w-]+\]/g;
const MARK_ID_LENGTH = 12;

export function formatMark(eventId) {
  return `[あしたく ${eventId.slice(-MARK_ID_LENGTH)}]`;
}

/** Returns the last mark in `notes`, or null. An earlier one is text from the event's own note. */
export function parseMark(notes) {
  return notes.match(MARK_PATTERN)?.at(-1) ?? null;
}

function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join("\n\n");
}

export function appendMark(notes, eventId) {
  return joinParagraphs([notes, formatMark(eventId)]);
}

/** Returns the entry for `event` without its mark, which is how version 1.0 wrote it. */
export function formatUnmarkedEntry(event, child) {
  const itemList = event.items.length > 0 ? formatItemList(event.items) : "";
  return {
    title: addChildPrefix(formatEventTitle(event), child),
    notes: joinParagraphs([formatDismissal(event), itemList, event.note]),
    date: event.date,
    startTime: event.startTime,
    endTime: event.endTime
  };
}

/** Returns what the device calendar stores for `event`. `child` is null when it has none. */
export function formatCalendarEntry(event, child) {
  const entry = formatUnmarkedEntry(event, child);
  return { ...entry, notes: appendMark(entry.notes, event.id) };
}

/**
 * Tells whether `entry` belongs to the event `eventId`. An entry without a mark does only if it has
 * every field of `unmarkedEntry`, which is null unless version 1.0 may have exported the event.
 */
export function isOwnEntry(entry, { eventId, unmarkedEntry }) {
  const mark = parseMark(entry.notes);
  if (mark !== null) return mark === formatMark(eventId);
  if (unmarkedEntry === null) return false;
  return Object.entries(unmarkedEntry).every(([name, value]) => entry[name] === value);
}

/** An entry with no end time lasts an hour. */
function getEndTime({ startTime, endTime }) {
  if (endTime || !startTime) return endTime;
  return addHours(`1970-01-01T${startTime}Z`, 1).toISOString().slice(11, 16);
}

/** Tells whether `entry` shows all of `expectedEntry`. The family may have added to its notes. */
export function isEntryCurrent(entry, expectedEntry) {
  return (
    ["title", "date", "startTime"].every((name) => entry[name] === expectedEntry[name]) &&
    getEndTime(entry) === getEndTime(expectedEntry) &&
    entry.notes.includes(expectedEntry.notes)
  );
}
