import { calculateMedian, splitSequence } from "../../../collections.js";
import { getCenterX, getCenterY, getHeight, uniteBounds } from "../raster/bounds.js";
import { estimateCharacterSize } from "../raster/components.js";
import { findGlyphRows } from "../raster/glyphRows.js";

// In character sizes.
const MAX_WORD_GAP = 1.3;
const WINDOW_WIDTH = 1.8;
// A window of only punctuation or small kana, or one that takes in furigana, is off center.
const MAX_HEIGHT_DEVIATION = 0.2;
// Pixels. The centers of larger characters vary as much as a bent row does.
const MAX_TEXT_HEIGHT = 48;
const MIN_POINT_COUNT = 3;

/** Returns a curve through the centers of the characters of each row of body text. */
export function traceTextRows(components) {
  const characterSize = estimateCharacterSize(components);
  const isNextWindow = ([first], next) => next.left - first.left > WINDOW_WIDTH * characterSize;
  return findGlyphRows(components, characterSize, MAX_WORD_GAP)
    .map((glyphs) => {
      const sorted = glyphs.toSorted((a, b) => a.left - b.left);
      const windows = splitSequence(sorted, isNextWindow).map(uniteBounds);
      const textHeight = calculateMedian(windows.map(getHeight));
      if (textHeight > MAX_TEXT_HEIGHT) return [];
      return windows
        .filter((window) => Math.abs(getHeight(window) / textHeight - 1) < MAX_HEIGHT_DEVIATION)
        .map((window) => ({ x: getCenterX(window), y: getCenterY(window) }));
    })
    .filter((curve) => curve.length >= MIN_POINT_COUNT);
}
