import { calculateMedian, countMatches, splitSequence } from "../../collections.js";
import { containsCenterX, getRight } from "../../document/structure/boxes.js";
import { isSentence } from "../../japanese/sentences.js";
import { DAYS_PER_WEEK } from "../../japanese/weekdays.js";
import { groupCells, readGridCell } from "./dayCell.js";
import { findGridColumns } from "./gridColumns.js";

const MIN_CELLS_PER_ROW = 3;
const MIN_READ_DAY_COUNT = 5;
const MIN_DAYS_PER_WEEK_ROW = 2;
const MIN_LAST_DAY_OF_MONTH = 28;
// In column widths.
const MAX_DAY_CELL_WIDTH = 2.5;
const BORDER_TOLERANCE = 0.1;

/** Returns the printed rows inside a column. A line that crosses its border is a callout. */
function getColumnRows(cells, column) {
  const tolerance = BORDER_TOLERANCE * column.box.width;
  const isInside = ({ box }) =>
    containsCenterX(column.box, box) &&
    box.x > column.box.x - tolerance &&
    getRight(box) < getRight(column.box) + tolerance;
  return cells.flatMap((cell) => cell.rows).filter(isInside);
}

/** Joins table rows into weeks: a row without day numbers continues the week above it. */
function groupWeeks(rows, columns) {
  function startsWeek(row) {
    const days = columns.map((column) => readGridCell(getColumnRows(row, column)).reading.day);
    const dayCount = countMatches(days, Boolean);
    // The last week can hold a single day.
    const isLastWeek = days[0] >= MIN_LAST_DAY_OF_MONTH || (dayCount === 1 && row === rows.at(-1));
    return dayCount >= MIN_DAYS_PER_WEEK_ROW || isLastWeek;
  }
  return splitSequence(rows, (_week, row) => startsWeek(row)).map((weekRows) => weekRows.flat());
}

/** Returns the day in each column of a week's cells. */
function readWeek(week, columns) {
  // A Monday-to-Friday grid skips the weekend between its rows.
  const skippedDayCount = DAYS_PER_WEEK - columns.length;
  return columns.map((column, index) => {
    const passages = getColumnRows(week, column);
    const { reading, titleRows } = readGridCell(passages);
    return {
      dayPassage: passages[0] ?? column,
      fieldRows: [[{ cell: { ...column, rows: titleRows }, role: "title" }]],
      reading: {
        ...reading,
        weekday: column.weekday ?? reading.weekday,
        weekdayConfidence: 0,
        step: index === 0 ? 1 + skippedDayCount : 1
      }
    };
  });
}

/** Reads a month calendar with five to seven columns. */
export function readCalendarGrid(cells) {
  const rows = groupCells(cells, "rowIndex");
  const grid = findGridColumns(rows);
  if (!grid) return null;
  const { headerIndex, columns } = grid;
  const maxWidth = MAX_DAY_CELL_WIDTH * calculateMedian(columns.map((column) => column.box.width));
  const isNoteCell = (cell) => cell.box.width > maxWidth && isSentence(cell.text);
  const bodyRows = rows
    .slice(headerIndex + 1)
    .map((row) => row.filter((cell) => !isNoteCell(cell)))
    .filter((row) => row.length >= MIN_CELLS_PER_ROW);
  const gridDays = groupWeeks(bodyRows, columns).flatMap((week) => readWeek(week, columns));
  if (countMatches(gridDays, ({ reading }) => reading.day !== null) < MIN_READ_DAY_COUNT)
    return null;
  return {
    runs: [gridDays],
    usedCells: [...(rows[headerIndex] ?? []), ...bodyRows.flat()]
  };
}
