import { calculateMedian } from "../../collections.js";
import { analyzeLayout } from "../image/analyzePage.js";
import { invertDarkBands } from "../image/normalize/invertDarkBands.js";
import { whitenGround } from "../image/normalize/whitenGround.js";
import { mapLineLists } from "../image/pageLines.js";
import { containsCenter, getHeight } from "../image/raster/bounds.js";
import { createScaling } from "../image/raster/homography.js";
import { buildLines } from "./buildLines.js";
import { removeRetractedGlyphs } from "./removeRetractedGlyphs.js";

// A rendering has no noise, so anything darker than a light tint is ink.
const INK_THRESHOLD = 200;
// The ink of a character is smaller than its em square.
const INK_SIZE_RATIO = 0.85;
// In line heights. Outside a table, a single character in a picture is a piece of clip art.
const MIN_PICTURE_LINE_LENGTH = 1.4;

const convertToBounds = ({ x, y, width, height }) => ({
  left: x,
  top: y,
  right: x + width,
  bottom: y + height
});

/** Returns a Map from each cell, or from null for the rest of the page, to its glyphs. */
function groupByCell(glyphs, tables) {
  // Smallest first, so that a table inside a cell keeps its own text.
  const cells = tables
    .flatMap((table) => table.cells)
    .sort((a, b) => a.box.width * a.box.height - b.box.width * b.box.height)
    .map((cell) => ({ cell, bounds: convertToBounds(cell.box) }));
  const glyphsByCell = new Map([[null, []], ...cells.map(({ cell }) => [cell, []])]);
  for (const glyph of glyphs) {
    const container = cells.find(({ bounds }) => containsCenter(bounds, glyph));
    glyphsByCell.get(container?.cell ?? null).push(glyph);
  }
  return glyphsByCell;
}

/** Ink behind a PDF's own text is its decoration: a frame, a highlight, an outline or a shadow. */
function removeDecoration(layout, glyphs) {
  const isBehindText = ({ box }) => {
    const bounds = convertToBounds(box);
    return glyphs.some((glyph) => containsCenter(bounds, glyph) || containsCenter(glyph, bounds));
  };
  return mapLineLists(layout, (lines) => lines.filter((line) => !isBehindText(line)));
}

/**
 * Returns the page in the shape that analyzePage gives, with tables found from the rules. Its
 * `lines` are what only OCR can read, such as a heading that is a picture. The page and each cell
 * also have `exactLines`, which are already recognized.
 *
 * @param {import("./renderPage.js").TextLayer} textLayer
 */
export function analyzeTextLayer(textLayer) {
  const { width, height } = textLayer.background;
  const glyphs = removeRetractedGlyphs(textLayer);
  const image = whitenGround(textLayer.background);
  invertDarkBands(image);
  const characterSize = INK_SIZE_RATIO * calculateMedian(textLayer.glyphs.map(getHeight));
  const layout = analyzeLayout({ image, inkThreshold: INK_THRESHOLD, characterSize });
  const { lines, tables } = removeDecoration(layout, textLayer.glyphs);

  const glyphsByCell = groupByCell(glyphs, tables);
  const addExactLines = (cell) => ({ ...cell, exactLines: buildLines(glyphsByCell.get(cell)) });
  const homography = createScaling(1 / width, 1 / height);
  return {
    width,
    height,
    quarterTurnCount: 0,
    sheets: [{ box: { x: 0, y: 0, width, height }, mapping: { homography } }],
    lines: lines.filter(({ box }) => box.width >= MIN_PICTURE_LINE_LENGTH * box.height),
    exactLines: buildLines(glyphsByCell.get(null)),
    tables: tables.map((table) => ({ ...table, cells: table.cells.map(addExactLines) }))
  };
}
