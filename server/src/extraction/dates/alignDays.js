import { countMatches } from "../../collections.js";
import { LEGIBLE_CONFIDENCE } from "../../document/document.js";
import { createPrintedDate } from "../../japanese/dates.js";
import { listCalendarDays } from "./calendar.js";
import { MAX_NEARBY_DAYS, findCheapestDays, isMismatch } from "./findCheapestDays.js";

// A reading is what was recognized in one day cell of a table:
//   day, month, weekday            as printed; null when not read
//   confidence, weekdayConfidence  the recognizer's, in the day and in the weekday
//   headingMonth                   the month of the nearest heading, or null
//   isMonthGuessed                 true when that heading was misread
//   step                           the expected number of days since the previous reading
//   mayRepeat                      true when the cell may continue the previous reading's day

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
  if (readings.some(({ expectedMonth }) => expectedMonth)) {
    return readings.some((reading, index) => reading.expectedMonth === days[index].month);
  }
  return matchCount > readings.length / 2 && Math.abs(days[0].offset) <= MAX_NEARBY_DAYS;
}

/** Tells whether the day at `index` is the expected step after the day before it. */
function followsPreviousDay(readings, days, index) {
  if (index === 0 || index === days.length) return false;
  // Two guesses do not confirm each other.
  if ([index - 1, index].every((other) => readings[other].day !== days[other].day)) return false;
  return days[index].offset - days[index - 1].offset === readings[index].step;
}

function isDayConfirmed(readings, days, index) {
  const reading = readings[index];
  const { month, day, weekday } = days[index];
  if (reading.mayRepeat && days[index] === days[index - 1])
    return isDayConfirmed(readings, days, index - 1);
  if (isMismatch(reading.month, month)) return false;
  const evidenceCount = countMatches(
    [
      followsPreviousDay(readings, days, index),
      followsPreviousDay(readings, days, index + 1),
      reading.weekday === weekday
    ],
    Boolean
  );
  if (reading.day !== day) return evidenceCount >= MIN_OVERRULING_EVIDENCE_COUNT;
  return (
    evidenceCount > 0 || (reading.weekday === null && reading.confidence >= LEGIBLE_CONFIDENCE)
  );
}

/**
 * Adds the `expectedMonth`: the reading's own, its heading's or else the masthead's. A heading's
 * month `isBinding` until a cell prints another.
 */
function addExpectedMonths(readings, sheetMonth) {
  const firstPrintedIndex = readings.findIndex(
    ({ month, headingMonth }) => month && month !== headingMonth
  );
  return readings.map((reading, index) => ({
    ...reading,
    expectedMonth: reading.month ?? reading.headingMonth ?? sheetMonth,
    isBinding:
      Boolean(reading.headingMonth) && (firstPrintedIndex === -1 || index < firstPrintedIndex)
  }));
}

/**
 * Finds the run of calendar days that best explains the day cells of a table, which repairs
 * misread digits and supplies the months. Returns `{ date, isCertain }` for each reading.
 */
export function alignDays(printedReadings, context) {
  if (printedReadings.length === 0) return [];
  const readings = addExpectedMonths(printedReadings, context.month);
  const days = findCheapestDays(readings, listCalendarDays(context));
  const isMonthCertain = isMonthConfirmed(readings, days);
  return readings.map((reading, index) => {
    const { month, day } = days[index];
    // A legible weekday is passed on, so that a misprint on the sheet is flagged.
    const isLegible = reading.day === day && reading.weekdayConfidence >= MIN_WEEKDAY_CONFIDENCE;
    const isCertain =
      isMonthCertain && !reading.isMonthGuessed && isDayConfirmed(readings, days, index);
    return {
      date: createPrintedDate({ month, day, weekday: isLegible ? reading.weekday : null }),
      isCertain
    };
  });
}
