import { countMatches } from "../../../collections.js";
import { getHorizontalGap, getVerticalGap } from "../raster/bounds.js";
import { getDensity } from "../raster/components.js";

// Pixels. Erasing a rule also erases its blurred edge.
const MAX_END_DISTANCE = 3;
const MAX_ARC_DENSITY = 0.45;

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
