import { getCenterX, getHeight, getWidth, uniteBounds } from "../raster/bounds.js";

// In heights of the line.
const MIN_SLASH_HEIGHT = 0.55;
const MIN_DIGIT_HEIGHT = 0.3;
const MIN_RISE = 0.15;
// In heights of the slash.
const MIN_SLANT = 0.2;
const MAX_THICKNESS = 0.2;
const MAX_DEVIATION = 0.06;
const MAX_DISTANCE = 1.3;

/** A slash is one thin, straight run of ink a row, from the top right to the bottom left. */
function isSlash(component) {
  const { runs, top, right, area } = component;
  const height = getHeight(component);
  const thickness = area / height;
  const slant = (getWidth(component) - thickness) / height;
  const getDeviation = (run) =>
    Math.abs(getCenterX(run) - (right - thickness / 2 - slant * (run.y - top)));
  return (
    slant >= MIN_SLANT &&
    thickness <= MAX_THICKNESS * height &&
    runs.every((run) => getDeviation(run) <= MAX_DEVIATION * height)
  );
}

/**
 * Posters raise the month of 8/25 and lower the day, so that both overlap the slash. Returns the
 * components before and after the slash of such a date in `line`, or null.
 */
export function splitDiagonalDate(line) {
  const height = getHeight(line);
  const slash = line.components.find(
    (component) => getHeight(component) >= MIN_SLASH_HEIGHT * height && isSlash(component)
  );
  if (!slash) return null;
  const others = line.components.filter((component) => component !== slash);
  const sides = [
    others.filter((component) => getCenterX(component) < getCenterX(slash)),
    others.filter((component) => getCenterX(component) >= getCenterX(slash))
  ];
  const isNear = (component) =>
    Math.abs(getCenterX(component) - getCenterX(slash)) < MAX_DISTANCE * getHeight(slash);
  const [month, day] = sides.map((side) => uniteBounds(side.filter(isNear)));
  const isDiagonal =
    Math.min(getHeight(month), getHeight(day)) >= MIN_DIGIT_HEIGHT * height &&
    Math.min(day.top - month.top, day.bottom - month.bottom) >= MIN_RISE * height;
  return isDiagonal ? sides : null;
}
