import { getSharedHeight, getSharedWidth } from "../../structure/boxes.js";

// Of the smaller box.
const MIN_OVERLAP = 0.4;

export const getArea = ({ width, height }) => width * height;

/** Returns the area that two boxes share. */
export const measureOverlap = (a, b) =>
  Math.max(0, getSharedWidth(a, b)) * Math.max(0, getSharedHeight(a, b));

/** Tells whether two lines are readings of the same print. */
export const areOverlapping = ({ box: a }, { box: b }) =>
  measureOverlap(a, b) > MIN_OVERLAP * Math.min(getArea(a), getArea(b));
