import { EVENT_WORDS, ITEM_WORDS, LISTED_WORDS, findWords } from "../../../japanese/words.js";
import { ILLEGIBLE_CONFIDENCE, LEGIBLE_CONFIDENCE } from "../../document.js";
import { areConfusable, markDictionaryCharacters } from "./similarity.js";

// Costs of the edits that turn recognized characters into a listed word.
const COST = { confusable: 0.3, duplicate: 0.3, illegible: 0.7, uncertain: 1.25 };
// Limits on the cost, for each character of the word. A word inside other text must be closer.
const MAX_COST = { alone: 0.41, inText: 0.25, certain: 0.2 };
// From this confidence, a character is not even replaced by one that looks the same.
const MAX_CONFUSABLE_CONFIDENCE = 0.95;
// A guessed word is neither legible nor illegible.
const GUESS_CONFIDENCE = 0.6;
const LETTER = /\p{L}/u;
const SHORT_KANA_WORD = /^[ぁ-ん]{2,3}$/;

const WORDS_BY_CHARACTER = new Map();
for (const word of LISTED_WORDS) {
  for (const character of word.slice(0, 2)) {
    WORDS_BY_CHARACTER.set(character, [...(WORDS_BY_CHARACTER.get(character) ?? []), word]);
  }
}

/** Gives each character the cost of discarding it, which is infinite unless it is doubtful. */
function describeCharacters({ text, confidences }) {
  const isInDictionary = markDictionaryCharacters(text);
  return confidences.map((confidence, index) => {
    const value = text[index];
    const isWordPart = isInDictionary[index];
    const isUncertain = !isWordPart && confidence < LEGIBLE_CONFIDENCE && LETTER.test(value);
    const uncertainCost = confidence < ILLEGIBLE_CONFIDENCE ? COST.illegible : COST.uncertain;
    const neighbors = [text[index - 1], text[index + 1]].filter(Boolean);
    const isConfusable = confidence < (isWordPart ? LEGIBLE_CONFIDENCE : MAX_CONFUSABLE_CONFIDENCE);
    return {
      value,
      confidence,
      isWordPart,
      discardCost: isUncertain ? uncertainCost : Infinity,
      isConfusable,
      isDuplicate: isConfusable && neighbors.some((other) => areConfusable(value, other))
    };
  });
}

function getReplacementCost({ value, isConfusable, discardCost }, replacement) {
  if (value === replacement) return 0;
  return isConfusable && areConfusable(value, replacement) ? COST.confusable : discardCost;
}

/** Lists each `{ end, cost }` at which the characters from `index` can be edited into `word`. */
function listAlignments(characters, index, word, budget, cost = 0) {
  if (cost > budget) return [];
  const character = characters[index];
  const alignments = word === "" ? [{ end: index, cost }] : [];
  if (!character) return alignments;
  const advance = (rest, editCost) =>
    listAlignments(characters, index + 1, rest, budget, cost + editCost);
  if (word !== "")
    alignments.push(...advance(word.slice(1), getReplacementCost(character, word[0])));
  if (character.isDuplicate) alignments.push(...advance(word, COST.duplicate));
  else if (word !== "") alignments.push(...advance(word, character.discardCost));
  return alignments;
}

/** Returns the listed word that best explains the characters from `start`, or undefined. */
function findBestWord(characters, start, likelyWords) {
  const isLetter = (index) => LETTER.test(characters[index]?.value ?? "");
  const words = new Set(
    characters.slice(start, start + 2).flatMap(({ value }) => WORDS_BY_CHARACTER.get(value) ?? [])
  );
  const matches = [...words].flatMap((word) =>
    listAlignments(characters, start, word, word.length * MAX_COST.alone)
      .map((alignment) => ({
        ...alignment,
        word,
        isAlone: !isLetter(start - 1) && !isLetter(alignment.end)
      }))
      .filter(
        ({ cost, isAlone }) =>
          cost === 0 ||
          isAlone ||
          (cost <= word.length * MAX_COST.inText && !SHORT_KANA_WORD.test(word))
      )
  );
  const getScore = ({ word, end, cost }) =>
    end - start - 2 * cost + (likelyWords.has(word) ? 0.1 : 0);
  const [best, second] = matches.sort((a, b) => getScore(b) - getScore(a));
  const isAmbiguous = second && second.word !== best.word && getScore(second) === getScore(best);
  return (
    best && { ...best, isGuess: isAmbiguous || best.cost > best.word.length * MAX_COST.certain }
  );
}

/**
 * Corrects doubtful characters against the word lists. A character that a listed word or the
 * dictionary confirms becomes legible, so that extraction needs only the confidences.
 */
export function repairWords(passage) {
  const characters = describeCharacters(passage);
  const listedIndexes = new Set(findWords(passage.text).map(({ index }) => index));
  // Between 水筒 and 水泳, the other words of the line decide.
  const likelyWords = findWords(passage.text, ITEM_WORDS).length > 0 ? ITEM_WORDS : EVENT_WORDS;
  let text = "";
  const confidences = [];
  for (let index = 0; index < characters.length;) {
    const { value, confidence, isWordPart } = characters[index];
    // A character before a listed word is not edited away to reach that word.
    const canStartWord = listedIndexes.has(index) || !listedIndexes.has(index + 1);
    const match =
      canStartWord && LETTER.test(value) && findBestWord(characters, index, likelyWords);
    if (match) {
      text += match.word;
      confidences.push(...Array(match.word.length).fill(match.isGuess ? GUESS_CONFIDENCE : 1));
    } else {
      const isConfirmed = isWordPart && confidence >= ILLEGIBLE_CONFIDENCE;
      text += value;
      confidences.push(isConfirmed ? Math.max(confidence, LEGIBLE_CONFIDENCE) : confidence);
    }
    index = match ? match.end : index + 1;
  }
  return { ...passage, text, confidences };
}
