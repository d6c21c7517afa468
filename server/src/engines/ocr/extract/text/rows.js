import { isAudienceOnly } from "../grammar/audience.js";
import { findDates, isDateOnly } from "../grammar/dates.js";
import { isHeadingText } from "../grammar/headings.js";
import { isItemList } from "../grammar/items.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, trimSymbols } from "../grammar/phrases.js";
import { removeTimes } from "../grammar/times.js";
import { getBottom, getRight } from "./boxes.js";
import { groupByRow, isNoise, joinRow } from "./passages.js";

// Distances are in line heights.
const MAX_WORD_GAP = 2;
const MAX_FIELD_GAP = 12;
const MAX_TITLE_GAP = 24;
const MAX_CENTERING_OFFSET = 0.3;
const MIN_TAB_STOP_ROW_COUNT = 3;
const MAX_COLUMN_NEIGHBOR_DISTANCE = 10;
const MAX_FIELD_LENGTH = 20;
const DAY_NUMBER = /^\d{1,2}$/;
const WEEKDAY = /^[月火水木金土日]$/;
const ROW_NUMBER = /^\d{1,2}(?:[.)] ?.?| .)?$/;
const DATE_PARTICLE = /(?:より|から|まで)$/;
const DATE_CONTINUATION = /^[〜(※【]/;

const isDated = (text) => findDates(text).length > 0;
const isDateValue = (text) => isDateOnly(removeTimes(text).replace(DATE_PARTICLE, ""));

function getGap(left, right) {
  return (right.box.x - getRight(left.box)) / Math.max(left.box.height, right.box.height);
}

/** A date, a label, a number or a bullet says nothing without the text to its right. */
function needsValue(text) {
  const isMarker = trimSymbols(text).length <= 1 || ROW_NUMBER.test(text);
  return isMarker || isDateOnly(text) || parseLabel(text)?.value === "";
}

function isDetail(text) {
  return (
    trimSymbols(removeTimes(text)) === "" ||
    isAudienceOnly(text) ||
    parseLabel(text)?.name === "items" ||
    (!isSentence(text) && isItemList(text))
  );
}

/** In a table without vertical rules, several dated rows have a short field at the same x. */
function isAtTabStop({ box }, laterFields) {
  const alignedFields = laterFields.filter((field) => Math.abs(field.box.x - box.x) < box.height);
  const isField = ({ text }) =>
    text.length <= MAX_FIELD_LENGTH && !isSentence(text) && !isHeadingText(text);
  return alignedFields.length >= MIN_TAB_STOP_ROW_COUNT && alignedFields.every(isField);
}

/** Text that lines up with nearby sentences belongs to their column, and not to the row beside it. */
function isInProseColumn({ box }, sentences) {
  const alignedSentences = sentences.filter(
    (sentence) =>
      Math.abs(sentence.box.x - box.x) < box.height &&
      Math.abs(sentence.box.y - box.y) < MAX_COLUMN_NEIGHBOR_DISTANCE * box.height
  );
  return alignedSentences.length >= 2;
}

function continuesRow(left, right, { laterFields, sentences }) {
  if (isSentence(left.text)) return false;
  const gap = getGap(left, right);
  if (isDated(left.text) && isDated(right.text)) {
    return gap <= MAX_FIELD_GAP && (left.text.endsWith("〜") || DATE_CONTINUATION.test(right.text));
  }
  if (isDated(left.text) && isAtTabStop(right, laterFields)) return true;
  if (gap > MAX_FIELD_GAP) return false;
  if (needsValue(left.text)) return true;
  if (isHeadingText(left.text) || isHeadingText(right.text)) return false;
  if (isDateValue(right.text)) return left.text.length <= MAX_FIELD_LENGTH;
  const startsOwnRow = right.text.startsWith("・") || isInProseColumn(right, sentences);
  if (gap > MAX_WORD_GAP && startsOwnRow) return false;
  if (!isDated(left.text) && !parseLabel(left.text)) return false;
  return isDetail(right.text) || (gap <= MAX_WORD_GAP && !isSentence(right.text));
}

/** A date centered beside two lines of titles is on neither's row, and takes both. */
function joinCenteredDates(rows) {
  const joinedRows = new Set(rows);
  for (const date of rows.filter(({ text }) => isDateOnly(text))) {
    const offset = MAX_CENTERING_OFFSET * date.box.height;
    const titles = [...joinedRows].filter((row) => {
      const touches =
        row.box.y < getBottom(date.box) + offset && getBottom(row.box) > date.box.y - offset;
      const gap = getGap(date, row);
      return (
        touches && gap > 0 && gap <= MAX_TITLE_GAP && !isDated(row.text) && !isSentence(row.text)
      );
    });
    if (titles.length !== 2 || Math.abs(titles[0].box.x - titles[1].box.x) > date.box.height)
      continue;
    for (const row of [date, ...titles]) joinedRows.delete(row);
    joinedRows.add(joinRow([date, ...titles]));
  }
  return [...joinedRows];
}

/** Beside a column of weekdays, "4" and "月" are a Monday and not April. */
function joinWeekdayColumns(printedRows) {
  const isPair = (day, weekday) => DAY_NUMBER.test(day?.text) && WEEKDAY.test(weekday?.text);
  const pairedRows = printedRows.filter((row) =>
    row.some((day, index) => isPair(day, row[index + 1]) && row[index + 1].text !== "月")
  );
  if (pairedRows.length < MIN_TAB_STOP_ROW_COUNT) return printedRows;
  return printedRows.map((row) =>
    row.flatMap((fragment, index) => {
      const next = row[index + 1];
      if (isPair(fragment, next))
        return { ...joinRow([fragment, next]), text: `${fragment.text}日(${next.text})` };
      return isPair(row[index - 1], fragment) ? [] : fragment;
    })
  );
}

/** Joins the fragments of a row that tab stops separate, but not the rows of adjacent columns. */
export function joinRowFragments(passages) {
  const printedRows = joinWeekdayColumns(
    groupByRow(passages.filter((passage) => !isNoise(passage)))
  );
  const laterFields = printedRows
    .filter((fragments) => findDates(joinRow(fragments.slice(0, 2)).text)[0]?.start <= 2)
    .flatMap((fragments) => fragments.slice(1));
  const sentences = passages.filter(({ text }) => isSentence(text));
  const rows = printedRows.flatMap((fragments) => {
    const joined = [];
    for (const fragment of fragments) {
      const isContinuation =
        joined.length > 0 && continuesRow(joined.at(-1), fragment, { laterFields, sentences });
      joined.push(isContinuation ? joinRow([joined.pop(), fragment]) : fragment);
    }
    return joined;
  });
  return joinCenteredDates(rows);
}
