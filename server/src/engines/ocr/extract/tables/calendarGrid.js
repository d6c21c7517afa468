import { calculateMedian } from "../../collections.js";
import { alignDays } from "../dates/alignDays.js";
import { isSentence } from "../grammar/phrases.js";
import { getRight } from "../text/boxes.js";
import { removeNoise } from "../text/passages.js";
import { containsCenterX, createRows, groupCells } from "./cells.js";
import { readGridCell } from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { findGridColumns } from "./gridColumns.js";
import { joinTitleRows } from "./wrappedCell.js";

const MIN_CELLS_PER_ROW = 3;
const MIN_READ_DAY_COUNT = 5;
const MAX_DAY_CELL_COLUMNS = 2.5;
const MIN_LAST_DAY = 28;

/** Returns the printed rows inside a column. A line that crosses its border is a callout. */
function getColumnRows(cells, column) {
  const tolerance = column.box.width / 10;
  const isInside = ({ box }) =>
    containsCenterX(column.box, box) &&
    box.x > column.box.x - tolerance &&
    getRight(box) < getRight(column.box) + tolerance;
  return createRows(cells.flatMap((cell) => cell.lines).filter(isInside));
}

/** Joins table rows into weeks: a row without day numbers continues the week above it. */
function groupWeeks(rows, columns) {
  const weeks = [];
  for (const row of rows) {
    const days = columns.map((column) => readGridCell(getColumnRows(row, column)).reading.day);
    const dayCount = days.filter(Boolean).length;
    // The last week can hold a single day.
    const isLastWeek = days[0] >= MIN_LAST_DAY || (dayCount === 1 && row === rows.at(-1));
    if (weeks.length === 0 || dayCount >= 2 || isLastWeek) weeks.push([]);
    weeks.at(-1).push(...row);
  }
  return weeks;
}

function readWeek(week, columns, context) {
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
        // A Monday-to-Friday grid skips the weekend between its rows.
        step: index === 0 ? 8 - columns.length : 1
      }
    };
  });
}

/** Extracts a month calendar with five to seven columns. */
export function extractCalendarGrid(cells, context) {
  const rows = groupCells(cells, "rowIndex");
  const { headerIndex, columns } = findGridColumns(rows) ?? {};
  if (!columns) return null;
  const maxWidth =
    MAX_DAY_CELL_COLUMNS * calculateMedian(columns.map((column) => column.box.width));
  const isNoteCell = (cell) => cell.box.width > maxWidth && isSentence(cell.text);
  const bodyRows = rows
    .slice(headerIndex + 1)
    .map((row) => row.filter((cell) => !isNoteCell(cell)))
    .filter((row) => row.length >= MIN_CELLS_PER_ROW);
  const entries = groupWeeks(bodyRows, columns).flatMap((week) => readWeek(week, columns, context));
  const readings = entries.map(({ reading }) => reading);
  if (readings.filter(({ day }) => day !== null).length < MIN_READ_DAY_COUNT) return null;
  return {
    drafts: alignDays(readings, context).flatMap((day, index) =>
      createDayDrafts({ ...entries[index], day })
    ),
    usedCells: [...(rows[headerIndex] ?? []), ...bodyRows.flat()]
  };
}
