import { format, parseISO } from "date-fns";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { applyLimits } from "./applyLimits.js";
import { mergeRepeats } from "./mergeRepeats.js";
import { createDate, getPrintedYear } from "./resolveDate.js";
import { resolveRange } from "./resolveRange.js";
import { joinNotes, removeRepeatedTexts } from "./text.js";

const DEFAULT_TITLE = "予定";
// The times of such an event are those of its departure and its return, and not of each day.
const OVERNIGHT_TITLE = /泊|とまり|旅行|合宿|キャンプ|自然教室|(?:林間|臨海)学/;

function resolveIssueDate({ issueDate }) {
  const year = issueDate && getPrintedYear(issueDate);
  return year && issueDate.month ? createDate(year, issueDate.month, issueDate.day) : null;
}

/** A page without an issue date, such as a back page, takes that of the page before it. */
export function buildPageContexts(pages, scanDate) {
  let referenceDate = parseISO(scanDate);
  return pages.map((page) => {
    referenceDate = resolveIssueDate(page) ?? referenceDate;
    return { referenceDate, schoolYear: page.annualPlanSchoolYear };
  });
}

function expandEntry(entry, pageContext, scanDate) {
  const { dates, warnings, isUncertain, rangeNote } = resolveRange(entry, pageContext);
  const title = entry.title.trim();
  const maxConfidence = isUncertain || !title ? UNCERTAIN_CONFIDENCE : 1;
  const isOvernight = dates.length > 1 && OVERNIGHT_TITLE.test(title);
  const endTime = isOvernight ? null : entry.endTime;
  return dates.map((day, index) => {
    const startTime = isOvernight && index > 0 ? null : entry.startTime;
    const date = day && format(day, "yyyy-MM-dd");
    return {
      date,
      title: title || DEFAULT_TITLE,
      items: removeRepeatedTexts(entry.items),
      confidence: Math.min(entry.confidence, maxConfidence),
      startTime,
      endTime: startTime && endTime && endTime > startTime ? endTime : null,
      note: joinNotes([rangeNote, entry.note]),
      kind: entry.kind,
      audience: removeRepeatedTexts(entry.audience),
      warnings: [
        ...warnings,
        ...(date && date < scanDate ? ["pastDate"] : []),
        ...(entry.isCancelled ? ["cancelled"] : [])
      ],
      titleSuggestions: entry.titleSuggestions ?? [],
      itemSuggestions: entry.itemSuggestions ?? [],
      dismissalTime: entry.dismissalTime ?? null,
      source: entry.source
    };
  });
}

function compareByDate(first, second) {
  if (first.date && second.date) return first.date.localeCompare(second.date);
  return Number(!first.date) - Number(!second.date);
}

/**
 * Turns what an engine found on the pages into the candidates of POST /read, in date order with
 * undated ones last. `scanDate` is YYYY-MM-DD.
 *
 * @param {import("./printedSheet.js").PrintedSheet} printedSheet
 */
export function buildCandidates({ pages, entries }, scanDate) {
  const pageContexts = buildPageContexts(pages, scanDate);
  const candidates = entries.flatMap((entry) =>
    expandEntry(entry, pageContexts[entry.sheetIndex ?? entry.source.pageIndex], scanDate)
  );
  return mergeRepeats(candidates).map(applyLimits).sort(compareByDate);
}
