import { MAX_ITEM_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../limits.js";
import { joinNotes, removeRepeatedTexts, truncateText } from "./text.js";

/** Shortens texts to the app's limits. The note receives the full text of a shortened field. */
export function applyLimits(candidate) {
  const title = truncateText(candidate.title, MAX_TITLE_LENGTH);
  const items = candidate.items.map((item) => truncateText(item, MAX_ITEM_LENGTH));
  const note = joinNotes([
    candidate.note,
    title !== candidate.title && candidate.title,
    ...candidate.items.filter((item, index) => item !== items[index])
  ]);
  return {
    ...candidate,
    title,
    items: removeRepeatedTexts(items),
    note: note && truncateText(note, MAX_NOTE_LENGTH)
  };
}
