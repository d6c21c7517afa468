import { countMatches } from "../collections.js";
import { LEGIBLE_CONFIDENCE } from "../document/document.js";
import { getConfidences } from "../document/passages.js";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { areOverlapping } from "./proposals/scoreTitles.js";
import { THRESHOLDS } from "./weights.js";

const MAX_CONFIDENCE = 0.98;
// The share of a text's letters that must be legible.
const MIN_LEGIBLE_SHARE = { title: 0.8, item: 0.6 };

function isLegible({ name = "", passage }, minShare) {
  const confidences = getConfidences(passage, name).filter((_, index) =>
    /\p{L}/u.test(name[index])
  );
  return (
    countMatches(confidences, (confidence) => confidence >= LEGIBLE_CONFIDENCE) >=
    minShare * confidences.length
  );
}

/** Tells whether anything but the score makes the parent's check necessary. */
function needsReview({ day, titles: [best, ...otherTitles], mentions: [{ statement }] }, items) {
  // A heading and a sentence often name one event differently, so only one source can conflict.
  const canConflict = ({ features: [source] }) =>
    source === best.features[0] || source === "nextSentence" || best.features[0] === "nextSentence";
  const rival = otherTitles.find(
    (other) => canConflict(other) && !areOverlapping(other.name, best.name)
  );
  return (
    day.isUncertain ||
    statement.isLayoutUncertain ||
    best.passage.isLayoutUncertain ||
    rival?.score > best.score - THRESHOLDS.titleMargin ||
    !isLegible(best, MIN_LEGIBLE_SHARE.title) ||
    !items.every((item) => isLegible(item, MIN_LEGIBLE_SHARE.item))
  );
}

/** @returns {import("../candidates/printedSheet.js").PrintedEntry} */
export function toPrintedEntry(entry) {
  const { day, titles, score, remarks, startTime, endTime, dismissalTime, kind, audience } = entry;
  const [{ statement }] = entry.mentions;
  const proposedItems = [...(entry.items?.values() ?? [])];
  const items = proposedItems.filter((item) => item.score >= THRESHOLDS.item);
  const maxConfidence = needsReview(entry, items) ? UNCERTAIN_CONFIDENCE : MAX_CONFIDENCE;
  return {
    date: day.date,
    endDate: day.endDate,
    title: titles[0].title,
    titleSuggestions: titles
      .slice(1)
      .filter((other) => other.score >= THRESHOLDS.titleSuggestion)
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
    sheetIndex: statement.page.sheetIndex,
    source: {
      pageIndex: statement.page.pageIndex,
      text: statement.sourceText,
      boundingBox: statement.boundingBox
    }
  };
}
