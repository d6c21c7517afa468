import { expect, test } from "vitest";
import { SeededRandom } from "../../bench/renderer/random.js";
import { analyzePage } from "../../src/document/image/analyzePage.js";
import { darkenFaintPrint } from "../../src/document/image/normalize/darkenFaintPrint.js";
import { matchLine } from "../../src/document/image/recognize/recognizeLine.js";
import { createImage, createJpeg, drawParagraph } from "./drawing.js";
import { printText } from "./printing.js";

test("reads small print in a very light gray", async () => {
  const text = "6月9日(水)は授業参観です";
  const lines = await Promise.all(
    [100, 160, 220].map((y) => printText(text, 100, y, { size: 20, color: "#d0d0d0" }))
  );
  const jpeg = await createJpeg(lines);

  const page = await analyzePage({ jpeg, quarterTurnCount: 0, sheetIndex: 0 });

  expect(page.lines.map(({ parts }) => matchLine(parts).text)).toEqual([text, text, text]);
});

test("leaves black print unchanged", async () => {
  const image = await createImage([drawParagraph(100, 100, 8, 28)]);

  expect(darkenFaintPrint(image)).toBe(image);
});

test("does not darken the grain of a blank page", () => {
  const random = new SeededRandom(1);
  const data = Uint8Array.from({ length: 200 * 200 }, () => random.pick([200, 230, 240, 255]));
  const image = { data, width: 200, height: 200 };

  expect(darkenFaintPrint(image)).toBe(image);
});
