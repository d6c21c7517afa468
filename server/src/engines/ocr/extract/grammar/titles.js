import { EVENT_WORDS, endsLikeEvent, findWords } from "../vocabulary/words.js";
import { isAudienceOnly, removeAudience } from "./audience.js";
import { hasOpenBracket, removeBrackets, trimSymbols } from "./phrases.js";
import { removeTimes } from "./times.js";

const TITLE_PREFIX = /^(?:令和\d{1,2}年度|第\d{1,3}回|第?\d学期|[前後]期|PTA)$/;
const TITLE_SUFFIX =
  /^(?:\(|(?:(?:申し?込み?|提出)?(?:締め?切り?|〆切)日?|申し?込み?|予備日|教室|訓練|検査|[検健]診|大会|練習|開始|終了|最終日|配[布付]|提出|週間|まで|.)$)/;
const TIME_OF_DAY = "午[前後]中?|[AP]M|終日|[明本翌当]日|毎[朝日]|両日|平日|全日程";
const DISMISSAL = "(?:児童の?|通常)?(?:下校|降園)(?:時[間刻])?";
const FILLER = new RegExp(
  `^(?:${TIME_OF_DAY}|${DISMISSAL}|予定|日時|より|から|まで|頃|\\d.{0,4}目|\\P{L}*|.)$`,
  "u"
);
const TITLE_FRAGMENT = /^(?:[1-6]+|\p{L})$/u;
const EMPTY_BRACKETS = /\([ 、・〜]*\)/g;
// What is left of a weekday whose opening bracket was misread.
const BRACKET_REMNANT = /^ *[^()]{1,2}\)/;
const LESSON_COUNT_AFTER_EVENT = /(?<=[式会定診査練])(?=\d時間)/;
const COMPLETE_EVENT = /.[式査定練診観]$|.(?<!生徒|児童)会$/;
const MIN_GLUED_EVENT_LENGTH = 4;

/** Words that make a variant of an event: 運動会練習 is not 運動会. */
export const VARIANT_WORD = /予備|練習|準備|予行|リハーサル|代休|振替|説明|撮影|前|\d/;

export const isTitleSuffix = (text) => TITLE_SUFFIX.test(text);

/** Tells whether a title, without its brackets and grades, ends as the names of events do. */
export const namesEvent = (title) =>
  endsLikeEvent(trimSymbols(removeAudience(removeBrackets(title))));

export const mentionsEvent = (text) => namesEvent(text) || findWords(text, EVENT_WORDS).length > 0;

function splitOutsideBrackets(text, separator) {
  const parts = [];
  for (const part of text.split(separator)) {
    if (hasOpenBracket(parts.at(-1) ?? "")) parts[parts.length - 1] += separator + part;
    else parts.push(part);
  }
  return parts;
}

/** Splits a row at spaces, keeping a grade, a prefix or a suffix with the title it qualifies. */
export function splitSegments(text) {
  const spacedText = removeTimes(text)
    .replace(BRACKET_REMNANT, " ")
    .replace(LESSON_COUNT_AFTER_EVENT, " ")
    .replace(EMPTY_BRACKETS, " ")
    .replaceAll(":", " ");
  const segments = [];
  for (const word of splitOutsideBrackets(spacedText, " ")) {
    // One letter may be the first of a letter-spaced title, and digits may be grades.
    if (FILLER.test(word) && !TITLE_FRAGMENT.test(word)) continue;
    const previous = segments.at(-1);
    const isPreviousPartial = previous && (TITLE_PREFIX.test(previous) || isAudienceOnly(previous));
    if (previous && (isTitleSuffix(word) || previous.length === 1))
      segments.push(segments.pop() + word);
    else if (isPreviousPartial || (previous && isAudienceOnly(word)))
      segments.push(`${segments.pop()} ${word}`);
    else segments.push(word);
  }
  return segments.map(trimSymbols).filter((segment) => !FILLER.test(segment));
}

/** Separates two listed events whose narrow space the recognizer lost. */
function splitGluedEvents(text) {
  const [first, second] = findWords(text, EVENT_WORDS).slice(-2);
  const isGlued =
    second?.word.length >= MIN_GLUED_EVENT_LENGTH &&
    first.index + first.word.length === second.index &&
    COMPLETE_EVENT.test(first.word) &&
    !VARIANT_WORD.test(second.word);
  return isGlued ? [text.slice(0, second.index), text.slice(second.index)] : [text];
}

/** Splits a segment that lists several events. ・ also joins the parts of one title. */
export function splitEventList(text) {
  const isPhrase = (part) => part.length > 2 && !isAudienceOnly(part) && !/\d$/.test(part);
  const rules = [
    ["、", (part) => isPhrase(part) || namesEvent(part)],
    ["・", (part) => namesEvent(part) && (part.length > 2 || EVENT_WORDS.has(part))],
    ["/", isPhrase]
  ];
  for (const [separator, isEvent] of rules) {
    const parts = splitOutsideBrackets(text, separator);
    if (parts.length > 1 && parts.every(isEvent)) return parts;
  }
  return splitGluedEvents(text);
}
