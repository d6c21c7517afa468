import { findListedWords } from "../vocabulary/words.js";
import { combinePatterns } from "./patterns.js";

const LEADING_SYMBOLS = /^[^\p{L}\d(「『]+/u;
const TRAILING_SYMBOL = /[^\p{L}\d)」』]/u;
// A full stop or a polite ending: "行います", "ください", but not the ます of ますく.
const SENTENCE_MARKER =
  /。|[まで]す(?![くぐ])|ません|ました|でした|ましょう|くださ|下さ|お願い[しい致]/;
// The bound keeps the work per sentence constant when misread text has no full stop.
const SENTENCE = /[^。]{1,200}。?/g;
// A particle, a verb ending or a comma: what follows it starts a new noun phrase.
const PHRASE_BOUNDARY = combinePatterns(
  [
    /[、。 ]/,
    /の?できる|し?てい[たる]|[しっれい]て/,
    /ので|ため[にの]?|として|について[はも]?|[にでとへ]は|から|より|まで[にの]?|[とど]おり|通り/,
    // One kana is a particle or an ending only beside other scripts, or いもほり would be cut.
    /(?<=[^ぁ-ん])(?:[はがにでもへ]|[いしっれきえ]た|[すきれめえ]?る|[うく](?=[^ぁ-ん]))/,
    /[はが](?=[^ぁ-ん])|を/
  ],
  "g"
);
// The text after a date that is inside a sentence: "に遠足", "までに"
const LEADING_PARTICLE = /^(?:の|を|[には][^ぁ-ん]|[には]お|までに|(?:から|より)[は、])/;
// "今月の", "別紙の", "この", and quotation marks
const DETERMINER = /^(?:(?:[今来]月|次回|下記?|別紙|添付|同封|[こそ])?の)|[「」『』]/g;
// A bracket also ends with the text, or at the next check box: "(記名)", "(記名".
const BRACKETED_TEXT = /\([^()□]{0,80}(?:\)|$|(?=□))/g;
const QUOTATION_OR_BRACKET = /「[^「」]{1,30}」|\([^()]{1,40}\)/g;
const MASK_CHARACTER = "字";

export const LEADING_REMARK_MARK = /^[※*]/;
// The end of "運動会は、"
export const OBJECT_PARTICLE = /[はをが]、? ?$/;

export const isSentence = (text) => SENTENCE_MARKER.test(text);

export const splitSentences = (text) => text.match(SENTENCE) ?? [];

/** Removes bullets, rules and other symbols from both ends. */
export function trimSymbols(text) {
  const trimmedText = text.replace(LEADING_SYMBOLS, "").trimStart();
  let end = trimmedText.length;
  while (end > 0 && TRAILING_SYMBOL.test(trimmedText[end - 1])) end--;
  return trimmedText.slice(0, end);
}

export const removeBrackets = (text) => text.replace(BRACKETED_TEXT, "");

export const hasOpenBracket = (text) =>
  text.lastIndexOf("(") > text.lastIndexOf(")") || text.lastIndexOf("「") > text.lastIndexOf("」");

/** Masks listed words and quotations, so that the が of 着がえ is not taken for a particle. */
export function maskWords(text) {
  const characters = text.split("");
  for (const { word, index } of findListedWords(text)) {
    characters.fill(MASK_CHARACTER, index, index + word.length);
  }
  return characters
    .join("")
    .replace(QUOTATION_OR_BRACKET, (match) => MASK_CHARACTER.repeat(match.length));
}

export const startsWithParticle = (text) => LEADING_PARTICLE.test(maskWords(text));

/** Returns the noun phrase that ends the text: "さて、下記のとおり運動会" gives 運動会. */
export function getLastNounPhrase(text) {
  const boundary = [...maskWords(text).matchAll(PHRASE_BOUNDARY)].at(-1);
  const phrase = boundary ? text.slice(boundary.index + boundary[0].length) : text;
  return trimSymbols(phrase.replace(DETERMINER, ""));
}

/** Returns the text before the first match of `pattern`, or "" when there is none. */
export function getTextBefore(text, pattern) {
  return text.slice(0, text.match(pattern)?.index ?? 0);
}
