import { differenceInCalendarDays, subMonths } from "date-fns";
import { createDate, getPrintedYear } from "../../../candidates/resolveDate.js";
import { findDates } from "./grammar/dates.js";
import { findAnnualPlanYear, parseMonthHeading } from "./grammar/headings.js";
import { isSentence, trimSymbols } from "./grammar/phrases.js";
import { containsEventName, isEventName } from "./grammar/titles.js";
import { LEGIBLE_CONFIDENCE, getMinConfidence } from "./text/legibility.js";
import { createPassage, groupByRow, joinRow } from "./text/passages.js";

const MASTHEAD_HEIGHT_RATIO = 0.25;
const MAX_ISSUE_DATE_HEIGHT_RATIO = 0.035;
const MASTHEAD_TEXT = /発行|号|No|学校(?!公開)|[育稚も]園|だより|通信|各位|皆様|保護者様|^.{0,2}$/;
const DATE_LABEL = /日時|期日|締|〆/;
const MAX_ISSUE_DAYS_AHEAD = 45;
const MAX_RECENT_ISSUE_DAYS = 90;
const MAX_PLAN_AGE_YEARS = 5;

/** Returns the date when the passage is only a masthead date, such as "令和9年5月31日発行". */
export function parseIssueDate(passage, pageHeight) {
  // A date in display type is a poster's event.
  if (passage.lines[0].box.height > pageHeight * MAX_ISSUE_DATE_HEIGHT_RATIO) return null;
  const mentions = findDates(passage.text);
  if (mentions.length !== 1 || isSentence(passage.text)) return null;
  const [{ start, end, spans }] = mentions;
  const [{ date, endDate }] = spans;
  const otherText = trimSymbols(passage.text.slice(0, start) + passage.text.slice(end));
  const hasYear = getPrintedYear(date) !== null || /\d年$/.test(passage.text.slice(0, start));
  if (!hasYear || endDate || DATE_LABEL.test(otherText)) return null;
  if (date.weekday !== null && containsEventName(otherText)) return null;
  const isAtTop = passage.box.y < pageHeight * MASTHEAD_HEIGHT_RATIO;
  if (MASTHEAD_TEXT.test(otherText)) return isAtTop || date.weekday === null ? date : null;
  // Any other text beside the date is the issuer's name, or a logo read as garbage.
  return isAtTop && date.weekday === null && !isEventName(otherText) ? date : null;
}

/** One misread digit here would move every event by a year, so a distant date must be legible. */
function readIssue(passage, pageHeight, scanDate) {
  const issueDate = parseIssueDate(passage, pageHeight);
  const year = issueDate && getPrintedYear(issueDate);
  const date = year && createDate(year, issueDate.month, issueDate.day);
  if (!date) return null;
  const age = differenceInCalendarDays(scanDate, date);
  const digits = passage.text.replace(/\D/g, "");
  const isLegible = getMinConfidence(digits, passage, 0) >= LEGIBLE_CONFIDENCE;
  const isPlausible = age >= -MAX_ISSUE_DAYS_AHEAD && (age <= MAX_RECENT_ISSUE_DAYS || isLegible);
  return isPlausible ? { issueDate, date } : null;
}

/** A year that no plan in hand can have is misread, and the plan is for the current school year. */
function readSchoolYear(texts, referenceDate) {
  const printedYear = findAnnualPlanYear(texts);
  if (printedYear === null) return null;
  // A plan that is handed out in March is for the school year that starts in April.
  const currentYear = subMonths(referenceDate, 2).getFullYear();
  const age = currentYear - printedYear;
  return age >= -1 && age <= MAX_PLAN_AGE_YEARS ? printedYear : currentYear;
}

/** Returns `{ issue, schoolYear, month }` of a page; each is null when the page does not print it. */
export function readMasthead(page, scanDate) {
  const cellLines = page.tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines));
  const passages = [...page.lines, ...cellLines]
    .map(createPassage)
    .sort((a, b) => a.box.y - b.box.y);
  const topPassages = passages.filter(({ box }) => box.y < page.height * MASTHEAD_HEIGHT_RATIO);
  const texts = [...passages, ...groupByRow(topPassages).map(joinRow)].map(({ text }) => text);
  const issue =
    passages.map((passage) => readIssue(passage, page.height, scanDate)).find(Boolean) ?? null;
  return {
    issue,
    schoolYear: readSchoolYear(texts, issue?.date ?? scanDate),
    month: topPassages.map(({ text }) => parseMonthHeading(text)).find(Boolean) ?? null
  };
}
