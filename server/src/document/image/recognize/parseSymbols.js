/** @typedef {{ text: string, x: number, confidence: number }} RecognizedSymbol */

const TIMESTEP_WIDTH = 3;
// Tesseract reports 100 + 5 ln(probability), times 2.25 outside its dictionary.
const CONFIDENCE_SCALE = 5 * 2.25;
const ENTITIES = { "&lt;": "<", "&gt;": ">", "&amp;": "&", "&quot;": '"', "&#39;": "'" };
// A symbol, or one of its timesteps with the most probable output, which is empty between symbols.
const TOKEN_PATTERN =
  /x_conf (-?[\d.]+)'>([^<]*)<|id='timestep[^>]*>(?:\s*<span[^>]*x_confs \d+'>([^<]*)<)?/g;

/** NFKC alone would join ② to the number after it. */
const decodeSymbol = (text) =>
  (ENTITIES[text] ?? text).replace(/[①-⑳]/, "($&)").normalize("NFKC").trim();

/**
 * Reads the symbols of hOCR written with `hocr_char_boxes=1` and `lstm_choice_mode=1`. Their boxes
 * can be off by several characters, so `x` comes from the timesteps at which the network fired.
 */
export function parseSymbols(hocr) {
  const symbols = [];
  let timestepIndex = 0;
  for (const [, score, text, output] of hocr.matchAll(TOKEN_PATTERN)) {
    if (text !== undefined) {
      symbols.push({ text, score: Number(score), start: timestepIndex, activeIndexes: [] });
    } else {
      if (output?.trim()) symbols.at(-1).activeIndexes.push(timestepIndex);
      timestepIndex++;
    }
  }
  return symbols.map(({ text, score, start, activeIndexes }, index) => {
    const first = activeIndexes[0] ?? start;
    const last = activeIndexes.at(-1) ?? (symbols[index + 1]?.start ?? timestepIndex) - 1;
    return {
      text: decodeSymbol(text),
      x: ((first + last + 1) / 2) * TIMESTEP_WIDTH,
      confidence: Math.exp((Math.min(score, 100) - 100) / CONFIDENCE_SCALE)
    };
  });
}
