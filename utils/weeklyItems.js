import { addDaysToDate, getWeekday } from "./dates";
import { getHolidayName } from "./holidays";

export const WEEKDAYS = { sunday: 0, monday: 1, friday: 5, saturday: 6 };

function isWeekend(date) {
  return [WEEKDAYS.saturday, WEEKDAYS.sunday].includes(getWeekday(date));
}

function isPaused(date, pauses) {
  return pauses.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function isSchoolDay(date, pauses = []) {
  return !isWeekend(date) && !getHolidayName(date) && !isPaused(date, pauses);
}

/** Lists the weekdays of the holidays between `schoolDate` and the previous school day. */
function listSkippedWeekdays(schoolDate, pauses) {
  const weekdays = [];
  let date = addDaysToDate(schoolDate, -1);
  while (!isSchoolDay(date, pauses)) {
    if (!isWeekend(date) && !isPaused(date, pauses)) weekdays.push(getWeekday(date));
    date = addDaysToDate(date, -1);
  }
  return weekdays;
}

function listDueWeekdays(date, pauses, shouldMoveHolidayItems) {
  if (isPaused(date, pauses)) return [];
  // A weekend item is for a lesson or a club, so it neither moves nor receives moved items.
  if (isWeekend(date)) return [getWeekday(date)];
  if (getHolidayName(date)) return [];
  return [getWeekday(date), ...(shouldMoveHolidayItems ? listSkippedWeekdays(date, pauses) : [])];
}

/** Lists the weekly items that the child `childId` (null for 未設定) takes on `date`. */
export function listDueWeeklyItems({ weeklyItems, pauses, shouldMoveHolidayItems }, childId, date) {
  const childItems = weeklyItems.filter((item) => item.childId === childId);
  if (childItems.length === 0) return [];

  const childPauses = pauses.filter((pause) => pause.childId === childId);
  const dueWeekdays = listDueWeekdays(date, childPauses, shouldMoveHolidayItems);
  return childItems.filter((item) => item.weekdays.some((day) => dueWeekdays.includes(day)));
}
