import { getBoxArea, getOverlapArea, padBox, uniteBoxes } from "./pageBoxes";

// Boxes are in fractions of the upright page.

const MAX_CROP_HEIGHT = 160;
// Enlarging a short line to the full width would only show blurred pixels.
const MAX_PAGE_ZOOM = 3;
const MAX_EXCERPT_HEIGHT = 0.15;
const CONTEXT_HEIGHT = 0.025;
const EDGE_MARGIN = 0.003;
// The boxes of neighbouring lines touch on a slightly tilted photo.
const MIN_CUT_RATIO = 0.1;

function listTouchedLines(box, lineBoxes) {
  return lineBoxes.filter((line) => getOverlapArea(box, line) > MIN_CUT_RATIO * getBoxArea(line));
}

/** Grows `box` until each line is wholly inside it or outside it. */
function includeWholeLines(box, lineBoxes) {
  const touchedLines = listTouchedLines(box, lineBoxes);
  if (touchedLines.length === 0) return box;
  const otherLines = lineBoxes.filter((line) => !touchedLines.includes(line));
  return includeWholeLines(uniteBoxes([box, ...touchedLines]), otherLines);
}

/** Returns the part of the page to show for `sourceBox`: whole lines, with those next to it. */
export function getExcerptBox(sourceBox, lineBoxes) {
  const ownLines = lineBoxes.filter(
    (line) => getOverlapArea(sourceBox, line) > MIN_CUT_RATIO * getBoxArea(sourceBox)
  );
  const ownBox = uniteBoxes([sourceBox, ...ownLines]);
  const contextLines = listTouchedLines(padBox(ownBox, 0, CONTEXT_HEIGHT), lineBoxes);
  const contextBox = includeWholeLines(uniteBoxes([ownBox, ...contextLines]), lineBoxes);
  const box =
    contextBox.height <= MAX_EXCERPT_HEIGHT ? contextBox : includeWholeLines(ownBox, lineBoxes);
  return padBox(box, EDGE_MARGIN, EDGE_MARGIN);
}

/** Scales a page so that `box` fits `frameWidth`. Returns the page's size and the box's, in points. */
export function getCropLayout(box, pageAspectRatio, frameWidth) {
  const width = Math.min(
    frameWidth / box.width,
    (MAX_CROP_HEIGHT / box.height) * pageAspectRatio,
    frameWidth * MAX_PAGE_ZOOM
  );
  const height = width / pageAspectRatio;
  return {
    pageSize: { width, height },
    pageOffset: { left: -box.x * width, top: -box.y * height },
    cropSize: { width: box.width * width, height: box.height * height }
  };
}
