import { closeImage, createThumbnail, resizeImage, WHITE } from "../raster/grayImage.js";

// In thumbnail pixels: wider than a stroke of body text.
const STROKE_KERNEL_SIZE = 5;
// In pixels of the thumbnail's thumbnail: wider than a banner or a stroke of display type.
const BANNER_KERNEL_SIZE = 11;
// An area darker than this share of its surroundings is ink; a lighter one is shading or shadow.
const MIN_SHADING_RATIO = 0.62;
// No shadow is darker than this share of the brightest paper; a black page is.
const MIN_SHADOW_RATIO = 0.3;

/** Divides by the local paper brightness, so that shadow, tint and shaded cells become white. */
export function removeShadow(image) {
  const thumbnail = createThumbnail(image);
  const paper = closeImage(thumbnail, STROKE_KERNEL_SIZE);
  const surroundings = resizeImage(closeImage(createThumbnail(paper), BANNER_KERNEL_SIZE), paper);
  const darkestShadow = MIN_SHADOW_RATIO * surroundings.data.reduce((a, b) => Math.max(a, b));
  surroundings.data.forEach((surroundingLevel, index) => {
    const level = Math.max(surroundingLevel, darkestShadow);
    if (thumbnail.data[index] < level * MIN_SHADING_RATIO) paper.data[index] = level;
  });

  const result = resizeImage(paper, image);
  const { data } = result;
  const pixels = image.data;
  for (let index = 0; index < data.length; index++) {
    data[index] = Math.min(WHITE, ((pixels[index] * WHITE) / (data[index] + 1)) | 0);
  }
  return result;
}
