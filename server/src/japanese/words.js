import { readFileSync } from "node:fs";

function loadWords(fileName) {
  const contents = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return new Set(contents.trim().split(/\s+/));
}

export const EVENT_WORDS = loadWords("events.txt");
export const ITEM_WORDS = loadWords("items.txt");
export const LISTED_WORDS = new Set([...EVENT_WORDS, ...ITEM_WORDS]);
const EVENT_SUFFIXES = loadWords("eventEndings.txt");
const EVENT_ENDINGS = new Set([...EVENT_WORDS, ...EVENT_SUFFIXES, ...loadWords("activities.txt")]);
export const THINGS = new Set([...ITEM_WORDS, ...loadWords("things.txt")]);
export const NOUNS = new Set([...LISTED_WORDS, ...THINGS]);
const ABSTRACT_NOUNS = loadWords("abstractNouns.txt");
const ITEM_ENDINGS = new Set([...THINGS, ...loadWords("itemEndings.txt")]);

const MIN_WORD_LENGTH = 2;
const MAX_WORD_LENGTH = 14;
const WORD_PREFIXES = new Set([...NOUNS].map((word) => word.slice(0, MIN_WORD_LENGTH)));

/** Returns `{ word, index }` for each of `words` in `text`, preferring the longest at each index. */
export function findWords(text, words = LISTED_WORDS) {
  const matches = [];
  for (let index = 0; index < text.length; index++) {
    if (!WORD_PREFIXES.has(text.slice(index, index + MIN_WORD_LENGTH))) continue;
    let length = Math.min(MAX_WORD_LENGTH, text.length - index);
    while (length >= MIN_WORD_LENGTH && !words.has(text.slice(index, index + length))) length--;
    if (length < MIN_WORD_LENGTH) continue;
    matches.push({ word: text.slice(index, index + length), index });
    index += length - 1;
  }
  return matches;
}

/** Tells whether a listed word starts in `first` and ends in `second`. */
export function splitsWord(first, second) {
  const ending = first.slice(-MAX_WORD_LENGTH);
  return findWords(ending + second.slice(0, MAX_WORD_LENGTH), NOUNS).some(
    ({ word, index }) => index < ending.length && index + word.length > ending.length
  );
}

/** Lists the suffixes of `text`, longest first, up to the length of the longest word. */
function listSuffixes(text) {
  const ending = text.slice(-MAX_WORD_LENGTH);
  return ending.split("").map((_, index) => ending.slice(index));
}

/** The longest ending decides: 着替え一式 is no ceremony. */
const findEnding = (text) =>
  listSuffixes(text).find((end) => ITEM_ENDINGS.has(end) || EVENT_ENDINGS.has(end));

/** Tells whether `text` ends with a listed event, or with a suffix such as 式 or 訓練. */
export const hasEventEnding = (text) => EVENT_ENDINGS.has(findEnding(text));

/** Tells whether `text` is only the suffix of a name, such as 見学 or 練習. */
export const isEventSuffix = (text) => EVENT_SUFFIXES.has(text) && !EVENT_WORDS.has(text);

/** Tells whether `text` ends with a listed item, or with a suffix such as 袋 or セット. */
export const hasItemEnding = (text) => ITEM_ENDINGS.has(findEnding(text));

/** Tells whether the last noun of `text` is neither a thing nor an event: 協力, お子さんの体調. */
export const isAbstractNoun = (text) =>
  listSuffixes(text).some((end) => end.length > 1 && ABSTRACT_NOUNS.has(end));
