import { countMatches, splitSequence } from "../../collections.js";
import { containsDate, isDateOnly, startsWithDate } from "../../japanese/dates.js";
import { isHeadingText } from "../../japanese/headings.js";
import { isLabelOnly, parseLabel } from "../../japanese/labels.js";
import { isSentence, trimSymbols } from "../../japanese/sentences.js";
import { removeTimes } from "../../japanese/times.js";
import { applyRule, joinRow, joinTexts } from "../passages.js";
import { getRight, groupByRow, isBeside } from "./boxes.js";

// Distances are in line heights.
const MAX_WORD_GAP = 2;
const MAX_FIELD_GAP = 12;

const MIN_COLUMN_ROW_COUNT = 3;
const MAX_FIELD_LENGTH = 20;
// "1", "2.", or with the first character of a letter-spaced label, "3 場"
const ROW_NUMBER = /^\d{1,2}(?:[.)] ?.?| .)?$/;
// The start of a date that qualifies the one to its left: "〜11日", "(予備日12日)"
const DATE_CONTINUATION = /^[〜(※【]/;
const DAY_AND_WEEKDAY = /^(\d{1,2}) ([月火水木金土日])$/;

/** A date, a time, a label, a number or a bullet says nothing without the text to its right. */
function needsValue(text) {
  const isMarker = trimSymbols(removeTimes(text)).length <= 1 || ROW_NUMBER.test(text);
  return isMarker || isDateOnly(text) || isLabelOnly(text);
}

/** Tells whether `right` reads as the next field of the row whose fragments so far are `row`. */
function continuesRow(row, right, maxGap) {
  const left = row.at(-1);
  const rowText = joinTexts(row, " ");
  const gap = (right.box.x - getRight(left.box)) / Math.max(left.box.height, right.box.height);
  if (gap > maxGap || isSentence(left.text)) return false;
  const rightLabel = parseLabel(right.text);
  if (rightLabel) return rightLabel.name === "items" && startsWithDate(rowText);
  if (containsDate(rowText) && containsDate(right.text))
    return left.text.endsWith("〜") || DATE_CONTINUATION.test(right.text);
  if (needsValue(left.text)) return true;
  if (startsWithDate(right.text)) return left.text.length <= MAX_FIELD_LENGTH;
  const isField =
    right.text.length <= MAX_FIELD_LENGTH && !isSentence(right.text) && !isHeadingText(right.text);
  if (!isField || (gap > MAX_WORD_GAP && right.text.startsWith("・"))) return false;
  return containsDate(rowText) || parseLabel(rowText) !== null;
}

/** One row can look continued by chance, so the majority of a channel's rows decides for them all. */
export function isTabStop({ left, right }) {
  if ([...left, ...right].some(({ type }) => type === "table")) return false;
  const [leftRows, rightRows] = [left, right].map(groupByRow);
  const rowCount = Math.min(leftRows.length, rightRows.length);
  const maxGap = rowCount < MIN_COLUMN_ROW_COUNT ? MAX_FIELD_GAP : Infinity;
  const continuedCount = countMatches(leftRows, (row) => {
    const [next] = rightRows.find(([first]) => isBeside(first.box, row.at(-1).box)) ?? [];
    return next && continuesRow(row, next, maxGap);
  });
  return continuedCount > rowCount / 2;
}

/** Beside a column of weekdays, "4" and "月" are a Monday and not April. */
export function joinWeekdayColumns(fragments) {
  const isPair = (pair) => DAY_AND_WEEKDAY.test(joinTexts(pair, " "));
  const groups = groupByRow(fragments).flatMap((row) =>
    splitSequence(row, (group, fragment) => !isPair([...group, fragment]))
  );
  const otherDayCount = countMatches(groups, ([, weekday]) => weekday && weekday.text !== "月");
  if (otherDayCount < MIN_COLUMN_ROW_COUNT) return fragments;
  return groups.map(([day, weekday]) =>
    weekday ? applyRule(joinRow([day, weekday]), [/.+/g, `${day.text}日(${weekday.text})`]) : day
  );
}

/** Joins the fragments of each row of one column. Tables pass through. */
export function joinRowFragments(blocks) {
  const rows = groupByRow(blocks).flatMap((row) =>
    row.some(({ type }) => type === "table") ? row : joinRow(row)
  );
  // A date that is centered beside two titles is on neither's row, and takes both.
  const joinedRows = [];
  for (let index = 0; index < rows.length; index++) {
    const [upper, date, lower] = rows.slice(index, index + 3);
    const isTitle = (row) => row?.text && isBeside(row.box, date.box) && !containsDate(row.text);
    const isCentered = date?.text && isDateOnly(date.text) && isTitle(upper) && isTitle(lower);
    joinedRows.push(isCentered ? joinRow([date, upper, lower]) : upper);
    if (isCentered) index += 2;
  }
  return joinedRows;
}
