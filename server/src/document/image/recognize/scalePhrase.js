import { calculateQuantile } from "../../../collections.js";
import { WHITE } from "../raster/grayImage.js";
import { cv, filterImage } from "../raster/opencv.js";

// Pixels. Time is proportional to the height, and accuracy falls quickly below this one.
export const TEXT_HEIGHT = 27;
/** The gray level under which a pixel of a cropped phrase is ink. */
export const PHRASE_INK_THRESHOLD = 170;
export const SIDE_PADDING = 2;
// Tesseract scales any line to this height; giving it that size avoids a second resampling.
const NETWORK_INPUT_HEIGHT = 48;
const MIN_CUBIC_SCALE = 0.8;
const SHARPEN_SIGMA = 1.2;
const SHARPEN_AMOUNT = 1;
const PAPER_LEVEL = 245;
const INK_QUANTILE = 0.25;
const MIN_CONTRAST = 40;

/** The darkest pixel would leave most strokes of a grainy scan gray. */
function measureInkLevel(matrix) {
  const maxInkLevel = (cv.minMaxLoc(matrix).minVal + WHITE) / 2;
  return calculateQuantile(
    matrix.data.filter((level) => level <= maxInkLevel),
    INK_QUANTILE
  );
}

/** Returns a phrase's `image` as the network's input: scaled, sharpened and at full contrast. */
export function scalePhrase(image, scaleX, scaleY) {
  const width = Math.ceil(image.width * scaleX);
  const height = Math.min(NETWORK_INPUT_HEIGHT, Math.round(image.height * scaleY));
  return filterImage(image, (source, destination, track) => {
    const scaled = track(new cv.Mat());
    const interpolation = scaleY < MIN_CUBIC_SCALE ? cv.INTER_AREA : cv.INTER_CUBIC;
    cv.resize(source, scaled, new cv.Size(width, height), 0, 0, interpolation);

    const blurred = track(new cv.Mat());
    cv.GaussianBlur(scaled, blurred, new cv.Size(0, 0), SHARPEN_SIGMA);
    cv.addWeighted(scaled, 1 + SHARPEN_AMOUNT, blurred, -SHARPEN_AMOUNT, 0, scaled);

    const inkLevel = Math.min(measureInkLevel(scaled), PAPER_LEVEL - MIN_CONTRAST);
    const gain = WHITE / (PAPER_LEVEL - inkLevel);
    scaled.convertTo(scaled, -1, gain, -gain * inkLevel);

    const top = Math.floor((NETWORK_INPUT_HEIGHT - height) / 2);
    const margins = [top, NETWORK_INPUT_HEIGHT - height - top, SIDE_PADDING, SIDE_PADDING];
    cv.copyMakeBorder(scaled, destination, ...margins, cv.BORDER_CONSTANT, new cv.Scalar(WHITE));
  });
}
