import { findDates } from "../grammar/dates.js";
import { WEEKDAY_NAMES, parseWeekday } from "../grammar/weekdays.js";
import { getMinConfidence } from "../text/legibility.js";

const DAY_NUMBER =
  /^[^\p{L}\d]?(?<day>3[01]|[12]\d|0?[1-9])(?<weekday>[月火水木金土])?[^\p{L}\d]?$/u;
const MONTH_CELL = /^(?:(?:令和|R|20)\d{1,2}年)?[^\p{L}\d]?(1[0-2]|[1-9])(?:月|がつ)[^\p{L}\d]?$/u;
const MAX_DATE_OFFSET = 1;

export const UNREAD_DAY = {
  day: null,
  month: null,
  weekday: null,
  confidence: 0,
  weekdayConfidence: 0
};

export function parseMonthCell(cell) {
  return Number(cell.text.match(MONTH_CELL)?.[1]) || null;
}

/** Reads the weekday of a passage or cell, with a confidence of 0 for a repaired character. */
export function readWeekday(passage, weekday = parseWeekday(passage.text)) {
  if (weekday === null) return {};
  const weekdayConfidence = getMinConfidence(WEEKDAY_NAMES[weekday], passage, 0);
  return { weekday, weekdayConfidence };
}

function createReading({ day, month = null, weekday }, passage) {
  const confidence = getMinConfidence(String(day), passage, 0.5);
  return { ...UNREAD_DAY, day, month, confidence, ...readWeekday(passage, weekday) };
}

/**
 * Reads the day that a cell or a row starts with: 9, 9水, 6/9 or 6月9日(水). Returns a reading for
 * alignDays with the date `mention` (null for a bare number) and the `remainder`, or null.
 */
export function readDay(passage) {
  const { text } = passage;
  const number = text
    .replaceAll(" ", "")
    .replace(/[lI|!]/g, "1")
    .match(DAY_NUMBER)?.groups;
  if (number) {
    const date = { day: Number(number.day), weekday: parseWeekday(number.weekday ?? "") };
    return { ...createReading(date, passage), mention: null, remainder: "" };
  }
  const [mention] = findDates(text);
  if (!mention || mention.start > MAX_DATE_OFFSET) return null;
  const reading = createReading(mention.spans[0].date, passage);
  return { ...reading, mention, remainder: text.slice(mention.end) };
}
