import { splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_TITLE_LENGTH } from "../constants/limits";
import { cleanMultilineText, cleanSingleLineText } from "./text";

export function buildDraft(fields) {
  return {
    childId: null,
    pagePaths: [],
    status: "draft",
    errorCode: null,
    title: null,
    isPinned: false,
    batchIndex: null,
    quarterTurnCounts: [],
    pdfPath: null,
    pdfFirstPageIndex: 0,
    pdfPageCount: null,
    text: "",
    ...fields
  };
}

/** Returns what the reader is sent: "pdf", "photos" or "text". A PDF gains pages once it is read. */
export function getSourceKind(scan) {
  if (scan.pdfPath) return "pdf";
  return scan.pagePaths.length > 0 ? "photos" : "text";
}

export function getReaderSource(scan) {
  const { pagePaths, pdfPath, pdfFirstPageIndex, text } = scan;
  const sourcesByKind = {
    pdf: { pdfPath, firstPageIndex: pdfFirstPageIndex },
    photos: { pagePaths },
    text: { text }
  };
  return sourcesByKind[getSourceKind(scan)];
}

export function listFilePaths({ pagePaths, pdfPath }) {
  return pdfPath ? [...pagePaths, pdfPath] : pagePaths;
}

export function getQuarterTurnCount(scan, pageIndex) {
  return scan.quarterTurnCounts[pageIndex] ?? 0;
}

/** Counts the pages of the scan's PDF that come after those that were read. */
export function countRemainingPdfPages({ pdfPath, pdfPageCount, pdfFirstPageIndex, pagePaths }) {
  if (!pdfPath || pdfPageCount === null) return 0;
  return pdfPageCount - pdfFirstPageIndex - pagePaths.length;
}

/** Returns `text` as a title that can be stored, or null when it is blank. */
export function toSheetTitle(text) {
  const characters = [...splitGraphemes(cleanSingleLineText(text ?? ""))];
  return characters.slice(0, MAX_TITLE_LENGTH).join("") || null;
}

function getPageText({ lines }) {
  return lines.map(({ words }) => words.join("")).join("\n");
}

/** Returns the fields of `scan` that the reader's `response` sets. */
export function getReadingChanges(scan, response) {
  // The parent may have corrected a stored sheet, and the rest of a PDF is named after its start.
  const isStored = scan.status === "done";
  const readTitle = toSheetTitle(response.title);
  const shouldKeepTitle = isStored || scan.pdfFirstPageIndex > 0;
  const shouldKeepRotation = isStored && scan.quarterTurnCounts.length > 0;
  const readText = cleanMultilineText(response.pages.map(getPageText).join("\n"));
  return {
    title: shouldKeepTitle ? (scan.title ?? readTitle) : (readTitle ?? scan.title),
    quarterTurnCounts: shouldKeepRotation
      ? scan.quarterTurnCounts
      : response.pages.map((page) => page.quarterTurnCount),
    text: getSourceKind(scan) === "text" ? scan.text : readText || scan.text
  };
}
