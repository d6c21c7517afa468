import { countMatches } from "../../../collections.js";
import { getVerticalGap, getWidth } from "../raster/bounds.js";

// In character sizes. Labels, dates and the fields of a list are shorter than a column of prose.
const MIN_COLUMN_WIDTH = 10;
const MAX_MISALIGNMENT = 0.4;
const MAX_NEIGHBOR_DISTANCE = 5;

const MIN_ALIGNED_PIECE_COUNT = 2;

/**
 * Two columns of prose can be closer than two words of a line. Returns the left edge of each of the
 * `pieces` of text that starts a line of the right column, as the bounds of a vertical rule.
 */
export function findGutters(pieces, characterSize) {
  const longPieces = pieces.filter((piece) => getWidth(piece) >= MIN_COLUMN_WIDTH * characterSize);
  const areAligned = (a, b) =>
    Math.abs(a.left - b.left) <= MAX_MISALIGNMENT * characterSize &&
    getVerticalGap(a, b) <= MAX_NEIGHBOR_DISTANCE * characterSize;
  const hasColumnToLeft = (piece) =>
    longPieces.some((other) => other.right < piece.left && getVerticalGap(other, piece) < 0);
  return pieces
    .filter(hasColumnToLeft)
    .filter(
      (piece) =>
        countMatches(longPieces, (other) => areAligned(piece, other)) >= MIN_ALIGNED_PIECE_COUNT
    )
    .map(({ left, top, bottom }) => ({ left, right: left, top, bottom }));
}
