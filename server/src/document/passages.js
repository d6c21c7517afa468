import { countMatches } from "../collections.js";
import { SPELLING_RULES } from "../japanese/spellings.js";
import { LEGIBLE_CONFIDENCE } from "./document.js";
import { uniteBoxes } from "./structure/boxes.js";

// See document.js for the Passage type. These functions keep each character with its confidence.

// NFKC would turn ①6月 into 16月.
const NORMALIZABLE_TEXT =
  /[^\x20-\x7eぁ-んァ-ヶ一-龠①-⑳、。][ﾞﾟ\u3099\u309a]?|[ぁ-ヶ][\u3099\u309a]/gu;

export function slicePassage(passage, start, end) {
  const { text, confidences } = passage;
  if (start === 0 && (end ?? Infinity) >= text.length) return passage;
  return { ...passage, text: text.slice(start, end), confidences: confidences.slice(start, end) };
}

export function trimPassage(passage) {
  const { text } = passage;
  return slicePassage(passage, text.length - text.trimStart().length, text.trimEnd().length);
}

function expandReplacement(replacement, match) {
  if (typeof replacement === "function") return replacement(...match);
  return replacement.replace(/\$(\d)/g, (_reference, groupIndex) => match[groupIndex]);
}

/**
 * Applies a `[pattern, replacement]` rule to the matches in which some character's confidence is
 * below `maxConfidence`. A new character takes the lowest confidence of those that it replaces.
 */
export function applyRule(passage, [pattern, replacement], maxConfidence = Infinity) {
  if (passage.text.search(pattern) === -1) return passage;
  const parts = [];
  let start = 0;
  for (const match of passage.text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    // An empty match is judged by the character after it.
    const oldConfidences = passage.confidences.slice(match.index, Math.max(end, match.index + 1));
    const minConfidence = Math.min(1, ...oldConfidences);
    if (minConfidence >= maxConfidence) continue;
    const text = expandReplacement(replacement, match);
    const confidences = text
      .split("")
      .map((character) => oldConfidences[match[0].indexOf(character)] ?? minConfidence);
    parts.push(slicePassage(passage, start, match.index), { text, confidences });
    start = end;
  }
  parts.push(slicePassage(passage, start));
  const text = parts.map((part) => part.text).join("");
  return { ...passage, text, confidences: parts.flatMap((part) => part.confidences) };
}

export function normalizeWidth(passage) {
  return applyRule(passage, [NORMALIZABLE_TEXT, (text) => text.normalize("NFKC")]);
}

export function normalizeSpelling(passage) {
  return trimPassage(SPELLING_RULES.reduce((result, rule) => applyRule(result, rule), passage));
}

export const joinTexts = (passages, separator) => passages.map(({ text }) => text).join(separator);

/** `separator` is at most one character. */
export function joinPassages(passages, separator) {
  const boundingBoxes = passages.flatMap(({ boundingBox }) => boundingBox ?? []);
  return {
    text: joinTexts(passages, separator),
    confidences: passages.flatMap(({ confidences }, index) =>
      index > 0 && separator ? [1, ...confidences] : confidences
    ),
    box: uniteBoxes(passages.map(({ box }) => box)),
    lineHeight: passages[0].lineHeight,
    boundingBox: boundingBoxes.length > 0 ? uniteBoxes(boundingBoxes) : null,
    isLayoutUncertain: passages.some(({ isLayoutUncertain }) => isLayoutUncertain)
  };
}

/** Joins fragments of one printed row, normalizing forms that the gap between them had split. */
export const joinRow = (passages) =>
  passages.length === 1 ? passages[0] : normalizeSpelling(joinPassages(passages, " "));

/**
 * Returns the confidence of each character of `text`, which was derived from the passage. A
 * character that the passage does not contain was not recognized, and has 1.
 */
function getConfidences(passage, text) {
  const start = passage.text.indexOf(text);
  if (start !== -1) return passage.confidences.slice(start, start + text.length);
  return text
    .split("")
    .map((character) => passage.confidences[passage.text.indexOf(character)] ?? 1);
}

/** Returns the share of the letters of `text` that are legible in the passage. */
export function getLegibleShare(passage, text) {
  const confidences = getConfidences(passage, text).filter((_, index) =>
    /\p{L}/u.test(text[index])
  );
  const legibleCount = countMatches(confidences, (confidence) => confidence >= LEGIBLE_CONFIDENCE);
  return confidences.length === 0 ? 1 : legibleCount / confidences.length;
}

export const getMinConfidence = (passage, text) => Math.min(1, ...getConfidences(passage, text));
