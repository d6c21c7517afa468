import { EVENT_WORDS, findWords } from "../vocabulary/words.js";
import { isAudienceOnly } from "./audience.js";
import { combinePatterns } from "./patterns.js";
import { hasOpenBracket, trimSymbols } from "./phrases.js";
import { removeTimes } from "./times.js";
import { VARIANT_WORD, isEventName } from "./titles.js";

// Words that belong to the title after them: "第3回", "2学期".
const TITLE_PREFIX = /^(?:令和\d{1,2}年度|第\d{1,3}回|第?\d学期|[前後]期|PTA)$/;
// Words that belong to the title before them.
const TITLE_SUFFIX = combinePatterns([
  // A bracket, or one character
  /^\(|^.$/,
  // "申込締切", "申し込み"
  /^(?:(?:申し?込み?|提出)?(?:締め?切り?|〆切)日?|申し?込み?)$/,
  /^(?:予備日|教室|訓練|検査|[検健]診|大会|練習|開始|終了|最終日|配[布付]|提出|週間|まで)$/
]);
const TIME_OF_DAY = "午[前後]中?|[AP]M|終日|[明本翌当]日|毎[朝日]|両日|平日|全日程";
const DISMISSAL = "(?:児童の?|通常)?(?:下校|降園)(?:時[間刻])?";
// Words that are no title alone: "午前中", "下校時刻", "2日目", symbols, one character.
const FILLER = new RegExp(
  `^(?:${TIME_OF_DAY}|${DISMISSAL}|予定|日時|より|から|まで|頃|\\d.{0,4}目|\\P{L}*|.)$`,
  "u"
);
// One letter may be the first of a letter-spaced title, and digits may be grades.
const TITLE_FRAGMENT = /^(?:[1-6]+|\p{L})$/u;
const EMPTY_BRACKETS = /\([ 、・〜]*\)/g;
// What is left of a weekday whose opening bracket was misread: "水)".
const UNOPENED_WEEKDAY = /^ *[^()]{1,2}\)/;
// The position before the 4 in "始業式4時間"
const LESSON_COUNT_AFTER_EVENT = /(?<=[式会定診査練])(?=\d時間)/;
// "始業式", "誕生会", but not 生徒会, which starts the names of its events.
const COMPLETE_EVENT = /.[式査定練診観]$|.(?<!生徒|児童)会$/;
const MIN_UNLISTED_TITLE_LENGTH = 3;
const MIN_CONCATENATED_EVENT_LENGTH = 4;

export const isTitleSuffix = (text) => TITLE_SUFFIX.test(text);

function splitOutsideBrackets(text, separator) {
  const parts = [];
  for (const part of text.split(separator)) {
    if (hasOpenBracket(parts.at(-1) ?? "")) parts[parts.length - 1] += separator + part;
    else parts.push(part);
  }
  return parts;
}

/** Returns the separator that joins `word` to the segment before it, or null when it starts one. */
function getJoinSeparator(previousSegment, word) {
  if (!previousSegment) return null;
  if (isTitleSuffix(word) || previousSegment.length === 1) return "";
  const isQualified =
    TITLE_PREFIX.test(previousSegment) || isAudienceOnly(previousSegment) || isAudienceOnly(word);
  return isQualified ? " " : null;
}

/** Splits a row at spaces, keeping a grade, a prefix or a suffix with the title it qualifies. */
export function splitSegments(text) {
  const spacedText = removeTimes(text)
    .replace(UNOPENED_WEEKDAY, " ")
    .replace(LESSON_COUNT_AFTER_EVENT, " ")
    .replace(EMPTY_BRACKETS, " ")
    .replaceAll(":", " ");
  const segments = [];
  for (const word of splitOutsideBrackets(spacedText, " ")) {
    if (FILLER.test(word) && !TITLE_FRAGMENT.test(word)) continue;
    const separator = getJoinSeparator(segments.at(-1), word);
    segments.push(separator === null ? word : segments.pop() + separator + word);
  }
  return segments.map(trimSymbols).filter((segment) => !FILLER.test(segment));
}

/** Separates two listed events whose narrow space the recognizer lost. */
function splitConcatenatedEvents(text) {
  const [first, second] = findWords(text, EVENT_WORDS).slice(-2);
  const isConcatenated =
    second?.word.length >= MIN_CONCATENATED_EVENT_LENGTH &&
    first.index + first.word.length === second.index &&
    COMPLETE_EVENT.test(first.word) &&
    !VARIANT_WORD.test(second.word);
  return isConcatenated ? [text.slice(0, second.index), text.slice(second.index)] : [text];
}

/** Splits a segment that lists several events. ・ also joins the parts of one title. */
export function splitEventList(text) {
  const isLongEnough = (part) => part.length >= MIN_UNLISTED_TITLE_LENGTH;
  const isPhrase = (part) => isLongEnough(part) && !isAudienceOnly(part) && !/\d$/.test(part);
  // Each separator, with the condition that every part must meet.
  const rules = [
    ["、", (part) => isPhrase(part) || isEventName(part)],
    ["・", (part) => isEventName(part) && (isLongEnough(part) || EVENT_WORDS.has(part))],
    ["/", isPhrase]
  ];
  for (const [separator, isEvent] of rules) {
    const parts = splitOutsideBrackets(text, separator);
    if (parts.length > 1 && parts.every(isEvent)) return parts;
  }
  return splitConcatenatedEvents(text);
}
