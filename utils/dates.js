import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

export const WEEKDAY_NAMES = ["日", "月", "火", "水", "木", "金", "土"];

export function toDateString(instant) {
  return formatISO(instant, { representation: "date" });
}

export function toTimeString(instant) {
  return format(instant, "HH:mm");
}

/** Returns the local instant of `time` (HH:mm) on `date` (YYYY-MM-DD). */
export function combineDateAndTime(date, time) {
  return parse(time, "HH:mm", parseISO(date));
}

// A date-only string parses as UTC, where every day has the same length.
export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** 0 is Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getWeekdayName(date) {
  return WEEKDAY_NAMES[getWeekday(date)];
}

/** Formats `date` as "7/21". */
export function formatMonthAndDay(date) {
  return `${Number(date.slice(5, 7))}/${getDayOfMonth(date)}`;
}

export function formatYearAndMonth(date) {
  return `${date.slice(0, 4)}年${Number(date.slice(5, 7))}月`;
}

/** Formats the month of `date` as "5月", with the year when it differs from the year of `today`. */
export function formatMonth(date, today) {
  return formatYearAndMonth(date).replace(`${today.slice(0, 4)}年`, "");
}

/** Formats `date` as "5月12日(水)", with the year when it differs from the year of `today`. */
export function formatDate(date, today) {
  return `${formatMonth(date, today)}${getDayOfMonth(date)}日(${getWeekdayName(date)})`;
}

/** Returns 今日, 明日, or undefined for any other day. */
export function getRelativeDayName(date, today) {
  return ["今日", "明日"][countDaysBetween(today, date)];
}

/** Like formatDate, but returns 今日 and 明日 for `today` and the next day. */
export function formatRelativeDate(date, today) {
  return getRelativeDayName(date, today) ?? formatDate(date, today);
}

export function formatTime(time) {
  return time.replace(/^0/, "");
}

/** Returns "9:30〜14:00", "9:30" without `endTime`, and "" without `startTime`. */
export function formatTimeRange({ startTime, endTime }) {
  if (!startTime) return "";
  return endTime ? `${formatTime(startTime)}〜${formatTime(endTime)}` : formatTime(startTime);
}
