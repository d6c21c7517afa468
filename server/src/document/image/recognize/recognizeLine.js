import { createPhraseMatcher } from "../glyphs/matchPhrase.js";
import { respellLoanwords } from "../glyphs/respellLoanwords.js";
import { mergeReadings } from "./mergeReadings.js";
import { removeDoubledSymbols } from "./removeDoubledSymbols.js";
import { scalePhrase, TEXT_HEIGHT } from "./scalePhrase.js";

const MIN_ACCEPTED_CONFIDENCE = 0.7;

function createInput({ image, textHeight }) {
  return scalePhrase(image, TEXT_HEIGHT / textHeight, TEXT_HEIGHT / textHeight);
}

/** Matches the glyphs of a phrase. Tesseract is several times slower, and only settles doubts. */
async function recognizePhrase(phrase, readSymbols) {
  const image = createInput(phrase);
  const matchPhrase = createPhraseMatcher(image);
  const matched = matchPhrase();
  if (matched.every(({ confidence }) => confidence >= MIN_ACCEPTED_CONFIDENCE)) return matched;

  const read = removeDoubledSymbols((await readSymbols(image)).filter(({ text }) => text));
  return respellLoanwords(mergeReadings(matchPhrase(read), read));
}

/** `confidence` is that of the least certain character. A space or a bracket part has none. */
function joinSymbols(symbols) {
  const characterConfidences = symbols.flatMap(({ text, confidence = 1 }) =>
    Array(text.length).fill(Number(confidence.toFixed(2)))
  );
  return {
    text: symbols.map(({ text }) => text).join(""),
    confidence: Math.min(1, ...characterConfidences),
    characterConfidences
  };
}

/** Reads the parts that `cropLine` made. */
export async function recognizeLine(parts, readSymbols) {
  const symbols = [];
  for (const part of parts) {
    symbols.push(...(part.image ? await recognizePhrase(part, readSymbols) : [part]));
  }
  return joinSymbols(symbols);
}

/** Like `recognizeLine`, but without Tesseract: enough to tell text from a picture. */
export function matchLine(parts) {
  return joinSymbols(
    parts.flatMap((part) => (part.image ? createPhraseMatcher(createInput(part))() : part))
  );
}
