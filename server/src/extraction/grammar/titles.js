import { EVENT_WORDS, findWords, hasEventEnding } from "../vocabulary/words.js";
import { removeAudience } from "./audience.js";
import { removeBrackets, trimSymbols } from "./phrases.js";

/** Words that make a variant of an event: 運動会練習 is not 運動会. */
export const VARIANT_WORD = /予備|練習|準備|予行|リハーサル|代休|振替|説明|撮影|前|\d/;

/** Tells whether a title, without its brackets and grades, ends as the names of events do. */
export const isEventName = (title) =>
  hasEventEnding(trimSymbols(removeAudience(removeBrackets(title))));

export const containsEventName = (text) =>
  isEventName(text) || findWords(text, EVENT_WORDS).length > 0;
