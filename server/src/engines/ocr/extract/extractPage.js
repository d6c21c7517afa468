import { completeDates } from "./dates/completeDates.js";
import { flagDraft } from "./drafts.js";
import { extractParagraph } from "./flow/extractParagraph.js";
import { openSection, splitRunInHeading } from "./flow/openSection.js";
import { findPageTitle } from "./flow/pageTitle.js";
import { Section } from "./flow/section.js";
import { parseIssueDate } from "./masthead.js";
import { extractTable } from "./tables/extractTable.js";
import { findUnruledTables } from "./tables/unruledTables.js";
import { joinWrappedLines } from "./text/paragraphs.js";
import { createPassage } from "./text/passages.js";
import { sortInReadingOrder } from "./text/readingOrder.js";
import { joinRowFragments } from "./text/rows.js";

const PAGE_NUMBER = /^\d ?\/ ?\d$/;
const FOOTER_TOP_RATIO = 0.9;

/** Returns the page's paragraphs (passages) and tables (`{ table, box }`) in reading order. */
function listBlocks(page) {
  const isPageNumber = ({ text, box }) =>
    PAGE_NUMBER.test(text) && box.y > page.height * FOOTER_TOP_RATIO;
  const unruled = findUnruledTables(page.lines.filter((line) => !isPageNumber(line)));
  const rows = joinRowFragments(unruled.lines.map(createPassage));
  const tables = [...page.tables, ...unruled.tables].map((table) => ({ table, box: table.box }));
  return joinWrappedLines(sortInReadingOrder([...rows, ...tables]));
}

/**
 * Returns the drafts of one recognized page. `context` is `{ referenceDate, schoolYear, month }`,
 * where `month` is the sheet's month, for days printed without one.
 */
export function extractPage(page, context) {
  const blocks = listBlocks(page);
  const pageTitle = findPageTitle(blocks.filter((block) => !block.table));
  const sections = [new Section({ heading: null, pageTitle, month: context.month })];
  const drafts = [];

  function readTable(table) {
    const { month, heading } = sections.at(-1);
    const content = extractTable(table, { ...context, month, topic: heading ?? pageTitle });
    drafts.push(...content.drafts);
    const namesOtherEvents = content.drafts.some((draft) => draft.title !== heading?.title);
    if (namesOtherEvents) sections.push(new Section({ heading: null, pageTitle, month }));
    readBlocks(content.passages);
  }

  function readPassage(passage, next) {
    const section = openSection(passage, next, sections.at(-1), context.month);
    // Once the page's event has its date, a date under a later heading may be another event's.
    const isTitleSpent = pageTitle && drafts.some(({ title }) => title === pageTitle.title);
    if (section && isTitleSpent) section.pageTitle = flagDraft(pageTitle);
    if (section) sections.push(section);
    else drafts.push(...extractParagraph(passage, sections.at(-1)));
  }

  function readBlocks(orderedBlocks) {
    orderedBlocks.forEach((block, index) => {
      if (block.table) readTable(block.table);
      else if (!parseIssueDate(block, page.height)) {
        for (const passage of splitRunInHeading(block))
          readPassage(passage, orderedBlocks[index + 1]);
      }
    });
  }

  readBlocks(blocks);
  for (const section of sections) {
    section.attachPendingItems(drafts);
    section.flagIsolatedRows();
  }
  return completeDates(drafts, context);
}
