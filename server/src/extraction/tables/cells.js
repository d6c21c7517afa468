import { createPassage, groupByRow, joinRow, joinTexts } from "../text/passages.js";

/** Returns the printed rows of the lines, each as one passage. */
export function createRows(lines) {
  return groupByRow(lines.map(createPassage)).map(joinRow);
}

/**
 * Adds `rows` (passages, top to bottom) and `text` (without spaces) to each cell of a table. With
 * `text`, `box` and `lines`, a cell is also a passage.
 */
export function prepareCells(table) {
  return table.cells
    .map((cell) => {
      const rows = createRows(cell.lines);
      return { ...cell, rows, text: joinTexts(rows, "").replaceAll(" ", "") };
    })
    .sort((a, b) => a.rowIndex - b.rowIndex || a.columnIndex - b.columnIndex);
}

/** Groups cells by `key`, "rowIndex" or "columnIndex", in ascending order of its value. */
export function groupCells(cells, key) {
  const groups = [];
  for (const cell of cells) {
    groups[cell[key]] ??= [];
    groups[cell[key]].push(cell);
  }
  // Removes the holes at the values that no cell has.
  return groups.filter(Boolean);
}

export function sharesRow(first, second) {
  return (
    first.rowIndex < second.rowIndex + second.rowSpan &&
    second.rowIndex < first.rowIndex + first.rowSpan
  );
}
