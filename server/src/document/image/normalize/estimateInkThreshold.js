import { calculateMedian } from "../../../collections.js";
import { WHITE } from "../raster/grayImage.js";

const SAMPLE_ROW_STEP = 5;
// After shadow removal, sensor noise stays above this level and any stroke dips below it.
const MAX_INK_THRESHOLD = 210;
const MIN_INK_THRESHOLD = 180;
// The share of a typical stroke's darkness at which its edge begins.
const EDGE_DARKNESS = 0.42;

/** Returns the darkest value of each stroke that the sampled rows cross. */
function sampleStrokeLevels({ data, width, height }) {
  const levels = [];
  for (let y = 0; y < height; y += SAMPLE_ROW_STEP) {
    let darkest = WHITE;
    for (let index = y * width; index < (y + 1) * width; index++) {
      if (data[index] < MAX_INK_THRESHOLD) {
        darkest = Math.min(darkest, data[index]);
      } else if (darkest < WHITE) {
        levels.push(darkest);
        darkest = WHITE;
      }
    }
  }
  return levels;
}

/** Returns the darkest level of a typical stroke, or 0 for a blank page. */
export const measureStrokeLevel = (image) => calculateMedian(sampleStrokeLevels(image)) ?? 0;

/** Returns the level below which a pixel of a shadow-free page is ink: higher for faint print. */
export function estimateInkThreshold(image) {
  const strokeLevel = measureStrokeLevel(image);
  const threshold = Math.round(WHITE - EDGE_DARKNESS * (WHITE - strokeLevel));
  return Math.min(MAX_INK_THRESHOLD, Math.max(MIN_INK_THRESHOLD, threshold));
}
