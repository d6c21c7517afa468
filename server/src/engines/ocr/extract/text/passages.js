import { normalizeText } from "../grammar/normalizeText.js";
import { EVENT_WORDS, ITEM_WORDS } from "../vocabulary/words.js";
import { isOnSameRow, uniteBoxes } from "./boxes.js";
import { restoreBullet } from "./bullets.js";

const MAX_NOISE_LENGTH = 2;
const MAX_NOISE_CONFIDENCE = 0.5;

// A passage is normalized text with its box and the recognized lines that it came from.

export function createPassage(line) {
  return { text: normalizeText(restoreBullet(line)), box: line.box, lines: [line] };
}

export function joinPassages(passages, separator) {
  return {
    text: passages.map((passage) => passage.text).join(separator),
    box: uniteBoxes(passages.map((passage) => passage.box)),
    lines: passages.flatMap((passage) => passage.lines)
  };
}

/** Joins fragments of one printed row, normalizing forms that the gap between them had split. */
export function joinRow(passages) {
  const row = joinPassages(passages, " ");
  return { ...row, text: normalizeText(row.text) };
}

/** Groups passages by printed row: top to bottom, and left to right inside each row. */
export function groupByRow(passages) {
  const rows = [];
  for (const passage of passages.toSorted((a, b) => a.box.y - b.box.y)) {
    const row = rows.slice(-2).findLast(([first]) => isOnSameRow(first.box, passage.box));
    if (row) row.push(passage);
    else rows.push([passage]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

/**
 * Returns the recognizer's confidence in each character of `text`, which was derived from the
 * passage. A character that normalization rewrote takes `defaultConfidence`.
 */
export function getCharacterConfidences(text, passage, defaultConfidence) {
  const sourceText = passage.lines.map((line) => line.text).join("");
  const confidences = passage.lines.flatMap((line) => line.characterConfidences);
  let searchIndex = Math.max(0, sourceText.indexOf(text), sourceText.indexOf(text.slice(0, 3)));
  return text.split("").map((character) => {
    const nextIndex = sourceText.indexOf(character, searchIndex);
    const index = nextIndex === -1 ? sourceText.indexOf(character) : nextIndex;
    if (index === searchIndex || index === searchIndex + 1) searchIndex = index + 1;
    return confidences[index] ?? defaultConfidence;
  });
}

/** Tells whether the passage is probably an illustration or a speck read as characters. */
export function isNoise(passage) {
  const confidences = passage.lines.flatMap((line) => line.characterConfidences);
  const { text } = passage;
  if (!/[\p{L}\d〜○〇〃]/u.test(text)) return true;
  const isMeaningful = EVENT_WORDS.has(text) || ITEM_WORDS.has(text) || /\d[月日/:]|切/.test(text);
  return (
    !isMeaningful &&
    text.length <= MAX_NOISE_LENGTH &&
    Math.max(...confidences) < MAX_NOISE_CONFIDENCE
  );
}
