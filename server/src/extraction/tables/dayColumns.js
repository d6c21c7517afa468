import { calculateMedian, countMatches } from "../../collections.js";
import { sharesRow } from "../../document/structure/boxes.js";
import { DAY_HEADER } from "../../japanese/tableHeaders.js";
import { isWeekday } from "../../japanese/weekdays.js";
import { EVENT_WORDS } from "../../japanese/words.js";
import { groupCells, parseMonthCell, readDay } from "./dayCell.js";

const MIN_DAY_COUNT = 2;
const MAX_LESSON_NUMBER = 14;
// Relative to the median day cell.
const MAX_DAY_WIDTH = 1.5;

const VAGUE_DAY = /[上中下初]旬|未定/;
const WORD = /\p{L}{2}/u;
// Text after a day that is no title: "(予備日", "まで", "10:00"
const DATE_QUALIFIER = /^.{0,3}(?:予備|雨天|締|〆|まで|から|より|\d[:時]|午[前後])/;

/** A day cell holds a day, with at most a qualifier or a caption. With a title, it is a row. */
function isDayCell(cell) {
  const reading = readDay(cell);
  if (reading === null) return false;
  const { remainder } = reading;
  const isCaption = cell.rows[1]?.text === remainder && EVENT_WORDS.has(remainder);
  return !WORD.test(remainder) || DATE_QUALIFIER.test(remainder) || isCaption;
}

/** Returns the cell to the right of a day when it holds a weekday. */
export function findWeekdayCell(dayCell, cells) {
  const columnIndex = dayCell.columnIndex + dayCell.columnSpan;
  return cells.find(
    (cell) => cell.columnIndex === columnIndex && sharesRow(cell, dayCell) && isWeekday(cell.text)
  );
}

/** Removes the rows whose day is not decided: 中旬, or 6月 among full dates, where it is no Monday. */
function removeUndecidedDays(column) {
  const hasFullDates = column.some((cell) => isDayCell(cell) && readDay(cell).month);
  return column.filter(
    (cell) => !VAGUE_DAY.test(cell.text) && !(hasFullDates && parseMonthCell(cell))
  );
}

/**
 * Bare numbers are days only with other evidence, because lists and timetables are numbered too.
 */
function isDayColumn(column, cells) {
  const dayCells = column.filter(isDayCell);
  const coversHalf = (list) => list.length >= dayCells.length / 2;
  // "4月" also reads as the 4th, a Monday; it is a month when half of the column looks like that.
  if (coversHalf(column.filter(parseMonthCell))) return false;
  const filledCount = countMatches(column, (cell) => cell.text !== "" && !parseMonthCell(cell));
  const readings = dayCells.map(readDay);
  const dayCount = new Set(readings.map(({ month, day }) => `${month}/${day}`)).size;
  if (dayCount < MIN_DAY_COUNT || dayCells.length < filledCount / 2) return false;
  return (
    coversHalf(readings.filter((reading) => reading.expression || reading.weekday)) ||
    coversHalf(dayCells.filter((cell) => findWeekdayCell(cell, cells))) ||
    column.some((cell) => DAY_HEADER.test(cell.text)) ||
    dayCount > MAX_LESSON_NUMBER
  );
}

/** Returns the cells from the first day to the last, with unread days and without band rows. */
function selectDayCells(column) {
  const maxWidth =
    MAX_DAY_WIDTH * calculateMedian(column.filter(isDayCell).map((cell) => cell.box.width));
  const narrowCells = column.filter((cell) => cell.box.width < maxWidth);
  const lastIndex = narrowCells.findLastIndex(({ text }) => text !== "");
  return narrowCells.slice(narrowCells.findIndex(isDayCell), lastIndex + 1);
}

/** Returns the day cells of each column that lists days. */
export function findDayColumns(cells) {
  return groupCells(cells, "columnIndex")
    .map(removeUndecidedDays)
    .filter((column) => isDayColumn(column, cells))
    .map(selectDayCells);
}
