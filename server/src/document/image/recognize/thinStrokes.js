import { calculateMedian } from "../../../collections.js";
import { getWidth } from "../raster/bounds.js";
import { dilateImage } from "../raster/grayImage.js";

// Pixels. Smaller text only looks heavy because it is blurred.
const MIN_TEXT_HEIGHT = 34;
// In text heights.
const MIN_HEAVY_STROKE_WIDTH = 0.15;
const ORDINARY_STROKE_WIDTH = 0.11;
// Brackets and the circle of ピ are thin already, and must not vanish.
const MAX_THINNING = 0.06;

/** Returns the pixels by which the strokes of heavy display type are too wide, or 0. */
export function measureExcessWeight(glyphs, textHeight) {
  if (textHeight < MIN_TEXT_HEIGHT) return 0;
  // Most runs cross a stroke; the few that lie along one do not move the median.
  const runs = glyphs.flatMap(({ components }) => components.flatMap(({ runs }) => runs));
  const strokeWidth = calculateMedian(runs.map(getWidth)) / textHeight;
  if (strokeWidth < MIN_HEAVY_STROKE_WIDTH) return 0;
  return Math.round(Math.min(MAX_THINNING, strokeWidth - ORDINARY_STROKE_WIDTH) * textHeight);
}

/**
 * Thins heavy display type, which Tesseract was not trained on. Other phrases are returned as is.
 */
export function thinStrokes(phrase) {
  const { image, excessWeight } = phrase;
  return excessWeight > 0 ? { ...phrase, image: dilateImage(image, excessWeight + 1) } : phrase;
}
