import { getCenterY, getHeight, getWidth, transposeBounds, uniteBounds } from "../raster/bounds.js";
import { calculateSum, findMaximum, splitSequence } from "../../../collections.js";

// In character sizes: no text fits between closer rules, so they are one (double or broken) line.
const MIN_CELL_SIZE = 0.7;
// The share of a span that rules must cover for it to count as ruled.
const MIN_COVERAGE = 0.6;
// A table has at least two rows and two columns.
const MIN_GRID_LINE_COUNT = 3;

/**
 * Returns where the second longest of `crossingRules` ends on each side: a single one overshoots.
 */
function findOpenSides(crossingRules) {
  const tops = crossingRules.map(({ left }) => left).sort((a, b) => a - b);
  const bottoms = crossingRules.map(({ right }) => right).sort((a, b) => b - a);
  return crossingRules.length > 1 ? [tops[1], bottoms[1]] : [...tops, ...bottoms];
}

/** Clusters horizontal `rules` into grid lines, and adds one at each side that is not ruled. */
function findGridLines(rules, crossingRules, characterSize) {
  const minDistance = MIN_CELL_SIZE * characterSize;
  const isOutermost = (side) =>
    [(rule) => rule.top - side.top, (rule) => side.top - rule.bottom].some((getDistance) =>
      rules.every((rule) => getDistance(rule) > minDistance)
    );
  const openSides = findOpenSides(crossingRules)
    .map((y) => ({ left: 0, right: 0, top: y, bottom: y }))
    .filter(isOutermost);
  const sorted = [...rules, ...openSides].sort((a, b) => getCenterY(a) - getCenterY(b));
  const isNextLine = (cluster, rule) => getCenterY(rule) - getCenterY(cluster.at(-1)) > minDistance;
  return splitSequence(sorted, isNextLine).map((cluster) => ({
    // The stroke of a digit in a shaded cell can pass for a short rule, and must not move the line.
    position: getCenterY(findMaximum(cluster, getWidth)),
    rules: cluster
  }));
}

/** `edges[i]` tells whether the grid line is drawn between crossing lines i and i + 1. */
function addEdges(gridLines, crossingLines) {
  const isRuled = (rules, start, end) => {
    const getOverlap = ({ left, right }) =>
      Math.max(0, Math.min(right, end.position) - Math.max(left, start.position));
    return calculateSum(rules, getOverlap) >= MIN_COVERAGE * (end.position - start.position);
  };
  return gridLines.map(({ position, rules }, lineIndex) => {
    const isBorder = lineIndex === 0 || lineIndex === gridLines.length - 1;
    const edges = crossingLines
      .slice(1)
      .map((end, index) => isBorder || isRuled(rules, crossingLines[index], end));
    return { position, edges, isLong: isRuled(rules, crossingLines[0], crossingLines.at(-1)) };
  });
}

/**
 * Inside a table, rules meet only in a T or a cross, so that every cell is a rectangle. Where a
 * long rule ends otherwise, it is broken and gets extended. Other loose edges are an underline, a
 * callout or a box around a label, and get removed.
 */
function repairJunctions(rows, columns) {
  let hasChanged = false;
  for (let rowIndex = 1; rowIndex < rows.length - 1; rowIndex++) {
    for (let columnIndex = 1; columnIndex < columns.length - 1; columnIndex++) {
      const arms = [
        { line: rows[rowIndex], index: columnIndex },
        { line: columns[columnIndex], index: rowIndex }
      ].filter(({ line, index }) => line.edges[index - 1] || line.edges[index]);
      const passesThrough = ({ line, index }) => line.edges[index - 1] && line.edges[index];
      if (arms.length === 0 || arms.some(passesThrough)) continue;

      const { line, index } = arms.find((arm) => arm.line.isLong) ?? arms[0];
      line.edges.fill(line.isLong, index - 1, index + 1);
      hasChanged = true;
    }
  }
  if (hasChanged) repairJunctions(rows, columns);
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

/** Returns the bounds of each break in the left border, where a finger may cover the table. */
function findBorderGaps({ position, rules }, characterSize) {
  const sorted = rules.toSorted((a, b) => a.left - b.left);
  return sorted
    .slice(1)
    .map((rule, index) => ({
      left: position,
      right: position,
      top: Math.max(...sorted.slice(0, index + 1).map(({ right }) => right)),
      bottom: rule.left
    }))
    .filter((gap) => getHeight(gap) > MIN_CELL_SIZE * characterSize);
}

/** Returns the table that a group of touching rules draws, or null for a frame or an underline. */
export function buildTable(rules, characterSize) {
  const horizontals = rules.filter((rule) => !rule.isVertical);
  const verticals = rules.filter((rule) => rule.isVertical).map(transposeBounds);
  const rowLines = findGridLines(horizontals, verticals, characterSize);
  const columnLines = findGridLines(verticals, horizontals, characterSize);
  if (Math.min(rowLines.length, columnLines.length) < MIN_GRID_LINE_COUNT) return null;

  const rows = addEdges(rowLines, columnLines);
  const columns = addEdges(columnLines, rowLines);
  const borderGaps = findBorderGaps(columnLines[0], characterSize);
  // What hides the border hides the ends of the rules there too.
  for (const row of rows.filter(({ isLong }) => isLong)) {
    row.edges[0] ||= borderGaps.some(
      ({ top, bottom }) => row.position > top && row.position < bottom
    );
  }
  repairJunctions(rows, columns);

  const listPositions = (lines) =>
    lines.filter(({ edges }) => edges.includes(true)).map(({ position }) => position);
  const ys = listPositions(rows);
  const xs = listPositions(columns);
  if (ys.length < MIN_GRID_LINE_COUNT || xs.length < MIN_GRID_LINE_COUNT) return null;

  const cells = findCellBounds(rows, columns).map((cell) => ({
    ...cell,
    rowIndex: ys.indexOf(cell.top),
    columnIndex: xs.indexOf(cell.left),
    rowSpan: ys.indexOf(cell.bottom) - ys.indexOf(cell.top),
    columnSpan: xs.indexOf(cell.right) - xs.indexOf(cell.left)
  }));
  return {
    ...uniteBounds(cells),
    rowCount: ys.length - 1,
    columnCount: xs.length - 1,
    cells,
    borderGaps
  };
}
