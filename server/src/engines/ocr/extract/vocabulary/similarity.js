import { readFileSync } from "node:fs";

const CONFUSABLE_GROUPS = readFileSync(new URL("confusables.txt", import.meta.url), "utf8")
  .trim()
  .split("\n");
const CONFUSABLE_PAIRS = new Set(
  CONFUSABLE_GROUPS.flatMap((group) =>
    [...group].flatMap((first) => [...group].map((second) => first + second))
  )
);
const segmenter = new Intl.Segmenter("ja", { granularity: "word" });

const removeVoicingMark = (character) => character.normalize("NFD")[0];

/** Tells whether OCR is known to confuse the characters: プ and ブ, ツ and ッ, 工 and エ. */
export function areConfusable(first, second) {
  const [firstBase, secondBase] = [first, second].map(removeVoicingMark);
  return firstBase === secondBase || CONFUSABLE_PAIRS.has(firstBase + secondBase);
}

/**
 * Tells, for each character, whether it is part of a word in the runtime's general Japanese
 * dictionary. A misread character rarely forms a word with its neighbor. Hiragana counts only in
 * longer words, because almost any two of them are one.
 */
export function markDictionaryCharacters(text) {
  return [...segmenter.segment(text)].flatMap(({ segment }) => {
    const isWord =
      segment.length >= (/^[ぁ-ん]+$/.test(segment) ? 3 : 2) && /^[ぁ-ヶー一-龠々]+$/.test(segment);
    return Array(segment.length).fill(isWord);
  });
}
