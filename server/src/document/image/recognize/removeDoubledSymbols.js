import { findMaximum, splitSequence } from "../../../collections.js";
import { TEXT_HEIGHT } from "./scalePhrase.js";

// In text heights.
const MIN_DISTANCES_BY_WIDE_SYMBOL_COUNT = [0.2, 0.33, 0.45];
// Two readings of one character share its probability, so neither is this certain.
const MAX_DOUBLED_CONFIDENCE = 0.9;

const isWide = ({ text }) => /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u.test(text);

/** Tesseract emits both of two likely readings of one character (ぼぽ); keeps the likelier. */
export function removeDoubledSymbols(symbols) {
  const areDoubled = (a, b) =>
    b.x - a.x < TEXT_HEIGHT * MIN_DISTANCES_BY_WIDE_SYMBOL_COUNT[[a, b].filter(isWide).length] &&
    Math.max(a.confidence, b.confidence) < MAX_DOUBLED_CONFIDENCE;
  return splitSequence(symbols, (group, next) => !areDoubled(group[0], next)).map((group) =>
    findMaximum(group, ({ confidence }) => confidence)
  );
}
