import { calculateSum } from "../../../collections.js";

// Pieces of pictures match bullets, dashes and simple strokes well.
const INFORMATIVE_CHARACTER =
  /(?![一ー二ニ口ロノ])[\d\p{sc=Han}\p{sc=Hira}\p{sc=Kana}A-HJ-Za-hk-z]/u;
const BASELINE_CONFIDENCE = 0.55;
// A legible character scores about 0.4.
const MIN_SCORE = 0.7;
const MIN_GAIN = 0.3;

/** Sums the confidences above `baseline`, so that a longer reading scores higher only if it is legible. */
export function scoreLine({ text, characterConfidences }, baseline = BASELINE_CONFIDENCE) {
  return calculateSum([...characterConfidences.entries()], ([index, confidence]) =>
    INFORMATIVE_CHARACTER.test(text[index])
      ? confidence - baseline
      : Math.min(0, confidence - baseline)
  );
}

/** Tells whether `line` is text, and clearly better than the `alternatives` that read the same print. */
export function hasHigherScore(line, alternatives) {
  const alternativeScore = calculateSum(alternatives, (alternative) =>
    Math.max(0, scoreLine(alternative))
  );
  return scoreLine(line) >= Math.max(MIN_SCORE, alternativeScore + MIN_GAIN);
}
