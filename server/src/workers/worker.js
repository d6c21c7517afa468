// The entry of a reading thread: each export is a task of the pool.
import { recognizeLine } from "../document/image/recognize/recognizeLine.js";
import { createSymbolReader } from "../document/image/recognize/tesseract.js";
import { extractSheet } from "../extraction/extractSheet.js";
import { buildReadResult } from "../reading/buildReadResult.js";

const readSymbols = await createSymbolReader();

export { buildDocument } from "../document/buildDocument.js";
export { analyzePage } from "../document/image/analyzePage.js";
export { analyzeDisplayText } from "../document/image/display/findDisplayLines.js";
export { analyzeTextLayer } from "../document/pdf/analyzeTextLayer.js";
export { parseTextDocument } from "../document/text/parseTextDocument.js";
export { resolveProviderSheet } from "../provider/resolveProviderSheet.js";

export async function recognizeLines(lines) {
  const results = [];
  for (const { parts } of lines) results.push(await recognizeLine(parts, readSymbols));
  return results;
}

export function extractReadResult({ document, scanDate }) {
  const printedSheet = extractSheet(document, { scanDate });
  return buildReadResult({ printedSheet, document, scanDate });
}

export default function confirmReady() {}
