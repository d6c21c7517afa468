import { getLegibleShare } from "../document/passages.js";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { hasFeature } from "./scoring.js";
import { THRESHOLDS } from "./thresholds.js";

const MAX_CONFIDENCE = 0.98;
// The title may be misread or a catch phrase, or the event is not for every family.
const DOUBTFUL_FEATURES = [
  "illegible",
  "malformed",
  "restriction",
  "insideArticle",
  "staffOnly",
  "fallback",
  "exception",
  "formerPlan",
  "mayBeReplaced"
];
const MIN_ITEM_LEGIBLE_SHARE = 0.6;

export function getSource({ mentions: [{ statement }] }) {
  const { page, sourceText: text, boundingBox } = statement;
  return { sheetIndex: page.sheetIndex, source: { pageIndex: page.pageIndex, text, boundingBox } };
}

/** Tells whether the parent must look at the entry, however likely its title is. */
function needsReview({ day, titles, mentions, items, mayBeDuplicate }) {
  return (
    hasFeature(titles[0], ...DOUBTFUL_FEATURES) ||
    mayBeDuplicate ||
    day.isUncertain ||
    mentions[0].statement.isLayoutUncertain ||
    titles[0].passage.isLayoutUncertain ||
    items.some(({ name, passage }) => getLegibleShare(passage, name) < MIN_ITEM_LEGIBLE_SHARE)
  );
}

/** @returns {import("../candidates/printedSheet.js").PrintedEntry} */
export function toPrintedEntry(entry) {
  const { day, titles, items, remarks, startTime, endTime, dismissalTime, kind, audience } = entry;
  const maxConfidence = needsReview(entry) ? UNCERTAIN_CONFIDENCE : MAX_CONFIDENCE;
  return {
    date: day.date,
    endDate: day.endDate,
    title: titles[0].title,
    titleSuggestions: titles
      .slice(1)
      .filter(({ probability }) => probability >= THRESHOLDS.titleSuggestion)
      .map(({ title }) => title),
    items: items.map(({ name }) => name),
    itemSuggestions: entry.itemSuggestions.map(({ name }) => name),
    startTime: kind === "deadline" ? null : startTime,
    endTime,
    dismissalTime,
    note: remarks.join("\n") || null,
    kind,
    audience,
    isCancelled: entry.isCancelled,
    confidence: Math.min(entry.confidence, maxConfidence),
    ...getSource(entry)
  };
}
