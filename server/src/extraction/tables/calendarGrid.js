import { calculateMedian, countMatches, splitSequence } from "../../collections.js";
import { alignDays } from "../dates/alignDays.js";
import { isSentence } from "../grammar/phrases.js";
import { DAYS_PER_WEEK } from "../grammar/weekdays.js";
import { containsCenterX, getRight } from "../text/boxes.js";
import { removeNoise } from "../text/passages.js";
import { createRows, groupCells } from "./cells.js";
import { readGridCell } from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { findGridColumns } from "./gridColumns.js";
import { joinTitleRows } from "./wrappedCell.js";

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
  return createRows(cells.flatMap((cell) => cell.lines).filter(isInside));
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

/** Returns `{ passages, titleTexts, reading }` for each column of a week's cells. */
function readWeek(week, columns, context) {
  // A Monday-to-Friday grid skips the weekend between its rows.
  const skippedDayCount = DAYS_PER_WEEK - columns.length;
  return columns.map((column, index) => {
    const passages = getColumnRows(week, column);
    const { reading, titleRows } = readGridCell(passages);
    return {
      passages,
      titleTexts: joinTitleRows(removeNoise(titleRows), column.box),
      reading: {
        ...reading,
        weekday: column.weekday ?? reading.weekday,
        weekdayConfidence: 0,
        headingMonth: context.month,
        step: index === 0 ? 1 + skippedDayCount : 1
      }
    };
  });
}

/** Extracts a month calendar with five to seven columns. */
export function extractCalendarGrid(cells, context) {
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
  const gridDays = groupWeeks(bodyRows, columns).flatMap((week) =>
    readWeek(week, columns, context)
  );
  const readings = gridDays.map(({ reading }) => reading);
  if (countMatches(readings, ({ day }) => day !== null) < MIN_READ_DAY_COUNT) return null;
  return {
    drafts: alignDays(readings, context).flatMap((day, index) =>
      createDayDrafts({ ...gridDays[index], day })
    ),
    usedCells: [...(rows[headerIndex] ?? []), ...bodyRows.flat()]
  };
}
