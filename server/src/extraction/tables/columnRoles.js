import { containsCenterX } from "../../document/structure/boxes.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";

// In line heights.
const MIN_TITLE_WIDTH = 4.5;
const NAME_HEADER = /(?:行事|講座|イベント|事業)名?$/;
const TIMES_ONLY = /^[\d:〜]+$/;

/** Returns the header above the left end of a cell, which may span several columns. */
function findHeader(cell, dayCell, headerCells) {
  return headerCells.findLast(({ box, text }) => {
    const isTableTitle = containsCenterX(box, dayCell.box);
    const leftEnd = { x: cell.box.x, width: Math.min(cell.box.width, box.width) };
    return !isTableTitle && containsCenterX(box, leftEnd) && getHeaderRole(text);
  });
}

/** Returns `{ cell, header, role }` fields. Without a title header, the first wide cell is the title. */
export function assignColumnRoles(contentCells, dayCell, headerCells, lineHeight) {
  const fields = contentCells.map((cell) => {
    const header = findHeader(cell, dayCell, headerCells);
    return { cell, header, role: header ? getHeaderRole(header.text) : null };
  });
  // Beside 行事名, the 内容 only describes the event.
  const isDescription = ({ header }) => header?.text === "内容";
  if (fields.some(({ header, cell }) => NAME_HEADER.test(header?.text) && cell.text !== ""))
    return fields.map((field) => (isDescription(field) ? { ...field, role: "note" } : field));
  if (fields.some(({ role }) => role === "title" || role === "menu")) return fields;
  const options = fields.filter(
    ({ cell, role }) =>
      role === null && cell.box.width > MIN_TITLE_WIDTH * lineHeight && !TIMES_ONLY.test(cell.text)
  );
  const title = options.find(({ cell }) => cell.box.x > dayCell.box.x) ?? options.at(-1);
  return fields.map((field) =>
    field.cell.columnIndex === title?.cell.columnIndex ? { ...field, role: "title" } : field
  );
}
