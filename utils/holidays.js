import { parseISO } from "date-fns/parseISO";
import { isHoliday } from "japanese-holidays";
import { COLORS } from "../constants/colors";
import { getWeekdayName } from "./dates";

/** Returns the name of the Japanese public holiday on `date`, or undefined. */
export function getHolidayName(date) {
  return isHoliday(parseISO(date));
}

export function getDayColor(date) {
  if (getWeekdayName(date) === "日" || getHolidayName(date)) return COLORS.holiday;
  return getWeekdayName(date) === "土" ? COLORS.saturday : COLORS.text;
}
