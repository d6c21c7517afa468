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
const CLOSING_BRACKET = /^[^(]*\)/;
const SENTENCE_END = /[。!?]$/;
const CLAUSE_MARK = /[、を]/;
const PARTICLE = /[をはがにで]/;
const UNFINISHED_ENDING = /[、・をはがにの]$/;

function isFullLine(line, next) {
  const { width, height } = line.box;
  const shortfall = getRight(next.box) - getRight(line.box);
  return width > MIN_FULL_LINE_WIDTH * height && shortfall < MAX_RAGGED_EDGE * height;
}

/** In a list, a date is followed by a title; in a sentence, by a particle. */
const isListRow = (text) =>
  startsWithDate(text) && !startsWithParticle(text.slice(findDates(text)[0].end));

function wrapsInto(paragraph, line, next) {
  if (!isDirectlyBelow(line.box, next.box) || BULLET.test(next.text) || parseLabel(next.text))
    return false;
  if (SENTENCE_END.test(line.text) || (isListRow(line.text) && startsWithDate(next.text)))
    return false;
  if (UNFINISHED_ENDING.test(maskWords(line.text)) && !isHeadingText(line.text)) {
    return !startsWithDate(next.text) || isSentence(next.text) || isFullLine(line, next);
  }
  if (!isFullLine(line, next)) return hasOpenBracket(line.text) && CLOSING_BRACKET.test(next.text);
  if (isSentence(paragraph.text) || hasOpenBracket(line.text)) return true;
  if (startsWithDate(next.text) && !CLAUSE_MARK.test(line.text)) return false;
  return !isHeadingText(line.text) && PARTICLE.test(maskWords(line.text));
}

/** Joins wrapped lines, given in reading order. Blocks without text, the tables, pass through. */
export function joinWrappedLines(blocks) {
  const groups = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    const isWrapped =
      block.lines &&
      group?.length < MAX_PARAGRAPH_LINE_COUNT &&
      group[0].lines &&
      wrapsInto(joinPassages(group.slice(-2), ""), group.at(-1), block);
    if (isWrapped) group.push(block);
    else groups.push([block]);
  }
  return groups.map((group) => {
    if (group.length === 1) return group[0];
    const paragraph = joinPassages(group, "");
    // A line break can split a date, so the joined sentences are normalized again.
    return { ...paragraph, text: splitSentences(paragraph.text).map(normalizeText).join("") };
  });
}
