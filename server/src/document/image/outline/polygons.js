import { calculateSum } from "../../../collections.js";

/** @typedef {{ x: number, y: number }[]} Polygon Convex, with its corners in clockwise order. */

export function getCenter(corners) {
  return {
    x: calculateSum(corners, ({ x }) => x) / corners.length,
    y: calculateSum(corners, ({ y }) => y) / corners.length
  };
}

/** Orders corners clockwise from the top left. */
export function sortCorners(corners) {
  const center = getCenter(corners);
  const getAngle = ({ x, y }) => Math.atan2(y - center.y, x - center.x);
  return corners.toSorted((a, b) => getAngle(a) - getAngle(b));
}

/** Returns the `start`, `end`, `length` and outward unit `normal` of each side. */
export function listSides(corners) {
  return corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
    return { start, end, length, normal };
  });
}

/** Negative for a point on the inner side. */
export const getDistanceBeyond = ({ start, normal }, { x, y }) =>
  (x - start.x) * normal.x + (y - start.y) * normal.y;

export const containsPoint = (sides, point) =>
  sides.every((side) => getDistanceBeyond(side, point) <= 0);

/** Returns the polygon whose sides lie `getDistance(side)` further out. */
export function moveSides(corners, getDistance) {
  const sides = listSides(corners).map((side) => ({ ...side, distance: getDistance(side) }));
  return sides.map(({ start, normal, distance }, index) => {
    const previous = sides.at(index - 1);
    const determinant = previous.normal.x * normal.y - previous.normal.y * normal.x;
    return {
      x: start.x + (previous.distance * normal.y - distance * previous.normal.y) / determinant,
      y: start.y + (distance * previous.normal.x - previous.distance * normal.x) / determinant
    };
  });
}
