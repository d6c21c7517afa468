import { WEEKDAY_NAMES } from "../../candidates/printedSheet.js";
import { countMatches } from "../../collections.js";
import { findDates } from "../grammar/dates.js";
import { parseWeekday } from "../grammar/weekdays.js";
import { REWRITTEN_CHARACTER_CONFIDENCE, getMinConfidence } from "../text/legibility.js";
import { EVENT_WORDS } from "../vocabulary/words.js";

// "9", "(9)", "9水"
const DAY_NUMBER =
  /^[^\p{L}\d]?(?<day>3[01]|[12]\d|0?[1-9])(?<weekday>[月火水木金土])?[^\p{L}\d]?$/u;
// "6月", "令和9年6月"
const MONTH_CELL = /^(?:(?:令和|R|20)\d{1,2}年)?[^\p{L}\d]?(1[0-2]|[1-9])(?:月|がつ)[^\p{L}\d]?$/u;
// "9 遠足", "9遠足", but not a grade, a time or a lesson count.
const NUMBER_AND_TITLE = /^(\d{1,2})(?: |(?=[^\d\s年時:・/〜月日校学歳(.、]{2}))(.+)/;
// "3〜12". Ranges that end below 7 are more often grades or periods.
const BARE_RANGE = /^\d{1,2}〜(?:[7-9]|\d\d)$/;
const MISREAD_ONE = /[lI|!]/g;
const LETTER = /\p{L}/u;
// One mark may precede the date.
const MAX_DATE_OFFSET = 1;
const MAX_DAY_NUMBER_LENGTH = 2;

/** The reading of a cell in which no day was recognized; see alignDays. */
export const UNREAD_DAY = {
  day: null,
  month: null,
  weekday: null,
  confidence: 0,
  weekdayConfidence: 0
};

/** Returns the month of a cell that holds only a month, or null. */
export function parseMonthCell(cell) {
  return Number(cell.text.match(MONTH_CELL)?.[1]) || null;
}

/** In a row of month headers, "4月" would otherwise read as the 4th, a Monday. */
export const isMonthRow = (cells) => countMatches(cells, parseMonthCell) > 1;

/** Counts the day numbers that are one more than the number before them. An unread day is null. */
export function countConsecutiveDays(days) {
  return countMatches(days, (day, index) => days[index - 1] && day === days[index - 1] + 1);
}

/** Reads the weekday of a passage or cell, with a confidence of 0 for a repaired character. */
export function readWeekday(passage, weekday = parseWeekday(passage.text)) {
  if (weekday === null) return {};
  const weekdayConfidence = getMinConfidence(WEEKDAY_NAMES[weekday], passage, 0);
  return { weekday, weekdayConfidence };
}

function createReading({ day, month = null, weekday }, passage) {
  const confidence = getMinConfidence(String(day), passage, REWRITTEN_CHARACTER_CONFIDENCE);
  return { ...UNREAD_DAY, day, month, confidence, ...readWeekday(passage, weekday) };
}

/**
 * Reads the day that a cell or a row starts with: 9, 9水, 6/9 or 6月9日(水). Returns a reading for
 * alignDays with the date `mention` (null for a bare number) and the `remainder`, or null.
 */
export function readDay(passage) {
  const { text } = passage;
  const number = text.replaceAll(" ", "").replace(MISREAD_ONE, "1").match(DAY_NUMBER)?.groups;
  if (number) {
    const date = { day: Number(number.day), weekday: parseWeekday(number.weekday ?? "") };
    return { ...createReading(date, passage), mention: null, remainder: "" };
  }
  const [mention] = findDates(text.replace(BARE_RANGE, "$&日"));
  if (!mention || mention.start > MAX_DATE_OFFSET) return null;
  const reading = createReading(mention.spans[0].date, passage);
  return { ...reading, mention, remainder: text.slice(mention.end) };
}

/** Separates a calendar cell's day `reading` from its `titleRows`. */
export function readGridCell(rows) {
  if (rows.length === 0) return { reading: UNREAD_DAY, titleRows: [] };
  const [firstRow, ...otherRows] = rows;
  const [, number, title = ""] = firstRow.text.match(NUMBER_AND_TITLE) ?? [];
  const reading = readDay(firstRow) ?? (number && readDay({ ...firstRow, text: number }));
  if (!reading) {
    const isMisreadNumber =
      firstRow.text.length <= MAX_DAY_NUMBER_LENGTH && !EVENT_WORDS.has(firstRow.text);
    return { reading: UNREAD_DAY, titleRows: isMisreadNumber ? otherRows : rows };
  }
  const text = reading.mention ? reading.remainder : title;
  return {
    reading,
    titleRows: LETTER.test(text) ? [{ ...firstRow, text }, ...otherRows] : otherRows
  };
}
