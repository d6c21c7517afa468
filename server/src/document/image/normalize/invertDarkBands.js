import { getHeight, getWidth } from "../raster/bounds.js";
import { calculateQuantile, countMatches } from "../../../collections.js";
import { findComponents, getDensity } from "../raster/components.js";
import {
  createThumbnail,
  dilateImage,
  samplePixels,
  THUMBNAIL_SCALE,
  WHITE
} from "../raster/grayImage.js";

const MIN_BAND_HEIGHT = 20;
// A heavy 田 or 口 is also a dark rectangle with light marks in it.
const MIN_BAND_ASPECT_RATIO = 3.2;
const MIN_PANEL_WIDTH = 400;
// Pixels. A smaller solid area can be a stroke of display type.
const MIN_BLANK_CELL_SIZE = { width: 160, height: 36 };
// Also bounds the time: sparse areas, such as diagonal stripes, overlap many times.
const MIN_BAND_DENSITY = 0.25;
const MAX_BAND_LEVEL = 178;
// Relative to the paper.
const MAX_TINT_RATIO = 0.85;
const MIN_TINT_RATIO = 0.5;
const PAPER_QUANTILE = 0.9;
// A taller area of that brightness is a shadow or the desk.
const MAX_TINTED_BAND_HEIGHT = 500;
// The band's edge stays dark, and serves as a rule when the band is a row of a table.
const EDGE_WIDTH = 5;
const MIN_EDGE_COVERAGE = 0.85;
const SAMPLE_STEP = 3;
const MIN_ROW_SHARE = 0.7;
const MIN_TEXT_SHARE = 0.004;
const MIN_TEXT_CONTRAST = 40;
// Text crosses a row of pixels more often than the holes of one heavy character, or a ray of light.
const MIN_STROKE_COUNT = 5;
const MIN_TEXT_ROW_COUNT = 8;

/**
 * Returns the dark areas that are thicker than any rule or text, less their top and bottom edges.
 */
function findDarkAreas(image, maxLevel) {
  // A 2 × 2 dilation also takes one pixel from the top and the left of each area.
  return findComponents(dilateImage(createThumbnail(image), 2), maxLevel)
    .filter((area) => getDensity(area) >= MIN_BAND_DENSITY)
    .map(({ left, top, right, bottom }) => ({
      left: Math.max(0, left - 1) * THUMBNAIL_SCALE,
      top: Math.max(0, top - 1) * THUMBNAIL_SCALE + EDGE_WIDTH,
      right: Math.min(image.width, right * THUMBNAIL_SCALE),
      bottom: Math.min(image.height, bottom * THUMBNAIL_SCALE) - EDGE_WIDTH
    }))
    .filter((bounds) => Math.min(getWidth(bounds), getHeight(bounds)) >= MIN_BAND_HEIGHT);
}

/** Returns the rows of pixels of a band, between its left and right edges, which may be rounded. */
function listRows({ data, width }, bounds, maxLevel) {
  const isFill = (level) => level < maxLevel;
  return Array.from({ length: getHeight(bounds) }, (_, index) => {
    const offset = (bounds.top + index) * width + bounds.left;
    const row = data.subarray(offset, offset + getWidth(bounds));
    const end = Math.max(0, row.findLastIndex(isFill) + 1 - EDGE_WIDTH);
    return row.subarray(row.findIndex(isFill) + EDGE_WIDTH, end);
  });
}

/** Returns the rows between the first and last solid one; bold text and pictures have none. */
function trimToSolidRows(rows, minLength, maxLevel) {
  const isSolid = (row) =>
    row.length >= minLength &&
    calculateQuantile(samplePixels({ data: row }, SAMPLE_STEP), MIN_EDGE_COVERAGE) < maxLevel;
  return rows.slice(rows.findIndex(isSolid), rows.findLastIndex(isSolid) + 1);
}

/** Returns the gray levels of a band's `fill` and of its `text`, which is null when it has none. */
function measureBandLevels(rows) {
  const sampledRows = rows.filter((_, index) => index % SAMPLE_STEP === 0);
  const samples = samplePixels({ data: Buffer.concat(sampledRows) }, SAMPLE_STEP).sort();
  const [darkest, fill, lightest] = [MIN_TEXT_SHARE, 0.5, 1 - MIN_TEXT_SHARE].map(
    (fraction) => samples[Math.floor(fraction * samples.length)]
  );
  const hasDarkText = fill - darkest > Math.max(MIN_TEXT_CONTRAST, (lightest - fill) / 2);
  if (hasDarkText) return { fill, text: darkest };
  return { fill, text: lightest - fill >= MIN_TEXT_CONTRAST ? lightest : null };
}

/**
 * Returns the `bounds`, `rows`, `fill` and `text` level of each band with a fill darker than
 * `maxLevel`.
 */
function findBands(image, maxLevel, maxHeight = Infinity) {
  return findDarkAreas(image, maxLevel)
    .filter((bounds) => getHeight(bounds) <= maxHeight)
    .map((bounds) => {
      const rows = listRows(image, bounds, maxLevel);
      return { bounds, rows: trimToSolidRows(rows, MIN_ROW_SHARE * getWidth(bounds), maxLevel) };
    })
    .filter(({ rows }) => rows.length >= MIN_BAND_HEIGHT)
    .map((band) => ({ ...band, ...measureBandLevels(band.rows) }));
}

function repaintBand({ rows, fill, text }, paperLevel) {
  const lookupTable = Uint8Array.from(
    { length: WHITE + 1 },
    (_, level) => paperLevel * Math.min(1, Math.max(0, (level - text) / (fill - text)))
  );
  for (const row of rows) row.set(row.map((level) => lookupTable[level]));
}

/** A filled cell would hide the rules around it. */
function clearBlankCell({ bounds, rows }) {
  const { width, height } = MIN_BLANK_CELL_SIZE;
  if (getWidth(bounds) < width || rows.length < height) return;
  for (const row of rows) row.fill(WHITE);
}

const isWide = ({ bounds }) =>
  getWidth(bounds) > Math.min(MIN_PANEL_WIDTH, MIN_BAND_ASPECT_RATIO * getHeight(bounds));

function hasLightStrokes({ rows, fill, text }) {
  const threshold = (fill + text) / 2;
  const countStrokes = (row) =>
    countMatches(row, (level, index) => level > threshold && row[index - 1] <= threshold);
  return (
    text > fill &&
    countMatches(rows, (row) => countStrokes(row) >= MIN_STROKE_COUNT) >= MIN_TEXT_ROW_COUNT
  );
}

/** Repaints banners, panels and table rows with a dark fill as dark text on white, in place. */
export function invertDarkBands(image) {
  for (const band of findBands(image, MAX_BAND_LEVEL)) {
    if (band.text === null) clearBlankCell(band);
    else if (isWide(band) || hasLightStrokes(band)) repaintBand(band, WHITE);
  }
}

/** Repaints white text on a pale fill, which shadow removal would erase, as dark text. In place. */
export function invertTintedBands(image) {
  const paperLevel = calculateQuantile(samplePixels(image), PAPER_QUANTILE);
  for (const band of findBands(image, MAX_TINT_RATIO * paperLevel, MAX_TINTED_BAND_HEIGHT)) {
    if (band.fill > MIN_TINT_RATIO * paperLevel && hasLightStrokes(band))
      repaintBand(band, paperLevel);
  }
}
