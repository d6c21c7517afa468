import { findMaximum } from "../../../collections.js";
import { createPhraseMatcher } from "../glyphs/matchPhrase.js";
import { respellLoanwords } from "../glyphs/respellLoanwords.js";
import { getMeanConfidence } from "../pageLines.js";
import { mergeReadings } from "./mergeReadings.js";
import { removeDoubledSymbols } from "./removeDoubledSymbols.js";
import { restylePhrase } from "./restylePhrase.js";
import { scalePhrase, TEXT_HEIGHT } from "./scalePhrase.js";
import { hasHigherScore, scoreLine } from "./scoreLine.js";

const MIN_ACCEPTED_CONFIDENCE = 0.7;
// Mean confidences. A phrase under the first is restyled, and the result must reach the second.
const MIN_PLAIN_CONFIDENCE = 0.82;
const MIN_RESTYLED_CONFIDENCE = 0.75;
// Tesseract does not find text in what matches this badly.
const MAX_PICTURE_CONFIDENCE = 0.25;

function matchGlyphs({ image: cropped, textHeight }) {
  const image = scalePhrase(cropped, TEXT_HEIGHT / textHeight, TEXT_HEIGHT / textHeight);
  const matchPhrase = createPhraseMatcher(image);
  const symbols = matchPhrase();
  return { image, matchPhrase, symbols, ...joinSymbols(symbols) };
}

/** Matches a phrase as it is printed and, when that reads badly, as each other style of type. */
function matchBestStyle(phrase) {
  const plain = matchGlyphs(phrase);
  const confidence = getMeanConfidence(plain);
  if (confidence >= MIN_PLAIN_CONFIDENCE) return plain;
  const alternatives = restylePhrase(phrase, confidence)
    .map(matchGlyphs)
    .filter(
      (alternative) =>
        getMeanConfidence(alternative) >= MIN_RESTYLED_CONFIDENCE &&
        hasHigherScore(alternative, [plain])
    );
  return alternatives.length > 0
    ? findMaximum(alternatives, (alternative) => scoreLine(alternative))
    : plain;
}

/** Matches the glyphs of a phrase. Tesseract is several times slower, and reads only phrases of low confidence. */
async function recognizePhrase(phrase, readSymbols) {
  const match = matchBestStyle(phrase);
  const { image, matchPhrase, symbols } = match;
  const isPicture = symbols.length > 1 && getMeanConfidence(match) < MAX_PICTURE_CONFIDENCE;
  if (match.confidence >= MIN_ACCEPTED_CONFIDENCE || isPicture) return symbols;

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

/** Like `recognizeLine`, but without restyling or Tesseract: enough to tell text from a picture. */
export function matchLine(parts) {
  return joinSymbols(parts.flatMap((part) => (part.image ? matchGlyphs(part).symbols : part)));
}
