import { countMatches } from "../../../collections.js";
import { findComponents } from "../raster/components.js";
import {
  closeImage,
  createThumbnail,
  erodeImage,
  resizeImage,
  WHITE
} from "../raster/grayImage.js";

// In thumbnail pixels: wider than a stroke of body text.
const STROKE_KERNEL_SIZE = 5;
const EDGE_KERNEL_SIZE = 3;
// In pixels of the thumbnail's thumbnail: wider than a banner or a stroke of display type.
const BANNER_KERNEL_SIZE = 11;
// An area darker than this share of its surroundings is ink; a lighter one is shading or shadow.
const MIN_SHADING_RATIO = 0.62;
// No shadow is darker than this share of the brightest paper; a black page is.
const MIN_SHADOW_RATIO = 0.3;
// Skin is partly lighter than MIN_SHADING_RATIO, so its extent is found with this ratio.
const MAX_OBJECT_RATIO = 0.8;
// In thumbnail pixels. Light print leaves many short gaps in the rows of a banner.
const MAX_PRINT_GAP = 12;
const MIN_PRINT_GAP_COUNT = 20;
// Indexed by (white level << 8) | pixel. A lookup is several times faster than a division.
const QUOTIENTS = Uint8Array.from({ length: 2 ** 16 }, (_, index) =>
  Math.min(WHITE, (((index & WHITE) + 1) * WHITE) / ((index >> 8) + 1))
);

function hasLightPrint({ runs }) {
  const isPrintGap = (run, index) =>
    runs[index + 1]?.y === run.y && runs[index + 1].left - run.right <= MAX_PRINT_GAP;
  return countMatches(runs, isPrintGap) >= MIN_PRINT_GAP_COUNT;
}

/** Returns the runs of each dark area that enters from the image's edge: a finger, or the desk. */
function findOccluderRuns(paper, surroundingLevels) {
  const ratios = paper.data.map((level, index) =>
    Math.min(WHITE, (WHITE * level) / surroundingLevels[index])
  );
  const touchesEdge = ({ left, top, right, bottom }) =>
    left === 0 || top === 0 || right === paper.width || bottom === paper.height;
  return findComponents({ ...paper, data: ratios }, MAX_OBJECT_RATIO * WHITE)
    .filter((area) => touchesEdge(area) && !hasLightPrint(area))
    .flatMap(({ runs }) => runs);
}

/** Returns a thumbnail of the level that is to become white at each point. */
function estimateWhiteLevels(image) {
  const thumbnail = createThumbnail(image);
  const closed = closeImage(thumbnail, STROKE_KERNEL_SIZE);
  const surroundings = resizeImage(closeImage(createThumbnail(closed), BANNER_KERNEL_SIZE), closed);
  const darkestShadow = MIN_SHADOW_RATIO * surroundings.data.reduce((a, b) => Math.max(a, b));
  const surroundingLevels = surroundings.data.map((level) => Math.max(level, darkestShadow));
  // At a hard edge, the darker side's level leaves both sides white; their mean would draw a line.
  const paper = erodeImage(closed, EDGE_KERNEL_SIZE);

  const data = paper.data.map((level, index) =>
    thumbnail.data[index] < MIN_SHADING_RATIO * surroundingLevels[index]
      ? surroundingLevels[index]
      : level
  );
  for (const { y, left, right } of findOccluderRuns(paper, surroundingLevels)) {
    for (let index = y * paper.width + left; index < y * paper.width + right; index++) {
      const isDark = paper.data[index] < MIN_SHADING_RATIO * surroundingLevels[index];
      data[index] = isDark ? 0 : paper.data[index];
    }
  }
  return { ...paper, data };
}

/**
 * Divides by the local paper brightness, so that shadow, tint, shading and fingers become white.
 */
export function removeShadow(image) {
  const result = resizeImage(estimateWhiteLevels(image), image);
  const { data } = result;
  const pixels = image.data;
  for (let index = 0; index < data.length; index++) {
    data[index] = QUOTIENTS[(data[index] << 8) | pixels[index]];
  }
  return result;
}
