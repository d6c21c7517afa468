import { daysInWeek } from "date-fns/constants";
import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { toDateString } from "./dates";

const CELL_LINE_COUNT = 3;

export function isSameMonth(firstDate, secondDate) {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Counts the titles that fit in a day's cell, where a holiday's name and "+n" take a line each. */
export function countVisibleEvents(eventCount, isHoliday) {
  const lineCount = isHoliday ? CELL_LINE_COUNT - 1 : CELL_LINE_COUNT;
  return eventCount <= lineCount ? eventCount : lineCount - 1;
}

export function getMonthRange(date) {
  return {
    startDate: toDateString(startOfMonth(parseISO(date))),
    endDate: toDateString(endOfMonth(parseISO(date)))
  };
}

/** Returns the first day of the month `monthCount` months from the month of `date`. */
export function shiftMonth(date, monthCount) {
  return toDateString(addMonths(startOfMonth(parseISO(date)), monthCount));
}

/** Returns the weeks of the month of `date`, from Sunday, with null for days of other months. */
export function listMonthWeeks(date) {
  const start = startOfMonth(parseISO(date));
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map(toDateString);
  const cells = [...Array(start.getDay()).fill(null), ...dates];
  return Array.from({ length: Math.ceil(cells.length / daysInWeek) }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, day) => cells[weekIndex * daysInWeek + day] ?? null)
  );
}
