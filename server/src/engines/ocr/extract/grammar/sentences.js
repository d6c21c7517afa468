import { EVENT_WORDS, endsLikeEvent, findWords } from "../vocabulary/words.js";
import { DEADLINE_WORD } from "./activities.js";
import { findRequestedItems, getLastNounList } from "./items.js";
import { getLastNounPhrase, maskWords, removeBrackets } from "./phrases.js";
import { removeTimes } from "./times.js";

// Each function takes the text before and after one date of a sentence.

const PAST_REPORT = /^(?:(?!ます|です|ください|予定).){0,120}?(?:ました|でした)/;
const FUTURE_DECISION =
  /(?:こと|運び|予定|変更|延期)[にと](?:なり|し|いたし)ました|決まりました|決定/;
const NOT_AN_OCCASION =
  /^ ?(?:以[降前後]|現在|時点|付|生まれ|に?(?:配[布付]|お配り)(?:する|した|され|の|予定の)|号|の?はじまり|に?\d回|中|あたり)/;
const DEADLINE_SUFFIX =
  /^[^、。を]{0,10}?(?:まで ?(?:に|と|です|で)|迄|必着)|^ ?[がをは]?(?:提出|申し?込み?)?(?:締め?切|〆切|期限)/;
const RAIN_LEAD = /予備日|雨天|荒天|雨の場合|順延日/;
const POSTPONED_FROM = /^の?[^、。]{0,24}[はをが]、?[^。]{0,12}\d[^。]{0,12}[にへ](?:延期|変更)/;
const ACTIONS = [
  [/提出|お出し|出して/, "提出"],
  [/申し?込/, "申し込み"],
  [/返却|返して|お返し/, "返却"],
  [/入金|納入|振り?込|支払/, "支払い"],
  [/回答|入力/, "回答"]
];
const HOLD_VERB =
  /を、?(?:行[いうわな]|おこな|実施|開催|予定|計画|開き|ひらき|します|いたします|致します)|[がも](?:あり|ござい|行われ|おこなわれ|開催|実施|開かれ|始まり|はじまり|予定)|[にへ](?:行き|いき|出かけ|でかけ|参加)/;
const NOUN_VERB = /を(配[布付]|回収|開始|販売|撮影|集金|返却)(?:し|いたし|致し)/;
const COPULA = /(?:です|となります|になります|となって|とします|の予定です)/;
const OBJECT_PARTICLE = /[はをが]、? ?$/;
const MAX_TITLE_LENGTH = 24;

/** Tells whether the date is a report of the past, a reference point or a cancelled date. */
export function isIgnoredDate(after) {
  const isPast = PAST_REPORT.test(after) && !FUTURE_DECISION.test(after);
  const isPostponed = POSTPONED_FROM.test(after) && !RAIN_LEAD.test(after);
  const isCancelled = /^[^、。]{0,24}(?:は中止|を中止)/.test(after) && !RAIN_LEAD.test(after);
  return isPast || isPostponed || isCancelled || NOT_AN_OCCASION.test(after);
}

export const isRainDate = (before) => RAIN_LEAD.test(before.slice(-20));

export function isDeadline(before, after) {
  return DEADLINE_SUFFIX.test(after) || DEADLINE_WORD.test(before.slice(-8));
}

function getTextBefore(text, pattern) {
  const match = maskWords(text).match(pattern) ?? text.match(pattern);
  return match ? text.slice(0, match.index) : "";
}

function findDeadlineObjects(before, after) {
  const precedingObjects = /(?:方|かた|場合|際|人|家庭|者|今月|締め?切り?|〆切|期限)は、?$/.test(
    before
  )
    ? []
    : getLastNounList(getTextBefore(before, OBJECT_PARTICLE));
  if (precedingObjects.length > 0) return precedingObjects;
  const subject = after.match(/^(?:締め?切り?|〆切)の(.{2,20}?)[はを]/)?.[1];
  if (subject) return [subject];
  return getLastNounList(
    getTextBefore(after, /を(?:[^を、]{0,10}[にへで])?[ごお]?(?:提出|出し|返|申|納|回答)/)
  );
}

/** Returns `{ title, items }` of a deadline. The title is null when the sentence has no object. */
export function parseDeadline(before, after) {
  const action = ACTIONS.find(([pattern]) => pattern.test(after))?.[1] ?? null;
  const requestedItems = findRequestedItems(`${before}当日${after}`);
  if (requestedItems.length > 0) {
    return { title: requestedItems.join("・"), items: requestedItems, action };
  }
  const objects = findDeadlineObjects(before, after);
  if (objects.length === 0) return { title: null, items: [], action };
  const isHandedIn = action === "提出" || action === "返却";
  const title = action ? `${objects.join("・")}の${action}` : objects.join("・");
  return { title, items: isHandedIn ? objects : [], action };
}

function findNamedEvent(before, after) {
  const clause = removeTimes(after);
  const nounVerb = clause.match(NOUN_VERB);
  if (nounVerb) return getLastNounPhrase(clause.slice(0, nounVerb.index)) + nounVerb[1];
  const attribute = clause.match(/^の([^、。はをにでが]{2,16})/)?.[1];
  return [
    getLastNounPhrase(getTextBefore(clause, HOLD_VERB).replace(/^(?:には|に|は|から|より)/, "")),
    getLastNounPhrase(getTextBefore(clause, COPULA).replace(/^(?:から|まで|より)?[はが]/, "")),
    attribute && endsLikeEvent(attribute) ? attribute : "",
    getLastNounPhrase(getTextBefore(before, OBJECT_PARTICLE))
  ].find(
    (phrase) =>
      removeBrackets(phrase).length >= 2 &&
      !/^(?:[今来本先][月週日年]度?|予定|日程|次回)$/.test(phrase)
  );
}

/** Returns the event that a sentence announces for the date, or null. */
export function findAnnouncedEvent(before, after) {
  const title = findNamedEvent(before, after);
  return title && title.length <= MAX_TITLE_LENGTH ? title : null;
}

/** Returns the longest listed event in the text, or null. */
export function findListedEvent(text) {
  const words = findWords(text, EVENT_WORDS).map(({ word }) => word);
  return words.sort((a, b) => b.length - a.length)[0] ?? null;
}
