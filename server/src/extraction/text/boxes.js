// A box is `{ x, y, width, height }` in pixels of the normalized page.

// A box this many times as tall as another is on no row with it.
const MAX_HEIGHT_RATIO = 3;
// In line heights.
const MAX_LINE_GAP = 1.6;

export const getRight = (box) => box.x + box.width;
export const getCenterX = (box) => box.x + box.width / 2;
export const getBottom = (box) => box.y + box.height;

export function uniteBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(getRight)) - x,
    height: Math.max(...boxes.map(getBottom)) - y
  };
}

export function isOnSameRow(first, second) {
  const overlap = Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
  const [minHeight, maxHeight] = [first.height, second.height].sort((a, b) => a - b);
  return overlap > minHeight / 2 && maxHeight < MAX_HEIGHT_RATIO * minHeight;
}

export function containsCenterX(outer, inner) {
  const centerX = getCenterX(inner);
  return centerX >= outer.x && centerX < getRight(outer);
}

export const overlapsHorizontally = (first, second) =>
  second.x < getRight(first) && first.x < getRight(second);

/** Tells whether `other` starts within one line height of the left edge of `box`. */
export const isLeftAligned = (box, other) => Math.abs(other.x - box.x) < box.height;

/** `maxGap` is in line heights. */
export function isDirectlyBelow(upper, lower, maxGap = MAX_LINE_GAP) {
  const gap = lower.y - getBottom(upper);
  const lineHeight = Math.min(upper.height, lower.height);
  return overlapsHorizontally(upper, lower) && gap > -lineHeight / 2 && gap < maxGap * lineHeight;
}

export function isIndentedBelow(upper, lower) {
  return isDirectlyBelow(upper, lower) && lower.x - upper.x > lower.height;
}
