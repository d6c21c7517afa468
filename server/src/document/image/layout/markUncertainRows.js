import { calculateMedian, countMatches } from "../../../collections.js";
import { getHeight, getVerticalGap } from "../raster/bounds.js";

// A schedule names each row, such as a day, with one line in its first column.
const MIN_ROW_COUNT = 6;
const MIN_LABELED_SHARE = 0.8;
const MIN_DOUBLE_ROW_HEIGHT = 1.7;

/** Returns the cells of the first column whose label is hidden, or that hold two rows' labels. */
function findSuspectLabels({ cells, borderGaps }) {
  const labelCells = cells.filter((cell) => cell.columnIndex === 0);
  const labeledCount = countMatches(labelCells, ({ lines }) => lines.length === 1);
  const isCovered = (cell) => borderGaps.some((gap) => getVerticalGap(gap, cell) < 0);
  const uncoveredCount = countMatches(labelCells, (cell) => !isCovered(cell));
  if (labelCells.length < MIN_ROW_COUNT || labeledCount < MIN_LABELED_SHARE * uncoveredCount) {
    return [];
  }
  const rowHeight = calculateMedian(labelCells.map(getHeight));
  const isDouble = (cell) => getHeight(cell) >= MIN_DOUBLE_ROW_HEIGHT * rowHeight;
  return labelCells.filter((cell) =>
    isCovered(cell)
      ? cell.lines.length !== 1 || cell.rowSpan > 1
      : cell.lines.length > 1 && isDouble(cell)
  );
}

/** Sets `isLayoutUncertain` on the lines of each row that may be taken for another. */
export function markUncertainRows(table) {
  const suspects = findSuspectLabels(table);
  const markLines = (cell) =>
    suspects.some((suspect) => getVerticalGap(suspect, cell) < 0)
      ? { ...cell, lines: cell.lines.map((line) => ({ ...line, isLayoutUncertain: true })) }
      : cell;
  return { ...table, cells: table.cells.map(markLines) };
}
