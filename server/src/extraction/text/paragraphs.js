import { splitSequence } from "../../collections.js";
import { findDates, startsWithDate } from "../grammar/dates.js";
import { isHeadingText } from "../grammar/headings.js";
import { parseLabel } from "../grammar/labels.js";
import { normalizeText } from "../grammar/normalizeText.js";
import {
  hasOpenBracket,
  isSentence,
  maskWords,
  splitSentences,
  startsWithParticle
} from "../grammar/phrases.js";
import { getRight, isDirectlyBelow } from "./boxes.js";
import { joinPassages } from "./passages.js";

// Distances are in line heights.
const MAX_RAGGED_EDGE = 2.5;
const MIN_FULL_LINE_WIDTH = 11;

const MAX_PARAGRAPH_LINE_COUNT = 20;
const BULLET = /^[◆◇■□●○〇◎★☆※*・【]/;
const UNOPENED_BRACKET = /^[^(]*\)/;
const SENTENCE_END = /[。!?]$/;
const CLAUSE_MARK = /[、を]/;
const PARTICLE = /[をはがにで]/;
const UNFINISHED_ENDING = /[、・をはがにの]$/;

/** Tells whether the line is long, and reaches as far right as the next one. */
function isFullLine(line, nextLine) {
  const { width, height } = line.box;
  const shortfall = getRight(nextLine.box) - getRight(line.box);
  return width > MIN_FULL_LINE_WIDTH * height && shortfall < MAX_RAGGED_EDGE * height;
}

/** In a list, a date is followed by a title; in a sentence, by a particle. */
const isListRow = (text) =>
  startsWithDate(text) && !startsWithParticle(text.slice(findDates(text)[0].end));

/** Tells whether `nextLine` continues the paragraph whose lines so far are `lines`. */
function wrapsInto(lines, nextLine) {
  const line = lines.at(-1);
  if (!isDirectlyBelow(line.box, nextLine.box) || SENTENCE_END.test(line.text)) return false;
  if (BULLET.test(nextLine.text) || parseLabel(nextLine.text)) return false;
  if (isListRow(line.text) && startsWithDate(nextLine.text)) return false;
  if (UNFINISHED_ENDING.test(maskWords(line.text)) && !isHeadingText(line.text)) {
    return (
      !startsWithDate(nextLine.text) || isSentence(nextLine.text) || isFullLine(line, nextLine)
    );
  }
  if (!isFullLine(line, nextLine)) {
    return hasOpenBracket(line.text) && UNOPENED_BRACKET.test(nextLine.text);
  }
  const lastTwoLines = joinPassages(lines.slice(-2), "");
  if (isSentence(lastTwoLines.text) || hasOpenBracket(line.text)) return true;
  if (startsWithDate(nextLine.text) && !CLAUSE_MARK.test(line.text)) return false;
  return !isHeadingText(line.text) && PARTICLE.test(maskWords(line.text));
}

function continuesParagraph(group, block) {
  if (block.table || group[0].table || group.length >= MAX_PARAGRAPH_LINE_COUNT) return false;
  return wrapsInto(group, block);
}

function createParagraph(lines) {
  const paragraph = joinPassages(lines, "");
  // A line break can split a date, so the joined sentences are normalized again.
  return { ...paragraph, text: splitSentences(paragraph.text).map(normalizeText).join("") };
}

/** Joins the wrapped lines among `blocks`, which are in reading order. Tables pass through. */
export function joinWrappedLines(blocks) {
  const groups = splitSequence(blocks, (group, block) => !continuesParagraph(group, block));
  return groups.map((group) => (group.length === 1 ? group[0] : createParagraph(group)));
}
