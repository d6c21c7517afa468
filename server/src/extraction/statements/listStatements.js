import { slicePassage } from "../../document/passages.js";
import { CUT_LINE, getHeadingTopic, parseMonthHeading } from "../../japanese/headings.js";
import { parseLabel } from "../../japanese/labels.js";
import { findNounPhrases, maskDatesAndTimes } from "../../japanese/nounPhrases.js";
import { proposeItems } from "../details/proposeItems.js";
import { flattenTable } from "../tables/flattenTable.js";
import { listMainStatements, listNames } from "../titles/proposeFromContext.js";
import { addDateOfRowAbove, findContinuedLabel } from "./continuations.js";
import { isProse, splitBlock } from "./splitBlock.js";

/**
 * A Statement is a Passage that says one thing: a sentence, a row of a list, a field or a heading.
 * It belongs to nested scopes: a paragraph, a section and a page.
 *
 * @typedef {object} Statement
 * @property {"heading" | "sentence" | "line"} type
 * @property {{ name: string, word: string } | null} label Of a field; `text` is then the value.
 * @property {string} sourceText With the label.
 * @property {string} maskedText See maskDatesAndTimes.
 * @property {object[]} phrases See findNounPhrases. Only a sentence has any.
 * @property {object[]} mentions See addMentions.
 * @property {object[]} names See listNames.
 * @property {object[]} itemProposals See proposeItems.
 * @property {number} index In the page.
 * @property {number} dateCountAbove See addMentions.
 * @property {Statement} article The statement that starts its subject. See startsArticle.
 * @property {{ block: object, statements: Statement[], datedLineCount: number }} paragraph
 * @property {Section} section
 * @property {import("../readPageContext.js").PageContext} page
 * @property {Statement | undefined} previous
 * @property {Statement | undefined} next
 *
 * @typedef {object} Section The text from one heading to the next. See isSubheading.
 * @property {object | null} heading Its block.
 * @property {Statement} firstStatement
 * @property {string | null} topic The event that the heading names.
 * @property {number | null} month The month that this heading or an earlier one prints.
 * @property {number} datedLineCount
 * @property {number} venueLineCount Those of the dated lines that name only a venue.
 * @property {number} eventDateCount
 * @property {boolean} isReplySlip True below the line along which the sheet is cut.
 */

const BULLET = /^(?:[●◆■★☆○〇◎・◇□①-⑳]|\(?\d[.) ]|\([ア-オ]\)|\d回目|(?:その|ステップ)\d)/;
const MAX_STATEMENT_LENGTH = 200;
const EMPTY_COUNTS = { datedLineCount: 0, venueLineCount: 0, eventDateCount: 0 };

function createSection(heading, previousSection, page) {
  const topic = getHeadingTopic(heading.text.slice(parseLabel(heading.text)?.valueStart));
  // An article after next month's list is about the sheet's own month again.
  const inheritedMonth = topic && page.month ? null : previousSection.month;
  return {
    heading,
    topic,
    month: parseMonthHeading(heading.text) ?? inheritedMonth,
    ...EMPTY_COUNTS,
    isReplySlip: previousSection.isReplySlip || CUT_LINE.test(heading.text)
  };
}

/** A title, its subtitle and its catch phrase head one section, and any of them may name it. */
const isSubheading = (block, previous) =>
  previous?.type === "heading" &&
  previous.section.topic !== null &&
  !block.hasGapAbove &&
  !BULLET.test(block.text) &&
  !parseMonthHeading(block.text);

const isDatedRow = (statement) =>
  statement?.type === "line" && !statement.label && statement.maskedText.includes("§");

/**
 * A section, a gap, a bullet or a dated row starts a new subject. A field belongs to the text above
 * it, and a heading keeps its first text.
 */
function startsArticle(statement) {
  const { label, paragraph, section, previous, maskedText } = statement;
  if (!previous || statement === section.firstStatement) return true;
  if (paragraph.statements.length > 0 || previous.type === "heading") return false;
  const isTitledAbove =
    previous.type === "line" &&
    previous === previous.article &&
    !isDatedRow(previous) &&
    maskedText.startsWith("§");
  const isMarked = BULLET.test(paragraph.block.text) || (isDatedRow(statement) && !isTitledAbove);
  return paragraph.block.hasGapAbove || (!label && isMarked);
}

function createStatement(passage, { type, label }, { paragraph, section, page, previous }) {
  const ownLabel = parseLabel(passage.text);
  const start = ownLabel?.valueStart ?? 0;
  const { text, confidences } = slicePassage(passage, start, start + MAX_STATEMENT_LENGTH);
  const maskedText = maskDatesAndTimes(text);
  const isSentence = !type && isProse(text, maskedText);
  const statement = {
    text,
    confidences,
    box: passage.box,
    boundingBox: passage.boundingBox,
    isLayoutUncertain: passage.isLayoutUncertain,
    sourceText: passage.text,
    maskedText,
    type: type ?? (isSentence ? "sentence" : "line"),
    label: ownLabel ?? label ?? null,
    phrases: isSentence ? findNounPhrases(maskedText) : [],
    paragraph,
    section,
    page,
    previous,
    index: (previous?.index ?? -1) + 1
  };
  section.firstStatement ??= statement;
  statement.article = startsArticle(statement) ? statement : previous.article;
  statement.names = listNames(statement);
  statement.itemProposals = proposeItems(statement);
  return statement;
}

/** Lists the statements of a page in reading order. A table becomes dated rows and fields. */
export function listStatements({ blocks }, page) {
  const statements = [];
  let section = { heading: null, topic: null, month: null, ...EMPTY_COUNTS, isReplySlip: false };

  function addPassages(passages, paragraph, fields = {}) {
    for (const passage of passages) {
      const previous = statements.at(-1);
      const statement = createStatement(passage, fields, { paragraph, section, page, previous });
      if (previous) previous.next = statement;
      statements.push(statement);
      paragraph.statements.push(statement);
    }
  }

  function addBlock(block) {
    // Nothing continues the last row of a table.
    const last = statements.at(-1);
    const textAbove = last?.paragraph.block.dayLines ? undefined : last;
    const datedBlock = !block.dayLines && addDateOfRowAbove(block, textAbove);
    const label = findContinuedLabel(block, textAbove);
    const paragraph = {
      block,
      statements: [],
      datedLineCount: 0
    };
    if (block.dayLines) {
      addPassages(block.dayLines.flatMap(splitBlock), paragraph);
    } else if (label) {
      addPassages(splitBlock(block), textAbove.paragraph, { label });
    } else if (datedBlock) {
      addPassages(splitBlock(datedBlock), textAbove.paragraph);
    } else if (block.type === "heading") {
      if (!isSubheading(block, textAbove)) section = createSection(block, section, page);
      addPassages([block], paragraph, { type: "heading" });
    } else {
      addPassages(splitBlock(block), paragraph);
    }
  }

  for (const block of blocks) {
    const textBlocks = block.type === "table" ? flattenTable(block, section, page) : [block];
    textBlocks.filter((textBlock) => !page.issueBlocks.has(textBlock)).forEach(addBlock);
  }
  page.mainStatements = listMainStatements(statements);
  return statements;
}
