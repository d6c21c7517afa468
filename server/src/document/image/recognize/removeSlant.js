import { WHITE } from "../raster/grayImage.js";
import { cv, filterImage } from "../raster/opencv.js";

// Word processors slant italics by 12° to 19°. This is the tangent of the middle.
const ITALIC_SLANT = 0.28;
const MIN_SHARPNESS_GAIN = 1.1;

/** Upright strokes make the ink change sharply from one pixel column to the next. */
function measureSharpness({ data, width }) {
  const inks = new Float64Array(width);
  for (let offset = 0; offset < data.length; offset++) inks[offset % width] += WHITE - data[offset];
  return inks.reduce((sum, ink, x) => sum + (ink - (inks[x - 1] ?? 0)) ** 2, 0);
}

/** Returns italic type as upright type, or null when `image` is not slanted. */
export function removeSlant(image) {
  const size = new cv.Size(image.width + Math.ceil(ITALIC_SLANT * image.height), image.height);
  const upright = filterImage(image, (source, destination, track) => {
    const shear = track(cv.matFromArray(2, 3, cv.CV_64F, [1, ITALIC_SLANT, 0, 0, 1, 0]));
    const border = [cv.BORDER_CONSTANT, new cv.Scalar(WHITE)];
    cv.warpAffine(source, destination, shear, size, cv.INTER_LINEAR, ...border);
  });
  return measureSharpness(upright) >= MIN_SHARPNESS_GAIN * measureSharpness(image) ? upright : null;
}
