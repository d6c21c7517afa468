import { buildDocument } from "../buildDocument.js";

/** Builds the Document of a plain text, which has one page and no boxes. */
export function parseTextDocument(text) {
  const lines = text.split(/\r?\n/).map((line, index) => ({
    text: line,
    box: { x: 0, y: index * 36, width: line.length * 24, height: 24 },
    characterConfidences: Array(line.length).fill(1)
  }));
  const page = { height: 2000, homography: null, tables: [] };
  return buildDocument([{ ...page, lines: lines.filter((line) => line.text.trim()) }]);
}
