import { hasArtwork } from "../display/hasArtwork.js";
import { removeEmphasis } from "../emphasis/removeEmphasis.js";
import { flattenSheet } from "../flatten/flattenSheet.js";
import { createOutlineWarp } from "../outline/createOutlineWarp.js";
import { findSheetOutlines } from "../outline/findSheetOutlines.js";
import { getCenter } from "../outline/polygons.js";
import { findComponents } from "../raster/components.js";
import { clearBorder } from "../raster/grayImage.js";
import { composeHomographies, createScaling, transformPoint } from "../raster/homography.js";
import { warpImage } from "../raster/resampleImage.js";
import { hasScreenProportions } from "../screenshots.js";
import { darkenFaintPrint } from "./darkenFaintPrint.js";
import { decodePage } from "./decodePage.js";
import { estimateInkThreshold } from "./estimateInkThreshold.js";
import { findLevelingWarp } from "./findLevelingWarp.js";
import { invertDarkBands } from "./invertDarkBands.js";
import { isSideways, turnImage } from "./quarterTurns.js";
import { hasDarkGround } from "./removeDarkGround.js";
import { whitenGround } from "./whitenGround.js";

// Pixels. A sliver of desk that is thinner than this would be taken for a rule.
const SLIVER_WIDTH = 12;

/** Orders sheets from the top left of the upload, so that an index holds in every orientation. */
function sortOutlines(outlines, homography) {
  const getPosition = (corners) => {
    const { x, y } = transformPoint(homography, getCenter(corners));
    return x + y;
  };
  return outlines.toSorted((a, b) => getPosition(a) - getPosition(b));
}

/**
 * Turns a decoded page clockwise, crops one sheet, and removes its ground, skew and perspective.
 */
function levelSheet(decodedImage, sheetIndex, quarterTurnCount) {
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

  const outlines = sortOutlines(findSheetOutlines(image), homography);
  const outline = outlines[sheetIndex];
  if (outline) applyWarp(createOutlineWarp(outline));

  const isScreenshot = !outline && (hasScreenProportions(image) || hasDarkGround(image));
  const isIllustrated = hasArtwork(image);
  image = darkenFaintPrint(whitenGround(image));
  if (outline) clearBorder(image, SLIVER_WIDTH);
  const inkThreshold = estimateInkThreshold(image);

  const levelingWarp = findLevelingWarp(image, inkThreshold);
  if (levelingWarp) applyWarp(levelingWarp);

  const components = findComponents(image, inkThreshold);
  const sheetCount = Math.max(1, outlines.length);
  return { image, inkThreshold, homography, components, sheetCount, isScreenshot, isIllustrated };
}

/**
 * Returns a flat, evenly lit `image` of one of the `sheetCount` sheets in a photo, with horizontal
 * lines of text, turned clockwise by a further `quarterTurnCount`. Its pixels below `inkThreshold`
 * are ink, and `mapping` leads from them to the uploaded page (see mapToUploadedPage.js).
 */
export async function normalizePage(jpeg, quarterTurnCount = 0, sheetIndex = 0) {
  const decodedImage = await decodePage(jpeg);
  const unturnedSheet = levelSheet(decodedImage, sheetIndex, 0);
  const sidewaysTurnCount = isSideways(unturnedSheet.components) ? 3 : 0;
  const turnCount = (sidewaysTurnCount + quarterTurnCount) % 4;

  // Leveling samples pixels from the top left, so its result depends on the orientation. Turning
  // the decoded image, and not the level one, gives every orientation the upright page's pixels.
  const sheet = turnCount === 0 ? unturnedSheet : levelSheet(decodedImage, sheetIndex, turnCount);
  const { image, fields, isBent } = flattenSheet(sheet.image, sheet.components);
  const components =
    image === sheet.image ? sheet.components : findComponents(image, sheet.inkThreshold);
  removeEmphasis(image, sheet.inkThreshold, components);
  invertDarkBands(image);
  return {
    image,
    inkThreshold: sheet.inkThreshold,
    mapping: { homography: sheet.homography, ...fields },
    quarterTurnCount: turnCount,
    sheetCount: sheet.sheetCount,
    isScreenshot: sheet.isScreenshot,
    isIllustrated: sheet.isIllustrated,
    isBent
  };
}
