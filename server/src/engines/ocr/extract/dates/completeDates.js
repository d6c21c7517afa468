import { flagDraft } from "../drafts.js";
import { matchesWeekday, shiftMonth } from "./calendar.js";
import { repairDate } from "./repairDate.js";

const MIN_OVERRULING_DAY_COUNT = 2;

/** Overrules a heading's month, misread or missed, when several weekdays fit only a nearby one. */
function chooseMonth(drafts, previousMonth, context) {
  const headingMonth = drafts[0].month;
  const dates = drafts.map((draft) => draft.date).filter((date) => date.month === null);
  const countFittingDays = (month) =>
    new Set(
      dates.filter((date) => matchesWeekday({ ...date, month }, context)).map(({ day }) => day)
    ).size;
  if (countFittingDays(headingMonth) > 0) return headingMonth;
  const referenceMonth = context.referenceDate.getMonth() + 1;
  const nearbyMonths = [
    shiftMonth(previousMonth ?? referenceMonth, 1),
    shiftMonth(headingMonth, 1),
    shiftMonth(headingMonth, 2),
    referenceMonth
  ];
  return (
    nearbyMonths.find((month) => countFittingDays(month) >= MIN_OVERRULING_DAY_COUNT) ??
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
    const fitsMonth = (other) => matchesWeekday({ ...date, month: other }, context);
    if (date.day < previousDay && !fitsMonth(month) && fitsMonth(shiftMonth(month, 1))) {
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
  const wrongCount = dates.filter((date) => !matchesWeekday(date, context)).length;
  return wrongCount >= MIN_OVERRULING_DAY_COUNT && wrongCount * 2 > dates.length;
}

function completeRun(drafts, previousMonth, context) {
  const headingMonth = drafts[0].month;
  if (headingMonth === null) return drafts;
  const month = chooseMonth(drafts, previousMonth, context);
  const datedDrafts = applyMonth(drafts, month, context);
  // 11月 read as 1月 explains itself; any other change of month is a guess.
  const isSure =
    String(month).includes(headingMonth) && !areMostWeekdaysWrong(datedDrafts, context);
  return datedDrafts.map((draft, index) =>
    isSure || drafts[index].date.month ? draft : flagDraft(draft)
  );
}

/** Gives a page's drafts their months, and checks their digits against the weekdays. */
export function completeDates(drafts, context) {
  const runs = [];
  for (const draft of drafts) {
    if (runs.length > 0 && runs.at(-1)[0].month === draft.month) runs.at(-1).push(draft);
    else runs.push([draft]);
  }
  return runs
    .flatMap((run, index) => completeRun(run, runs[index - 1]?.[0].month, context))
    .map((draft) => repairDate(draft, context));
}
