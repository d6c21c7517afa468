import { calculateMedian } from "../../collections.js";
import { removeDates, startsWithDate } from "../../japanese/dates.js";
import { isEventName } from "../../japanese/eventNames.js";
import {
  CUT_LINE,
  NAME_LABEL,
  canBeHeading,
  isHeadingText,
  parseMonthHeading
} from "../../japanese/headings.js";
import { findInlineLabels, parseLabel } from "../../japanese/labels.js";
import { parseRow } from "../../japanese/rows.js";
import { isSentence, removeBrackets } from "../../japanese/sentences.js";
import { LEGIBLE_CONFIDENCE } from "../document.js";
import { slicePassage, trimPassage } from "../passages.js";
import { isDirectlyBelow } from "./boxes.js";

/** From this multiple of the body text's height, a line is in display type. */
const DISPLAY_TEXT_SIZE = 1.25;
/** From this multiple, it is a poster's title. */
export const POSTER_TEXT_SIZE = 2;
const SHORT_LABEL = /^(?:【[^】]{2,5}】|\p{So}[^ :]{2,5}[ :])/u;
// "●材料を集めています", above its article
const MARKED_STATEMENT = /^[◆◇■●○〇◎★☆][^。、\d]{2,14}ます!?$/;
const NUMBER = /^(?:\(?\d[.) ]|[①-⑳])/;
const PLAIN_NAME = /^(?:\(?\d[.) ] ?|[①-⑳] ?|.[、.])?[\p{L}\d「」・]{2,16}\p{So}?$/u;
// Pieces of pictures are read as symbols and stray letters.
const WORD = /[ァ-ヶ一-龠][ぁ-ヶー一-龠]|[ぁ-ん][ァ-ヶ一-龠]|[ぁ-ん]{4}|よてい|[A-Z]{3}/;
// The start of "【遠足】6月9日に行きます" and "☆遠足について 6月9日に行きます"
const RUN_IN_HEADING =
  /^(?:【[^】]{2,20}】|\W?\d{1,2}月の.{0,4}(?:予定|行事)\W?(?= )|\D{2,8}予定\)? ?:(?=\d)|[^、。 \d]{2,20}について(?=[ :・\d])|[◆■●○◎★☆][^、。 \d:]{2,14}[ :](?=.*。))[ :・]*(?=.{6})/;

/** Splits a paragraph that starts with its heading into the heading and the rest. */
function splitRunInHeading(passage, isField) {
  const [heading] = passage.text?.match(RUN_IN_HEADING) ?? [];
  const isRunIn =
    heading && !parseLabel(passage.text) && !isField(passage.text) && !canBeHeading(passage.text);
  if (!isRunIn) return [passage];
  return [slicePassage(passage, 0, heading.length), slicePassage(passage, heading.length)].map(
    trimPassage
  );
}

/** Tells whether a line gives a date, and leaves the name of the event to the line above. */
function isUntitledDate(text) {
  const label = parseLabel(text);
  if (label) return label.name === "date";
  const ownText = removeDates(text.slice(0, findInlineLabels(text)[0]));
  return (
    startsWithDate(text) &&
    !isSentence(text) &&
    parseRow(removeBrackets(ownText), { followsTitle: true }).titles.length === 0
  );
}

/** Bold type is invisible to the recognizer, so a plain heading is known by the `nextTexts`. */
function isHeading({ text, confidences, textSize, hasGapAbove }, previous, nextTexts) {
  const previousText = previous?.text ?? "";
  const [nextText = "", secondText = ""] = nextTexts;
  const label = parseLabel(text);
  if (label) return label.name === "subject";
  if (parseMonthHeading(text) || CUT_LINE.test(text)) return true;
  if (!WORD.test(text) || calculateMedian(confidences) < LEGIBLE_CONFIDENCE) return false;
  if (MARKED_STATEMENT.test(text) && isSentence(nextText)) return true;
  if (!canBeHeading(text) || text.replace(NAME_LABEL, "").includes(":")) return false;
  if (isHeadingText(text)) return true;
  // A line under a date is the title of that date.
  if (!hasGapAbove && startsWithDate(previousText) && isUntitledDate(previousText)) return false;
  if (textSize >= DISPLAY_TEXT_SIZE || isUntitledDate(nextText)) return true;
  if (isEventName(text) && (isSentence(nextText) || parseLabel(nextText))) return true;
  if (!PLAIN_NAME.test(text.replace(/(?<=.)〜.+〜$/, ""))) return false;
  if (NUMBER.test(text) && !NUMBER.test(nextText)) return true;
  // A name, one line that describes it, and then its date.
  if (hasGapAbove && parseLabel(secondText)?.name === "date") return true;
  return previousText.endsWith("。") && isSentence(nextText);
}

/** Gives each paragraph the fields of a TextBlock. Tables pass through. */
export function classifyParagraphs(paragraphs, bodyLineHeight) {
  // Among 【日時】 and 【場所】, an unknown 【行き方】 with a value is a field too.
  const labelMarks = paragraphs
    .filter(({ text = "" }) => parseLabel(text))
    .map(({ text }) => text[0]);
  const isField = (text) => labelMarks.includes(text[0]) && SHORT_LABEL.test(text);
  const passages = paragraphs.flatMap((passage) => splitRunInHeading(passage, isField));
  const blocks = [];
  for (const [index, passage] of passages.entries()) {
    if (passage.type === "table") {
      blocks.push(passage);
      continue;
    }
    const previous = blocks.at(-1);
    const nextTexts = passages.slice(index + 1, index + 3).map(({ text }) => text);
    const block = {
      ...passage,
      textSize: passage.lineHeight / bodyLineHeight,
      hasGapAbove:
        !previous || (previous.box !== passage.box && !isDirectlyBelow(previous, passage))
    };
    const isValue = isField(block.text) && (!block.hasGapAbove || !block.text.endsWith("】"));
    blocks.push({
      ...block,
      type: !isValue && isHeading(block, previous, nextTexts) ? "heading" : "paragraph"
    });
  }
  return blocks;
}
