import { findLayout } from "./layout/findLayout.js";
import { normalizePage } from "./normalize/normalizePage.js";
import { convertToBox } from "./raster/bounds.js";
import { cropLine } from "./recognize/cropLine.js";

/**
 * Returns the `lines` and `tables` of a level page of dark print on white, given as `{ image,
 * inkThreshold, characterSize? }`. Each line holds the `parts` to recognize in place of its text.
 */
export function analyzeLayout(page) {
  const { image, lines, tables, characterSize } = findLayout(page);
  const describeLine = (line) => ({
    box: convertToBox(line),
    parts: cropLine(image, line, characterSize),
    ...((page.isBent || line.isLayoutUncertain) && { isLayoutUncertain: true })
  });
  const describeCell = (cell) => ({
    rowIndex: cell.rowIndex,
    columnIndex: cell.columnIndex,
    rowSpan: cell.rowSpan,
    columnSpan: cell.columnSpan,
    box: convertToBox(cell),
    lines: cell.lines.map(describeLine)
  });
  return {
    lines: lines.map(describeLine),
    tables: tables.map((table) => ({
      box: convertToBox(table),
      rowCount: table.rowCount,
      columnCount: table.columnCount,
      cells: table.cells.map(describeCell)
    }))
  };
}

/** Runs the stages before recognition on one of the `sheetCount` sheets of a photo. */
export async function analyzePage({ jpeg, quarterTurnCount, sheetIndex }) {
  const page = await normalizePage(jpeg, quarterTurnCount, sheetIndex);
  const { width, height } = page.image;
  return {
    width,
    height,
    quarterTurnCount: page.quarterTurnCount,
    isScreenshot: page.isScreenshot,
    isIllustrated: page.isIllustrated,
    sheetCount: page.sheetCount,
    sheets: [{ box: { x: 0, y: 0, width, height }, mapping: page.mapping }],
    ...analyzeLayout(page)
  };
}
