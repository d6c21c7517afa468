import {
  ILLEGIBLE_CONFIDENCE,
  LEGIBLE_CONFIDENCE,
  getCharacterConfidences
} from "../text/legibility.js";
import { areConfusable, markDictionaryCharacters } from "./similarity.js";
import { findWords } from "./words.js";

// Edit costs. A character that is legible, or part of a dictionary word, can only be exchanged
// for a lookalike, so a correctly read word that is not listed stays as it is.
const COST = { lookalike: 0.3, duplicate: 0.3, illegible: 0.7, doubtful: 1, missing: 1.1 };
const MAX_COST_PER_CHARACTER = 0.41;
const MAX_PART_COST_PER_CHARACTER = 0.25;
const MAX_SURE_COST_PER_CHARACTER = 0.2;
const MIN_COST_MARGIN = 0.2;

const MIN_PART_LENGTH = 3;
const MAX_RUN_LENGTH = 30;
// The recognizer tends to insert these beside a character that it finds difficult.
const PHANTOM_CHARACTERS = "和人";
// Digits, brackets and separators stay as read; the runs between them are corrected one by one.
const RUN = /[^\d()・、 ]+/g;

function createCharacters(text, confidences) {
  const isInDictionary = markDictionaryCharacters(text);
  return text.split("").map((value, index) => {
    const confidence = confidences[index];
    const neighbors = [text[index - 1], text[index + 1]].filter(Boolean);
    const isPhantom = neighbors.length === 2 && PHANTOM_CHARACTERS.includes(value);
    const isDuplicate = isPhantom || neighbors.some((other) => areConfusable(value, other));
    const isDoubtful = !isInDictionary[index] && confidence < LEGIBLE_CONFIDENCE;
    const isRealWord =
      isInDictionary[index] && /[一-龠]/.test(value) && confidence >= LEGIBLE_CONFIDENCE;
    return { value, isDuplicate, isDoubtful, isRealWord, confidence };
  });
}

function getDiscardCost({ isDoubtful, confidence }) {
  if (!isDoubtful) return Infinity;
  return confidence < ILLEGIBLE_CONFIDENCE ? COST.illegible : COST.doubtful;
}

function getReplacementCost(character, replacement) {
  if (character.value === replacement) return 0;
  const isLookalike = !character.isRealWord && areConfusable(character.value, replacement);
  return isLookalike ? COST.lookalike : getDiscardCost(character);
}

const getDeletionCost = (character) =>
  character.isDuplicate ? COST.duplicate : getDiscardCost(character);

/** Returns the weighted edit distance. A character can be missing only beside a doubtful one. */
function getEditCost(characters, word) {
  const getInsertionCost = (index) =>
    characters[index - 1]?.isDoubtful && characters[index]?.isDoubtful !== false
      ? COST.missing
      : Infinity;
  let costs = [0];
  for (let column = 1; column <= word.length; column++)
    costs.push(costs.at(-1) + getInsertionCost(0));
  characters.forEach((character, index) => {
    const nextCosts = [costs[0] + getDeletionCost(character)];
    for (let column = 1; column <= word.length; column++) {
      nextCosts[column] = Math.min(
        costs[column - 1] + getReplacementCost(character, word[column - 1]),
        costs[column] + getDeletionCost(character),
        nextCosts[column - 1] + getInsertionCost(index + 1)
      );
    }
    costs = nextCosts;
  });
  return costs.at(-1);
}

function countSharedCharacters(text, word) {
  let count = 0;
  for (const character of word) if (text.includes(character)) count++;
  return count;
}

/** Returns the closest listed word as `{ word, cost, isAmbiguous }`, or null when none is close. */
function findClosestWord(characters, candidates, maxCostPerCharacter) {
  const [best, runnerUp] = candidates
    .filter((word) => Math.abs(word.length - characters.length) <= 2)
    .map((word) => ({ word, cost: getEditCost(characters, word) }))
    .filter(({ word, cost }) => cost <= word.length * maxCostPerCharacter)
    .sort((a, b) => a.cost - b.cost);
  return best ? { ...best, isAmbiguous: runnerUp?.cost - best.cost < MIN_COST_MARGIN } : null;
}

/** Corrects a listed word that ends or starts a longer text, such as 始業式 in 学期始菜式. */
function correctPart(text, characters, candidates, words) {
  const listedWords = findWords(text, words);
  for (let length = text.length - 1; length >= MIN_PART_LENGTH; length--) {
    for (const start of [text.length - length, 0]) {
      const isListed = listedWords.some(
        ({ word, index }) => index <= start && index + word.length >= start + length
      );
      const sameLength = isListed ? [] : candidates.filter((word) => word.length === length);
      const match = findClosestWord(
        characters.slice(start, start + length),
        sameLength,
        MAX_PART_COST_PER_CHARACTER
      );
      if (match && !match.isAmbiguous) {
        return { ...match, word: text.slice(0, start) + match.word + text.slice(start + length) };
      }
    }
  }
  return null;
}

function correctRun(text, confidences, words) {
  if (words.has(text) || text.length < 2 || text.length > MAX_RUN_LENGTH) return null;
  const characters = createCharacters(text, confidences);
  const candidates = [...words].filter(
    (word) => countSharedCharacters(text, word) * 3 >= word.length
  );
  return (
    findClosestWord(characters, candidates, MAX_COST_PER_CHARACTER) ??
    correctPart(text, characters, candidates, words)
  );
}

/**
 * Repairs OCR errors in `text` against a word list, given the `passage` that it was read from.
 * `isGuess` is true when the repair replaced much of a word, or another word fitted as well.
 */
export function correctText(text, passage, words) {
  const confidences = getCharacterConfidences(text, passage);
  let isGuess = false;
  const correctedText = text.replace(RUN, (run, index) => {
    const match = correctRun(run, confidences.slice(index, index + run.length), words);
    // Half of a two-character word cannot choose between 水筒 and 水着.
    if (!match || (match.isAmbiguous && match.word.length <= 2)) return run;
    isGuess ||= match.isAmbiguous || match.cost > match.word.length * MAX_SURE_COST_PER_CHARACTER;
    return match.word;
  });
  return { text: correctedText, isGuess };
}
