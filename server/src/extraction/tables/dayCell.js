import { WEEKDAY_NAMES } from "../../candidates/printedSheet.js";
import {
  applyRule,
  getMinConfidence,
  joinPassages,
  slicePassage
} from "../../document/passages.js";
import { findDates } from "../../japanese/dates.js";
import { isWeekday, parseWeekday } from "../../japanese/weekdays.js";
import { EVENT_WORDS } from "../../japanese/words.js";

// "9", "(9)", "9水"
const DAY_NUMBER =
  /^[^\p{L}\d]?(?<day>3[01]|[12]\d|0?[1-9])(?<weekday>[月火水木金土か]|げつ|すい|もく|きん)?[^\p{L}\d]?$/u;
// "g/9(水)": the weekday shows that this is a date, although its month was misread.
const DAMAGED_DATE = /^.{0,3}?(?<day>3[01]|[12]\d|[1-9])日?\((?<weekday>[月火水木金土日])\)$/;
// "6月", "令和9年6月"
const MONTH_CELL = /^(?:(?:令和|R|20)\d{1,2}年)?[^\p{L}\d]?(1[0-2]|[1-9])(?:月|がつ)[^\p{L}\d]?$/u;
// "9 遠足", "9遠足", but not a grade, a time or a lesson count.
const NUMBER_AND_TITLE = /^(\d{1,2})(?: |(?=[^\d\s年時:・/〜月日校学歳(.、]{2}))(.+)/;
// "3〜12". Ranges that end below 7 are more often grades or periods.
const BARE_RANGE = /^\d{1,2}〜(?:[7-9]|\d\d)$/;
const LETTER = /\p{L}/u;
// What may precede the date.
const DATE_PREFIX = /^(?:.?|(?<rainDate>.?予備日.?))$/;
// In a calendar, the time after the day's lesson count is its dismissal: "5時間 14:45"
const LESSON_COUNT_RULE = [/^\d ?時間 ?(1\d:\d\d)$/g, "$1下校"];
const MAX_DAY_NUMBER_LENGTH = 2;

/** The reading of a cell in which no day was recognized; see alignDays. */
export const UNREAD_DAY = {
  day: null,
  month: null,
  weekday: null,
  confidence: 0,
  weekdayConfidence: 0
};

/** Groups cells by `key`, "rowIndex" or "columnIndex", in ascending order of its value. */
export function groupCells(cells, key) {
  const groups = [];
  for (const cell of cells) {
    groups[cell[key]] ??= [];
    groups[cell[key]].push(cell);
  }
  // Removes the holes at the values that no cell has.
  return groups.filter(Boolean);
}

/** Returns the month of a cell that holds only a month, or null. */
export function parseMonthCell(cell) {
  return Number(cell.text.match(MONTH_CELL)?.[1]) || null;
}

/** Reads the weekday of a passage or cell. */
export function readWeekday(passage, weekday = parseWeekday(passage.text)) {
  if (weekday === null) return {};
  const weekdayConfidence = getMinConfidence(passage, WEEKDAY_NAMES[weekday]);
  return { weekday, weekdayConfidence };
}

function createReading({ day, month = null, weekday }, passage) {
  const confidence = getMinConfidence(passage, String(day));
  return { ...UNREAD_DAY, day, month, confidence, ...readWeekday(passage, weekday) };
}

/**
 * Reads the day that a cell or a row starts with: 9, 9水, 6/9 or 6月9日(水). Returns a reading for
 * alignDays with the date `expression` (null for a bare number) and the `remainder`, or null.
 */
export function readDay(passage) {
  const { text } = passage;
  const [expression] = findDates(text.replace(BARE_RANGE, "$&日"));
  const prefix = expression && text.slice(0, expression.start).match(DATE_PREFIX);
  const number = (
    text.replaceAll(" ", "").match(DAY_NUMBER) ??
    (!expression && text.match(DAMAGED_DATE))
  )?.groups;
  if (number) {
    const date = { day: Number(number.day), weekday: parseWeekday(number.weekday ?? "") };
    return { ...createReading(date, passage), expression: null, remainder: "" };
  }
  if (!prefix || expression.days[0].date.isRelative) return null;
  const remainder = prefix.groups.rainDate ? "(予備日)" : text.slice(expression.end);
  return { ...createReading(expression.days[0].date, passage), expression, remainder };
}

/** Separates a calendar cell's day `reading` from its `titleRows`. */
export function readGridCell(rows) {
  if (rows.length === 0) return { reading: UNREAD_DAY, titleRows: [] };
  // The weekday may be on a row of its own.
  const dayRowCount = rows[1] && isWeekday(rows[1].text) ? 2 : 1;
  const firstRow = joinPassages(rows.slice(0, dayRowCount), "");
  const otherRows = rows.slice(dayRowCount).map((row) => applyRule(row, LESSON_COUNT_RULE));
  const [, number, title = ""] = firstRow.text.match(NUMBER_AND_TITLE) ?? [];
  const reading = readDay(firstRow) ?? (number && readDay({ ...firstRow, text: number }));
  if (!reading) {
    const isMisreadNumber =
      firstRow.text.length <= MAX_DAY_NUMBER_LENGTH && !EVENT_WORDS.has(firstRow.text);
    return { reading: UNREAD_DAY, titleRows: isMisreadNumber ? otherRows : rows };
  }
  const text = reading.expression ? reading.remainder : title;
  return {
    reading: { ...reading, remainder: "" },
    titleRows: LETTER.test(text) ? [slicePassage(firstRow, -text.length), ...otherRows] : otherRows
  };
}
