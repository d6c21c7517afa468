import { calculateSum, findMaximum } from "../../../collections.js";

const LUMA_WEIGHTS = [0.3, 0.59, 0.11];
const CHANNELS = [0, 1, 2];
// In bytes: every 101st pixel is compared with the one 3 pixels to its right, about a stroke away.
const SAMPLE_STEP = 101 * CHANNELS.length;
const STROKE_OFFSET = 3 * CHANNELS.length;
const WEIGHT_BIT_COUNT = 4;

/** Returns the covariance matrix of the channels' changes across strokes. */
function measureEdgeCovariances(rgb) {
  const covariances = CHANNELS.map(() => new Float64Array(CHANNELS.length).fill(1));
  for (let offset = 0; offset < rgb.length - SAMPLE_STEP; offset += SAMPLE_STEP) {
    for (let row = 0; row < CHANNELS.length; row++) {
      const change = rgb[offset + row] - rgb[offset + row + STROKE_OFFSET];
      for (let column = 0; column < CHANNELS.length; column++) {
        covariances[row][column] +=
          change * (rgb[offset + column] - rgb[offset + column + STROKE_OFFSET]);
      }
    }
  }
  return covariances;
}

/** Weights each channel by its contrast. One that opposes the strongest would cancel it. */
function chooseWeights(rgb) {
  const covariances = measureEdgeCovariances(rgb);
  const strongest = findMaximum(
    CHANNELS,
    (channel) => LUMA_WEIGHTS[channel] * covariances[channel][channel]
  );
  const weights = CHANNELS.map(
    (channel) => LUMA_WEIGHTS[channel] * Math.max(0, covariances[strongest][channel])
  );
  const scale = 2 ** WEIGHT_BIT_COUNT / calculateSum(weights, Number);
  const [red, , blue] = weights.map((weight) => Math.round(weight * scale));
  return Int32Array.of(red, 2 ** WEIGHT_BIT_COUNT - red - blue, blue);
}

/** Returns the gray levels that best separate print from ground: magenta and green share a luma. */
export function convertToGray(rgb) {
  const [red, green, blue] = chooseWeights(rgb);
  const gray = new Uint8Array(rgb.length / CHANNELS.length);
  const { length } = gray;
  for (let index = 0; index < length; index++) {
    const offset = Math.imul(index, 3);
    const sum =
      Math.imul(red, rgb[offset]) +
      Math.imul(green, rgb[offset + 1]) +
      Math.imul(blue, rgb[offset + 2]);
    gray[index] = sum >> WEIGHT_BIT_COUNT;
  }
  return gray;
}
