import { containsCenter, getHeight, getWidth, uniteBounds } from "../raster/bounds.js";
import { findGlyphRows } from "../raster/glyphRows.js";

// In character sizes.
const MAX_WORD_GAP = 1.3;
const MIN_GLYPH_COUNT = 5;
const MIN_ROW_ASPECT_RATIO = 4;
// In row heights. Enlarged digits make a line less than twice as tall as the rest of its text.
const MIN_ABSORBING_HEIGHT = 2.1;
const MAX_MEMBER_HEIGHT = 1.2;

/**
 * The pieces of a picture can merge, step by step, with the text beside it. Returns the components
 * of each row of body text in such a `line`, followed by the rest.
 */
export function separateAbsorbedRows(line, characterSize) {
  if (getHeight(line) < MIN_ABSORBING_HEIGHT * characterSize) return [line.components];
  const bands = findGlyphRows(line.components, characterSize, MAX_WORD_GAP)
    .filter((glyphs) => glyphs.length >= MIN_GLYPH_COUNT)
    .map(uniteBounds)
    .filter(
      (row) =>
        getWidth(row) >= MIN_ROW_ASPECT_RATIO * getHeight(row) &&
        getHeight(line) >= MIN_ABSORBING_HEIGHT * getHeight(row)
    )
    .map((row) => ({ ...row, left: row.left - characterSize, right: row.right + characterSize }));

  const groups = [...bands, line].map(() => []);
  for (const component of line.components) {
    const bandIndex = bands.findIndex(
      (band) =>
        containsCenter(band, component) &&
        getHeight(component) <= MAX_MEMBER_HEIGHT * getHeight(band)
    );
    groups.at(bandIndex).push(component);
  }
  return groups.filter((group) => group.length > 0);
}
