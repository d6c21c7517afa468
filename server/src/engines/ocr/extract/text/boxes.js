const MAX_HEIGHT_RATIO = 3;
const MAX_LINE_GAP_RATIO = 1.6;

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

export function isDirectlyBelow(upper, lower, maxGapRatio = MAX_LINE_GAP_RATIO) {
  const gap = lower.y - getBottom(upper);
  const lineHeight = Math.min(upper.height, lower.height);
  const overlapsHorizontally = lower.x < getRight(upper) && upper.x < getRight(lower);
  return overlapsHorizontally && gap > -lineHeight / 2 && gap < maxGapRatio * lineHeight;
}

export function isIndentedBelow(upper, lower) {
  return isDirectlyBelow(upper, lower) && lower.x - upper.x > lower.height;
}
