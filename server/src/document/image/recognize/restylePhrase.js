import { resizeImage, WHITE } from "../raster/grayImage.js";
import { cv, filterImage } from "../raster/opencv.js";
import { fillOutlines } from "./fillOutlines.js";

// Word processors slant italics by 12° to 19°. This is the tangent of the middle.
const ITALIC_SLANT = 0.28;
// These restore expanded and condensed type.
const WIDTH_SCALES = [0.62, 1.6];
// In text heights. One character matches something in any style.
const MIN_LENGTH = 1.4;

function removeSlant(image) {
  const size = new cv.Size(image.width + Math.ceil(ITALIC_SLANT * image.height), image.height);
  return filterImage(image, (source, destination, track) => {
    const shear = track(cv.matFromArray(2, 3, cv.CV_64F, [1, ITALIC_SLANT, 0, 0, 1, 0]));
    const border = [cv.BORDER_CONSTANT, new cv.Scalar(WHITE)];
    cv.warpAffine(source, destination, shear, size, cv.INTER_LINEAR, ...border);
  });
}

const scaleWidth = (image, scale) =>
  resizeImage(image, { width: Math.round(scale * image.width), height: image.height });

/** Returns the phrase in plain type, for each of italic, outlined, expanded and condensed type. */
export function restylePhrase({ image, textHeight }) {
  if (image.width < MIN_LENGTH * textHeight) return [];
  const images = [
    removeSlant(image),
    fillOutlines(image),
    ...WIDTH_SCALES.map((scale) => scaleWidth(image, scale))
  ];
  return images.map((restyledImage) => ({ image: restyledImage, textHeight }));
}
