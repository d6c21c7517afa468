import { getLegibleShare } from "../document/passages.js";
import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { areOverlapping } from "./proposals/scoreTitles.js";
import { CONFIRMING_FEATURES, THRESHOLDS } from "./weights.js";

const MAX_CONFIDENCE = 0.98;
const MIN_ITEM_LEGIBLE_SHARE = 0.6;

/** A phrase that is only in the right position of a sentence is often not the event's name. */
function isConfirmed({ features }) {
  const isDoubtful = features.includes("bareSuffix") || features.includes("illegible");
  return !isDoubtful && features.some((feature) => CONFIRMING_FEATURES.includes(feature));
}

/** A heading and a sentence often name one event in different words, so most sources do not compete. */
function isRival(other, best) {
  const [otherSource, bestSource] = [other.features[0], best.features[0]];
  if (areOverlapping(other.name, best.name)) return false;
  if (bestSource === "sheetTitle" && otherSource === "heading")
    return other.score >= THRESHOLDS.checked && !other.features.includes("subtitle");
  // The sentence says in its own words what is held.
  const isStated =
    otherSource === "sentence" &&
    other.score >= THRESHOLDS.checked &&
    other.features.includes("held");
  if (isStated && bestSource !== "sentence") return true;
  const competes = otherSource === bestSource || [otherSource, bestSource].includes("nextSentence");
  return competes && other.score > best.score - THRESHOLDS.titleMargin;
}

/** Tells whether the parent must look at the entry, whatever its score. */
function needsReview({ day, titles: [best, ...otherTitles], mentions: [{ statement }] }, items) {
  return (
    day.isUncertain ||
    statement.isLayoutUncertain ||
    best.passage.isLayoutUncertain ||
    !isConfirmed(best) ||
    otherTitles.some((other) => isRival(other, best)) ||
    items.some(({ name, passage }) => getLegibleShare(passage, name) < MIN_ITEM_LEGIBLE_SHARE)
  );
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
    ...getSource(entry)
  };
}
