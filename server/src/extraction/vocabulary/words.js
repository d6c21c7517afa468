import { readFileSync } from "node:fs";

function loadWords(fileName) {
  const contents = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return new Set(contents.trim().split(/\s+/));
}

// Of two equally good corrections the earlier word wins, so common words come first.
export const EVENT_WORDS = loadWords("events.txt");
export const ITEM_WORDS = loadWords("items.txt");

const EVENT_ENDINGS = [...loadWords("eventEndings.txt")];
const MIN_WORD_LENGTH = 2;
const MAX_WORD_LENGTH = 14;

/**
 * Returns `{ word, index }` for each listed word in `text`, preferring the longest at each index.
 */
export function findWords(text, words) {
  const matches = [];
  for (let index = 0; index < text.length; index++) {
    let length = Math.min(MAX_WORD_LENGTH, text.length - index);
    while (length >= MIN_WORD_LENGTH && !words.has(text.slice(index, index + length))) length--;
    if (length < MIN_WORD_LENGTH) continue;
    matches.push({ word: text.slice(index, index + length), index });
    index += length - 1;
  }
  return matches;
}

/** Returns the matches of `findWords` in both the event list and the item list. */
export function findListedWords(text) {
  return [...findWords(text, EVENT_WORDS), ...findWords(text, ITEM_WORDS)];
}

/** Tells whether a match of `findWords` includes every index from `start` to before `end`. */
export function coversRange({ word, index }, start, end) {
  return index <= start && end <= index + word.length;
}

export function endsWithWord(text, words) {
  const lastMatch = findWords(text, words).at(-1);
  return lastMatch !== undefined && text.endsWith(lastMatch.word);
}

/** Tells whether `text` ends with a listed event, or with a suffix such as 式 or 訓練. */
export function hasEventEnding(text) {
  return EVENT_ENDINGS.some((ending) => text.endsWith(ending)) || endsWithWord(text, EVENT_WORDS);
}
