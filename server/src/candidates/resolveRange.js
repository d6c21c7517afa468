import { addDays, differenceInCalendarDays, format } from "date-fns";
import { MAX_RANGE_DAYS } from "../limits.js";
import {
  createDate,
  createDateInMonth,
  getPrintedYear,
  hasWeekdayMismatch,
  resolveDate,
  shiftMonth
} from "./resolveDate.js";

const NO_DATE = {
  dates: [null],
  lastDate: null,
  warnings: [],
  isUncertain: false,
  rangeNote: null
};

/** In "28日〜7月2日" only the end has a month, and the start is in that month or the one before. */
function inheritStartMonth(printedStart, printedEnd) {
  if (printedStart.month || !printedEnd?.month) return printedStart;
  const isSameMonth = printedStart.day <= printedEnd.day;
  return { ...printedStart, month: shiftMonth(printedEnd.month, isSameMonth ? 0 : -1) };
}

function resolveEndDate(printedEnd, startDate) {
  const { month, day } = printedEnd;
  if (!month) return createDateInMonth(startDate, day < startDate.getDate() ? 1 : 0, day);
  const yearOffset = month < startDate.getMonth() + 1 ? 1 : 0;
  return createDate(getPrintedYear(printedEnd) ?? startDate.getFullYear() + yearOffset, month, day);
}

/**
 * Resolves an entry's `date` and `endDate` to `{ dates, lastDate, warnings, isUncertain,
 * rangeNote }`.
 * `dates` holds one Date a day, or a single null when the entry has no possible date.
 */
export function resolveRange({ date: printedStart, endDate: printedEnd }, pageContext) {
  if (!printedStart) return NO_DATE;
  const start = resolveDate(inheritStartMonth(printedStart, printedEnd), pageContext);
  if (!start.date) return NO_DATE;

  const endDate = printedEnd ? resolveEndDate(printedEnd, start.date) : start.date;
  const isEndValid = endDate !== null && endDate >= start.date;
  const dayCount = isEndValid ? differenceInCalendarDays(endDate, start.date) + 1 : 1;
  const isTruncated = dayCount > MAX_RANGE_DAYS;
  const isWeekdayWrong =
    hasWeekdayMismatch(start.date, printedStart) ||
    (isEndValid && hasWeekdayMismatch(endDate, printedEnd ?? printedStart));

  return {
    dates: Array.from({ length: Math.min(dayCount, MAX_RANGE_DAYS) }, (_, dayIndex) =>
      addDays(start.date, dayIndex)
    ),
    lastDate: isEndValid ? endDate : start.date,
    warnings: [
      isWeekdayWrong && "weekdayMismatch",
      start.isYearUncertain && "uncertainYear",
      isTruncated && "rangeTruncated"
    ].filter(Boolean),
    isUncertain: start.isUncertain || !isEndValid,
    rangeNote: isTruncated
      ? `期間：${format(start.date, "M月d日")}〜${format(endDate, "M月d日")}`
      : null
  };
}
