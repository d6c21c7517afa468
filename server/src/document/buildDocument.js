import { getBoundingBox } from "./document.js";

function buildPage(page, index) {
  const cellLines = page.tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines));
  return {
    pageIndex: page.pageIndex ?? index,
    quarterTurnCount: page.quarterTurnCount ?? 0,
    homography: page.homography,
    lines: [...page.lines, ...cellLines].map(({ text, box }) => ({
      text,
      boundingBox: getBoundingBox(box, page)
    })),
    recognizedPage: page
  };
}

/** Builds the Document of the recognized pages of photos or of a PDF. */
export function buildDocument(recognizedPages) {
  return { pages: recognizedPages.map(buildPage) };
}
