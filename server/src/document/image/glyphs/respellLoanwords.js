import { readFileSync } from "node:fs";
import { LISTED_WORDS } from "../../../japanese/words.js";

// In small print the circle of パ and the two strokes of バ have the same pixels.

const B_SOUNDS = "バビブベボ";
const P_SOUNDS = "パピプペポ";
const MAX_WORD_LENGTH = 10;
// Many runs of katakana hold a shorter word by chance.
const MIN_WORD_LENGTH = 3;
const RESPELLED_CONFIDENCE = 0.85;
// The katakana words of the dictionary that have one of the sounds.
const LOANWORDS = new Set(
  readFileSync(new URL("loanwords.txt", import.meta.url), "utf8").split("\n")
);

/** Returns the length of the longest known word that includes `characters[index]`, or 0. */
function measureWordLength(characters, index) {
  for (let length = MAX_WORD_LENGTH; length >= MIN_WORD_LENGTH; length--) {
    const lastStart = Math.min(index, characters.length - length);
    for (let start = Math.max(0, index - length + 1); start <= lastStart; start++) {
      const word = characters.slice(start, start + length).join("");
      if (LOANWORDS.has(word) || LISTED_WORDS.has(word)) return length;
    }
  }
  return 0;
}

/** Gives each of バ to ポ the mark that spells the longer known word. */
export function respellLoanwords(symbols) {
  const characters = symbols.map(({ text }) => text);
  return symbols.map((symbol, index) => {
    const other =
      P_SOUNDS[B_SOUNDS.indexOf(symbol.text)] ?? B_SOUNDS[P_SOUNDS.indexOf(symbol.text)];
    if (!other) return symbol;
    const gain =
      measureWordLength(characters.with(index, other), index) -
      measureWordLength(characters, index);
    if (gain === 0) return symbol;
    return { ...symbol, text: gain > 0 ? other : symbol.text, confidence: RESPELLED_CONFIDENCE };
  });
}
