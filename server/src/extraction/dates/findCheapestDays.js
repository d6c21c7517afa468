import { shiftMonth } from "../../candidates/resolveDate.js";

// Costs of the Viterbi search. Overruling a legible day number costs more than two skips, so a
// sparse table is never pulled into a sequence.
const COST = {
  wrongDay: 1.2,
  wrongLegibleDay: 3,
  wrongMonth: 3,
  wrongWeekday: 1.4,
  outsideHeadingMonth: 0.5,
  farFromReference: 0.8,
  // More than any weekday can outweigh.
  farFromHeadingMonth: 10,
  // Slightly negative, so that a blank cell repeats the day unless the next day needs a step.
  repeat: -0.1,
  skip: 1,
  perSkippedDay: 0.01,
  goBack: 3,
  perDayFromReference: 0.002
};
const MAX_OVERHANG_DAYS = 10;
export const MAX_NEARBY_DAYS = 45;

// A path is `{ index, cost, previous }`: the calendar day of the latest reading, the total cost,
// and the path of the reading before it.

export const isMismatch = (printed, actual) => printed !== null && printed !== actual;

/** A table may start in the last days of the month before its heading's, and run into the next. */
function isNearMonth({ month, day }, headingMonth) {
  const nearestMonth = shiftMonth(
    month,
    day > 31 - MAX_OVERHANG_DAYS ? 1 : day <= MAX_OVERHANG_DAYS ? -1 : 0
  );
  return month === headingMonth || nearestMonth === headingMonth;
}

function getReadingCost(reading, calendarDay) {
  const { month, day, weekday, offset } = calendarDay;
  let cost = 0;
  if (reading.isBinding && !isNearMonth(calendarDay, reading.expectedMonth))
    cost += COST.farFromHeadingMonth;
  if (isMismatch(reading.day, day)) {
    cost += COST.wrongDay + COST.wrongLegibleDay * reading.confidence;
  }
  if (isMismatch(reading.month, month)) cost += COST.wrongMonth;
  if (isMismatch(reading.weekday, weekday)) cost += COST.wrongWeekday;
  if (isMismatch(reading.expectedMonth, month)) cost += COST.outsideHeadingMonth;
  if (!reading.expectedMonth && Math.abs(offset) > MAX_NEARBY_DAYS) cost += COST.farFromReference;
  return cost;
}

const findCheapest = (paths) => paths.reduce((best, path) => (path.cost < best.cost ? path : best));

/** Extends the cheapest path to each calendar day by one reading, `step` days after the last. */
function extendPaths(paths, { step, mayRepeat }) {
  const cheapestPath = findCheapest(paths);
  // The cheapest earlier day to skip forward from.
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

/** Returns the calendar day of each reading on the cheapest path, by a Viterbi search. */
export function findCheapestDays(readings, calendarDays) {
  let paths = calendarDays.map(({ offset }, index) => ({
    index,
    cost: Math.abs(offset) * COST.perDayFromReference
  }));
  for (const [readingIndex, reading] of readings.entries()) {
    if (readingIndex > 0) paths = extendPaths(paths, reading);
    for (const path of paths) path.cost += getReadingCost(reading, calendarDays[path.index]);
  }
  const days = [];
  for (let path = findCheapest(paths); path; path = path.previous) {
    days.unshift(calendarDays[path.index]);
  }
  return days;
}
