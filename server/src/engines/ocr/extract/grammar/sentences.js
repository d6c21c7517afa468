import { EVENT_WORDS, endsLikeEvent, findWords } from "../vocabulary/words.js";
import { replaceDates } from "./dates.js";
import { OBJECT_PARTICLE, getLastNounPhrase, getTextBefore, removeBrackets } from "./phrases.js";
import { removeTimes } from "./times.js";
import { combinePatterns } from "./patterns.js";

// `before` and `after` are the parts of a sentence on each side of one date.

const PAST_REPORT = /^(?:(?!ます|です|ください(?!ました)|予定).){0,120}?(?:ました|でした)/;
const FUTURE_DECISION =
  /(?:こと|運び|予定|変更|延期)[にと](?:なり|し|いたし)ました|決まりました|決定/;
const REFERENCE_DATE = combinePatterns([
  /^ ?(?:以[降前後]|現在|時点|付|生まれ|号|中|あたり)/,
  /^に?\d回/,
  /^に?(?:配[布付]|お配り)(?:する|した|され|の|予定の)/,
  /^に(?:行われた|行った|実施した)/
]);
const RAIN_LEAD = /予備日|[雨荒]天|雨の場合|順延日/;
const POSTPONED = /^[^。]{0,30}\d[^。]{0,12}[にへ](?:延期|変更)/;
const CANCELLED = /^[^、。]{0,24}(?:[はを]中止|は(?:あり|行い|実施し)ません)/;
const HOLD_VERB = combinePatterns([
  /を、?(?:[^を、。]{0,10}(?:で|にて))?(?:行[いうわな]|おこな|実施|開催|予定|計画|開き|ひらき)/,
  /を、?(?:します|いたします|致します)/,
  /[がも](?:あり|ござい|行われ|おこなわれ|開催|実施|開かれ|始まり|はじまり|予定)/,
  /[にへ](?:行き|いき|出かけ|でかけ|参加)/
]);
const NOUN_VERB = /を(配[布付]|回収|販売|撮影|集金|返却)(?:し|いたし|致し)/;
const COPULA = /です|となります|になります|となって|とします|の予定です/;
const LEADING_PARTICLE = /^(?:には|に|から|まで|より|で)?[はが]?/;
const MILESTONE = /^(?:開始|終了|再開|最終日)/;
const DATE_ATTRIBUTE = /^の([^、。はをにでがの]{2,16})/;
// The first of "9日に内科検診、11日に歯科検診を…", after the second date has become a comma.
const LISTED_EVENT = /^、?([^、。をはにで]{2,16})を?、、/;
const NOT_A_TITLE =
  /^(?:[今来本先][月週日年]度?|予定|日程|次回|当日|予備日|必要|.*(?:方|場合|こと|もの))$/;
const MAX_TITLE_LENGTH = 24;

/** Tells whether the date is a report of the past, a reference point or a cancelled date. */
export function isIgnoredDate(before, after) {
  const isPast = PAST_REPORT.test(after) && !FUTURE_DECISION.test(after);
  const isCalledOff = (POSTPONED.test(after) || CANCELLED.test(after)) && !RAIN_LEAD.test(after);
  return (
    isPast || isCalledOff || REFERENCE_DATE.test(after) || /(?:先日|去る|昨年)[の、]?$/.test(before)
  );
}

export const isRainDate = (before) => RAIN_LEAD.test(before.slice(-20));

/** Returns the event that a sentence announces for the date, or null. */
export function findAnnouncedEvent(before, after) {
  const clause = replaceDates(removeTimes(after).trimStart(), "、").replace(LEADING_PARTICLE, "");
  const nounVerb = clause.match(NOUN_VERB);
  const attribute = clause.match(DATE_ATTRIBUTE)?.[1] ?? "";
  const subject = getLastNounPhrase(getTextBefore(replaceDates(before, "、"), OBJECT_PARTICLE));
  const milestone = clause.match(MILESTONE)?.[0];
  const phrases = [
    subject && milestone ? subject + milestone : "",
    nounVerb ? getLastNounPhrase(clause.slice(0, nounVerb.index)) + nounVerb[1] : "",
    endsLikeEvent(attribute) ? attribute : "",
    clause.match(LISTED_EVENT)?.[1] ?? "",
    getLastNounPhrase(getTextBefore(clause, HOLD_VERB)),
    getLastNounPhrase(getTextBefore(clause, COPULA)),
    subject
  ].filter((phrase) => {
    const { length } = removeBrackets(phrase);
    return length >= 2 && length <= MAX_TITLE_LENGTH && !NOT_A_TITLE.test(phrase);
  });
  return phrases.find((phrase) => endsLikeEvent(removeBrackets(phrase))) ?? phrases[0] ?? null;
}

/** Returns the longest listed event in the text, or null. */
export function findListedEvent(text) {
  const words = findWords(text, EVENT_WORDS).map(({ word }) => word);
  return words.sort((a, b) => b.length - a.length)[0] ?? null;
}
