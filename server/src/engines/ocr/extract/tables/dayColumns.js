import { parseWeekday } from "../grammar/weekdays.js";
import { getMedian } from "../text/boxes.js";
import { groupCells, sharesRow } from "./cells.js";
import { parseMonthCell, readDay } from "./dayCell.js";

const MAX_REMAINDER_LENGTH = 3;
const MIN_BARE_DAY_COUNT = 8;
const DAY_HEADER = /^(?:日|日付|日にち|月日|期日|日\(?曜日?\)?)$/;
const DATE_QUALIFIER = /予備|雨天|締|〆|まで|\d[:時]|午[前後]/;

function isDayCell(cell) {
  const reading = readDay(cell);
  if (!reading) return false;
  return (
    reading.remainder.length <= MAX_REMAINDER_LENGTH ||
    DATE_QUALIFIER.test(reading.remainder.slice(0, 6))
  );
}

export function findWeekdayCell(dayCell, cells) {
  const columnIndex = dayCell.columnIndex + dayCell.columnSpan;
  return cells.find(
    (cell) =>
      cell.columnIndex === columnIndex &&
      sharesRow(cell, dayCell) &&
      cell.box.width < 2.5 * dayCell.box.width &&
      cell.text.length <= 4 &&
      parseWeekday(cell.text) !== null
  );
}

/** Bare numbers are days only with other evidence, because lists and timetables are numbered too. */
function isDayColumn(column, cells) {
  const dayCells = column.filter(isDayCell);
  // "4月" also reads as the 4th, a Monday; it is a month when most of the column looks like that.
  if (column.filter(parseMonthCell).length * 2 >= dayCells.length) return false;
  const filledCount = column.filter((cell) => cell.text !== "" && !parseMonthCell(cell)).length;
  const readings = dayCells.map(readDay);
  const dayCount = new Set(readings.map(({ month, day }) => `${month}/${day}`)).size;
  if (dayCount < 2 || dayCells.length * 2 < filledCount || column[0].text === "月") return false;
  const countMost = (list) => list.length * 2 >= dayCells.length;
  if (countMost(readings.filter((reading) => reading.mention || reading.weekday))) return true;
  if (countMost(dayCells.filter((cell) => findWeekdayCell(cell, cells)))) return true;
  const hasHeader = column.some((cell) => DAY_HEADER.test(cell.text));
  return hasHeader || (dayCount >= MIN_BARE_DAY_COUNT && readings.some(({ day }) => day > 14));
}

/** Returns, for each column of days, its cells from the first day to the last, unread ones included. */
export function findDayColumns(cells) {
  return groupCells(cells, "columnIndex")
    .filter((column) => isDayColumn(column, cells))
    .map((column) => {
      const maxWidth = 1.5 * getMedian(column.filter(isDayCell).map((cell) => cell.box.width));
      const narrowCells = column.filter((cell) => cell.box.width < maxWidth);
      const hasDay = (cell) =>
        isDayCell(cell) || (findWeekdayCell(cell, cells) && !DAY_HEADER.test(cell.text));
      const lastIndex = narrowCells.findLastIndex((cell) => cell.text !== "" || hasDay(cell));
      return narrowCells.slice(narrowCells.findIndex(hasDay), lastIndex + 1);
    });
}
