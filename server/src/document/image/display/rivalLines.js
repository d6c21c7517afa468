// Of the smaller box.
const MIN_RIVAL_OVERLAP = 0.4;

export const getArea = ({ width, height }) => width * height;

/** Returns the area that two boxes share. */
export function measureOverlap(a, b) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Tells whether two lines are readings of the same print. */
export const areRivals = ({ box: a }, { box: b }) =>
  measureOverlap(a, b) > MIN_RIVAL_OVERLAP * Math.min(getArea(a), getArea(b));
