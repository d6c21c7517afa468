import {
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth,
  uniteBounds
} from "../raster/bounds.js";
import { calculateSum, groupBounds } from "../../../collections.js";
import { separateAbsorbedRows } from "./separateAbsorbedRows.js";
import { getDensity } from "../raster/components.js";
import { findGutters } from "./findGutters.js";
import { splitTouchingLines } from "./splitTouchingLines.js";

/** @typedef {import("../raster/bounds.js").Bounds & { components: object[] }} Line */

const MAX_MERGE_PASS_COUNT = 6;
const MAX_STROKE_COUNT = 4;
const MIN_HEADING_STROKE_COUNT = 3;
const MIN_BAR_DENSITY = 0.8;
// Pixels. Text just above a taller line is a subtitle.
const MAX_RUBY_BASE_HEIGHT = 45;
// In line heights.
const MAX_CHARACTER_GAP = 0.5;
const MAX_PUNCTUATION_GAP = 0.9;
const MAX_WORD_GAP = 1.45;
const MIN_BAR_HEIGHT = 1.15;
const MAX_LINE_LENGTH = 100;
const MAX_MEAN_RUN_LENGTH = 0.85;
const MAX_STROKE_GAP = 0.7;
const MAX_RUBY_GAP = 0.3;
const MIN_VERTICAL_OVERLAP = 0.5;
// Over 2, so that characters which touch across two lines join them, and the seam cuts both.
const MAX_HEIGHT_RATIO = 2.3;
const MAX_NARROW_LINE_RATIO = 3;
const MAX_RUBY_HEIGHT_RATIO = 0.58;
// In character sizes.
const MAX_BODY_TEXT_HEIGHT = 1.4;
const MAX_STROKE_HEIGHT = 0.55;
const MAX_CHARACTER_HEIGHT = 1.15;
const MIN_LINE_HEIGHT = 0.36;
// A lower stroke is the rest of a rule, and would be read as 1.
const MIN_DIGIT_HEIGHT = 0.6;

function createLine(components) {
  return { ...uniteBounds(components), components };
}

/** A merged line is taller and reaches further, so merging repeats until nothing changes. */
function mergeLines(pieces, areLinked, maxVerticalGap) {
  let lines = pieces;
  for (let passIndex = 0; passIndex < MAX_MERGE_PASS_COUNT; passIndex++) {
    const groups = groupBounds(lines, areLinked, maxVerticalGap);
    if (groups.length === lines.length) break;
    lines = groups.map((group) => createLine(group.flatMap((line) => line.components)));
  }
  return lines;
}

/** Keeps a picture or a headline from absorbing the body text beside it. */
function haveMatchingSizes(a, b, characterSize) {
  const [shorter, taller] = [getHeight(a), getHeight(b)].sort((first, second) => first - second);
  return taller < Math.max(MAX_HEIGHT_RATIO * shorter, MAX_BODY_TEXT_HEIGHT * characterSize);
}

/** Tells whether `piece` is a dot, a dash or a short stroke among the characters of `headline`. */
function isStrokeOf(headline, piece) {
  return (
    piece.components.length <= MAX_STROKE_COUNT &&
    getHorizontalGap(headline, piece) < MAX_STROKE_GAP * getHeight(headline) &&
    -getVerticalGap(headline, piece) >= MIN_VERTICAL_OVERLAP * getHeight(piece) &&
    getWidth(piece) < MAX_CHARACTER_HEIGHT * getHeight(headline) &&
    (getWidth(headline) > 2 * getHeight(headline) || getHorizontalGap(headline, piece) < 0)
  );
}

function isRuledBetween(a, b, verticalRules) {
  const gap = { left: Math.min(a.right, b.right), right: Math.max(a.left, b.left) };
  return verticalRules.some(
    (rule) => rule.left >= gap.left && rule.right <= gap.right && getVerticalGap(rule, a) < 0
  );
}

/** Excludes noise and the remains of borders. */
function hasTextShape(line, characterSize) {
  const maxHeight = Math.max(
    MAX_BODY_TEXT_HEIGHT * characterSize,
    MAX_NARROW_LINE_RATIO * getWidth(line)
  );
  const isStroke = getHeight(line) > MAX_NARROW_LINE_RATIO * getWidth(line);
  const minHeight = Math.max(
    (isStroke ? MIN_DIGIT_HEIGHT : MIN_LINE_HEIGHT) * characterSize,
    getWidth(line) / MAX_LINE_LENGTH
  );
  return getHeight(line) >= minHeight && getHeight(line) <= maxHeight;
}

/** Wood grain and the edge of a desk have long runs of ink, where text has short strokes. */
function hasStrokes(line) {
  const meanRunLength =
    calculateSum(line.components, ({ area }) => area) /
    calculateSum(line.components, ({ runs }) => runs.length);
  return meanRunLength < MAX_MEAN_RUN_LENGTH * getHeight(line);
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

/** The bar that decorates a heading is taller than its text, and would be read as 1. */
function removeLeadingBar(line) {
  const [first, ...others] = line.components.toSorted((a, b) => a.left - b.left);
  const isBar =
    others.length >= MIN_HEADING_STROKE_COUNT &&
    getDensity(first) >= MIN_BAR_DENSITY &&
    getHeight(first) >= MIN_BAR_HEIGHT * getHeight(uniteBounds(others));
  return isBar ? createLine(others) : line;
}

function groupLines(components, characterSize, verticalRules) {
  // Gaps are measured by the shorter piece, so that a picture does not reach the text beside it.
  const areInRow =
    (maxGap, separators = verticalRules) =>
    (a, b) => {
      const height = Math.min(getHeight(a), getHeight(b));
      return (
        getHorizontalGap(a, b) < maxGap * Math.max(height, characterSize) &&
        -getVerticalGap(a, b) >= MIN_VERTICAL_OVERLAP * height &&
        haveMatchingSizes(a, b, characterSize) &&
        !isRuledBetween(a, b, separators)
      );
    };
  // The strokes of 三 or こ have no neighbor in their row when the character stands alone.
  const areStackedStrokes = (a, b) =>
    getHorizontalGap(a, b) < 0 &&
    Math.min(getHeight(a), getHeight(b)) < MAX_STROKE_HEIGHT * characterSize &&
    getHeight(uniteBounds([a, b])) < MAX_CHARACTER_HEIGHT * characterSize;

  let lines = components.map((component) => createLine([component]));
  lines = mergeLines(lines, areInRow(MAX_CHARACTER_GAP));
  lines = mergeLines(lines, areStackedStrokes, characterSize / 2);
  lines = lines
    .flatMap((line) => splitTouchingLines(line.components, characterSize))
    .map(createLine);
  const gutters = findGutters(mergeLines(lines, areInRow(MAX_PUNCTUATION_GAP)), characterSize);
  const areInLine = areInRow(MAX_WORD_GAP, [...verticalRules, ...gutters]);
  const areInHeadline = (a, b) => areInLine(a, b) || isStrokeOf(a, b) || isStrokeOf(b, a);
  lines = mergeLines(lines, areInLine);
  // Last, when body text has formed lines that are too long to be taken for strokes.
  return mergeLines(lines, areInHeadline);
}

/** Groups the components of one cell, or of the page outside its tables, into lines of text. */
export function findLines(components, characterSize, verticalRules) {
  const regroup = (group) => groupLines(group, characterSize, verticalRules);
  const lines = regroup(components)
    .flatMap((line) => {
      const groups = separateAbsorbedRows(line, characterSize);
      return groups.length > 1 ? groups.flatMap(regroup) : [line];
    })
    .map(removeLeadingBar);
  return lines
    .filter((line) => hasTextShape(line, characterSize) && hasStrokes(line) && !isRuby(line, lines))
    .sort((a, b) => (getVerticalGap(a, b) < -getHeight(a) / 2 ? a.left - b.left : a.top - b.top));
}
