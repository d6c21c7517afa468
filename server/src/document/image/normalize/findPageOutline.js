import { calculateSum, findMaximum } from "../../../collections.js";
import { closeImage, createThumbnail, THUMBNAIL_SCALE } from "../raster/grayImage.js";
import { cv, runOpenCv } from "../raster/opencv.js";

// Lengths are in thumbnail pixels.
const TEXT_KERNEL_SIZE = 5;
const MIN_PAGE_AREA_RATIO = 0.25;
const CORNER_TOLERANCE_RATIO = 0.02;
const EDGE_SAMPLE_COUNT = 24;
const EDGE_SAMPLE_DISTANCE = 4;
const MAX_BACKGROUND_BRIGHTNESS_RATIO = 0.85;
const MAX_PAPER_SHARE = 0.15;
const MIN_BACKGROUND_SHARE = 0.45;
const MAX_LEVEL_OFFSET = 2;
// Keeps slivers of the desk out of the page.
const EDGE_INSET_RATIO = 0.008;

/** Marks where brightness changes slowly: it does across a shadow, but not at the sheet's edge. */
function markSmoothAreas(source, mask, track) {
  const kernel = track(cv.Mat.ones(3, 3, cv.CV_8UC1));
  const [darkest, lightest] = [track(new cv.Mat()), track(new cv.Mat())];
  cv.erode(source, darkest, kernel);
  cv.dilate(source, lightest, kernel);
  lightest.convertTo(lightest, -1, MAX_BACKGROUND_BRIGHTNESS_RATIO);
  cv.compare(darkest, lightest, mask, cv.CMP_GT);
}

/** Returns the corners and area of each large region of `mask` that has four sides. */
function findQuadrilaterals(mask, track) {
  const contours = track(new cv.MatVector());
  cv.findContours(mask, contours, track(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
  return Array.from({ length: contours.size() }, (_, index) => track(contours.get(index)))
    .filter((contour) => cv.contourArea(contour) > MIN_PAGE_AREA_RATIO * mask.rows * mask.cols)
    .flatMap((contour) => {
      const polygon = track(new cv.Mat());
      cv.convexHull(contour, polygon);
      cv.approxPolyDP(polygon, polygon, CORNER_TOLERANCE_RATIO * cv.arcLength(polygon, true), true);
      if (polygon.rows !== 4) return [];
      const corners = [0, 2, 4, 6].map((index) => ({
        x: polygon.data32S[index],
        y: polygon.data32S[index + 1]
      }));
      return [{ corners: sortCorners(corners), area: cv.contourArea(polygon) }];
    });
}

/** Orders corners clockwise from the top left. */
function sortCorners(corners) {
  const centerX = calculateSum(corners, ({ x }) => x) / 4;
  const centerY = calculateSum(corners, ({ y }) => y) / 4;
  const getAngle = ({ x, y }) => Math.atan2(y - centerY, x - centerX);
  return corners.toSorted((a, b) => getAngle(a) - getAngle(b));
}

/**
 * Returns, for points along a side, what lies beyond it: "background", "paper" or "outsideImage".
 */
function sampleSide({ data, width, height }, start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = ((end.y - start.y) / length) * EDGE_SAMPLE_DISTANCE;
  const normalY = ((start.x - end.x) / length) * EDGE_SAMPLE_DISTANCE;
  const getPixel = (x, y) => data[Math.floor(y) * width + Math.floor(x)];
  return Array.from({ length: EDGE_SAMPLE_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / EDGE_SAMPLE_COUNT;
    const x = start.x + (end.x - start.x) * fraction + normalX;
    const y = start.y + (end.y - start.y) * fraction + normalY;
    if (x < 0 || y < 0 || x >= width || y >= height) return "outsideImage";
    const inside = getPixel(x - 2 * normalX, y - 2 * normalY);
    return getPixel(x, y) < inside * MAX_BACKGROUND_BRIGHTNESS_RATIO ? "background" : "paper";
  });
}

/** A sheet may run off the photo, but no side may cut through paper. */
function isSheetEdge(thumbnail, corners) {
  const sides = corners.map((corner, index) =>
    sampleSide(thumbnail, corner, corners[(index + 1) % 4])
  );
  const getShare = (samples, kind) =>
    samples.filter((sample) => sample === kind).length / samples.length;
  return (
    sides.every((side) => getShare(side, "paper") <= MAX_PAPER_SHARE) &&
    getShare(sides.flat(), "background") >= MIN_BACKGROUND_SHARE
  );
}

/** A white panel on a colored page is exactly level, and the page has text outside it. */
function isLevel([topLeft, topRight, bottomRight, bottomLeft]) {
  const offsets = [
    topLeft.y - topRight.y,
    bottomLeft.y - bottomRight.y,
    topLeft.x - bottomLeft.x,
    topRight.x - bottomRight.x
  ];
  return offsets.every((offset) => Math.abs(offset) <= MAX_LEVEL_OFFSET);
}

/**
 * Returns the corners of a sheet that lies on a darker background, clockwise from the top left, or null
 * when too little of its edge is visible (a scan, a close-up, a white desk).
 */
export function findPageOutline(image) {
  const thumbnail = closeImage(createThumbnail(image), TEXT_KERNEL_SIZE);
  const quadrilaterals = runOpenCv(thumbnail, (source, mask, track) => {
    cv.threshold(source, mask, 0, 255, cv.THRESH_OTSU);
    const brightRegions = findQuadrilaterals(mask, track);
    markSmoothAreas(source, mask, track);
    return [...brightRegions, ...findQuadrilaterals(mask, track)];
  });
  const outlines = quadrilaterals.filter(
    ({ corners }) => isSheetEdge(thumbnail, corners) && !isLevel(corners)
  );
  if (outlines.length === 0) return null;

  const { corners } = findMaximum(outlines, ({ area }) => area);
  return corners.map(({ x, y }, index) => {
    const opposite = corners[(index + 2) % 4];
    return {
      x: (x + 0.5 + (opposite.x - x) * EDGE_INSET_RATIO) * THUMBNAIL_SCALE,
      y: (y + 0.5 + (opposite.y - y) * EDGE_INSET_RATIO) * THUMBNAIL_SCALE
    };
  });
}

/** Returns the warp that turns the quadrilateral `corners` into a rectangle at the same scale. */
export function createOutlineWarp(corners) {
  const [top, right, bottom, left] = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    return Math.round(Math.hypot(next.x - corner.x, next.y - corner.y));
  });
  const width = Math.max(top, bottom);
  const height = Math.max(left, right);
  const from = cv.matFromArray(4, 1, cv.CV_32FC2, [0, 0, width, 0, width, height, 0, height]);
  const to = cv.matFromArray(
    4,
    1,
    cv.CV_32FC2,
    corners.flatMap(({ x, y }) => [x, y])
  );
  const matrix = cv.getPerspectiveTransform(from, to);
  const homography = [...matrix.data64F];
  [from, to, matrix].forEach((object) => object.delete());
  return { homography, width, height };
}
