import { calculateSum, findMaximum } from "../../../collections.js";
import { getCenterX, getCenterY, getHeight, getWidth } from "../raster/bounds.js";
import { connectRuns } from "../raster/components.js";

// Tesseract's Japanese model has no ★, ●, ○ or □, and would read each as a kanji.

// In line heights. ロ is smaller than a checkbox.
const MIN_BULLET_SIZE = 0.6;
const MIN_OUTLINE_SIZE = 0.76;
// Relative to the bullet's own size.
const MAX_BULLET_ASPECT_RATIO = 1.25;
const MAX_ASYMMETRY = 0.06;
const MIN_HOLE_AREA_RATIO = 0.35;
const MAX_HOLE_OFFSET = 0.1;
const MIN_BOX_SIDE_RATIO = 0.85;
const SOLID_CORE_SIZE = 0.26;
const MAX_SOLID_RUNS_PER_ROW = 1.35;
// A blurred kanji can be one blob too, but is gray inside.
const MAX_SOLID_CORE_LEVEL = 110;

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
  // The center of mass: a star's is below the center of its bounds.
  const centerY = Math.round(
    calculateSum(component.runs, (run) => run.y * getWidth(run)) / component.area
  );
  for (let y = centerY - radius; y <= centerY + radius; y++) {
    const offset = y * page.width + centerX;
    if (Math.max(...page.data.subarray(offset - radius, offset + radius)) > MAX_SOLID_CORE_LEVEL) {
      return false;
    }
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
    Math.abs(getCenterX(hole) - getCenterX(component)) < MAX_HOLE_OFFSET * width &&
    Math.abs(getCenterY(hole) - getCenterY(component)) < MAX_HOLE_OFFSET * height
  );
}

/** Returns "●" for a solid bullet, "□" for a checkbox, "○" for another outline, or null. */
export function classifyBullet(component, lineHeight, page) {
  const sides = [getWidth(component), getHeight(component)].sort((a, b) => a - b);
  if (sides[0] < MIN_BULLET_SIZE * lineHeight || sides[1] > MAX_BULLET_ASPECT_RATIO * sides[0]) {
    return null;
  }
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
