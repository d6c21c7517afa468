import { calculateSum, findMaximum } from "../collections.js";
import { closeImage, createThumbnail, THUMBNAIL_SCALE } from "../image/grayImage.js";
import { cv, runOpenCv } from "../image/opencv.js";

const TEXT_KERNEL_SIZE = 5;
const MIN_PAGE_AREA_RATIO = 0.25;
const CORNER_TOLERANCE_RATIO = 0.02;
// Otsu's threshold first; the lower ones keep a shadowed corner with the paper.
const THRESHOLD_FACTORS = [1, 0.8, 0.6];
const EDGE_SAMPLE_COUNT = 24;
const EDGE_SAMPLE_DISTANCE = 4;
const MAX_BACKGROUND_BRIGHTNESS_RATIO = 0.85;
const MIN_EDGE_SUPPORT = 0.85;
// Keeps slivers of the desk out of the page.
const EDGE_INSET_RATIO = 0.005;

function findLargestQuadrilateral(mask, track) {
  const contours = track(new cv.MatVector());
  cv.findContours(mask, contours, track(new cv.Mat()), cv.RETR_EXTERNAL, cv.CHAIN_APPROX_SIMPLE);
  const largeContours = Array.from({ length: contours.size() }, (_, index) =>
    track(contours.get(index))
  ).filter((contour) => cv.contourArea(contour) > MIN_PAGE_AREA_RATIO * mask.rows * mask.cols);
  // Two large bright regions are the halves of a sheet with a dark band, not a sheet and a desk.
  if (largeContours.length !== 1) return null;

  const polygon = track(new cv.Mat());
  cv.convexHull(largeContours[0], polygon);
  cv.approxPolyDP(polygon, polygon, CORNER_TOLERANCE_RATIO * cv.arcLength(polygon, true), true);
  if (polygon.rows !== 4) return null;
  return [0, 2, 4, 6].map((index) => ({
    x: polygon.data32S[index],
    y: polygon.data32S[index + 1]
  }));
}

/** Orders corners clockwise from the top left. */
function sortCorners(corners) {
  const centerX = calculateSum(corners, ({ x }) => x) / 4;
  const centerY = calculateSum(corners, ({ y }) => y) / 4;
  const getAngle = ({ x, y }) => Math.atan2(y - centerY, x - centerX);
  return corners.toSorted((a, b) => getAngle(a) - getAngle(b));
}

/** Returns the share of the side from `start` to `end` that has darker ground outside it. */
function measureEdgeSupport({ data, width, height }, start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = ((end.y - start.y) / length) * EDGE_SAMPLE_DISTANCE;
  const normalY = ((start.x - end.x) / length) * EDGE_SAMPLE_DISTANCE;
  const getPixel = (x, y) =>
    x < 0 || y < 0 || x >= width || y >= height
      ? null
      : data[Math.floor(y) * width + Math.floor(x)];
  let supportCount = 0;
  for (let index = 0; index < EDGE_SAMPLE_COUNT; index++) {
    const fraction = (index + 0.5) / EDGE_SAMPLE_COUNT;
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    const outside = getPixel(x + normalX, y + normalY);
    const inside = getPixel(x - normalX, y - normalY);
    if (outside !== null && outside < inside * MAX_BACKGROUND_BRIGHTNESS_RATIO) supportCount++;
  }
  return supportCount / EDGE_SAMPLE_COUNT;
}

/**
 * Returns the corners of a sheet that lies on darker ground, clockwise from the top left, or null
 * when its four sides are not all visible (a scan, a close-up, a white desk).
 */
export function findPageOutline(image) {
  const thumbnail = closeImage(createThumbnail(image), TEXT_KERNEL_SIZE);
  const outlines = runOpenCv(thumbnail, (source, mask, track) => {
    const otsuThreshold = cv.threshold(source, mask, 0, 255, cv.THRESH_OTSU);
    return THRESHOLD_FACTORS.map((factor) => {
      cv.threshold(source, mask, otsuThreshold * factor, 255, cv.THRESH_BINARY);
      return findLargestQuadrilateral(mask, track);
    });
  })
    .filter((corners) => corners !== null)
    .map(sortCorners)
    .map((corners) => {
      const supports = corners.map((corner, index) =>
        measureEdgeSupport(thumbnail, corner, corners[(index + 1) % 4])
      );
      return { corners, support: Math.min(...supports) };
    })
    .filter(({ support }) => support >= MIN_EDGE_SUPPORT);
  if (outlines.length === 0) return null;

  const { corners } = findMaximum(outlines, ({ support }) => support);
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
