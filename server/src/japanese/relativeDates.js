import { addDays, addWeeks, getDay, nextDay, startOfWeek } from "date-fns";
import { DAYS_PER_WEEK, parseWeekday } from "./weekdays.js";

/**
 * @typedef {object} RelativeDate Has `dayOffset`, or `weekday` and optionally `weekOffset`.
 * @property {true} isRelative
 * @property {number} [dayOffset]
 * @property {number} [weekday] 0 is Sunday.
 * @property {number} [weekOffset] Absent for the next day that has the weekday.
 * @property {boolean} [isWeekOpen] True when a heading must say which week it is.
 */

const DAY_OFFSETS = { 明日: 1, あした: 1, 明後日: 2, あさって: 2, しあさって: 3 };
const WEEK_OFFSETS = { 今週: 0, 今週末: 0, 来週: 1, 週明け: 1, 再来週: 2 };
// A weekday alone is a date only as a deadline ("金曜日までに"), or as the start of a row.
const RELATIVE_DATE = new RegExp(
  [
    `(?<![説発証照])(?<dayWord>${Object.keys(DAY_OFFSETS).join("|")})(?!香|へ(?![順延変振]))`,
    `(?<weekWord>${Object.keys(WEEK_OFFSETS).join("|")}|今度|次)の?、? ?(?<weekday>[月火水木金土日])曜日?`,
    `(?<![週第\\d〜・、]|から|[週第\\d]の?.?)(?<bareWeekday>[月火水木金土日])曜日?(?=までに|に(?:持たせ|持って|お持ち))`,
    `(?<=^[・●]?)(?<rowWeekday>[月火水木金土日])曜日?(?=[ :][^\\d〜午]{2})`
  ].join("|"),
  "g"
);
// What separates a relative word from the printed date that it names: "明日(6月9日)", "明日、6/9"
const SAME_DAY_CONNECTOR = /^[ (、の)]{0,2}$/;

function parseRelativeDate({ dayWord, weekWord, weekday, bareWeekday, rowWeekday }) {
  if (dayWord) return { isRelative: true, dayOffset: DAY_OFFSETS[dayWord] };
  return {
    isRelative: true,
    weekday: parseWeekday(weekday ?? bareWeekday ?? rowWeekday),
    weekOffset: WEEK_OFFSETS[weekWord],
    isWeekOpen: rowWeekday !== undefined
  };
}

/** Finds 明日 and 来週の月曜日, in the format of findDates, unless one of `printedDates` names the day. */
export function findRelativeDates(text, printedDates) {
  if (text.search(RELATIVE_DATE) === -1) return [];
  const isPrinted = ({ start, end }) =>
    printedDates.some(
      (printed) =>
        printed.end >= start &&
        SAME_DAY_CONNECTOR.test(text.slice(end, Math.max(end, printed.start)))
    );
  return [...text.matchAll(RELATIVE_DATE)]
    .map(({ 0: expression, index, groups }) => ({
      start: index,
      end: index + expression.length,
      days: [{ date: parseRelativeDate(groups), endDate: null }]
    }))
    .filter(
      (expression) => !isPrinted(expression) && !/「[^」]*$/.test(text.slice(0, expression.start))
    );
}

/** Returns the Date of a RelativeDate, counted from `referenceDate`. A week starts on Monday. */
export function resolveRelativeDate({ dayOffset, weekday, weekOffset }, referenceDate) {
  if (dayOffset) return addDays(referenceDate, dayOffset);
  if (weekOffset === undefined) return nextDay(referenceDate, weekday);
  const monday = addWeeks(startOfWeek(referenceDate, { weekStartsOn: 1 }), weekOffset);
  return addDays(monday, (weekday - getDay(monday) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
