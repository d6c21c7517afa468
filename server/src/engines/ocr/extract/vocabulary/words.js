import { readFileSync } from "node:fs";

function loadWords(fileName) {
  const contents = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return new Set(contents.trim().split(/\s+/));
}

// Of two equally good corrections the earlier word wins, so common words come first.
export const EVENT_WORDS = loadWords("events.txt");
export const ITEM_WORDS = loadWords("items.txt");

const EVENT_ENDINGS = [...loadWords("eventEndings.txt")];
const MAX_WORD_LENGTH = 14;

/** Returns `{ word, index }` for each listed word in `text`, preferring the longest at each index. */
export function findWords(text, words) {
  const matches = [];
  for (let index = 0; index < text.length; index++) {
    let length = Math.min(MAX_WORD_LENGTH, text.length - index);
    while (length > 1 && !words.has(text.slice(index, index + length))) length--;
    if (length < 2) continue;
    matches.push({ word: text.slice(index, index + length), index });
    index += length - 1;
  }
  return matches;
}

export function endsWithWord(text, words) {
  const lastMatch = findWords(text, words).at(-1);
  return lastMatch !== undefined && text.endsWith(lastMatch.word);
}

export function endsLikeEvent(text) {
  return EVENT_ENDINGS.some((ending) => text.endsWith(ending)) || endsWithWord(text, EVENT_WORDS);
}
