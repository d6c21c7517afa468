import { shiftMonth } from "../../candidates/resolveDate.js";
import { containsCenterX, sharesRow } from "../../document/structure/boxes.js";
import { parseMonthHeading } from "../../japanese/headings.js";
import { DAY_HEADER } from "../../japanese/tableHeaders.js";
import { parseMonthCell } from "./dayCell.js";

// A panel is `{ dayCells, cells }`, one run of days with the cells that describe them: a whole
// table, one of its side-by-side halves, or one month of a planner whose months share a day column.

const MAX_MERGED_ROW_COUNT = 5;
const MONTH_NUMBER = /^(?:1[0-2]|[1-9])$/;

export const getHeaderCells = ({ cells, dayCells }) =>
  cells.filter((cell) => cell.rowIndex < dayCells[0].rowIndex);

/** A header that was misread has the month that its position among the other headers implies. */
function listPlannerMonths(cells, monthHeaders) {
  const [first] = monthHeaders;
  const headers = cells
    .filter(({ rowIndex, box }) => rowIndex === first.rowIndex && box.width > first.box.width / 2)
    .filter(({ text }) => !DAY_HEADER.test(text));
  return headers.map((header, index) => ({
    box: header.box,
    rowIndex: header.rowIndex,
    month:
      parseMonthCell(header) ?? shiftMonth(parseMonthCell(first), index - headers.indexOf(first)),
    isGuessed: parseMonthCell(header) === null
  }));
}

export function findPanels(cells, dayColumns) {
  const createPanel = (dayCells, box) => ({
    dayCells,
    cells: cells.filter((cell) => containsCenterX(box, cell.box))
  });
  const monthHeaders = getHeaderCells({ cells, dayCells: dayColumns[0] }).filter(parseMonthCell);
  if (monthHeaders.length > dayColumns.length + 1) {
    return listPlannerMonths(cells, monthHeaders).map(({ box, ...monthMarker }) => ({
      ...createPanel(dayColumns[0], box),
      monthMarker
    }));
  }
  return dayColumns.map((dayCells, index) => {
    const left = index === 0 ? 0 : dayCells[0].box.x;
    const right = dayColumns[index + 1]?.[0].box.x ?? Infinity;
    return createPanel(dayCells, { x: left, width: right - left });
  });
}

/** Lists `{ rowIndex, month }` for the panel's band rows and the cells of its month column. */
export function listMonthMarkers(panel) {
  if (panel.monthMarker) return [panel.monthMarker];
  const monthColumnIndex = getHeaderCells(panel).find((cell) => cell.text === "月")?.columnIndex;
  const readMonth = (cell) => {
    if (cell.columnIndex === monthColumnIndex && MONTH_NUMBER.test(cell.text)) {
      return Number(cell.text);
    }
    return parseMonthCell(cell) ?? (cell.columnSpan > 1 ? parseMonthHeading(cell.text) : null);
  };
  return panel.cells
    .filter((cell) => !panel.dayCells.includes(cell))
    .map((cell) => ({ rowIndex: cell.rowIndex, month: readMonth(cell) }))
    .filter(({ month }) => month !== null);
}

/** Returns the cells beside a day. A cell much taller than the day is a side column of articles. */
export function getContentCells(dayCell, panel) {
  const maxRowSpan = Math.max(dayCell.rowSpan, MAX_MERGED_ROW_COUNT);
  return panel.cells
    .filter((cell) => cell !== dayCell && sharesRow(cell, dayCell) && cell.rowSpan <= maxRowSpan)
    .filter((cell) => !parseMonthCell(cell))
    .sort((a, b) => a.columnIndex - b.columnIndex);
}
