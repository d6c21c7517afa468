import { findMaximum } from "../../../collections.js";
import { getSize } from "../raster/bounds.js";
import { drawComponents, findComponents } from "../raster/components.js";
import {
  composeHomographies,
  createTranslation,
  invertHomography,
  transformBox
} from "../raster/homography.js";

const DEGREE = Math.PI / 180;
const EDGE_WIDTH = 4;
// A seeded generator, so that a page always gives the same result.
const RANDOM_MULTIPLIER = 1_664_525;
// Pixels.
const MAX_GLYPH_SIZE = 120;
const MAX_POINT_COUNT = 5000;
// One or two lines of text show their skew, but would fit any perspective.
const MIN_PERSPECTIVE_POINT_COUNT = 1500;
// Coordinates are relative to the center of the page, in units of this many pixels.
const RADIUS = 1000;
const MAX_POSITION = 2;
const SKEW_SEARCH = { step: DEGREE, stepCount: 30, binCount: 1000 };
const FIT_SEARCHES = [
  { step: DEGREE, stepCount: 6, binCount: 600 },
  { step: 0.5 * DEGREE, stepCount: 3, binCount: 1200 },
  { step: 0.25 * DEGREE, stepCount: 2, binCount: 2000 },
  { step: 0.12 * DEGREE, stepCount: 1, binCount: 2000 }
];
// A correction must improve alignment by this factor. Prose has rows but no columns to align.
const MIN_ALIGNMENT_GAIN = 1.4;
const MIN_PERSPECTIVE_GAIN = 1.25;
// Scattered points score 4 to 6 each at their best angle, and the rows of a page 8 or more.
const MIN_SCORE_PER_POINT = 7;
const MIN_WEAKER_AXIS_SHARE = 0.08;

/** Samples the edges of the ink. Any regular sampling grid would add rows of its own. */
function sampleInk({ data, width, height }, inkThreshold) {
  const diagonalOffset = EDGE_WIDTH * (width + 1);
  let random = 1;
  function getRandomStep() {
    random = Math.imul(random, RANDOM_MULTIPLIER);
    // The top four bits give 1 to 16.
    return 1 + (random >>> 28);
  }
  const offsets = [];
  for (let offset = 0; offset < data.length - diagonalOffset; offset += getRandomStep()) {
    if (data[offset] < inkThreshold && data[offset + diagonalOffset] >= inkThreshold) {
      offsets.push(offset);
    }
  }
  const stride = Math.ceil(offsets.length / MAX_POINT_COUNT);
  const samples = offsets.filter((_, index) => index % stride === 0);
  return {
    xs: Float64Array.from(samples, (offset) => ((offset % width) - width / 2) / RADIUS),
    ys: Float64Array.from(samples, (offset) => (Math.floor(offset / width) - height / 2) / RADIUS)
  };
}

/**
 * Scores rows that have `angle` at the center of the page and fan out by `convergence`. Text and
 * rules make the projection of the ink steepest when these match the page.
 */
function measureAlignment(
  { xs, ys },
  { angle, convergence = 0 },
  { binCount } = FIT_SEARCHES.at(-1)
) {
  const bins = new Int16Array(binCount);
  const binsPerUnit = binCount / (2 * MAX_POSITION);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (let index = 0; index < xs.length; index++) {
    const position = (ys[index] * cos - xs[index] * sin) / (1 + convergence * xs[index]);
    bins[((position + MAX_POSITION) * binsPerUnit) | 0]++;
  }
  let score = 0;
  // Overlapping pairs of bins keep the score steady when a rule falls on the border of a bin.
  for (let index = 3; index < binCount; index++) {
    const slope = bins[index] + bins[index - 1] - bins[index - 2] - bins[index - 3];
    score += slope * slope;
  }
  return score;
}

function listSteps(center, { step, stepCount }) {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => center + (index - stepCount) * step
  );
}

function searchRows(points, skew, showsPerspective) {
  let best = { angle: skew, convergence: 0 };
  for (const search of FIT_SEARCHES) {
    const convergences = showsPerspective
      ? listSteps(best.convergence, { ...search, step: 2 * search.step })
      : [0];
    const candidates = listSteps(best.angle, search).flatMap((angle) =>
      convergences.map((convergence) => ({ angle, convergence }))
    );
    best = findMaximum(candidates, (candidate) => measureAlignment(points, candidate, search));
  }
  return { ...best, points, score: measureAlignment(points, best) };
}

/** A single line, such as a fold, fits any perspective, so perspective must beat plain skew. */
function fitRows(points, skew) {
  const skewFit = searchRows(points, skew, false);
  if (points.xs.length < MIN_PERSPECTIVE_POINT_COUNT) return skewFit;
  const perspectiveFit = searchRows(points, skew, true);
  return perspectiveFit.score > MIN_PERSPECTIVE_GAIN * skewFit.score ? perspectiveFit : skewFit;
}

/** Columns are the rows of the page turned by a quarter, so both have about the same skew. */
const listAxes = (points) => [points, { xs: points.ys, ys: points.xs.map((x) => -x) }];

/** Returns the fits of the rows and of the columns, or null when the page is level. */
function fitAxes(points) {
  const axes = listAxes(points);
  const skew = findMaximum(listSteps(0, SKEW_SEARCH), (angle) =>
    Math.max(...axes.map((axis) => measureAlignment(axis, { angle }, SKEW_SEARCH)))
  );
  const fits = axes.map((axis) => fitRows(axis, skew));
  const stronger = findMaximum(fits, ({ score }) => score);
  if (stronger.score < MIN_SCORE_PER_POINT * points.xs.length) return null;
  const improvesOn = (fit, angle) =>
    fit.score > MIN_ALIGNMENT_GAIN * measureAlignment(fit.points, { angle }) &&
    (fit === stronger || fit.points.xs.length >= MIN_PERSPECTIVE_POINT_COUNT) &&
    fit.score > MIN_WEAKER_AXIS_SHARE * stronger.score;
  if (!fits.some((fit) => improvesOn(fit, 0))) return null;
  const perpendicular = { angle: stronger.angle, convergence: 0 };
  return fits.map((fit) =>
    fit === stronger || improvesOn(fit, stronger.angle) ? fit : perpendicular
  );
}

/** Samples the characters of the page, without its rules and pictures. */
function sampleGlyphs(image, inkThreshold) {
  const glyphs = findComponents(image, inkThreshold).filter(
    (component) => getSize(component) <= MAX_GLYPH_SIZE
  );
  return sampleInk(drawComponents(glyphs, image), inkThreshold);
}

/** Rules give the most exact fit, but the stripes of a cloth or a picture can outweigh the text. */
function fitPage(image, inkThreshold) {
  const fits = fitAxes(sampleInk(image, inkThreshold));
  if (!fits) return null;
  const glyphPoints = sampleGlyphs(image, inkThreshold);
  const glyphFits = fitAxes(glyphPoints);
  const isMisled = listAxes(glyphPoints).some(
    (axis, index) =>
      measureAlignment(axis, glyphFits?.[index] ?? { angle: 0 }) >
      MIN_ALIGNMENT_GAIN * measureAlignment(axis, fits[index])
  );
  return isMisled ? glyphFits : fits;
}

/**
 * Returns the warp that removes the skew and perspective which a shadow-free page's own rows and
 * columns show, or null when there is none. It serves photos with no visible outline.
 */
export function findLevelingWarp(image, inkThreshold) {
  const fits = fitPage(image, inkThreshold);
  if (!fits) return null;

  const [rows, columns] = fits;
  const leveling = composeHomographies(
    [
      ...[Math.cos(columns.angle), Math.sin(columns.angle), 0],
      ...[-Math.sin(rows.angle), Math.cos(rows.angle), 0],
      ...[rows.convergence / RADIUS, columns.convergence / RADIUS, 1]
    ],
    createTranslation(-image.width / 2, -image.height / 2)
  );
  const { x, y, width, height } = transformBox(leveling, { ...image, x: 0, y: 0 });
  return {
    homography: composeHomographies(invertHomography(leveling), createTranslation(x, y)),
    width: Math.round(width),
    height: Math.round(height)
  };
}
