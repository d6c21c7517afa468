import { groupBounds } from "../../../collections.js";
import { getHeight, getHorizontalGap, getSize, getVerticalGap } from "./bounds.js";

// In character sizes.
const MIN_GLYPH_SIZE = 0.4;
const MAX_GLYPH_SIZE = 2;

/** Groups the components of body text into horizontal rows. `maxGap` is in character sizes. */
export function findGlyphRows(components, characterSize, maxGap) {
  const glyphs = components.filter((component) => {
    const size = getSize(component) / characterSize;
    return size > MIN_GLYPH_SIZE && size < MAX_GLYPH_SIZE;
  });
  const areAdjacent = (a, b) =>
    getHorizontalGap(a, b) < maxGap * characterSize &&
    -getVerticalGap(a, b) > Math.min(getHeight(a), getHeight(b)) / 2;
  return groupBounds(glyphs, areAdjacent);
}
