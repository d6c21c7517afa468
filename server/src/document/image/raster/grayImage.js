import { cv, filterImage } from "./opencv.js";

/** @typedef {{ data: Uint8Array, width: number, height: number }} GrayImage One byte a pixel. */

export const WHITE = 255;
export const THUMBNAIL_SCALE = 4;

export function createWhiteImage(width, height) {
  return { data: new Uint8Array(width * height).fill(WHITE), width, height };
}

export function createThumbnail(image) {
  const scale = 1 / THUMBNAIL_SCALE;
  return filterImage(image, (source, destination) =>
    cv.resize(source, destination, new cv.Size(0, 0), scale, scale, cv.INTER_AREA)
  );
}

export function resizeImage(image, { width, height }) {
  return filterImage(image, (source, destination) =>
    cv.resize(source, destination, new cv.Size(width, height))
  );
}

export function transposeImage(image) {
  return filterImage(image, (source, destination) => cv.transpose(source, destination));
}

function applyMorphology(image, operation, kernelSize) {
  return filterImage(image, (source, destination, track) => {
    const kernel = track(cv.Mat.ones(kernelSize, kernelSize, cv.CV_8UC1));
    cv.morphologyEx(source, destination, operation, kernel);
  });
}

/** Removes dark features narrower than `kernelSize` pixels (a morphological close). */
export const closeImage = (image, kernelSize) => applyMorphology(image, cv.MORPH_CLOSE, kernelSize);
export const erodeImage = (image, kernelSize) => applyMorphology(image, cv.MORPH_ERODE, kernelSize);
export const dilateImage = (image, kernelSize) =>
  applyMorphology(image, cv.MORPH_DILATE, kernelSize);

/** Returns the `width` × `height` image whose pixel p is the pixel `homography`(p) of `image`. */
export function warpImage(image, { homography, width, height }) {
  return filterImage(image, (source, destination, track) => {
    const matrix = track(cv.matFromArray(3, 3, cv.CV_64F, homography));
    const flags = cv.INTER_LINEAR | cv.WARP_INVERSE_MAP;
    const size = new cv.Size(width, height);
    cv.warpPerspective(
      source,
      destination,
      matrix,
      size,
      flags,
      cv.BORDER_CONSTANT,
      new cv.Scalar(WHITE)
    );
  });
}
