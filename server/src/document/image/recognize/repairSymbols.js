import { findMaximum, splitSequence } from "../../../collections.js";

// Positions and distances are in text heights.
const MIN_DISTANCES_BY_WIDE_SYMBOL_COUNT = [0.2, 0.33, 0.45];
// Two readings of one character share its probability, so neither is this certain.
const MAX_DOUBLED_CONFIDENCE = 0.9;
const MAX_SEPARATOR_DISTANCE = 0.2;
const SLASH_MISREADING = /[17]|[^\d\p{Script=Han}]/u;
const DOT_MISREADING = /\p{P}/u;
const SEPARATOR_CONFIDENCE = 0.9;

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

function restoreSeparator(symbols, { text, x }) {
  const isNear = (symbol, distance) => Math.abs(symbol.x - x) < distance;
  if (symbols.some((symbol) => symbol.text === text && isNear(symbol, 1))) return symbols;

  const misreading = text === "/" ? SLASH_MISREADING : DOT_MISREADING;
  const others = symbols.filter(
    (symbol) => !(isNear(symbol, MAX_SEPARATOR_DISTANCE) && misreading.test(symbol.text))
  );
  const before = others.filter((symbol) => symbol.x < x);
  const after = others.slice(before.length);
  const isBetweenDigits = /\d$/.test(before.at(-1)?.text) && /^\d/.test(after[0]?.text);
  return isBetweenDigits
    ? [...before, { text, x, confidence: SEPARATOR_CONFIDENCE }, ...after]
    : symbols;
}

/** Restores each separator that is printed between digits but was dropped or misread. */
export function restoreSeparators(symbols, separators) {
  return separators.reduce(restoreSeparator, symbols);
}
