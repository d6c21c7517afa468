import { findMaximum, splitSequence } from "../image/collections.js";

// Positions and distances are in text heights.
const MIN_DISTANCES_BY_WIDE_SYMBOL_COUNT = [0.2, 0.33, 0.45];
// Two readings of one character share its probability, so neither is this certain.
const MAX_DOUBLED_CONFIDENCE = 0.9;
const MAX_SLASH_DISTANCE = 0.2;
const SLASH_CONFIDENCE = 0.9;

export const isWide = ({ text }) =>
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u.test(text);

/** Tesseract emits both of two likely readings of one character (ぼぽ); keeps the likelier. */
export function removeDoubledSymbols(symbols, pitch) {
  const areDoubled = (a, b) =>
    b.x - a.x < pitch * MIN_DISTANCES_BY_WIDE_SYMBOL_COUNT[[a, b].filter(isWide).length] &&
    Math.max(a.confidence, b.confidence) < MAX_DOUBLED_CONFIDENCE;
  return splitSequence(symbols, (group, next) => !areDoubled(group[0], next)).map((group) =>
    findMaximum(group, ({ confidence }) => confidence)
  );
}

/** Puts "/" where a slash is printed between digits, in place of whatever was read there. */
export function restoreSlashes(symbols, slashPositions) {
  return slashPositions.reduce((current, x) => {
    const before = current.filter((symbol) => symbol.x < x - MAX_SLASH_DISTANCE);
    const after = current.filter((symbol) => symbol.x > x + MAX_SLASH_DISTANCE);
    const isInDate = /\d$/.test(before.at(-1)?.text) && /^\d/.test(after[0]?.text);
    return isInDate
      ? [...before, { text: "/", x, confidence: SLASH_CONFIDENCE }, ...after]
      : current;
  }, symbols);
}
