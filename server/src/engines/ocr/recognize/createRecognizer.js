import { dirname, join } from "node:path";
import japanese from "@tesseract.js-data/jpn";
import { createWorker, OEM, PSM } from "tesseract.js";

// The package's default model also holds the legacy engine, which is eight times the size.
export const LANGUAGE_OPTIONS = {
  langPath: join(dirname(japanese.langPath), "4.0.0_best_int"),
  cacheMethod: "none"
};

/** PGM is a header and the raw pixels, so neither side spends time on compression. */
function encodePgm({ data, width, height }) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
}

export async function createRecognizer() {
  const worker = await createWorker(japanese.code, OEM.LSTM_ONLY, LANGUAGE_OPTIONS);
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: "0",
    user_defined_dpi: "300"
  });
  return async function recognizeImage(image) {
    const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
    const words = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words);
    const texts = words.map((word) => word.text.normalize("NFKC").replace(/\s/g, ""));
    return {
      text: texts.join(""),
      characterConfidences: words.flatMap((word, index) =>
        Array(texts[index].length).fill(word.confidence / 100)
      )
    };
  };
}
