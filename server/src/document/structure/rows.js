import { countMatches, splitSequence } from "../../collections.js";
import { containsDate, isDateOnly } from "../../japanese/dates.js";
import { isSentence } from "../../japanese/sentences.js";
import { applyRule, joinRow } from "../passages.js";
import { getBottom, groupByRow } from "./boxes.js";
import {
  MIN_COLUMN_ROW_COUNT,
  continuesRow,
  getGapInLineHeights,
  listColumnHints
} from "./rowContinuation.js";

// Distances are in line heights.
const MAX_TITLE_GAP = 24;
const MAX_CENTERING_OFFSET = 0.3;
// What a frame or a picture is read as.
const DECORATION = /^[A-Za-z0 ?.、]{1,6}$(?<![A-Z]{3})|^(?![ちきと])[ぁ-ヶー]$/;
const DAY_NUMBER = /^\d{1,2}$/;
const WEEKDAY = /^[月火水木金土日]$/;

/** Tells whether `row` could be a title to the right of `date`, on its row or just off it. */
function isTitleBeside(date, row) {
  const offset = MAX_CENTERING_OFFSET * date.box.height;
  const isBeside =
    row.box.y < getBottom(date.box) + offset && getBottom(row.box) > date.box.y - offset;
  const gap = getGapInLineHeights(date, row);
  if (!isBeside || gap <= 0 || gap > MAX_TITLE_GAP) return false;
  return !containsDate(row.text) && !isSentence(row.text);
}

/** A date centered beside two lines of titles is on neither's row, and takes both. */
function joinCenteredDates(rows) {
  const joinedRows = new Set(rows);
  for (const date of rows.filter(({ text }) => isDateOnly(text))) {
    const titles = [...joinedRows].filter((row) => isTitleBeside(date, row));
    const isAlignedPair =
      titles.length === 2 && Math.abs(titles[0].box.x - titles[1].box.x) <= date.box.height;
    if (!isAlignedPair) continue;
    for (const row of [date, ...titles]) joinedRows.delete(row);
    joinedRows.add(joinRow([date, ...titles]));
  }
  return [...joinedRows];
}

const isDayAndWeekday = (day, weekday) => DAY_NUMBER.test(day.text) && WEEKDAY.test(weekday.text);

function joinDayAndWeekday([day, weekday]) {
  return applyRule(joinRow([day, weekday]), [/.+/g, `${day.text}日(${weekday.text})`]);
}

/** Beside a column of weekdays, "4" and "月" are a Monday and not April. */
function joinWeekdayColumns(printedRows) {
  const groupedRows = printedRows.map((row) =>
    splitSequence(row, (group, fragment) => !isDayAndWeekday(group.at(-1), fragment))
  );
  const isUnambiguousPair = ([, weekday]) => weekday !== undefined && weekday.text !== "月";
  const pairedRowCount = countMatches(groupedRows, (groups) => groups.some(isUnambiguousPair));
  if (pairedRowCount < MIN_COLUMN_ROW_COUNT) return printedRows;
  return groupedRows.map((groups) =>
    groups.map((group) => (group.length === 1 ? group[0] : joinDayAndWeekday(group)))
  );
}

function joinContinuedFragments(fragments, columnHints) {
  const rows = [];
  for (const fragment of fragments) {
    const isContinuation = rows.length > 0 && continuesRow(rows.at(-1), fragment, columnHints);
    rows.push(isContinuation ? joinRow([rows.pop(), fragment]) : fragment);
  }
  return rows;
}

/** Joins the fragments of a row that tab stops separate, but not the rows of adjacent columns. */
export function joinRowFragments(passages) {
  const printedRows = joinWeekdayColumns(
    groupByRow(passages.filter(({ text }) => !DECORATION.test(text)))
  );
  const columnHints = listColumnHints(printedRows);
  const rows = printedRows.flatMap((fragments) => joinContinuedFragments(fragments, columnHints));
  return joinCenteredDates(rows);
}
