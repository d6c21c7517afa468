import { findComponents } from "../image/components.js";
import { warpImage } from "../image/grayImage.js";
import { composeHomographies, createScaling } from "../image/homography.js";
import { decodePage } from "./decodePage.js";
import { createOutlineWarp, findPageOutline } from "./findPageOutline.js";
import { findLevelingWarp } from "./findLevelingWarp.js";
import { estimateInkThreshold } from "./estimateInkThreshold.js";
import { isSideways, turnImage } from "./quarterTurns.js";
import { removeShadow } from "./removeShadow.js";

/**
 * Returns a flat, evenly lit, level `image` of the sheet with horizontal lines of text, turned by
 * a further `quarterTurnCount`. `homography` maps its pixels to fractions of the uploaded page.
 */
export async function normalizePage(jpeg, quarterTurnCount = 0) {
  let image = await decodePage(jpeg);
  let homography = createScaling(1 / image.width, 1 / image.height);
  function applyWarp(warp) {
    image = warpImage(image, warp);
    homography = composeHomographies(homography, warp.homography);
  }

  const outline = findPageOutline(image);
  if (outline) applyWarp(createOutlineWarp(outline));
  image = removeShadow(image);
  const inkThreshold = estimateInkThreshold(image);
  const levelingWarp = findLevelingWarp(image, inkThreshold);
  if (levelingWarp) applyWarp(levelingWarp);

  const turnCount =
    (quarterTurnCount + (isSideways(findComponents(image, inkThreshold)) ? 3 : 0)) % 4;
  if (turnCount === 0) return { image, inkThreshold, homography };
  const turned = turnImage(image, turnCount);
  return {
    image: turned.image,
    inkThreshold,
    homography: composeHomographies(homography, turned.homography)
  };
}
