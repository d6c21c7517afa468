import { getCharacterConfidences } from "../text/legibility.js";
import { describeCharacters, getEditCost } from "./editCost.js";
import { coversRange, findWords } from "./words.js";

// Limits on the edit cost, for each character of the listed word.
const MAX_COST_PER_CHARACTER = 0.41;
const MAX_PART_COST_PER_CHARACTER = 0.25;
const MAX_CERTAIN_COST_PER_CHARACTER = 0.2;
// A match is ambiguous unless the second best costs this much more.
const MIN_COST_MARGIN = 0.2;

const MIN_RUN_LENGTH = 2;
const MAX_RUN_LENGTH = 30;
const MIN_PART_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 2;
// Half of a two-character word cannot choose between 水筒 and 水着.
const MIN_AMBIGUOUS_WORD_LENGTH = 3;
// Digits, brackets and separators stay as read; the runs between them are corrected one by one.
const RUN = /[^\d()・、 ]+/g;

/**
 * Tells whether a third of the word's characters are in `text`: a quick test before getEditCost.
 */
function sharesCharacters(text, word) {
  let sharedCount = 0;
  for (const character of word) if (text.includes(character)) sharedCount++;
  return sharedCount >= word.length / 3;
}

/** Returns the closest listed word as `{ word, cost, isAmbiguous }`, or null when none is close. */
function findClosestWord(characters, candidates, maxCostPerCharacter) {
  const [best, secondBest] = candidates
    .filter((word) => Math.abs(word.length - characters.length) <= MAX_LENGTH_DIFFERENCE)
    .map((word) => ({ word, cost: getEditCost(characters, word) }))
    .filter(({ word, cost }) => cost <= word.length * maxCostPerCharacter)
    .sort((a, b) => a.cost - b.cost);
  if (!best) return null;
  const isAmbiguous = secondBest !== undefined && secondBest.cost - best.cost < MIN_COST_MARGIN;
  return { ...best, isAmbiguous };
}

/** Corrects a listed word that ends or starts a longer text, such as 始業式 in 学期始菜式. */
function correctPart(text, characters, candidates, words) {
  const listedWords = findWords(text, words);
  for (let length = text.length - 1; length >= MIN_PART_LENGTH; length--) {
    const sameLengthWords = candidates.filter((word) => word.length === length);
    for (const start of [text.length - length, 0]) {
      const end = start + length;
      if (listedWords.some((listedWord) => coversRange(listedWord, start, end))) continue;
      const part = characters.slice(start, end);
      const match = findClosestWord(part, sameLengthWords, MAX_PART_COST_PER_CHARACTER);
      if (match && !match.isAmbiguous) {
        return { ...match, word: text.slice(0, start) + match.word + text.slice(end) };
      }
    }
  }
  return null;
}

function correctRun(text, confidences, words) {
  if (words.has(text) || text.length < MIN_RUN_LENGTH || text.length > MAX_RUN_LENGTH) return null;
  const characters = describeCharacters(text, confidences);
  const candidates = [...words].filter((word) => sharesCharacters(text, word));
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
    if (!match || (match.isAmbiguous && match.word.length < MIN_AMBIGUOUS_WORD_LENGTH)) return run;
    isGuess ||=
      match.isAmbiguous || match.cost > match.word.length * MAX_CERTAIN_COST_PER_CHARACTER;
    return match.word;
  });
  return { text: correctedText, isGuess };
}
