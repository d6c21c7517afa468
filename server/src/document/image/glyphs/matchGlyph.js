import { readFileSync } from "node:fs";
import { calculateSum } from "../../../collections.js";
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

const KANJI_INDEXES = [...CHARACTERS.keys()].filter((index) =>
  /\p{sc=Han}/u.test(CHARACTERS[index])
);
// A texture, such as a QR code, has edges in all directions, like the mean of all kanji.
const TEXTURE_TEMPLATE = Float32Array.from(
  { length: DIMENSION_COUNT },
  (_, dimension) =>
    calculateSum(KANJI_INDEXES, (index) => TEMPLATES[index * DIMENSION_COUNT + dimension]) /
    KANJI_INDEXES.length
);

const coarseDistances = new Float32Array(CHARACTERS.length);

/** Separate sums let the processor overlap their additions. */
function projectFeatures(features) {
  const { length } = features;
  const vector = new Float64Array(DIMENSION_COUNT);
  for (let dimension = 0; dimension < DIMENSION_COUNT; dimension += 2) {
    const offset = dimension * length;
    let firstSum = 0;
    let secondSum = 0;
    for (let index = 0; index < length; index++) {
      const feature = features[index];
      firstSum += PROJECTION[offset + index] * feature;
      secondSum += PROJECTION[offset + length + index] * feature;
    }
    vector[dimension] = firstSum;
    vector[dimension + 1] = secondSum;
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

const measureTextureDistance = (vector) =>
  vector.reduce((sum, value, index) => sum + (value - TEXTURE_TEMPLATE[index]) ** 2, 0) /
  DIMENSION_COUNT;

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

/** Keeps only the best so far, because a picture has thousands of templates on its shortlist. */
function findNearestCharacters(vector) {
  let matches = [];
  for (const index of findShortlist(vector)) {
    const distance = measureDistance(vector, index, DIMENSION_COUNT);
    if (matches.length === MAX_MATCH_COUNT && distance >= matches.at(-1).distance) continue;
    const text = CHARACTERS[index];
    if (matches.some((match) => match.text === text && match.distance <= distance)) continue;
    matches = [...matches.filter((match) => match.text !== text), { text, distance }]
      .sort((a, b) => a.distance - b.distance)
      .slice(0, MAX_MATCH_COUNT);
  }
  return matches;
}

/**
 * Returns the `{ text, distance, textureDistance }` of the characters that the ink in `columns` is
 * most like, best first. A glyph of an ordinary font is at a distance of about 1 from its own
 * character, and several times as far from a texture.
 */
export function matchGlyph(columns) {
  const vector = projectFeatures(measureFeatures(columns));
  const matches = findNearestCharacters(vector);
  const textureDistance = measureTextureDistance(vector);
  return matches
    .filter(({ distance }) => distance <= MAX_DISTANCE_RATIO * matches[0].distance)
    .map((match) => ({ ...match, textureDistance }));
}
