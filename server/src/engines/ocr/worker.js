import { convertToBox } from "./image/bounds.js";
import { findLayout } from "./layout/findLayout.js";
import { normalizePage } from "./normalize/normalizePage.js";
import { createRecognizer } from "./recognize/createRecognizer.js";
import { renderLine } from "./recognize/renderLine.js";

const recognizeImage = await createRecognizer();

export async function analyzePage({ jpeg, quarterTurnCount }) {
  const { image, homography } = await normalizePage(jpeg, quarterTurnCount);
  const layout = findLayout(image);
  const renderLines = (lines) =>
    lines.map((line) => ({ box: convertToBox(line), images: renderLine(layout.image, line) }));
  return {
    homography,
    width: image.width,
    height: image.height,
    lines: renderLines(layout.lines),
    tables: layout.tables.map((table) => ({
      box: convertToBox(table),
      rowCount: table.rowCount,
      columnCount: table.columnCount,
      cells: table.cells.map(({ rowIndex, columnIndex, rowSpan, columnSpan, ...cell }) => ({
        rowIndex,
        columnIndex,
        rowSpan,
        columnSpan,
        box: convertToBox(cell),
        lines: renderLines(cell.lines)
      }))
    }))
  };
}

export async function recognizeLine({ images }) {
  const phrases = [];
  for (const image of images) phrases.push(await recognizeImage(image));
  const read = phrases.filter((phrase) => phrase.text);
  const characterConfidences = read
    .flatMap((phrase) => [1, ...phrase.characterConfidences])
    .slice(1);
  return {
    text: read.map((phrase) => phrase.text).join(" "),
    confidence: read.length ? Math.min(...characterConfidences) : 0,
    characterConfidences
  };
}

export default function confirmReady() {}
