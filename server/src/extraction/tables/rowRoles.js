import { countMatches } from "../../collections.js";
import { joinTexts } from "../../document/passages.js";
import { getCenterX } from "../../document/structure/boxes.js";
import { isItemList } from "../../japanese/itemLists.js";
import { isSpecialEvent } from "../../japanese/rows.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";

/** A row whose label is missing or unread is recognized by what its cells hold. */
function inferRole(cells, canBeTitle) {
  const texts = cells.filter((cell) => cell.text !== "").map((cell) => joinTexts(cell.rows, " "));
  const holdsMostly = (predicate) => countMatches(texts, predicate) > texts.length / 2;
  if (holdsMostly(isItemList)) return "items";
  return canBeTitle && holdsMostly(isSpecialEvent) ? "title" : null;
}

function getRowRole(label, cells, isFirstRow) {
  const role = getHeaderRole(label);
  if (role === null) return inferRole(cells, isFirstRow) ?? "lessons";
  // A 連絡 row often holds the events or the items; a 時刻 row holds dismissal times.
  if (role === "note") return inferRole(cells, true) ?? role;
  return role === "time" ? "dismissal" : role;
}

/** Returns the `{ cell, role }` fields of a weekly plan, whose rows have the labels. */
export function assignRowRoles(bodyRows, columns) {
  const fields = bodyRows.flatMap((row, index) => {
    const dayCells = row.filter((cell) => getCenterX(cell.box) > columns[0].box.x);
    const labelCells = row.filter((cell) => !dayCells.includes(cell));
    const role = getRowRole(joinTexts(labelCells, ""), dayCells, index === 0);
    return dayCells.map((cell) => ({ cell, role }));
  });
  // Where events have a row of their own, the lessons hold none.
  return fields.some(({ role }) => role === "title")
    ? fields.filter(({ role }) => role !== "lessons")
    : fields;
}
