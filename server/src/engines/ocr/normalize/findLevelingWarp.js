import { findMaximum } from "../image/collections.js";

import {
  composeHomographies,
  createTranslation,
  invertHomography,
  transformBox
} from "../image/homography.js";

const DEGREE = Math.PI / 180;
const SAMPLE_STEP = 3;
const MAX_POINT_COUNT = 6000;
const BIN_SIZE = 4;
// Coordinates are relative to the center of the page, in units of RADIUS pixels.
const RADIUS = 1000;
const BIN_COUNT = (4 * RADIUS) / BIN_SIZE;
const MAX_SKEW_STEP_COUNT = 40;
const SEARCH_PASSES = [
  { step: 0.7 * DEGREE, stepCount: 7 },
  { step: 0.25 * DEGREE, stepCount: 2 },
  { step: 0.08 * DEGREE, stepCount: 2 }
];
// A correction must improve alignment by this factor. Prose has rows but no columns to align.
const MIN_ALIGNMENT_GAIN = 1.25;

function sampleInk({ data, width, height }, inkThreshold) {
  const points = [];
  for (let y = 0; y < height; y++) {
    for (let x = y % SAMPLE_STEP; x < width; x += SAMPLE_STEP) {
      if (data[y * width + x] < inkThreshold) points.push(y * width + x);
    }
  }
  const count = Math.min(points.length, MAX_POINT_COUNT);
  return Array.from({ length: count }, (_, index) => {
    const offset = points[Math.floor((index * points.length) / count)];
    return {
      x: ((offset % width) - width / 2) / RADIUS,
      y: (offset / width - height / 2) / RADIUS
    };
  });
}

/**
 * Scores rows that have `angle` at the center of the page and fan out by `convergence`. Text and
 * rules make the projection of the ink steepest when these match the page.
 */
function measureAlignment(points, { angle, convergence }) {
  const bins = new Int32Array(BIN_COUNT);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (const { x, y } of points) {
    const position = (y * cos - x * sin) / (1 + convergence * x);
    bins[Math.floor(((position + 2) * BIN_COUNT) / 4)]++;
  }
  let score = 0;
  for (let index = 1; index < BIN_COUNT; index++) score += (bins[index] - bins[index - 1]) ** 2;
  return score;
}

function listSteps(center, step, stepCount) {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => center + (index - stepCount) * step
  );
}

function fitRows(points, skew) {
  let best = { angle: skew, convergence: 0 };
  for (const { step, stepCount } of SEARCH_PASSES) {
    const candidates = listSteps(best.angle, step, stepCount).flatMap((angle) =>
      listSteps(best.convergence, 2 * step, stepCount).map((convergence) => ({
        angle,
        convergence
      }))
    );
    best = findMaximum(candidates, (candidate) => measureAlignment(points, candidate));
  }
  return best;
}

/**
 * Returns the warp that removes the skew and perspective which a shadow-free page's own rows and
 * columns show, or null when they are already level.
 */
export function findLevelingWarp(image, inkThreshold) {
  const points = sampleInk(image, inkThreshold);
  if (points.length === 0) return null;
  // Columns are the rows of the page turned by a quarter, so both have the same skew.
  const axes = [points, points.map(({ x, y }) => ({ x: y, y: -x }))];
  const measureAxis = (axisIndex, angle) =>
    measureAlignment(axes[axisIndex], { angle, convergence: 0 });
  const skew = findMaximum(
    listSteps(0, SEARCH_PASSES[0].step, MAX_SKEW_STEP_COUNT),
    (angle) => measureAxis(0, angle) + measureAxis(1, angle)
  );
  const fits = axes.map((axis) => {
    const fit = fitRows(axis, skew);
    return { ...fit, score: measureAlignment(axis, fit) };
  });
  const strongerFit = findMaximum(fits, ({ score }) => score);
  if (strongerFit.score < MIN_ALIGNMENT_GAIN * measureAxis(fits.indexOf(strongerFit), 0))
    return null;
  const [rows, columns] = fits.map((fit, axisIndex) =>
    fit === strongerFit ||
    fit.score > MIN_ALIGNMENT_GAIN * measureAxis(axisIndex, strongerFit.angle)
      ? fit
      : { angle: strongerFit.angle, convergence: 0 }
  );

  const leveling = composeHomographies(
    [
      ...[Math.cos(columns.angle), Math.sin(columns.angle), 0],
      ...[-Math.sin(rows.angle), Math.cos(rows.angle), 0],
      ...[rows.convergence / RADIUS, columns.convergence / RADIUS, 1]
    ],
    createTranslation(-image.width / 2, -image.height / 2)
  );
  const { x, y, width, height } = transformBox(leveling, { x: 0, y: 0, ...image });
  return {
    homography: composeHomographies(invertHomography(leveling), createTranslation(x, y)),
    width: Math.round(width),
    height: Math.round(height)
  };
}
