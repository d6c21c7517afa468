export function getBoxArea({ width, height }) {
  return width * height;
}

export function getOverlapArea(first, second) {
  const getLength = (start, size) =>
    Math.min(first[start] + first[size], second[start] + second[size]) -
    Math.max(first[start], second[start]);
  return Math.max(0, getLength("x", "width")) * Math.max(0, getLength("y", "height"));
}

export function uniteBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}

export function padBox({ x, y, width, height }, paddingX, paddingY) {
  return {
    x: x - paddingX,
    y: y - paddingY,
    width: width + 2 * paddingX,
    height: height + 2 * paddingY
  };
}
