import { differenceInCalendarDays, subMonths } from "date-fns";
import {
  REIWA_YEAR_OFFSET,
  createDate,
  getPrintedYear,
  resolveDate
} from "../candidates/resolveDate.js";
import { countMatches, findMaximum } from "../collections.js";
import { LEGIBLE_CONFIDENCE } from "../document/document.js";
import { getMinConfidence, joinTexts, slicePassage } from "../document/passages.js";
import { POSTER_TEXT_SIZE } from "../document/structure/headings.js";
import { containsDate, findDates, parseDateNumber, removeDates } from "../japanese/dates.js";
import { isEventName } from "../japanese/eventNames.js";
import {
  canBeHeading,
  getHeadingTopic,
  hasTopicSuffix,
  parseMonthHeading
} from "../japanese/headings.js";
import { parseLabel } from "../japanese/labels.js";
import { isSentence, trimSymbols } from "../japanese/sentences.js";
import { containsStartTime } from "../japanese/times.js";
import { parseMonthCell } from "./tables/dayCell.js";

/**
 * @typedef {object} PageContext
 * @property {number} sheetIndex The index of the page in the Document.
 * @property {number} pageIndex
 * @property {object | null} issueDate The PrintedDate.
 * @property {Set<object>} issueBlocks The blocks that print it.
 * @property {Date} referenceDate The issue date, or else the scan date.
 * @property {number | null} schoolYear Only on an annual plan.
 * @property {number | null} month The month of the masthead: 6月号.
 * @property {Date | null} weekDate A day of the week that a timetable is for.
 * @property {string} proseText The text outside the tables.
 * @property {object | null} title The block that heads the sheet.
 * @property {number} posterTextSize Of a poster's largest heading; 0 on any other page.
 * @property {object[]} [mainStatements] Added by listStatements; see listMainStatements.
 */

// Beside these, an issue date may omit its year: "第3号 5月31日", "5月31日発行"
const ISSUE_NUMBER = /\d(?:号(?![棟室館線車])|ごう)|発行/;
// The issuer or the name of a newsletter
const MASTHEAD_TEXT = /(?:学校|[育稚も]園|だより|通信)$/;
const NOT_AN_ISSUE = /改[訂定]|現在|施行|^生|まで|から|より|締|〆/;
const TIMESTAMP = /[配送]信|^\d\d?:\d\d(?![〜か])/;
// Days from the scan date. A sheet can be dated a little ahead.
const MAX_DAYS_AHEAD = 7;
const MAX_RECENT_ISSUE_DAYS = 90;

// "年間行事予定", "令和9年度 PTA活動計画"
const ANNUAL_PLAN =
  /年間.{0,4}(?:予定|計画|行事|スケジュール|カレンダー)|年度\D{0,12}(?:行事|活動|事業)(?:計画|予定)(?!.{0,4}月)|年度\D{0,4}スケジュール/;
// "令和9年度", "2027年度"
const SCHOOL_YEAR = /(?:(?:和|R)(?<eraYear>\d{1,2}|元)|(?<year>20\d\d))\)?年度/;
const MIN_PLAN_MONTH_COUNT = 5;
const MAX_PLAN_AGE_YEARS = 5;
// A plan that is handed out in March is for the school year that starts in April.
const MONTHS_BEFORE_MARCH = 2;

const NEWSLETTER_TITLE = /だより|便り|通信|月号|予定|よてい|献立/;
const WEEK_TITLE = /(?:予定|よてい|時間割|じかんわり).*〜|〜.*(?:予定|よてい|時間割|じかんわり)/;
const MASTHEAD_BLOCK_COUNT = 12;
const MAX_POSTER_DATE_COUNT = 2;
const WORD = /[ぁ-ヶー一-龠]{3}|[一-龠]{2}/;

/** Returns `{ printedDate, date }` when the block is only an issue date: "令和9年5月31日発行". */
function parseIssue(block, scanDate) {
  const expressions = isSentence(block.text) ? [] : findDates(block.text);
  const [{ date: ownDate, endDate } = {}] = expressions[0]?.days ?? [];
  if (!ownDate?.month || endDate || expressions.length > 1) return null;
  const isYearImplied = !getPrintedYear(ownDate) && ISSUE_NUMBER.test(block.text);
  const printedDate = isYearImplied ? { ...ownDate, year: scanDate.getFullYear() } : ownDate;
  const year = getPrintedYear(printedDate);
  const date = year && createDate(year, printedDate.month, printedDate.day);
  if (!date) return null;

  const label = parseLabel(block.text);
  if (label) return label.name === "issueDate" ? { printedDate, date } : null;
  const otherText = trimSymbols(removeDates(block.text));
  const daysAhead = differenceInCalendarDays(date, scanDate);
  const isTimestamp = daysAhead <= 0 && TIMESTAMP.test(otherText);
  // An issuer is named like an event too: 厚生委員会.
  const isJustPast = daysAhead <= 0 && -daysAhead <= MAX_DAYS_AHEAD && printedDate.weekday === null;
  const isEvent =
    (isEventName(otherText) && !isJustPast) || (containsStartTime(otherText) && !isTimestamp);
  if (isEvent || NOT_AN_ISSUE.test(otherText)) return null;
  // A coming day with its weekday is an event's, unless the text says that it is the issue's.
  const mayBeAhead =
    printedDate.weekday === null || ISSUE_NUMBER.test(block.text) || MASTHEAD_TEXT.test(otherText);
  return daysAhead <= (mayBeAhead ? MAX_DAYS_AHEAD : 0) ? { printedDate, date } : null;
}

/** One misread digit here would move every event by a year, so an old date must be legible. */
function isTrusted({ block, date }, scanDate) {
  const isRecent = differenceInCalendarDays(scanDate, date) <= MAX_RECENT_ISSUE_DAYS;
  return isRecent || getMinConfidence(block, block.text.replace(/\D/g, "")) >= LEGIBLE_CONFIDENCE;
}

/** The back page of a plan has no title, but lists many months. */
function listsSchoolYear(tables) {
  const months = tables.flatMap(({ cells }) => cells.flatMap((cell) => parseMonthCell(cell) ?? []));
  return new Set(months).size >= MIN_PLAN_MONTH_COUNT;
}

/** A year that is absent or implausible is replaced by the current school year. */
function readSchoolYear(blocks, tables, referenceDate) {
  const texts = blocks.map(({ text }) => text).filter((text) => !isSentence(text));
  const title = texts.find((text) => ANNUAL_PLAN.test(text));
  if (!title && !listsSchoolYear(tables)) return null;
  const { year, eraYear } =
    [title ?? "", ...texts].map((text) => text.match(SCHOOL_YEAR)).find(Boolean)?.groups ?? {};
  const printedYear = year ? Number(year) : parseDateNumber(eraYear) + REIWA_YEAR_OFFSET;
  const currentYear = subMonths(referenceDate, MONTHS_BEFORE_MARCH).getFullYear();
  const age = currentYear - printedYear;
  return age >= -1 && age <= MAX_PLAN_AGE_YEARS ? printedYear : currentYear;
}

/** Reads the start of the range in "学習予定(6月7日〜11日)". */
function findWeekDate(blocks, context) {
  const title = blocks.find(({ text }) => WEEK_TITLE.test(text) && !isSentence(text));
  const [{ date, endDate } = {}] = findDates(title?.text ?? "")[0]?.days ?? [];
  return endDate && date.month ? resolveDate(date, context).date : null;
}

function scoreTitle({ text, textSize, type }, index) {
  const isWordedAsTitle = NEWSLETTER_TITLE.test(text) || hasTopicSuffix(text);
  const namesEvent = isEventName(getHeadingTopic(text) ?? "");
  const isEmphasized = type === "heading";
  if (!isWordedAsTitle && !namesEvent && !isEmphasized) return 0;
  return (
    2 * isWordedAsTitle + 2 * namesEvent + Math.min(textSize, 3) - index / MASTHEAD_BLOCK_COUNT
  );
}

/** The title is a mail's subject, or the most prominent line above the first date or in poster type. */
function findTitle(blocks, issueBlocks) {
  const subject = blocks.find(({ text }) => parseLabel(text)?.name === "subject");
  if (subject) return slicePassage(subject, parseLabel(subject.text).valueStart);
  const bodyIndex = blocks.findIndex(
    (block) => containsDate(block.text) && !issueBlocks.has(block)
  );
  const options = blocks
    .filter(
      ({ textSize }, index) => bodyIndex === -1 || index < bodyIndex || textSize >= POSTER_TEXT_SIZE
    )
    .filter(({ text }) => canBeHeading(text) && WORD.test(text) && !parseLabel(text))
    .filter((block, index) => scoreTitle(block, index) > 0);
  const newsletter = options.find(({ text }) => NEWSLETTER_TITLE.test(text));
  return newsletter ?? (options.length > 0 ? findMaximum(options, scoreTitle) : null);
}

/** A poster has few dates, and prints the name of its event in its largest type. */
function findPosterTextSize(blocks, issueBlocks) {
  const dateCount = countMatches(
    blocks,
    (block) => containsDate(block.text) && !issueBlocks.has(block)
  );
  const headings = blocks.filter(({ type, text }) => type === "heading" && getHeadingTopic(text));
  const textSize = Math.max(0, ...headings.map((heading) => heading.textSize));
  return dateCount <= MAX_POSTER_DATE_COUNT && textSize >= POSTER_TEXT_SIZE ? textSize : 0;
}

/**
 * Reads the masthead of a page. A page with an issue date starts a new sheet, and a back page
 * continues the one before it.
 *
 * @returns {PageContext}
 */
export function readPageContext(page, previousContext, scanDate) {
  const tables = page.blocks.filter(({ type }) => type === "table");
  const textBlocks = page.blocks.filter(({ type }) => type !== "table");
  const blocks = [
    ...textBlocks,
    ...tables.flatMap(({ cells }) => cells.flatMap((cell) => cell.blocks))
  ];
  const issues = blocks
    .map((block) => ({ block, ...parseIssue(block, scanDate) }))
    .filter(({ date }) => date);
  const issue = issues.find((option) => isTrusted(option, scanDate));
  const issueBlocks = new Set(issues.map(({ block }) => block));
  const isBackPage = !issue && previousContext?.pageIndex !== page.pageIndex;
  const inherited = (isBackPage && previousContext) || {};
  const referenceDate = issue?.date ?? inherited.referenceDate ?? scanDate;
  const mastheadMonths = blocks
    .toSorted((a, b) => a.box.y - b.box.y)
    .slice(0, MASTHEAD_BLOCK_COUNT)
    .map(({ text }) => parseMonthHeading(text));
  return {
    sheetIndex: (previousContext?.sheetIndex ?? -1) + 1,
    pageIndex: page.pageIndex,
    issueDate: issue?.printedDate ?? null,
    issueBlocks,
    referenceDate,
    schoolYear: inherited.schoolYear ?? readSchoolYear(blocks, tables, referenceDate),
    month: mastheadMonths.find(Boolean) ?? inherited.month ?? null,
    weekDate: findWeekDate(textBlocks, { referenceDate }),
    proseText: joinTexts(textBlocks, "\n"),
    title: findTitle(textBlocks, issueBlocks),
    posterTextSize: findPosterTextSize(blocks, issueBlocks)
  };
}
