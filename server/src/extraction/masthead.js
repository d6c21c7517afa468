import { differenceInCalendarDays, subMonths } from "date-fns";
import { createDate, getPrintedYear } from "../candidates/resolveDate.js";
import { findDates } from "./grammar/dates.js";
import { findAnnualPlanYear, parseMonthHeading } from "./grammar/headings.js";
import { isSentence, trimSymbols } from "./grammar/phrases.js";
import { containsEventName, isEventName } from "./grammar/titles.js";
import { LEGIBLE_CONFIDENCE, getMinConfidence } from "./text/legibility.js";
import { createPassage, getLineHeight, groupByRow, joinRow } from "./text/passages.js";

// Shares of the page height.
const MASTHEAD_HEIGHT_RATIO = 0.25;
const MAX_ISSUE_DATE_HEIGHT_RATIO = 0.035;
// The text beside an issue date: "発行", "第3号", "桜小学校", or almost none.
const MASTHEAD_TEXT = /発行|号|No|学校(?!公開)|[育稚も]園|だより|通信|各位|皆様|保護者様|^.{0,2}$/;
const DATE_LABEL = /日時|期日|締|〆/;
const MAX_ISSUE_DAYS_AHEAD = 45;
const MAX_RECENT_ISSUE_DAYS = 90;
const MAX_PLAN_AGE_YEARS = 5;
const MAX_PLAN_YEARS_AHEAD = 1;
// A plan that is handed out in March is for the school year that starts in April.
const MONTHS_BEFORE_MARCH = 2;

const isInMasthead = ({ box }, pageHeight) => box.y < pageHeight * MASTHEAD_HEIGHT_RATIO;

/** Returns the PrintedDate when the passage is only a masthead date, such as "令和9年5月31日発行". */
export function parseIssueDate(passage, pageHeight) {
  // A date in display type is a poster's event.
  if (getLineHeight(passage) > pageHeight * MAX_ISSUE_DATE_HEIGHT_RATIO) return null;
  const mentions = findDates(passage.text);
  if (mentions.length !== 1 || isSentence(passage.text)) return null;
  const [{ start, end, spans }] = mentions;
  const [{ date, endDate }] = spans;
  const otherText = trimSymbols(passage.text.slice(0, start) + passage.text.slice(end));
  const hasYear = getPrintedYear(date) !== null || /\d年$/.test(passage.text.slice(0, start));
  if (!hasYear || endDate || DATE_LABEL.test(otherText)) return null;
  if (date.weekday !== null && containsEventName(otherText)) return null;
  const isAtTop = isInMasthead(passage, pageHeight);
  if (MASTHEAD_TEXT.test(otherText)) return isAtTop || date.weekday === null ? date : null;
  // Any other text beside the date is the issuer's name, or a misread logo.
  return isAtTop && date.weekday === null && !isEventName(otherText) ? date : null;
}

/**
 * Returns the issue date as `{ printedDate, date }`, or null. One misread digit here would move
 * every event by a year, so a distant date must be legible.
 */
function readIssue(passage, pageHeight, scanDate) {
  const printedDate = parseIssueDate(passage, pageHeight);
  const year = printedDate && getPrintedYear(printedDate);
  const date = year && createDate(year, printedDate.month, printedDate.day);
  if (!date) return null;
  const ageInDays = differenceInCalendarDays(scanDate, date);
  const digits = passage.text.replace(/\D/g, "");
  const isLegible = getMinConfidence(digits, passage, 0) >= LEGIBLE_CONFIDENCE;
  const isPlausible =
    ageInDays >= -MAX_ISSUE_DAYS_AHEAD && (ageInDays <= MAX_RECENT_ISSUE_DAYS || isLegible);
  return isPlausible ? { printedDate, date } : null;
}

/** An implausible year is misread, and is replaced by the current school year. */
function readSchoolYear(texts, referenceDate) {
  const printedYear = findAnnualPlanYear(texts);
  if (printedYear === null) return null;
  const currentYear = subMonths(referenceDate, MONTHS_BEFORE_MARCH).getFullYear();
  const ageInYears = currentYear - printedYear;
  return ageInYears >= -MAX_PLAN_YEARS_AHEAD && ageInYears <= MAX_PLAN_AGE_YEARS
    ? printedYear
    : currentYear;
}

/**
 * Returns `{ issue, schoolYear, month }` of a page; each is null when the page does not print it.
 */
export function readMasthead(page, scanDate) {
  const cellLines = page.tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines));
  const passages = [...page.lines, ...cellLines]
    .map(createPassage)
    .sort((a, b) => a.box.y - b.box.y);
  const topPassages = passages.filter((passage) => isInMasthead(passage, page.height));
  const texts = [...passages, ...groupByRow(topPassages).map(joinRow)].map(({ text }) => text);
  const issue =
    passages.map((passage) => readIssue(passage, page.height, scanDate)).find(Boolean) ?? null;
  return {
    issue,
    schoolYear: readSchoolYear(texts, issue?.date ?? scanDate),
    month: topPassages.map(({ text }) => parseMonthHeading(text)).find(Boolean) ?? null
  };
}
