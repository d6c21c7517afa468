import { countMatches } from "../../collections.js";
import { markDictionaryCharacters } from "../vocabulary/similarity.js";

// Thresholds on the recognizer's confidence in one character.

/** At or above this, a character is taken as printed and is not overruled. */
export const LEGIBLE_CONFIDENCE = 0.8;
/** Below this, a character is more often wrong than right. */
export const ILLEGIBLE_CONFIDENCE = 0.5;
/** For a character of a date that normalization rewrote: neither legible nor illegible. */
export const REWRITTEN_CHARACTER_CONFIDENCE = 0.5;

// A text that the passage does not contain exactly is located by this many of its characters.
const SEARCH_PREFIX_LENGTH = 3;

/**
 * Returns the recognizer's confidence in each character of `text`, which was derived from the
 * passage. A character that normalization rewrote takes `defaultConfidence`.
 */
export function getCharacterConfidences(text, passage, defaultConfidence = LEGIBLE_CONFIDENCE) {
  const sourceText = passage.lines.map((line) => line.text).join("");
  const confidences = passage.lines.flatMap((line) => line.characterConfidences);
  const prefixIndexes = [text, text.slice(0, SEARCH_PREFIX_LENGTH)].map((prefix) =>
    sourceText.indexOf(prefix)
  );
  let searchIndex = prefixIndexes.find((index) => index !== -1) ?? 0;
  return text.split("").map((character) => {
    const nextIndex = sourceText.indexOf(character, searchIndex);
    const index = nextIndex === -1 ? sourceText.indexOf(character) : nextIndex;
    // A distant match is another occurrence of the character, so the search stays where it is.
    if (index === searchIndex || index === searchIndex + 1) searchIndex = index + 1;
    return confidences[index] ?? defaultConfidence;
  });
}

export function getMinConfidence(text, passage, defaultConfidence) {
  return Math.min(1, ...getCharacterConfidences(text, passage, defaultConfidence));
}

/** Returns the passage's text without the clip art at its ends that was read as characters. */
export function trimIllegibleEnds(passage) {
  const isInDictionary = markDictionaryCharacters(passage.text);
  const areLegible = getCharacterConfidences(passage.text, passage).map(
    (confidence, index) =>
      confidence >= ILLEGIBLE_CONFIDENCE &&
      (isInDictionary[index] || confidence >= LEGIBLE_CONFIDENCE)
  );
  return passage.text.slice(areLegible.indexOf(true), areLegible.lastIndexOf(true) + 1);
}

/** Tells whether at least half of the characters of `text` are illegible. */
export function isIllegible(text, passage) {
  const confidences = getCharacterConfidences(text, passage);
  const illegibleCount = countMatches(
    confidences,
    (confidence) => confidence < ILLEGIBLE_CONFIDENCE
  );
  return illegibleCount >= text.length / 2;
}
