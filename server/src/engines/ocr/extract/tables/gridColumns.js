import { calculateMedian } from "../../collections.js";
import { parseWeekday } from "../grammar/weekdays.js";
import { parseMonthCell, readGridCell } from "./dayCell.js";

const MIN_COLUMN_COUNT = 5;
// Seven weekdays, and sometimes a column of notes.
const MAX_COLUMN_COUNT = 8;
const MIN_CONSECUTIVE_DAY_COUNT = 2;
const MIN_UNLABELED_WEEK_COUNT = 2;
const ENGLISH_NAME = /[A-Za-z.]{3,}/;

const hasWeekWidth = (cells) =>
  cells.length >= MIN_COLUMN_COUNT && cells.length <= MAX_COLUMN_COUNT;

/** Returns the cells of a header row with their weekdays, which most of the cells must confirm. */
function readWeekdayHeader(row) {
  const medianWidth = calculateMedian(row.map((cell) => cell.box.width));
  const cells = row.filter((cell) => cell.box.width > medianWidth / 3);
  const firstWeekdays = cells.flatMap((cell, index) => {
    const weekday = parseWeekday(cell.text.replace(ENGLISH_NAME, ""));
    return weekday === null ? [] : [(weekday + 7 - (index % 7)) % 7];
  });
  const firstWeekday = calculateMedian(firstWeekdays);
  const agreeingCount = firstWeekdays.filter((weekday) => weekday === firstWeekday).length;
  if (!hasWeekWidth(cells) || agreeingCount * 2 <= cells.length) return null;
  return cells.slice(0, 7).map((cell, index) => ({ ...cell, weekday: (firstWeekday + index) % 7 }));
}

function isWeekRow(row) {
  if (row.filter(parseMonthCell).length > 1) return false;
  const days = row.map((cell) => readGridCell(cell.rows).reading.day);
  const consecutiveDays = days.filter(
    (day, index) => days[index - 1] && day === days[index - 1] + 1
  );
  return hasWeekWidth(row) && consecutiveDays.length >= MIN_CONSECUTIVE_DAY_COUNT;
}

/**
 * Returns a calendar's `columns` (cells, with a `weekday` when known) and the `headerIndex` of its
 * weekday row, or null. A header printed white on black is unread, and its index is then -1.
 */
export function findGridColumns(rows) {
  const headerIndex = rows.findIndex(readWeekdayHeader);
  if (headerIndex !== -1) return { headerIndex, columns: readWeekdayHeader(rows[headerIndex]) };
  const weekRows = rows.filter(isWeekRow).sort((a, b) => b.length - a.length);
  return weekRows.length >= MIN_UNLABELED_WEEK_COUNT
    ? { headerIndex, columns: weekRows[0].slice(0, 7) }
    : null;
}
