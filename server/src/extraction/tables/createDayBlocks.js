import { WEEKDAY_NAMES } from "../../candidates/printedSheet.js";
import { getPrintedYear } from "../../candidates/resolveDate.js";
import { countMatches } from "../../collections.js";
import { applyRule, joinPassages, joinTexts } from "../../document/passages.js";
import { removeDates } from "../../japanese/dates.js";
import { isEventName } from "../../japanese/eventNames.js";
import { isItemList } from "../../japanese/itemLists.js";
import { parseLabel } from "../../japanese/labels.js";
import { isMenuHeading, listsRoutine, parseRow } from "../../japanese/rows.js";
import { hasPredicate } from "../../japanese/sentences.js";
import { containsStartTime, findDismissalTime } from "../../japanese/times.js";
import { EVENT_WORDS } from "../../japanese/words.js";
import { joinItemRows, joinTitleRows } from "./wrappedCell.js";

const MIN_COURSE_INTERVAL_DAYS = 5;
const TITLE_ROLES = ["title", "menu", "lessons"];
// "○" or "要" in a 弁当 column
const CIRCLE = /^[○〇◯Oo0要]$/;
const PERIOD_NUMBER = /\([1-6]\)|[①-⑥]/g;

/** Returns `passage` with a text that was not recognized, and so is certain. */
const replaceText = (passage, text) => ({
  ...passage,
  text,
  confidences: Array(text.length).fill(1)
});

const addLabel = (label, passage) => joinPassages([replaceText(passage, label), passage], ":");

/** A club's schedule prints the school's events among its remarks. */
const isTitleField = ({ role, cell }) =>
  TITLE_ROLES.includes(role) || (role === "note" && EVENT_WORDS.has(cell.text));

const isStarred = ({ text }) => /^[※*]/.test(text);

/** In a cell, ※ is also a bullet. */
const removeRemarkMark = (line) => applyRule(line, [/^[※*]/g, ""]);

function formatDate(date) {
  const { month, day, weekday } = date;
  const year = getPrintedYear(date);
  const weekdayText = weekday === null ? "" : `(${WEEKDAY_NAMES[weekday]})`;
  return `${year ? `${year}年` : ""}${month ? `${month}月` : ""}${day}日${weekdayText}`;
}

/** Formats the aligned date, with the other days that its cell prints. */
function formatDays({ date, reading }) {
  const [first = {}, ...others] = reading.expression?.days ?? [];
  const { year = null, eraYear = null } = first.date ?? {};
  return [{ ...first, date: { ...date, year, eraYear } }, ...others]
    .map((day) => [day.date, day.endDate].filter(Boolean).map(formatDate).join("〜"))
    .join("・");
}

const createDatedLine = (day, title) =>
  joinPassages([replaceText(day.dayPassage, formatDays(day)), title], " ");

/** Returns the lines of a field that is no title, each with a label that says what it is. */
function listDetailLines({ cell, role, header }, dismissalCount, isMenu) {
  const line = joinPassages(cell.rows, " ");
  if (role === "items" || (role === null && !isMenu && isItemList(line.text))) {
    const label = parseLabel(header?.text ?? "");
    return joinItemRows(cell.rows, cell.box).map((row) =>
      addLabel(label?.name === "items" ? label.word : "持ち物", removeRemarkMark(row))
    );
  }
  if (role === "lunchBox")
    return CIRCLE.test(cell.text) ? [replaceText(line, "持ち物:お弁当")] : [];
  if (role === "audience") return [addLabel("対象", line)];
  // Different times for different grades have no single answer.
  if (role === "dismissal") return dismissalCount === 1 ? [addLabel("下校時刻", line)] : [];
  if (role === "ignored" || (role === null && !line.text.includes("〜"))) return [];
  if (containsStartTime(line.text) || findDismissalTime(line.text) || hasPredicate(line.text))
    return [line];
  if (role !== "time" && isItemList(line.text)) return [addLabel("持ち物", line)];
  return role === "note" ? [addLabel(header?.text.includes("場") ? "場所" : "備考", line)] : [];
}

/** Of lessons and dishes, only a special event and a lesson's items are kept. */
function removeRoutine(line, isMenu) {
  const text = removeDates(line.text).replace(PERIOD_NUMBER, " ");
  const { titles, itemLists, remarks } = parseRow(text, { isRoutine: true });
  const itemTexts = isMenu ? [] : itemLists.map((list) => `持ち物:${list}`);
  const texts = [...titles, ...remarks.filter(hasPredicate), ...itemTexts];
  return texts.map((other) => replaceText(line, other));
}

/** Sorts the lines of a day's title cells into those that name an event and the `otherLines`. */
function sortTitleLines(fields, { isRoutineTable, isMenu, isCourse, hasStarBullets, proseText }) {
  const lines = fields
    .filter(isTitleField)
    .flatMap(({ cell, role }) =>
      joinTitleRows(cell.rows, cell.box, proseText).flatMap((line) =>
        isRoutineTable || (role !== "title" && !isCourse)
          ? removeRoutine(line, isMenu || role === "menu")
          : line
      )
    );
  const titleLines = [];
  const otherLines = [];
  for (const line of lines) {
    const { titles } = parseRow(removeDates(line.text), { followsTitle: titleLines.length > 0 });
    const isRemark = !hasStarBullets && isStarred(line) && !titles.some(isEventName);
    if (titles.length === 0 || isRemark || parseLabel(line.text)) otherLines.push(line);
    else titleLines.push(removeRemarkMark(line));
  }
  return { titleLines, otherLines };
}

/** A number that touches its title is known only after the alignment: the 26 of "266年生を送る会". */
function removeDayNumber(line, { date, reading, dayPassage }) {
  const isInTitle = reading.day === null && line.text.startsWith(dayPassage.text);
  return isInTitle ? applyRule(line, [new RegExp(`^${date.day}(?!年)`, "g"), ""]) : line;
}

const isDismissal = ({ text }) => findDismissalTime(text) || parseLabel(text)?.name === "dismissal";

function createDayBlock(day, allFields, table) {
  const fields = allFields.filter(({ cell }) => cell.rows.length > 0);
  const { titleLines, otherLines } = sortTitleLines(fields, table);
  const dismissalCount = new Set(
    fields.filter(({ role }) => role === "dismissal").map(({ cell }) => cell.text)
  ).size;
  const isMenu = table.isMenu || fields.some(({ role }) => role === "menu");
  const detailLines = fields
    .filter((field) => !isTitleField(field))
    .flatMap((field) => listDetailLines(field, dismissalCount, isMenu));
  const isItems = ({ text }) => parseLabel(text)?.name === "items";
  const details = [...otherLines, ...detailLines].sort((a, b) => isItems(b) - isItems(a));
  const remainder = replaceText(day.dayPassage, day.reading.remainder ?? "");

  const dismissal = table.isDismissalDaily ? undefined : otherLines.find(isDismissal);
  const isUntitled = !table.hasTitles && day.reading.expression;
  const hasRequest = details.some(isItems) || otherLines.some(({ text }) => hasPredicate(text));
  if (titleLines.length === 0 && !isUntitled && !dismissal && !hasRequest) return [];
  const [firstTitle = dismissal ?? replaceText(day.dayPassage, ""), ...laterTitles] = titleLines;
  const dayLines = [
    createDatedLine(day, joinPassages([removeDayNumber(firstTitle, day), remainder], " ")),
    ...details,
    ...laterTitles.flatMap((title) => [createDatedLine(day, title), ...details.filter(isDismissal)])
  ];
  const isCourseSession =
    table.isCourse && fields.some(({ header }) => /内容|テーマ|講座/.test(header?.text));
  return [
    {
      ...dayLines[0],
      dayLines,
      isCourseSession,
      hasGapAbove: true,
      isDateUncertain: !day.isCertain
    }
  ];
}

/** Returns the approximate number of days from one day of a table to the next. */
function getMeanInterval(days) {
  const [first, last] = [days[0].date, days.at(-1).date];
  const monthCount = (last.month - first.month + 12) % 12;
  return (30 * monthCount + last.day - first.day) / (days.length - 1);
}

/**
 * Writes the aligned days of a table as blocks. Each has `dayLines`, which are worded as a list
 * would print them, `isDateUncertain`, and `isCourseSession`, which says that its titles are the
 * topics of one session. See joinTitleRows for `proseText`.
 */
export function createDayBlocks(days, headingText, proseText) {
  const titleCells = days
    .flatMap(({ fieldRows }) => fieldRows.flat())
    .filter(({ role, cell }) => TITLE_ROLES.includes(role) && cell.rows.length > 0);
  const routineCount = countMatches(titleCells, ({ cell }) =>
    listsRoutine(joinTexts(cell.rows, " "))
  );
  const isMenu = isMenuHeading(headingText) && routineCount > 0;
  const table = {
    isMenu,
    proseText,
    hasStarBullets: countMatches(titleCells, ({ cell }) => isStarred(cell)) > titleCells.length / 2,
    // The lessons and dishes of a monthly class are its events.
    isCourse: days.length > 1 && getMeanInterval(days) >= MIN_COURSE_INTERVAL_DAYS,
    isRoutineTable: isMenu || routineCount > titleCells.length / 2,
    // A column of 第1回 and 第2回 names nothing.
    hasTitles:
      countMatches(
        titleCells,
        ({ cell }) => parseRow(joinTexts(cell.rows, " ")).titles.length > 0
      ) >
      titleCells.length / 3,
    isDismissalDaily:
      countMatches(titleCells, ({ cell }) => findDismissalTime(joinTexts(cell.rows, " "))) >
      days.length / 3
  };
  return days.flatMap((day) =>
    day.fieldRows.flatMap((fields) => createDayBlock(day, fields, table))
  );
}
