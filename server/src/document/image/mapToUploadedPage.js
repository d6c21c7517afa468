import { transformBox } from "./raster/homography.js";

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Converts a `box` in pixels of a recognized `page` to fractions of the uploaded image. */
export function mapToUploadedPage(page, box) {
  const { x, y, width, height } = transformBox(page.homography, box);
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(clampFraction);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
