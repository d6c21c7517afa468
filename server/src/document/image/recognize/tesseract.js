import { dirname, join } from "node:path";
import japanese from "@tesseract.js-data/jpn";
import { createWorker, OEM, PSM } from "tesseract.js";
import { parseSymbols } from "./parseSymbols.js";

/** Starts tesseract.js with the installed Japanese model; its defaults would download one. */
export function createTesseractWorker() {
  // The package's default model adds the unused legacy engine, and is eight times the size.
  const options = {
    langPath: join(dirname(japanese.langPath), "4.0.0_best_int"),
    cacheMethod: "none"
  };
  // This path is in Tesseract's in-memory file system; its diagnostics otherwise go to stderr.
  return createWorker(japanese.code, OEM.LSTM_ONLY, options, { debug_file: "/dev/null" });
}

/** PGM is a header and the raw pixels, so neither side spends time on compression. */
function encodePgm({ data, width, height }) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
}

/** Returns a function that reads an image of one line into symbols. */
export async function createSymbolReader() {
  const worker = await createTesseractWorker();
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: "0",
    hocr_char_boxes: "1",
    lstm_choice_mode: "1",
    lstm_choice_iterations: "0"
  });
  return async function readSymbols(image) {
    const { data } = await worker.recognize(encodePgm(image), {}, { text: false, hocr: true });
    return parseSymbols(data.hocr);
  };
}
