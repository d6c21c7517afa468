import { describe, expect, test } from "vitest";
import { uniteBounds } from "../../src/document/image/raster/bounds.js";
import { cropLine } from "../../src/document/image/recognize/cropLine.js";
import { mergeReadings } from "../../src/document/image/recognize/mergeReadings.js";
import { removeDoubledSymbols } from "../../src/document/image/recognize/removeDoubledSymbols.js";
import { createImage, drawPath, drawRectangle, drawText, findInk } from "./drawing.js";

const createSymbol = (text, x, confidence = 0.95) => ({ text, x, confidence });
const joinSymbols = (symbols) => symbols.map(({ text }) => text).join("");

describe("cropping", () => {
  async function cropShapes(shapes) {
    const image = await createImage(shapes);
    const components = findInk(image);
    return cropLine(image, { ...uniteBounds(components), components });
  }
  const describeParts = (parts) => parts.map((part) => part.text ?? "phrase");

  test("cuts a line at a full-width space", async () => {
    const parts = await cropShapes([drawText(100, 100, 3), drawText(208, 100, 3)]);

    expect(describeParts(parts)).toEqual(["phrase", " ", "phrase"]);
  });

  test("reads a circled character apart, in brackets", async () => {
    const ring = `<circle cx="112" cy="112" r="11.5" fill="none" stroke="black" stroke-width="1.5"/>`;

    const parts = await cropShapes([
      ring,
      drawText(106, 106, 1, { size: 12 }),
      drawText(128, 100, 3)
    ]);

    expect(describeParts(parts)).toEqual(["(", "phrase", ")", "phrase"]);
  });

  test("does not take a round character that overlaps its neighbor for a circle", async () => {
    const ring = `<circle cx="134" cy="112" r="11.5" fill="none" stroke="black" stroke-width="1.5"/>`;

    const parts = await cropShapes([drawPath("M108 101h17"), ring, drawText(150, 100, 3)]);

    expect(describeParts(parts)).toEqual(["phrase"]);
  });

  test("crops enlarged digits apart from the smaller text after them", async () => {
    const digit = drawRectangle(100, 100, 30, 60, "black");

    const parts = await cropShapes([
      digit,
      drawText(136, 124, 1, { size: 36 }),
      drawText(176, 124, 1, { size: 36 })
    ]);

    expect(parts.map(({ textHeight }) => textHeight)).toEqual([60, 36]);
  });
});

describe("doubled symbols", () => {
  test("keeps the likelier of two readings of one character", () => {
    const symbols = [
      createSymbol("ん", 14),
      createSymbol("ぼ", 38, 0.5),
      createSymbol("ぽ", 43, 0.7)
    ];

    expect(joinSymbols(removeDoubledSymbols(symbols))).toBe("んぽ");
  });

  test("keeps two confident characters however close they are", () => {
    const symbols = [createSymbol("ク", 14), createSymbol("ー", 22)];

    expect(joinSymbols(removeDoubledSymbols(symbols))).toBe("クー");
  });
});

describe("merging two readings", () => {
  const createReading = (text, confidences) =>
    [...text].map((character, index) => createSymbol(character, 30 * index, confidences[index]));

  test("raises the confidence where they agree", () => {
    const [symbol] = mergeReadings(createReading("水", [0.5]), createReading("水", [0.5]));

    expect(symbol.confidence).toBe(0.75);
  });

  test("takes the more confident one in each stretch where they differ", () => {
    const matched = createReading("氷の筒", [0.2, 0.9, 0.7]);
    const read = createReading("水の箇", [0.9, 0.9, 0.4]);

    expect(joinSymbols(mergeReadings(matched, read))).toBe("水の筒");
  });

  test("keeps a doubtful match when Tesseract only guesses", () => {
    const merged = mergeReadings(createReading("難", [0.2]), createReading("馴", [0.4]));

    expect(joinSymbols(merged)).toBe("難");
  });

  test("lowers the confidence where they differ", () => {
    const [symbol] = mergeReadings(createReading("筒", [0.8]), createReading("箇", [0.4]));

    expect(symbol.confidence).toBeCloseTo(0.68);
  });

  test("drops a character that only Tesseract read", () => {
    const merged = mergeReadings(
      createReading("の観", [0.9, 0.7]),
      createReading("の和観", [0.9, 0.9, 0.4])
    );

    expect(joinSymbols(merged)).toBe("の観");
  });

  test("keeps a bullet that Tesseract read as a kana", () => {
    const merged = mergeReadings(createReading("●", [0.4]), createReading("る", [0.9]));

    expect(joinSymbols(merged)).toBe("●");
  });

  test("keeps a check box that Tesseract read as ロ", () => {
    const merged = mergeReadings(createReading("□", [0.6]), createReading("ロ", [0.95]));

    expect(joinSymbols(merged)).toBe("□");
  });
});
