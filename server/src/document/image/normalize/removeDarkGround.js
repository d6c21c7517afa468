import { calculateQuantile, countMatches } from "../../../collections.js";
import { findComponents } from "../raster/components.js";
import {
  createThumbnail,
  dilateImage,
  erodeImage,
  resizeImage,
  samplePixels,
  WHITE
} from "../raster/grayImage.js";
import { hasScreenProportions } from "../screenshots.js";

const MAX_GROUND_LEVEL = 185;
const MIN_PRINT_SHARE = 0.001;
const MIN_PRINT_CONTRAST = 50;
// A screenshot's ground has one exact level, which the light of a photo never has.
const MIN_UNIFORM_SHARE = 0.3;
const MAX_GROUND_VARIATION = 14;
// In thumbnail pixels. A smaller even area is the inside of a heavy stroke.
const MIN_GROUND_AREA = 250;
const NEIGHBORHOOD_SIZE = 3;
const EDGE_KERNEL_SIZE = 3;
const FULL_CONTRAST_QUANTILE = 0.8;

/** Tells a screenshot, or a page whose print is lighter than its ground, from lit paper. */
export function hasDarkGround(image) {
  const samples = samplePixels(image).sort();
  const [darkest, ground, lightest] = [MIN_PRINT_SHARE, 0.5, 1 - MIN_PRINT_SHARE].map(
    (fraction) => samples[Math.floor(fraction * samples.length)]
  );
  const isUniform =
    countMatches(samples, (level) => level === ground) > MIN_UNIFORM_SHARE * samples.length;
  if (isUniform && hasScreenProportions(image)) return true;
  if (ground > MAX_GROUND_LEVEL || lightest - ground < MIN_PRINT_CONTRAST) return false;
  return isUniform || lightest - ground > ground - darkest;
}

/** Returns the offsets of the pixels in large areas of even brightness. */
function findGroundOffsets(thumbnail) {
  const darkest = erodeImage(thumbnail, NEIGHBORHOOD_SIZE).data;
  const variations = dilateImage(thumbnail, NEIGHBORHOOD_SIZE).data.map(
    (lightest, index) => lightest - darkest[index]
  );
  const offsets = [];
  for (const { area, runs } of findComponents(
    { ...thumbnail, data: variations },
    MAX_GROUND_VARIATION
  )) {
    if (area < MIN_GROUND_AREA) continue;
    for (const { y, left, right } of runs) {
      for (let x = left; x < right; x++) offsets.push(y * thumbnail.width + x);
    }
  }
  return offsets;
}

/** Returns a thumbnail in which print has the level of the nearest ground (breadth-first fill). */
function estimateGround(image) {
  const ground = createThumbnail(image);
  const queue = findGroundOffsets(ground);
  const isFilled = new Uint8Array(ground.data.length);
  for (const offset of queue) isFilled[offset] = 1;
  const steps = [-1, 1, -ground.width, ground.width];
  for (const offset of queue) {
    for (const step of steps) {
      if (isFilled[offset + step] !== 0) continue;
      isFilled[offset + step] = 1;
      ground.data[offset + step] = ground.data[offset];
      queue.push(offset + step);
    }
  }
  return ground;
}

/** Returns dark print on white, whether the print is lighter or darker than its local ground. */
export function removeDarkGround(image) {
  const ground = estimateGround(image);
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
