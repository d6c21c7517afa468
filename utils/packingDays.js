import { addDaysToDate, getWeekday } from "./dates";
import { isSchoolDay, WEEKDAYS } from "./weeklyItems";

const NOON_HOUR = 12;

/** Today's checklist stays through the morning, and through the hour of the last event's start. */
export function isTodayChecklistCurrent(sections, hour) {
  return (
    hour < NOON_HOUR ||
    sections.some(({ event }) => event?.startTime && hour <= Number(event.startTime.slice(0, 2)))
  );
}

/**
 * Lists the dates after tomorrow that are packed for in advance: Monday on Friday and Saturday, and
 * the next school day when tomorrow is not one.
 */
export function listLaterPackingDates(today) {
  const tomorrow = addDaysToDate(today, 1);
  const dates = [];
  let date = tomorrow;
  while (!isSchoolDay(date)) {
    date = addDaysToDate(date, 1);
    if (getWeekday(date) === WEEKDAYS.monday || isSchoolDay(date)) dates.push(date);
  }
  return dates;
}
