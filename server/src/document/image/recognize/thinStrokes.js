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

/** In text heights. Most runs cross a stroke; the few that lie along one do not move the median. */
export function measureStrokeWidth(glyphs, textHeight) {
  const runs = glyphs.flatMap(({ components }) =>
    components.flatMap((component) => component.runs)
  );
  return calculateMedian(runs.map(getWidth)) / textHeight;
}

export const isHeavyType = ({ textHeight, strokeWidth }) =>
  textHeight >= MIN_TEXT_HEIGHT && strokeWidth >= MIN_HEAVY_STROKE_WIDTH;

/** Thins heavy display type, which Tesseract was not trained on. Other phrases are returned as is. */
export function thinStrokes(phrase) {
  if (!isHeavyType(phrase)) return phrase;
  const { image, textHeight, strokeWidth } = phrase;
  const thinning = Math.min(MAX_THINNING, strokeWidth - ORDINARY_STROKE_WIDTH);
  return { ...phrase, image: dilateImage(image, Math.round(thinning * textHeight) + 1) };
}
