/** Texts that differ only in character width or whitespace have the same key. */
export function getComparisonKey(text) {
  return text.normalize("NFKC").replace(/\s/g, "");
}

/** Trims each text and drops blanks and repeats, keeping the first spelling. */
export function removeRepeatedTexts(texts) {
  const textsByKey = new Map();
  for (const text of texts) {
    const key = getComparisonKey(text);
    if (key && !textsByKey.has(key)) textsByKey.set(key, text.trim());
  }
  return [...textsByKey.values()];
}

/** Joins notes, one a line, without repeated lines. Returns null when none has text. */
export function joinNotes(notes) {
  const lines = notes.filter(Boolean).flatMap((note) => note.split("\n"));
  return removeRepeatedTexts(lines).join("\n") || null;
}

/** Shortens `text` to `maxLength` code points, ending in an ellipsis when it was longer. */
export function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : text;
}
