import { calculateQuantile } from "../../../collections.js";
import { WHITE } from "../raster/grayImage.js";
import { measureStrokeLevel } from "./estimateInkThreshold.js";

const MAX_STROKE_LEVEL = 120;
// Darker grain would become ink.
const MIN_GRAIN_LEVEL = 243;
// Print covers less of a page than this.
const GRAIN_QUANTILE = 0.25;
const SAMPLE_STEP = 61;

function measureGrainLevel({ data }) {
  const length = data.length / SAMPLE_STEP;
  const samples = Uint8Array.from({ length }, (_, index) => data[index * SAMPLE_STEP]);
  return calculateQuantile(samples, GRAIN_QUANTILE);
}

/** Returns the exponent of the gamma curve that maps `level` to `targetLevel`. */
const calculateGamma = (level, targetLevel) =>
  Math.log(WHITE / targetLevel) / Math.log(WHITE / level);

/**
 * In an overexposed photo, the thin strokes of a Mincho typeface are lighter than any ink threshold.
 * Applies a gamma curve that brings the typical stroke of a shadow-free page to MAX_STROKE_LEVEL.
 */
export function darkenFaintPrint(image) {
  const strokeLevel = measureStrokeLevel(image);
  if (strokeLevel <= MAX_STROKE_LEVEL) return image;
  const gamma = Math.min(
    calculateGamma(strokeLevel, MAX_STROKE_LEVEL),
    calculateGamma(measureGrainLevel(image), MIN_GRAIN_LEVEL)
  );
  if (gamma <= 1) return image;
  const levels = Uint8Array.from(
    { length: WHITE + 1 },
    (_, level) => WHITE * (level / WHITE) ** gamma
  );
  return { ...image, data: image.data.map((level) => levels[level]) };
}
