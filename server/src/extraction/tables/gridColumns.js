import { calculateMedian, countMatches, findMaximum } from "../../collections.js";
import { DAYS_PER_WEEK, SCHOOL_DAYS_PER_WEEK, parseWeekday } from "../../japanese/weekdays.js";
import { countConsecutiveDays, isMonthRow, readGridCell } from "./dayCell.js";

// The weekdays, and sometimes a column of notes.
const MAX_COLUMN_COUNT = DAYS_PER_WEEK + 1;
const MIN_CONSECUTIVE_DAY_COUNT = 2;
const MIN_UNLABELED_WEEK_COUNT = 2;
// A cell narrower than this share of the row's median is no day's column.
const MIN_HEADER_WIDTH_RATIO = 1 / 3;
// The second half of "月Mon."
const ENGLISH_NAME = /[A-Za-z.]{3,}/;

const hasWeekWidth = (cells) =>
  cells.length >= SCHOOL_DAYS_PER_WEEK && cells.length <= MAX_COLUMN_COUNT;

const shiftWeekday = (weekday, dayCount) =>
  (weekday + (dayCount % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

/** Returns the cells of a header row with their weekdays, which most of the cells must confirm. */
function readWeekdayHeader(row) {
  const medianWidth = calculateMedian(row.map((cell) => cell.box.width));
  const cells = row.filter((cell) => cell.box.width > MIN_HEADER_WIDTH_RATIO * medianWidth);
  if (!hasWeekWidth(cells)) return null;
  // Each cell that was read implies a weekday for the first column.
  const firstWeekdays = cells.flatMap((cell, index) => {
    const weekday = parseWeekday(cell.text.replace(ENGLISH_NAME, ""));
    return weekday === null ? [] : [shiftWeekday(weekday, -index)];
  });
  const firstWeekday = calculateMedian(firstWeekdays);
  const agreeingCount = countMatches(firstWeekdays, (weekday) => weekday === firstWeekday);
  if (agreeingCount <= cells.length / 2) return null;
  return cells
    .slice(0, DAYS_PER_WEEK)
    .map((cell, index) => ({ ...cell, weekday: shiftWeekday(firstWeekday, index) }));
}

function isWeekRow(row) {
  if (!hasWeekWidth(row) || isMonthRow(row)) return false;
  const days = row.map((cell) => readGridCell(cell.rows).reading.day);
  return countConsecutiveDays(days) >= MIN_CONSECUTIVE_DAY_COUNT;
}

/**
 * Returns a calendar's `columns` (cells, with a `weekday` when known) and the `headerIndex` of its
 * weekday row, or null. A header printed white on black is unread, and its index is then -1.
 */
export function findGridColumns(rows) {
  const headerIndex = rows.findIndex(readWeekdayHeader);
  if (headerIndex !== -1) return { headerIndex, columns: readWeekdayHeader(rows[headerIndex]) };
  const weekRows = rows.filter(isWeekRow);
  if (weekRows.length < MIN_UNLABELED_WEEK_COUNT) return null;
  const longestRow = findMaximum(weekRows, (row) => row.length);
  return { headerIndex, columns: longestRow.slice(0, DAYS_PER_WEEK) };
}
