import { calculateSum, findMaximum } from "../../../collections.js";
import { getCenterX, getCenterY, getHeight, getSize, getWidth } from "../raster/bounds.js";
import { connectRuns } from "../raster/components.js";

// Tesseract's Japanese model has no ★, ●, ○ or □, and would read each as a kanji.

// In line heights. ロ is smaller than a checkbox.
const MIN_BULLET_SIZE = 0.55;
const MIN_OUTLINE_SIZE = 0.76;
// Relative to the bullet's own size.
const MAX_BULLET_ASPECT_RATIO = 1.25;
const MAX_DIAMOND_ASPECT_RATIO = 1.5;
const MAX_ASYMMETRY = 0.06;
const MIN_HOLE_AREA_RATIO = 0.35;
const MIN_HOLE_HEIGHT = 0.4;
const MAX_HOLE_OFFSET = 0.1;
const MIN_FULL_WIDTH = 0.85;
const SOLID_CORE_SIZE = 0.26;
const MAX_SOLID_RUNS_PER_ROW = 1.35;
// A blurred kanji can be one blob too, but is gray inside.
const MAX_SOLID_CORE_LEVEL = 110;
const MAX_CORE_LEVEL_ABOVE_INK = 25;
const MAX_CORE_VARIATION = 40;
const MIN_STAR_HOLE_AREA_RATIO = 0.06;
// The feet of a star are closer together than those of 文 or 女.
const MAX_STAR_FOOT_SPAN = 0.8;
const MAX_STAR_TIP_WIDTH = 0.3;
// Pixels. A smaller square is within the tolerance of a circle.
const MIN_RING_LINE_HEIGHT = 10;
const MAX_RING_RADIUS_VARIATION = 0.14;

function listRows({ runs, top, bottom }) {
  const rows = Array.from({ length: bottom - top }, () => []);
  for (const run of runs) rows[run.y - top].push(run);
  return rows;
}

function isSymmetric(component, rows) {
  const getOffset = (row) => Math.abs((row[0].left + row.at(-1).right) / 2 - getCenterX(component));
  return calculateSum(rows, getOffset) / rows.length < MAX_ASYMMETRY * getWidth(component);
}

function hasSolidCore(component, page, inkLevel) {
  const maxLevel = Math.max(MAX_SOLID_CORE_LEVEL, inkLevel + MAX_CORE_LEVEL_ABOVE_INK);
  const radius = Math.round((SOLID_CORE_SIZE * getWidth(component)) / 2);
  const centerX = Math.floor(getCenterX(component));
  // The center of mass: a star's is below the center of its bounds.
  const centerY = Math.round(
    calculateSum(component.runs, (run) => run.y * getWidth(run)) / component.area
  );
  const levels = [];
  for (let y = centerY - radius; y <= centerY + radius; y++) {
    const offset = y * page.width + centerX;
    levels.push(...page.data.subarray(offset - radius, offset + radius));
  }
  const lightest = Math.max(...levels);
  return lightest <= maxLevel && lightest - Math.min(...levels) <= MAX_CORE_VARIATION;
}

function hasCentralHole(component, rows, minAreaRatio) {
  const gaps = rows.flatMap((row) =>
    row.slice(1).map((run, index) => ({ y: run.y, left: row[index].right, right: run.left }))
  );
  if (gaps.length === 0) return false;
  const hole = findMaximum(connectRuns(gaps), ({ area }) => area);
  const [width, height] = [getWidth(component), getHeight(component)];
  return (
    hole.area > minAreaRatio * width * height &&
    getHeight(hole) > MIN_HOLE_HEIGHT * height &&
    hole.top > component.top &&
    hole.bottom < component.bottom &&
    Math.abs(getCenterX(hole) - getCenterX(component)) < MAX_HOLE_OFFSET * width &&
    Math.abs(getCenterY(hole) - getCenterY(component)) < MAX_HOLE_OFFSET * height
  );
}

const getSpan = (row) => row.at(-1).right - row[0].left;

function isStarOutline(component, rows) {
  const width = getWidth(component);
  const footRows = rows.slice(-Math.ceil(rows.length / 4));
  return (
    getSpan(rows[2]) < MAX_STAR_TIP_WIDTH * width &&
    rows.at(-2).length === 2 &&
    footRows.every((row) => getSpan(row) < MAX_STAR_FOOT_SPAN * width) &&
    hasCentralHole(component, rows, MIN_STAR_HOLE_AREA_RATIO)
  );
}

/** Tells the circle of ①, ㊏ or ◎ by its outer edge, which holds whatever touches it inside. */
export function isRing(component, lineHeight) {
  const radius = getSize(component) / 2;
  const rows = listRows(component);
  const isOnCircle = (x, y) =>
    Math.abs(Math.hypot(x - getCenterX(component), y + 0.5 - getCenterY(component)) / radius - 1) <
    MAX_RING_RADIUS_VARIATION;
  return (
    Math.min(getWidth(component), getHeight(component)) >= MIN_OUTLINE_SIZE * lineHeight &&
    lineHeight >= MIN_RING_LINE_HEIGHT &&
    rows.every(
      (row) =>
        row.length > 0 &&
        isOnCircle(row[0].left, row[0].y) &&
        isOnCircle(row.at(-1).right, row[0].y)
    )
  );
}

/**
 * Returns "●" for a solid bullet, "□" for a checkbox, "○" for another outline, or null. `inkLevel`
 * is the gray level of the line's darkest strokes.
 */
export function classifyBullet(component, { textHeight, inkLevel }, page) {
  const [shorter, longer] = [getWidth(component), getHeight(component)].sort((a, b) => a - b);
  if (shorter < MIN_BULLET_SIZE * textHeight || longer > MAX_DIAMOND_ASPECT_RATIO * shorter) {
    return null;
  }
  const rows = listRows(component);
  if (rows.some((row) => row.length === 0) || !isSymmetric(component, rows)) return null;
  const isSquare = longer <= MAX_BULLET_ASPECT_RATIO * shorter;
  // A narrow ♦ is widest in the middle, and a heavy 1 at its foot.
  const isDiamond =
    getSpan(rows[Math.floor(rows.length / 2)]) > MIN_FULL_WIDTH * getWidth(component);
  const isSolid =
    (isSquare || isDiamond) && component.runs.length < MAX_SOLID_RUNS_PER_ROW * rows.length;
  if (isSolid && hasSolidCore(component, page, inkLevel)) return "●";
  if (shorter < MIN_OUTLINE_SIZE * textHeight || !isSquare) {
    return null;
  }
  if (isStarOutline(component, rows)) return "○";
  if (!hasCentralHole(component, rows, MIN_HOLE_AREA_RATIO)) return null;

  const isFullWidth = (run) => getWidth(run) > MIN_FULL_WIDTH * getWidth(component);
  if (!component.runs.some(isFullWidth)) return "○";
  // ロ and 口 stand on two feet.
  return rows.at(-1).length === 1 ? "□" : null;
}
