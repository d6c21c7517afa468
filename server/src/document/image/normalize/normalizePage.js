import { findComponents } from "../raster/components.js";
import { warpImage } from "../raster/grayImage.js";
import { composeHomographies, createScaling } from "../raster/homography.js";
import { decodePage } from "./decodePage.js";
import { estimateInkThreshold } from "./estimateInkThreshold.js";
import { findLevelingWarp } from "./findLevelingWarp.js";
import { createOutlineWarp, findPageOutline } from "./findPageOutline.js";
import { invertDarkBands } from "./invertDarkBands.js";
import { isSideways, turnImage } from "./quarterTurns.js";
import { removeShadow } from "./removeShadow.js";

/** Turns a decoded page clockwise, then removes its background, shadow, skew and perspective. */
function flattenPage(decodedImage, quarterTurnCount) {
  let image = decodedImage;
  let homography = createScaling(1 / image.width, 1 / image.height);
  function replaceImage(nextImage, nextToCurrent) {
    image = nextImage;
    homography = composeHomographies(homography, nextToCurrent);
  }
  const applyWarp = (warp) => replaceImage(warpImage(image, warp), warp.homography);

  if (quarterTurnCount > 0) {
    const turned = turnImage(image, quarterTurnCount);
    replaceImage(turned.image, turned.homography);
  }

  const outline = findPageOutline(image);
  if (outline) applyWarp(createOutlineWarp(outline));

  image = removeShadow(image);
  const inkThreshold = estimateInkThreshold(image);

  const levelingWarp = findLevelingWarp(image, inkThreshold);
  if (levelingWarp) applyWarp(levelingWarp);

  return { image, inkThreshold, homography };
}

/**
 * Returns a flat, evenly lit, level `image` of the sheet with horizontal lines of text, turned
 * clockwise by a further `quarterTurnCount`. Its pixels below `inkThreshold` are ink, and
 * `homography` maps them to fractions of the uploaded page.
 */
export async function normalizePage(jpeg, quarterTurnCount = 0) {
  const decodedImage = await decodePage(jpeg);
  const unturnedPage = flattenPage(decodedImage, 0);
  const components = findComponents(unturnedPage.image, unturnedPage.inkThreshold);
  const sidewaysTurnCount = isSideways(components) ? 3 : 0;
  const turnCount = (sidewaysTurnCount + quarterTurnCount) % 4;

  // Flattening samples pixels from the top left, so its result depends on the orientation. Turning
  // the decoded image, and not the flat one, gives every orientation the upright page's pixels.
  const page = turnCount === 0 ? unturnedPage : flattenPage(decodedImage, turnCount);
  invertDarkBands(page.image);
  return { ...page, quarterTurnCount: turnCount };
}
