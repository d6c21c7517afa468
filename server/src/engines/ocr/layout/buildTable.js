import { getCenterY, transposeBounds, uniteBounds } from "../image/bounds.js";
import { calculateSum, splitSequence } from "../collections.js";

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

/** `edges[i]` tells whether the grid line is drawn between crossing lines i and i + 1. */
function addEdges(gridLines, crossingLines) {
  return gridLines.map(({ position, rules }) => {
    const edges = crossingLines.slice(1).map(({ position: end }, index) => {
      const start = crossingLines[index].position;
      const coveredLength = calculateSum(rules, ({ left, right }) =>
        Math.max(0, Math.min(right, end) - Math.max(left, start))
      );
      return coveredLength >= MIN_SIDE_COVERAGE * (end - start);
    });
    return { position, edges };
  });
}

/**
 * Inside a table, rules meet only in a T or a cross. An edge that ends freely or in a corner is an
 * underline, a callout or a box around a label; without those, every cell is a rectangle.
 */
function removeLooseEdges(rows, columns) {
  let hasRemovedEdge = false;
  for (let rowIndex = 1; rowIndex < rows.length - 1; rowIndex++) {
    for (let columnIndex = 1; columnIndex < columns.length - 1; columnIndex++) {
      const [left, right] = rows[rowIndex].edges.slice(columnIndex - 1, columnIndex + 1);
      const [above, below] = columns[columnIndex].edges.slice(rowIndex - 1, rowIndex + 1);
      if ((left && right) || (above && below) || !(left || right || above || below)) continue;
      rows[rowIndex].edges.fill(false, columnIndex - 1, columnIndex + 1);
      columns[columnIndex].edges.fill(false, rowIndex - 1, rowIndex + 1);
      hasRemovedEdge = true;
    }
  }
  if (hasRemovedEdge) removeLooseEdges(rows, columns);
}

/** Returns the bounds of each rectangle that the edges enclose, row by row. */
function findCellBounds(rows, columns) {
  return rows.slice(0, -1).flatMap((row, rowIndex) =>
    columns.slice(0, -1).flatMap((column, columnIndex) => {
      const isTopLeftCorner = row.edges[columnIndex] && column.edges[rowIndex];
      if (!isTopLeftCorner) return [];
      const right = columns.slice(columnIndex + 1).find(({ edges }) => edges[rowIndex]).position;
      const bottom = rows.slice(rowIndex + 1).find(({ edges }) => edges[columnIndex]).position;
      return [{ left: column.position, top: row.position, right, bottom }];
    })
  );
}

/** Returns the table that a group of touching rules draws, or null for a frame or an underline. */
export function buildTable(rules, characterSize) {
  const bounds = uniteBounds(rules);
  const horizontals = rules.filter((rule) => !rule.isVertical);
  const verticals = rules.filter((rule) => rule.isVertical).map(transposeBounds);
  const rowLines = findGridLines(horizontals, bounds, characterSize);
  const columnLines = findGridLines(verticals, transposeBounds(bounds), characterSize);
  const rows = addEdges(rowLines, columnLines);
  const columns = addEdges(columnLines, rowLines);
  removeLooseEdges(rows, columns);

  const listPositions = (lines) =>
    lines.filter(({ edges }) => edges.includes(true)).map(({ position }) => position);
  const ys = listPositions(rows);
  const xs = listPositions(columns);
  if (ys.length < 3 || xs.length < 3) return null;

  const cells = findCellBounds(rows, columns).map((cell) => ({
    ...cell,
    rowIndex: ys.indexOf(cell.top),
    columnIndex: xs.indexOf(cell.left),
    rowSpan: ys.indexOf(cell.bottom) - ys.indexOf(cell.top),
    columnSpan: xs.indexOf(cell.right) - xs.indexOf(cell.left)
  }));
  return { ...bounds, rowCount: ys.length - 1, columnCount: xs.length - 1, cells };
}
