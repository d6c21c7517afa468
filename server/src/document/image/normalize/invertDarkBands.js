import { getHeight, getWidth } from "../raster/bounds.js";
import { calculateMedian, calculateQuantile } from "../../../collections.js";
import { findComponents } from "../raster/components.js";
import { createThumbnail, THUMBNAIL_SCALE, WHITE } from "../raster/grayImage.js";
import { cv, filterImage } from "../raster/opencv.js";

const MIN_BAND_HEIGHT = 20;
// A heavy 田 or 口 is also a dark rectangle with light marks in it.
const MIN_BAND_ASPECT_RATIO = 3.2;
const MIN_PANEL_WIDTH = 400;
const MAX_BAND_LEVEL = 178;
// The band's edge stays dark, and serves as a rule when the band is a row of a table.
const EDGE_WIDTH = 5;
const MIN_EDGE_COVERAGE = 0.85;
const MIN_TEXT_SHARE = 0.004;
const MIN_TEXT_CONTRAST = 50;

/** Returns the inner bounds of the dark areas that are thicker than any rule or body text. */
function findDarkAreas(image) {
  // A 2 × 2 dilation also takes one pixel from the top and the left of each area.
  const areas = filterImage(createThumbnail(image), (source, destination, track) =>
    cv.dilate(source, destination, track(cv.Mat.ones(2, 2, cv.CV_8UC1)))
  );
  return findComponents(areas, MAX_BAND_LEVEL)
    .map(({ left, top, right, bottom }) => ({
      left: Math.max(0, left - 1) * THUMBNAIL_SCALE + EDGE_WIDTH,
      top: Math.max(0, top - 1) * THUMBNAIL_SCALE + EDGE_WIDTH,
      right: Math.min(image.width, right * THUMBNAIL_SCALE) - EDGE_WIDTH,
      bottom: Math.min(image.height, bottom * THUMBNAIL_SCALE) - EDGE_WIDTH
    }))
    .filter(
      (bounds) =>
        getHeight(bounds) >= MIN_BAND_HEIGHT &&
        getWidth(bounds) > Math.min(MIN_PANEL_WIDTH, MIN_BAND_ASPECT_RATIO * getHeight(bounds))
    );
}

function listRows({ data, width }, bounds) {
  return Array.from({ length: getHeight(bounds) }, (_, index) => {
    const offset = (bounds.top + index) * width + bounds.left;
    return data.subarray(offset, offset + getWidth(bounds));
  });
}

/** Returns the rows between the first and last solid one; bold text and pictures have none. */
function trimToSolidRows(rows) {
  const isSolid = (row) => calculateQuantile(row, MIN_EDGE_COVERAGE) < MAX_BAND_LEVEL;
  return rows.slice(rows.findIndex(isSolid), rows.findLastIndex(isSolid) + 1);
}

/** Returns the gray levels of a band's `fill` and of its `text`, or null when it has no text. */
function measureBandLevels(rows) {
  const samples = Buffer.concat(rows.filter((_, index) => index % THUMBNAIL_SCALE === 0));
  const darkest = calculateQuantile(samples, MIN_TEXT_SHARE);
  const fill = calculateMedian(samples);
  const lightest = calculateQuantile(samples, 1 - MIN_TEXT_SHARE);
  const hasDarkText = fill - darkest > Math.max(MIN_TEXT_CONTRAST, (lightest - fill) / 2);
  if (hasDarkText) return { fill, text: darkest };
  return lightest - fill >= MIN_TEXT_CONTRAST ? { fill, text: WHITE } : null;
}

/** Repaints banners, panels and table rows with a dark fill as dark text on white, in place. */
export function invertDarkBands(image) {
  const bands = findDarkAreas(image).map((bounds) => trimToSolidRows(listRows(image, bounds)));
  for (const rows of bands.filter(({ length }) => length >= MIN_BAND_HEIGHT)) {
    const levels = measureBandLevels(rows);
    if (!levels) continue;
    const lookupTable = Uint8ClampedArray.from(
      { length: WHITE + 1 },
      (_, level) => (WHITE * (level - levels.text)) / (levels.fill - levels.text)
    );
    for (const row of rows) row.set(row.map((level) => lookupTable[level]));
  }
}
