import { getHeight, getSize, getWidth } from "./bounds.js";
import { createWhiteImage } from "./grayImage.js";
import { calculateQuantile, createDisjointSets } from "../../../collections.js";

/**
 * Ink is held as horizontal runs, because a page is mostly paper: labelling runs is several times
 * faster than OpenCV's per-pixel labelling and morphology in WebAssembly.
 * @typedef {{ y: number, left: number, right: number }} Run
 * @typedef {import("./bounds.js").Bounds & { area: number, runs: Run[] }} Component
 */

// Four pixels with these bits set are all 224 or lighter, which is never ink, and are skipped at
// once.
const PAPER_BITS = 0xe0e0e0e0 | 0;
const MIN_COMPONENT_AREA = 2;
// A dense sheet has about 2,000. The limit drops halftone dots, and bounds the time of grouping.
const MAX_COMPONENT_COUNT = 8000;
const MIN_CHARACTER_SIZE = 10;
const MAX_CHARACTER_SIZE = 120;
// Many components are parts of a character, so a whole one is above the median.
const CHARACTER_SIZE_QUANTILE = 0.75;

function findInkRuns({ data, width, height }, inkThreshold) {
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  const runs = [];
  for (let y = 0; y < height; y++) {
    const offset = y * width;
    for (let x = 0; x < width; x++) {
      while (x + 4 < width && (~words.getInt32(offset + x, true) & PAPER_BITS) === 0) x += 4;
      if (data[offset + x] >= inkThreshold) continue;
      const left = x;
      while (x < width && data[offset + x] < inkThreshold) x++;
      runs.push({ y, left, right: x });
    }
  }
  return runs;
}

export function createComponent(runs) {
  const component = { left: Infinity, top: Infinity, right: 0, bottom: 0, area: 0, runs };
  for (const { y, left, right } of runs) {
    component.left = Math.min(component.left, left);
    component.top = Math.min(component.top, y);
    component.right = Math.max(component.right, right);
    component.bottom = Math.max(component.bottom, y + 1);
    component.area += right - left;
  }
  return component;
}

/** Joins `runs`, given in raster order, into 8-connected components. */
export function connectRuns(runs) {
  const sets = createDisjointSets(runs);
  let firstIndex = 0;
  runs.forEach((run, runIndex) => {
    const isBefore = ({ y, right }) => y < run.y - 1 || (y === run.y - 1 && right < run.left);
    while (isBefore(runs[firstIndex])) firstIndex++;
    for (let index = firstIndex; runs[index].y < run.y && runs[index].left <= run.right; index++) {
      sets.joinItems(runIndex, index);
    }
  });
  return sets.listSets().map(createComponent);
}

export function findComponents(image, inkThreshold) {
  return connectRuns(findInkRuns(image, inkThreshold))
    .filter(({ area }) => area >= MIN_COMPONENT_AREA)
    .sort((a, b) => b.area - a.area)
    .slice(0, MAX_COMPONENT_COUNT);
}

/** Returns the share of its bounds that a component covers. */
export function getDensity(component) {
  return component.area / (getWidth(component) * getHeight(component));
}

/** Returns the size of body text in pixels, or null when no component resembles a character. */
export function estimateCharacterSize(components) {
  const sizes = components
    .filter(
      (component) => Math.min(getWidth(component), getHeight(component)) > getSize(component) / 3
    )
    .map(getSize)
    .filter((size) => size >= MIN_CHARACTER_SIZE && size <= MAX_CHARACTER_SIZE);
  return sizes.length > 0 ? calculateQuantile(sizes, CHARACTER_SIZE_QUANTILE) : null;
}

/** Draws `components` in black on a white image of the given size. */
export function drawComponents(components, { width, height }) {
  const image = createWhiteImage(width, height);
  for (const { y, left, right } of components.flatMap(({ runs }) => runs)) {
    image.data.fill(0, y * width + left, y * width + right);
  }
  return image;
}
