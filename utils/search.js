import { splitGraphemes } from "unicode-segmenter/grapheme";
import { cleanSingleLineText, normalizeForSearch } from "./text";

// Keeps the match within the first line of a result on the narrowest phone.
const MAX_LEADING_CHARACTER_COUNT = 10;

export function getSearchTerms(query) {
  return cleanSingleLineText(query).split(/\s+/).map(normalizeForSearch).filter(Boolean);
}

/** Returns the slice bounds of the first run of `segments` that holds `term`, or null. */
function findSegmentRange(segments, term) {
  const normalizedSegments = segments.map(normalizeForSearch);
  const termStart = normalizedSegments.join("").indexOf(term);
  if (termStart === -1) return null;

  let offset = 0;
  const endOffsets = normalizedSegments.map((segment) => (offset += segment.length));
  return [
    endOffsets.findIndex((endOffset) => endOffset > termStart),
    endOffsets.findIndex((endOffset) => endOffset >= termStart + term.length) + 1
  ];
}

function splitAtTerm(line, term) {
  const characters = [...splitGraphemes(line)];
  const [start, end] = findSegmentRange(characters, term) ?? [0, 0];
  const leadingStart = Math.max(0, start - MAX_LEADING_CHARACTER_COUNT);
  return {
    before: (leadingStart > 0 ? "…" : "") + characters.slice(leadingStart, start).join(""),
    match: characters.slice(start, end).join(""),
    after: characters.slice(end).join("")
  };
}

/**
 * Returns the first line of `text` with a word of `query`, as printed and split into `before`,
 * `match` and `after`, or null. A word that wraps gives both of its lines.
 */
export function findMatchingLine(text, query) {
  const lines = text.split("\n");
  for (const term of getSearchTerms(query)) {
    const range = findSegmentRange(lines, term);
    if (range) return splitAtTerm(lines.slice(...range).join(""), term);
  }
  return null;
}
