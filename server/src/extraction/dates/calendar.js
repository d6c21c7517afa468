import { getDay } from "date-fns";
import { resolveDate } from "../../candidates/resolveDate.js";
import { createPrintedDate } from "../../japanese/dates.js";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Tells whether a PrintedDate exists and falls on its printed weekday. */
export function matchesWeekday(printedDate, context) {
  const { date } = resolveDate(printedDate, context);
  return date !== null && getDay(date) === printedDate.weekday;
}

/**
 * Lists each month and day once, in the year that the shared date rules would give it, as
 * `{ month, day, weekday, offset }` in date order. `offset` is in days from the reference date.
 */
export function listCalendarDays(context) {
  const days = [];
  for (let month = 1; month <= 12; month++) {
    for (let day = 1; day <= 31; day++) {
      const { date } = resolveDate(createPrintedDate({ month, day }), context);
      if (!date) continue;
      const offset = Math.round((date - context.referenceDate) / MILLISECONDS_PER_DAY);
      days.push({ month, day, weekday: getDay(date), offset });
    }
  }
  return days.sort((a, b) => a.offset - b.offset);
}
