import {
  getHeight,
  getHorizontalGap,
  getSize,
  getVerticalGap,
  getWidth,
  transposeBounds
} from "../raster/bounds.js";
import {
  calculateMedian,
  calculateQuantile,
  calculateSum,
  countMatches,
  groupBounds
} from "../../../collections.js";
import { connectRuns, createComponent, getDensity } from "../raster/components.js";
import { transposeImage, WHITE } from "../raster/grayImage.js";

/**
 * The `runs` of a vertical rule are in transposed coordinates.
 * @typedef {import("../raster/components.js").Component & { isVertical: boolean }} Rule
 */

// A hairline is lighter than ink, but darker than the paper on both of its sides.
const HAIRLINE_THRESHOLD = 230;
const HAIRLINE_CONTRAST = 20;
const HAIRLINE_SIDE_DISTANCE = 3;
const BLURRED_SIDE_DISTANCE = 7;
// Bounds the time spent on a photo of a texture; a dense table has about 100 each way.
const MAX_RULE_COUNT = 400;
const MAX_RULE_THICKNESS = 9;
const MAX_HEAVY_RULE_THICKNESS = 18;
const MIN_HEAVY_RULE_LENGTH = 300;
const JUNCTION_TOLERANCE = 4;
const MAX_BREAK_LENGTH = 5;
const TEXT_SIDE_DISTANCE = 2;
const MIN_BAR_DENSITY = 0.6;
const MIN_TEXT_INK_SHARE = 0.25;
// A column of brackets is evenly spaced too, but is not solid.
const MIN_DASH_DENSITY = 0.62;
const MIN_DASH_COUNT = 8;
const MAX_DASH_PITCH_RATIO = 1.3;
// In character sizes. A shorter stroke is part of a character unless it joins two rules.
const MIN_RUN_LENGTH = 0.9;
const MIN_SEGMENT_LENGTH = 1.3;
const MIN_FREE_RULE_LENGTH = 5;
const MIN_UNBROKEN_LENGTH = 3.5;
const MAX_DASH_THICKNESS = 0.32;
const MAX_DASH_GAP = 0.9;
const MAX_DASH_OR_GAP_LENGTH = 0.4;

function findLongRuns({ data, width, height }, inkThreshold, minLength) {
  const measureContrast = (index, sideDistance) =>
    Math.min(data[index - sideDistance * width], data[index + sideDistance * width]) - data[index];
  const isHairline = (index) =>
    measureContrast(index, HAIRLINE_SIDE_DISTANCE) > HAIRLINE_CONTRAST ||
    measureContrast(index, BLURRED_SIDE_DISTANCE) > HAIRLINE_CONTRAST;
  const isRulePixel = (index) =>
    data[index] < HAIRLINE_THRESHOLD && (data[index] < inkThreshold || isHairline(index));
  const runs = [];
  for (let y = BLURRED_SIDE_DISTANCE; y < height - BLURRED_SIDE_DISTANCE; y++) {
    const offset = y * width;
    // A long run cannot fit between two samples.
    for (let x = 0; x < width; x += minLength) {
      if (!isRulePixel(offset + x)) continue;
      let left = x;
      while (left > 0 && isRulePixel(offset + left - 1)) left--;
      while (x < width && isRulePixel(offset + x)) x++;
      if (x - left >= minLength) runs.push({ y, left, right: x });
    }
  }
  return runs;
}

function chainSegments(segments, maxGap) {
  const areCollinear = (a, b) => getHorizontalGap(a, b) <= maxGap && getVerticalGap(a, b) < 0;
  return groupBounds(segments, areCollinear);
}

const joinChain = (chain) => createComponent(chain.flatMap(({ runs }) => runs));

function isThin(segment) {
  const thickness = segment.area / getWidth(segment);
  const isLong = getWidth(segment) >= MIN_HEAVY_RULE_LENGTH;
  return thickness <= (isLong ? MAX_HEAVY_RULE_THICKNESS : MAX_RULE_THICKNESS);
}

/** The bars of touching bold kanji form long runs too, but have strokes above and below them. */
function isInsideText(segment, { data, width }, inkThreshold) {
  if (getWidth(segment) >= MIN_HEAVY_RULE_LENGTH) return false;
  const countInk = ({ y, left, right }, offsetY) => {
    const offset = (y + offsetY) * width;
    return countMatches(
      data.subarray(offset + left, offset + right),
      (level) => level < inkThreshold
    );
  };
  const barHeight =
    getDensity(segment) >= MIN_BAR_DENSITY ? getHeight(segment) : TEXT_SIDE_DISTANCE;
  const distance = barHeight + TEXT_SIDE_DISTANCE;
  return [-distance, distance].every(
    (offsetY) =>
      calculateSum(segment.runs, (run) => countInk(run, offsetY)) >
      MIN_TEXT_INK_SHARE * segment.area
  );
}

function findSolidRules(image, inkThreshold, characterSize) {
  const runs = findLongRuns(image, inkThreshold, Math.round(MIN_RUN_LENGTH * characterSize));
  const segments = connectRuns(runs).filter(
    (segment) =>
      getWidth(segment) >= MIN_SEGMENT_LENGTH * characterSize &&
      isThin(segment) &&
      !isInsideText(segment, image, inkThreshold)
  );
  // The strokes of a headline also line up, but none of them is long.
  const isBrokenRule = (chain) =>
    chain.some((segment) => getWidth(segment) >= MIN_UNBROKEN_LENGTH * characterSize);
  return chainSegments(segments, MAX_BREAK_LENGTH)
    .flatMap((chain) => (isBrokenRule(chain) ? [joinChain(chain)] : chain))
    .sort((a, b) => getWidth(b) - getWidth(a))
    .slice(0, MAX_RULE_COUNT);
}

/** The dots of characters line up only at an uneven pitch, and a column of 1s has wide gaps. */
function isDashPattern(dashes, characterSize) {
  const lefts = dashes.map(({ left }) => left).sort((a, b) => a - b);
  const pitches = lefts.slice(1).map((left, index) => left - lefts[index]);
  const pitch = calculateQuantile(pitches, 0.25);
  const length = calculateMedian(dashes.map(getWidth));
  return (
    calculateQuantile(pitches, 0.75) <= MAX_DASH_PITCH_RATIO * pitch &&
    Math.min(length, pitch - length) < MAX_DASH_OR_GAP_LENGTH * characterSize
  );
}

function findDashedRules(components, characterSize) {
  const dashes = components.filter(
    (component) => getHeight(component) <= MAX_DASH_THICKNESS * characterSize
  );
  return chainSegments(dashes, MAX_DASH_GAP * characterSize)
    .filter((chain) => chain.length >= MIN_DASH_COUNT && isDashPattern(chain, characterSize))
    .map(joinChain);
}

function transposeComponent(component) {
  const bounds = transposeBounds(component);
  const runs = Array.from({ length: getHeight(bounds) }, (_, index) => ({
    ...bounds,
    y: bounds.top + index
  }));
  return { ...bounds, runs };
}

/**
 * Returns the solid and dashed ruled lines in groups that touch: a table, a frame, an underline.
 */
export function findRuleGroups({ image, inkThreshold }, components, characterSize) {
  const solidComponents = components.filter(
    (component) => getDensity(component) >= MIN_DASH_DENSITY
  );
  const horizontals = [
    ...findSolidRules(image, inkThreshold, characterSize),
    ...findDashedRules(solidComponents, characterSize)
  ];
  const narrowComponents = solidComponents.filter(
    (component) => getWidth(component) <= MAX_DASH_THICKNESS * characterSize
  );
  const verticals = [
    ...findSolidRules(transposeImage(image), inkThreshold, characterSize),
    ...findDashedRules(narrowComponents.map(transposeComponent), characterSize)
  ];
  const segments = [
    ...horizontals.map((rule) => ({ ...rule, isVertical: false })),
    ...verticals.map((rule) => ({ ...rule, ...transposeBounds(rule), isVertical: true }))
  ];

  const areJoined = (a, b) =>
    a.isVertical !== b.isVertical &&
    Math.max(getHorizontalGap(a, b), getVerticalGap(a, b)) <= JUNCTION_TOLERANCE;
  const isLong = (segment) => getSize(segment) >= MIN_FREE_RULE_LENGTH * characterSize;
  const rules = segments.filter(
    (segment) =>
      isLong(segment) || segments.filter((other) => areJoined(segment, other)).length >= 2
  );
  return groupBounds(rules, areJoined, JUNCTION_TOLERANCE).filter((group) => group.some(isLong));
}

/** Returns `image` with `rules` and their blurred edges painted white. */
export function eraseRules(image, rules) {
  const data = image.data.slice();
  for (const { runs, isVertical } of rules) {
    const [alongStride, acrossStride] = isVertical ? [image.width, 1] : [1, image.width];
    for (const { y, left, right } of runs) {
      for (let x = left; x < right; x++) {
        const index = x * alongStride + y * acrossStride;
        data[index - acrossStride] = WHITE;
        data[index] = WHITE;
        data[index + acrossStride] = WHITE;
      }
    }
  }
  return { ...image, data };
}
