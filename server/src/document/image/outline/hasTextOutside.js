import { calculateQuantile, countMatches } from "../../../collections.js";
import { getHeight, getSize, getWidth } from "../raster/bounds.js";
import { findComponents } from "../raster/components.js";
import { createWhiteImage, samplePixels, THUMBNAIL_SCALE } from "../raster/grayImage.js";
import { containsPoint } from "./polygons.js";

const PAPER_QUANTILE = 0.9;
// Relative to the paper: the grain of a dark desk is not print.
const MIN_GROUND_RATIO = 0.55;
// Relative to the ground.
const MAX_INK_RATIO = 0.72;
const MIN_BLANK_RATIO = 0.97;
const MIN_GLYPH_SIZE = 10;
const MAX_GLYPH_SIZE = 240;
const MAX_GLYPH_ASPECT_RATIO = 2;
// A row of pixels crosses a dot or a stripe once, and most characters more often.
const MIN_RUNS_PER_ROW = 1.6;
const MIN_GLYPH_COUNT = 2;

function markInkOutside(image, { thumbnail, ground }, outlines) {
  const ink = createWhiteImage(image.width, image.height);
  const minGroundLevel = MIN_GROUND_RATIO * calculateQuantile(samplePixels(ground), PAPER_QUANTILE);
  ground.data.forEach((groundLevel, index) => {
    if (groundLevel < minGroundLevel || thumbnail.data[index] > MIN_BLANK_RATIO * groundLevel)
      return;
    const point = { x: index % ground.width, y: Math.floor(index / ground.width) };
    if (outlines.some((sides) => containsPoint(sides, point))) return;
    for (let row = 0; row < THUMBNAIL_SCALE; row++) {
      const start = (point.y * THUMBNAIL_SCALE + row) * image.width + point.x * THUMBNAIL_SCALE;
      for (let offset = start; offset < start + THUMBNAIL_SCALE; offset++) {
        if (image.data[offset] < MAX_INK_RATIO * groundLevel) ink.data[offset] = 0;
      }
    }
  });
  return ink;
}

function isComplexGlyph(component) {
  const size = getSize(component);
  return (
    size >= MIN_GLYPH_SIZE &&
    size <= MAX_GLYPH_SIZE &&
    size <= MAX_GLYPH_ASPECT_RATIO * Math.min(getWidth(component), getHeight(component)) &&
    component.runs.length >= MIN_RUNS_PER_ROW * getHeight(component)
  );
}

/**
 * `ground` is the `thumbnail` without its print, and `outlines` are lists of sides in its pixels.
 */
export function hasTextOutside(image, thumbnails, outlines) {
  const components = findComponents(markInkOutside(image, thumbnails, outlines), 1);
  return countMatches(components, isComplexGlyph) >= MIN_GLYPH_COUNT;
}
