import { calculateQuantile, calculateSum } from "../../../collections.js";
import { createWhiteImage, transposeImage } from "../raster/grayImage.js";
import { getShift } from "../raster/shiftField.js";
import { fitShiftField, straightenCurve } from "./fitShiftField.js";
import { traceRules } from "./traceRules.js";
import { traceTextRows } from "./traceTextRows.js";

// Pixels between the highest and the lowest point of a curve. The centers of characters vary less.
const MAX_LEVEL_RISE = 4;
const EXTREME_QUANTILE = 0.1;
// A flat page has a few bent curves too, in its pictures, and no field straightens them together.
const MIN_BENT_SHARE = 0.15;
const MIN_BENT_CURVE_COUNT = 2;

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

function shiftRows({ data, width, height }, field) {
  const result = createWhiteImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < field.columnCount - 1; column++) {
      const [left, right] = [column, column + 1].map((index) =>
        Math.round(index * field.cellWidth)
      );
      const leftY = y + getShift(field, { x: left, y });
      const slope = (y + getShift(field, { x: right, y }) - leftY) / (right - left);
      for (let x = left, sourceY = leftY; x < right; x++, sourceY += slope) {
        if (sourceY < 0 || sourceY >= height - 1) continue;
        const offset = (sourceY | 0) * width + x;
        result.data[y * width + x] =
          data[offset] + (data[offset + width] - data[offset]) * (sourceY - (sourceY | 0));
      }
    }
  }
  return result;
}

/**
 * Straightens a bowed or folded sheet: its rows by their rules and text, then its columns by their
 * rules. `columnField` is in transposed coordinates, and either field is null when not needed.
 */
export function flattenSheet(bentImage, components, characterSize) {
  const rowCurves = [...traceRules(bentImage), ...traceTextRows(components, characterSize)];
  const rowField = findShiftField(bentImage, rowCurves);
  const image = rowField ? shiftRows(bentImage, rowField) : bentImage;

  const transposed = transposeImage(image);
  const columnField = findShiftField(transposed, traceRules(transposed));
  return {
    image: columnField ? transposeImage(shiftRows(transposed, columnField)) : image,
    rowField,
    columnField
  };
}
