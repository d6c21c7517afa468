import {
  getHeight,
  getHorizontalGap,
  getSize,
  getVerticalGap,
  getWidth,
  uniteBounds
} from "../image/bounds.js";
import { groupBounds } from "../image/collections.js";

/** @typedef {import("../image/bounds.js").Bounds & { components: object[] }} Line */

// Gaps are in line heights.
const MAX_CHARACTER_GAP = 0.5;
const MAX_WORD_GAP = 1.15;
const MIN_VERTICAL_OVERLAP = 0.5;
const MAX_HEIGHT_RATIO = 2.2;
const MIN_LINE_HEIGHT = 9;

export function createLine(components) {
  return { ...uniteBounds(components), components };
}

function mergeLines(lines, areLinked, maxVerticalGap) {
  const groups = groupBounds(lines, areLinked, maxVerticalGap);
  if (groups.length === lines.length) return lines;
  const merged = groups.map((group) => createLine(group.flatMap((line) => line.components)));
  return mergeLines(merged, areLinked, maxVerticalGap);
}

/** Groups the components of one cell, or of the page outside its tables, into lines of text. */
export function findLines(components, characterSize, barriers) {
  const isBlocked = (a, b) =>
    barriers.some(
      (barrier) =>
        barrier.left >= Math.min(a.right, b.right) - 2 &&
        barrier.right <= Math.max(a.left, b.left) + 2 &&
        getVerticalGap(barrier, a) < 0
    );
  const areInRow = (maxGap) => (a, b) => {
    const minHeight = Math.min(getHeight(a), getHeight(b));
    const maxHeight = Math.max(getHeight(a), getHeight(b));
    return (
      getHorizontalGap(a, b) < maxGap * Math.max(maxHeight, characterSize) &&
      -getVerticalGap(a, b) >= MIN_VERTICAL_OVERLAP * minHeight &&
      (maxHeight < MAX_HEIGHT_RATIO * minHeight ||
        maxHeight < 1.5 * characterSize ||
        (minHeight === getHeight(getWidth(a) < getWidth(b) ? a : b) &&
          Math.max(getWidth(a), getWidth(b)) > 2 * maxHeight &&
          Math.min(getWidth(a), getWidth(b)) < 1.2 * maxHeight) ||
        (getHorizontalGap(a, b) < 0 && Math.min(getSize(a), getSize(b)) < maxHeight)) &&
      !isBlocked(a, b)
    );
  };
  const areStacked = (a, b) =>
    getHorizontalGap(a, b) < 0 &&
    Math.min(getHeight(a), getHeight(b)) < 0.55 * characterSize &&
    getHeight(uniteBounds([a, b])) < 1.15 * characterSize;

  let lines = components.map((component) => createLine([component]));
  lines = mergeLines(lines, areInRow(MAX_CHARACTER_GAP));
  lines = mergeLines(lines, areStacked, characterSize / 2);
  lines = mergeLines(lines, areInRow(MAX_WORD_GAP));
  return lines.filter((line) => getHeight(line) >= Math.max(MIN_LINE_HEIGHT, 0.4 * characterSize));
}
