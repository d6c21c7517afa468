import { describe, expect, test } from "vitest";
import { uniteBounds } from "../../src/document/image/raster/bounds.js";
import { createWhiteImage } from "../../src/document/image/raster/grayImage.js";
import { cropLine } from "../../src/document/image/recognize/cropLine.js";
import { recognizeLine } from "../../src/document/image/recognize/recognizeLine.js";
import {
  removeDoubledSymbols,
  restoreSeparators
} from "../../src/document/image/recognize/repairSymbols.js";
import { thinStrokes } from "../../src/document/image/recognize/thinStrokes.js";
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

  test("tells a wave dash by its shape", async () => {
    const waveDash = drawPath("M157 114q5 -9 11 -2t11 -2");

    const parts = await cropShapes([drawText(100, 100, 2), waveDash, drawText(184, 100, 2)]);

    expect(describeParts(parts)).toEqual(["phrase", "~", "phrase"]);
  });

  test("reads two bare strokes as 11", async () => {
    const strokes = [100, 116].map((x) => drawRectangle(x, 102, 3, 20, "black"));

    const parts = await cropShapes([...strokes, drawText(128, 100, 2)]);

    expect(describeParts(parts)).toEqual(["1", "1", "phrase"]);
  });

  test("does not read the sides of a 日 with faint bars as 11", async () => {
    const bars = [102, 111, 120].map((y) => drawRectangle(100, y, 19, 2, "#ccc"));
    const sides = [100, 116].map((x) => drawRectangle(x, 102, 3, 20, "black"));

    const parts = await cropShapes([...bars, ...sides, drawText(128, 100, 2)]);

    expect(describeParts(parts)).toEqual(["phrase"]);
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

  test("does not take a heavy 1 for a bullet", async () => {
    const one = `<path d="M105 100h6v20h5v4h-16v-4h5z"/>`;

    expect(describeParts(await cropShapes([one, drawText(120, 100, 4)]))).toEqual(["phrase"]);
  });

  test("leaves a straight dash to the recognizer", async () => {
    const parts = await cropShapes([
      drawText(100, 100, 2),
      drawPath("M157 112h22"),
      drawText(184, 100, 2)
    ]);

    expect(describeParts(parts)).toEqual(["phrase"]);
  });

  test.each([
    ["●", `<path d="M112 101l11 11l-11 11l-11 -11z"/>`],
    ["●", `<path d="M112 100l9 12l-9 12l-9 -12z"/>`],
    [
      "○",
      drawPath(
        "M112 101l2.6 8.4h8.4l-6.8 5.2l2.6 8.4l-6.8 -5.2l-6.8 5.2l2.6 -8.4l-6.8 -5.2h8.4z"
      ).replace('"2"', '"1.5"')
    ],
    ["○", `<circle cx="112" cy="112" r="10" fill="none" stroke="black" stroke-width="2"/>`],
    ["□", drawPath("M102 102h20v20h-20z")]
  ])("tells the bullet %s by its shape", async (expected, bullet) => {
    expect(describeParts(await cropShapes([bullet, drawText(128, 100, 4)]))).toEqual([
      expected,
      "phrase"
    ]);
  });

  test("does not take a blurred character for a solid bullet", async () => {
    const parts = await cropShapes([
      drawRectangle(100, 100, 24, 24, "#999"),
      drawText(128, 100, 4)
    ]);

    expect(describeParts(parts)).toEqual(["phrase"]);
  });

  test.each([
    ["/", drawPath("M139 100l-10 24")],
    [":", drawRectangle(132, 105, 4, 4, "black") + drawRectangle(132, 117, 4, 4, "black")],
    ["・", drawRectangle(132, 110, 4, 4, "black")]
  ])("notes the separator %s", async (expected, separator) => {
    const [phrase] = await cropShapes([drawText(100, 100, 1), separator, drawText(144, 100, 1)]);

    expect(phrase.separators).toMatchObject([{ text: expected }]);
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

describe("symbol repair", () => {
  test("keeps the likelier of two readings of one character", () => {
    const symbols = [
      createSymbol("ん", 0.5),
      createSymbol("ぼ", 1.4, 0.5),
      createSymbol("ぽ", 1.6, 0.7)
    ];

    expect(joinSymbols(removeDoubledSymbols(symbols, 1))).toBe("んぽ");
  });

  test("keeps two confident characters however close they are", () => {
    expect(
      joinSymbols(removeDoubledSymbols([createSymbol("ク", 0.5), createSymbol("ー", 0.8)], 1))
    ).toBe("クー");
  });

  test.each([
    ["472", "/", 1, "4/2"],
    ["1440", ":", 1.25, "14:40"],
    ["9年1", ":", 1, "9年1"],
    ["5/24", "/", 1.75, "5/24"],
    ["きノこ", "/", 1, "きノこ"]
  ])("reads %s with a printed %s at %f as %s", (text, separator, x, expected) => {
    const symbols = [...text].map((character, index) => createSymbol(character, 0.5 + index / 2));

    expect(joinSymbols(restoreSeparators(symbols, [{ text: separator, x }]))).toBe(expected);
  });
});

test("thins the strokes of heavy display type", () => {
  const image = createWhiteImage(40, 50);
  image.data.fill(0, 20 * 40, 30 * 40);

  const thinned = thinStrokes({ image, excessWeight: 3 });

  expect(findInk(thinned.image).map(({ top, bottom }) => bottom - top)).toEqual([7]);
});

describe("second reading", () => {
  const phrase = { image: createWhiteImage(60, 28), textHeight: 24, separators: [] };
  const createReader = (readings) => async () => readings.shift();

  test("accepts a confident first reading", async () => {
    const readSymbols = createReader([[createSymbol("水", 15, 0.9)], [createSymbol("氷", 15, 1)]]);

    expect((await recognizeLine([phrase], readSymbols)).text).toBe("水");
  });

  test("takes the better reading, and lowers the confidence where the two disagree", async () => {
    const readSymbols = createReader([
      [createSymbol("水", 15, 0.9), createSymbol("箇", 45, 0.4)],
      [createSymbol("水", 18, 0.9), createSymbol("筒", 53, 0.8)]
    ]);

    expect(await recognizeLine([phrase], readSymbols)).toEqual({
      text: "水筒",
      confidence: 0.68,
      characterConfidences: [0.9, 0.68]
    });
  });
});
