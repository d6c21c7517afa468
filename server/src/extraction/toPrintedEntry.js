import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { needsReview } from "./needsReview.js";
import { THRESHOLDS } from "./weights.js";

const MAX_CONFIDENCE = 0.98;
// A suggestion has one of these. Other proposals are only words near the date.
const NAMING_FEATURES = ["heading", "sheetTitle", "dueObject", "paragraphSubject"];
const EVENT_FEATURES = ["requestedItems", "eventName", "containsEvent", "held", "action"];
const FAULTY_FEATURES = [
  "genericName",
  "bareSuffix",
  "malformed",
  "illegible",
  "tooLong",
  "personOrLocation"
];

function isWorthSuggesting({ features, score }, kind) {
  const hasFeature = (names) => features.some((feature) => names.includes(feature));
  const isName = hasFeature(NAMING_FEATURES) || (kind !== "deadline" && hasFeature(EVENT_FEATURES));
  return isName && !hasFeature(FAULTY_FEATURES) && score >= THRESHOLDS.titleSuggestion;
}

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
    titleSuggestions: titles
      .slice(1)
      .filter((other) => isWorthSuggesting(other, kind))
      .map(({ title }) => title),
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
