import {
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  uniteBounds
} from "../image/bounds.js";
import { calculateQuantile, calculateSum, groupBounds } from "../image/collections.js";
import { createComponent } from "../image/components.js";

/** @typedef {import("../image/bounds.js").Bounds & { components: object[] }} Line */

// Gaps are in line heights.
const MAX_CHARACTER_GAP = 0.5;
const MAX_WORD_GAP = 1.15;
const MAX_RUBY_GAP = 0.3;
const MIN_VERTICAL_OVERLAP = 0.5;
const MIN_STROKE_OVERLAP = 0.9;
const MAX_HEIGHT_RATIO = 2;
const MAX_RUBY_HEIGHT_RATIO = 0.58;
const MAX_RUBY_BASE_HEIGHT = 45;
// In character sizes.
const MAX_BODY_TEXT_HEIGHT = 1.4;
const MAX_STROKE_HEIGHT = 0.55;
const MAX_CHARACTER_HEIGHT = 1.15;
const MIN_LINE_HEIGHT = 0.36;
// A line this much taller than its characters is two lines that touch, if a pixel row is this empty.
const MIN_DOUBLE_LINE_HEIGHT_RATIO = 1.7;
const MAX_SEAM_INK_RATIO = 0.2;
const MAX_SEAM_CROSSING_RATIO = 0.35;
const SEAM_TOLERANCE = 3;

function createLine(components) {
  return { ...uniteBounds(components), components };
}

function mergeLines(lines, areLinked, maxVerticalGap) {
  const groups = groupBounds(lines, areLinked, maxVerticalGap);
  if (groups.length === lines.length) return lines;
  const merged = groups.map((group) => createLine(group.flatMap((line) => line.components)));
  return mergeLines(merged, areLinked, maxVerticalGap);
}

/** Keeps a picture or a headline from absorbing the body text beside it. */
function haveMatchingSizes(a, b, characterSize) {
  const [shorter, taller] = getHeight(a) < getHeight(b) ? [a, b] : [b, a];
  const height = getHeight(taller);
  const isStrokeOfHeadline =
    -getVerticalGap(a, b) >= MIN_STROKE_OVERLAP * getHeight(shorter) &&
    getWidth(shorter) < MAX_CHARACTER_HEIGHT * height &&
    (getWidth(taller) > 2 * height || getHorizontalGap(a, b) < 0);
  return (
    height < MAX_HEIGHT_RATIO * getHeight(shorter) ||
    height < MAX_BODY_TEXT_HEIGHT * characterSize ||
    isStrokeOfHeadline
  );
}

function isRuledBetween(a, b, verticalRules) {
  const gap = { left: Math.min(a.right, b.right), right: Math.max(a.left, b.left) };
  return verticalRules.some(
    (rule) => rule.left >= gap.left && rule.right <= gap.right && getVerticalGap(rule, a) < 0
  );
}

/** Returns the pixel row between two lines that touch, or null when `line` is a single line. */
function findSeam(line, characterSize) {
  const height = getHeight(line);
  const characterHeight = Math.max(
    characterSize,
    calculateQuantile(line.components.map(getHeight), 0.8)
  );
  if (height < MIN_DOUBLE_LINE_HEIGHT_RATIO * characterHeight || getWidth(line) < 2 * height)
    return null;

  const inkByRow = new Int32Array(height);
  for (const { y, left, right } of line.components.flatMap(({ runs }) => runs))
    inkByRow[y - line.top] += right - left;
  const margin = Math.round(characterHeight * 0.6);
  const leastInk = Math.min(...inkByRow.slice(margin, -margin));
  if (leastInk > MAX_SEAM_INK_RATIO * calculateQuantile(inkByRow, 0.75)) return null;
  const seam = line.top + inkByRow.indexOf(leastInk, margin);
  const crossing = line.components.filter(
    ({ top, bottom }) => top < seam - SEAM_TOLERANCE && bottom > seam + SEAM_TOLERANCE
  );
  return calculateSum(crossing, getWidth) < MAX_SEAM_CROSSING_RATIO * getWidth(line) ? seam : null;
}

function splitTouchingLines(line, characterSize) {
  const seam = findSeam(line, characterSize);
  if (seam === null) return [line];
  const sides = [({ y }) => y < seam, ({ y }) => y >= seam];
  return sides.flatMap((isOnSide) => {
    const runLists = line.components.map(({ runs }) => runs.filter(isOnSide));
    return splitTouchingLines(
      createLine(runLists.filter((runs) => runs.length > 0).map(createComponent)),
      characterSize
    );
  });
}

/** Furigana is set at half size directly above its line. */
function isRuby(line, lines) {
  return lines.some(
    (base) =>
      getHeight(line) < MAX_RUBY_HEIGHT_RATIO * getHeight(base) &&
      Math.abs(base.top - line.bottom) < MAX_RUBY_GAP * getHeight(base) &&
      getHeight(base) < MAX_RUBY_BASE_HEIGHT &&
      getHorizontalGap(line, base) < 0
  );
}

/** Groups the components of one cell, or of the page outside its tables, into lines of text. */
export function findLines(components, characterSize, verticalRules) {
  const areInRow = (maxGap) => (a, b) =>
    getHorizontalGap(a, b) < maxGap * Math.max(getHeight(a), getHeight(b), characterSize) &&
    -getVerticalGap(a, b) >= MIN_VERTICAL_OVERLAP * Math.min(getHeight(a), getHeight(b)) &&
    haveMatchingSizes(a, b, characterSize) &&
    !isRuledBetween(a, b, verticalRules);
  // The strokes of 三 or こ have no neighbor in their row when the character stands alone.
  const areStackedStrokes = (a, b) =>
    getHorizontalGap(a, b) < 0 &&
    Math.min(getHeight(a), getHeight(b)) < MAX_STROKE_HEIGHT * characterSize &&
    getHeight(uniteBounds([a, b])) < MAX_CHARACTER_HEIGHT * characterSize;

  let lines = components.map((component) => createLine([component]));
  lines = mergeLines(lines, areInRow(MAX_CHARACTER_GAP));
  lines = mergeLines(lines, areStackedStrokes, characterSize / 2);
  lines = mergeLines(
    lines.flatMap((line) => splitTouchingLines(line, characterSize)),
    areInRow(MAX_WORD_GAP)
  );
  return lines
    .filter((line) => getHeight(line) >= MIN_LINE_HEIGHT * characterSize && !isRuby(line, lines))
    .sort((a, b) => (getVerticalGap(a, b) < -getHeight(a) / 2 ? a.left - b.left : a.top - b.top));
}
