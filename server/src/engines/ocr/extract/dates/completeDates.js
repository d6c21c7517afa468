import { getDay } from "date-fns";
import { resolveDate } from "../../../../candidates/resolveDate.js";
import { CERTAINTY } from "../drafts.js";
import { getCharacterConfidences } from "../text/passages.js";

const MIN_LEGIBLE_CONFIDENCE = 0.85;
const MIN_UNCHECKED_DIGIT_CONFIDENCE = 0.5;
const SIMILAR_DIGITS = ["17", "38", "56", "68", "08", "09", "89", "35", "06", "23", "14", "27"];

const addMonths = (month, count) => ((month + count + 11) % 12) + 1;

function fitsWeekday(printedDate, context) {
  const { date } = resolveDate(printedDate, context);
  return date !== null && getDay(date) === printedDate.weekday;
}

/** Overrules a heading's month, misread or missed, when several weekdays fit only a nearby one. */
function chooseMonth(drafts, previousMonth, context) {
  const headingMonth = drafts[0].month;
  const dates = drafts.map((draft) => draft.date).filter((date) => date.month === null);
  const countFits = (month) =>
    new Set(dates.filter((date) => fitsWeekday({ ...date, month }, context)).map(({ day }) => day))
      .size;
  if (headingMonth === null || countFits(headingMonth) > 0) return headingMonth;
  const referenceMonth = context.referenceDate.getMonth() + 1;
  const nearbyMonths = [
    addMonths(previousMonth ?? referenceMonth, 1),
    addMonths(headingMonth, 1),
    addMonths(headingMonth, 2),
    referenceMonth
  ];
  return nearbyMonths.find((month) => countFits(month) >= 2) ?? headingMonth;
}

/** A list that runs 28, 30, 2 has entered the next month if the weekday says so. */
function applyMonth(drafts, previousMonth, context) {
  let month = chooseMonth(drafts, previousMonth, context);
  let previousDay = 0;
  return drafts.map((draft) => {
    const { date, endDate } = draft;
    if (date.month !== null || month === null || endDate?.month) return draft;
    const nextMonth = addMonths(month, 1);
    const fitsOnlyNextMonth =
      !fitsWeekday({ ...date, month }, context) &&
      fitsWeekday({ ...date, month: nextMonth }, context);
    if (date.day < previousDay && fitsOnlyNextMonth) month = nextMonth;
    previousDay = date.day;
    return { ...draft, date: { ...date, month } };
  });
}

function listSimilarNumbers(number) {
  const digits = String(number).split("");
  const replacements = digits.flatMap((digit, index) =>
    SIMILAR_DIGITS.filter((pair) => pair.includes(digit)).map((pair) =>
      Number(digits.with(index, pair.replace(digit, "")).join(""))
    )
  );
  // A bullet is often read as a leading digit, and a thin leading 1 is often lost.
  return [...replacements, number < 10 ? number + 10 : number % 10].filter((value) => value > 0);
}

function getMinConfidence(draft, isSelected) {
  const confidences = getCharacterConfidences(draft.dateText, draft.passage, 0.5);
  const selected = confidences.filter((_, index) => isSelected(draft.dateText, index));
  return Math.min(1, ...selected);
}

const isDigit = (text, index) => /\d/.test(text[index]);
const isWeekday = (text, index) => text[index - 1] === "(";

/** Settles a date whose weekday disagrees by doubting whichever part was less legible. */
function repairDate(draft, context) {
  const { date } = draft;
  const flagged = { ...draft, certainty: Math.min(draft.certainty, CERTAINTY.low) };
  const digitConfidence = getMinConfidence(draft, isDigit);
  if (date.weekday === null)
    return digitConfidence < MIN_UNCHECKED_DIGIT_CONFIDENCE ? flagged : draft;
  if (date.month === null || fitsWeekday(date, context)) return draft;
  const adjacentDates =
    draft.isMonthImplied && !/[月/]\d/.test(draft.dateText)
      ? [1, -1].map((count) => ({ ...date, month: addMonths(date.month, count) }))
      : [];
  const adjacentDate = adjacentDates.find((other) => fitsWeekday(other, context));
  if (adjacentDate) return { ...flagged, date: adjacentDate };
  if (digitConfidence >= MIN_LEGIBLE_CONFIDENCE) {
    const isWeekdayLegible = getMinConfidence(draft, isWeekday) >= MIN_LEGIBLE_CONFIDENCE;
    return isWeekdayLegible ? draft : { ...flagged, date: { ...date, weekday: null } };
  }
  const repairs = [
    ...(draft.month ? [{ ...date, month: draft.month }] : []),
    ...listSimilarNumbers(date.day).map((day) => ({ ...date, day }))
  ];
  const repairedDate = repairs.find((repair) => fitsWeekday(repair, context));
  return repairedDate ? { ...flagged, date: repairedDate } : draft;
}

/** Gives the drafts of one section their months, and checks their digits against the weekdays. */
export function completeDates(drafts, context) {
  const runs = [];
  for (const draft of drafts) {
    if (runs.at(-1)?.[0].month === draft.month) runs.at(-1).push(draft);
    else runs.push([draft]);
  }
  return runs
    .flatMap((run, index) => applyMonth(run, runs[index - 1]?.[0].month, context))
    .map((draft) => repairDate(draft, context));
}
