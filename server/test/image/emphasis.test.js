import { describe, expect, test } from "vitest";
import { analyzePage } from "../../src/document/image/analyzePage.js";
import { removeEmphasis } from "../../src/document/image/emphasis/removeEmphasis.js";
import { matchLine } from "../../src/document/image/recognize/recognizeLine.js";
import {
  createImage,
  createJpeg,
  drawParagraph,
  drawPath,
  drawRectangle,
  drawText,
  findInk,
  getPixel,
  INK_THRESHOLD
} from "./drawing.js";
import { printText } from "./printing.js";

describe("emphasized text", () => {
  /** Reads the first line of a page that has `shapes` above its body text. */
  async function readFirstLine(shapes) {
    const jpeg = await createJpeg([...shapes, drawParagraph(100, 300, 10, 30)]);
    const { lines } = await analyzePage({ jpeg, quarterTurnCount: 0, sheetIndex: 0 });
    return matchLine(lines[0].parts).text;
  }

  test.each([
    ["a straight underline", "M98 126h170"],
    ["a wavy underline", `M98 127q3 -4 6 0${"t6 0".repeat(27)}`],
    ["a box", "M99 98h167v28h-167z"]
  ])("is read when it touches %s", async (_, path) => {
    const text = await printText("上着と三角巾", 100, 100);

    expect(await readFirstLine([text, drawPath(path)])).toBe("上着と三角巾");
  });

  test("is read when its underline is too short to be a rule", async () => {
    const text = await printText("雨天中止です", 100, 100);

    expect(await readFirstLine([text, drawPath("M98 126h114")])).toBe("雨天中止です");
  });

  test("is read when it is white on a strip inside its line", async () => {
    const shapes = [
      await printText("下校は", 100, 100),
      drawRectangle(186, 97, 114, 32, "black"),
      await printText("給食終了", 188, 100, { color: "white" }),
      await printText("後です", 304, 100)
    ];

    expect(await readFirstLine(shapes)).toBe("下校は給食終了後です");
  });
});

test("the long base of a heading's character is not an underline", async () => {
  const strokes = drawPath("M110 130h50M100 140h72");
  const image = await createImage([
    strokes,
    drawText(180, 80, 2, { size: 72 }),
    drawParagraph(100, 300, 4, 20)
  ]);

  removeEmphasis(image, INK_THRESHOLD, findInk(image));

  expect(getPixel(image, 130, 140)).toBe(0);
});
