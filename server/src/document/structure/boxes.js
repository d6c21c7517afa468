// A box this many times as tall as another is on no row with it.
const MAX_HEIGHT_RATIO = 3;
// In line heights.
const MAX_LINE_GAP = 1.6;
const MAX_HANGING_INDENT = 2;

export const getRight = (box) => box.x + box.width;
export const getCenterX = (box) => box.x + box.width / 2;
export const getCenterY = (box) => box.y + box.height / 2;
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

/** Negative when there is a gap between the boxes, as is `getSharedHeight`. */
export const getSharedWidth = (first, second) =>
  Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);

export const getSharedHeight = (first, second) =>
  Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);

function isOnSameRow(first, second) {
  const [minHeight, maxHeight] = [first.height, second.height].sort((a, b) => a - b);
  return getSharedHeight(first, second) > minHeight / 2 && maxHeight < MAX_HEIGHT_RATIO * minHeight;
}

export function containsCenterX(outer, inner) {
  const centerX = getCenterX(inner);
  return centerX >= outer.x && centerX < getRight(outer);
}

export function containsCenter(outer, inner) {
  const centerY = getCenterY(inner);
  return containsCenterX(outer, inner) && centerY >= outer.y && centerY < getBottom(outer);
}

export const overlapsHorizontally = (first, second) =>
  second.x < getRight(first) && first.x < getRight(second);

export const isBeside = (first, second) =>
  second.y < getBottom(first) && first.y < getBottom(second);

/** Tells whether the passage `lower` is on the line after the passage or table `upper`. */
export function isDirectlyBelow(upper, lower) {
  const gap = lower.box.y - getBottom(upper.box);
  const lineHeight = Math.min(upper.lineHeight ?? Infinity, lower.lineHeight);
  const isClose = gap > -lineHeight / 2 && gap < MAX_LINE_GAP * lineHeight;
  const maxIndent = MAX_HANGING_INDENT * lineHeight;
  return (
    isClose && lower.box.x < getRight(upper.box) + maxIndent && upper.box.x < getRight(lower.box)
  );
}

export function sharesRow(firstCell, secondCell) {
  return (
    firstCell.rowIndex < secondCell.rowIndex + secondCell.rowSpan &&
    secondCell.rowIndex < firstCell.rowIndex + firstCell.rowSpan
  );
}

/** Groups passages by printed row: top to bottom, and left to right inside each row. */
export function groupByRow(passages) {
  const rows = [];
  for (const passage of passages.toSorted((a, b) => a.box.y - b.box.y)) {
    // A picture or a taller line may have started a row in between.
    const row = rows.slice(-2).findLast(([first]) => isOnSameRow(first.box, passage.box));
    if (row) row.push(passage);
    else rows.push([passage]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}
