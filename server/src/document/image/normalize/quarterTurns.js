import { getWidth, transposeBounds, uniteBounds } from "../raster/bounds.js";
import { calculateSum } from "../../../collections.js";
import { estimateCharacterSize } from "../raster/components.js";
import { findGlyphRows } from "../raster/glyphRows.js";
import { cv, filterImage } from "../raster/opencv.js";

// In character sizes.
const MAX_CHARACTER_GAP = 0.4;
const MIN_ROW_ASPECT_RATIO = 3;

/** Returns the total length of the horizontal rows that closely spaced glyphs form. */
function measureRows(components, characterSize) {
  const rows = findGlyphRows(components, characterSize, MAX_CHARACTER_GAP)
    .map(uniteBounds)
    .filter((row) => getWidth(row) > MIN_ROW_ASPECT_RATIO * characterSize);
  return calculateSum(rows, getWidth);
}

/** Characters are closer along a line than across lines, which tells a page on its side. */
export function isSideways(components) {
  const characterSize = estimateCharacterSize(components);
  if (characterSize === null) return false;
  const columnLength = measureRows(components.map(transposeBounds), characterSize);
  return columnLength > measureRows(components, characterSize);
}

/** Turns `image` clockwise by 1 to 3 quarter turns; `homography` maps the result back to it. */
export function turnImage(image, quarterTurnCount) {
  const { width, height } = image;
  const [rotation, homography] = [
    [cv.ROTATE_90_CLOCKWISE, [0, 1, 0, -1, 0, height, 0, 0, 1]],
    [cv.ROTATE_180, [-1, 0, width, 0, -1, height, 0, 0, 1]],
    [cv.ROTATE_90_COUNTERCLOCKWISE, [0, -1, width, 1, 0, 0, 0, 0, 1]]
  ][quarterTurnCount - 1];
  return {
    image: filterImage(image, (source, destination) => cv.rotate(source, destination, rotation)),
    homography
  };
}
