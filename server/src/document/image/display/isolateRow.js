import { calculateQuantile } from "../../../collections.js";
import { containsCenter, convertToBox, getHeight, uniteBounds } from "../raster/bounds.js";
import { findComponents } from "../raster/components.js";
import { createWhiteImage, cropImage, WHITE } from "../raster/grayImage.js";
import { cropLine } from "../recognize/cropLine.js";

// In row heights. The dots of ど and a closing bracket can lie outside the row's large shapes.
const MARGINS = { x: 0.7, y: 0.2 };
const MIN_COMPONENT_AREA = 0.002;
// Pixels.
const GROUND_DISTANCE = 2;
const INK_QUANTILE = 0.3;
const GROUND_QUANTILE = 0.6;
const MIN_CONTRAST = 45;
// From ink to ground. A threshold outside this range gives broken or swollen strokes.
const THRESHOLD_RANGE = { minimum: 0.2, maximum: 0.9 };

function addMargins(row, { width, height }) {
  const [x, y] = [MARGINS.x, MARGINS.y].map((margin) => Math.round(margin * getHeight(row)));
  return {
    left: Math.max(0, row.left - x),
    top: Math.max(0, row.top - y),
    right: Math.min(width, row.right + x),
    bottom: Math.min(height, row.bottom + y)
  };
}

/** The ground, a frame and a picture all reach the edge of the `crop`, and characters do not. */
function findRowComponents(crop, band, threshold) {
  return findComponents(crop, threshold).filter(
    (component) =>
      component.left > 0 &&
      component.top > 0 &&
      component.right + GROUND_DISTANCE < crop.width &&
      component.bottom < crop.height &&
      containsCenter(band, component) &&
      component.area >= MIN_COMPONENT_AREA * getHeight(band) ** 2
  );
}

/** Returns the gray levels of the middle of `runs`, and of the ground beside them. */
function measureLevels({ data, width }, runs) {
  const listLevels = (getX) => runs.map((run) => data[run.y * width + getX(run)]);
  return {
    ink: calculateQuantile(
      listLevels(({ left, right }) => Math.floor((left + right) / 2)),
      INK_QUANTILE
    ),
    ground: calculateQuantile(
      listLevels(({ right }) => right + GROUND_DISTANCE),
      GROUND_QUANTILE
    )
  };
}

function isSeparated({ ink, ground }, threshold) {
  const position = (threshold - ink) / (ground - ink);
  return (
    ground - ink >= MIN_CONTRAST &&
    position >= THRESHOLD_RANGE.minimum &&
    position <= THRESHOLD_RANGE.maximum
  );
}

/** Copies `runs` and their blurred edges to a white image, at full contrast. */
function paintRuns({ data, width, height }, runs, { ink, ground }) {
  const image = createWhiteImage(width, height);
  const pixels = new Uint8ClampedArray(image.data.buffer);
  for (const { y, left, right } of runs) {
    for (let row = y - 1; row <= y + 1; row++) {
      for (let index = row * width + left - 1; index <= row * width + right; index++) {
        pixels[index] = (WHITE * (data[index] - ink)) / (ground - ink);
      }
    }
  }
  return image;
}

/**
 * Returns the `{ box, parts }` of a `row` that findRows found, as black on white without what is
 * around it. Returns null when `threshold` does not suit the row.
 */
export function isolateRow(image, row, threshold) {
  const bounds = addMargins(row, image);
  const crop = cropImage(image, bounds);
  const band = {
    left: 0,
    right: crop.width,
    top: row.top - bounds.top,
    bottom: row.bottom - bounds.top
  };
  const components = findRowComponents(crop, band, threshold);
  const runs = components.flatMap((component) => component.runs);
  if (runs.length === 0) return null;
  const levels = measureLevels(crop, runs);
  if (!isSeparated(levels, threshold)) return null;

  const line = { ...uniteBounds(components), components };
  const box = convertToBox(line);
  return {
    box: { ...box, x: box.x + bounds.left, y: box.y + bounds.top },
    parts: cropLine(paintRuns(crop, runs, levels), line)
  };
}
