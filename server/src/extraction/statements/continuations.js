import { joinPassages, slicePassage } from "../../document/passages.js";
import { isBeside } from "../../document/structure/boxes.js";
import {
  containsDate,
  findDates,
  isDateOnly,
  removeDates,
  startsWithDate
} from "../../japanese/dates.js";
import { isItemList } from "../../japanese/itemLists.js";
import { parseLabel } from "../../japanese/labels.js";
import { parseRow } from "../../japanese/rows.js";
import { LIST_MARK } from "../../japanese/sentences.js";
import { isProse } from "./splitBlock.js";

// A block on its own line can still belong to the field or the row above it.

// "以下のものを持たせてください。", "持ち物は次のとおりです。"
const LIST_INTRODUCTION =
  /(?:持ち物|準備物)(?:について)?\P{L}*$|(?:持ち物|準備物)[はにをの].{0,8}(?:下記|以下|次|追加)|(?:下記|以下|次)の.{0,12}(?:持[たっ参ち]|用意|準備)/u;
const ITEMS_LABEL = { name: "items", word: "持ち物" };

const isIndentedUnder = (block, upperBlock) =>
  !block.hasGapAbove && block.box.x - upperBlock.box.x > block.lineHeight;

/** Returns the same value for all the numbers of a list. */
const getBullet = (text) => text.match(LIST_MARK)?.[0].replace(/\d+|[①-⑳]/, "1");

function continuesField(block, { label, text, maskedText, paragraph }) {
  const isItems = label.name === "items";
  if (text === "") {
    return block.type !== "heading" || (isItems && !block.hasGapAbove);
  }
  const isNextBullet =
    getBullet(block.text) !== undefined && getBullet(block.text) === getBullet(text);
  const isInList = isNextBullet || isBeside(block.box, paragraph.block.box);
  if (isItems && isInList && isItemList(block.text)) return true;
  if (block.hasGapAbove || block.type === "heading" || block.text.startsWith("※")) return false;
  if (isIndentedUnder(block, paragraph.block)) return true;
  if (label.name === "date")
    return maskedText.startsWith("§") && startsWithDate(block.text) && !isProse(block.text);
  if (!isItems) return false;
  // The items of several days: "8日 水着", "9日 タブレット"
  if (containsDate(block.text))
    return (
      maskedText.startsWith("§") &&
      startsWithDate(block.text) &&
      isItemList(removeDates(block.text))
    );
  return isNextBullet || isItemList(block.text);
}

/** Returns the label whose value `block` continues after the statement `previous`, or null. */
export function findContinuedLabel(block, previous) {
  if (!previous || parseLabel(block.text)) return null;
  const isCheckBox = block.type !== "heading" && block.text.startsWith("□");
  if (isCheckBox && isItemList(block.text)) return ITEMS_LABEL;
  if (previous.label) return continuesField(block, previous) ? previous.label : null;
  const isList = (getBullet(block.text) && !containsDate(block.text)) || isItemList(block.text);
  return isList && LIST_INTRODUCTION.test(previous.text) ? ITEMS_LABEL : null;
}

/**
 * A title that is indented under a dated row is on that date. Returns the block with the date before
 * it, or null when the block is no such title.
 */
export function addDateOfRowAbove(block, previous) {
  const [row] = previous?.paragraph.statements ?? [];
  if (row?.type !== "line" || row.label || !row.maskedText.includes("§")) return null;
  if (containsDate(block.text) || parseLabel(block.text)) return null;
  if (!isIndentedUnder(block, row.paragraph.block) || isDateOnly(row.text)) return null;
  const isTitle = !isProse(block.text) && !/^[※*(]|。$|を.*提出$/.test(block.text);
  if (!isTitle || parseRow(block.text, { followsTitle: true }).titles.length === 0) return null;
  const [{ start, end }] = findDates(row.text);
  return joinPassages([slicePassage(row, start, end), block], " ");
}
