import { calculateSum, findMaximum } from "../../collections.js";
import { isHeadingText } from "../../japanese/headings.js";
import { getBottom, getCenterY, getRight, isBeside } from "./boxes.js";
import { isTabStop, joinRowFragments } from "./rows.js";

// A channel is a vertical strip that no block crosses, with blocks on both sides. It is either a
// gutter between two columns, or a tab stop inside the rows of one column.

// In line heights.
const MIN_CHANNEL_WIDTH = 0.5;
const MIN_BAND_GAP = 2;

/** Returns the index after the widest vertical gap between `blocks[start]` and `blocks[end]`. */
function findWidestGap(blocks, start, end) {
  const indexes = Array.from({ length: end - start }, (_, offset) => start + offset + 1);
  return findMaximum(indexes, (index) => blocks[index].box.y - getBottom(blocks[index - 1].box));
}

/**
 * Returns the channel along the left edge of `blocks[index]`: the `start` and `end` of the blocks
 * that it divides, and those on its `left` and `right`. `blocks` are sorted from top to bottom.
 */
function findChannel(blocks, index) {
  const x = blocks[index].box.x - MIN_CHANNEL_WIDTH * (blocks[index].lineHeight ?? 0);
  const isRight = ({ box }) => box.x >= x;
  const crosses = ({ box }) => box.x < x && getRight(box) > x;
  const upperIndex = blocks.findLastIndex((block, other) => other < index && crosses(block));
  const lowerIndex = blocks.findIndex((block, other) => other > index && crosses(block));
  const run = blocks.slice(upperIndex + 1, lowerIndex === -1 ? undefined : lowerIndex);
  const [left, right] = [run.filter((block) => !isRight(block)), run.filter(isRight)];
  const hasNeighbor = (block) =>
    (isRight(block) ? left : right).some(({ box }) => isBeside(box, block.box));
  const first = blocks.indexOf(run.find(hasNeighbor));
  if (first === -1) return null;
  // A line above or below both columns, such as a heading, goes with the text that it is nearer to.
  const last = blocks.indexOf(run.findLast(hasNeighbor));
  const start = upperIndex === -1 ? 0 : findWidestGap(blocks, upperIndex, first);
  const end = lowerIndex === -1 ? blocks.length : findWidestGap(blocks, last, lowerIndex);
  const divided = blocks.slice(start, end);
  return {
    start,
    end,
    left: divided.filter((block) => !isRight(block)),
    right: divided.filter(isRight)
  };
}

/** Lists the channels. Blocks that are aligned along a channel would each find it again. */
function listChannels(blocks) {
  const alignedBlocks = new Set();
  return blocks.flatMap((block, index) => {
    const channel = !alignedBlocks.has(block) && findChannel(blocks, index);
    if (!channel) return [];
    const isAligned = ({ box }) =>
      Math.abs(box.x - block.box.x) <= MIN_CHANNEL_WIDTH * block.lineHeight;
    for (const other of channel.right.filter(isAligned)) alignedBlocks.add(other);
    return channel;
  });
}

const sumHeights = (blocks) => calculateSum(blocks, ({ box }) => box.height);
const measureChannel = ({ left, right }) => Math.min(sumHeights(left), sumHeights(right));

/** Columns end where a wide gap crosses them all, and a heading stands alone below it. */
function findBandStart(blocks) {
  let bottom = Infinity;
  return blocks.findIndex(({ box, lineHeight, text }, index) => {
    const isBelowGap = box.y - bottom > MIN_BAND_GAP * lineHeight;
    bottom = index === 0 ? getBottom(box) : Math.max(bottom, getBottom(box));
    return (
      isBelowGap &&
      isHeadingText(text) &&
      !blocks.slice(index + 1).some((other) => isBeside(box, other.box))
    );
  });
}

/**
 * Sorts fragments of text and tables into reading order, and joins the fragments of each row. The
 * longest gutter divides them into four regions, which are sorted in the same way.
 */
export function sortInReadingOrder(unsortedBlocks) {
  const blocks = unsortedBlocks.toSorted((a, b) => getCenterY(a.box) - getCenterY(b.box));
  const bandStart = findBandStart(blocks);
  if (bandStart !== -1)
    return [blocks.slice(0, bandStart), blocks.slice(bandStart)].flatMap(sortInReadingOrder);
  const gutter = listChannels(blocks)
    .sort((a, b) => measureChannel(b) - measureChannel(a))
    .find((channel) => !isTabStop(channel));
  if (!gutter) return joinRowFragments(blocks);
  const { start, end, left, right } = gutter;
  return [blocks.slice(0, start), left, right, blocks.slice(end)].flatMap(sortInReadingOrder);
}
