import { calculateMedian } from "../../../collections.js";
import { getHeight, getWidth } from "../raster/bounds.js";
import { findComponents } from "../raster/components.js";
import { resizeImage } from "../raster/grayImage.js";
import { PHRASE_INK_THRESHOLD } from "./scalePhrase.js";

// In heights of the phrase.
const MIN_GLYPH_HEIGHT = 0.45;
// Of width to height, for the median glyph. Plain type has about 0.8.
const MAX_CONDENSED_ASPECT_RATIO = 0.55;
const MIN_EXPANDED_ASPECT_RATIO = 1;
const WIDTH_SCALE = 1.6;
// Widening a kanji or two makes a character of each half.
const MIN_CONDENSED_GLYPH_COUNT = 4;

/** Returns expanded or condensed type at the usual width, or null when `image` is neither. */
export function restoreWidth(image) {
  const glyphs = findComponents(image, PHRASE_INK_THRESHOLD).filter(
    (component) => getHeight(component) >= MIN_GLYPH_HEIGHT * image.height
  );
  const aspectRatio = calculateMedian(glyphs.map((glyph) => getWidth(glyph) / getHeight(glyph)));
  const scaleWidth = (scale) =>
    resizeImage(image, { width: Math.round(scale * image.width), height: image.height });
  if (aspectRatio >= MIN_EXPANDED_ASPECT_RATIO) return scaleWidth(1 / WIDTH_SCALE);
  const isCondensed =
    aspectRatio <= MAX_CONDENSED_ASPECT_RATIO && glyphs.length >= MIN_CONDENSED_GLYPH_COUNT;
  return isCondensed ? scaleWidth(WIDTH_SCALE) : null;
}
