import { calculateSum } from "../../../collections.js";
import { areHomoglyphs } from "../glyphs/homoglyphs.js";
import { MAX_CONFIDENCE } from "../glyphs/matchPhrase.js";

// Tesseract is confident of many characters that it misreads.
const TESSERACT_WEIGHT = 0.75;
// Below this, after weighting, Tesseract is wrong more often than even a doubtful match.
const MIN_READ_SCORE = 0.33;
// Reading nothing counts as this confidence. Tesseract both drops and invents characters.
const OMISSION_CONFIDENCES = { matched: 0.8, read: 0.4 };
// Taking the better of two readings would otherwise overstate the confidence.
const DISAGREEMENT_PENALTY = 0.85;
// Tesseract's model has none of these, and reads each as other characters.
const MARK = /[●○□~♪]/;
const MIN_MARK_CONFIDENCE = 0.25;
// Pixels. Tesseract places a kanji up to a character late.
const MAX_OFFSET = 32;

const areSame = (a, b) => areHomoglyphs(a.text, b.text) && Math.abs(a.x - b.x) < MAX_OFFSET;
const isMark = ({ text, confidence }) => MARK.test(text) && confidence >= MIN_MARK_CONFIDENCE;
const getMeanConfidence = (symbols) =>
  calculateSum(symbols, ({ confidence }) => confidence) / symbols.length;

/** Returns the index pairs of a longest common subsequence. */
function alignSymbols(first, second) {
  const lengths = Array.from(
    { length: first.length + 1 },
    () => new Uint16Array(second.length + 1)
  );
  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row][column] = areSame(first[row], second[column])
        ? lengths[row + 1][column + 1] + 1
        : Math.max(lengths[row + 1][column], lengths[row][column + 1]);
    }
  }
  const pairs = [];
  for (let row = 0, column = 0; lengths[row][column] > 0;) {
    if (areSame(first[row], second[column])) pairs.push([row++, column++]);
    else if (lengths[row + 1][column] >= lengths[row][column + 1]) row++;
    else column++;
  }
  return pairs;
}

function chooseStretch(matched, read) {
  const matchedScore =
    matched.length > 0 ? getMeanConfidence(matched) : OMISSION_CONFIDENCES.matched;
  const readScore =
    read.length > 0 ? TESSERACT_WEIGHT * getMeanConfidence(read) : OMISSION_CONFIDENCES.read;
  const isGuess = read.length > 0 && readScore < MIN_READ_SCORE;
  const keepsMatch = matchedScore >= readScore || isGuess || matched.some(isMark);
  return (keepsMatch ? matched : read).map((symbol) => ({
    ...symbol,
    confidence: symbol.confidence * DISAGREEMENT_PENALTY
  }));
}

/**
 * Merges the symbols that the glyph matcher `matched` with those that Tesseract `read`. Where they
 * agree the confidence rises, and in each stretch between, the more confident one wins.
 */
export function mergeReadings(matched, read) {
  const symbols = [];
  let [matchedStart, readStart] = [0, 0];
  for (const [matchedIndex, readIndex] of alignSymbols(matched, read)) {
    const doubt = (1 - matched[matchedIndex].confidence) * (1 - read[readIndex].confidence);
    symbols.push(
      ...chooseStretch(matched.slice(matchedStart, matchedIndex), read.slice(readStart, readIndex)),
      { ...matched[matchedIndex], confidence: Math.min(MAX_CONFIDENCE, 1 - doubt) }
    );
    [matchedStart, readStart] = [matchedIndex + 1, readIndex + 1];
  }
  return [...symbols, ...chooseStretch(matched.slice(matchedStart), read.slice(readStart))];
}
