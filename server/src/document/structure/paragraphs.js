import { splitSequence } from "../../collections.js";
import { findDates, startsWithDate } from "../../japanese/dates.js";
import { isEventName } from "../../japanese/eventNames.js";
import { canBeHeading, getHeadingTopic, isHeadingText } from "../../japanese/headings.js";
import { findInlineLabels, parseLabel } from "../../japanese/labels.js";
import { maskWords } from "../../japanese/nounPhrases.js";
import { combinePatterns } from "../../japanese/patterns.js";
import { hasOpenBracket, isSentence } from "../../japanese/sentences.js";
import { hasEventEnding, hasItemEnding, splitsWord } from "../../japanese/words.js";
import { joinPassages, joinTexts, normalizeSpelling } from "../passages.js";
import { getRight, isDirectlyBelow } from "./boxes.js";
import { POSTER_TEXT_SIZE } from "./headings.js";

// Distances are in line heights.
const MAX_RAGGED_EDGE = 2.5;
const MIN_FULL_LINE_WIDTH = 11;

const MAX_LINE_HEIGHT_RATIO = 1.5;
const MAX_TITLE_ENDING_LENGTH = 6;
const MAX_PARAGRAPH_LINE_COUNT = 20;
const BULLET = /^(?:[◆◇■□●○〇◎★☆▼→※*・【①-⑳]|\(?\d{1,2}\)|\d{1,2}\. )/;
// Messages often have no full stop.
const SENTENCE_END = /(?:[。!?]|[まで]す|ません|した|さい|忘れずに)[ねよ]?\)?$/;
// Continues a clause that ends like a sentence.
const CONJUNCTION = /^(?:が|ので)、/;
// A particle, a small kana, the end of a verb, or the end of a bracket that opened on the line above
const CANNOT_START_LINE =
  /^(?:[をっゃゅょん、。ー]|る[^ぁ-ん]|が[ぁ-ん、]|ま?(?:した|す|せん)[。が]|ら(?:です|$)|[^(\d]+\))/;
// The line break is inside a date, a range or a quantity, or after a topic that looks like a heading.
const BROKEN_PHRASE = combinePatterns([
  /[月/]\d\n\d日|[はがを、][123]\n\d日|\d\n日[(〜]|日\n\([月火水木金土日]\)/,
  /\d\n[枚本個冊円合](?![一-龠])|\n(?:は、|\(〜\d)/
]);
const LONE_CHARACTER = /^\p{L}(?:、|$)/u;
const PARTICLE = /[をはがにで]/;
const UNFINISHED_ENDING = /(?:[、・をはがに]|(?<!も)の|[^ぁ-ん][でと]|。[^。 ※]*[ぁ-ん])$/;

/** The text after a date that is inside a sentence: "に遠足", "までに". */
export const LEADING_PARTICLE =
  /^(?:の|を|[には][^ぁ-ん]|[には]お|まで[にのは]|(?:から|より)[は、])/;

/** Tells whether the line is long, and reaches as far right as the next one. */
function isFullLine(line, nextLine) {
  const { width, height } = line.box;
  const shortfall = getRight(nextLine.box) - getRight(line.box);
  return width > MIN_FULL_LINE_WIDTH * height && shortfall < MAX_RAGGED_EDGE * height;
}

/** In a list, a date is followed by a title; in a sentence, by a particle. */
const isListRow = (text) =>
  startsWithDate(text) && !LEADING_PARTICLE.test(maskWords(text.slice(findDates(text)[0].end)));

const endsWithDate = (text) => findDates(text).at(-1)?.end === text.length;

/** A narrow column breaks its lines inside a word: "水筒、おし", "ぼり". */
function endsInsideWord(text, nextText) {
  const isComplete = hasEventEnding(text) || hasItemEnding(text);
  // 帽 is an item too, but 子 is nothing alone.
  return splitsWord(text, nextText) && (!isComplete || LONE_CHARACTER.test(nextText));
}

/**
 * Tells whether `nextLine` continues `lines`. With `isProse`, the caller keeps the result only when
 * it is a sentence.
 */
function wrapsInto(lines, nextLine, isProse) {
  const line = lines.at(-1);
  const [text, nextText] = [line.text, nextLine.text];
  if (SENTENCE_END.test(text) && !hasOpenBracket(text)) return CONJUNCTION.test(nextText);
  if (BULLET.test(nextText) || parseLabel(nextText)) return false;
  if (BROKEN_PHRASE.test(`${text}\n${nextText}`) || endsInsideWord(text, nextText)) return true;
  const maskedText = maskWords(text);
  const isFull = isProse && isFullLine(line, nextLine);
  if (UNFINISHED_ENDING.test(maskedText) || CANNOT_START_LINE.test(nextText)) {
    const isClause =
      isProse && !isListRow(text) && (isSentence(nextText) || UNFINISHED_ENDING.test(nextText));
    return (isClause || !isListRow(nextText)) && (isFull || !isHeadingText(text));
  }
  const endsWithField = findInlineLabels(text).length > 0 && isListRow(nextText);
  if (endsWithField || (isListRow(text) && startsWithDate(nextText))) return false;
  if (endsWithDate(text) && !isSentence(nextText)) return false;
  const hasClause = /[、を]/.test(maskedText.split(/[。!?]/).at(-1));
  const startsSentence =
    isSentence(text) || (/[^ぁ-ん]は/.test(maskedText) && isSentence(nextText));
  if (parseLabel(text) && !startsSentence && !hasOpenBracket(text)) return false;
  if (!isFull) return hasClause && !isHeadingText(text) && /^[ぁ-ん]/.test(nextText);
  if (lines.length > 1 || isSentence(text) || hasOpenBracket(text)) return true;
  if (isHeadingText(text) || startsWithDate(nextText)) return hasClause && isSentence(nextText);
  return PARTICLE.test(maskedText) && !isListRow(text);
}

/**
 * A poster breaks its date after the month, and its title after a particle or before the kind of
 * event: "夏の星空", "観察会".
 */
function wrapsPosterText(text, nextText) {
  if (/\d[月/]$/.test(text)) return /^\d{1,2}(?:[日(]|$)/.test(nextText);
  if (!canBeHeading(text) || getHeadingTopic(text) === null) return false;
  return nextText.length <= MAX_TITLE_ENDING_LENGTH && isEventName(nextText);
}

function continuesParagraph(group, block, bodyLineHeight, isProse) {
  const line = group.at(-1);
  if (!line.text || !block.text || group.length >= MAX_PARAGRAPH_LINE_COUNT) return false;
  const [minHeight, maxHeight] = [line.lineHeight, block.lineHeight].sort((a, b) => a - b);
  if (!isDirectlyBelow(line, block)) return false;
  if (minHeight >= POSTER_TEXT_SIZE * bodyLineHeight && wrapsPosterText(line.text, block.text))
    return true;
  return maxHeight < MAX_LINE_HEIGHT_RATIO * minHeight && wrapsInto(group, block, isProse);
}

/** Joins the wrapped lines among `blocks`, which are in reading order. Tables pass through. */
export function joinWrappedLines(blocks, bodyLineHeight) {
  const groupLines = (lines, isProse) =>
    splitSequence(
      lines,
      (group, line) => !continuesParagraph(group, line, bodyLineHeight, isProse)
    );
  // A long line wraps only inside a sentence; in a list it is just a long row.
  const groups = groupLines(blocks, true).flatMap((group) =>
    isSentence(joinTexts(group, "")) ? [group] : groupLines(group, false)
  );
  // A line break can split a date, so the joined text is normalized again.
  return groups.map((group) =>
    group.length === 1 ? group[0] : normalizeSpelling(joinPassages(group, ""))
  );
}
