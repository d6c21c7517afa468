import { REIWA_YEAR_OFFSET } from "../../candidates/resolveDate.js";
import { containsDate, parseDateNumber } from "./dates.js";
import { combinePatterns } from "./patterns.js";
import { isSentence, trimSymbols } from "./phrases.js";
import { containsStartTime } from "./times.js";

const MAX_HEADING_LENGTH = 28;
// "◆遠足", "【遠足】"
const HEADING_MARK = /^[◆◇■□●○〇◎★☆♪▼▽*]|^【[^】]*$|^[【〈<《≪[].*[】〉>》≫\]]$/;
// The end of "遠足に行きます!"
export const ANNOUNCEMENT_VERB = /(?:に行き|があり|が始まり|を(?:し|行い|開催し))ます[!♪]*$/;
// What follows the topic in "遠足について", "運動会開催のお知らせ" and "教室の参加者募集"
const TOPIC_SUFFIX = combinePatterns([
  /(?:の?(?:開催|実施))?(?:について|につきまして|に関して|に関する).{0,8}$/,
  /(?:の?(?:開催|実施))?の(?:お知らせ|おしらせ|[ご御]?案内|ご連絡|お願い|おねがい).{0,8}$/,
  /の(?:開催|実施)$|の?(?:参加者|受講生)大?募集$/,
  ANNOUNCEMENT_VERB
]);
// The end of "遠足(雨でも行います)"
const BRACKETED_SENTENCE = /\([^()]+[まで]す\)$/;
// The year, number or quotation marks in "令和9年度 運動会", "2.遠足" and "「秋祭り」"
const TOPIC_DECORATION = /^(?:令和\d{1,2}年度 ?|\d{1,2}[.) -] ?)|[「」『』]/g;
// Headings that name no event.
const GENERIC_TOPIC = combinePatterns([
  // "6月の予定", "園だより"
  /予定|よてい|だより|便り|通信|カレンダー|月号|行事名?$|ぎょうじ|計画表|注意(?:事項|点)?$/,
  // "お願い", "保護者各位"
  /^(?:お知らせ|おしらせ|お願い|おねがい|連絡|ご案内|その他|注意|[表裏]面|回覧|保護者(?:の皆|各位|様))/,
  // The issuer: "桜小学校長", "町内会", "保健室より"
  /(?:学校|[育稚も]園)長?$|(?:子供|[子こ]ども|自治|町内?|育成)会$|(?:から|より)$/,
  // At most one character
  /^.?$/
]);
// "6月", "7・8月", but not 6月中 or 6月まで.
const MONTH_HEADING =
  /(?<![\d〜])(?:(?<firstMonth>1[0-2]|[1-9])[・、])?(?<month>1[0-2]|[1-9])(?:月|がつ)(?![\d中上下末初生頃ま以か])/;
const HEADING_YEAR = /(?:令和|20)\d{1,2}年度?/;
const SCHEDULE_WORD = /予定|よてい|行事|ぎょうじ|号|だより|便り|通信|カレンダー|こよみ|準備|献立/;
// "お誕生日おめでとう", "6月生まれのおともだち"
const BIRTHDAY_HEADING =
  /(?:誕生日|たんじょうび)おめでとう|(?:生|う)まれの(?:お?友|おとも|子|みな)/;
// "年間行事予定", "令和9年度 PTA活動計画"
const ANNUAL_PLAN =
  /年間.{0,4}(?:予定|計画|行事|スケジュール|カレンダー)|年度\D{0,12}(?:行事|活動|事業)(?:計画|予定)|年度\D{0,4}スケジュール/;
// "令和9年度", "2027年度"
const SCHOOL_YEAR = /(?:(?:和|R)(?<eraYear>\d{1,2}|元)|(?<year>20\d\d))\)?年度/;

/** Tells whether the wording or the decoration of a line makes it a heading. */
export function isHeadingText(text) {
  if (text.length > MAX_HEADING_LENGTH || isSentence(text)) return false;
  if (containsDate(text) || containsStartTime(text)) return false;
  return HEADING_MARK.test(text) || TOPIC_SUFFIX.test(text) || SCHEDULE_WORD.test(text);
}

export const isBirthdayHeading = (text) => BIRTHDAY_HEADING.test(text) && !isSentence(text);

/** Returns the event that a heading names (◆遠足について gives 遠足), or null for a generic one. */
export function getHeadingTopic(text) {
  const subject = trimSymbols(
    trimSymbols(text).replace(BRACKETED_SENTENCE, "").replace(TOPIC_SUFFIX, "")
  );
  const topic = subject.replace(TOPIC_DECORATION, "");
  return GENERIC_TOPIC.test(topic) ? null : topic;
}

/** Returns the month of a heading such as 6月号, 7月の予定 or a lone 8月, otherwise null. */
export function parseMonthHeading(text) {
  const match = text.match(MONTH_HEADING);
  if (!match || text.length > MAX_HEADING_LENGTH || isSentence(text)) return null;
  const otherText = trimSymbols(text.replace(match[0], "").replace(HEADING_YEAR, ""));
  if (otherText !== "" && !SCHEDULE_WORD.test(otherText)) return null;
  return Number(match.groups.firstMonth ?? match.groups.month);
}

/** Returns the Gregorian school year of an annual plan, or null for any other sheet. */
export function findAnnualPlanYear(texts) {
  const titleText = texts.find((text) => ANNUAL_PLAN.test(text) && !isSentence(text));
  if (!titleText) return null;
  const match = [titleText, ...texts].map((text) => text.match(SCHOOL_YEAR)).find(Boolean);
  if (!match) return null;
  const { year, eraYear } = match.groups;
  return year ? Number(year) : parseDateNumber(eraYear) + REIWA_YEAR_OFFSET;
}
