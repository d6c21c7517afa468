import { CERTAINTY } from "./drafts.js";
import { getCharacterConfidences, joinPassages } from "./text/passages.js";
import { correctText } from "./vocabulary/correctText.js";
import { markDictionaryCharacters } from "./vocabulary/similarity.js";
import { EVENT_WORDS, ITEM_WORDS, findWords } from "./vocabulary/words.js";

const GENERATED_TEXT_CONFIDENCE = 0.9;
const MIN_DICTIONARY_CONFIDENCE = 0.3;
const MIN_UNKNOWN_CONFIDENCE = 0.8;
const MAX_PLAUSIBLE_TITLE_LENGTH = 25;
const MIN_LEGIBLE_SHARE = 0.5;
const JAPANESE_LETTER = /[ぁ-ヶ一-龠]/g;
const STAFF_ONLY = /職員|教員|^(?:校内|園内)研|月末統計|運営協議会|評議員/;

const readConfidences = (text, passage) =>
  getCharacterConfidences(text, passage, GENERATED_TEXT_CONFIDENCE);

/** Returns the share of letters vouched for by the word list, the dictionary or the recognizer. */
function getLegibleShare(title, passage) {
  const confidences = readConfidences(title, passage);
  const isInDictionary = markDictionaryCharacters(title);
  const listedWords = [...findWords(title, EVENT_WORDS), ...findWords(title, ITEM_WORDS)];
  const letters = [...title.matchAll(/\p{L}/gu)];
  const legibleLetters = letters.filter(
    ({ index }) =>
      listedWords.some(
        (match) => index >= match.index && index < match.index + match.word.length
      ) ||
      confidences[index] >=
        (isInDictionary[index] ? MIN_DICTIONARY_CONFIDENCE : MIN_UNKNOWN_CONFIDENCE)
  );
  return legibleLetters.length / letters.length;
}

function getTitleConfidence({ text, isGuess }, legibleShare) {
  if (isGuess || text.length > MAX_PLAUSIBLE_TITLE_LENGTH || STAFF_ONLY.test(text))
    return CERTAINTY.low;
  if (EVENT_WORDS.has(text)) return CERTAINTY.high;
  if (legibleShare === 1) return 0.9;
  return legibleShare > 0.8 ? CERTAINTY.medium : CERTAINTY.low * legibleShare;
}

/** Corrects and scores a draft. Returns a PrintedEntry, or null when the title is only noise. */
export function createEntry(draft, pageIndex) {
  const { date, endDate, startTime, endTime, note, kind, audience, passage } = draft;
  const titlePassage = draft.titlePassage ?? passage;
  const title = correctText(draft.title, readConfidences(draft.title, titlePassage), EVENT_WORDS);
  const legibleShare = getLegibleShare(title.text, titlePassage);
  const letterCount = title.text.match(JAPANESE_LETTER)?.length ?? 0;
  const isWord = letterCount >= 2 || /[A-Z]{3}/.test(title.text);
  if (!isWord || (legibleShare < MIN_LEGIBLE_SHARE && letterCount <= 3)) return null;
  const itemPassage = joinPassages([...(draft.itemPassages ?? []), passage], " ");
  return {
    date,
    endDate,
    title: title.text,
    items: draft.items.map(
      (item) => correctText(item, readConfidences(item, itemPassage), ITEM_WORDS).text
    ),
    startTime,
    endTime,
    note,
    kind,
    audience,
    confidence: Number(
      Math.min(
        draft.certainty,
        draft.isSecondary && !EVENT_WORDS.has(title.text) ? CERTAINTY.low : 1,
        getTitleConfidence(title, legibleShare)
      ).toFixed(2)
    ),
    source: { pageIndex, text: passage.text, boundingBox: passage.box }
  };
}
