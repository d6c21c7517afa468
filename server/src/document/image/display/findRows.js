import { groupBounds } from "../../../collections.js";
import {
  getHeight,
  getHorizontalGap,
  getSize,
  getVerticalGap,
  getWidth,
  uniteBounds
} from "../raster/bounds.js";
import { findComponents, getDensity } from "../raster/components.js";

// Pixels.
const MIN_GLYPH_SIZE = 12;
const MAX_GLYPH_HEIGHT = 320;
const MIN_ROW_HEIGHT = 22;
const MAX_ROW_HEIGHT = 384;
// ー is flat, and heavy characters touch their neighbors.
const MAX_GLYPH_ASPECT_RATIO = 14;
const MIN_GLYPH_DENSITY = 0.15;
// In heights.
const MAX_GAP = 0.8;
const MIN_GLYPH_OVERLAP = 0.6;
const MIN_ROW_OVERLAP = 0.7;
const MAX_SIZE_RATIO = 2.2;
const MAX_FLAT_GLYPH_WIDTH = 1.4;
const MIN_ROW_ASPECT_RATIO = 1.4;

const isGlyph = (component) =>
  getSize(component) >= MIN_GLYPH_SIZE &&
  getHeight(component) <= MAX_GLYPH_HEIGHT &&
  getWidth(component) <= MAX_GLYPH_ASPECT_RATIO * getHeight(component) &&
  getDensity(component) >= MIN_GLYPH_DENSITY;

function areNeighbors(a, b) {
  const [lower, taller] = getHeight(a) < getHeight(b) ? [a, b] : [b, a];
  const height = getHeight(taller);
  // ー is as wide as its neighbors are tall.
  const size = getWidth(lower) < MAX_FLAT_GLYPH_WIDTH * height ? getSize(lower) : getHeight(lower);
  return (
    getHorizontalGap(a, b) < MAX_GAP * height &&
    -getVerticalGap(a, b) > MIN_GLYPH_OVERLAP * getHeight(lower) &&
    height < MAX_SIZE_RATIO * size
  );
}

/** A character of small strokes, such as ふ, breaks the chain of neighbors. */
const areInRow = (a, b) =>
  getHorizontalGap(a, b) < MAX_GAP * Math.min(getHeight(a), getHeight(b)) &&
  -getVerticalGap(a, b) > MIN_ROW_OVERLAP * Math.max(getHeight(a), getHeight(b));

const hasRowShape = (row) =>
  getHeight(row) >= MIN_ROW_HEIGHT &&
  getHeight(row) <= MAX_ROW_HEIGHT &&
  getWidth(row) >= MIN_ROW_ASPECT_RATIO * getHeight(row);

/** Returns the bounds of each row of similar shapes that are darker than `threshold`. */
export function findRows(image, threshold) {
  const glyphs = findComponents(image, threshold).filter(isGlyph);
  const chains = groupBounds(glyphs, areNeighbors).filter((chain) => chain.length > 1);
  return groupBounds(chains.map(uniteBounds), areInRow).map(uniteBounds).filter(hasRowShape);
}
