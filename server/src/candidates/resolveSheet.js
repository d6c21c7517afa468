import { buildCandidates } from "./buildCandidates.js";

/** Turns a PrintedSheet into the `{ candidates, otherDates, title }` of POST /read. */
export function resolveSheet(printedSheet, scanDate) {
  const candidates = buildCandidates(printedSheet, scanDate).map((candidate) => ({
    titleSuggestions: [],
    itemSuggestions: [],
    dismissalTime: null,
    ...candidate
  }));
  return { candidates, otherDates: [], title: printedSheet.title ?? null };
}
