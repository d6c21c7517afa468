import { cv, runOpenCv } from "../raster/opencv.js";
import { sortCorners } from "./polygons.js";

const MIN_AREA_RATIO = 0.12;
const CORNER_TOLERANCE_RATIO = 0.02;
// The first ratio passes over folds and hard shadows; the second finds paper on a pale cloth.
const EDGE_BRIGHTNESS_RATIOS = [0.78, 0.97];

/** Marks where brightness changes slowly: it does across a shadow, but not at the sheet's edge. */
function markSmoothAreas(source, mask, edgeBrightnessRatio, track) {
  const kernel = track(cv.Mat.ones(3, 3, cv.CV_8UC1));
  const [darkest, lightest] = [track(new cv.Mat()), track(new cv.Mat())];
  cv.erode(source, darkest, kernel);
  cv.dilate(source, lightest, kernel);
  lightest.convertTo(lightest, -1, edgeBrightnessRatio);
  cv.compare(darkest, lightest, mask, cv.CMP_GT);
}

const listPoints = ({ rows, data32S }) =>
  Array.from({ length: rows }, (_, index) => ({
    x: data32S[2 * index],
    y: data32S[2 * index + 1]
  }));

function findInMask(mask, track) {
  const contours = track(new cv.MatVector());
  cv.findContours(mask, contours, track(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
  return Array.from({ length: contours.size() }, (_, index) => track(contours.get(index)))
    .filter((contour) => cv.contourArea(contour) > MIN_AREA_RATIO * mask.rows * mask.cols)
    .flatMap((contour) => {
      const [hull, polygon] = [track(new cv.Mat()), track(new cv.Mat())];
      cv.convexHull(contour, hull);
      cv.approxPolyDP(hull, polygon, CORNER_TOLERANCE_RATIO * cv.arcLength(hull, true), true);
      if (polygon.rows !== 4) return [];
      const corners = sortCorners(listPoints(polygon));
      return [{ corners, hull: sortCorners(listPoints(hull)), area: cv.contourArea(polygon) }];
    });
}

/** Returns the `corners`, convex `hull` and `area` of each large region that has four sides. */
export function findQuadrilaterals(thumbnail) {
  return runOpenCv(thumbnail, (source, mask, track) => {
    cv.threshold(source, mask, 0, 255, cv.THRESH_OTSU);
    const brightRegions = findInMask(mask, track);
    const smoothRegions = EDGE_BRIGHTNESS_RATIOS.flatMap((ratio) => {
      markSmoothAreas(source, mask, ratio, track);
      return findInMask(mask, track);
    });
    return [...brightRegions, ...smoothRegions];
  });
}
