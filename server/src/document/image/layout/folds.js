import {
  calculateMedian,
  calculateQuantile,
  calculateSum,
  countMatches,
  groupBounds
} from "../../../collections.js";
import { getHorizontalGap, getVerticalGap, getWidth, transposeBounds } from "../raster/bounds.js";
import { createComponent } from "../raster/components.js";
import { transposeImage, WHITE } from "../raster/grayImage.js";

// A fold runs from edge to edge of the sheet, so it is longer than the printed rules and, unlike
// them, does not end at another rule. Shares are of the image's side, which may include some desk.
const MIN_LENGTH_SHARE = 0.7;
// Only parts of a faint fold show. A shorter line must run through a table, which no divider does.
const MIN_CROSSING_LENGTH_SHARE = 0.4;
const MIN_CROSSED_RULE_COUNT = 3;
const MIN_OVERSHOOT_SHARE = 0.03;
const MAX_FOLD_COUNT = 3;
// Pixels. Text hides segments of a faint fold.
const MAX_BREAK_LENGTH = 400;
const MAX_BREAK_OFFSET = 3;
const JUNCTION_TOLERANCE = 10;
const BAND_RADIUS = 7;
const SEGMENT_LENGTH = 32;
// A line darkens nearly all of a row, and text less.
const LINE_QUANTILE = 0.9;
const MIN_LINE_DARKNESS = 12;
// Gray levels that a printed rule along the fold adds to its darkest row, and to all of its rows.
const MIN_RULE_PEAK = 45;
const MIN_RULE_TOTAL = 170;

/** Returns the folds among horizontal `rules`, as components. */
function selectFolds(rules, crossingRules, pageWidth) {
  const areCollinear = (a, b) =>
    getHorizontalGap(a, b) <= MAX_BREAK_LENGTH && getVerticalGap(a, b) <= MAX_BREAK_OFFSET;
  const chains = groupBounds(rules, areCollinear, MAX_BREAK_OFFSET)
    .map((chain) => createComponent(chain.flatMap(({ runs }) => runs)))
    .sort((a, b) => getWidth(b) - getWidth(a));
  const ruleLength = chains.length > MAX_FOLD_COUNT ? getWidth(chains[MAX_FOLD_COUNT]) : 0;
  const countCrossedRules = (chain) =>
    countMatches(
      crossingRules,
      (rule) => getHorizontalGap(rule, chain) < 0 && getVerticalGap(rule, chain) < 0
    );
  const isLong = (chain) => {
    const isCrossing = countCrossedRules(chain) >= MIN_CROSSED_RULE_COUNT;
    const minLength = (isCrossing ? MIN_CROSSING_LENGTH_SHARE : MIN_LENGTH_SHARE) * pageWidth;
    return getWidth(chain) >= Math.max(minLength, ruleLength + MIN_OVERSHOOT_SHARE * pageWidth);
  };
  const endsAtRule = (chain) =>
    crossingRules.some(
      (rule) =>
        getVerticalGap(rule, chain) <= JUNCTION_TOLERANCE &&
        Math.min(Math.abs(rule.left - chain.left), Math.abs(rule.right - chain.right)) <=
          JUNCTION_TOLERANCE
    );
  return chains.filter((chain) => isLong(chain) && !endsAtRule(chain));
}

/** Returns the folds among a page's rules. The `vertical` ones are in transposed coordinates. */
export function findFolds(rules, { width, height }) {
  const horizontals = rules.filter((rule) => !rule.isVertical);
  const verticals = rules.filter((rule) => rule.isVertical);
  return {
    horizontal: selectFolds(horizontals, verticals, width),
    vertical: selectFolds(
      verticals.map((rule) => ({ ...rule, ...transposeBounds(rule) })),
      horizontals.map(transposeBounds),
      height
    )
  };
}

/** Returns the row of `fold` near the column `x`, also where it is too faint to have been found. */
function findCenterRow({ runs }, x) {
  const getDistance = ({ left, right }) => Math.max(0, left - x, x - right);
  const minDistance = runs.reduce((least, run) => Math.min(least, getDistance(run)), Infinity);
  return calculateMedian(runs.filter((run) => getDistance(run) === minDistance).map(({ y }) => y));
}

/**
 * Returns the `rows` of pixels around one segment of a fold, and the darkness of the lines in it.
 */
function describeSegment({ data, width, height }, left, centerY) {
  const top = Math.max(0, centerY - BAND_RADIUS);
  const rowCount = Math.min(height - 1, centerY + BAND_RADIUS) + 1 - top;
  const right = Math.min(width, left + SEGMENT_LENGTH);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    data.subarray((top + index) * width + left, (top + index) * width + right)
  );
  const darknesses = rows.map((row) => WHITE - calculateQuantile(row, LINE_QUANTILE));
  // A stroke of text near the fold, but apart from it, must not be divided out.
  const isInLine = (_, index) =>
    Math.max(...darknesses.slice(Math.max(0, index - 1), index + 2)) > MIN_LINE_DARKNESS;
  return {
    rows: rows.filter(isInLine),
    peak: Math.max(...darknesses),
    total: calculateSum(darknesses, Number)
  };
}

/** Divides by the fold's own shading, which keeps the strokes that cross it. In place. */
function removeFold(image, fold) {
  const describeAt = (left) =>
    describeSegment(image, left, findCenterRow(fold, left + SEGMENT_LENGTH / 2));
  const segments = Array.from({ length: Math.ceil(image.width / SEGMENT_LENGTH) }, (_, index) =>
    describeAt(index * SEGMENT_LENGTH)
  );
  // The ends of a fold lie in the blank margins.
  const ends = [fold.left, fold.right - SEGMENT_LENGTH].map(describeAt);
  const marginPeak = Math.max(...ends.map(({ peak }) => peak));
  const marginTotal = Math.max(...ends.map(({ total }) => total));
  const coversRule = ({ peak, total }) =>
    peak > marginPeak + MIN_RULE_PEAK || total > marginTotal + MIN_RULE_TOTAL;
  for (const row of segments
    .filter((segment) => !coversRule(segment))
    .flatMap(({ rows }) => rows)) {
    const gain = WHITE / Math.max(calculateMedian(row), WHITE - marginPeak - MIN_RULE_PEAK, 1);
    row.set(row.map((level) => Math.min(WHITE, level * gain)));
  }
}

/** Returns `image` without the lines that `findFolds` found. */
export function removeFolds(image, { horizontal, vertical }) {
  const transposed = transposeImage(image);
  for (const fold of vertical) removeFold(transposed, fold);
  const result = transposeImage(transposed);
  for (const fold of horizontal) removeFold(result, fold);
  return result;
}
