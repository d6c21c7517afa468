// The entry of a worker thread: each export is a task of the pool.
import { recognizeLine } from "../document/image/recognize/recognizeLine.js";
import { createSymbolReader } from "../document/image/recognize/tesseract.js";

const readSymbols = await createSymbolReader();

export { analyzePage } from "../document/image/analyzePage.js";

export async function recognizeLines(lines) {
  const results = [];
  for (const { parts } of lines) results.push(await recognizeLine(parts, readSymbols));
  return results;
}

export default function confirmReady() {}
