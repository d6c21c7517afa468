import { getDay } from "date-fns";
import { resolveDate } from "../../../../candidates/resolveDate.js";

/** Returns the month (1 to 12) that is `monthCount` months after `month`. */
export const shiftMonth = (month, monthCount) => ((month + monthCount + 11) % 12) + 1;

/** Tells whether a PrintedDate exists and falls on its printed weekday. */
export function matchesWeekday(printedDate, context) {
  const { date } = resolveDate(printedDate, context);
  return date !== null && getDay(date) === printedDate.weekday;
}
