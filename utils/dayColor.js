import { getWeekdayName } from "./dates";
import { getHolidayName } from "./holidays";

/** Returns the colour that Japanese calendars print `date` in, from the theme's `colors`. */
export function getDayColor(date, colors) {
  if (getWeekdayName(date) === "日" || getHolidayName(date)) return colors.holiday;
  return getWeekdayName(date) === "土" ? colors.saturday : colors.text;
}
