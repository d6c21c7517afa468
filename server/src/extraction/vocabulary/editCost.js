import { ILLEGIBLE_CONFIDENCE, LEGIBLE_CONFIDENCE } from "../text/legibility.js";
import { areConfusable, markDictionaryCharacters } from "./similarity.js";

// A character that is legible, or part of a dictionary word, can only be replaced by a confusable
// one, so a correctly read word that is not listed stays as it is.
const COST = { confusable: 0.3, duplicate: 0.3, illegible: 0.7, uncertain: 1, missing: 1.1 };
// The recognizer tends to insert these beside a character that it finds difficult.
const SPURIOUS_CHARACTERS = "和人";
const KANJI = /[一-龠]/;

/** Describes each character of `text` for getEditCost, given the recognizer's `confidences`. */
export function describeCharacters(text, confidences) {
  const isInDictionary = markDictionaryCharacters(text);
  return text.split("").map((value, index) => {
    const confidence = confidences[index];
    const neighbors = [text[index - 1], text[index + 1]].filter(Boolean);
    const isSpurious = neighbors.length === 2 && SPURIOUS_CHARACTERS.includes(value);
    const isDuplicate = isSpurious || neighbors.some((other) => areConfusable(value, other));
    const isUncertain = !isInDictionary[index] && confidence < LEGIBLE_CONFIDENCE;
    const isLegibleKanjiWord =
      isInDictionary[index] && KANJI.test(value) && confidence >= LEGIBLE_CONFIDENCE;
    return { value, isDuplicate, isUncertain, isLegibleKanjiWord, confidence };
  });
}

function getDiscardCost({ isUncertain, confidence }) {
  if (!isUncertain) return Infinity;
  return confidence < ILLEGIBLE_CONFIDENCE ? COST.illegible : COST.uncertain;
}

function getReplacementCost(character, replacement) {
  if (character.value === replacement) return 0;
  const isConfusable = !character.isLegibleKanjiWord && areConfusable(character.value, replacement);
  return isConfusable ? COST.confusable : getDiscardCost(character);
}

const getDeletionCost = (character) =>
  character.isDuplicate ? COST.duplicate : getDiscardCost(character);

/**
 * A character can be missing before `index` only after an uncertain one, and not before a certain
 * one.
 */
function getInsertionCost(characters, index) {
  const isAfterUncertain = index > 0 && characters[index - 1].isUncertain;
  const isBeforeCertain = index < characters.length && !characters[index].isUncertain;
  return isAfterUncertain && !isBeforeCertain ? COST.missing : Infinity;
}

/** Returns the weighted edit distance from `characters` to `word`. */
export function getEditCost(characters, word) {
  // costs[length] is the distance from the characters so far to the word's prefix of that length.
  let costs = [0, ...Array(word.length).fill(Infinity)];
  for (const [index, character] of characters.entries()) {
    const deletionCost = getDeletionCost(character);
    const insertionCost = getInsertionCost(characters, index + 1);
    const nextCosts = [costs[0] + deletionCost];
    for (let length = 1; length <= word.length; length++) {
      nextCosts[length] = Math.min(
        costs[length - 1] + getReplacementCost(character, word[length - 1]),
        costs[length] + deletionCost,
        nextCosts[length - 1] + insertionCost
      );
    }
    costs = nextCosts;
  }
  return costs.at(-1);
}
