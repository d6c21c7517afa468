import { THRESHOLDS } from "../weights.js";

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

/** Returns the proposals after the best that the parent may prefer. */
export function listTitleSuggestions({ titles, kind }) {
  return titles.slice(1).filter((other) => isWorthSuggesting(other, kind));
}
