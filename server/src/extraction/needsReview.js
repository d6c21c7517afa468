import { getLegibleShare } from "../document/passages.js";
import { listTitleSuggestions } from "./proposals/listTitleSuggestions.js";
import { areOverlapping } from "./proposals/scoreTitles.js";
import { THRESHOLDS } from "./weights.js";

// The score chooses a title, and these rules decide whether it may be checked. Each excludes a kind
// of row that was wrong more than one time in five on sheets read for the first time.

const CONFIRMING_FEATURES = [
  "eventName",
  "knownItem",
  "fee",
  "action",
  "dismissal",
  "itemsLabel",
  "qualifiedEvent",
  "inList"
];
const DOUBTFUL_FEATURES = ["bareSuffix", "illegible", "unknownAction"];
const OWN_OBJECT_SOURCES = ["dueObject", "requestedItems"];
// "ロケットを飛ばそう"
const SLOGAN = /を.*う$/;
const MIN_ITEM_LEGIBLE_SHARE = 0.6;

/** Words that are only in the right position are often not the name of the event. */
function isConfirmed({ name, features, passage }, { label, type, previous, section }) {
  const hasFeature = (names) => features.some((feature) => names.includes(feature));
  const isUnderHeading =
    type === "line" &&
    previous?.type === "heading" &&
    passage === section.heading &&
    !hasFeature(["plainHeading"]);
  const headsField = isUnderHeading || (label !== null && hasFeature(["heading", "sheetTitle"]));
  return (
    !hasFeature(DOUBTFUL_FEATURES) &&
    ((headsField && !SLOGAN.test(name)) || hasFeature(CONFIRMING_FEATURES))
  );
}

function isRival(other, best) {
  if (best.isMade || other.isMade || areOverlapping(other.name, best.name)) return false;
  const [otherSource, bestSource] = [other.features[0], best.features[0]];
  // What to bring and what it is for are both good titles.
  if (OWN_OBJECT_SOURCES.includes(bestSource) && otherSource !== bestSource) return false;
  if (otherSource === "requestedItems" && !other.features.includes("due")) return false;
  return other.score > best.score - THRESHOLDS.titleMargin;
}

/** A title with a modest score is often wrong when another that names something else is offered. */
function hasAlternative(entry) {
  const [best] = entry.titles;
  return (
    best.score < THRESHOLDS.certainTitle &&
    listTitleSuggestions(entry).some(
      (other) =>
        other.score >= THRESHOLDS.candidate &&
        !other.features.includes("requestedItems") &&
        !areOverlapping(other.name, best.name)
    )
  );
}

/** Tells whether the parent must look at the entry, whatever its score. */
export function needsReview(entry, items) {
  const {
    day,
    titles: [best, ...otherTitles],
    mentions: [{ statement }]
  } = entry;
  return (
    day.isUncertain ||
    statement.isLayoutUncertain ||
    best.passage.isLayoutUncertain ||
    !isConfirmed(best, statement) ||
    otherTitles.some((other) => isRival(other, best)) ||
    hasAlternative(entry) ||
    items.some(({ name, passage }) => getLegibleShare(passage, name) < MIN_ITEM_LEGIBLE_SHARE)
  );
}
