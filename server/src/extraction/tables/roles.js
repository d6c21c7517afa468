import { countMatches } from "../../collections.js";
import { joinTexts } from "../../document/passages.js";
import { containsCenterX } from "../../document/structure/boxes.js";
import { isItemList } from "../../japanese/itemLists.js";
import { isSpecialEvent } from "../../japanese/rows.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";

// A role says what a cell holds; see getHeaderRole. Without a header, the contents decide.

const MAX_HEADER_LENGTH = 18;
// In line heights.
const MIN_TITLE_WIDTH = 4.5;
const TIMES_ONLY = /^[\d:〜]+$/;

function holdsMostly(cells, predicate) {
  const texts = cells.filter(({ text }) => text !== "").map(({ rows }) => joinTexts(rows, " "));
  return countMatches(texts, predicate) > texts.length / 2;
}

/** Returns the role of the row at `index` under the days of a weekly plan. */
export function getRowRole(label, cells, index) {
  const role = getHeaderRole(label);
  if (role === "time") return "dismissal";
  // A 連絡 row often holds the events or the items.
  if (role !== null && role !== "note") return role;
  if (holdsMostly(cells, isItemList)) return "items";
  const canBeTitle = index === 0 || role === "note";
  return canBeTitle && holdsMostly(cells, isSpecialEvent) ? "title" : (role ?? "lessons");
}

/** Returns the header above the left end of a cell, which may span several columns. */
function findHeader(cell, dayCell, headerCells) {
  return headerCells.findLast(({ box, text }) => {
    const isTableTitle = text.length > MAX_HEADER_LENGTH || containsCenterX(box, dayCell.box);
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
