/**
 * @typedef {{ x: number, y: number }[]} Curve Points, left to right, that are level on flat paper.
 */

const SAMPLE_STEP = 5;
const POINT_STEP = 5;
const MAX_RULE_LEVEL = 225;
const MAX_THICKNESS = 8;
const MAX_RISE_PER_SAMPLE = 1.6;
// A crossing rule or a character that touches hides a few samples.
const MAX_SKIPPED_SAMPLE_COUNT = 3;
const MIN_SAMPLE_COUNT = 36;

/** Returns the centers of the thin, dark runs of the pixel column `x`. */
function findCrossings({ data, width, height }, x) {
  const centers = [];
  for (let y = 0; y < height; y++) {
    if (data[y * width + x] >= MAX_RULE_LEVEL) continue;
    const top = y;
    while (y < height && data[y * width + x] < MAX_RULE_LEVEL) y++;
    if (y - top <= MAX_THICKNESS) centers.push((top + y - 1) / 2);
  }
  return centers;
}

/** The strokes of a line of text also line up, but have paper between them. */
function isUnbroken({ data, width }, start, end) {
  const slope = (end.y - start.y) / (end.x - start.x);
  for (let x = start.x + 1; x < end.x; x++) {
    const offset = Math.floor(start.y + slope * (x - start.x)) * width + x;
    if (Math.min(data[offset], data[offset + width]) >= MAX_RULE_LEVEL) return false;
  }
  return true;
}

/** Returns a curve for each long rule that is roughly horizontal. */
export function traceRules(image) {
  const curves = [];
  const curvesByEndRow = new Array(image.height).fill(null);
  function findCurveEndingNear(point) {
    for (const distance of [0, -1, 1, -2, 2, -3, 3]) {
      const curve = curvesByEndRow[Math.floor(point.y) + distance];
      if (!curve) continue;
      const end = curve.at(-1);
      const stepCount = (point.x - end.x) / SAMPLE_STEP;
      const isNear =
        stepCount <= MAX_SKIPPED_SAMPLE_COUNT + 1 &&
        Math.abs(point.y - end.y) <= MAX_RISE_PER_SAMPLE * stepCount;
      if (isNear && isUnbroken(image, end, point)) return curve;
    }
    return null;
  }

  for (let x = 0; x < image.width; x += SAMPLE_STEP) {
    for (const y of findCrossings(image, x)) {
      const curve = findCurveEndingNear({ x, y }) ?? [];
      curvesByEndRow[Math.floor(y)] = curve;
      if (curve.push({ x, y }) === MIN_SAMPLE_COUNT) curves.push(curve);
    }
  }
  return curves.map((curve) => curve.filter((_, index) => index % POINT_STEP === 0));
}
