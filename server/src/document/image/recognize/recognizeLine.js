import { calculateQuantile, calculateSum } from "../../../collections.js";
import { isWide, removeDoubledSymbols, restoreSeparators } from "./repairSymbols.js";
import { scalePhrase, SIDE_PADDING } from "./scalePhrase.js";
import { thinStrokes } from "./thinStrokes.js";

// Pixels. Time is proportional to the height; accuracy falls quickly below the first value.
const FIRST_TEXT_HEIGHT = 27;
const SECOND_TEXT_HEIGHT = 33;
const MIN_ACCEPTED_CONFIDENCE = 0.45;
// Longer phrases are prose, where a second reading costs much and an error rarely matters.
const MAX_REREAD_LENGTH = 20;
const DISAGREEMENT_PENALTY = 0.85;
// In text heights. Spreadsheets condense text to fit a cell.
const MAX_CONDENSED_PITCH = 0.88;
const MIN_CONDENSED_PITCH = 0.6;
// Word processors stretch headings.
const MIN_EXPANDED_PITCH = 1.35;
const MAX_EXPANDED_PITCH = 2;
// Below the median, because each character that the first reading dropped widens a pitch.
const PITCH_QUANTILE = 0.3;

/** Returns the symbols of `phrase`, with `x` in text heights. */
async function readPhrase(phrase, readSymbols, { textHeight, pitch }) {
  const scale = textHeight / phrase.textHeight;
  const symbols = (await readSymbols(scalePhrase(phrase.image, scale / pitch, scale)))
    .filter(({ text }) => text)
    .map((symbol) => ({ ...symbol, x: ((symbol.x - SIDE_PADDING) * pitch) / textHeight }));

  return restoreSeparators(removeDoubledSymbols(symbols, pitch), phrase.separators);
}

/**
 * Returns the width of a character of condensed or expanded text in text heights, and 1 for
 * ordinary text.
 */
function estimatePitch(symbols) {
  const pitches = symbols
    .slice(1)
    .flatMap((symbol, index) =>
      isWide(symbol) && isWide(symbols[index]) ? [symbol.x - symbols[index].x] : []
    );
  const pitch = pitches.length >= 2 ? calculateQuantile(pitches, PITCH_QUANTILE) : 1;
  if (pitch > MIN_EXPANDED_PITCH) return Math.min(MAX_EXPANDED_PITCH, pitch);
  return pitch < MAX_CONDENSED_PITCH ? Math.max(MIN_CONDENSED_PITCH, pitch) : 1;
}

function getMeanConfidence(symbols) {
  return calculateSum(symbols, ({ confidence }) => confidence) / Math.max(1, symbols.length);
}

/** Reads a phrase, and once more at another scale when any of it has a low confidence. */
async function recognizePhrase(phrase, readSymbols) {
  const first = await readPhrase(thinStrokes(phrase), readSymbols, {
    textHeight: FIRST_TEXT_HEIGHT,
    pitch: 1
  });
  const isAccepted =
    first.length > 0 && first.every(({ confidence }) => confidence >= MIN_ACCEPTED_CONFIDENCE);
  if (isAccepted || first.length > MAX_REREAD_LENGTH) return first;

  const second = await readPhrase(phrase, readSymbols, {
    textHeight: SECOND_TEXT_HEIGHT,
    pitch: estimatePitch(first)
  });
  const [better, worse] = [first, second].sort(
    (a, b) => getMeanConfidence(b) - getMeanConfidence(a)
  );
  // Taking the better of two readings would otherwise overstate the confidence.
  return better.map((symbol) =>
    worse.some(({ text }) => text === symbol.text)
      ? symbol
      : { ...symbol, confidence: symbol.confidence * DISAGREEMENT_PENALTY }
  );
}

/** Reads the parts that `cropLine` made. `confidence` is that of the least certain character. */
export async function recognizeLine(parts, readSymbols) {
  const symbols = [];
  for (const part of parts) {
    symbols.push(
      ...(part.image ? await recognizePhrase(part, readSymbols) : [{ ...part, confidence: 1 }])
    );
  }
  const characterConfidences = symbols.flatMap(({ text, confidence }) =>
    Array(text.length).fill(Number(confidence.toFixed(2)))
  );
  return {
    text: symbols.map(({ text }) => text).join(""),
    confidence: Math.min(1, ...characterConfidences),
    characterConfidences
  };
}
