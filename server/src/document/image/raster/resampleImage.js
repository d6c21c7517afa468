import { createWhiteImage } from "./grayImage.js";
import { transformPoint } from "./homography.js";

// The mapping is evaluated at the corners of square tiles and interpolated inside them, which is
// several times faster than OpenCV's warps in WebAssembly.
const TILE_SIZE = 32;
// Coordinates are fixed-point numbers.
const FRACTION_BITS = 16;
const WEIGHT_BITS = 8;
const WEIGHT_MASK = 2 ** WEIGHT_BITS - 1;

const interpolate = (start, end, fraction) => start + (end - start) * fraction;
const convertToFixedPoint = (value) => (value * 2 ** FRACTION_BITS) | 0;

/** Fills `length` pixels of `output` from a straight path through `image`, bilinearly. */
function samplePath({ data, width, height }, output, outputOffset, length, path) {
  let { x, y } = path;
  const { stepX, stepY } = path;
  for (let index = 0; index < length; index++, x += stepX, y += stepY) {
    const column = x >> FRACTION_BITS;
    const row = y >> FRACTION_BITS;
    if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) continue;
    const weightX = (x >> (FRACTION_BITS - WEIGHT_BITS)) & WEIGHT_MASK;
    const weightY = (y >> (FRACTION_BITS - WEIGHT_BITS)) & WEIGHT_MASK;
    const offset = row * width + column;
    const below = offset + width;
    const upper = (data[offset] << WEIGHT_BITS) + (data[offset + 1] - data[offset]) * weightX;
    const lower = (data[below] << WEIGHT_BITS) + (data[below + 1] - data[below]) * weightX;
    output[outputOffset + index] =
      ((upper << WEIGHT_BITS) + (lower - upper) * weightY) >> (2 * WEIGHT_BITS);
  }
}

/** Returns the `width` × `height` image whose pixel p is the pixel `mapPoint(p)` of `image`. */
export function resampleImage(image, { width, height }, mapPoint) {
  const result = createWhiteImage(width, height);
  const mapCorners = (y) =>
    Array.from({ length: Math.ceil(width / TILE_SIZE) + 1 }, (_, index) =>
      mapPoint({ x: index * TILE_SIZE, y })
    );
  let lowerCorners = mapCorners(0);
  for (let top = 0; top < height; top += TILE_SIZE) {
    const upperCorners = lowerCorners;
    lowerCorners = mapCorners(top + TILE_SIZE);
    for (let y = top; y < Math.min(height, top + TILE_SIZE); y++) {
      const fraction = (y - top) / TILE_SIZE;
      const [xs, ys] = ["x", "y"].map((axis) =>
        upperCorners.map((corner, index) =>
          convertToFixedPoint(interpolate(corner[axis], lowerCorners[index][axis], fraction))
        )
      );
      for (let index = 0, left = 0; left < width; index++, left += TILE_SIZE) {
        samplePath(image, result.data, y * width + left, Math.min(TILE_SIZE, width - left), {
          x: xs[index],
          y: ys[index],
          stepX: ((xs[index + 1] - xs[index]) / TILE_SIZE) | 0,
          stepY: ((ys[index + 1] - ys[index]) / TILE_SIZE) | 0
        });
      }
    }
  }
  return result;
}

export function warpImage(image, { homography, ...size }) {
  return resampleImage(image, size, (point) => transformPoint(homography, point));
}
