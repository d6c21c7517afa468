import { countMatches } from "../../collections.js";
import { isAudienceOnly } from "../../japanese/audience.js";
import { containsDate, findDates, isDateOnly, startsWithDate } from "../../japanese/dates.js";
import { isHeadingText } from "../../japanese/headings.js";
import { isItemList } from "../../japanese/itemLists.js";
import { isLabelOnly, parseLabel } from "../../japanese/labels.js";
import { isSentence, trimSymbols } from "../../japanese/sentences.js";
import { removeTimes } from "../../japanese/times.js";
import { getRight, isLeftAligned } from "./boxes.js";
import { joinRow } from "../passages.js";

// Distances are in line heights.
const MAX_WORD_GAP = 2;
const MAX_FIELD_GAP = 12;
const MAX_COLUMN_NEIGHBOR_DISTANCE = 10;

/** How many rows must line up to form a column. */
export const MIN_COLUMN_ROW_COUNT = 3;
const MIN_COLUMN_SENTENCE_COUNT = 2;
const MAX_FIELD_LENGTH = 20;
// "1", "2.", or with the first character of a letter-spaced label, "3 場"
const ROW_NUMBER = /^\d{1,2}(?:[.)] ?.?| .)?$/;
const DATE_PARTICLE = /(?:より|から|まで)$/;
// The start of a date that qualifies the one to its left: "〜11日", "(予備日12日)"
const DATE_CONTINUATION = /^[〜(※【]/;

const isDateValue = (text) => isDateOnly(removeTimes(text).replace(DATE_PARTICLE, ""));

export function getGapInLineHeights(left, right) {
  return (right.box.x - getRight(left.box)) / Math.max(left.box.height, right.box.height);
}

/** A date, a label, a number or a bullet says nothing without the text to its right. */
function needsValue(text) {
  const isMarker = trimSymbols(text).length <= 1 || ROW_NUMBER.test(text);
  return isMarker || isDateOnly(text) || isLabelOnly(text);
}

/** Tells whether the text is only a time, an audience or items. */
function isDetail(text) {
  return (
    trimSymbols(removeTimes(text)) === "" ||
    isAudienceOnly(text) ||
    parseLabel(text)?.name === "items" ||
    isItemList(text)
  );
}

/** In a table without vertical rules, several dated rows have a short field at the same x. */
function isAtTabStop({ box }, laterFields) {
  const alignedFields = laterFields.filter((field) => isLeftAligned(box, field.box));
  const isField = ({ text }) =>
    text.length <= MAX_FIELD_LENGTH && !isSentence(text) && !isHeadingText(text);
  return alignedFields.length >= MIN_COLUMN_ROW_COUNT && alignedFields.every(isField);
}

/**
 * Text that lines up with nearby sentences belongs to their column, and not to the row beside it.
 */
function isInProseColumn({ box }, sentences) {
  const alignedSentences = sentences.filter(
    (sentence) =>
      isLeftAligned(box, sentence.box) &&
      Math.abs(sentence.box.y - box.y) < MAX_COLUMN_NEIGHBOR_DISTANCE * box.height
  );
  return alignedSentences.length >= MIN_COLUMN_SENTENCE_COUNT;
}

/** Tells whether the dates of another list lie between the two fragments. */
function hasDateColumnBetween(left, right, dates) {
  const isBetween = ({ box }) => box.x > getRight(left.box) && box.x < right.box.x - box.height;
  return countMatches(dates, isBetween) >= MIN_COLUMN_ROW_COUNT;
}

/** Collects the fragments of a page that show where its columns are. */
export function listColumnHints(printedRows) {
  const passages = printedRows.flat();
  // A date may be two fragments, such as its month and its day.
  const datedRows = printedRows.filter((row) => startsWithDate(joinRow(row.slice(0, 2)).text));
  return {
    laterFields: datedRows.flatMap((fragments) => fragments.slice(1)),
    sentences: passages.filter(({ text }) => isSentence(text)),
    dates: passages.filter(({ text }) => findDates(text)[0]?.start === 0)
  };
}

/** Tells whether `right` continues the row that `left` ends. */
export function continuesRow(left, right, columnHints) {
  const { laterFields, sentences, dates } = columnHints;
  if (isSentence(left.text)) return false;
  // The same field twice is in two columns.
  const rightLabel = parseLabel(right.text);
  if (rightLabel && rightLabel.name === parseLabel(left.text)?.name) return false;
  const gap = getGapInLineHeights(left, right);
  if (containsDate(left.text) && containsDate(right.text)) {
    return gap <= MAX_FIELD_GAP && (left.text.endsWith("〜") || DATE_CONTINUATION.test(right.text));
  }
  if (containsDate(left.text) && isAtTabStop(right, laterFields)) {
    return !hasDateColumnBetween(left, right, dates);
  }
  if (gap > MAX_FIELD_GAP) return false;
  if (needsValue(left.text)) return true;
  if (isHeadingText(left.text) || isHeadingText(right.text)) return false;
  if (isDateValue(right.text)) return left.text.length <= MAX_FIELD_LENGTH;
  const startsOwnRow = right.text.startsWith("・") || isInProseColumn(right, sentences);
  if (gap > MAX_WORD_GAP && startsOwnRow) return false;
  if (!containsDate(left.text) && !parseLabel(left.text)) return false;
  return isDetail(right.text) || (gap <= MAX_WORD_GAP && !isSentence(right.text));
}
