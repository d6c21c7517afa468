import { containsDate } from "./dates.js";
import { combinePatterns } from "./patterns.js";
import { LIST_MARK, hasPredicate, isSentence, trimSymbols, unquote } from "./sentences.js";
import { findTimeSpans } from "./times.js";

const MAX_HEADING_LENGTH = 36;
// "◆遠足", "【遠足】", "第1回「…」"
const HEADING_MARK = /^[◆◇■●○〇◎★☆♪▼▽▶*]|^【|^[〈<《≪[〜].*[〉>》≫\]〜]$|^第\d+回|^「.*」$/;
// The end of "遠足に行きます!"
const ANNOUNCEMENT_VERB =
  /(?:に行き|に入り|があり|が始まり|を(?:し|行い|開催し))ます[!♪]*$|の.{2,3}が[か変]わりま(?:す|した)$/;
// What follows the topic in "遠足について", "運動会開催のお知らせ" and "教室の参加者募集"
const TOPIC_SUFFIX = combinePatterns([
  /(?:の?(?:開催|実施|中止|取りやめ|延期|(?:日程|日時)?の?変更)(?:と.{2,3})?)?(?:[にの]ついて|につきまして|に向けて|に関して|に関する).{0,8}(?:\([^()]*\))?$/,
  /(?:へ?の?(?:開催|実施|(?:中止|取りやめ|延期)(?:と.{2,4})?|(?:日程|日時)?の?変更|ご?協力|ご?参加))?の(?:ごあんない|おさそい|ご招待|お知らせ|おしらせ|[ご御]?案内|ご?連絡|ご通知|お願い|おねがい|お誘い|リマインド|件).{0,8}(?:\([^()]*\))?$/,
  /(?:の(?:持ち物|準備物))(?:について)?$|[のを](?:開催|実施)$|の?(?:参加者|受講生)大?募集.?$|(?<=[^ ]{3})の?(?:参加者|当選者|お手伝い)(?:の(?:方|皆様|皆さん?ま?))?へ$|(?<=ボランティア|当番)の(?:方|皆様)へ$/,
  /の?開催案内$|の(?:開催|実施)日$/,
  ANNOUNCEMENT_VERB
]);
// What surrounds the topic in "【重要】令和9年度 運動会(雨でも行います)" and "料理教室〜プロに学ぶ〜"
const TOPIC_DECORATION = combinePatterns(
  [
    /(?:^|(?<=年度 ?))(?:[【[][^】\]]*[】\]] ?(?=..))+/,
    /(?:令和\d{1,2}|20\d\d)年度 ?|^\(.\) ?|^第\d+回(?=「)|^(?:[今来]月|本日)の/,
    /(?<=\p{L}{3}) ?\p{So}? ?[〜【][^〜】]{3,}[〜】].*|\((?:[^()]+[まで]す|[^()]{11,})\)$/u
  ],
  "gu"
);
// Headings that name no event.
const GENERIC_TOPIC = combinePatterns([
  // "6月の予定", "園だより"
  /^\d+月$|(?<!利用)予定|よてい|こよみ|だより|便り|通信|つうしん|(?:^|[月事園校の ])(?:カレンダー|スケジュール)|スケジュール$|月号|行事名?$|ぎょうじ|計画表|注意(?:事項|点)?$/,
  // The label of the fields below: "次回の開催日", "日程と会場"
  /^(?:次回|今後)(?:から|以降)?$|^(?:開催|実施)日$|^日[程時].?(?:会場|場所)$/,
  // "お願い", "保護者各位"
  /お知らせ|おしらせ|お願い|おねがい|概要$|^(?:ご?連絡|ご案内|その他|注意|重要|緊急|中止$|延期$|変更$|お[わ詫]び|訂正|再送|[表裏]面|回覧|以上|敬具)|各位|(?:様|さま|さん|方)へ$|皆(?:様|さま)|保護者 ?様|場合$/,
  // The issuer: "桜小学校長", "町内会", "保健室より"
  /(?:[小中]学校|[育稚も]園|保育所)長?$|(?:子供|[子こ]ども|自治|町内?|育成|おやじの|父母の)会$|PTA$|(?:福祉協議|協|連合)会$|(?:学童|児童)クラブ$|(?:から|より)$/,
  // Only an event's terms, audience, credit or session: "参加無料", "3歳", "©製作委員会", "DAY 2"
  /^.{0,5}(?:無料|方法|人数)$|問い?合わ?せ先?$|^お?申し?込み?(?:は|$)|^[小雨荒][天雨].{2}$|^先着(?:順|\d+.)$|^要予約|^(?:予約|申込)(?:不要|制)$|^(?:第[\d・]+ ?)?.曜日$|^開催決定|方[はも]$|^\(C\)|^©|^DAY ?\d|^\d(?:歳児?|年生?)$/,
  // At most one character
  /^.?$/
]);
// "6月", "7・8月", but not 6月中 or 6月まで.
const MONTH_HEADING =
  /(?<!\d|[\d月]〜)(?:(?<firstMonth>1[0-2]|[1-9])[・、])?(?<month>1[0-2]|[1-9])(?:月|がつ)(?![\d中上下末初生頃ま以か])/;
const HEADING_YEAR = /(?:令和|20)\d{1,2}年度?/;
const SCHEDULE_WORD =
  /予定|よてい|行事|ぎょうじ|(?<!番)号|だより|便り|通信|カレンダー|こよみ|準備|献立/;

/** "お誕生日おめでとう", "6月生まれのおともだち" */
export const BIRTHDAY_HEADING =
  /(?:誕生日?|たんじょうび) ?おめでとう|(?:生|う)まれの(?:お?友|おとも|子|みな)|誕生児/;
/** The start of "講座名:親子ヨガ" */
export const NAME_LABEL = /^.{0,4}(?:名|タイトル|テーマ|演題):|^.{0,2}(?:行事|講座)名 /;
/** The line above a reply slip. */
export const CUT_LINE =
  /^\P{L}*(?:き ?. ?と ?り|切 ?り? ?取 ?り?|キ ?リ ?ト ?リ) ?(?:線|せん)?\P{L}*$/u;

const hasHeadingMark = (text) => HEADING_MARK.test(text);

/** Tells whether the text is worded as the title of a notice: 遠足について, 遠足のお知らせ. */
export const hasTopicSuffix = (text) => TOPIC_SUFFIX.test(trimSymbols(text));

export const removeTopicSuffix = (text) => trimSymbols(trimSymbols(text).replace(TOPIC_SUFFIX, ""));

/** Tells whether the text is short, and has no date, no time and no verb other than 行います. */
export function canBeHeading(text) {
  const topic = text.replace(TOPIC_DECORATION, "").replace(ANNOUNCEMENT_VERB, "");
  const isClause = isSentence(topic) || text.endsWith("、");
  if (isClause || trimSymbols(topic).length > MAX_HEADING_LENGTH) return false;
  return !containsDate(text) && findTimeSpans(text).length === 0 && !/^\([^()]{3,}\)$/.test(text);
}

/** Tells whether the wording or the decoration of a line makes it a heading. */
export const isHeadingText = (text) =>
  canBeHeading(text) &&
  (BIRTHDAY_HEADING.test(text) ||
    hasHeadingMark(text) ||
    hasTopicSuffix(text) ||
    SCHEDULE_WORD.test(text));

/** Returns the event that a heading names (◆遠足について gives 遠足), or null for a generic one. */
export function getHeadingTopic(text) {
  const topic = unquote(
    removeTopicSuffix(
      text
        .replace(/^「(.*』.*)」$/, "$1")
        .replace(LIST_MARK, "")
        .replace(NAME_LABEL, "")
        .replace(TOPIC_DECORATION, "")
    )
  );
  return GENERIC_TOPIC.test(topic) || CUT_LINE.test(text) || hasPredicate(topic) ? null : topic;
}

/** Returns the month of a heading such as 6月号, 7月の予定, 園庭開放(7月) or a lone 8月, otherwise null. */
export function parseMonthHeading(text) {
  const match = text.match(MONTH_HEADING);
  if (!match || text.length > MAX_HEADING_LENGTH || isSentence(text)) return null;
  const otherText = trimSymbols(text.replace(match[0], "").replace(HEADING_YEAR, ""));
  const isBracketed = text.endsWith(`(${match[0]})`);
  if (otherText !== "" && !isBracketed && !SCHEDULE_WORD.test(otherText)) return null;
  return Number(match.groups.firstMonth ?? match.groups.month);
}
