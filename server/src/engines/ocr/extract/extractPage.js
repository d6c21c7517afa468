import { completeDates } from "./dates/completeDates.js";
import { addItems } from "./drafts.js";
import { extractParagraph } from "./flow/extractParagraph.js";
import { findPageTitle } from "./flow/pageTitle.js";
import { Section } from "./flow/section.js";
import { getHeadingTopic, isHeadingText, parseMonthHeading } from "./grammar/headings.js";
import { isItemList } from "./grammar/items.js";
import { parseLabel } from "./grammar/labels.js";
import { parseIssueDate } from "./masthead.js";
import { extractTable } from "./tables/extractTable.js";
import { joinWrappedLines } from "./text/paragraphs.js";
import { createPassage } from "./text/passages.js";
import { sortInReadingOrder } from "./text/readingOrder.js";
import { joinRowFragments } from "./text/rows.js";

/** Returns the page's paragraphs and tables in reading order. */
function listBlocks(page) {
  const rows = joinRowFragments(page.lines.map(createPassage));
  const tables = page.tables.map((table) => ({ table, box: table.box }));
  return joinWrappedLines(sortInReadingOrder([...rows, ...tables]));
}

/** Returns the section that the passage opens when it is a heading, otherwise null. */
function openSection(passage, previous, context) {
  const month = parseMonthHeading(passage.text);
  if (!month && (!isHeadingText(passage.text) || parseLabel(passage.text))) return null;
  const title = month ? null : getHeadingTopic(passage.text);
  const isListedItem = previous.previous.label?.name === "items" && isItemList(passage.text);
  if (isListedItem) return null;
  return new Section({
    heading: title ? { title, titlePassage: passage } : null,
    pageTitle: context.pageTitle,
    // An article returns from a later month's list to the month of the sheet.
    month: month ?? (title && context.month) ?? previous.month
  });
}

/** Items under a heading such as 遠足について belong to that event, wherever its date is printed. */
function attachPendingItems({ heading, pageTitle, pendingItems }, drafts) {
  const topic = heading ?? pageTitle;
  const namedEvents = drafts.filter(
    (draft) => draft.kind === "event" && topic && draft.title.includes(topic.title)
  );
  for (const { items, passage } of pendingItems) {
    for (const event of namedEvents) addItems(event, items, passage);
  }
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
  const readPassage = (passage) => {
    if (parseIssueDate(passage, page.height)) return;
    const section = openSection(passage, sections.at(-1), { ...context, pageTitle });
    if (section) sections.push(section);
    else drafts.push(...extractParagraph(passage, sections.at(-1)));
  };
  for (const block of blocks) {
    const { month } = sections.at(-1);
    const content = block.table
      ? extractTable(block.table, { ...context, month })
      : { drafts: [], passages: [block] };
    drafts.push(...content.drafts);
    content.passages.forEach(readPassage);
  }
  for (const section of sections) attachPendingItems(section, drafts);
  return completeDates(drafts, context);
}
