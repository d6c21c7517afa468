import { parseISO } from "date-fns";
import { convertToPrintedDate } from "../japanese/dates.js";
import { applyCancellations } from "./applyCancellations.js";
import { createEntries } from "./createEntries.js";
import { addMentions } from "./dates/addMentions.js";
import { attachDetails } from "./details/attachDetails.js";
import { mergeEntries } from "./mergeEntries.js";
import { readPageContext } from "./readPageContext.js";
import { listStatements } from "./statements/listStatements.js";
import { getSource, toPrintedEntry } from "./toPrintedEntry.js";

// Dates with these doubts are not days of the coming months, and are not shown to the parent.
const UNREPORTED_DOUBTS = ["birthDate", "menuDay", "duration", "anyWeek"];

function listOtherDates(entry) {
  if (entry.doubts.some((doubt) => UNREPORTED_DOUBTS.includes(doubt))) return [];
  const { date, endDate, lastDay } = entry.day;
  const dates = endDate && lastDay ? [date, convertToPrintedDate(lastDay)] : [date];
  return dates.map((day) => ({ date: day, ...getSource(entry) }));
}

/** Runs every step that scores something. The entries keep their features, for fitting weights. */
export function analyzeSheet(document, { scanDate }) {
  const contexts = [];
  for (const page of document.pages) {
    contexts.push(readPageContext(page, contexts.at(-1), parseISO(scanDate)));
  }
  const statements = document.pages.flatMap((page, index) => listStatements(page, contexts[index]));
  addMentions(statements);
  const unmergedEntries = createEntries(statements);
  const entries = mergeEntries(unmergedEntries);
  const candidates = entries.filter(({ isCandidate }) => isCandidate);
  attachDetails(candidates, statements);
  return { contexts, statements, unmergedEntries, entries, candidates };
}

/**
 * Finds the events, deadlines and items in a Document. `options.scanDate` is YYYY-MM-DD.
 *
 * @param {import("../document/document.js").Document} document
 * @returns {import("../candidates/printedSheet.js").PrintedSheet}
 */
export function extractSheet(document, options) {
  const { contexts, statements, entries, candidates } = analyzeSheet(document, options);
  return {
    title: contexts.find(({ title }) => title)?.title.text ?? null,
    pages: contexts.map(({ issueDate, schoolYear }) => ({
      issueDate,
      annualPlanSchoolYear: schoolYear
    })),
    entries: applyCancellations(candidates, statements).map(toPrintedEntry),
    // Those that a candidate has are removed later, which leaves the end of a long range.
    otherDates: entries.flatMap(listOtherDates)
  };
}
