import { readFileSync } from "node:fs";
import { DIMENSION_COUNT, FEATURE_COUNT, measureFeatures } from "./features.js";

// bench/renderer/glyphs/train.js writes both files. The model is 32-bit floats: the rows of the
// projection, then a template for each character. A character can have several templates.
const CHARACTERS = [...readFileSync(new URL("characters.txt", import.meta.url), "utf8").trim()];
const MODEL = new Float32Array(
  new Uint8Array(readFileSync(new URL("model.bin", import.meta.url))).buffer
);
const PROJECTION = MODEL.subarray(0, DIMENSION_COUNT * FEATURE_COUNT);
const TEMPLATES = MODEL.subarray(PROJECTION.length);

// The first dimensions separate characters best, and rule out most templates.
const COARSE_DIMENSION_COUNT = 12;
const MAX_COARSE_RATIO = 2;
const COARSE_TOLERANCE = 1.5;
const MAX_MATCH_COUNT = 6;
const MAX_DISTANCE_RATIO = 2.5;

const coarseDistances = new Float32Array(CHARACTERS.length);

function projectFeatures(features) {
  const vector = new Float64Array(DIMENSION_COUNT);
  for (let dimension = 0; dimension < DIMENSION_COUNT; dimension++) {
    const offset = dimension * FEATURE_COUNT;
    let sum = 0;
    for (let index = 0; index < FEATURE_COUNT; index++) {
      sum += PROJECTION[offset + index] * features[index];
    }
    vector[dimension] = sum;
  }
  return vector;
}

/** Returns the mean squared difference. This loop takes most of the time, so it is unrolled. */
function measureDistance(vector, templateIndex, dimensionCount) {
  const offset = templateIndex * DIMENSION_COUNT;
  let sum = 0;
  for (let dimension = 0; dimension < dimensionCount; dimension += 4) {
    const a = vector[dimension] - TEMPLATES[offset + dimension];
    const b = vector[dimension + 1] - TEMPLATES[offset + dimension + 1];
    const c = vector[dimension + 2] - TEMPLATES[offset + dimension + 2];
    const d = vector[dimension + 3] - TEMPLATES[offset + dimension + 3];
    sum += a * a + b * b + (c * c + d * d);
  }
  return sum / dimensionCount;
}

function findShortlist(vector) {
  let nearest = Infinity;
  for (let index = 0; index < coarseDistances.length; index++) {
    const distance = measureDistance(vector, index, COARSE_DIMENSION_COUNT);
    coarseDistances[index] = distance;
    if (distance < nearest) nearest = distance;
  }
  const limit = MAX_COARSE_RATIO * nearest + COARSE_TOLERANCE;
  const indexes = [];
  for (let index = 0; index < coarseDistances.length; index++) {
    if (coarseDistances[index] <= limit) indexes.push(index);
  }
  return indexes;
}

/**
 * Returns the `{ text, distance }` of the characters that the ink in `columns` is most like, best
 * first. A glyph of an ordinary font is at a distance of about 1 from its own character.
 */
export function matchGlyph(columns) {
  const vector = projectFeatures(measureFeatures(columns));
  const matches = findShortlist(vector)
    .map((index) => ({
      text: CHARACTERS[index],
      distance: measureDistance(vector, index, DIMENSION_COUNT)
    }))
    .sort((a, b) => a.distance - b.distance);
  const distinctMatches = [];
  for (const match of matches) {
    if (match.distance > MAX_DISTANCE_RATIO * matches[0].distance) break;
    if (!distinctMatches.some(({ text }) => text === match.text)) distinctMatches.push(match);
    if (distinctMatches.length === MAX_MATCH_COUNT) break;
  }
  return distinctMatches;
}
