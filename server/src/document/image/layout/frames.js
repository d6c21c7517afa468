import { countMatches } from "../../../collections.js";
import { getHeight, getHorizontalGap, getVerticalGap, getWidth } from "../raster/bounds.js";
import { getDensity } from "../raster/components.js";

// Pixels. Erasing a rule also erases its blurred edge.
const MAX_END_DISTANCE = 3;
const MAX_ARC_DENSITY = 0.45;
// 口 and 国 are square.
const MIN_FRAME_ASPECT_RATIO = 1.5;
// In frame heights.
const MAX_FRAME_THICKNESS = 0.25;

const areTouching = (a, b) =>
  getVerticalGap(a, b) <= MAX_END_DISTANCE && getHorizontalGap(a, b) <= MAX_END_DISTANCE;

/** Returns the bounds of each end of a rule that does not meet another rule. */
export function listFreeEnds(rules) {
  return rules.flatMap((rule) => {
    const { left, top, right, bottom, isVertical } = rule;
    const ends = isVertical
      ? [top, bottom].map((y) => ({ left, right, top: y, bottom: y }))
      : [left, right].map((x) => ({ left: x, right: x, top, bottom }));
    return ends.filter((end) => !rules.some((other) => other !== rule && areTouching(end, other)));
  });
}

/** The arcs of a rounded frame remain when its rules are erased, and would be read as brackets. */
export function isFrameCorner(component, freeEnds) {
  return (
    getDensity(component) < MAX_ARC_DENSITY &&
    countMatches(freeEnds, (end) => areTouching(end, component)) >= 2
  );
}

/** A box around one word is too short for its sides to count as rules. */
export function isWordFrame(component) {
  const { left, top, right, bottom, runs } = component;
  const inset = MAX_FRAME_THICKNESS * getHeight(component);
  const isInside = (run) =>
    run.y > top + inset &&
    run.y < bottom - inset &&
    run.right > left + inset &&
    run.left < right - inset;
  return (
    getWidth(component) >= MIN_FRAME_ASPECT_RATIO * getHeight(component) && !runs.some(isInside)
  );
}
