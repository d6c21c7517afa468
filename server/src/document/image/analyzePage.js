import { convertToBox } from "./raster/bounds.js";
import { findLayout } from "./layout/findLayout.js";
import { normalizePage } from "./normalize/normalizePage.js";
import { cropLine } from "./recognize/cropLine.js";

/**
 * Runs the stages before recognition. The result has the shape of a recognized page, except that
 * each line holds the `parts` to recognize in place of its text.
 */
export async function analyzePage({ jpeg, quarterTurnCount }) {
  const page = await normalizePage(jpeg, quarterTurnCount);
  const { image, lines, tables } = findLayout(page);
  const describeLine = (line) => ({ box: convertToBox(line), parts: cropLine(image, line) });
  const describeCell = (cell) => ({
    rowIndex: cell.rowIndex,
    columnIndex: cell.columnIndex,
    rowSpan: cell.rowSpan,
    columnSpan: cell.columnSpan,
    box: convertToBox(cell),
    lines: cell.lines.map(describeLine)
  });
  return {
    width: image.width,
    height: image.height,
    homography: page.homography,
    quarterTurnCount: page.quarterTurnCount,
    sheets: [{ box: { x: 0, y: 0, width: image.width, height: image.height } }],
    lines: lines.map(describeLine),
    tables: tables.map((table) => ({
      box: convertToBox(table),
      rowCount: table.rowCount,
      columnCount: table.columnCount,
      cells: table.cells.map(describeCell)
    }))
  };
}
