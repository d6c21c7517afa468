import holidayJp from "@holiday-jp/holiday_jp";

/** Returns the name of the Japanese public holiday on `date`, or undefined. */
export function getHolidayName(date) {
  // The library names a substitute holiday "春分の日 振替休日", which is too long for a day's cell.
  return holidayJp.holidays[date]?.name.split(" ").at(-1);
}
