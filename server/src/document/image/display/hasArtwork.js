import { countMatches } from "../../../collections.js";
import {
  closeImage,
  createThumbnail,
  cropImage,
  dilateImage,
  erodeImage
} from "../raster/grayImage.js";

// In thumbnail pixels. Closing removes body text and rules.
const STROKE_KERNEL_SIZE = 4;
const EDGE_KERNEL_SIZE = 2;
const MARGIN_SHARE = 0.05;
const MIN_EDGE_CONTRAST = 60;
// Dense rows of text leave a few hundred.
const MIN_EDGE_PIXEL_COUNT = 700;

/** The desk shows beside the curved edges of a cropped sheet. */
function cropMargin(image) {
  const [x, y] = [image.width, image.height].map((side) => Math.floor(MARGIN_SHARE * side));
  return cropImage(image, { left: x, top: y, right: image.width - x, bottom: image.height - y });
}

/** Tells whether a sheet has filled shapes, pictures or heavy type. A shadow has no sharp edge. */
export function hasArtwork(image) {
  const shapes = cropMargin(closeImage(createThumbnail(image), STROKE_KERNEL_SIZE));
  const darkest = erodeImage(shapes, EDGE_KERNEL_SIZE).data;
  const lightest = dilateImage(shapes, EDGE_KERNEL_SIZE).data;
  const isEdge = (level, index) => level - darkest[index] >= MIN_EDGE_CONTRAST;
  return countMatches(lightest, isEdge) >= MIN_EDGE_PIXEL_COUNT;
}
