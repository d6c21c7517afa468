import { combinePatterns } from "./patterns.js";
import { findRelativeDates } from "./relativeDates.js";
import { maskSpans, trimSymbols } from "./sentences.js";
import { parseWeekday } from "./weekdays.js";

const MONTH = String.raw`1[0-2]|0?[1-9]`;
const DAY = String.raw`3[01]|[12]\d|0?[1-9]`;
// "令和9年", "R9.", "2027/", "9年6月". A bare era year starts at 7, because 1年 to 6年 are grades.
const YEAR = combinePatterns([
  /(?:令和|R)(?<eraYear>\d{1,2}|元)[年./]/,
  /(?<year>20\d\d)[年./]/,
  /(?<!\d)(?<bareEraYear>[7-9]|1\d)年(?=\d{1,2}月)/
]).source;
// Any short text in brackets, because the weekday may be misread: (水), (月・祝), (月〜金).
const BRACKETED_WEEKDAY =
  /[^()\d]{0,2}|.[〜・][月火水木金土日]|[^()\d]{1,2}(?:曜日?|ようび)?[・、]?(?:祝日?|振?休)?/
    .source;
// "(水)", "水曜日", ":水"
const WEEKDAY = combinePatterns([
  new RegExp(String.raw`\((?<weekday>${BRACKETED_WEEKDAY})\)`),
  /[ の]?(?<longWeekday>[月火水木金土日]曜(?:日(?!課)|(?!日|課|(?<=[土日]曜)(?:参観|授業|保育|学級|学[習校]|公開))))/,
  /:(?<colonWeekday>[月火水木金土日])/
]).source;
// Excludes 3日間, 2日目, 4日分, the 日 of 日本, and "one day": 1日入園, 1日開催.
const NOT_A_DURATION = String.raw`(?![間目分課程時頃]|(?<![月/]\d\d?日)本(?![番校園部読])|(?<=(?<![\d月/])1日)(?:入[園学](?!式)|体験|だけ|開催|で[^す]))`;
// "6月", "6がつ", "6/". A dot separates the month only after a year, as in 2027.6.9.
const YEAR_AND_MONTH = String.raw`(?:${YEAR})?(?<month>${MONTH})(?:月|がつ|/|(?<=(?:[R和]|20\d)\d{1,2}\.\d{1,2})\.)`;
const NOT_INSIDE_A_NUMBER = String.raw`(?<![\d:,./泊第-]|第\d[・、])`;
const DAY_AND_UNIT = String.raw`(?<day>${DAY})(?!\d)(?<dayUnit>(?:日|にち)${NOT_A_DURATION})?`;
// "6月9日(水)", "6/9", "9日", or a bare "9", which groupTokens keeps only in a list or a range.
const DATE = new RegExp(
  `(?:${YEAR_AND_MONTH}|${NOT_INSIDE_A_NUMBER})${DAY_AND_UNIT}(?:${WEEKDAY})?`,
  "g"
);
// What follows a number that is no day: "円", "校時", "cm".
const QUANTITY_UNIT =
  /^(?:[日時分円年才歳名人回号個本枚組%:/-]|[a-z]|校時|学[期年]|泊|ページ|の[大量]|程度)/;
const RANGE_CONNECTOR = /^ ?(?:〜|から|より)、? ?(?:翌日?の?)?$/;
/** The text after the day that an event is moved to: "に延期", "へ1日繰り上げ". */
export const MOVE_PHRASE =
  /[にへ](?:日程を|[^をが]{0,4}?)(?:延期|変更|順延|振り?替(?![休日])|繰り?[上下]|ず[られ]|移[しす]|移動させ|延[ばび]|動かし|改め(?!て)|早(?:め(?![にの])|ま)|前倒し(?!で)|日延べ)/;
// "9日から16日に変更" is no range.
const CHANGE = new RegExp(String.raw`^(?: ?[\d:時分半]{2,6})?${MOVE_PHRASE.source}`);
const LIST_CONNECTOR = /^(?:[・、.]|と|及び|および|、? ?(?:または|又は) ?)$/;

// A bullet or a number may precede the date that starts a row.
const MAX_BULLET_LENGTH = 3;
const SESSION_NUMBER = /^第\d{1,2}回 /;

export const createPrintedDate = (parts) => ({
  year: null,
  eraYear: null,
  month: null,
  weekday: null,
  ...parts
});

export const convertToPrintedDate = (date) =>
  createPrintedDate({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });

/** Tells whether a PrintedDate has neither a month nor a weekday. */
export const isBareDay = ({ month, weekday }) => month === null && weekday === null;

/** Returns null for an unmatched group. 元年 is year 1. */
export const parseDateNumber = (digits) =>
  digits === undefined ? null : Number(digits.replace("元", "1"));

/**
 * Converts a match of DATE to `{ date, start, end, isBareNumber }`, or to null when it is no date.
 */
function createToken(match, text) {
  const { year, eraYear, bareEraYear, month, day, dayUnit } = match.groups;
  const weekdayText = match.groups.weekday ?? match.groups.longWeekday ?? match.groups.colonWeekday;
  const weekday = parseWeekday(weekdayText ?? "");
  const end = match.index + match[0].length;
  const hasUnit = dayUnit !== undefined || weekday !== null;
  const isQuantity = !hasUnit && weekdayText === undefined && QUANTITY_UNIT.test(text.slice(end));
  if (isQuantity) return null;
  return {
    date: createPrintedDate({
      year: parseDateNumber(year),
      eraYear: parseDateNumber(eraYear ?? bareEraYear),
      month: parseDateNumber(month),
      day: Number(day),
      weekday
    }),
    start: match.index,
    end,
    isBareNumber: month === undefined && !hasUnit
  };
}

/** Splits tokens into runs joined by range or list connectors: 2・16日, 6/14(月)〜18(金). */
function groupTokens(tokens, text) {
  const groups = [];
  for (const token of tokens) {
    const previous = groups.at(-1)?.at(-1);
    const connector = previous ? text.slice(previous.end, token.start) : "";
    const isRangeEnd = RANGE_CONNECTOR.test(connector) && !CHANGE.test(text.slice(token.end));
    // The bare numbers of a list ascend in one month: the 5 of "9日、5・6年" is a grade, and the 1 of
    // "1.6月9日" numbers its line.
    const isListed =
      LIST_CONNECTOR.test(connector) &&
      !(token.isBareNumber && token.date.day <= previous.date.day) &&
      !(groups.at(-1)[0].isBareNumber && token.date.month);
    if (isRangeEnd || isListed) groups.at(-1).push({ ...token, isRangeEnd });
    else groups.push([token]);
  }
  return groups.filter((group) => group.some((token) => !token.isBareNumber));
}

/** A listed day without a month takes that of the day before it: 6月2日・16日. */
function listDays(tokens) {
  const days = [];
  let month = null;
  for (const token of tokens) {
    month = token.date.month ?? month;
    if (token.isRangeEnd) days.at(-1).endDate = token.date;
    else days.push({ date: { ...token.date, month }, endDate: null });
  }
  return days;
}

/**
 * Finds the date expressions in normalized text. Each is `{ start, end, days }`, with one
 * `{ date, endDate }` for each listed day or range. An unprinted month is null, and the `date` of
 * a relative date is a RelativeDate.
 */
export function findDates(text) {
  const tokens = (/\d/.test(text) ? [...text.matchAll(DATE)] : [])
    .map((match) => createToken(match, text))
    .filter(Boolean);
  const printedDates = groupTokens(tokens, text).map((group) => ({
    start: group[0].start,
    end: group.at(-1).end,
    days: listDays(group)
  }));
  return [...printedDates, ...findRelativeDates(text, printedDates)].sort(
    (a, b) => a.start - b.start
  );
}

export const containsDate = (text) => findDates(text).length > 0;

export function startsWithDate(text) {
  return findDates(text.replace(SESSION_NUMBER, ""))[0]?.start <= MAX_BULLET_LENGTH;
}

export const removeDates = (text) => maskSpans(text, findDates(text), " ");

export const isDateOnly = (text) => containsDate(text) && trimSymbols(removeDates(text)) === "";
