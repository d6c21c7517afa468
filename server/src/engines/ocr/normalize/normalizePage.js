import { findComponents } from "../image/components.js";
import { warpImage } from "../image/grayImage.js";
import { composeHomographies, createScaling } from "../image/homography.js";
import { decodePage } from "./decodePage.js";
import { estimateInkThreshold } from "./estimateInkThreshold.js";
import { findLevelingWarp } from "./findLevelingWarp.js";
import { createOutlineWarp, findPageOutline } from "./findPageOutline.js";
import { invertDarkBands } from "./invertDarkBands.js";
import { isSideways, turnImage } from "./quarterTurns.js";
import { removeShadow } from "./removeShadow.js";

/**
 * Returns a flat, evenly lit, level `image` of the sheet with horizontal lines of text, turned
 * clockwise by a further `quarterTurnCount`. Its pixels below `inkThreshold` are ink, and
 * `homography` maps them to fractions of the uploaded page.
 */
export async function normalizePage(jpeg, quarterTurnCount = 0) {
  let image = await decodePage(jpeg);
  let homography = createScaling(1 / image.width, 1 / image.height);
  function replaceImage(nextImage, nextToCurrent) {
    image = nextImage;
    homography = composeHomographies(homography, nextToCurrent);
  }
  const applyWarp = (warp) => replaceImage(warpImage(image, warp), warp.homography);

  const outline = findPageOutline(image);
  if (outline) applyWarp(createOutlineWarp(outline));

  image = removeShadow(image);
  const inkThreshold = estimateInkThreshold(image);

  const levelingWarp = findLevelingWarp(image, inkThreshold);
  if (levelingWarp) applyWarp(levelingWarp);

  const sidewaysTurnCount = isSideways(findComponents(image, inkThreshold)) ? 3 : 0;
  const turnCount = (sidewaysTurnCount + quarterTurnCount) % 4;
  if (turnCount > 0) {
    const turned = turnImage(image, turnCount);
    replaceImage(turned.image, turned.homography);
  }

  invertDarkBands(image);
  return { image, inkThreshold, homography };
}
