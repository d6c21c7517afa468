import { countMatches, splitSequence } from "../../collections.js";
import { joinTexts } from "../../document/passages.js";
import { containsCenterX, getCenterX, getRight } from "../../document/structure/boxes.js";
import { isSentence } from "../../japanese/sentences.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";
import { DAYS_PER_WEEK } from "../../japanese/weekdays.js";
import { groupCells, readGridCell } from "./dayCell.js";
import { findWeekColumns, isDateRow, readWeekdayRow } from "./weekColumns.js";

// Like the lessons, a 連絡 row mixes events and items with other text.
const ROW_ROLES = { note: "lessons", time: "dismissal" };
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

/** A month calendar's last week can hold a single day. */
function startsCalendarWeek(row, columns) {
  const days = columns.map((column) => readGridCell(getColumnRows(row, column)).reading.day);
  return countMatches(days, Boolean) > 1 || days[0] >= MIN_LAST_DAY_OF_MONTH;
}

/** Returns the `{ cell, role }` fields of rows that start with labels, such as 行事 and 持ち物. */
function listLabeledFields(rows, columns) {
  const fields = rows.flatMap((row) => {
    const cells = row.filter(({ box }) => getCenterX(box) > columns[0].box.x);
    const role = getHeaderRole(joinTexts(row.slice(0, row.length - cells.length), ""));
    return cells.map((cell) => ({ cell, role: role ?? "lessons" }));
  });
  // Where events have a row of their own, the lessons hold none.
  const hasTitles = fields.some(({ role }) => role === "title");
  return fields
    .filter(({ role }) => !hasTitles || role !== "lessons")
    .map(({ cell, role }) => ({ cell, role: ROW_ROLES[role] ?? role }));
}

/** Returns the day in each column. `dayCells` start with the days, and `fields` are below them. */
function readWeek(dayCells, fields, columns) {
  return columns.map((column, index) => {
    const passages = getColumnRows(dayCells, column);
    const { reading, titleRows } = readGridCell(passages);
    const ownFields = fields.filter(({ cell }) => containsCenterX(cell.box, column.box));
    return {
      dayPassage: passages[0] ?? column,
      fieldRows: [[{ cell: { ...column, rows: titleRows }, role: "title" }, ...ownFields]],
      reading: {
        ...reading,
        weekday: reading.weekday ?? column.weekday ?? null,
        // A Monday-to-Friday table skips the weekend between its weeks.
        step: index === 0 ? 1 + DAYS_PER_WEEK - columns.length : 1
      }
    };
  });
}

/** Reads a table with one column a day: a month calendar, or a weekly plan with labeled rows. */
export function readWeekTable(cells) {
  const { columns, hasLabels } = findWeekColumns(groupCells(cells, "rowIndex")) ?? {};
  if (!columns) return null;
  const isNote = ({ box, text }) =>
    box.width > MAX_DAY_CELL_WIDTH * columns[0].box.width && isSentence(text);
  const usedCells = cells.filter((cell) => !isNote(cell));
  const rows = groupCells(usedCells, "rowIndex").filter((row) => !readWeekdayRow(row));
  if (!rows.some(isDateRow)) return null;
  const startsWeek = (row) => (hasLabels ? isDateRow(row) : startsCalendarWeek(row, columns));
  const days = splitSequence(rows, (_week, row) => startsWeek(row)).flatMap((week) =>
    hasLabels
      ? readWeek(week[0], listLabeledFields(week.slice(1), columns), columns)
      : readWeek(week.flat(), [], columns)
  );
  return { days, usedCells };
}
