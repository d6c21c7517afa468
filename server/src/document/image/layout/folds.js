import {
  calculateMedian,
  calculateQuantile,
  calculateSum,
  groupBounds
} from "../../../collections.js";
import { getHorizontalGap, getVerticalGap, getWidth, transposeBounds } from "../raster/bounds.js";
import { createComponent } from "../raster/components.js";
import { transposeImage, WHITE } from "../raster/grayImage.js";

// A fold runs from edge to edge of the sheet, so it is longer than the printed rules and, unlike
// them, does not end at another rule. Shares are of the image's side, which may include some desk.
const MIN_LENGTH_SHARE = 0.7;
const MIN_OVERSHOOT_SHARE = 0.03;
const MAX_FOLD_COUNT = 3;
// Pixels. Text hides stretches of a faint fold.
const MAX_BREAK_LENGTH = 120;
const MAX_BREAK_OFFSET = 2;
const JUNCTION_TOLERANCE = 10;
const END_LENGTH = 20;
const BAND_RADIUS = 7;
const PROFILE_LENGTH = 40;
// Print along the fold is darker than the fold's usual level by more than this.
const MAX_LEVEL_VARIATION = 25;
const BARE_FOLD_QUANTILE = 0.85;

/** Returns the folds among horizontal `rules`, as components. */
function selectFolds(rules, crossingRules, pageWidth) {
  const areCollinear = (a, b) =>
    getHorizontalGap(a, b) <= MAX_BREAK_LENGTH && getVerticalGap(a, b) <= MAX_BREAK_OFFSET;
  const chains = groupBounds(rules, areCollinear, MAX_BREAK_OFFSET)
    .map((chain) => createComponent(chain.flatMap(({ runs }) => runs)))
    .sort((a, b) => getWidth(b) - getWidth(a));
  const ruleLength = chains.length > MAX_FOLD_COUNT ? getWidth(chains[MAX_FOLD_COUNT]) : 0;
  const minLength = Math.max(
    MIN_LENGTH_SHARE * pageWidth,
    ruleLength + MIN_OVERSHOOT_SHARE * pageWidth
  );
  const endsAtRule = (chain) =>
    crossingRules.some(
      (rule) =>
        getVerticalGap(rule, chain) <= JUNCTION_TOLERANCE &&
        Math.min(Math.abs(rule.left - chain.left), Math.abs(rule.right - chain.right)) <=
          JUNCTION_TOLERANCE
    );
  return chains.filter((chain) => getWidth(chain) >= minLength && !endsAtRule(chain));
}

/** Returns the folds among a page's rules. The `vertical` ones are in transposed coordinates. */
export function findFolds(rules, { width, height }) {
  const horizontals = rules.filter((rule) => !rule.isVertical);
  const verticals = rules.filter((rule) => rule.isVertical);
  return {
    horizontal: selectFolds(horizontals, verticals, width),
    vertical: selectFolds(verticals, horizontals.map(transposeBounds), height)
  };
}

/** Returns the straight line through the ends of `fold`, which lie in the blank margins. */
function fitCenterLine({ runs, left, right }) {
  const [leftY, rightY] = [left + END_LENGTH, right - END_LENGTH].map((x) => {
    const endRuns = runs.filter((run) => run.left <= x + END_LENGTH && run.right >= x - END_LENGTH);
    return calculateSum(endRuns, ({ y }) => y) / endRuns.length;
  });
  return (x) => Math.round(leftY + ((rightY - leftY) * (x - left)) / (right - left));
}

/** Divides by the fold's own shading, which keeps the strokes that cross it. In place. */
function removeFold({ data, width, height }, fold) {
  const getCenterY = fitCenterLine(fold);
  const stretches = [];
  for (let left = 0; left < width; left += PROFILE_LENGTH) {
    const centerY = getCenterY(left + PROFILE_LENGTH / 2);
    const rows = [];
    const bottom = Math.min(height - 1, centerY + BAND_RADIUS);
    for (let y = Math.max(0, centerY - BAND_RADIUS); y <= bottom; y++) {
      const pixels = data.subarray(
        y * width + left,
        y * width + Math.min(width, left + PROFILE_LENGTH)
      );
      rows.push({ pixels, level: calculateMedian(pixels) });
    }
    stretches.push({ rows, left, darkestLevel: Math.min(...rows.map(({ level }) => level)) });
  }
  const foldLevels = stretches
    .filter(({ left }) => left >= fold.left && left + PROFILE_LENGTH <= fold.right)
    .map(({ darkestLevel }) => darkestLevel);
  const minLevel = calculateQuantile(foldLevels, BARE_FOLD_QUANTILE) - MAX_LEVEL_VARIATION;
  for (const { pixels, level } of stretches.flatMap(({ rows }) => rows)) {
    const gain = WHITE / Math.max(level, minLevel, 1);
    pixels.set(pixels.map((value) => Math.min(WHITE, value * gain)));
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
