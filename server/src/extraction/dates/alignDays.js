import { countMatches } from "../../collections.js";
import { CERTAINTY } from "../drafts.js";
import { createPrintedDate } from "../grammar/dates.js";
import { LEGIBLE_CONFIDENCE } from "../text/legibility.js";
import { listCalendarDays } from "./calendar.js";
import { disagrees, findCheapestDays, getExpectedMonth } from "./findCheapestDays.js";

// A reading is what was recognized in one day cell of a table:
//   day, month, weekday            as printed; null when not read
//   confidence, weekdayConfidence  the recognizer's, in the day and in the weekday
//   headingMonth                   the month of the nearest heading, or null
//   step                           the expected number of days since the previous reading
//   mayRepeat                      true when the cell may continue the previous reading's day

const MAX_NEARBY_DAYS = 45;
// One character has no context to help the recognizer, so a weekday needs more than usual.
const MIN_WEEKDAY_CONFIDENCE = 0.85;
// Of the previous day, the next day and the weekday, how many must agree to overrule a cell.
const MIN_OVERRULING_EVIDENCE_COUNT = 2;

/** The month is confirmed by print, or by weekdays that match a month near the reference date. */
function isMonthConfirmed(readings, days) {
  const matchCount = countMatches(
    readings,
    ({ weekday }, index) => weekday === days[index].weekday
  );
  const mismatchCount = countMatches(readings, ({ weekday }) => weekday !== null) - matchCount;
  if (mismatchCount > Math.max(1, matchCount)) return false;
  if (readings.some(getExpectedMonth)) {
    return readings.some((reading, index) => getExpectedMonth(reading) === days[index].month);
  }
  return matchCount > readings.length / 2 && Math.abs(days[0].offset) <= MAX_NEARBY_DAYS;
}

/** Tells whether the day at `index` is the expected step after the day before it. */
function followsPreviousDay(readings, days, index) {
  if (index === 0 || index === days.length) return false;
  return days[index].offset - days[index - 1].offset === readings[index].step;
}

function isDayConfirmed(readings, days, index) {
  const reading = readings[index];
  const { month, day, weekday } = days[index];
  if (reading.mayRepeat && days[index] === days[index - 1]) {
    return isDayConfirmed(readings, days, index - 1);
  }
  const followsPrevious = followsPreviousDay(readings, days, index);
  const precedesNext = followsPreviousDay(readings, days, index + 1);
  if (disagrees(reading.month, month)) return followsPrevious && precedesNext;

  const evidenceCount = countMatches(
    [followsPrevious, precedesNext, reading.weekday === weekday],
    Boolean
  );
  if (reading.day !== day) return evidenceCount >= MIN_OVERRULING_EVIDENCE_COUNT;
  return (
    evidenceCount > 0 || (reading.weekday === null && reading.confidence >= LEGIBLE_CONFIDENCE)
  );
}

/**
 * Finds the run of calendar days that best explains the day cells of a table, which repairs
 * misread digits and supplies the months. Returns `{ date, certainty }` for each reading.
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
