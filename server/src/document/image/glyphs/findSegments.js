import { matchGlyph } from "./matchGlyph.js";

/**
 * A run of pieces that may be one character. `left` and `right` are pixel columns, and `width`
 * includes the gap after it.
 * @typedef {object} Segment
 * @property {number} endIndex The index of the piece after it.
 * @property {number} left
 * @property {number} right
 * @property {number} width
 * @property {{ text: string, distance: number, textureDistance: number }[]} matches
 */

// Pixels of the scaled phrase.
const MIN_FULL_WIDTH = 20;
const MAX_GLYPH_WIDTH = 36;
const CUT_RADIUS = 2;
// Pixels of ink in a column.
const BLANK_INK = 0.3;
const MAX_CUT_INK = 7;
const MIN_CUT_DEPTH = 1;
// As in 州. This also bounds the time spent on a bar code.
const MAX_PIECE_COUNT = 6;
// The parts of a full-width glyph that matches this well are not tried.
const CLEAR_DISTANCE = 1.3;

/** Blur joins neighboring characters, but by less ink than either has. */
function isInkMinimum(columns, x) {
  const { ink } = columns[x];
  return (
    ink < MAX_CUT_INK &&
    columns.slice(x - CUT_RADIUS, x + CUT_RADIUS + 1).every((column) => column.ink >= ink) &&
    columns.slice(x + 1, x + CUT_RADIUS + 2).some((column) => column.ink > ink + MIN_CUT_DEPTH)
  );
}

/** Cuts a phrase at each gap and local minimum of ink. A character is one piece, or several in a row. */
export function findPieces(columns) {
  const pieces = [];
  columns.forEach(({ ink }, x) => {
    if (ink < BLANK_INK) return;
    const piece = pieces.at(-1);
    const isJoined =
      piece?.right === x && (x - piece.left <= CUT_RADIUS || !isInkMinimum(columns, x));
    if (isJoined) piece.right++;
    else pieces.push({ left: x, right: x + 1 });
  });
  return pieces;
}

/** @returns {Segment[]} The segments that start with `pieces[startIndex]`, widest first. */
export function findSegments(columns, pieces, startIndex) {
  const { left } = pieces[startIndex];
  let lastIndex = startIndex;
  const maxIndex = startIndex + MAX_PIECE_COUNT - 1;
  while (lastIndex < maxIndex && pieces[lastIndex + 1]?.right <= left + MAX_GLYPH_WIDTH)
    lastIndex++;

  const segments = [];
  const isClear = ({ matches }) => matches[0].distance < CLEAR_DISTANCE;
  for (let index = lastIndex; index >= startIndex; index--) {
    const { right } = pieces[index];
    if (right - left < MIN_FULL_WIDTH && segments.some(isClear)) break;
    segments.push({
      endIndex: index + 1,
      left,
      right,
      width: (pieces[index + 1]?.left ?? right) - left,
      matches: matchGlyph(columns.slice(Math.max(0, left - 1), right + 1))
    });
  }
  return segments;
}
