import { joinPassages, slicePassage, trimPassage } from "../document/passages.js";
import { LEADING_PARTICLE } from "../document/structure/paragraphs.js";
import { containsDate, findDates, isDateOnly } from "../japanese/dates.js";
import { isEventName } from "../japanese/eventNames.js";
import { CUT_LINE, getHeadingTopic, parseMonthHeading } from "../japanese/headings.js";
import { isItemList } from "../japanese/itemLists.js";
import { findInlineLabels, parseLabel } from "../japanese/labels.js";
import { findNounPhrases, maskDatesAndTimes, maskWords } from "../japanese/nounPhrases.js";
import { LIST_MARK, findSentences, hasPredicate } from "../japanese/sentences.js";
import { proposeItems } from "./proposals/proposeItems.js";
import { parseRow } from "./parseRow.js";
import { flattenTable } from "./tables/flattenTable.js";

/**
 * A Statement is a Passage that says one thing: a sentence, a row of a list, a field or a heading.
 * It belongs to nested scopes: a paragraph, a section and a page.
 *
 * @typedef {object} Statement
 * @property {"heading" | "sentence" | "line"} type
 * @property {{ name: string, word: string } | null} label Of a field; `text` is then the value.
 * @property {string} maskedText See maskDatesAndTimes.
 * @property {object[]} phrases See findNounPhrases. Only a sentence has any.
 * @property {object[]} mentions See addMentions.
 * @property {object[]} itemProposals See proposeItems.
 * @property {{ block: object, statements: Statement[], hasBullet: boolean }} paragraph
 * @property {Section} section
 * @property {import("./readPageContext.js").PageContext} page
 * @property {Statement | undefined} previous
 * @property {Statement | undefined} next
 *
 * @typedef {object} Section The text from one heading to the next.
 * @property {object | null} heading Its block.
 * @property {string | null} topic The event that the heading names.
 * @property {number | null} month The month that this heading or an earlier one prints.
 * @property {boolean} isReplySlip True below the line along which the sheet is cut.
 */

// "9日(水) 遠足 お弁当を持たせてください。": a date, a title, a gap, and only then a sentence.
const ROW_BEFORE_SENTENCE =
  /^.{0,3}?§+〜? ?(?:¤+ ?)?[^ §、。はをにがのかまでよ¤][^ §、。をは]{1,20} (?:¤+ )?(?=.)/;
// "申込は6月9日まで": a sentence without its verb.
const TERSE_DEADLINE = /[はを]、? ?§+[^〜]{0,8}まで/;
const REMARK_MARK = /(?<=[^(【]{3})(?<!\([^()]{0,40})[※*]/g;
const BULLET = /^[●◆■★☆○〇◎・]/;
const MAX_STATEMENT_LENGTH = 200;

const splitAt = (passage, offsets) =>
  [0, ...offsets]
    .map((start, index) => trimPassage(slicePassage(passage, start, offsets[index])))
    .filter(({ text }) => text !== "");

function isProse(text) {
  const maskedText = maskDatesAndTimes(text);
  const afterDate = maskedText.match(/§+(.*)/)?.[1] ?? "";
  return (
    hasPredicate(text) ||
    TERSE_DEADLINE.test(maskedText) ||
    LEADING_PARTICLE.test(maskWords(afterDate))
  );
}

/** Cuts a paragraph into sentences, and those before each label and each remark. */
function splitBlock(block) {
  const sentenceStarts = findSentences(block.text).map(({ start }) => start);
  return splitAt(block, sentenceStarts.slice(1)).flatMap((sentence) => {
    const { text } = sentence;
    const remarkStarts = [...text.matchAll(REMARK_MARK)].map(({ index }) => index);
    const row = hasPredicate(text) && maskDatesAndTimes(text).match(ROW_BEFORE_SENTENCE)?.[0];
    const rowEnds = row && !hasPredicate(row) ? [row.length] : [];
    const offsets = [...findInlineLabels(text), ...remarkStarts, ...rowEnds];
    return splitAt(
      sentence,
      [...new Set(offsets)].sort((a, b) => a - b)
    );
  });
}

/** Tells whether `block` continues the value of the field whose last statement is `previous`. */
function continuesField(block, previous) {
  if (!previous?.label || parseLabel(block.text)) return false;
  if (previous.text === "")
    return block.type !== "heading" || !block.hasGapAbove || isItemList(block.text);
  if (block.hasGapAbove || block.text.startsWith("※")) return false;
  if (isIndentedUnder(block, previous.paragraph.block)) return true;
  if (previous.label.name !== "items" || containsDate(block.text)) return false;
  const getBullet = (text) => text.match(LIST_MARK)?.[0].replace(/\d+|[①-⑳]/, "1");
  const isNextBullet = getBullet(block.text) && getBullet(block.text) === getBullet(previous.text);
  return isNextBullet || previous.text.endsWith("、") || isItemList(block.text);
}

const isIndentedUnder = (block, upperBlock) =>
  !block.hasGapAbove && block.box.x - upperBlock.box.x > block.lineHeight;

/**
 * A title under a date, or indented under a dated row, is on that date. Returns the block with the
 * date before it, or null when the block is no such title.
 */
function addDateOfRowAbove(block, paragraph, section) {
  const [row] = paragraph?.statements ?? [];
  const [expression] = row?.type === "line" && !row.label ? findDates(row.text) : [];
  if (!expression || containsDate(block.text) || parseLabel(block.text)) return null;
  const awaitsTitle =
    isDateOnly(row.text) && paragraph.statements.length === 1 && !block.hasGapAbove;
  if (!awaitsTitle && !isIndentedUnder(block, paragraph.block)) return null;
  // Under a heading that names the event, the line more likely describes it.
  if (section.topic && isDateOnly(row.text) && !isEventName(block.text)) return null;
  const isTitle = !isProse(block.text) && !/^[※*(]/.test(block.text) && !isItemList(block.text);
  if (!isTitle || parseRow(block.text, { followsTitle: true }).titles.length === 0) return null;
  return joinPassages([slicePassage(row, expression.start, expression.end), block], " ");
}

function createSection(heading, previousSection, page) {
  const topic = getHeadingTopic(heading.text.slice(parseLabel(heading.text)?.valueStart));
  // An article after next month's list is about the sheet's own month again.
  const inheritedMonth = topic && page.month ? null : previousSection.month;
  return {
    heading,
    topic,
    month: parseMonthHeading(heading.text) ?? inheritedMonth,

    isReplySlip: previousSection.isReplySlip || CUT_LINE.test(heading.text)
  };
}

function createStatement(passage, { type, label: inheritedLabel, ...scopes }) {
  const ownLabel = parseLabel(passage.text);
  const start = ownLabel?.valueStart ?? 0;
  const value = slicePassage(passage, start, start + MAX_STATEMENT_LENGTH);
  const statement = {
    ...value,
    ...scopes,
    type: type ?? (isProse(value.text) ? "sentence" : "line"),
    label: ownLabel ?? inheritedLabel ?? null,
    sourceText: passage.text,
    maskedText: maskDatesAndTimes(value.text)
  };
  statement.phrases = statement.type === "sentence" ? findNounPhrases(statement.maskedText) : [];
  statement.itemProposals = proposeItems(statement);
  return statement;
}

/** Lists the statements of a page in reading order. A table becomes dated rows and fields. */
export function listStatements({ blocks }, page) {
  const statements = [];
  let section = { heading: null, topic: null, month: null, isReplySlip: false };

  function addPassages(passages, paragraph, fields) {
    for (const passage of passages) {
      const previous = statements.at(-1);
      const statement = createStatement(passage, { ...fields, paragraph, section, page, previous });
      if (previous) previous.next = statement;
      statements.push(statement);
      paragraph.statements.push(statement);
    }
  }

  function addBlock(block) {
    const previous = statements.at(-1);
    const datedBlock = !block.dayLines && addDateOfRowAbove(block, previous?.paragraph, section);
    const paragraph = { block, statements: [], hasBullet: BULLET.test(block.text) };
    if (block.dayLines) {
      addPassages(block.dayLines.flatMap(splitBlock), paragraph);
    } else if (continuesField(block, previous)) {
      addPassages(splitBlock(block), previous.paragraph, { label: previous.label });
    } else if (datedBlock) {
      addPassages(splitBlock(datedBlock), previous.paragraph);
    } else if (block.type === "heading") {
      section = createSection(block, section, page);
      addPassages([block], paragraph, { type: "heading" });
    } else {
      addPassages(splitBlock(block), paragraph);
    }
  }

  for (const block of blocks) {
    const textBlocks = block.type === "table" ? flattenTable(block, section, page) : [block];
    textBlocks.filter((textBlock) => !page.issueBlocks.has(textBlock)).forEach(addBlock);
  }
  return statements;
}
