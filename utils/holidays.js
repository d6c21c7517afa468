import { isSaturday, isSunday, parseISO } from "date-fns";
import { isHoliday } from "japanese-holidays";
import { COLORS } from "../constants/colors";

/** Returns the name of the Japanese public holiday on `date`, or undefined. */
export function getHolidayName(date) {
  return isHoliday(parseISO(date));
}

export function getDayColor(date) {
  if (isSunday(parseISO(date)) || getHolidayName(date)) return COLORS.holiday;
  return isSaturday(parseISO(date)) ? COLORS.saturday : COLORS.text;
}
