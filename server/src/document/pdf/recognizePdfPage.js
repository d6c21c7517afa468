import { calculateSum } from "../../collections.js";
import { compareLines, getMeanConfidence, listLines } from "../image/pageLines.js";
import { recognizePage, recognizePageLines } from "../image/recognizePage.js";

// With this many times more characters in pictures than in text, a page is a scan with a stamp.
const MAX_PICTURE_TEXT_RATIO = 3;
// Pictures in a digital page are mostly clip art, which must not intrude into its exact text.
const MIN_PICTURE_LINE_CONFIDENCE = 0.8;

const isLegible = (line) => getMeanConfidence(line) >= MIN_PICTURE_LINE_CONFIDENCE;

function mergeLines({ lines, exactLines, ...container }) {
  return { ...container, lines: [...lines.filter(isLegible), ...exactLines].sort(compareLines) };
}

/**
 * Returns the recognized page of a RenderedPage: the PDF's own text where it has some, and OCR of
 * the rest. `runTask(name, input)` runs an export of worker.js.
 *
 * @param {import("./renderPage.js").RenderedPage} renderedPage
 */
export async function recognizePdfPage({ jpeg, textLayer }, runTask) {
  if (!textLayer) return recognizePage(jpeg, runTask);

  const analyzedPage = await runTask("analyzeTextLayer", textLayer);
  const pictureLength = calculateSum(listLines(analyzedPage), ({ box }) => box.width / box.height);
  const isScan = pictureLength > MAX_PICTURE_TEXT_RATIO * textLayer.glyphs.length;
  if (isScan) return recognizePage(jpeg, runTask);

  const page = mergeLines(await recognizePageLines(analyzedPage, runTask));
  const tables = page.tables.map((table) => ({ ...table, cells: table.cells.map(mergeLines) }));
  return { ...page, tables };
}
