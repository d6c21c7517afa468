import { calculateMedian } from "../../collections.js";
import { containsCenterX } from "../../document/structure/boxes.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";

const MAX_HEADER_LENGTH = 18;
const MIN_TITLE_WIDTH_IN_LINE_HEIGHTS = 4.5;

/** Returns the header above the left end of a cell, which may span several columns. */
function findHeader(cell, panel, headerCells) {
  return headerCells.findLast((header) => {
    const isTableTitle =
      header.text.length > MAX_HEADER_LENGTH || containsCenterX(header.box, panel.dayCells[0].box);
    const leftEnd = { x: cell.box.x, width: Math.min(cell.box.width, header.box.width) };
    return !isTableTitle && containsCenterX(header.box, leftEnd) && getHeaderRole(header.text);
  });
}

/**
 * Returns `{ cell, header, role }` fields. Without a title header, the first wide cell is the
 * title.
 */
export function assignColumnRoles(contentCells, dayCell, panel, headerCells) {
  const fields = contentCells.map((cell) => {
    const header = findHeader(cell, panel, headerCells);
    return { cell, header, role: header ? getHeaderRole(header.text) : null };
  });
  if (fields.some(({ role }) => role === "title" || role === "menu")) return fields;
  const lineHeight = calculateMedian(
    panel.dayCells.flatMap(({ rows }) => rows.map((row) => row.lineHeight))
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
