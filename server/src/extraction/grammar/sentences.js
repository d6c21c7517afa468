import { EVENT_WORDS, findWords, hasEventEnding } from "../vocabulary/words.js";
import { replaceDates } from "./dates.js";
import { combinePatterns } from "./patterns.js";
import { OBJECT_PARTICLE, getLastNounPhrase, getTextBefore, removeBrackets } from "./phrases.js";
import { removeTimes } from "./times.js";

// `before` and `after` are the parts of a sentence on each side of one date.

// The first verb is in the past tense: "に遠足へ行きました".
const PAST_REPORT = /^(?:(?!ます|です|ください(?!ました)|予定).){0,120}?(?:ました|でした)/;
// A past tense about the future: "行うことになりました".
const FUTURE_DECISION =
  /(?:こと|運び|予定|変更|延期)[にと](?:なり|し|いたし)ました|決まりました|決定/;
// A date that only locates something else: "以降", "に配布した", "に行われた".
const REFERENCE_DATE = combinePatterns([
  /^ ?(?:以[降前後]|現在|時点|付|生まれ|号|中|あたり)/,
  /^に?\d回/,
  /^に?(?:配[布付]|お配り)(?:する|した|され|の|予定の)/,
  /^に(?:行われた|行った|実施した)/
]);
const RAIN_CONDITION = /予備日|[雨荒]天|雨の場合|順延日/;
// "の遠足は16日に延期"
const POSTPONED = /^[^。]{0,30}\d[^。]{0,12}[にへ](?:延期|変更)/;
// "の遠足は中止"
const CANCELLED = /^[^、。]{0,24}(?:[はを]中止|は(?:あり|行い|実施し)ません)/;
// What follows the event in "遠足を行います", "参観があります" and "動物園へ行きます"
const HOLD_VERB = combinePatterns([
  /を、?(?:[^を、。]{0,10}(?:で|にて))?(?:行[いうわな]|おこな|実施|開催|予定|計画|開き|ひらき)/,
  /を、?(?:します|いたします|致します)/,
  /[がも](?:あり|ござい|行われ|おこなわれ|開催|実施|開かれ|始まり|はじまり|予定)/,
  /[にへ](?:行き|いき|出かけ|でかけ|参加)/
]);
// "写真を販売します" is titled 写真販売.
const VERBAL_NOUN = /を(配[布付]|回収|販売|撮影|集金|返却)(?:し|いたし|致し)/;
const COPULA = /です|となります|になります|となって|とします|の予定です/;
const LEADING_PARTICLE = /^(?:には|に|から|まで|より|で)?[はが]?/;
// In 給食は9日から開始, the title is the subject with this word.
const MILESTONE = /^(?:開始|終了|再開|最終日)/;
// "の授業参観", just after the date
const MODIFIED_NOUN = /^の([^、。はをにでがの]{2,16})/;
// The first of "9日に内科検診、11日に歯科検診を…", after the second date has become a comma.
const FIRST_OF_SEVERAL_EVENTS = /^、?([^、。をはにで]{2,16})を?、、/;
// "来週", "予定", "欠席される方"
const NOT_A_TITLE =
  /^(?:[今来本先][月週日年]度?|予定|日程|次回|当日|予備日|必要|.*(?:方|場合|こと|もの))$/;
// The end of the text before a past date: "先日の", "去る"
const PAST_PREFIX = /(?:先日|去る|昨年)[の、]?$/;
const MIN_TITLE_LENGTH = 2;
const MAX_TITLE_LENGTH = 24;
// How many characters before a date are searched.
const RAIN_CONDITION_SEARCH_LENGTH = 20;

/** Tells whether the date is a report of the past, a reference point or a cancelled date. */
export function isIgnoredDate(before, after) {
  const isPast = PAST_REPORT.test(after) && !FUTURE_DECISION.test(after);
  const isCancelled =
    (POSTPONED.test(after) || CANCELLED.test(after)) && !RAIN_CONDITION.test(after);
  return isPast || isCancelled || REFERENCE_DATE.test(after) || PAST_PREFIX.test(before);
}

export const isRainDate = (before) =>
  RAIN_CONDITION.test(before.slice(-RAIN_CONDITION_SEARCH_LENGTH));

function isPlausibleTitle(phrase) {
  const { length } = removeBrackets(phrase);
  return length >= MIN_TITLE_LENGTH && length <= MAX_TITLE_LENGTH && !NOT_A_TITLE.test(phrase);
}

/**
 * Lists the phrase that each sentence form would give as the title, the most specific form first.
 */
function listTitlePhrases(before, after) {
  const clause = replaceDates(removeTimes(after).trimStart(), "、").replace(LEADING_PARTICLE, "");
  const verbalNoun = clause.match(VERBAL_NOUN);
  const modifiedNoun = clause.match(MODIFIED_NOUN)?.[1] ?? "";
  const subject = getLastNounPhrase(getTextBefore(replaceDates(before, "、"), OBJECT_PARTICLE));
  const milestone = clause.match(MILESTONE)?.[0];
  return [
    subject && milestone ? subject + milestone : "",
    verbalNoun ? getLastNounPhrase(clause.slice(0, verbalNoun.index)) + verbalNoun[1] : "",
    hasEventEnding(modifiedNoun) ? modifiedNoun : "",
    clause.match(FIRST_OF_SEVERAL_EVENTS)?.[1] ?? "",
    getLastNounPhrase(getTextBefore(clause, HOLD_VERB)),
    getLastNounPhrase(getTextBefore(clause, COPULA)),
    subject
  ];
}

/** Returns the event that a sentence announces for the date, or null. */
export function findAnnouncedEvent(before, after) {
  const phrases = listTitlePhrases(before, after).filter(isPlausibleTitle);
  return phrases.find((phrase) => hasEventEnding(removeBrackets(phrase))) ?? phrases[0] ?? null;
}

/** Returns the longest listed event in the text, or null. */
export function findListedEvent(text) {
  const words = findWords(text, EVENT_WORDS).map(({ word }) => word);
  return words.sort((a, b) => b.length - a.length)[0] ?? null;
}
