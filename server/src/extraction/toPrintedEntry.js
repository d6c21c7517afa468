import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { needsReview } from "./needsReview.js";
import { listTitleSuggestions } from "./proposals/listTitleSuggestions.js";
import { THRESHOLDS } from "./weights.js";

const MAX_CONFIDENCE = 0.98;

export function getSource({ mentions: [{ statement }] }) {
  const { page, sourceText: text, boundingBox } = statement;
  return { sheetIndex: page.sheetIndex, source: { pageIndex: page.pageIndex, text, boundingBox } };
}

/** @returns {import("../candidates/printedSheet.js").PrintedEntry} */
export function toPrintedEntry(entry) {
  const { day, titles, score, remarks, startTime, endTime, dismissalTime, kind, audience } = entry;
  const proposedItems = [...(entry.items?.values() ?? [])];
  const items = proposedItems.filter((item) => item.score >= THRESHOLDS.item);
  const maxConfidence = needsReview(entry, items) ? UNCERTAIN_CONFIDENCE : MAX_CONFIDENCE;
  return {
    date: day.date,
    endDate: day.endDate,
    title: titles[0].title,
    titleSuggestions: listTitleSuggestions(entry).map(({ title }) => title),
    items: items.map(({ name }) => name),
    itemSuggestions: proposedItems
      .filter((item) => item.score < THRESHOLDS.item && item.score >= THRESHOLDS.itemSuggestion)
      .sort((a, b) => b.score - a.score)
      .map(({ name }) => name),
    startTime: kind === "deadline" ? null : startTime,
    endTime,
    dismissalTime,
    note: remarks.join("\n") || null,
    kind,
    audience,
    isCancelled: entry.isCancelled,
    confidence: Math.min(score / 100, maxConfidence),
    ...getSource(entry)
  };
}
