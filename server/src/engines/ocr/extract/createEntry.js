import { CERTAINTY } from "./drafts.js";
import {
  ILLEGIBLE_CONFIDENCE,
  LEGIBLE_CONFIDENCE,
  getCharacterConfidences
} from "./text/legibility.js";
import { joinPassages } from "./text/passages.js";
import { correctText } from "./vocabulary/correctText.js";
import { markDictionaryCharacters } from "./vocabulary/similarity.js";
import { EVENT_WORDS, ITEM_WORDS, findListedWords } from "./vocabulary/words.js";

const MAX_PLAUSIBLE_TITLE_LENGTH = 25;
const MAX_SPECK_LENGTH = 3;
const MIN_LEGIBLE_SHARE = 0.5;
const MIN_CHECKED_LEGIBLE_SHARE = 0.8;
const MIN_LEGIBLE_ITEM_SHARE = 0.6;
// A deadline is named after an event or after the thing to hand in.
const DEADLINE_WORDS = new Set([...ITEM_WORDS, ...EVENT_WORDS]);
const LETTER = /\p{L}/gu;
const WORD = /[ぁ-ヶ一-龠].*[ぁ-ヶー一-龠]|[A-Z]{3}/;
// Titles that no sheet prints: cut off at a particle, or with an unclosed bracket or a stray symbol.
const MALFORMED_TITLE =
  /[^ぁ-ん][のをはがに]$|^[をんー々ぁぃぅぇぉっゃゅょ(]|[|[\]<>=_@#$;.。]|\([^)]*$/;
const STAFF_ONLY = /職員|教員|^(?:校内|園内)研|月末統計|運営協議会|評議員/;

/** Returns the share of letters vouched for by the word lists, the dictionary or the recognizer. */
function getLegibleShare(title, passage) {
  const confidences = getCharacterConfidences(title, passage);
  const isInDictionary = markDictionaryCharacters(title);
  const listedWords = findListedWords(title);
  const isLegible = ({ index }) =>
    listedWords.some((match) => index >= match.index && index < match.index + match.word.length) ||
    confidences[index] >= (isInDictionary[index] ? ILLEGIBLE_CONFIDENCE : LEGIBLE_CONFIDENCE);
  const letters = [...title.matchAll(LETTER)];
  return letters.filter(isLegible).length / letters.length;
}

function getTitleConfidence({ text, isGuess }, legibleShare, isPossibleRemark) {
  if (isGuess || STAFF_ONLY.test(text)) return CERTAINTY.low;
  if (EVENT_WORDS.has(text)) return CERTAINTY.high;
  if (legibleShare < MIN_CHECKED_LEGIBLE_SHARE) return CERTAINTY.low * legibleShare;
  const isImplausible =
    isPossibleRemark || text.length > MAX_PLAUSIBLE_TITLE_LENGTH || MALFORMED_TITLE.test(text);
  return isImplausible ? CERTAINTY.low : CERTAINTY.medium;
}

/** Corrects and scores a draft. Returns a PrintedEntry, or null when its title is only noise. */
export function createEntry(draft, pageIndex) {
  const { date, endDate, startTime, endTime, note, kind, audience, passage } = draft;
  const titlePassage = draft.titlePassage ?? passage;
  const title = correctText(
    draft.title,
    titlePassage,
    kind === "deadline" ? DEADLINE_WORDS : EVENT_WORDS
  );
  const legibleShare = getLegibleShare(title.text, titlePassage);
  // A long illegible title is kept, flagged, because it tells the parent that a row needs typing.
  const isSpeck = legibleShare < MIN_LEGIBLE_SHARE && title.text.length <= MAX_SPECK_LENGTH;
  if (!WORD.test(title.text) || isSpeck) return null;
  const itemPassage = joinPassages([...(draft.itemPassages ?? []), passage], " ");
  const titleConfidence = getTitleConfidence(title, legibleShare, draft.isPossibleRemark);
  const items = draft.items.map((item) => correctText(item, itemPassage, ITEM_WORDS).text);
  const hasMisreadItem = items.some(
    (item) => getLegibleShare(item, itemPassage) < MIN_LEGIBLE_ITEM_SHARE
  );
  const certainty = hasMisreadItem ? CERTAINTY.low : draft.certainty;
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
    confidence: Number(Math.min(certainty, titleConfidence).toFixed(2)),
    source: { pageIndex, text: passage.text, boundingBox: passage.box }
  };
}
