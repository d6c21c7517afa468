import { countMatches, splitSequence } from "../../collections.js";
import { containsDate, isDateOnly, removeDates, startsWithDate } from "../../japanese/dates.js";
import { isHeadingText } from "../../japanese/headings.js";
import { isLabelOnly, parseLabel } from "../../japanese/labels.js";
import { LIST_MARK, isSentence, trimSymbols } from "../../japanese/sentences.js";
import { removeTimes } from "../../japanese/times.js";
import { applyRule, joinRow, joinTexts } from "../passages.js";
import { getRight, groupByRow, isBeside } from "./boxes.js";

const MIN_WEEKDAY_ROW_COUNT = 3;
const MAX_DATE_HEIGHT_RATIO = 1.4;
// In line heights.
const MAX_WORD_GAP = 1.5;
const MAX_FIELD_LENGTH = 20;
// "1", "2.", or the first character of a letter-spaced label: "3 場", "【日"
const ROW_PREFIX = /^\d{1,2}(?:[.)] ?.?| .)?$|^[【〈《].$|^と$/;
// "2.願書配布"
const NUMBERED_NAME = /^\d[. ] ?[一-龠]{2,4}$/;
const DAY_AND_WEEKDAY = /^(\d{1,2}) ([月火水木金土日])$/;

/** A date, a time, a label or a bullet says nothing without the text to its right. */
const needsValue = (text) =>
  trimSymbols(removeTimes(text)).length <= 1 ||
  isDateOnly(text) ||
  isLabelOnly(text) ||
  NUMBERED_NAME.test(text);

const isField = (text) =>
  text.length <= MAX_FIELD_LENGTH &&
  !isSentence(text) &&
  !isHeadingText(text) &&
  !text.startsWith("・");

/** A date with its own title needs a bullet or a label before it, and no other title. */
function introducesDate(text, dateText) {
  const isTitled = trimSymbols(removeTimes(removeDates(dateText))) !== "";
  const isMarked =
    LIST_MARK.test(text) || (isLabelOnly(text) && parseLabel(text).name !== "location");
  return text.length <= MAX_FIELD_LENGTH && (isMarked || !isTitled);
}

/** Tells whether `right` reads as the next field of the row whose fragments so far are `row`. */
function continuesRow(row, right) {
  const left = row.at(-1);
  const rowText = joinTexts(row, " ");
  if (ROW_PREFIX.test(rowText)) return true;
  if (isSentence(left.text) || parseLabel(right.text)) return false;
  if (containsDate(rowText) && containsDate(right.text)) return /^[〜(]/.test(right.text);
  if (startsWithDate(right.text)) return introducesDate(joinRow(row).text, right.text);
  // A poster's large date stands alone, whatever small text is beside it.
  if (isDateOnly(left.text) && left.lineHeight > MAX_DATE_HEIGHT_RATIO * right.lineHeight)
    return false;
  const isAdjacent = right.box.x - getRight(left.box) < MAX_WORD_GAP * left.lineHeight;
  if (isAdjacent && startsWithDate(rowText)) return true;
  return needsValue(left.text) || (containsDate(rowText) && isField(right.text));
}

/** One row can look continued by chance, so the majority of a channel's rows decides for them all. */
export function isTabStop({ left, right }) {
  if ([...left, ...right].some(({ type }) => type === "table")) return false;
  const [leftRows, rightRows] = [left, right].map(groupByRow);
  const rowCount = Math.min(leftRows.length, rightRows.length);
  const continuedCount = countMatches(leftRows, (row) => {
    const [next] = rightRows.find(([first]) => isBeside(first.box, row.at(-1).box)) ?? [];
    return next && continuesRow(row, next);
  });
  return continuedCount > rowCount / 2;
}

/** Beside a column of weekdays, "4" and "月" are a Monday and not April. */
export function joinWeekdayColumns(fragments) {
  const isPair = (pair) => DAY_AND_WEEKDAY.test(joinTexts(pair, " "));
  const groups = groupByRow(fragments).flatMap((row) =>
    splitSequence(row, (group, fragment) => !isPair([...group, fragment]))
  );
  const pairCount = countMatches(groups, (group) => group.length > 1);
  if (pairCount < MIN_WEEKDAY_ROW_COUNT) return fragments;
  return groups.map(([day, weekday]) =>
    weekday ? applyRule(joinRow([day, weekday]), [/.+/g, `${day.text}日(${weekday.text})`]) : day
  );
}

/** A date that is centered beside two titles is on neither's row, and is read before both. */
function joinCenteredDates(rows) {
  const isDate = (row) => row?.text && isDateOnly(row.text);
  const isTitleOf = (date, row) =>
    isDate(date) && row?.text && isBeside(date.box, row.box) && !containsDate(row.text);
  const isCentered = (index) =>
    [-1, 1].every((offset) => isTitleOf(rows[index], rows[index + offset]));
  return rows.flatMap((row, index) => {
    if (isCentered(index)) return joinRow([row, rows[index - 1], rows[index + 1]]);
    return isCentered(index - 1) || isCentered(index + 1) ? [] : row;
  });
}

/** Joins the fragments of each row of one column. Tables pass through. */
export function joinRowFragments(blocks) {
  const hasTable = (row) => row.some(({ type }) => type === "table");
  return joinCenteredDates(
    groupByRow(blocks).flatMap((row) => (hasTable(row) ? row : joinRow(row)))
  );
}
