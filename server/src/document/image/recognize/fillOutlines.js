import { countMatches } from "../../../collections.js";
import { WHITE } from "../raster/grayImage.js";

// From the darkest pixel to white. A gap in an outline would join its fill to the ground.
const OUTLINE_LEVEL = 0.6;
// From the outside in, the regions repeat: ground, outline, fill, and the outline of a hole.
const REGION_CYCLE = 4;
const FILL_DEPTH = 2;
// Of the area of the outlines. The holes of solid characters are smaller.
const MIN_FILL_RATIO = 0.3;

const isDark = (depth) => depth % 2 === 1;

/** Returns, for each pixel, the least number of light and dark regions between it and the top row. */
function measureDepths({ data, width }, threshold) {
  const depths = new Int32Array(data.length).fill(-1);
  let seeds = Array.from({ length: width }, (_, x) => x);
  for (let depth = 0; seeds.length > 0; depth++) {
    const [stack, nextSeeds] = [seeds, []];
    while (stack.length > 0) {
      const offset = stack.pop();
      if (depths[offset] !== -1) continue;
      const isInk = data[offset] < threshold;
      if (isInk === isDark(depth)) {
        depths[offset] = depth;
        stack.push(offset - 1, offset + 1, offset - width, offset + width);
      } else nextSeeds.push(offset);
    }
    seeds = nextSeeds;
  }
  return depths;
}

/** Returns the insides of outlined characters as solid ink, or null when `image` has few. */
export function fillOutlines(image) {
  const darkest = image.data.reduce((a, b) => Math.min(a, b));
  const depths = measureDepths(image, darkest + OUTLINE_LEVEL * (WHITE - darkest));
  const isFill = (depth) => depth % REGION_CYCLE === FILL_DEPTH;
  if (countMatches(depths, isFill) < MIN_FILL_RATIO * countMatches(depths, isDark)) return null;
  return { ...image, data: new Uint8Array(depths.map((depth) => (isFill(depth) ? 0 : WHITE))) };
}
