import { isAudienceOnly } from "../grammar/audience.js";
import { parseItemList } from "../grammar/items.js";
import { splitAtItemsLabel } from "../grammar/labels.js";
import { LEADING_REMARK_MARK, hasOpenBracket, isSentence } from "../grammar/phrases.js";
import { isTitleSuffix } from "../grammar/segments.js";
import { containsStartTime, removeTimes } from "../grammar/times.js";
import { getRight } from "../text/boxes.js";
import {
  EVENT_WORDS,
  ITEM_WORDS,
  coversRange,
  endsWithWord,
  findWords,
  hasEventEnding
} from "../vocabulary/words.js";

// In line heights: a line that ends this close to the border had no room for another character.
const MAX_WRAP_MARGIN = 2;
// The end of "交通安全の", "親子で" and "6月生まれ"
const UNFINISHED_TITLE = /(?:[・、のを&]|[^ぁ-ん][でとに]|月生まれ)$/;
// A bracket, a long vowel mark or a small kana: "ート"
const CANNOT_START_ITEM = /^[(ーぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const SUBORDINATE_MARK = /^[※*●・]/;
const BULLET = /^[□■○〇●◎・※*☆★]/;

const isTimeOnly = (text) => removeTimes(text).trim() === "";
const isLeadingTime = (text) => containsStartTime(text) && isTimeOnly(text);

function reachesBorder(row, cellBox) {
  return getRight(cellBox) - getRight(row.box) < MAX_WRAP_MARGIN * row.box.height;
}

/** Tells whether a listed word starts in `first` and ends in `second`. */
function splitsWord(first, second, words) {
  return findWords(first + second, words).some((match) =>
    coversRange(match, first.length - 1, first.length + 1)
  );
}

function continuesTitle(previous, row, cellBox) {
  if (hasOpenBracket(previous.text) || UNFINISHED_TITLE.test(previous.text)) return true;
  if (BULLET.test(row.text) || splitAtItemsLabel(row.text).leadingText === "") return false;
  if (isTimeOnly(row.text) || isTimeOnly(previous.text)) return false;
  if (isTitleSuffix(row.text) || isAudienceOnly(row.text) || isAudienceOnly(previous.text)) {
    return true;
  }
  const isFull = reachesBorder(previous, cellBox);
  if (splitsWord(previous.text, row.text, EVENT_WORDS)) {
    return isFull || !EVENT_WORDS.has(previous.text);
  }
  if (!isFull) return false;
  if (isSentence(row.text)) return true;
  return (
    !hasEventEnding(previous.text) && !previous.text.endsWith(")") && !EVENT_WORDS.has(row.text)
  );
}

function continuesItem(previous, row, cellBox) {
  if (BULLET.test(row.text)) return false;
  if (CANNOT_START_ITEM.test(row.text)) return true;
  const isLastComplete = endsWithWord(previous.text, ITEM_WORDS);
  const isFull = reachesBorder(previous, cellBox);
  if (splitsWord(previous.text, row.text, ITEM_WORDS)) return isFull || !isLastComplete;
  const isNextComplete = ITEM_WORDS.has(parseItemList(row.text)[0]);
  return !isLastComplete && !isNextComplete && (isFull || hasOpenBracket(previous.text));
}

/** Returns the text of an item cell as one list, with wrapped items rejoined. */
export function joinItemRows(rows, cellBox) {
  let text = "";
  rows.forEach((row, index) => {
    // Under check boxes, a row with any other mark is a remark about the item above it.
    const remarkMark = text.startsWith("□") ? SUBORDINATE_MARK : LEADING_REMARK_MARK;
    if (index > 0 && remarkMark.test(row.text)) return;
    const isWrapped = index === 0 || continuesItem({ ...rows[index - 1], text }, row, cellBox);
    text += isWrapped ? row.text : ` ${row.text}`;
  });
  return text;
}

/** Returns one text for each event of a cell. A line break alone is not an event boundary. */
export function joinTitleRows(rows, cellBox) {
  const labelIndex = rows.findIndex((row) => splitAtItemsLabel(row.text).itemText !== null);
  const titleRows = labelIndex === -1 ? rows : rows.slice(0, labelIndex);
  const texts = [];
  titleRows.forEach((row, index) => {
    const previous = index > 0 ? { ...rows[index - 1], text: texts.at(-1) } : null;
    if (previous && continuesTitle(previous, row, cellBox)) texts.push(texts.pop() + row.text);
    else if (previous && isLeadingTime(previous.text)) texts.push(`${texts.pop()} ${row.text}`);
    else texts.push(row.text);
  });
  return labelIndex === -1 ? texts : [...texts, joinItemRows(rows.slice(labelIndex), cellBox)];
}
