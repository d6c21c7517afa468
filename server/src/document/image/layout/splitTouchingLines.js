import { calculateQuantile, calculateSum } from "../../../collections.js";
import { getHeight, getWidth, uniteBounds } from "../raster/bounds.js";
import { createComponent } from "../raster/components.js";

// In character heights.
const MIN_DOUBLE_LINE_HEIGHT = 1.7;
const MIN_SINGLE_LINE_HEIGHT = 0.6;
const TYPICAL_QUANTILE = 0.8;
// The seam between two lines holds little ink, and few components cross it.
const MAX_SEAM_INK_RATIO = 0.2;
const MAX_SEAM_CROSSING_RATIO = 0.35;
const SEAM_TOLERANCE = 3;

function countInkByRow(components, bounds) {
  const counts = new Int32Array(getHeight(bounds));
  for (const run of components.flatMap(({ runs }) => runs)) {
    counts[run.y - bounds.top] += getWidth(run);
  }
  return counts;
}

/** Returns the pixel row between two lines that touch, or null for a single line. */
function findSeam(components, characterSize) {
  const bounds = uniteBounds(components);
  const typicalHeight = calculateQuantile(components.map(getHeight), TYPICAL_QUANTILE);
  const characterHeight = Math.max(characterSize, typicalHeight);
  if (getHeight(bounds) < MIN_DOUBLE_LINE_HEIGHT * characterHeight) return null;
  if (getWidth(bounds) < 2 * getHeight(bounds)) return null;

  const inkByRow = countInkByRow(components, bounds);
  const margin = Math.round(MIN_SINGLE_LINE_HEIGHT * characterHeight);
  const leastInk = Math.min(...inkByRow.slice(margin, -margin));
  if (leastInk > MAX_SEAM_INK_RATIO * calculateQuantile(inkByRow, TYPICAL_QUANTILE)) return null;

  const seam = bounds.top + inkByRow.indexOf(leastInk, margin);
  const crossing = components.filter(
    ({ top, bottom }) => top < seam - SEAM_TOLERANCE && bottom > seam + SEAM_TOLERANCE
  );
  return calculateSum(crossing, getWidth) < MAX_SEAM_CROSSING_RATIO * getWidth(bounds)
    ? seam
    : null;
}

/** Returns the components of each line, cutting those that reach from one line into the next. */
export function splitTouchingLines(components, characterSize) {
  const seam = findSeam(components, characterSize);
  if (seam === null) return [components];
  return [({ y }) => y < seam, ({ y }) => y >= seam].flatMap((isOnSide) => {
    const runLists = components.map(({ runs }) => runs.filter(isOnSide));
    const side = runLists.filter((runs) => runs.length > 0).map(createComponent);
    return splitTouchingLines(side, characterSize);
  });
}
