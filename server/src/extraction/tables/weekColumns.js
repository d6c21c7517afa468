import { calculateMedian, countMatches, findMaximum } from "../../collections.js";
import { DAYS_PER_WEEK, SCHOOL_DAYS_PER_WEEK, parseWeekday } from "../../japanese/weekdays.js";
import { parseMonthCell, readGridCell } from "./dayCell.js";

const MIN_DAY_COUNT = 3;
// A cell narrower than this share of the row's median is the inside of a double rule.
const MIN_WIDTH_RATIO = 1 / 3;

const shiftWeekday = (weekday, dayCount) =>
  (weekday + (dayCount % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

/** "4月" would otherwise read as the 4th, a Monday. */
const readCellDay = (cell) => readGridCell(parseMonthCell(cell) ? [] : cell.rows).reading;

/** Returns the cells of a row of weekdays, each with the `weekday` that most of them imply for it. */
export function readWeekdayRow(row) {
  const medianWidth = calculateMedian(row.map(({ box }) => box.width));
  const cells = row.filter(({ box }) => box.width > MIN_WIDTH_RATIO * medianWidth);
  const firstWeekdays = cells.flatMap(({ text }, index) => {
    const weekday = parseWeekday(text);
    return weekday === null ? [] : shiftWeekday(weekday, -index);
  });
  const firstWeekday = calculateMedian(firstWeekdays);
  const agreeingCount = countMatches(firstWeekdays, (weekday) => weekday === firstWeekday);
  if (agreeingCount < MIN_DAY_COUNT || agreeingCount <= cells.length / 2) return null;
  return cells.map((cell, index) => ({ ...cell, weekday: shiftWeekday(firstWeekday, index) }));
}

/** Tells whether most cells of a row start with days, and some of those are consecutive. */
export function isDateRow(row) {
  const days = row.map((cell) => readCellDay(cell).day);
  const consecutiveCount = countMatches(days, (day, index) => day && days[index + 1] === day + 1);
  return consecutiveCount >= Math.max(MIN_DAY_COUNT - 1, countMatches(days, Boolean) / 2);
}

/** Without a row of weekdays, bare numbers are days only when they fill several weeks. */
function findLongestDateRow(dateRows) {
  const isWeek = (row) =>
    row.some((cell) => readCellDay(cell).expression) ||
    (dateRows.length > 1 && row.length >= SCHOOL_DAYS_PER_WEEK);
  const weeks = dateRows.filter(isWeek);
  return weeks.length > 0 ? findMaximum(weeks, (row) => row.length) : null;
}

/**
 * Returns the `columns` of a table with one column a day (cells, with a `weekday` when known), and
 * whether it `hasLabels` to their left. Returns null for any other table.
 */
export function findWeekColumns(rows) {
  const dateRows = rows.filter(isDateRow);
  const cells = rows.map(readWeekdayRow).find(Boolean) ?? findLongestDateRow(dateRows);
  if (!cells) return null;
  const hasDay = ({ columnIndex, text }) =>
    dateRows.flat().some((cell) => cell.columnIndex === columnIndex && readCellDay(cell).day) ||
    parseWeekday(text) !== null;
  // Leading columns without a day are labels, unless the week would then be short of Monday.
  const labelCount = Math.min(
    Math.max(0, cells.findIndex(hasDay)),
    Math.max(1, cells.length - SCHOOL_DAYS_PER_WEEK)
  );
  return {
    columns: cells.slice(labelCount, labelCount + DAYS_PER_WEEK),
    hasLabels: labelCount > 0
  };
}
