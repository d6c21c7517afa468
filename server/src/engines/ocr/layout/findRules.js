import {
  getHorizontalGap,
  getSize,
  getVerticalGap,
  getWidth,
  transposeBounds
} from "../image/bounds.js";
import { groupBounds } from "../image/collections.js";
import { connectRuns, INK_THRESHOLD } from "../image/components.js";
import { transposeImage, WHITE } from "../image/grayImage.js";

/** @typedef {import("../image/bounds.js").Bounds & { isVertical: boolean }} Rule */

// A hairline is lighter than ink, but darker than the paper on both of its sides.
const HAIRLINE_THRESHOLD = 230;
const HAIRLINE_CONTRAST = 20;
const HAIRLINE_SIDE_DISTANCE = 3;
const MAX_RULE_THICKNESS = 9;
const JUNCTION_TOLERANCE = 6;
// In character sizes. Shorter strokes belong to characters unless they join a long rule.
const MIN_SEGMENT_LENGTH = 1.4;
const MIN_FREE_RULE_LENGTH = 6;

function findLongRuns({ data, width, height }, minLength) {
  const sideOffset = HAIRLINE_SIDE_DISTANCE * width;
  const isRulePixel = (index) =>
    data[index] < HAIRLINE_THRESHOLD &&
    (data[index] < INK_THRESHOLD ||
      Math.min(data[index - sideOffset], data[index + sideOffset]) - data[index] >
        HAIRLINE_CONTRAST);
  const runs = [];
  for (let y = HAIRLINE_SIDE_DISTANCE; y < height - HAIRLINE_SIDE_DISTANCE; y++) {
    const offset = y * width;
    // A long run cannot fit between two probes.
    for (let x = 0; x < width; x += minLength) {
      if (!isRulePixel(offset + x)) continue;
      let left = x;
      while (left > 0 && isRulePixel(offset + left - 1)) left--;
      while (x < width && isRulePixel(offset + x)) x++;
      if (x - left >= minLength) runs.push({ y, left, right: x });
    }
  }
  return runs;
}

function findSegments(image, characterSize) {
  const runs = findLongRuns(image, Math.round(MIN_SEGMENT_LENGTH * characterSize));
  return connectRuns(runs).filter(
    (segment) => segment.area / getWidth(segment) <= MAX_RULE_THICKNESS
  );
}

export function areTouching(a, b) {
  return Math.max(getHorizontalGap(a, b), getVerticalGap(a, b)) <= JUNCTION_TOLERANCE;
}

/** Returns the page's ruled lines, in groups that touch each other: a table, a frame, an underline. */
export function findRuleGroups(image, characterSize) {
  const horizontals = findSegments(image, characterSize).map((segment) => ({
    ...segment,
    isVertical: false
  }));
  const verticals = findSegments(transposeImage(image), characterSize).map((segment) => ({
    ...segment,
    ...transposeBounds(segment),
    isVertical: true
  }));
  const areJoined = (a, b) => a.isVertical !== b.isVertical && areTouching(a, b);
  return groupBounds([...horizontals, ...verticals], areJoined, JUNCTION_TOLERANCE).filter(
    (rules) => rules.some((rule) => getSize(rule) >= MIN_FREE_RULE_LENGTH * characterSize)
  );
}

/** Returns `image` with `rules` and their blurred edges painted white. */
export function eraseRules(image, rules) {
  const data = image.data.slice();
  for (const { runs, isVertical } of rules) {
    const [alongStride, acrossStride] = isVertical ? [image.width, 1] : [1, image.width];
    for (const { y, left, right } of runs) {
      for (let x = left; x < right; x++) {
        const index = x * alongStride + y * acrossStride;
        data[index - acrossStride] = data[index] = data[index + acrossStride] = WHITE;
      }
    }
  }
  return { ...image, data };
}
