import { splitSequence } from "../../collections.js";
import { applyRule, joinPassages, joinTexts } from "../../document/passages.js";
import { getRight } from "../../document/structure/boxes.js";
import { DEADLINE_WORD } from "../../japanese/eventNames.js";
import { isKnownItem, parseItemList } from "../../japanese/itemLists.js";
import { parseLabel } from "../../japanese/labels.js";
import { PERSON, TITLE_PREFIX, TITLE_SUFFIX } from "../../japanese/rows.js";
import { hasOpenBracket, trimSymbols } from "../../japanese/sentences.js";
import { containsStartTime, removeTimes } from "../../japanese/times.js";
import { EVENT_WORDS, hasEventEnding, splitsWord } from "../../japanese/words.js";

// In line heights: a line that ends this close to the border had no room for another character.
const MAX_WRAP_MARGIN = 2;
// The end of "交通安全の", "親子で" and "6月生まれ"
const UNFINISHED_TITLE = /(?:[・、のを&]|[^ぁ-ん][でとに]|による|月生まれ)$/;
// A bracket, a long vowel mark, a small kana or a lone kana: "ート", "ち、のり"
const CANNOT_START_ITEM =
  /^[(ーぁぃぅぇぉっゃゅょァィゥェォッャュョ]|^[ぁ-ん](?![ぁ-んァ-ヶー一-龠])/;
// The start of "なわとび記録会"
const FIRST_WORD = /^\D{2,5}$/;
const LESSON_COUNT = /^\(\d\)$/;
const BULLET = /^[□■◇◆○〇●◎・※*☆★]/;

const isTimeOnly = (text) => removeTimes(text).trim() === "";

/** "大会" and "開始(1月分)" name nothing alone. */
const isTitleEnding = (text) =>
  TITLE_SUFFIX.test(
    removeTimes(text)
      .replace(/(?<=.)\(.+\)$/, "")
      .trim()
  );

const reachesBorder = (row, cellBox) =>
  getRight(cellBox) - getRight(row.box) < MAX_WRAP_MARGIN * row.box.height;

function continuesTitle(text, nextText, isFull) {
  if (hasOpenBracket(text) || UNFINISHED_TITLE.test(text) || TITLE_PREFIX.test(text)) return true;
  if (BULLET.test(nextText) || LESSON_COUNT.test(nextText) || isTimeOnly(nextText)) return false;
  if (isTitleEnding(nextText) || (isTimeOnly(text) && containsStartTime(text))) return true;
  if (hasEventEnding(text) || /[)」○①-⑳]$/.test(text)) return false;
  // Authors also break a long title early, before the word that makes it an event.
  const endsTitle = hasEventEnding(nextText) || DEADLINE_WORD.test(nextText);
  const startsTitle = FIRST_WORD.test(text) || PERSON.test(text);
  const splitsKatakana = /[ァ-ヶー]\n[ァ-ヶ]/.test(`${text}\n${nextText}`);
  if (/^\p{So}/u.test(text) || splitsKatakana || (endsTitle && startsTitle)) return true;
  return isFull && !EVENT_WORDS.has(nextText);
}

function continuesItem(text, nextText, isFull) {
  if (BULLET.test(nextText)) return false;
  if (CANNOT_START_ITEM.test(nextText) || hasOpenBracket(text)) return true;
  return !isKnownItem(text) && (isFull || splitsWord(text, nextText));
}

function joinRows(rows, cellBox, continues) {
  const groups = splitSequence(
    rows,
    (group, row) => !continues(joinTexts(group, ""), row.text, reachesBorder(group.at(-1), cellBox))
  );
  return groups.map((group) => joinPassages(group, ""));
}

/** Returns the lines of an item cell, with wrapped items rejoined. */
export function joinItemRows(rows, cellBox) {
  // Inside brackets, a line break after a whole item stands for a separator.
  const separatedRows = rows.map((row, index) => {
    const isSeparated =
      hasOpenBracket(row.text) && isKnownItem(parseItemList(rows[index + 1]?.text ?? "")[0] ?? "");
    return isSeparated && row.text.includes("・") ? applyRule(row, [/$/g, "・"]) : row;
  });
  const lines = joinRows(separatedRows, cellBox, continuesItem);
  // Under check boxes, a line with any other mark is a remark about the item above it.
  const hasCheckBoxes = lines[0].text.startsWith("□");
  return lines.filter(({ text }) => !hasCheckBoxes || text.startsWith("□") || !BULLET.test(text));
}

/**
 * Returns one line for each event of a cell, and one for its items. Two rows are always joined when
 * the `proseText` of the page contains them as one name.
 */
export function joinTitleRows(rows, cellBox, proseText) {
  const continues = (text, nextText, isFull) =>
    proseText.includes(trimSymbols(text) + nextText) || continuesTitle(text, nextText, isFull);
  const labelIndex = rows.findIndex((row) => parseLabel(row.text)?.name === "items");
  if (labelIndex === -1) return joinRows(rows, cellBox, continues);
  const items = joinPassages(joinItemRows(rows.slice(labelIndex), cellBox), " ");
  return [...joinRows(rows.slice(0, labelIndex), cellBox, continues), items];
}
