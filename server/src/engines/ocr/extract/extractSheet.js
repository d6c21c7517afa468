import { parseISO } from "date-fns";
import { createEntry } from "./createEntry.js";
import { extractPage } from "./extractPage.js";
import { readMasthead } from "./masthead.js";
import { unifyTitles } from "./unifyTitles.js";

/**
 * Turns the recognized pages of one scan into a PrintedSheet. Bounding boxes are in pixels of the
 * normalized page. `scanDate` is YYYY-MM-DD.
 */
export function extractSheet(recognizedPages, { scanDate }) {
  const pages = [];
  const entries = [];
  let context = { referenceDate: parseISO(scanDate), schoolYear: null, month: null };
  recognizedPages.forEach((page, pageIndex) => {
    const { issue, schoolYear, month } = readMasthead(page, parseISO(scanDate));
    // A page with an issue date starts a new sheet; a back page continues the one before it.
    const inherited = issue
      ? { referenceDate: issue.date, schoolYear: null, month: null }
      : context;
    context = {
      referenceDate: inherited.referenceDate,
      schoolYear: schoolYear ?? inherited.schoolYear,
      month: month ?? inherited.month
    };
    pages.push({ issueDate: issue?.issueDate ?? null, annualPlanSchoolYear: context.schoolYear });
    entries.push(
      ...extractPage(page, context).flatMap((draft) => createEntry(draft, pageIndex) ?? [])
    );
  });
  return { pages, entries: unifyTitles(entries) };
}
