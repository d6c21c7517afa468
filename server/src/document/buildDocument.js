import { mapToUploadedPage } from "./image/mapToUploadedPage.js";
import { isNoise, repairLine } from "./image/repair/repairLine.js";
import { buildBlocks } from "./structure/buildBlocks.js";
import { containsCenter } from "./structure/boxes.js";

// "1/2" in the footer is not 2 January.
const PAGE_NUMBER = /^\d ?\/ ?\d$/;
const FOOTER_TOP_RATIO = 0.9;

function createPassages(lines, page) {
  const passages = lines.map((line) => ({
    text: line.text,
    confidences: line.characterConfidences,
    box: line.box,
    lineHeight: line.textHeight ?? line.box.height,
    boundingBox: mapToUploadedPage(page, line.box),
    isLayoutUncertain: line.isLayoutUncertain ?? false
  }));
  return passages.map(repairLine).filter((passage) => !isNoise(passage));
}

function buildSheet(page, sheetBox) {
  const isOnSheet = ({ box }) => page.sheets.length === 1 || containsCenter(sheetBox, box);
  const isPageNumber = ({ text, box }) =>
    PAGE_NUMBER.test(text) && box.y - sheetBox.y > sheetBox.height * FOOTER_TOP_RATIO;
  const lines = createPassages(page.lines.filter(isOnSheet), page);
  const tables = page.tables.filter(isOnSheet).map(({ box, cells }) => ({
    box,
    cells: cells.map((cell) => ({ ...cell, lines: createPassages(cell.lines, page) }))
  }));
  const cellLines = tables.flatMap(({ cells }) => cells.flatMap((cell) => cell.lines));
  return {
    lines: [...lines, ...cellLines].map(({ text, boundingBox }) => ({ text, boundingBox })),
    blocks: buildBlocks(
      lines.filter((line) => !isPageNumber(line)),
      tables
    )
  };
}

/**
 * Builds the Document of the recognized pages of photos or of a PDF.
 *
 * @returns {import("./document.js").Document}
 */
export function buildDocument(recognizedPages) {
  const pages = recognizedPages.flatMap((page, pageIndex) =>
    page.sheets.map(({ box }) => ({
      pageIndex,
      quarterTurnCount: page.quarterTurnCount,
      ...buildSheet(page, box)
    }))
  );
  return { pages };
}
