import { WHITE } from "../raster/grayImage.js";

// From the darkest pixel to white. A gap in an outline would join its fill to the ground.
const OUTLINE_LEVEL = 0.6;
// From the outside in, the regions repeat: ground, outline, fill, and the outline of a hole.
const REGION_CYCLE = 4;
const FILL_DEPTH = 2;

/** Returns, for each pixel, the least number of light and dark regions between it and the top row. */
function measureDepths({ data, width }, threshold) {
  const depths = new Int32Array(data.length).fill(-1);
  let seeds = Array.from({ length: width }, (_, x) => x);
  for (let depth = 0; seeds.length > 0; depth++) {
    const [stack, nextSeeds] = [seeds, []];
    while (stack.length > 0) {
      const offset = stack.pop();
      if (depths[offset] !== -1) continue;
      const isInRegion = data[offset] < threshold === (depth % 2 === 1);
      if (isInRegion) {
        depths[offset] = depth;
        stack.push(offset - 1, offset + 1, offset - width, offset + width);
      } else nextSeeds.push(offset);
    }
    seeds = nextSeeds;
  }
  return depths;
}

/** Returns the insides of outlined characters as solid ink, without their outlines. */
export function fillOutlines(image) {
  const darkest = image.data.reduce((a, b) => Math.min(a, b));
  const depths = measureDepths(image, darkest + OUTLINE_LEVEL * (WHITE - darkest));
  const data = Uint8Array.from(depths, (depth) =>
    depth % REGION_CYCLE === FILL_DEPTH ? 0 : WHITE
  );
  return { ...image, data };
}
