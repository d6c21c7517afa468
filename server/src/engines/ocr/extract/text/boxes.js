export const getRight = (box) => box.x + box.width;
export const getBottom = (box) => box.y + box.height;
export const getCenterY = (box) => box.y + box.height / 2;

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
  return overlap > Math.min(first.height, second.height) / 2;
}

export function getMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}
