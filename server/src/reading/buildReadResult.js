import { resolveSheet } from "../candidates/resolveSheet.js";
import { splitSequence } from "../collections.js";

const wordSegmenter = new Intl.Segmenter("ja", { granularity: "word" });

function buildLine({ text, boundingBox }) {
  return { words: Array.from(wordSegmenter.segment(text), ({ segment }) => segment), boundingBox };
}

/** Two sheets in one photo are two pages of the Document, but one page of the response. */
function buildPages(document) {
  const isNextUploadedPage = ([first], next) => next.pageIndex !== first.pageIndex;
  return splitSequence(document.pages, isNextUploadedPage).map((sheets) => ({
    quarterTurnCount: sheets[0].quarterTurnCount,
    lines: sheets.flatMap(({ lines }) => lines.map(buildLine))
  }));
}

/** Returns the `{ candidates, otherDates, title, pages }` of what either engine found. */
export function buildReadResult({ printedSheet, document, scanDate }) {
  return { ...resolveSheet(printedSheet, scanDate), pages: buildPages(document) };
}
