import { cv } from "../raster/opencv.js";
import { listSides } from "./polygons.js";

// Layout analysis states sizes in pixels, so a sheet that fills half of the photo is enlarged.
const MIN_SHEET_SIZE = 1600;
const MAX_SCALE = 1.4;

/** Returns the warp that turns the quadrilateral `corners` into a rectangle. */
export function createOutlineWarp(corners) {
  const [top, right, bottom, left] = listSides(corners).map(({ length }) => length);
  const size = Math.max(top, right, bottom, left);
  const scale = Math.min(MAX_SCALE, Math.max(1, MIN_SHEET_SIZE / size));
  const width = Math.round(scale * Math.max(top, bottom));
  const height = Math.round(scale * Math.max(left, right));
  const [from, to] = [
    [0, 0, width, 0, width, height, 0, height],
    corners.flatMap(({ x, y }) => [x, y])
  ].map((coordinates) => cv.matFromArray(4, 1, cv.CV_32FC2, coordinates));
  const matrix = cv.getPerspectiveTransform(from, to);
  const homography = [...matrix.data64F];
  [from, to, matrix].forEach((object) => object.delete());
  return { homography, width, height };
}
