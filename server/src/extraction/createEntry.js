import { countMatches } from "../collections.js";
import { CERTAINTY } from "./drafts.js";
import { combinePatterns } from "./grammar/patterns.js";
import {
  ILLEGIBLE_CONFIDENCE,
  LEGIBLE_CONFIDENCE,
  getCharacterConfidences
} from "./text/legibility.js";
import { joinPassages } from "./text/passages.js";
import { correctText } from "./vocabulary/correctText.js";
import { markDictionaryCharacters } from "./vocabulary/similarity.js";
import { EVENT_WORDS, ITEM_WORDS, coversRange, findListedWords } from "./vocabulary/words.js";

const MAX_PLAUSIBLE_TITLE_LENGTH = 25;
// A longer illegible title is kept, flagged, because it tells the parent that a row needs typing.
const MAX_NOISE_LENGTH = 3;
// Shares of legible letters.
const MAX_NOISE_LEGIBLE_SHARE = 0.5;
const MIN_TITLE_LEGIBLE_SHARE = 0.8;
const MIN_ITEM_LEGIBLE_SHARE = 0.6;
// A deadline is named after an event or after the thing to hand in.
const DEADLINE_WORDS = new Set([...ITEM_WORDS, ...EVENT_WORDS]);
const LETTER = /\p{L}/gu;
// Two Japanese characters, or an acronym: "遠足", "PTA"
const WORD = /[ぁ-ヶ一-龠].*[ぁ-ヶー一-龠]|[A-Z]{3}/;
// Titles that no sheet prints.
const MALFORMED_TITLE = combinePatterns([
  // Cut off at a particle: "学年の"
  /[^ぁ-ん][のをはがに]$/,
  // Starting inside a word: "ール開き"
  /^[をんー々ぁぃぅぇぉっゃゅょ(]/,
  // With a misread symbol or an unclosed bracket: "遠足|", "遠足(年"
  /[|[\]<>=_@#$;.。]|\([^)]*$/
]);
// "職員会議", "校内研修"
const STAFF_ONLY = /職員|教員|^(?:校内|園内)研|月末統計|運営協議会|評議員/;

/** Returns the share of letters that the word lists, the dictionary or the recognizer confirm. */
function getLegibleShare(text, passage) {
  const confidences = getCharacterConfidences(text, passage);
  const isInDictionary = markDictionaryCharacters(text);
  const listedWords = findListedWords(text);
  function isLegible({ index }) {
    if (listedWords.some((match) => coversRange(match, index, index + 1))) return true;
    const minConfidence = isInDictionary[index] ? ILLEGIBLE_CONFIDENCE : LEGIBLE_CONFIDENCE;
    return confidences[index] >= minConfidence;
  }
  const letters = [...text.matchAll(LETTER)];
  return countMatches(letters, isLegible) / letters.length;
}

/** Returns the draft's corrected title as `{ text, isGuess, legibleShare }`. */
function correctTitle(draft) {
  const passage = draft.titlePassage ?? draft.passage;
  const words = draft.kind === "deadline" ? DEADLINE_WORDS : EVENT_WORDS;
  const { text, isGuess } = correctText(draft.title, passage, words);
  return { text, isGuess, legibleShare: getLegibleShare(text, passage) };
}

/** Returns the draft's corrected `items`, and whether any of them is still illegible. */
function correctItems(draft) {
  const passage = joinPassages([...(draft.itemPassages ?? []), draft.passage], " ");
  const items = draft.items.map((item) => correctText(item, passage, ITEM_WORDS).text);
  const isMisread = (item) => getLegibleShare(item, passage) < MIN_ITEM_LEGIBLE_SHARE;
  return { items, hasMisreadItem: items.some(isMisread) };
}

function isNoiseTitle({ text, legibleShare }) {
  if (!WORD.test(text)) return true;
  return legibleShare < MAX_NOISE_LEGIBLE_SHARE && text.length <= MAX_NOISE_LENGTH;
}

function getTitleCertainty({ text, isGuess, legibleShare }, isPossibleRemark) {
  if (isGuess || STAFF_ONLY.test(text)) return CERTAINTY.low;
  if (EVENT_WORDS.has(text)) return CERTAINTY.high;
  if (legibleShare < MIN_TITLE_LEGIBLE_SHARE) return CERTAINTY.low * legibleShare;
  const isImplausible =
    isPossibleRemark || text.length > MAX_PLAUSIBLE_TITLE_LENGTH || MALFORMED_TITLE.test(text);
  return isImplausible ? CERTAINTY.low : CERTAINTY.medium;
}

/** Corrects and grades a draft. Returns a PrintedEntry, or null when its title is only noise. */
export function createEntry(draft, pageIndex) {
  const title = correctTitle(draft);
  if (isNoiseTitle(title)) return null;

  const { items, hasMisreadItem } = correctItems(draft);
  const confidence = Math.min(
    hasMisreadItem ? CERTAINTY.low : draft.certainty,
    getTitleCertainty(title, draft.isPossibleRemark)
  );
  const { date, endDate, startTime, endTime, note, kind, audience, passage } = draft;
  return {
    date,
    endDate,
    title: title.text,
    items,
    startTime,
    endTime,
    note,
    kind,
    audience,
    confidence: Number(confidence.toFixed(2)),
    source: { pageIndex, text: passage.text, boundingBox: passage.box }
  };
}
