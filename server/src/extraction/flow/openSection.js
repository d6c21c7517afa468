import { containsDate } from "../grammar/dates.js";
import {
  ANNOUNCEMENT_VERB,
  getHeadingTopic,
  isBirthdayHeading,
  isHeadingText,
  parseMonthHeading
} from "../grammar/headings.js";
import { isItemList } from "../grammar/items.js";
import { hasDateLabel, parseLabel } from "../grammar/labels.js";
import { isSentence, removeBrackets, trimSymbols } from "../grammar/phrases.js";
import { containsStartTime } from "../grammar/times.js";
import { isEventName } from "../grammar/titles.js";
import { isDirectlyBelow } from "../text/boxes.js";
import { isIllegible } from "../text/legibility.js";
import { Section } from "./section.js";

const MAX_PLAIN_HEADING_LENGTH = 16;
// "1. 親子遠足"
const NUMBERED_LINE = /^\d{1,2}[.)] ?[^ 、。:]{2,16}$/;
// The start of "【遠足】6月9日に行きます" and "☆遠足について 6月9日に行きます"
const RUN_IN_HEADING =
  /^(?:【[^】]{2,20}】|[^、。 \d]{2,20}について(?=[ :….・\d]))[ :….・]*(?=.{6})/;
const TRAILING_SEPARATOR = /[ :….・]+$/;

/** Splits a paragraph that starts with its heading into the heading and the rest. */
export function splitRunInHeading(passage) {
  const [heading] = passage.text.match(RUN_IN_HEADING) ?? [];
  if (!heading || parseLabel(passage.text) || containsDate(heading)) return [passage];
  return [
    { ...passage, text: heading.replace(TRAILING_SEPARATOR, "") },
    { ...passage, text: passage.text.slice(heading.length) }
  ];
}

/** Bold type is invisible to the recognizer, but an event's name above a paragraph is a heading. */
function isPlainHeading({ text, box }, nextBlock, section) {
  const { datedLine, label } = section.carryOver;
  if (label || (datedLine && isDirectlyBelow(datedLine.lastBox, box))) return false;
  if (!nextBlock?.text || !isDirectlyBelow(box, nextBlock.box)) return false;
  if (containsDate(text) || containsStartTime(text)) return false;
  const name = trimSymbols(text.replace(ANNOUNCEMENT_VERB, ""));
  const isName = name.length <= MAX_PLAIN_HEADING_LENGTH && isEventName(name) && !isSentence(name);
  return isName && (isSentence(nextBlock.text) || parseLabel(nextBlock.text) !== null);
}

/** A numbered line above a 日時 field names that field's event. */
function isNumberedHeading({ text }, nextBlock) {
  const isDateField = nextBlock?.text && hasDateLabel(nextBlock.text);
  return isDateField && NUMBERED_LINE.test(removeBrackets(text)) && !containsDate(text);
}

function isHeading(passage, nextBlock, section) {
  const isListedItem =
    section.carryOver.label?.name === "items" &&
    (passage.text.startsWith("□") || isItemList(passage.text));
  if (isListedItem || section.awaitsTitleAt(passage.box) || parseLabel(passage.text)) return false;
  return (
    isHeadingText(passage.text) ||
    isNumberedHeading(passage, nextBlock) ||
    isPlainHeading(passage, nextBlock, section)
  );
}

/**
 * Returns the section that the passage opens when it is a heading, otherwise null.
 * `section` is the current section, and `sheetMonth` is the masthead's month.
 */
export function openSection(passage, nextBlock, section, sheetMonth) {
  const { pageTitle } = section;
  if (isBirthdayHeading(passage.text)) {
    return new Section({ pageTitle, month: section.month, listsBirthdays: true });
  }
  const month = parseMonthHeading(passage.text);
  if (month) return new Section({ pageTitle, month, isSchedule: true });
  if (!isHeading(passage, nextBlock, section)) return null;
  const title = getHeadingTopic(passage.text);
  if (!title || isIllegible(title, passage)) {
    return new Section({ pageTitle, month: section.month });
  }
  // An article after nextBlock month's list is about the sheet's own month again.
  const heading = { title, titlePassage: passage };
  return new Section({ heading, pageTitle, month: sheetMonth ?? section.month });
}
