import { calculateSum } from "../../collections.js";

export const getMeanConfidence = ({ text, characterConfidences }) =>
  calculateSum(characterConfidences, Number) / text.length;

export function listLines({ lines, tables }) {
  return [...lines, ...tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines))];
}

/** Replaces the lines of each cell, and those outside tables, with `mapLines(lines, cell?)`. */
export function mapLineLists(page, mapLines) {
  const mapCell = (cell) => ({ ...cell, lines: mapLines(cell.lines, cell) });
  const tables = page.tables.map((table) => ({ ...table, cells: table.cells.map(mapCell) }));
  return { ...page, lines: mapLines(page.lines), tables };
}

/** Orders lines by row, then from the left. */
export function compareLines({ box: a }, { box: b }) {
  const isSameRow = Math.abs(a.y - b.y) < Math.min(a.height, b.height) / 2;
  return isSameRow ? a.x - b.x : a.y - b.y;
}
