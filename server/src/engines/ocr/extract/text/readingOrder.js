import { getBottom, getMedian, getRight } from "./boxes.js";

/** Splits blocks wherever no block covers the axis, in order along that axis. */
function splitAtGaps(blocks, getStart, getEnd, minGap) {
  const groups = [];
  let coveredEnd = -Infinity;
  for (const block of blocks.toSorted((a, b) => getStart(a.box) - getStart(b.box))) {
    if (getStart(block.box) - coveredEnd >= minGap) groups.push([]);
    groups.at(-1).push(block);
    coveredEnd = Math.max(coveredEnd, getEnd(block.box));
  }
  return groups;
}

const splitColumns = (blocks, minGap) => splitAtGaps(blocks, (box) => box.x, getRight, minGap);

// Boxes of tightly set lines touch, so a band ends a little above the bottom of its boxes.
const splitBands = (blocks, tolerance) =>
  splitAtGaps(blocks, (box) => box.y, getBottom, -tolerance);

/** Joins consecutive bands that share a gutter, so that two columns are not read across. */
function joinBandsWithGutter(bands, minGap) {
  const hasGutter = (blocks) => splitColumns(blocks, minGap).length > 1;
  const regions = [];
  for (const band of bands) {
    let region = band;
    while (regions.length > 0 && hasGutter([...regions.at(-1), ...region])) {
      region = [...regions.pop(), ...region];
    }
    regions.push(region);
  }
  return regions;
}

function sortRegion(blocks, lineHeight) {
  const minGap = lineHeight / 2;
  const columns = splitColumns(blocks, minGap);
  if (columns.length > 1) return columns.flatMap((column) => sortRegion(column, lineHeight));
  const regions = joinBandsWithGutter(splitBands(blocks, lineHeight / 4), minGap);
  if (regions.length > 1) return regions.flatMap((region) => sortRegion(region, lineHeight));
  return blocks.toSorted((a, b) => a.box.y - b.box.y);
}

/** Sorts anything with a `box` into reading order by recursive XY cuts. */
export function sortInReadingOrder(blocks) {
  if (blocks.length === 0) return [];
  return sortRegion(
    blocks,
    getMedian(blocks.map((block) => block.lines?.[0].box.height ?? 0)) || 1
  );
}
