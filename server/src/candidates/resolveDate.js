import { addMonths, differenceInCalendarDays, getDay, isExists } from "date-fns";

export const REIWA_YEAR_OFFSET = 2018;
const SCHOOL_YEAR_FIRST_MONTH = 4;
// The API writes a year with four digits.
const MAX_YEAR = 9999;
const MAX_PAST_DAYS = 60;
const MAX_CERTAIN_FUTURE_DAYS = 305;

/**
 * Returns local midnight of a calendar date (`month` is 1 to 12), or null when it is impossible.
 */
export function createDate(year, month, day) {
  return year <= MAX_YEAR && isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}

/** Returns the Gregorian year printed with the date, or null. */
export function getPrintedYear({ year, eraYear }) {
  return year ?? (eraYear ? eraYear + REIWA_YEAR_OFFSET : null);
}

/** Returns the month (1 to 12) that is `monthCount` months after `month`. */
export const shiftMonth = (month, monthCount) => ((month + monthCount + 11) % 12) + 1;

export function hasWeekdayMismatch(date, { weekday }) {
  return Number.isInteger(weekday) && getDay(date) !== weekday;
}

/** Returns `day` in the month that is `monthOffset` months from `baseDate`, or null. */
export function createDateInMonth(baseDate, monthOffset, day) {
  const monthDate = addMonths(baseDate, monthOffset);
  return createDate(monthDate.getFullYear(), monthDate.getMonth() + 1, day);
}

function inferYear({ month, day }, referenceDate) {
  const year = referenceDate.getFullYear();
  // The Date constructor overflows 29 February, so a leap day still moves to the following year.
  const pastDays = differenceInCalendarDays(referenceDate, new Date(year, month - 1, day));
  return pastDays > MAX_PAST_DAYS ? year + 1 : year;
}

/** The month is certain only when the weekday fits exactly one of the three nearest months. */
function inferMonth(printedDate, referenceDate) {
  const monthOffsets = printedDate.day >= referenceDate.getDate() ? [0, 1, -1] : [1, 0, -1];
  const options = monthOffsets
    .map((monthOffset) => createDateInMonth(referenceDate, monthOffset, printedDate.day))
    .filter(Boolean);
  const matches = options.filter((date) => !hasWeekdayMismatch(date, printedDate));
  const isUncertain = !Number.isInteger(printedDate.weekday) || matches.length !== 1;
  return { date: matches[0] ?? options[0] ?? null, isUncertain, isYearUncertain: false };
}

/**
 * Resolves a PrintedDate to `{ date, isUncertain, isYearUncertain }`; `date` is null when the
 * printed date is impossible. `referenceDate` is the issue date or the scan date, and
 * `schoolYear` is set only on an annual plan.
 */
export function resolveDate(printedDate, { referenceDate, schoolYear }) {
  const { month, day } = printedDate;
  if (!month) return inferMonth(printedDate, referenceDate);

  const planYear = schoolYear ? schoolYear + (month < SCHOOL_YEAR_FIRST_MONTH ? 1 : 0) : null;
  const knownYear = getPrintedYear(printedDate) ?? planYear;
  const date = createDate(knownYear ?? inferYear(printedDate, referenceDate), month, day);
  const isYearUncertain =
    date !== null &&
    knownYear === null &&
    differenceInCalendarDays(date, referenceDate) > MAX_CERTAIN_FUTURE_DAYS;
  return { date, isUncertain: false, isYearUncertain };
}
