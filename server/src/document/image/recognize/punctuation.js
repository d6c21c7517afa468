import { getCenterX, getCenterY, getHeight, getSize, getWidth } from "../raster/bounds.js";
import { getDensity } from "../raster/components.js";

// Tesseract's Japanese model has no 〜, confuses / with 7, and drops a small : or ・. These marks
// decide ranges, dates and times, so they are told by shape.

// In line heights.
const MIN_WAVE_WIDTH = 0.45;
const MAX_WAVE_HEIGHT = 0.45;
const MIN_WAVE_AMPLITUDE = 0.06;
const MIN_SLASH_HEIGHT = 0.7;
const MIN_BAR_HEIGHT = 0.6;
const MAX_BAR_WIDTH = 0.25;
const MAX_BAR_OFFSET = 0.08;
const MAX_DOT_SIZE = 0.3;
const MAX_DOT_OFFSET = 0.12;
const MIN_BRIDGE_CONTRAST = 25;
// Relative to the mark itself.
const MIN_BAR_DENSITY = 0.75;
const STEM_TOP = 0.45;
const STEM_BOTTOM = 0.9;
const MAX_ONE_WIDTH = 0.6;
const MIN_FLAG_LENGTH = 0.1;
const MAX_STEM_LEAN = 0.22;
const MIN_SLASH_LEAN = 0.18;
const MAX_SLASH_BEND = 0.07;
const MAX_SLASH_WIDTH_VARIATION = 1.5;

/** Returns the mean row of the ink in each of `sliceCount` vertical slices. */
function traceCenterLine(component, sliceCount) {
  const sums = Array.from({ length: sliceCount }, () => ({ total: 0, count: 0 }));
  for (const { y, left, right } of component.runs) {
    for (let x = left; x < right; x++) {
      const sum = sums[Math.floor(((x - component.left) * sliceCount) / getWidth(component))];
      sum.total += y;
      sum.count++;
    }
  }
  return sums.map(({ total, count }) => total / count);
}

/** A flat stroke that rises, falls and rises again. */
export function isWaveDash(component, lineHeight) {
  const width = getWidth(component);
  const height = getHeight(component);
  if (
    width < MIN_WAVE_WIDTH * lineHeight ||
    height > MAX_WAVE_HEIGHT * lineHeight ||
    width < 2 * height
  ) {
    return false;
  }
  const [start, crest, , , , trough, end] = traceCenterLine(component, 7);
  return start > crest && trough > end && trough - crest > MIN_WAVE_AMPLITUDE * lineHeight;
}

/** A tall, straight stroke of even width that leans right. */
function isSlash(component, lineHeight) {
  const { runs } = component;
  const height = getHeight(component);
  if (height < MIN_SLASH_HEIGHT * lineHeight || runs.length !== height) return false;
  const lean = getCenterX(runs[0]) - getCenterX(runs.at(-1));
  const meanWidth = component.area / height;
  const isOnDiagonal = (run, index) =>
    Math.abs(getCenterX(runs[0]) - (lean * index) / height - getCenterX(run)) <
      MAX_SLASH_BEND * height && getWidth(run) < MAX_SLASH_WIDTH_VARIATION * meanWidth;
  return lean > MIN_SLASH_LEAN * height && runs.every(isOnDiagonal);
}

/** The thin horizontal strokes of 日 in a Mincho font can be too faint to count as ink. */
function areBridged(first, second, { data, width }) {
  const x = Math.floor((getCenterX(first) + getCenterX(second)) / 2);
  const levels = Array.from(
    { length: getHeight(first) },
    (_, index) => data[(first.top + index) * width + x]
  );
  return Math.max(...levels) - Math.min(...levels) > MIN_BRIDGE_CONTRAST;
}

/** Textbook fonts print 1 as a bare stroke, and Tesseract reads two of them as 日 or 昌. */
export function isEleven(first, second, lineHeight, page) {
  const isBar = (glyph) =>
    glyph?.components.length === 1 &&
    getHeight(glyph) > MIN_BAR_HEIGHT * lineHeight &&
    getWidth(glyph) < MAX_BAR_WIDTH * lineHeight &&
    getDensity(glyph.components[0]) > MIN_BAR_DENSITY;
  return (
    isBar(first) &&
    isBar(second) &&
    Math.abs(first.top - second.top) + Math.abs(first.bottom - second.bottom) <
      MAX_BAR_OFFSET * lineHeight &&
    !areBridged(first, second, page)
  );
}

/**
 * Poster fonts print 1 as a leaning stem with a short flag, which Tesseract reads as 7 or drops.
 */
export function isFlaggedOne({ components }, lineHeight) {
  const [component, ...others] = components;
  const height = getHeight(component);
  if (others.length > 0 || height < MIN_SLASH_HEIGHT * lineHeight) return false;
  const stem = component.runs.filter(
    ({ y }) => y > component.top + STEM_TOP * height && y < component.top + STEM_BOTTOM * height
  );
  if (stem.length < 2 || getWidth(component) > MAX_ONE_WIDTH * height) return false;
  const lean = (getCenterX(stem[0]) - getCenterX(stem.at(-1))) / stem.length;
  const hasFlag = stem[0].left - component.left > MIN_FLAG_LENGTH * height;
  const hasFoot = component.runs.some(({ y, left }) => y > stem[0].y && left === component.left);
  const isSingleStroke = stem.length === stem.at(-1).y - stem[0].y + 1;
  return isSingleStroke && hasFlag && !hasFoot && lean >= 0 && lean < MAX_STEM_LEAN;
}

/** Returns the `{ text, x }` of each slash, colon or middle dot in a glyph. */
export function findSeparators({ components, lineTop }, lineHeight) {
  const isDot = (component) => getSize(component) < MAX_DOT_SIZE * lineHeight;
  const [first] = components;
  if (components.length === 2 && components.every(isDot)) {
    return [{ text: ":", x: getCenterX(first) }];
  }
  if (components.length === 1 && isDot(first)) {
    const isCentered =
      Math.abs(getCenterY(first) - lineTop - lineHeight / 2) < MAX_DOT_OFFSET * lineHeight;
    return isCentered ? [{ text: "・", x: getCenterX(first) }] : [];
  }
  return components
    .filter((component) => isSlash(component, lineHeight))
    .map((slash) => ({ text: "/", x: getCenterX(slash) }));
}
