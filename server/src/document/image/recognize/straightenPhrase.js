import { calculateSum } from "../../../collections.js";
import { findComponents } from "../raster/components.js";
import { createWhiteImage, resizeImage, WHITE } from "../raster/grayImage.js";
import { PHRASE_INK_THRESHOLD } from "./scalePhrase.js";

// Pixels. The phrase is scaled down again for matching, which smooths the resampling.
const HEIGHT = 64;
const MARGIN = 6;
// A window holds a full-height character even beside ー or っ.
const WINDOW_RADIUS = 40;
const MIN_LOCAL_HEIGHT = 20;
// Level text of one size fills more of its image than this.
const MAX_MEAN_HEIGHT = 53;

function mapWindows(values, reduce) {
  return values.map((_, index) =>
    reduce(values.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1))
  );
}

/** Returns a smooth curve over the peaks of `values`: a morphological close, then a mean. */
function traceEnvelope(values) {
  const dilated = mapWindows(values, (window) => Math.max(...window));
  const closed = mapWindows(dilated, (window) => Math.min(...window));
  return mapWindows(closed, (window) => calculateSum(window, Number) / window.length);
}

/** Returns the `top` and the `height` of the text at each pixel column. */
function traceBand(image) {
  const tops = Array(image.width).fill(image.height);
  const bottoms = Array(image.width).fill(0);
  const runs = findComponents(image, PHRASE_INK_THRESHOLD).flatMap((component) => component.runs);
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) {
      tops[x] = Math.min(tops[x], y);
      bottoms[x] = Math.max(bottoms[x], y + 1);
    }
  }
  const negate = (values) => values.map((value) => -value);
  const smoothBottoms = traceEnvelope(bottoms);
  return negate(traceEnvelope(negate(tops))).map((top, x) => ({
    top,
    height: Math.max(MIN_LOCAL_HEIGHT, smoothBottoms[x] - top)
  }));
}

/**
 * Returns the phrase of an arched, tilted or growing title with level characters of one size, or
 * null when they already are.
 */
export function straightenPhrase(phraseImage) {
  const width = Math.ceil((phraseImage.width * HEIGHT) / phraseImage.height);
  const source = resizeImage(phraseImage, { width, height: HEIGHT });
  const band = traceBand(source);
  if (calculateSum(band, ({ height }) => height) > MAX_MEAN_HEIGHT * width) return null;
  const sourceXs = [];
  for (let x = 0; x < width; x += band[Math.floor(x)].height / HEIGHT) sourceXs.push(Math.floor(x));

  const image = createWhiteImage(sourceXs.length, HEIGHT + 2 * MARGIN);
  sourceXs.forEach((sourceX, x) => {
    const { top, height } = band[sourceX];
    for (let y = 0; y < image.height; y++) {
      const sourceY = Math.floor(top + ((y - MARGIN) * height) / HEIGHT);
      image.data[y * image.width + x] = source.data[sourceY * width + sourceX] ?? WHITE;
    }
  });
  return { image, textHeight: HEIGHT };
}
