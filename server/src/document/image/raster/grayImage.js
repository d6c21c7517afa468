import { cv, filterImage } from "./opencv.js";

/** @typedef {{ data: Uint8Array, width: number, height: number }} GrayImage One byte a pixel. */

export const WHITE = 255;
export const THUMBNAIL_SCALE = 4;
const SAMPLE_STEP = 61;

export function createWhiteImage(width, height) {
  return { data: new Uint8Array(width * height).fill(WHITE), width, height };
}

export function cropImage({ data, width }, { left, top, right, bottom }) {
  const crop = createWhiteImage(right - left, bottom - top);
  for (let y = top; y < bottom; y++) {
    crop.data.set(data.subarray(y * width + left, y * width + right), (y - top) * crop.width);
  }
  return crop;
}

export const invertImage = (image) =>
  filterImage(image, (source, destination) => cv.bitwise_not(source, destination));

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

/** Returns enough pixels, evenly spread, for a histogram of the image. */
export function samplePixels({ data }, step = SAMPLE_STEP) {
  const samples = new Uint8Array(Math.ceil(data.length / step));
  for (let index = 0; index < samples.length; index++) samples[index] = data[index * step];
  return samples;
}

/** Paints the outermost `borderWidth` pixels white, in place. */
export function clearBorder({ data, width, height }, borderWidth) {
  data.fill(WHITE, 0, borderWidth * width);
  data.fill(WHITE, (height - borderWidth) * width);
  for (let y = 1; y < height; y++)
    data.fill(WHITE, y * width - borderWidth, y * width + borderWidth);
}
