import { shiftMonth } from "../../candidates/resolveDate.js";
import { countMatches, splitSequence } from "../../collections.js";
import { flagDraft } from "../drafts.js";
import { matchesWeekday } from "./calendar.js";
import { repairDate } from "./repairDate.js";

// How many weekdays must contradict a heading's month to overrule it.
const MIN_OVERRULING_DAY_COUNT = 2;

/**
 * Overrules a heading's month, misread or missed, when several weekdays match only a nearby one.
 */
function chooseMonth(drafts, previousMonth, context) {
  const headingMonth = drafts[0].month;
  const dates = drafts.map((draft) => draft.date).filter((date) => date.month === null);
  function countMatchingDays(month) {
    const matchingDates = dates.filter((date) => matchesWeekday({ ...date, month }, context));
    return new Set(matchingDates.map(({ day }) => day)).size;
  }
  if (countMatchingDays(headingMonth) > 0) return headingMonth;
  const referenceMonth = context.referenceDate.getMonth() + 1;
  const nearbyMonths = [
    shiftMonth(previousMonth ?? referenceMonth, 1),
    shiftMonth(headingMonth, 1),
    shiftMonth(headingMonth, 2),
    referenceMonth
  ];
  return (
    nearbyMonths.find((month) => countMatchingDays(month) >= MIN_OVERRULING_DAY_COUNT) ??
    headingMonth
  );
}

/** A list that runs 28, 30, 2 has entered the next month if the weekday says so. */
function applyMonth(drafts, firstMonth, context) {
  let month = firstMonth;
  let previousDay = 0;
  return drafts.map((draft) => {
    const { date, endDate } = draft;
    if (date.month !== null || endDate?.month) return draft;
    const matchesMonth = (other) => matchesWeekday({ ...date, month: other }, context);
    if (date.day < previousDay && !matchesMonth(month) && matchesMonth(shiftMonth(month, 1))) {
      month = shiftMonth(month, 1);
    }
    previousDay = date.day;
    return { ...draft, date: { ...date, month } };
  });
}

/** When most weekdays disagree the month is wrong, and the others agree only by chance. */
function areMostWeekdaysWrong(drafts, context) {
  const dates = drafts
    .map(({ date }) => date)
    .filter(({ month, weekday }) => month !== null && weekday !== null);
  const wrongCount = countMatches(dates, (date) => !matchesWeekday(date, context));
  return wrongCount >= MIN_OVERRULING_DAY_COUNT && wrongCount > dates.length / 2;
}

/** Gives a month to the bare days of consecutive drafts that share a heading month. */
function completeRun(drafts, previousMonth, context) {
  const headingMonth = drafts[0].month;
  if (headingMonth === null) return drafts;
  const month = chooseMonth(drafts, previousMonth, context);
  const datedDrafts = applyMonth(drafts, month, context);
  // 11月 read as 1月 is a lost digit; any other change of month is a guess.
  const isMonthAsPrinted = String(month).includes(String(headingMonth));
  const isCertain = isMonthAsPrinted && !areMostWeekdaysWrong(datedDrafts, context);
  return datedDrafts.map((draft, index) =>
    isCertain || drafts[index].date.month ? draft : flagDraft(draft)
  );
}

/** Gives a page's drafts their months, and checks their digits against the weekdays. */
export function completeDates(drafts, context) {
  const runs = splitSequence(drafts, (run, draft) => run[0].month !== draft.month);
  return runs
    .flatMap((run, index) => completeRun(run, runs[index - 1]?.[0].month, context))
    .map((draft) => repairDate(draft, context));
}
