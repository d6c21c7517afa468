import { calculateMedian, countMatches } from "../../../collections.js";
import { getCenterY, getHeight, getVerticalGap } from "../raster/bounds.js";

// A schedule names each row, such as a day, with one line in its first column.
const MIN_ROW_COUNT = 6;
const MIN_LABELED_SHARE = 0.8;
// In row heights.
const MAX_PITCH_DEVIATION = 0.2;
// In line heights.
const MIN_LABEL_GAP = 0.5;

/** Returns the cells of the first column whose label is hidden, or that hold two rows' labels. */
function findUncertainLabels({ cells, borderGaps }) {
  const labelCells = cells.filter((cell) => cell.columnIndex === 0);
  const labeledCount = countMatches(labelCells, ({ lines }) => lines.length === 1);
  const isCovered = (cell) => borderGaps.some((gap) => getVerticalGap(gap, cell) < 0);
  const uncoveredCount = countMatches(labelCells, (cell) => !isCovered(cell));
  if (labelCells.length < MIN_ROW_COUNT || labeledCount < MIN_LABELED_SHARE * uncoveredCount) {
    return [];
  }
  const rowHeight = calculateMedian(labelCells.map(getHeight));
  // The lines of a wrapped label are close together; two labels are a row apart.
  const holdsTwoRows = ({ lines }) =>
    lines.length === 2 &&
    Math.abs((getCenterY(lines[1]) - getCenterY(lines[0])) / rowHeight - 1) < MAX_PITCH_DEVIATION &&
    getVerticalGap(lines[0], lines[1]) > MIN_LABEL_GAP * getHeight(lines[0]);
  return labelCells.filter((cell) =>
    isCovered(cell) ? cell.lines.length !== 1 || cell.rowSpan > 1 : holdsTwoRows(cell)
  );
}

/** Sets `isLayoutUncertain` on the lines of each row that may be taken for another. */
export function markUncertainRows(table) {
  const uncertainLabels = findUncertainLabels(table);
  const markLines = (cell) =>
    uncertainLabels.some((label) => getVerticalGap(label, cell) < 0)
      ? { ...cell, lines: cell.lines.map((line) => ({ ...line, isLayoutUncertain: true })) }
      : cell;
  return { ...table, cells: table.cells.map(markLines) };
}
