/**
 * A Document is what a photo, a PDF or a plain text says, in reading order. It is plain data, so
 * it can pass between threads.
 *
 * @typedef {object} Document
 * @property {DocumentPage[]} pages One for each sheet. Two sheets in one photo share a `pageIndex`.
 *
 * @typedef {object} DocumentPage
 * @property {number} pageIndex The index of the uploaded page.
 * @property {number} quarterTurnCount Clockwise turns that make the uploaded page upright.
 * @property {{ text: string, boundingBox: Box | null }[]} lines Every printed line.
 * @property {(TextBlock | Table)[]} blocks
 *
 * @typedef {object} Passage Normalized text, and where it is printed.
 * @property {string} text
 * @property {number[]} confidences 0 to 1, for each UTF-16 unit of `text`. Exact text has 1.
 * @property {Box} box In pixels of the flattened page, or in characters for plain text.
 * @property {number} lineHeight In the unit of `box`.
 * @property {Box | null} boundingBox In fractions of the uploaded page; null for plain text.
 * @property {boolean} isLayoutUncertain True when the text may be in the wrong row.
 *
 * @typedef {Passage & { type: "heading" | "paragraph", textSize: number, hasGapAbove: boolean }} TextBlock
 *   A paragraph is also a row of a list, or a field. `textSize` is relative to the body text.
 *
 * @typedef {{ type: "table", box: Box, cells: Cell[] }} Table Cells are in row-major order.
 *
 * @typedef {Passage & CellContent} Cell Its `text` has no spaces, and its `box` is its border.
 * @typedef {object} CellContent
 * @property {number} rowIndex
 * @property {number} columnIndex
 * @property {number} rowSpan
 * @property {number} columnSpan
 * @property {Passage[]} rows The printed rows, from top to bottom.
 * @property {TextBlock[]} blocks The same text as paragraphs.
 *
 * @typedef {{ x: number, y: number, width: number, height: number }} Box
 */

/** Nothing is repaired at this confidence. Tesseract gives at most about 0.96, and exact text has 1. */
export const CERTAIN_CONFIDENCE = 0.98;
/** At or above this confidence, a character is taken as printed. */
export const LEGIBLE_CONFIDENCE = 0.8;
/** Below this confidence, a character is more often wrong than right. */
export const ILLEGIBLE_CONFIDENCE = 0.5;
