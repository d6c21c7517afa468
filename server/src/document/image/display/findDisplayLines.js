import { calculateSum } from "../../../collections.js";
import { decodePage } from "../normalize/decodePage.js";
import { convertToBox, getHeight, getWidth } from "../raster/bounds.js";
import { invertImage } from "../raster/grayImage.js";
import { composeHomographies, createScaling, transformPoint } from "../raster/homography.js";
import { resampleImage } from "../raster/resampleImage.js";
import { mapToBentImage } from "../raster/shiftField.js";
import { matchLine } from "../recognize/recognizeLine.js";
import { scoreLine } from "../recognize/scoreLine.js";
import { findRows } from "./findRows.js";
import { isolateRow } from "./isolateRow.js";
import { areOverlapping, getArea, measureOverlap } from "./lineOverlap.js";

// Display text is white on a tile, outlined, or on a picture, so whitening the page loses it. It
// is searched for in the gray page, as dark and as light shapes.

// One of these lies between the levels of any legible text and of its ground.
const THRESHOLDS = [45, 90, 135, 180];
const MAX_KNOWN_SHARE = 0.8;
const BASELINE_CONFIDENCE = 0.45;
// In row heights, for each threshold. This bounds the time spent on a texture.
const MAX_TOTAL_LENGTH = 300;

function takeTallestRows(rows) {
  let totalLength = 0;
  return rows
    .toSorted((a, b) => getHeight(b) - getHeight(a))
    .filter((row) => (totalLength += getWidth(row) / getHeight(row)) <= MAX_TOTAL_LENGTH);
}

const measureKnownShare = (box, knownBoxes) =>
  calculateSum(knownBoxes, (knownBox) => measureOverlap(box, knownBox)) / getArea(box);

/** Characters that are already read add nothing to the `score`, or they would hide their neighbors. */
function matchRows(image, threshold, knownBoxes) {
  const isUnknown = (row) => measureKnownShare(convertToBox(row), knownBoxes) <= MAX_KNOWN_SHARE;
  const addScore = (line) => ({
    ...line,
    score:
      scoreLine(matchLine(line.parts), BASELINE_CONFIDENCE) *
      Math.max(0, 1 - measureKnownShare(line.box, knownBoxes))
  });
  return takeTallestRows(findRows(image, threshold).filter(isUnknown))
    .flatMap((row) => isolateRow(image, row, threshold) ?? [])
    .map(addScore);
}

/** Returns the `{ box, parts }` of each row of text in a gray `image`, outside the `knownBoxes`. */
export function findDisplayLines(image, knownBoxes) {
  const candidates = [image, invertImage(image)]
    .flatMap((page) => THRESHOLDS.flatMap((threshold) => matchRows(page, threshold, knownBoxes)))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const lines = [];
  for (const { box, parts } of candidates) {
    if (!lines.some((line) => areOverlapping(line, { box }))) lines.push({ box, parts });
  }
  return lines;
}

/** Runs `findDisplayLines` on one `sheet` of a recognized page, in that page's coordinates. */
export async function analyzeDisplayText({ jpeg, sheet: { box, mapping }, knownBoxes }) {
  const photo = await decodePage(jpeg);
  const homography = composeHomographies(
    createScaling(photo.width, photo.height),
    mapping.homography
  );
  const image = resampleImage(photo, box, (point) =>
    transformPoint(homography, mapToBentImage(mapping, point))
  );
  return findDisplayLines(image, knownBoxes);
}
