import { calculateMedian, calculateSum } from "../../collections.js";
import { getBottom, getRight } from "./boxes.js";

// A band is a horizontal strip of blocks, and a gutter is the vertical gap between two columns.

// How many lines one column may start above the column beside it.
const MAX_LEADING_BAND_COUNT = 8;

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

// Boxes of tightly set lines touch, so a band ends a little above the bottom of its boxes.
const splitBands = (blocks, tolerance) =>
  splitAtGaps(blocks, (box) => box.y, getBottom, -tolerance);

/** Blocks that never share a band are an indented outline, and not columns. */
function splitColumns(blocks, minGap) {
  const columns = splitAtGaps(blocks, (box) => box.x, getRight, minGap);
  if (columns.length === 1) return columns;
  const countBands = (group) => splitBands(group, 0).length;
  const columnBandCount = calculateSum(columns, countBands);
  return columnBandCount > countBands(blocks) ? columns : [blocks];
}

/**
 * Returns the `start` and `end` of the run of bands that a gutter divides best: the one with the
 * most blocks outside its largest column. A gap in a masthead is a gutter too, but a short one.
 */
function findColumnBands(bands, minGap) {
  let best = null;
  for (let start = 0; start < bands.length; start++) {
    let hadGutter = false;
    for (let end = start + 1; end <= bands.length; end++) {
      const blocks = bands.slice(start, end).flat();
      const sizes = splitColumns(blocks, minGap).map((column) => column.length);
      const score = blocks.length - Math.max(...sizes);
      if (score === 0 && (hadGutter || end - start > MAX_LEADING_BAND_COUNT)) break;
      hadGutter = score > 0;
      const extendsBest = start === best?.start && score === best.score;
      if (score > (best?.score ?? 0) || extendsBest) best = { start, end, score };
    }
  }
  return best;
}

function sortRegion(blocks, lineHeight) {
  if (blocks.length <= 1) return blocks;
  const minGap = lineHeight / 2;
  const columns = splitColumns(blocks, minGap);
  if (columns.length > 1) return columns.flatMap((column) => sortRegion(column, lineHeight));
  const bands = splitBands(blocks, lineHeight / 4);
  const run = findColumnBands(bands, minGap);
  if (!run) return blocks.toSorted((a, b) => a.box.y - b.box.y);
  // Lines above the first column stay with the text before them, which they may continue.
  const [firstColumn] = splitColumns(bands.slice(run.start, run.end).flat(), minGap);
  const start = bands.findIndex(
    (band, index) => index >= run.start && band.some((block) => !firstColumn.includes(block))
  );
  const regions = [bands.slice(0, start), bands.slice(start, run.end), bands.slice(run.end)];
  return regions.flatMap((region) => sortRegion(region.flat(), lineHeight));
}

/** Sorts blocks into reading order by recursive XY cuts. */
export function sortInReadingOrder(blocks) {
  const lineHeights = blocks.map((block) => block.lineHeight ?? 0);
  // Where most blocks are tables the median is 0, and a gap must still be positive.
  return sortRegion(blocks, calculateMedian(lineHeights) || 1);
}
