import { isAudienceOnly } from "../grammar/audience.js";
import { findDates, replaceDates } from "../grammar/dates.js";
import { isHeadingText } from "../grammar/headings.js";
import { isItemList } from "../grammar/items.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, trimSymbols } from "../grammar/phrases.js";
import { removeTimes } from "../grammar/times.js";
import { getRight } from "./boxes.js";
import { groupByRow, isNoise, joinRow } from "./passages.js";

// Gaps are in line heights.
const MAX_WORD_GAP = 2;
const MAX_FIELD_GAP = 12;

const isDateOnly = (text) =>
  findDates(text).length > 0 && trimSymbols(replaceDates(text, "")) === "";

/** A date, a label, a number or a bullet says nothing without the text to its right. */
function needsValue(text) {
  const isMarker = trimSymbols(text).length <= 1 || /^\d{1,2}(?: .)?$/.test(text);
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

function continuesRow(left, right) {
  const gap = (right.box.x - getRight(left.box)) / Math.max(left.box.height, right.box.height);
  if (gap > MAX_FIELD_GAP || isSentence(left.text)) return false;
  const isLeftDated = findDates(left.text).length > 0;
  const isRightDated = findDates(right.text).length > 0;
  if (isLeftDated && isRightDated) return /〜$/.test(left.text) || /^[〜(※【]/.test(right.text);
  if (needsValue(left.text)) return true;
  if (isHeadingText(left.text) || isHeadingText(right.text)) return false;
  if (isDateOnly(right.text)) return left.text.length <= MAX_FIELD_GAP;
  if (!isLeftDated && !parseLabel(left.text)) return false;
  return isDetail(right.text) || (gap <= MAX_WORD_GAP && !isSentence(right.text));
}

/** Joins the fragments of a row that tab stops separate, but not the rows of adjacent columns. */
export function joinRowFragments(passages) {
  return groupByRow(passages.filter((passage) => !isNoise(passage))).flatMap((fragments) => {
    const rows = [];
    for (const fragment of fragments) {
      const isContinuation = rows.length > 0 && continuesRow(rows.at(-1), fragment);
      rows.push(isContinuation ? joinRow([rows.pop(), fragment]) : fragment);
    }
    return rows;
  });
}
