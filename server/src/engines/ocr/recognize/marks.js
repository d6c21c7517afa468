import { getCenterX, getCenterY, getHeight, getWidth } from "../image/bounds.js";
import { calculateSum, findMaximum } from "../image/collections.js";
import { connectRuns } from "../image/components.js";

// Tesseract's Japanese model has no 〜, ★, ●, ○ or □, and confuses / with 7. These marks decide
// ranges, dates and lists, so they are told by shape. Sizes are in line heights.

const MIN_BULLET_SIZE = 0.6;
const MAX_BULLET_ASPECT_RATIO = 1.25;
const MAX_ASYMMETRY = 0.06;
const SOLID_CORE_SIZE = 0.3;
// A blurred kanji can be one blob too, but is gray inside.
const MAX_SOLID_CORE_LEVEL = 110;
const MIN_HOLE_AREA_RATIO = 0.35;
const MIN_OUTLINE_SIZE = 0.76;
const MAX_SOLID_RUNS_PER_ROW = 1.35;
const MIN_BOX_SIDE_RATIO = 0.85;

/** Returns the mean row of the ink in each of `sliceCount` vertical slices. */
function traceCenterLine(component, sliceCount) {
  const sums = Array.from({ length: sliceCount }, () => ({ total: 0, count: 0 }));
  for (const { y, left, right } of component.runs) {
    for (let x = left; x < right; x++) {
      const sum = sums[Math.floor(((x - component.left) * sliceCount) / getWidth(component))];
      sum.total += y;
      sum.count++;
    }
  }
  return sums.map(({ total, count }) => total / count);
}

/** A flat stroke that rises, falls and rises again. */
export function isWaveDash(component, lineHeight) {
  const width = getWidth(component);
  const height = getHeight(component);
  if (width < 0.45 * lineHeight || height > 0.45 * lineHeight || width < 2 * height) return false;
  const [start, crest, , , , trough, end] = traceCenterLine(component, 7);
  return start > crest && trough > end && trough - crest > 0.2 * height;
}

/** A tall, straight stroke of even width that leans right. */
export function isSlash(component, lineHeight) {
  const { runs } = component;
  const height = getHeight(component);
  if (height < 0.7 * lineHeight || runs.length !== height) return false;
  const lean = getCenterX(runs[0]) - getCenterX(runs.at(-1));
  const meanWidth = component.area / height;
  const isOnDiagonal = (run, index) =>
    Math.abs(getCenterX(runs[0]) - (lean * index) / height - getCenterX(run)) < 0.07 * height &&
    getWidth(run) < 1.5 * meanWidth;
  return lean > 0.18 * height && runs.every(isOnDiagonal);
}

function listRows({ runs, top, bottom }) {
  const rows = Array.from({ length: bottom - top }, () => []);
  for (const run of runs) rows[run.y - top].push(run);
  return rows;
}

function isSymmetric(component, rows) {
  const getOffset = (row) => Math.abs((row[0].left + row.at(-1).right) / 2 - getCenterX(component));
  return calculateSum(rows, getOffset) / rows.length < MAX_ASYMMETRY * getWidth(component);
}

function hasSolidCore(component, page) {
  const radius = Math.round((SOLID_CORE_SIZE * getWidth(component)) / 2);
  const centerX = Math.floor(getCenterX(component));
  const centerY = Math.floor(getCenterY(component));
  for (let y = centerY - radius; y <= centerY + radius; y++) {
    const offset = y * page.width + centerX;
    if (Math.max(...page.data.subarray(offset - radius, offset + radius)) > MAX_SOLID_CORE_LEVEL)
      return false;
  }
  return true;
}

function hasCentralHole(component, rows) {
  const gaps = rows.flatMap((row) =>
    row.slice(1).map((run, index) => ({ y: run.y, left: row[index].right, right: run.left }))
  );
  if (gaps.length === 0) return false;
  const hole = findMaximum(connectRuns(gaps), ({ area }) => area);
  const [width, height] = [getWidth(component), getHeight(component)];
  return (
    hole.area > MIN_HOLE_AREA_RATIO * width * height &&
    getHeight(hole) > height / 2 &&
    hole.top > component.top &&
    hole.bottom < component.bottom &&
    Math.abs(getCenterX(hole) - getCenterX(component)) < 0.1 * width &&
    Math.abs(getCenterY(hole) - getCenterY(component)) < 0.1 * height
  );
}

/** Returns "●" for a solid bullet, "□" for a checkbox, "○" for another outline, or null. */
export function classifyBullet(component, lineHeight, page) {
  const sides = [getWidth(component), getHeight(component)].sort((a, b) => a - b);
  if (sides[0] < MIN_BULLET_SIZE * lineHeight || sides[1] > MAX_BULLET_ASPECT_RATIO * sides[0])
    return null;
  const rows = listRows(component);
  if (rows.some((row) => row.length === 0) || !isSymmetric(component, rows)) return null;
  const isSolid = component.runs.length < MAX_SOLID_RUNS_PER_ROW * rows.length;
  if (isSolid && hasSolidCore(component, page)) return "●";
  if (sides[0] < MIN_OUTLINE_SIZE * lineHeight || !hasCentralHole(component, rows)) return null;

  const isFullWidth = (run) => getWidth(run) > MIN_BOX_SIDE_RATIO * getWidth(component);
  if (!component.runs.some(isFullWidth)) return "○";
  // ロ and 口 stand on two feet.
  return rows.at(-1).length === 1 ? "□" : null;
}
