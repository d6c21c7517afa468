import { closeImage, resizeImage, WHITE } from "../image/grayImage.js";

const THUMBNAIL_SCALE = 4;
// In thumbnail pixels: wider than a stroke of body text, and wider than a banner or display type.
const FINE_KERNEL_SIZE = 5;
const COARSE_KERNEL_SIZE = 25;
// An area darker than this share of its surroundings is ink; a lighter one is shading or shadow.
const MIN_SHADING_RATIO = 0.55;

/** Divides by the local paper brightness, so that shadow, tint and shaded cells become white. */
export function removeShadow(image) {
  const { width, height } = image;
  const thumbnail = resizeImage(image, width / THUMBNAIL_SCALE, height / THUMBNAIL_SCALE);
  const paper = closeImage(thumbnail, FINE_KERNEL_SIZE);
  const surroundings = closeImage(paper, COARSE_KERNEL_SIZE);
  surroundings.data.forEach((brightness, index) => {
    if (paper.data[index] < brightness * MIN_SHADING_RATIO) paper.data[index] = brightness;
  });

  const { data } = resizeImage(paper, width, height);
  const pixels = image.data;
  for (let index = 0; index < data.length; index++) {
    data[index] = pixels[index] >= data[index] ? WHITE : (pixels[index] * WHITE) / data[index];
  }
  return { data, width, height };
}
