import { fillOutlines } from "./fillOutlines.js";
import { removeSlant } from "./removeSlant.js";
import { restoreWidth } from "./restoreWidth.js";
import { straightenPhrase } from "./straightenPhrase.js";

// In text heights. One character matches something in any style.
const MIN_LENGTH = 1.4;
// Pixels. Smaller type has no room for an outline.
const MIN_OUTLINED_HEIGHT = 24;
// Warped text matches better than this. Pictures do not, and straightening them takes time.
const MIN_WARPED_CONFIDENCE = 0.3;

/**
 * Returns the phrase as plain type, once for each style that it may have: italic, outlined,
 * expanded or condensed, and warped. `confidence` is the mean of its reading as printed.
 */
export function restylePhrase({ image, textHeight }, confidence) {
  if (image.width < MIN_LENGTH * textHeight) return [];
  const images = [
    removeSlant(image),
    textHeight >= MIN_OUTLINED_HEIGHT && fillOutlines(image),
    restoreWidth(image)
  ];
  return [
    ...images.filter(Boolean).map((restyledImage) => ({ image: restyledImage, textHeight })),
    confidence >= MIN_WARPED_CONFIDENCE && straightenPhrase(image)
  ].filter(Boolean);
}
