/**
 * Returns where `box` lies after its page is turned clockwise by `quarterTurnCount`. Both boxes are
 * in fractions of the page.
 */
export function rotateBox(box, quarterTurnCount) {
  if (quarterTurnCount === 0) return box;
  const { x, y, width, height } = box;
  return rotateBox({ x: 1 - y - height, y: x, width: height, height: width }, quarterTurnCount - 1);
}

/** Returns the style that positions a view over `box` on a page of `pageSize` points. */
export function getBoxStyle(box, pageSize) {
  return {
    position: "absolute",
    left: box.x * pageSize.width,
    top: box.y * pageSize.height,
    width: box.width * pageSize.width,
    height: box.height * pageSize.height
  };
}
