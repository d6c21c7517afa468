const MIN_HEIGHT = 44;
const MAX_HEIGHT = 132;
const MARGIN = 8;
// Enlarging a short line to the full width would only show blurred pixels.
const MAX_PAGE_ZOOM = 3;

/**
 * Positions a page so that `boundingBox` (fractions of the page) is centred in a frame of
 * `frameWidth`. Returns the frame's height and the page's style inside it.
 */
export function getCropLayout(boundingBox, pageAspectRatio, frameWidth) {
  const pageWidth = Math.min(
    (frameWidth - 2 * MARGIN) / boundingBox.width,
    ((MAX_HEIGHT - 2 * MARGIN) / boundingBox.height) * pageAspectRatio,
    frameWidth * MAX_PAGE_ZOOM
  );
  const pageHeight = pageWidth / pageAspectRatio;
  const frameHeight = Math.max(MIN_HEIGHT, boundingBox.height * pageHeight + 2 * MARGIN);
  return {
    frameHeight,
    pageStyle: {
      position: "absolute",
      width: pageWidth,
      height: pageHeight,
      left: frameWidth / 2 - (boundingBox.x + boundingBox.width / 2) * pageWidth,
      top: frameHeight / 2 - (boundingBox.y + boundingBox.height / 2) * pageHeight
    }
  };
}
