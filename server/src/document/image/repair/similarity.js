import { readFileSync } from "node:fs";

// Each line of the file is a group of characters that OCR mistakes for one another.
const CONFUSABLE_GROUPS = readFileSync(new URL("confusables.txt", import.meta.url), "utf8")
  .trim()
  .split("\n");
const CONFUSABLE_PAIRS = new Set(
  CONFUSABLE_GROUPS.flatMap((group) =>
    [...group].flatMap((first) => [...group].map((second) => first + second))
  )
);
const JAPANESE_WORD = /^[ぁ-ヶー一-龠々]+$/;
const HIRAGANA_WORD = /^[ぁ-ん]+$/;
const MIN_WORD_LENGTH = 2;
// Almost any two hiragana are a word.
const MIN_HIRAGANA_WORD_LENGTH = 3;
const segmenter = new Intl.Segmenter("ja", { granularity: "word" });

const removeVoicingMark = (character) => character.normalize("NFD")[0];

/** Tells whether OCR is known to confuse the characters: プ and ブ, ツ and ッ, 工 and エ. */
export function areConfusable(first, second) {
  const [firstBase, secondBase] = [first, second].map(removeVoicingMark);
  return firstBase === secondBase || CONFUSABLE_PAIRS.has(firstBase + secondBase);
}

/**
 * Tells, for each character, whether it is part of a word in the runtime's general Japanese
 * dictionary. A misread character rarely forms a word with its neighbor.
 */
export function markDictionaryCharacters(text) {
  return [...segmenter.segment(text)].flatMap(({ segment }) => {
    const minLength = HIRAGANA_WORD.test(segment) ? MIN_HIRAGANA_WORD_LENGTH : MIN_WORD_LENGTH;
    const isWord = segment.length >= minLength && JAPANESE_WORD.test(segment);
    return Array(segment.length).fill(isWord);
  });
}

const CONFUSABLE_DIGITS = ["17", "38", "56", "68", "08", "09", "89", "35", "06", "23", "14", "27"];

/** Lists the days that may have been misread as `day`. */
export function listConfusableDays(day) {
  const digits = String(day).split("");
  const replacements = digits.flatMap((digit, index) =>
    CONFUSABLE_DIGITS.filter((pair) => pair.includes(digit)).map((pair) =>
      Number(digits.with(index, pair.replace(digit, "")).join(""))
    )
  );
  // A bullet is often read as a leading digit, and a thin leading 1 is often lost.
  return [...replacements, day < 10 ? day + 10 : day % 10].filter((value) => value > 0);
}
