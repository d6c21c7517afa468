import { resolveSheet } from "../../src/candidates/resolveSheet.js";
import { buildDocument } from "../../src/document/buildDocument.js";
import { createScaling } from "../../src/document/image/raster/homography.js";
import { parseTextDocument } from "../../src/document/text/parseTextDocument.js";
import { extractSheet } from "../../src/extraction/extractSheet.js";

const PAGE_BOX = { x: 0, y: 0, width: 1600, height: 2000 };
const CHARACTER_SIZE = 24;
const LINE_PITCH = 36;
const TEXT_TOP = 600;
const TABLE_TOP = 700;
const ROW_HEIGHT = 160;
export const SCAN_DATE = "2027-05-28";

/** Creates a recognized line. Leading full-width spaces indent it. */
export function createLine(
  printedText,
  { x = 100, y = TEXT_TOP, size = CHARACTER_SIZE, confidence = 0.95 } = {}
) {
  const text = printedText.trimStart().normalize("NFKC");
  const indent = printedText.length - printedText.trimStart().length;
  const box = { x: x + indent * size, y, width: text.length * size, height: size };
  return { text, box, confidence, characterConfidences: Array(text.length).fill(confidence) };
}

export function createLines(texts, { y = TEXT_TOP, ...options } = {}) {
  return texts.map((text, index) => createLine(text, { ...options, y: y + index * LINE_PITCH }));
}

/**
 * Creates a ruled table from rows such as "9|水|歯科健診". In a cell, "\n" breaks the line; "<"
 * merges the cell into the one on its left, and "^" into the one above. `widths` are in characters.
 */
export function createTable(rowTexts, widths) {
  const grid = rowTexts.map((row) => row.split("|"));
  const getX = (index) =>
    50 + widths.slice(0, index).reduce((sum, width) => sum + (width + 1) * CHARACTER_SIZE, 0);
  const createBox = (rowIndex, columnIndex, rowSpan, columnSpan) => ({
    x: getX(columnIndex),
    y: TABLE_TOP + rowIndex * ROW_HEIGHT,
    width: getX(columnIndex + columnSpan) - getX(columnIndex),
    height: rowSpan * ROW_HEIGHT
  });
  const countLeading = (texts, marker) => [...texts, null].findIndex((text) => text !== marker);
  const cells = grid.flatMap((row, rowIndex) =>
    row.flatMap((text, columnIndex) => {
      if (text === "<" || text === "^") return [];
      const rowSpan =
        1 +
        countLeading(
          grid.slice(rowIndex + 1).map((other) => other[columnIndex]),
          "^"
        );
      const columnSpan = 1 + countLeading(row.slice(columnIndex + 1), "<");
      const box = createBox(rowIndex, columnIndex, rowSpan, columnSpan);
      const lines =
        text === "" ? [] : createLines(text.split("\n"), { x: box.x + 8, y: box.y + 8 });
      return { rowIndex, columnIndex, rowSpan, columnSpan, box, lines };
    })
  );
  const box = createBox(0, 0, grid.length, widths.length);
  return { box, rowCount: grid.length, columnCount: widths.length, cells };
}

export function createPage(lines, tables = []) {
  const homography = createScaling(1 / PAGE_BOX.width, 1 / PAGE_BOX.height);
  const sheets = [{ box: PAGE_BOX, mapping: { homography } }];
  return { quarterTurnCount: 0, sheets, lines, tables };
}

export const readDocument = (document, scanDate = SCAN_DATE) =>
  resolveSheet(extractSheet(document, { scanDate }), scanDate);

export const readPages = (pages, scanDate) =>
  readDocument(buildDocument(pages), scanDate).candidates;

/** Reads lines as the `text` of a request, and returns `{ candidates, otherDates, title }`. */
export const readPlainText = (...lines) => readDocument(parseTextDocument(lines.join("\n")));

export const readTexts = (...texts) => readPages([createPage(createLines(texts))]);

export function readTable(heading, rowTexts, widths) {
  return readPages([
    createPage([createLine(heading, { y: 100 })], [createTable(rowTexts, widths)])
  ]);
}

/** Formats candidates as "06-09 遠足 09:30 [水筒,帽子]", with "?" after one that Review leaves unchecked. */
export function formatCandidates(candidates) {
  return candidates.map(({ date, title, startTime, items, confidence, warnings }) =>
    [
      date?.slice(5),
      title,
      startTime,
      items.length > 0 && `[${items}]`,
      (confidence < 0.7 || warnings.length > 0) && "?"
    ]
      .filter(Boolean)
      .join(" ")
  );
}

export const readTableRows = (...parameters) => formatCandidates(readTable(...parameters));

export const readLines = (...lines) => formatCandidates(readPages([createPage(lines.flat())]));

export const readTextRows = (...texts) => formatCandidates(readTexts(...texts));

export const readPlainRows = (...lines) => formatCandidates(readPlainText(...lines).candidates);

export const readPlainTitles = (...lines) =>
  readPlainText(...lines).candidates.map(({ date, title }) => `${date.slice(5)} ${title}`);
