import { getDay } from "date-fns";
import { resolveDate } from "../../../../candidates/resolveDate.js";
import { CERTAINTY } from "../drafts.js";
import { createPrintedDate } from "../grammar/dates.js";
import { LEGIBLE_CONFIDENCE } from "../text/legibility.js";

// Costs of the Viterbi search. Overruling a legible day number costs more than two skips, so a
// sparse table is never pulled into a sequence.
const COST = {
  wrongDay: 1.2,
  wrongLegibleDay: 1.8,
  wrongMonth: 3,
  wrongWeekday: 1.4,
  outsideHeadingMonth: 0.5,
  // Slightly negative, so that a blank cell repeats the day unless the next day needs a step.
  repeat: -0.1,
  skip: 1,
  perSkippedDay: 0.01,
  goBack: 3,
  perDayFromReference: 0.02
};
const MAX_NEARBY_DAYS = 45;
// One character has no context to help the recognizer, so a weekday needs more than usual.
const MIN_WEEKDAY_CONFIDENCE = 0.85;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Lists each month and day once, in the year that the shared date rules would give it. */
function listCalendarDays(context) {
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

const disagrees = (printed, actual) => printed !== null && printed !== actual;

function getReadingCost(reading, calendarDay) {
  const dayCost = COST.wrongDay + COST.wrongLegibleDay * reading.confidence;
  return (
    disagrees(reading.day, calendarDay.day) * dayCost +
    disagrees(reading.month, calendarDay.month) * COST.wrongMonth +
    disagrees(reading.weekday, calendarDay.weekday) * COST.wrongWeekday +
    disagrees(reading.month ?? reading.headingMonth, calendarDay.month) * COST.outsideHeadingMonth
  );
}

function getStartCost(reading, calendarDay) {
  if ((reading.month ?? reading.headingMonth) === calendarDay.month) return 0;
  // A sheet looks ahead, so a day in the past is less likely than one equally far in the future.
  const distance = calendarDay.offset < 0 ? -2 * calendarDay.offset : calendarDay.offset;
  return distance * COST.perDayFromReference;
}

const findCheapest = (paths) => paths.reduce((best, path) => (path.cost < best.cost ? path : best));

/** Extends the cheapest path to each calendar day by one reading, `step` days after the last. */
function extendPaths(paths, { step, mayRepeat }) {
  const cheapestPath = findCheapest(paths);
  let skipOrigin = paths[0];
  const getSkipCost = (origin, index) =>
    origin.cost + Math.abs(index - origin.index) * COST.perSkippedDay;
  return paths.map((path, index) => {
    if (path.cost < getSkipCost(skipOrigin, index)) skipOrigin = path;
    return findCheapest([
      { index, previous: path, cost: mayRepeat ? path.cost + COST.repeat : Infinity },
      { index, previous: paths[index - step], cost: paths[index - step]?.cost ?? Infinity },
      { index, previous: skipOrigin, cost: getSkipCost(skipOrigin, index) + COST.skip },
      { index, previous: cheapestPath, cost: getSkipCost(cheapestPath, index) + COST.goBack }
    ]);
  });
}

function findCheapestDays(readings, calendarDays) {
  let paths = calendarDays.map((day, index) => ({ index, cost: getStartCost(readings[0], day) }));
  readings.forEach((reading, readingIndex) => {
    if (readingIndex > 0) paths = extendPaths(paths, reading);
    for (const path of paths) path.cost += getReadingCost(reading, calendarDays[path.index]);
  });
  const days = [];
  let path = findCheapest(paths);
  for (; path; path = path.previous) days.unshift(calendarDays[path.index]);
  return days;
}

/** The month is confirmed by print, or by weekdays that fit a month near the reference date. */
function isMonthConfirmed(readings, days) {
  const countAgreeing = (getPrinted, field) =>
    readings.filter((reading, index) => getPrinted(reading) === days[index][field]).length;
  const getMonth = (reading) => reading.month ?? reading.headingMonth;
  const fittingCount = countAgreeing((reading) => reading.weekday, "weekday");
  const wrongCount = readings.filter(({ weekday }) => weekday !== null).length - fittingCount;
  if (wrongCount > Math.max(1, fittingCount)) return false;
  if (readings.some(getMonth)) return countAgreeing(getMonth, "month") > 0;
  return fittingCount * 2 > readings.length && Math.abs(days[0].offset) <= MAX_NEARBY_DAYS;
}

function isDayConfirmed(readings, days, index) {
  const reading = readings[index];
  const followsPrevious = (at) => days[at]?.offset - days[at - 1]?.offset === readings[at]?.step;
  if (reading.mayRepeat && days[index] === days[index - 1]) {
    return isDayConfirmed(readings, days, index - 1);
  }
  const neighborCount = followsPrevious(index) + followsPrevious(index + 1);
  const isWeekdayRight = reading.weekday === days[index].weekday;
  if (disagrees(reading.month, days[index].month)) return neighborCount === 2;
  if (reading.day !== days[index].day) return neighborCount + isWeekdayRight >= 2;
  return (
    isWeekdayRight ||
    neighborCount > 0 ||
    (reading.weekday === null && reading.confidence >= LEGIBLE_CONFIDENCE)
  );
}

/**
 * Finds the run of calendar days that best explains the day cells of a table, which repairs
 * misread digits and supplies the months. A reading is `{ day, month, weekday, headingMonth, step,
 * confidence, weekdayConfidence }`: unread parts are null, and `step` is the expected number of
 * days since the previous reading (or none, with `mayRepeat`). Returns `{ date, certainty }` for each reading.
 */
export function alignDays(readings, context) {
  if (readings.length === 0) return [];
  const days = findCheapestDays(readings, listCalendarDays(context));
  const isMonthCertain = isMonthConfirmed(readings, days);
  return readings.map((reading, index) => {
    const { month, day } = days[index];
    // A legible weekday is passed on, so that a misprint on the sheet is flagged.
    const isLegible = reading.day === day && reading.weekdayConfidence >= MIN_WEEKDAY_CONFIDENCE;
    const isCertain = isMonthCertain && isDayConfirmed(readings, days, index);
    return {
      date: createPrintedDate({ month, day, weekday: isLegible ? reading.weekday : null }),
      certainty: isCertain ? CERTAINTY.high : CERTAINTY.low
    };
  });
}
