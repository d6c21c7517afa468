import { getCenterY, transposeBounds, uniteBounds } from "../image/bounds.js";
import { calculateSum, splitSequence } from "../image/collections.js";

// In character sizes: no text fits between closer rules, so they are one (double or broken) line.
const MIN_CELL_SIZE = 0.7;
// The share of a cell's side that a rule must cover to close it.
const MIN_SIDE_COVERAGE = 0.6;

/** Clusters horizontal rules into grid lines. The sides of `bounds` count even when not ruled. */
function findGridLines(rules, bounds, characterSize) {
  const sides = [bounds.top, bounds.bottom].map((y) => ({ ...bounds, top: y, bottom: y }));
  const sorted = [...rules, ...sides].sort((a, b) => getCenterY(a) - getCenterY(b));
  const isNextLine = (cluster, rule) =>
    getCenterY(rule) - getCenterY(cluster.at(-1)) > MIN_CELL_SIZE * characterSize;
  return splitSequence(sorted, isNextLine).map((cluster) => ({
    position: calculateSum(cluster, getCenterY) / cluster.length,
    rules: cluster
  }));
}

/** Tells whether `gridLine` is drawn between the crossing grid lines `start` and `end`. */
function isRuled(gridLine, start, end) {
  const coveredLength = calculateSum(gridLine.rules, ({ left, right }) =>
    Math.max(0, Math.min(right, end.position) - Math.max(left, start.position))
  );
  return coveredLength >= MIN_SIDE_COVERAGE * (end.position - start.position);
}

/** An underline or an arrow that touches the table closes no cell, and is not a grid line. */
function keepRuledLines(gridLines, crossingLines) {
  return gridLines.filter((gridLine) =>
    crossingLines.slice(1).some((end, index) => isRuled(gridLine, crossingLines[index], end))
  );
}

/** Grows each free grid position rightwards and downwards until rules close it. */
function findCells(rows, columns) {
  const isTaken = rows.map(() => columns.map(() => false));
  const cells = [];
  for (let rowIndex = 0; rowIndex < rows.length - 1; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columns.length - 1; columnIndex++) {
      if (isTaken[rowIndex][columnIndex]) continue;
      const endColumn = columns.findIndex(
        (column, index) =>
          index > columnIndex &&
          (isTaken[rowIndex][index] || isRuled(column, rows[rowIndex], rows[rowIndex + 1]))
      );
      const endRow = rows.findIndex(
        (row, index) => index > rowIndex && isRuled(row, columns[columnIndex], columns[endColumn])
      );
      isTaken.slice(rowIndex, endRow).forEach((row) => row.fill(true, columnIndex, endColumn));
      cells.push({
        rowIndex,
        columnIndex,
        rowSpan: endRow - rowIndex,
        columnSpan: endColumn - columnIndex,
        left: columns[columnIndex].position,
        top: rows[rowIndex].position,
        right: columns[endColumn].position,
        bottom: rows[endRow].position
      });
    }
  }
  return cells;
}

/** Returns the table that a group of touching rules draws, or null for a frame or an underline. */
export function buildTable(rules, characterSize) {
  const bounds = uniteBounds(rules);
  const horizontals = rules.filter((rule) => !rule.isVertical);
  const verticals = rules.filter((rule) => rule.isVertical).map(transposeBounds);
  const allRows = findGridLines(horizontals, bounds, characterSize);
  const allColumns = findGridLines(verticals, transposeBounds(bounds), characterSize);
  const rows = keepRuledLines(allRows, allColumns);
  const columns = keepRuledLines(allColumns, allRows);
  const rowCount = rows.length - 1;
  const columnCount = columns.length - 1;
  if (rowCount < 2 || columnCount < 2) return null;
  return { ...bounds, rowCount, columnCount, cells: findCells(rows, columns) };
}
