import { MAX_NOTE_LENGTH, MIN_CONFIDENCE } from "../constants/limits";
import { addDaysToDate } from "./dates";
import { listMissingLabels, splitItemLabels } from "./itemLabels";
import { findUnneededText, isItemAddition, listFormerDates } from "./reviewWording";
import { cleanSingleLineText, countCharacters } from "./text";
import { validateTimeRange } from "./validation";
import { isSchoolDay } from "./weeklyItems";

// A row holds only what was read and what the parent has changed. Whether it is checked, folded or
// already saved is derived, in reviewStatus.js.

const DATE_WARNINGS = ["weekdayMismatch", "uncertainYear"];

export function createBlankRow(key, childId) {
  return {
    key,
    childId,
    date: null,
    title: "",
    items: [],
    newItemLabel: "",
    startTime: null,
    endTime: null,
    dismissalTime: null,
    note: "",
    kind: "event",
    audience: [],
    confidence: 1,
    warnings: [],
    titleSuggestions: [],
    itemSuggestions: [],
    source: null,
    // A range is `dayCount` consecutive days from `date`, with one element of `readings` for each.
    dayCount: 1,
    readings: [],
    // "all", "weekdays" or the indexes of days, once the parent has selected. Null acts as "all".
    daySelection: null,
    isFirstDayReminderOnly: false,
    isAddedByParent: false,
    // From the sheet's wording: see reviewWording.js.
    shouldKeepSavedItems: false,
    formerDates: [],
    unneededText: "",
    // Null until the parent sets the checkbox.
    isCheckedByParent: null,
    // { offerKey, value } once the parent has answered an offer to change saved events.
    answer: null
  };
}

/** Returns what the reader gave for one day. The saved event keeps it for later scans. */
function createReading({ source, date, title, items, startTime, endTime, dismissalTime, note }) {
  return {
    pageIndex: source?.pageIndex ?? null,
    boundingBox: source?.boundingBox ?? null,
    ...{ date, title, items, startTime, endTime, dismissalTime, note }
  };
}

/** An end time with no start, or on the next morning, cannot be saved, so it goes in the note. */
function moveInvalidEndTimeToNote(row) {
  if (validateTimeRange(row) === null) return row;
  const note = `${row.note}\n終了 ${row.endTime}`.trim();
  const isWithinLimit = countCharacters(note) <= MAX_NOTE_LENGTH;
  return { ...row, endTime: null, note: isWithinLimit ? note : row.note };
}

function createDayRow(candidate, key, childId) {
  const row = moveInvalidEndTimeToNote({
    ...createBlankRow(key, childId),
    ...candidate,
    note: candidate.note ?? "",
    // The parent can change the date, so Review compares it with today itself.
    warnings: (candidate.warnings ?? []).filter((warning) => warning !== "pastDate")
  });
  return { ...row, readings: [createReading(row)] };
}

/** Consecutive days form a range only when their keys are equal, so that grouping loses nothing. */
function getRangeKey(row) {
  const { title, items, startTime, endTime, dismissalTime, note, kind, audience, warnings } = row;
  const fields = [title, items, startTime, endTime, dismissalTime, note, kind, audience, warnings];
  return JSON.stringify([...fields, row.confidence < MIN_CONFIDENCE]);
}

/** Returns a row for each of a response's `candidates`, which are in date order, or for a range. */
export function createReviewRows({ candidates, otherDates, pages }, childId) {
  const lineTexts = pages.flatMap(({ lines }) => lines.map(({ words }) => words.join("")));
  const rows = [];
  const lastRowsByKey = new Map();
  candidates.forEach((candidate, index) => {
    const row = {
      ...createDayRow(candidate, `candidate-${index}`, childId),
      shouldKeepSavedItems: isItemAddition(candidate, lineTexts),
      formerDates: listFormerDates(candidate, otherDates),
      // On a sheet with several events, another line may be about another event.
      unneededText: findUnneededText([
        candidate.source?.text ?? "",
        ...(candidates.length === 1 ? lineTexts : [])
      ])
    };
    const rangeKey = getRangeKey(row);
    const range = lastRowsByKey.get(rangeKey);
    if (range?.date && addDaysToDate(range.date, range.dayCount) === row.date) {
      range.dayCount++;
      range.readings.push(...row.readings);
    } else {
      rows.push(row);
      lastRowsByKey.set(rangeKey, row);
    }
  });
  return rows;
}

/** Returns a row that the parent adds, for an element of the response's `otherDates` if given. */
export function createAddedRow(key, childId, otherDate) {
  const row = otherDate ? createDayRow(otherDate, key, childId) : createBlankRow(key, childId);
  return { ...row, isAddedByParent: true };
}

export function listRowDates({ date, dayCount }) {
  if (!date) return [];
  return Array.from({ length: dayCount }, (_, index) =>
    index === 0 ? date : addDaysToDate(date, index)
  );
}

/** Returns the days to save. A range that has begun omits its past days unless they are selected. */
export function listSelectedDates(row, today) {
  const dates = listRowDates(row);
  if (Array.isArray(row.daySelection)) {
    return dates.filter((_, index) => row.daySelection.includes(index));
  }
  const remainingDates = dates.at(-1) < today ? dates : dates.filter((date) => date >= today);
  return row.daySelection === "weekdays"
    ? remainingDates.filter((date) => isSchoolDay(date))
    : remainingDates;
}

/** Returns the labels to save: blank ones are dropped, and text in the add field is kept. */
export function listRowItems({ items, newItemLabel }) {
  return [...items.filter(cleanSingleLineText), ...splitItemLabels(newItemLabel)];
}

/** Returns the `labels` that `knownLabels` lacks, without blanks and repeats. */
export function listAddedLabels(knownLabels, labels) {
  const knownItems = knownLabels.map((label) => ({ label }));
  return listMissingLabels(knownItems, labels.filter(cleanSingleLineText));
}

// A parent who corrects a row has compared it with the sheet, so each patch ends a low confidence.

export function getItemsPatch(labels) {
  return { items: listAddedLabels([], labels), confidence: 1 };
}

export function getTitlePatch(title) {
  return { title, confidence: 1 };
}

export function getDatePatch(row, date) {
  const warnings = row.warnings.filter((warning) => !DATE_WARNINGS.includes(warning));
  return { date, warnings, confidence: 1 };
}

/** Returns the input that Register saves for `row`, which validateEvent accepts too. */
export function toEventInput(row) {
  const { title, date, startTime, endTime, dismissalTime, childId, kind, note } = row;
  return {
    ...{ title, date, startTime, endTime, dismissalTime, childId, kind, note },
    allDay: !startTime && !endTime,
    items: listRowItems(row).map((label) => ({ label }))
  };
}
