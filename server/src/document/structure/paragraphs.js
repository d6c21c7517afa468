import { splitSequence } from "../../collections.js";
import { findDates, startsWithDate } from "../../japanese/dates.js";
import { isEventName } from "../../japanese/eventNames.js";
import { canBeHeading, isHeadingText } from "../../japanese/headings.js";
import { parseLabel } from "../../japanese/labels.js";
import { maskWords } from "../../japanese/nounPhrases.js";
import { hasOpenBracket, isSentence } from "../../japanese/sentences.js";
import { joinPassages, normalizeSpelling } from "../passages.js";
import { getRight, isDirectlyBelow } from "./boxes.js";
import { POSTER_TEXT_SIZE } from "./headings.js";

// Distances are in line heights.
const MAX_RAGGED_EDGE = 2.5;
const MIN_FULL_LINE_WIDTH = 11;

const MAX_TITLE_ENDING_LENGTH = 4;
const MAX_PARAGRAPH_LINE_COUNT = 20;
const BULLET = /^(?:[◆◇■□●○〇◎★☆▼→※*・【①-⑳]|[一二三四五六七八九][、.]|\(?\d{1,2}\)|\d{1,2}\. )/;
const UNOPENED_BRACKET = /^[^(]*\)/;
const SENTENCE_END = /[。!?]\)?$/;
// Messages often have no full stop.
const FINAL_VERB = /(?:[まで]す|ません|した|さい)[ねよ]?$/;
const VERB_CONTINUATION = /^(?:[。、)]|ので|が|か|と|よう|ため)/;
const CLAUSE_MARK = /[、を]/;
const PARTICLE = /[をはがにで]/;
const UNFINISHED_ENDING = /(?:[、・をはがに]|(?<!も)の)$/;

/** The text after a date that is inside a sentence: "に遠足", "までに". */
export const LEADING_PARTICLE = /^(?:の|を|[には][^ぁ-ん]|[には]お|まで[にの]|(?:から|より)[は、])/;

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

function endsSentence(line, nextLine) {
  if (SENTENCE_END.test(line.text)) return !hasOpenBracket(line.text);
  return FINAL_VERB.test(line.text) && !VERB_CONTINUATION.test(nextLine.text);
}

/** Tells whether `nextLine` continues the paragraph whose lines so far are `lines`. */
function wrapsInto(lines, nextLine) {
  const line = lines.at(-1);
  if (!isDirectlyBelow(line, nextLine) || endsSentence(line, nextLine)) return false;
  if (BULLET.test(nextLine.text) || parseLabel(nextLine.text)) return false;
  if (isListRow(line.text) && startsWithDate(nextLine.text)) return false;
  if (endsWithDate(line.text) && !isSentence(line.text) && !isSentence(nextLine.text)) return false;
  const isFull = isFullLine(line, nextLine);
  const isHeading = lines.length === 1 && isHeadingText(line.text);
  const maskedText = maskWords(line.text);
  if (UNFINISHED_ENDING.test(maskedText) && (!isHeading || isFull)) {
    return !startsWithDate(nextLine.text) || isSentence(nextLine.text) || isFull;
  }
  if (hasOpenBracket(line.text)) return isFull || UNOPENED_BRACKET.test(nextLine.text);
  if (parseLabel(line.text) && !isSentence(line.text) && !/を|は\d/.test(maskedText)) return false;
  if (!isFull) return !isHeading && CLAUSE_MARK.test(maskedText) && /^[ぁ-ん]/.test(nextLine.text);
  if (isSentence(line.text) || lines.length > 1) return true;
  if (isHeading || startsWithDate(nextLine.text))
    return CLAUSE_MARK.test(maskedText) && isSentence(nextLine.text);
  return PARTICLE.test(maskedText) && !isListRow(line.text);
}

/** A poster breaks its title before the kind of event: "夏の星空", and then "観察会". */
function wrapsTitle(line, nextLine, bodyLineHeight) {
  return (
    Math.min(line.lineHeight, nextLine.lineHeight) >= POSTER_TEXT_SIZE * bodyLineHeight &&
    isDirectlyBelow(line, nextLine) &&
    nextLine.text.length <= MAX_TITLE_ENDING_LENGTH &&
    isEventName(nextLine.text) &&
    canBeHeading(line.text)
  );
}

function continuesParagraph(group, block, bodyLineHeight) {
  const hasTable = [group[0], block].some(({ type }) => type === "table");
  if (hasTable || group.length >= MAX_PARAGRAPH_LINE_COUNT) return false;
  return wrapsInto(group, block) || wrapsTitle(group.at(-1), block, bodyLineHeight);
}

/** Joins the wrapped lines among `blocks`, which are in reading order. Tables pass through. */
export function joinWrappedLines(blocks, bodyLineHeight) {
  const groups = splitSequence(
    blocks,
    (group, block) => !continuesParagraph(group, block, bodyLineHeight)
  );
  // A line break can split a date, so the joined text is normalized again.
  return groups.map((group) =>
    group.length === 1 ? group[0] : normalizeSpelling(joinPassages(group, ""))
  );
}
