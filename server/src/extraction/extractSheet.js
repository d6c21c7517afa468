import { getBoundingBox } from "../document/document.js";
import { parseISO } from "date-fns";
import { createEntry } from "./createEntry.js";
import { completeDates } from "./dates/completeDates.js";
import { extractDrafts } from "./extractDrafts.js";
import { readMasthead } from "./masthead.js";
import { listBlocks } from "./text/blocks.js";
import { unifyTitles } from "./unifyTitles.js";

// The stages, in the order in which extractSheet runs them:
//   1. masthead.js       the issue date, school year and month, which form the page's context
//   2. text/             recognized lines to blocks: paragraphs and tables in reading order
//   3. extractDrafts.js  blocks to drafts, with tables/ for a table and flow/ for a paragraph
//   4. dates/            the month of each bare day, and the check of each date against its weekday
//   5. createEntry.js    each draft to a corrected and graded entry
//   6. unifyTitles.js    one title for an event that the scan prints twice
// grammar/ parses strings and vocabulary/ holds the word lists; every stage uses them.

/**
 * Returns a page's context, `{ referenceDate, schoolYear, month }`. `month` is the sheet's month,
 * for days printed without one. A page with an issue date starts a new sheet, and a back page
 * continues the one before it.
 */
function createPageContext({ issue, schoolYear, month }, previousContext) {
  if (issue) return { referenceDate: issue.date, schoolYear, month };
  return {
    referenceDate: previousContext.referenceDate,
    schoolYear: schoolYear ?? previousContext.schoolYear,
    month: month ?? previousContext.month
  };
}

/**
 * Turns the recognized pages of one scan into a PrintedSheet. Bounding boxes are in pixels of the
 * normalized page. `scanDate` is YYYY-MM-DD.
 */
function extractRecognizedPages(recognizedPages, { scanDate }) {
  const pages = [];
  const entries = [];
  let context = { referenceDate: parseISO(scanDate), schoolYear: null, month: null };
  for (const [pageIndex, page] of recognizedPages.entries()) {
    const masthead = readMasthead(page, parseISO(scanDate));
    context = createPageContext(masthead, context);
    const blocks = listBlocks(page);
    const drafts = extractDrafts(blocks, page.height, context);
    const datedDrafts = completeDates(drafts, context);
    entries.push(...datedDrafts.map((draft) => createEntry(draft, pageIndex)).filter(Boolean));
    pages.push({
      issueDate: masthead.issue?.printedDate ?? null,
      annualPlanSchoolYear: context.schoolYear
    });
  }
  return { pages, entries: unifyTitles(entries) };
}

/** Turns a Document into a PrintedSheet. */
export function extractSheet(document, options) {
  if (Array.isArray(document)) return extractRecognizedPages(document, options);
  const recognizedPages = document.pages.map((page) => page.recognizedPage);
  const sheet = extractRecognizedPages(recognizedPages, options);
  const entries = sheet.entries.map(({ source, ...entry }) => ({
    ...entry,
    source: {
      ...source,
      boundingBox: getBoundingBox(source.boundingBox, document.pages[source.pageIndex])
    }
  }));
  return { ...sheet, entries, title: null, otherDates: [] };
}
