import { WEEKDAY_NAMES } from "../candidates/printedSheet.js";

export const DAYS_PER_WEEK = 7;
export const SCHOOL_DAYS_PER_WEEK = 5;

const WEEKDAY_READINGS = ["にち", "げつ", "か", "すい", "もく", "きん", "ど"];
const WEEKDAY_DECORATION = /[()\s・、:]|曜日?|ようび|祝日?|振?休/g;

/** Returns 0 (Sunday) to 6 when the whole text is a weekday, such as 水, (月祝) or 金曜日. */
export function parseWeekday(text) {
  const name = text.replace(WEEKDAY_DECORATION, "");
  const weekday = Math.max(WEEKDAY_READINGS.indexOf(name), [...WEEKDAY_NAMES].indexOf(name));
  return weekday === -1 ? null : weekday;
}

export const isWeekday = (text) => parseWeekday(text) !== null;
