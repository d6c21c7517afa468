import { findMaximum } from "../../../collections.js";
import {
  getCenterX,
  getCenterY,
  getHeight,
  getSize,
  getWidth,
  uniteBounds
} from "../raster/bounds.js";
import { findComponents, getDensity } from "../raster/components.js";
import { cropImage, invertImage } from "../raster/grayImage.js";

// In text heights.
const MIN_RING_SIZE = 0.76;
const MIN_ENCLOSED_SIZE = 0.3;
// Pixels. A smaller square is within the tolerance of a circle.
const MIN_CIRCLE_SIZE = 8;
const MIN_DISC_SIZE = 22;
const MIN_DISC_DENSITY = 0.5;
const DISC_RIM_RADIUS = 0.9;
const RIM_ANGLES = Array.from({ length: 32 }, (_, index) => (index * Math.PI) / 16);
const DISC_THRESHOLD = 128;
// The ends of a bar, as in a heavy ニ, lie on a circle too.
const MIN_ASPECT_RATIO = 0.8;
const MAX_RING_RADIUS_VARIATION = 0.14;

function listRows({ runs, top, bottom }) {
  const rows = Array.from({ length: bottom - top }, () => []);
  for (const run of runs) rows[run.y - top].push(run);
  return rows;
}

/** Tells the circle of ①, ㊏ or ◎ by its outer edge, which holds whatever touches it inside. */
function isRound(component) {
  const radius = getSize(component) / 2;
  const shorterSide = Math.min(getWidth(component), getHeight(component));
  const rows = listRows(component);
  const isOnCircle = (x, y) =>
    Math.abs(Math.hypot(x - getCenterX(component), y + 0.5 - getCenterY(component)) / radius - 1) <
    MAX_RING_RADIUS_VARIATION;
  return (
    shorterSide >= Math.max(MIN_CIRCLE_SIZE, MIN_ASPECT_RATIO * getSize(component)) &&
    rows.every(
      (row) =>
        row.length > 0 &&
        isOnCircle(row[0].left, row[0].y) &&
        isOnCircle(row.at(-1).right, row[0].y)
    )
  );
}

/** A heavy の is round and dense too, but its rim is open. */
function isDisc(circle) {
  const isInk = (angle) => {
    const x = getCenterX(circle) + (DISC_RIM_RADIUS * getWidth(circle) * Math.cos(angle)) / 2;
    const y = Math.floor(
      getCenterY(circle) + (DISC_RIM_RADIUS * getHeight(circle) * Math.sin(angle)) / 2
    );
    return circle.runs.some((run) => run.y === y && run.left <= x && x < run.right);
  };
  return (
    getSize(circle) >= MIN_DISC_SIZE &&
    getDensity(circle) >= MIN_DISC_DENSITY &&
    RIM_ANGLES.every(isInk)
  );
}

const enclose = (token) => [{ text: "(" }, token, { text: ")" }];

/** Posters print a weekday in white on a disc. Returns the phrase of that character, or null. */
function cropFromDisc(page, disc) {
  const image = invertImage(cropImage(page, disc));
  const strokes = findComponents(image, DISC_THRESHOLD).filter(
    ({ left, top, right, bottom }) =>
      left > 0 && top > 0 && right < image.width && bottom < image.height
  );
  const bounds = uniteBounds(strokes);
  if (getHeight(bounds) < MIN_ENCLOSED_SIZE * image.height) return null;
  const { left, top, right, bottom } = bounds;
  return {
    image: cropImage(image, { left: left - 1, top: top - 1, right: right + 1, bottom: bottom + 1 }),
    textHeight: getHeight(bounds)
  };
}

/** Returns the tokens of ①, ㊏ or ◎, which read as "(1)", "(土)" and "○", or null. */
export function splitCircledGlyph(page, glyph, textHeight) {
  const circle = findMaximum(glyph.components, getSize);
  if (!isRound(circle)) return null;
  if (getSize(circle) === getSize(glyph) && isDisc(circle)) {
    const phrase = cropFromDisc(page, circle);
    return phrase && enclose(phrase);
  }
  const components = glyph.components.filter((component) => component !== circle);
  if (components.length === 0 || getSize(circle) < MIN_RING_SIZE * textHeight) return null;
  const bounds = uniteBounds(components);
  // の is round too, and can share pixel columns with the character before it.
  const isInside = bounds.left >= circle.left && bounds.right <= circle.right;
  if (!isInside || getSize(bounds) < MIN_ENCLOSED_SIZE * textHeight) return null;
  if (components.length === 1 && isRound(components[0])) return [{ text: "○" }];
  return enclose({ ...bounds, components, lineTop: bounds.top, isEnclosed: true });
}
