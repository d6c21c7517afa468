import { format, setDay } from "date-fns";
import { applyRule } from "../../document/passages.js";
import { containsCenterX, sharesRow } from "../../document/structure/boxes.js";
import { findDates } from "../../japanese/dates.js";
import { parseMonthHeading } from "../../japanese/headings.js";
import { isLabelOnly, parseLabel } from "../../japanese/labels.js";
import { isWeekday, parseWeekday } from "../../japanese/weekdays.js";
import { alignDays } from "../dates/alignDays.js";
import { createDayBlocks } from "./createDayBlocks.js";
import { groupCells, parseMonthCell } from "./dayCell.js";
import { readDayTable } from "./dayTable.js";
import { readWeekTable } from "./weekTable.js";

const UNCHANGED = /^(?:同左|同じ|〃|変更(?:なし|ありません)|)$/;

/** In an annual plan, the month is in the cell to the left of its dated lines, or above them. */
function findMonthCell(cell, monthCells) {
  return (
    monthCells.findLast((other) => sharesRow(other, cell) && other.box.x < cell.box.x) ??
    monthCells.findLast(
      (other) => other.rowIndex < cell.rowIndex && containsCenterX(other.box, cell.box)
    )
  );
}

/** Writes `month` into the first date of a block, unless that prints its own. */
function addMonth(block, month) {
  const [expression] = findDates(block.text);
  if (expression?.days[0].date.month !== null) return block;
  return applyRule(block, [new RegExp(`(?<=^.{${expression.start}})`, "g"), `${month}月`]);
}

/** Lists the text of the cells that hold no day of a schedule. */
function listTextBlocks(cells) {
  const monthCells = cells.filter(parseMonthCell);
  return cells
    .filter((cell) => !parseMonthCell(cell))
    .flatMap((cell) => {
      const monthCell = findMonthCell(cell, monthCells);
      return cell.blocks.map((block) =>
        monthCell ? addMonth(block, parseMonthCell(monthCell)) : block
      );
    });
}

/** "実施日 | 6/9" above "場所 | 校庭" lists the fields of one event, and no days. */
function isFieldTable(cells) {
  const [firstColumn, ...otherColumns] = groupCells(cells, "columnIndex");
  return otherColumns.length === 1 && firstColumn.every(({ text }) => isLabelOnly(text));
}

/**
 * Returns the `days` of a table in calendar order, and the `usedCells`, or null. A day is `{ reading,
 * dayPassage, fieldRows }`: its reading for alignDays, its printed number, and for each of its rows
 * a list of `{ cell, role, header }`.
 */
function readLayout(cells) {
  return isFieldTable(cells) ? null : (readWeekTable(cells) ?? readDayTable(cells));
}

/** A timetable may name its days by weekday only, and print the week's dates in its title. */
function addDateInWeek(cell, weekDate) {
  if (!isWeekday(cell.text)) return cell;
  const date = setDay(weekDate, parseWeekday(cell.text), { weekStartsOn: 1 });
  const datedCell = applyRule(cell, [/.+/g, format(date, "M/d")]);
  return { ...datedCell, rows: [{ ...datedCell, box: cell.rows[0].box }] };
}

/** Returns the header 変更前 of a table whose rows are the fields of one event. */
function findOldHeader(cells) {
  const hasLabel = ({ text }, name) => isLabelOnly(text) && parseLabel(text).name === name;
  const hasDateField = cells.some((cell) => cell.columnIndex === 0 && hasLabel(cell, "date"));
  const header = cells.find((cell) => cell.rowIndex === 0 && hasLabel(cell, "oldDate"));
  return hasDateField && header?.columnIndex === 1 ? header : null;
}

/** Rewrites a table of changes as the fields that hold now, and then the replaced values. */
function flattenChanges(cells, oldHeader) {
  const rows = groupCells(cells, "rowIndex").slice(1);
  const isChanged = (row) => row.length > 2 && !UNCHANGED.test(row[2].text);
  const currentCells = rows.flatMap((row) =>
    isChanged(row) ? row.toSpliced(1, 1) : row.slice(0, 2)
  );
  const oldCells = rows.filter(isChanged).map((row) => row[1]);
  const addLabel = (block) => applyRule(block, [/^/g, `${oldHeader.text}:`]);
  return [...listTextBlocks(currentCells), ...listTextBlocks(oldCells).map(addLabel)];
}

/** Rewrites a table as the blocks of a list: a dated row for each event, followed by its fields. */
export function flattenTable(table, section, page) {
  const oldHeader = findOldHeader(table.cells);
  if (oldHeader) return flattenChanges(table.cells, oldHeader);
  const ownLayout = readLayout(table.cells);
  const needsDates = !ownLayout && page.weekDate;
  const cells = table.cells.map((cell) => (needsDates ? addDateInWeek(cell, page.weekDate) : cell));
  const { days = [], usedCells = [] } = (needsDates ? readLayout(cells) : ownLayout) ?? {};
  const titleMonths = cells
    .filter((cell) => cell.rowIndex === 0)
    .flatMap((cell) => parseMonthHeading(cell.text) ?? []);
  const headingMonth = titleMonths.length === 1 ? titleMonths[0] : section.month;
  const readings = days.map(({ reading }) => ({
    ...reading,
    headingMonth: reading.headingMonth ?? headingMonth
  }));
  const alignedDays = alignDays(readings, page).map((day, index) => ({ ...days[index], ...day }));
  const usedCellSet = new Set(usedCells);
  const headingText = `${section.heading?.text ?? ""} ${page.title?.text ?? ""}`;
  return [
    ...createDayBlocks(alignedDays, headingText, page.proseText),
    ...listTextBlocks(cells.filter((cell) => !usedCellSet.has(cell)))
  ];
}
