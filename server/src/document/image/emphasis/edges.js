import { calculateMedian, splitSequence } from "../../../collections.js";
import { getWidth } from "../raster/bounds.js";
import { WHITE } from "../raster/grayImage.js";

/**
 * The outermost ink of one pixel column of a component.
 * @typedef {object} EdgePoint
 * @property {number} x
 * @property {number} y
 * @property {1 | -1} direction From the edge into the ink: 1 at the top, and -1 at the bottom.
 * @property {number} depth The pixels of unbroken ink in that direction.
 */

// In character sizes. A wavy line stays within this distance of its axis.
const MAX_DEVIATION = 0.16;

function traceEdge(component, runs, direction) {
  const edge = Array(getWidth(component));
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) {
      const point = (edge[x - component.left] ??= { x, y, direction, depth: 0 });
      if (y === point.y + direction * point.depth) point.depth++;
    }
  }
  return edge;
}

export const traceTopEdge = (component) => traceEdge(component, component.runs, 1);
export const traceBottomEdge = (component) => traceEdge(component, component.runs.toReversed(), -1);

export const getMedianY = (edge) => calculateMedian(edge.map(({ y }) => y));

/** Returns the level stretches of `edge`. Characters that touch give only short ones. */
export function findLevelEdges(edge, characterSize) {
  const tolerance = MAX_DEVIATION * characterSize;
  const isStep = (stretch, next) => Math.abs(next.y - stretch.at(-1).y) > tolerance;
  return splitSequence(edge, isStep).flatMap((stretch) => {
    const medianY = getMedianY(stretch);
    const levelPoints = stretch.filter(({ y }) => Math.abs(y - medianY) <= tolerance);
    return splitSequence(levelPoints, (points, next) => next.x > points.at(-1).x + 1);
  });
}

/** Lists the pixel offsets of the ink at `point` and of its blurred ends, from the outside in. */
export function listInkOffsets({ width }, { x, y, direction, depth }) {
  return Array.from({ length: depth + 2 }, (_, index) => (y + direction * (index - 1)) * width + x);
}

/** Sums the darkness of the ink at `point`, which measures a thickness to less than a pixel. */
export function measureInk(image, point) {
  return listInkOffsets(image, point).reduce(
    (sum, offset) => sum + WHITE - (image.data[offset] ?? WHITE),
    0
  );
}
