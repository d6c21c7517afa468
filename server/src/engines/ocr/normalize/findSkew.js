import { findMaximum } from "../image/collections.js";
import { INK_THRESHOLD } from "../image/components.js";
import { transformBox } from "../image/homography.js";

const DEGREE = Math.PI / 180;
const MIN_SKEW = 0.2 * DEGREE;
const SAMPLE_STEP = 2;
const MAX_POINT_COUNT = 12_000;
const BIN_SIZE = 4;
const SEARCH_PASSES = [
  { step: DEGREE, stepCount: 30 },
  { step: 0.1 * DEGREE, stepCount: 7 }
];

function sampleInk({ data, width, height }) {
  const points = [];
  for (let y = 0; y < height; y += SAMPLE_STEP) {
    for (let x = 0; x < width; x += SAMPLE_STEP) {
      if (data[y * width + x] < INK_THRESHOLD) points.push({ x: x - width / 2, y: y - height / 2 });
    }
  }
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0);
}

/** Rows of text and table rules make the projections of the ink steepest at the right angle. */
function measureAlignment(points, angle, radius) {
  const binCount = Math.ceil((2 * radius) / BIN_SIZE) + 1;
  const rows = new Int32Array(binCount);
  const columns = new Int32Array(binCount);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (const { x, y } of points) {
    rows[Math.floor((y * cos - x * sin + radius) / BIN_SIZE)]++;
    columns[Math.floor((x * cos + y * sin + radius) / BIN_SIZE)]++;
  }
  let score = 0;
  for (let index = 1; index < binCount; index++) {
    score += (rows[index] - rows[index - 1]) ** 2 + (columns[index] - columns[index - 1]) ** 2;
  }
  return score;
}

/** Returns the warp that levels the rows of a shadow-free page, or null when they are level. */
export function findSkewWarp(image) {
  const points = sampleInk(image);
  if (points.length === 0) return null;
  const radius = Math.hypot(image.width, image.height) / 2;
  let angle = 0;
  for (const { step, stepCount } of SEARCH_PASSES) {
    const angles = Array.from(
      { length: 2 * stepCount + 1 },
      (_, i) => angle + (i - stepCount) * step
    );
    angle = findMaximum(angles, (candidate) => measureAlignment(points, candidate, radius));
  }
  if (Math.abs(angle) < MIN_SKEW) return null;

  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const { x, y, width, height } = transformBox([cos, sin, 0, -sin, cos, 0, 0, 0, 1], {
    x: 0,
    y: 0,
    ...image
  });
  const homography = [cos, -sin, x * cos - y * sin, sin, cos, x * sin + y * cos, 0, 0, 1];
  return { homography, width: Math.round(width), height: Math.round(height) };
}
