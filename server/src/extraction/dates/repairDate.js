import { shiftMonth } from "../../candidates/resolveDate.js";
import { flagDraft } from "../drafts.js";
import {
  ILLEGIBLE_CONFIDENCE,
  LEGIBLE_CONFIDENCE,
  REWRITTEN_CHARACTER_CONFIDENCE,
  getCharacterConfidences
} from "../text/legibility.js";
import { matchesWeekday } from "./calendar.js";

const CONFUSABLE_DIGIT_PAIRS = [
  "17",
  "38",
  "56",
  "68",
  "08",
  "09",
  "89",
  "35",
  "06",
  "23",
  "14",
  "27"
];
// Lower than for other text: a misread weekday is rarely another weekday.
const MIN_TRUSTED_WEEKDAY_CONFIDENCE = 0.7;
const PRINTED_MONTH = /[月/]\d/;

/** Lists the days that may have been misread as `day`. */
function listConfusableDays(day) {
  const digits = String(day).split("");
  const replacements = digits.flatMap((digit, index) =>
    CONFUSABLE_DIGIT_PAIRS.filter((pair) => pair.includes(digit)).map((pair) =>
      Number(digits.with(index, pair.replace(digit, "")).join(""))
    )
  );
  // A bullet is often read as a leading digit, and a thin leading 1 is often lost.
  return [...replacements, day < 10 ? day + 10 : day % 10].filter((value) => value > 0);
}

function readDateConfidences({ dateText, passage }) {
  const confidences = getCharacterConfidences(dateText, passage, REWRITTEN_CHARACTER_CONFIDENCE);
  const getMinimum = (isSelected) =>
    Math.min(1, ...confidences.filter((_, index) => isSelected(index)));
  return {
    digitConfidence: getMinimum((index) => /\d/.test(dateText[index])),
    weekdayConfidence: getMinimum((index) => dateText[index - 1] === "(")
  };
}

/** Lists other readings of a date whose weekday disagrees, the likeliest first. */
function listAlternatives(draft, digitConfidence) {
  const { date, month, isMonthImplied, dateText } = draft;
  const isMonthGuessed = isMonthImplied && !PRINTED_MONTH.test(dateText);
  const months = isMonthGuessed ? [shiftMonth(date.month, 1), shiftMonth(date.month, -1)] : [];
  const areDigitsUncertain = digitConfidence < LEGIBLE_CONFIDENCE;
  if (areDigitsUncertain && month) months.push(month);
  const days = areDigitsUncertain ? listConfusableDays(date.day) : [];
  return [
    ...months.map((other) => ({ ...date, month: other })),
    ...days.map((day) => ({ ...date, day }))
  ];
}

/**
 * Checks a draft's date against its weekday. On a mismatch, whichever part was not legible is
 * changed, and the result is flagged. When every part is legible the date stays as printed,
 * and the shared steps warn of the mismatch.
 */
export function repairDate(draft, context) {
  const { date } = draft;
  const flagged = flagDraft(draft);
  const { digitConfidence, weekdayConfidence } = readDateConfidences(draft);
  if (date.weekday === null) return digitConfidence < ILLEGIBLE_CONFIDENCE ? flagged : draft;
  if (date.month === null || matchesWeekday(date, context)) return draft;
  if (weekdayConfidence < Math.min(digitConfidence, MIN_TRUSTED_WEEKDAY_CONFIDENCE)) {
    return { ...flagged, date: { ...date, weekday: null } };
  }
  const repairedDate = listAlternatives(draft, digitConfidence).find((other) =>
    matchesWeekday(other, context)
  );
  return repairedDate ? { ...flagged, date: repairedDate } : draft;
}
