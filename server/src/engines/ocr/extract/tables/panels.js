import { calculateMedian } from "../../collections.js";
import { parseMonthHeading } from "../grammar/headings.js";
import { containsCenterX, sharesRow } from "./cells.js";
import { parseMonthCell } from "./dayCell.js";
import { getHeaderRole } from "./fieldRoles.js";

// A panel is `{ dayCells, cells }`, one run of days with the cells that describe them: a whole
// table, one of its side-by-side halves, or one month of a planner whose months share a day column.

const MAX_MERGED_ROW_COUNT = 5;
const MAX_HEADER_LENGTH = 12;
const MIN_TITLE_WIDTH_IN_LINE_HEIGHTS = 4.5;
const MONTH_NUMBER = /^(?:1[0-2]|[1-9])$/;
const NUMBER = /^\d{1,2}$/;

const getHeaderCells = ({ cells, dayCells }) =>
  cells.filter((cell) => cell.rowIndex < dayCells[0].rowIndex);

export function findPanels(cells, dayColumns) {
  const createPanel = (dayCells, box) => ({
    dayCells,
    cells: cells.filter((cell) => containsCenterX(box, cell.box))
  });
  const monthHeaders = getHeaderCells({ cells, dayCells: dayColumns[0] }).filter(parseMonthCell);
  if (dayColumns.length <= 2 && monthHeaders.length > dayColumns.length + 1) {
    return monthHeaders.map((header) => createPanel(dayColumns[0], header.box));
  }
  return dayColumns.map((dayCells, index) => {
    const left = index === 0 ? 0 : dayCells[0].box.x;
    const right = dayColumns[index + 1]?.[0].box.x ?? Infinity;
    return createPanel(dayCells, { x: left, width: right - left });
  });
}

/** Lists `{ rowIndex, month }` for the panel's band rows and the cells of its month column. */
export function listMonthMarkers(panel) {
  const monthColumnIndex = getHeaderCells(panel).find((cell) => cell.text === "月")?.columnIndex;
  const readMonth = (cell) => {
    if (cell.columnIndex === monthColumnIndex && MONTH_NUMBER.test(cell.text))
      return Number(cell.text);
    const isBand = cell.columnSpan > 1 && cell.columnIndex <= panel.dayCells[0].columnIndex;
    return parseMonthCell(cell) ?? (isBand ? parseMonthHeading(cell.text) : null);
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
    .filter((cell) => !parseMonthCell(cell) && !NUMBER.test(cell.text));
}

/** Returns the header above the left end of a cell, which may span several columns. */
function findHeader(cell, panel) {
  return getHeaderCells(panel).findLast((header) => {
    const isTableTitle =
      header.text.length > MAX_HEADER_LENGTH || containsCenterX(header.box, panel.dayCells[0].box);
    const leftEnd = { x: cell.box.x, width: Math.min(cell.box.width, header.box.width) };
    return !isTableTitle && containsCenterX(header.box, leftEnd) && getHeaderRole(header.text);
  });
}

/** Returns `{ cell, header, role }` fields. Without a title header, the first wide cell is the title. */
export function assignRoles(contentCells, dayCell, panel) {
  const fields = contentCells.map((cell) => {
    const header = findHeader(cell, panel);
    return { cell, header, role: header ? getHeaderRole(header.text) : null };
  });
  if (fields.some(({ role }) => role === "title")) return fields;
  const lineHeight = calculateMedian(
    panel.dayCells.flatMap(({ lines }) => lines.map(({ box }) => box.height))
  );
  const isWide = ({ box }) => box.width > MIN_TITLE_WIDTH_IN_LINE_HEIGHTS * lineHeight;
  const wideCells = fields
    .filter(({ cell, role }) => role === null && isWide(cell))
    .map(({ cell }) => cell);
  const titleCell = wideCells.find((cell) => cell.box.x > dayCell.box.x) ?? wideCells.at(-1);
  return fields.map((field) =>
    field.cell.columnIndex === titleCell?.columnIndex ? { ...field, role: "title" } : field
  );
}
