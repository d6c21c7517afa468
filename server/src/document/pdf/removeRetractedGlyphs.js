import { groupBounds } from "../../collections.js";
import { containsCenter, getCenterX, getHeight } from "../image/raster/bounds.js";

// A watermark or a stamp is much larger than the text that it crosses.
const MAX_COVER_SIZE_RATIO = 1.5;
// In text sizes, from the top of a glyph: where a single or double strike-through runs.
const STRIKE_BAND = [0.3, 0.7];
const CLEAR_POSITIONS = [0.12, 0.85];
const MAX_STRIKE_OVERHANG = 0.6;
const MAX_INK_LEVEL = 180;

/** Finds text under later text: a correction on a white patch, or the first pass of a shadow. */
function findCoveredGlyphs(glyphs) {
  const coveredGlyphs = new Set();
  const isCovering = (upper, lower) =>
    upper.drawIndex > lower.drawIndex &&
    containsCenter(upper, lower) &&
    getHeight(upper) < MAX_COVER_SIZE_RATIO * getHeight(lower);
  groupBounds(glyphs, (a, b) => {
    if (isCovering(a, b)) coveredGlyphs.add(b);
    if (isCovering(b, a)) coveredGlyphs.add(a);
    return false;
  });
  return coveredGlyphs;
}

/** A strike-through is thin and ends with the text. A rule goes on, and a picture is thick. */
function isStruckOut(glyph, glyphs, { data, width }) {
  const size = getHeight(glyph);
  const centerX = Math.round(getCenterX(glyph));
  const getY = (position) => Math.round(glyph.top + position * size);
  const isInk = (x, y) => x >= 0 && x < width && data[y * width + x] < MAX_INK_LEVEL;
  const isThinAt = (x) => CLEAR_POSITIONS.every((position) => !isInk(x, getY(position)));
  if (!isThinAt(centerX)) return false;

  const margin = MAX_STRIKE_OVERHANG * size;
  const isAtText = (x, y) =>
    glyphs.some(
      ({ left, top, right, bottom }) =>
        y > top && y < bottom && x > left - margin && x < right + margin
    );
  for (let y = getY(STRIKE_BAND[0]); y <= getY(STRIKE_BAND[1]); y++) {
    if (!isInk(centerX, y)) continue;
    let [left, right] = [centerX, centerX];
    while (isInk(left - 1, y)) left--;
    while (isInk(right + 1, y)) right++;
    const xs = Array.from({ length: right - left }, (_, index) => left + index);
    return xs.length >= size && xs.every(isThinAt) && isAtText(left, y) && isAtText(right, y);
  }
  return false;
}

/** Removes the glyphs that the author covered or struck out, which the PDF's text still holds. */
export function removeRetractedGlyphs({ glyphs, background }) {
  const coveredGlyphs = findCoveredGlyphs(glyphs);
  return glyphs.filter(
    (glyph) => !coveredGlyphs.has(glyph) && !isStruckOut(glyph, glyphs, background)
  );
}
