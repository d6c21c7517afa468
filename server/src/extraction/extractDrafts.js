import { flagDraft } from "./drafts.js";
import { extractParagraph } from "./flow/extractParagraph.js";
import { openSection, splitRunInHeading } from "./flow/openSection.js";
import { findPageTitle } from "./flow/pageTitle.js";
import { Section } from "./flow/section.js";
import { parseIssueDate } from "./masthead.js";
import { extractTable } from "./tables/extractTable.js";

/**
 * Returns the drafts of a page's blocks, which are in reading order. Each heading opens a Section,
 * which holds what the paragraphs under it share.
 */
export function extractDrafts(blocks, pageHeight, context) {
  const pageTitle = findPageTitle(blocks.filter((block) => !block.table));
  const sections = [new Section({ pageTitle, month: context.month })];
  const drafts = [];

  function readTable(table) {
    const section = sections.at(-1);
    const { month, heading } = section;
    const content = extractTable(table, { ...context, month, topic: section.getSectionTopic() });
    drafts.push(...content.drafts);
    const hasOtherEvents = content.drafts.some((draft) => draft.title !== heading?.title);
    if (hasOtherEvents) sections.push(new Section({ pageTitle, month }));
    readBlocks(content.passages);
  }

  function readPassage(passage, nextBlock) {
    const newSection = openSection(passage, nextBlock, sections.at(-1), context.month);
    if (!newSection) {
      drafts.push(...extractParagraph(passage, sections.at(-1)));
      return;
    }
    // Once the page's event has its date, a date under a later heading may be another event's.
    const isPageTitleUsed = pageTitle && drafts.some(({ title }) => title === pageTitle.title);
    if (isPageTitleUsed) newSection.pageTitle = flagDraft(pageTitle);
    sections.push(newSection);
  }

  function readBlocks(orderedBlocks) {
    for (const [index, block] of orderedBlocks.entries()) {
      const nextBlock = orderedBlocks[index + 1];
      if (block.table) {
        readTable(block.table);
      } else if (!parseIssueDate(block, pageHeight)) {
        for (const passage of splitRunInHeading(block)) readPassage(passage, nextBlock);
      }
    }
  }

  readBlocks(blocks);
  for (const section of sections) {
    section.attachPendingItems(drafts);
    section.flagIsolatedRows();
  }
  return drafts;
}
