import { getCenterX, getRight } from "../text/boxes.js";
import { createPassage, groupByRow, joinRow } from "../text/passages.js";

/** Returns the printed rows of the lines, each as one passage. */
export function createRows(lines) {
  return groupByRow(lines.map(createPassage)).map(joinRow);
}

/** Adds `rows` (passages, top to bottom) and `text` (without spaces) to each cell of a table. */
export function prepareCells(table) {
  return table.cells
    .map((cell) => {
      const rows = createRows(cell.lines);
      return {
        ...cell,
        rows,
        text: rows
          .map((row) => row.text)
          .join("")
          .replaceAll(" ", "")
      };
    })
    .sort((a, b) => a.rowIndex - b.rowIndex || a.columnIndex - b.columnIndex);
}

/** Groups cells by the value of `key`, in ascending order of that value. */
export function groupCells(cells, key) {
  const groups = [];
  for (const cell of cells) (groups[cell[key]] ??= []).push(cell);
  return groups.filter(Boolean);
}

export function containsCenterX(outer, inner) {
  const centerX = getCenterX(inner);
  return centerX >= outer.x && centerX < getRight(outer);
}

export function sharesRow(first, second) {
  return (
    first.rowIndex < second.rowIndex + second.rowSpan &&
    second.rowIndex < first.rowIndex + first.rowSpan
  );
}
