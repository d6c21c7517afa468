import { describe, expect, test, vi } from "vitest";
import { SeededRandom } from "../../bench/renderer/random.js";
import { getTransitionCost } from "../../src/document/image/glyphs/languageModel.js";
import { respellLoanwords } from "../../src/document/image/glyphs/respellLoanwords.js";
import { uniteBounds } from "../../src/document/image/raster/bounds.js";
import { cropLine } from "../../src/document/image/recognize/cropLine.js";
import { recognizeLine } from "../../src/document/image/recognize/recognizeLine.js";
import { createImage, drawPath, drawRectangle, findInk } from "./drawing.js";
import { printText } from "./printing.js";

async function recognizeShape(shape, readSymbols = async () => []) {
  const image = await createImage([shape], { width: 700, height: 100 });
  const components = findInk(image);
  return recognizeLine(cropLine(image, { ...uniteBounds(components), components }), readSymbols);
}

describe("glyph matching", () => {
  test.each([
    ["kanji that Tesseract lacks", "凧と鞄と剪定"],
    ["kanji of separate parts", "影絵と川の観察"],
    ["separators between items", "容器・三角巾、手ふき"],
    ["small and large kana", "バケツとナップザック"],
    ["homoglyphs by their context", "ロープで体力テスト"],
    ["a date and a time", "11/7(日)13:40下校"],
    ["a check box", "□水筒"],
    ["a bullet", "●遠足"]
  ])("reads %s in small print", async (_, text) => {
    const line = await recognizeShape(await printText(text, 20, 20, { size: 21 }));

    expect(line.text).toBe(text);
  });

  test("reads a wave dash", async () => {
    expect((await recognizeShape(await printText("9日〜11日", 20, 20))).text).toBe("9日~11日");
  });

  test("reads a white weekday on a disc", async () => {
    const disc = `<circle cx="170" cy="44" r="25"/>`;
    const weekday = await printText("火", 156, 30, { size: 30, color: "white" });

    const line = await recognizeShape(
      (await printText("8/25", 20, 20, { size: 56 })) + disc + weekday
    );

    expect(line.text).toBe("8/25(火)");
  });

  test("reads a weekday on an oval disc", async () => {
    const disc = `<ellipse cx="172" cy="44" rx="27" ry="23.5"/>`;
    const weekday = await printText("火", 158, 30, { size: 30, color: "white" });

    const line = await recognizeShape(
      (await printText("8/25", 20, 20, { size: 56 })) + disc + weekday
    );

    expect(line.text).toBe("8/25(火)");
  });

  test("does not take the bars of a heavy ニ for circles", async () => {
    const bars = drawRectangle(78, 30, 40, 10, "black") + drawRectangle(72, 58, 52, 10, "black");
    const others = [
      await printText("テ", 16, 22, { size: 56 }),
      await printText("ス", 134, 24, { size: 56 })
    ];

    expect((await recognizeShape(others.join("") + bars)).text).toBe("テニス");
  });

  test("reads a date whose month is raised over the slash", async () => {
    const month = await printText("8", 24, 8, { size: 52 });
    const day = await printText("25", 62, 46, { size: 52 });

    const line = await recognizeShape(month + drawPath("M82 10L30 86") + day);

    expect(line.text).toBe("8/25");
  });

  test("reads no kanji in a texture", async () => {
    const random = new SeededRandom(1);
    const modules = Array.from({ length: 21 * 21 }, (_, index) =>
      drawRectangle(
        20 + 3 * (index % 21),
        20 + 3 * Math.floor(index / 21),
        3,
        3,
        random.pick(["black", "white"])
      )
    );

    expect((await recognizeShape(modules.join(""))).text).toBe("");
  });

  test("does not call Tesseract for clear print", async () => {
    const readSymbols = vi.fn();

    await recognizeShape(await printText("授業参観", 20, 20), readSymbols);

    expect(readSymbols).not.toHaveBeenCalled();
  });

  test("takes Tesseract's reading of a shape that matches no template", async () => {
    const scribble = drawPath("M20 20l28 9l-26 8l24 11l-12 -28l-9 27");

    const line = await recognizeShape(scribble, async () => [
      { text: "＃", x: 16, confidence: 0.9 }
    ]);

    expect(line.text).toBe("＃");
  });
});

describe("styled type", () => {
  test.each([
    ["italic", "translate(20 0) skewX(-17)"],
    ["expanded", "scale(1.7 1)"],
    ["condensed", "scale(0.9 2)"]
  ])("is read when %s", async (_, transform) => {
    const text = await printText("11月の体験教室", 10, 10);

    const line = await recognizeShape(`<g transform="${transform}">${text}</g>`);

    expect(line.text).toBe("11月の体験教室");
  });

  test("is read when it grows along the line", async () => {
    const characters = await Promise.all(
      [..."なつやすみ"].map((text, index) =>
        printText(text, 20 + 30 * index + 6 * index ** 2, 62 - 11 * index, {
          size: 30 + 12 * index
        })
      )
    );

    expect((await recognizeShape(characters.join(""))).text).toBe("なつやすみ");
  });

  test("is read when outlined", async () => {
    const printAt = ([x, y], color) => printText("10時30分", 20 + x, 20 + y, { size: 60, color });
    const offsets = [-2, 0, 2].flatMap((x) => [-2, 0, 2].map((y) => [x, y]));
    const outline = await Promise.all(offsets.map((offset) => printAt(offset, "black")));

    const line = await recognizeShape(outline.join("") + (await printAt([0, 0], "white")));

    expect(line.text).toBe("10時30分");
  });
});

test("a pair of the dictionary costs less than a look-alike", () => {
  expect(getTransitionCost("郵", "便")).toBeLessThan(getTransitionCost("郵", "使"));
});

test.each([
  ["バソコン", "パソコン"],
  ["防火バレード", "防火パレード"],
  ["バレーボール", "バレーボール"],
  ["ヌバヌ", "ヌバヌ"]
])("respells %s as %s", (text, expected) => {
  const symbols = [...text].map((character) => ({ text: character, confidence: 0.6 }));

  expect(
    respellLoanwords(symbols)
      .map((symbol) => symbol.text)
      .join("")
  ).toBe(expected);
});
