import { daysInWeek } from "date-fns/constants";
import { hasWeekdayMismatch, resolveDate, shiftMonth } from "../../candidates/resolveDate.js";
import { resolveRange } from "../../candidates/resolveRange.js";
import {
  CERTAIN_CONFIDENCE,
  ILLEGIBLE_CONFIDENCE,
  LEGIBLE_CONFIDENCE
} from "../../document/document.js";
import { listConfusableDays } from "../../document/image/repair/similarity.js";
import { convertToPrintedDate, isBareDay } from "../../japanese/dates.js";
import { resolveRelativeDate } from "../../japanese/relativeDates.js";
import { matchesWeekday } from "./calendar.js";

// The rest of a date whose second digit was misread: "6月1元日(火)"
const DISTANT_WEEKDAY = /^[^\d 、・〜]日?\([月火水木金土日]\)/;
const MONTH_OFFSETS = { 今月: 0, 来月: 1 };
// "28日, 2日" has entered the next month, and "21日, 18日" is only out of order.
const MIN_MONTH_CHANGE_DROP = 21;
const MIN_WEEKLY_LIST_LENGTH = 4;

/** A list whose heading was not read may be for the month after the last one that the page prints. */
function guessRowDate(date, printedMonths, page) {
  const nearestDate = resolveDate(date, page).date;
  const isNear = page.month || !nearestDate || !hasWeekdayMismatch(nearestDate, date);
  if (isNear || printedMonths.length === 0) return completeImpliedDate(date, [page.month], page);
  const nextMonth = shiftMonth(printedMonths.at(-1), 1);
  return { ...completeImpliedDate(date, [nextMonth], page), isUncertain: true };
}

/** A row continues the month of the row above it, with its doubt, or else that of its heading. */
function completeRowDate(date, previous, { section, page }) {
  const { date: previousDate, isUncertain } = previous ?? {};
  const month = previousDate?.month ?? section.month;
  const fits = (other) => matchesWeekday({ ...date, month: other }, page);
  const drop = (previousDate?.day ?? 0) - date.day;
  const entersNextMonth =
    date.weekday === null
      ? drop >= MIN_MONTH_CHANGE_DROP
      : drop > 0 && !fits(month) && fits(shiftMonth(month, 1));
  return { date: { ...date, month: shiftMonth(month, Number(entersNextMonth)) }, isUncertain };
}

/**
 * Takes the first of the likely `months` that the weekday allows. The month beside the masthead's
 * is a guess. Without a masthead, the month is left to the rules for every engine.
 */
function completeImpliedDate(date, months, page) {
  const fits = (month) =>
    month && (date.weekday === null || matchesWeekday({ ...date, month }, page));
  const month = months.find(fits);
  if (month || !page.month) return { date: { ...date, month: month ?? null } };
  const neighbor = [1, -1].map((offset) => shiftMonth(page.month, offset)).find(fits);
  return { date: { ...date, month: neighbor ?? page.month }, isUncertain: true };
}

/**
 * A day that is not legible and contradicts its weekday becomes a similar day that fits, and is
 * uncertain. A legible one stays as printed, and gets a warning later.
 */
function checkLegibility(date, { statement: { text, confidences, page }, start, end }) {
  const confidence = Math.min(
    1,
    ...confidences.slice(start, end).filter((_, index) => /\d/.test(text[start + index]))
  );
  if (date.weekday === null) {
    const isCutShort = DISTANT_WEEKDAY.test(text.slice(end));
    return { date, isUncertain: isCutShort || confidence < ILLEGIBLE_CONFIDENCE };
  }
  if (confidence >= LEGIBLE_CONFIDENCE || matchesWeekday(date, page)) return { date };
  const similarDates = listConfusableDays(date.day).map((day) => ({ ...date, day }));
  return {
    date: similarDates.find((other) => matchesWeekday(other, page)) ?? date,
    isUncertain: true
  };
}

/** In "6・18・20・27日(日)", the only day that is on another weekday is probably misread. */
function breaksWeeklyList(printedDay, printedDays) {
  const { day, weekday } = printedDays.at(-1).date;
  const exceptions = printedDays.filter(({ date }) => (day - date.day) % daysInWeek !== 0);
  const isWeeklyList =
    weekday !== null && printedDays.length >= MIN_WEEKLY_LIST_LENGTH && exceptions.length === 1;
  return isWeeklyList && exceptions[0] === printedDay && printedDay.date.weekday === null;
}

/** The recognizer does not see a strike-through, and reads the old date beside the new one. */
function mayBeStruckOut({ statement: { maskedText, confidences }, start, end }) {
  const isBesideDate =
    /§ ?$/.test(maskedText.slice(0, start)) || /^ ?§/.test(maskedText.slice(end));
  return isBesideDate && confidences[start] < CERTAIN_CONFIDENCE;
}

/** Lists the months in which a day was printed, or only those whose event the sentence names. */
function listEarlierMonths(textsByMonth = {}, { names }) {
  const months = Object.keys(textsByMonth).map(Number);
  const namedMonths = months.filter((month) =>
    names.some(({ name }) => textsByMonth[month].includes(name))
  );
  return namedMonths.length > 0 ? namedMonths : months;
}

/** A period for applications is due on its last day. */
function keepLastDay(day) {
  const { endDate, lastDay } = day;
  if (!endDate || !lastDay) return day;
  return {
    ...day,
    date: { ...endDate, month: lastDay.getMonth() + 1 },
    endDate: null,
    firstDay: lastDay
  };
}

/**
 * Returns a function that completes the `{ date, endDate }` pairs of each mention, in reading order.
 * It adds `isUncertain`, and the `firstDay` and `lastDay` as Dates (null when impossible).
 */
export function createDayResolver() {
  // The last `{ date, isUncertain }` with a month, by paragraph, and for rows also by section.
  const lastDates = new Map();
  const monthsByPage = new Map();
  // For each day number, the text that first printed it in each month: "16日の参観" repeats a row.
  const textsByDay = new Map();

  function completeDate({ date, endDate }, { statement, before }) {
    const { type, paragraph, section, page } = statement;
    if (date.isRelative) {
      const weekOffset = date.isWeekOpen
        ? Number(/来週/.test(section.heading?.text))
        : date.weekOffset;
      return {
        date: convertToPrintedDate(resolveRelativeDate({ ...date, weekOffset }, page.referenceDate))
      };
    }
    if (date.month || endDate?.month) return { date };
    const monthOffset = MONTH_OFFSETS[before.match(/(..)[のは]?、?$/)?.[1]];
    if (monthOffset !== undefined) {
      // A newsletter is often handed out before the month that it calls 今月.
      const referenceMonth = page.referenceDate.getMonth() + 1;
      const months = page.month ? [page.month] : [referenceMonth, shiftMonth(referenceMonth, 1)];
      return completeImpliedDate(
        date,
        months.map((month) => shiftMonth(month, monthOffset)),
        page
      );
    }
    const printedMonths = [...(monthsByPage.get(page) ?? [])];
    if (type === "line") {
      const previous = lastDates.get(paragraph) ?? lastDates.get(section);
      return previous || section.month
        ? completeRowDate(date, previous, statement)
        : guessRowDate(date, printedMonths, page);
    }
    // February and March have the same weekdays, and the text above may have recalled a past day.
    const isCurrent = (month) =>
      date.weekday === null || resolveDate({ ...date, month }, page).date >= page.referenceDate;
    const earlierMonths = listEarlierMonths(textsByDay.get(date.day), statement);
    const months = [
      ...earlierMonths,
      ...[lastDates.get(paragraph)?.date.month].filter(isCurrent),
      section.month,
      page.month,
      ...(date.weekday === null ? [] : printedMonths.filter(isCurrent))
    ];
    const isAmbiguous = earlierMonths.length > 1 && date.weekday === null;
    return { isUncertain: isAmbiguous, ...completeImpliedDate(date, months, page) };
  }

  return (printedDays, mention) =>
    printedDays.map((printedDay) => {
      const { type, paragraph, section, page } = mention.statement;
      // In "6・13・20日(土)", the weekday of the last day tells the month of them all.
      const isListed =
        isBareDay(printedDay.date) && printedDays.at(-1).date.day > printedDay.date.day;
      const completed = completeDate(isListed ? printedDays.at(-1) : printedDay, mention);
      const completedDate = isListed
        ? { ...printedDay.date, month: completed.date.month }
        : completed.date;
      const { date, isUncertain } = checkLegibility(completedDate, mention);
      const { endDate } = printedDay;
      const range = resolveRange({ date, endDate }, page);
      if (date.month) {
        const lastDate = { date, isUncertain: completed.isUncertain };
        lastDates.set(paragraph, lastDate);
        monthsByPage.set(page, new Set(monthsByPage.get(page)).add(date.month));
        textsByDay.set(date.day, {
          [date.month]: mention.statement.text,
          ...textsByDay.get(date.day)
        });
        if (type === "line" && mention.role === "event" && !paragraph.block.dayLines)
          lastDates.set(section, lastDate);
      }
      const day = {
        date,
        endDate,
        isUncertain: Boolean(
          completed.isUncertain ||
          isUncertain ||
          paragraph.block.isDateUncertain ||
          breaksWeeklyList(printedDay, printedDays) ||
          mayBeStruckOut(mention)
        ),
        firstDay: range.dates[0],
        lastDay: range.lastDate
      };
      return mention.role === "deadline" ? keepLastDay(day) : day;
    });
}
