import { calculateQuantile, calculateSum, countMatches } from "../../../collections.js";
import { transposeImage } from "../raster/grayImage.js";
import { resampleImage } from "../raster/resampleImage.js";
import { mapToBentImage } from "../raster/shiftField.js";
import { fitShiftField, straightenCurve } from "./fitShiftField.js";
import { traceRules } from "./traceRules.js";
import { traceTextRows } from "./traceTextRows.js";

// Pixels between the highest and the lowest point of a curve. The centers of characters vary less.
const MAX_LEVEL_RISE = 4;
const EXTREME_QUANTILE = 0.1;
// A flat page has a few bent curves too, in its pictures, and no field straightens them together.
const MIN_BENT_SHARE = 0.15;
const MIN_BENT_CURVE_COUNT = 2;
// Pixels. Rows that still rise by about half a character can be confused with their neighbors.
const MIN_ROW_LENGTH = 400;
const MAX_READABLE_RISE = 12;
const MIN_UNREADABLE_COUNT = 3;

function measureRise(curve) {
  const heights = curve.map(({ y }) => y);
  return (
    calculateQuantile(heights, 1 - EXTREME_QUANTILE) - calculateQuantile(heights, EXTREME_QUANTILE)
  );
}

const isBent = (curve) => measureRise(curve) > MAX_LEVEL_RISE;
const measureLength = (curves) => calculateSum(curves, (curve) => curve.at(-1).x - curve[0].x);

/** Returns the field that straightens the rows of `image`, or null when they are straight. */
function findShiftField(image, curves) {
  const minBentLength = MIN_BENT_SHARE * measureLength(curves);
  const bentCurves = curves.filter(isBent);
  if (bentCurves.length < MIN_BENT_CURVE_COUNT || measureLength(bentCurves) < minBentLength) {
    return null;
  }
  const field = fitShiftField(curves, image);
  const remainingCurves = curves.map((curve) => straightenCurve(field, curve)).filter(isBent);
  return measureLength(bentCurves) - measureLength(remainingCurves) >= minBentLength ? field : null;
}

function isStillBent(curves) {
  const longCurves = curves.filter((curve) => measureLength([curve]) >= MIN_ROW_LENGTH);
  const bentCount = countMatches(longCurves, (curve) => measureRise(curve) > MAX_READABLE_RISE);
  return bentCount >= Math.max(MIN_UNREADABLE_COUNT, MIN_BENT_SHARE * longCurves.length);
}

/**
 * Straightens a bowed or folded sheet: its rows by their rules and text, then its columns by their
 * rules. Of the `fields`, `columnField` is in transposed coordinates, and either is null when not
 * needed. `isBent` tells that the rows could not be straightened.
 */
export function flattenSheet(bentImage, components) {
  const rowCurves = [...traceRules(bentImage), ...traceTextRows(components)];
  const rowField = findShiftField(bentImage, rowCurves);
  const shiftImage = (fields) =>
    resampleImage(bentImage, bentImage, (point) => mapToBentImage(fields, point));
  const image = rowField ? shiftImage({ rowField }) : bentImage;

  const transposed = transposeImage(image);
  const fields = { rowField, columnField: findShiftField(transposed, traceRules(transposed)) };
  return {
    image: fields.columnField ? shiftImage(fields) : image,
    fields,
    isBent: isStillBent(
      rowCurves.map((curve) => (rowField ? straightenCurve(rowField, curve) : curve))
    )
  };
}
