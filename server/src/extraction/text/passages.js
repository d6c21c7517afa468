import { calculateSum } from "../../collections.js";
import { normalizeText } from "../grammar/normalizeText.js";
import { EVENT_WORDS, ITEM_WORDS } from "../vocabulary/words.js";
import { isOnSameRow, uniteBoxes } from "./boxes.js";
import { restoreBullet } from "./bullets.js";
import { ILLEGIBLE_CONFIDENCE } from "./legibility.js";

// A passage is `{ text, box, lines }`: normalized text, with the recognized lines it came from.

const MEANINGFUL_CHARACTER = /[\p{L}\d〜○〇〃]/u;
// One dash of a dashed frame, read as a letter.
const FRAME_DASH = /^[lI]$/;
const DATE_OR_DEADLINE = /\d[月日/:]|切/;
const JAPANESE_TEXT = /^[ぁ-ヶー一-龠]+$/;
const MAX_SHORT_TEXT_LENGTH = 2;

export function createPassage(line) {
  return { text: normalizeText(restoreBullet(line)), box: line.box, lines: [line] };
}

export const getLineHeight = (passage) => passage.lines[0].box.height;

export const joinTexts = (passages, separator) => passages.map(({ text }) => text).join(separator);

export function joinPassages(passages, separator) {
  return {
    text: joinTexts(passages, separator),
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
    // A picture or a taller line may have started a row in between.
    const row = rows.slice(-2).findLast(([first]) => isOnSameRow(first.box, passage.box));
    if (row) row.push(passage);
    else rows.push([passage]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

/** Tells whether the passage is probably an illustration or a stain read as characters. */
function isNoise({ text, lines }) {
  if (!MEANINGFUL_CHARACTER.test(text) || FRAME_DASH.test(text)) return true;
  const isKnownText = text === "〃" || EVENT_WORDS.has(text) || ITEM_WORDS.has(text);
  if (isKnownText || DATE_OR_DEADLINE.test(text)) return false;
  const confidences = lines.flatMap((line) => line.characterConfidences);
  if (text.length <= MAX_SHORT_TEXT_LENGTH) return Math.max(...confidences) < ILLEGIBLE_CONFIDENCE;
  const meanConfidence = calculateSum(confidences, Number) / confidences.length;
  return meanConfidence < ILLEGIBLE_CONFIDENCE && !JAPANESE_TEXT.test(text);
}

export const removeNoise = (passages) => passages.filter((passage) => !isNoise(passage));
