import { calculateQuantile, countMatches } from "../../../collections.js";
import {
  erodeImage,
  dilateImage,
  resizeImage,
  THUMBNAIL_SCALE,
  WHITE
} from "../raster/grayImage.js";
import { cv, filterImage } from "../raster/opencv.js";

const SAMPLE_STEP = 61;
const MAX_GROUND_LEVEL = 185;
const MIN_PRINT_SHARE = 0.001;
const MIN_PRINT_CONTRAST = 50;
// A screenshot's ground has one exact level, which the light of a photo never has.
const MIN_UNIFORM_SHARE = 0.3;
// In thumbnail pixels: about two characters, of which print covers less than half.
const GROUND_KERNEL_SIZE = 17;
const EDGE_KERNEL_SIZE = 3;
const FULL_CONTRAST_QUANTILE = 0.8;

function samplePixels({ data }) {
  const length = Math.floor(data.length / SAMPLE_STEP);
  return Uint8Array.from({ length }, (_, index) => data[index * SAMPLE_STEP]);
}

/** Tells a dark theme, a chat's wallpaper or a colored page with light print from lit paper. */
export function hasDarkGround(image) {
  const samples = samplePixels(image).sort();
  const [darkest, ground, lightest] = [MIN_PRINT_SHARE, 0.5, 1 - MIN_PRINT_SHARE].map(
    (fraction) => samples[Math.floor(fraction * samples.length)]
  );
  if (ground > MAX_GROUND_LEVEL || lightest - ground < MIN_PRINT_CONTRAST) return false;
  const uniformCount = countMatches(samples, (level) => level === ground);
  return lightest - ground > ground - darkest || uniformCount > MIN_UNIFORM_SHARE * samples.length;
}

/** Returns dark print on white, whether the print is lighter or darker than its local ground. */
export function removeDarkGround(image) {
  const ground = filterImage(image, (source, destination) => {
    // Averaging would blend dense characters into the ground.
    const scale = 1 / THUMBNAIL_SCALE;
    cv.resize(source, destination, new cv.Size(0, 0), scale, scale, cv.INTER_NEAREST);
    cv.medianBlur(destination, destination, GROUND_KERNEL_SIZE);
  });
  // At the edge of a bubble, every level between the two grounds is ground.
  const [darkest, lightest] = [erodeImage, dilateImage].map(
    (filter) => resizeImage(filter(ground, EDGE_KERNEL_SIZE), image).data
  );
  const contrasts = image.data.map((level, index) =>
    Math.max(0, darkest[index] - level, level - lightest[index])
  );
  const printContrasts = samplePixels({ data: contrasts }).filter(
    (contrast) => contrast >= MIN_PRINT_CONTRAST
  );
  const gain = WHITE / (calculateQuantile(printContrasts, FULL_CONTRAST_QUANTILE) ?? WHITE);
  return { ...image, data: contrasts.map((contrast) => Math.max(0, WHITE - gain * contrast)) };
}
