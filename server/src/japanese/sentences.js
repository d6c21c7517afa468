import { combinePatterns } from "./patterns.js";

const LEADING_SYMBOLS = /^[^\p{L}\d(「『]+/u;
const TRAILING_SYMBOL = /[^\p{L}\d)」』①-⑳]/u;
// A polite or a spoken ending: "行います", "ください", "だよ", but not the ます of ますく.
const PREDICATE = combinePatterns([
  /[まで]す(?![くぐ])|ません|ました|でした|ましょう|くださ|下さ|お願い[しい致]/,
  /(?:だよ?[よね]|んだ(?:って|けど)|だって|らしい|どうぞ|てあげて|てね|よろしく|とする)(?![ぁ-ん])/,
  // A request without a polite ending
  /を[^、。を]{0,5}(?:持参|用意|準備|着用|担任(?:へ|まで))|(?:持参|着用|用意を|準備を|こと|までに.{0,8})。/,
  /(?:忘|わす)れ(?:ずに|ないように|なく)|いる(?:よ|って)(?![ぁ-ん])/,
  /(?:持参(?:で|のこと)|[持も]って(?:おいで|[く来]る(?:こと)?))(?:とのこと)?[。!]*$/
]);
// A full stop inside brackets or quotation marks ends no sentence. The bounds keep the work for one
// sentence constant, also when the text has no full stop.
const SENTENCE =
  /(?:\([^()]{0,80}\)|「[^「」]{0,40}」|[^。!?]|(?<![まで]す|せん|した|さい|ょう|[ねよか!?)])[!?]){1,200}[。!?]*/g;
// A bracket also ends with the text, or at the next check box: "(記名)", "(記名".
const BRACKETED_TEXT = /\([^()□]{0,80}(?:\)|$|(?=□))/g;

/** A bullet or a number at the start of a line: "●", "(1)", "2.", "③", but not the 1 of 1.5倍. */
export const LIST_MARK =
  /^(?:[◆◇■□●○〇◎★☆♪▼▽▶→※*・①-⑳-]+|(?:その|ステップ|No\.?)\d(?= )|\([ア-オ]\)|[A-F](?= \S{4}|「)|[IVX]{1,4}\.?(?= )|[アイウエオカキクケコ](?= )|\(?\d{1,2}\)|\d{1,2}[.、](?!\d{1,2}(?![\d月/]))|\d{1,2}(?= (?![\d(]))) ?/;

export const removeBrackets = (text) => text.replace(BRACKETED_TEXT, "");

export const hasPredicate = (text) => PREDICATE.test(removeBrackets(text));

export const isSentence = (text) => text.includes("。") || PREDICATE.test(text);

/** Returns the `start` and `end` of each sentence. */
export function findSentences(text) {
  return [...text.matchAll(SENTENCE)].map(({ 0: sentence, index }) => ({
    start: index,
    end: index + sentence.length
  }));
}

/** Removes bullets, rules and other symbols from both ends. */
export function trimSymbols(text) {
  const trimmedText = text.replace(LEADING_SYMBOLS, "");
  let end = trimmedText.length;
  while (end > 0 && TRAILING_SYMBOL.test(trimmedText[end - 1])) end--;
  return trimmedText.slice(0, end);
}

/** Removes quotation marks that enclose the whole text. */
export const unquote = (text) => text.replace(/^[「『]([^「」『』]*)[」』]$/, "$1");

export const hasOpenBracket = (text) =>
  text.lastIndexOf("(") > text.lastIndexOf(")") || text.lastIndexOf("「") > text.lastIndexOf("」");

/** Overwrites each `{ start, end }` of `text` with `character`, which keeps all offsets. */
export function maskSpans(text, spans, character) {
  if (spans.length === 0) return text;
  const characters = text.split("");
  for (const { start, end } of spans) characters.fill(character, start, end);
  return characters.join("");
}
