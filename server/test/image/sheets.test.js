import { describe, expect, test } from "vitest";
import { analyzePage } from "../../src/document/image/analyzePage.js";
import { removeFalseTables } from "../../src/document/image/removeFalseTables.js";
import { mapToUploadedPage } from "../../src/document/image/mapToUploadedPage.js";
import { findSheetOutlines } from "../../src/document/image/outline/findSheetOutlines.js";
import { removeTimestamps } from "../../src/document/image/screenshots.js";
import { stackSheets } from "../../src/document/image/stackSheets.js";
import { createImage, createJpeg, drawDenseText, drawRectangle, drawText } from "./drawing.js";

const DESK = drawRectangle(0, 0, 2000, 2000, "#543");
const LEFT_SHEET = drawRectangle(50, 40, 400, 520, "white");

describe("several sheets in a photo", () => {
  test("are each given an outline", async () => {
    const image = await createImage([DESK, LEFT_SHEET, drawRectangle(520, 50, 400, 520, "white")]);

    expect(findSheetOutlines(image)).toHaveLength(2);
  });

  test("are not cropped when one is only partly in view", async () => {
    const partialSheet = drawRectangle(850, 100, 150, 300, "white") + drawDenseText(880, 200, 4);

    expect(findSheetOutlines(await createImage([DESK, LEFT_SHEET, partialSheet]))).toEqual([]);
  });

  test("are not the halves of a folded sheet", async () => {
    const image = await createImage([
      drawRectangle(0, 0, 1000, 600, "#c4c4c4"),
      LEFT_SHEET,
      drawRectangle(450, 40, 400, 520, "#ddd")
    ]);

    expect(findSheetOutlines(image).length).toBeLessThan(2);
  });

  test("keep their own mappings to the photo when stacked", async () => {
    const drawSheet = (y) => drawRectangle(100, y, 1200, 850, "white") + drawText(300, y + 200, 9);
    const jpeg = await createJpeg([DESK, drawSheet(80), drawSheet(1050)]);
    const page = stackSheets([
      await analyzePage({ jpeg, sheetIndex: 0 }),
      await analyzePage({ jpeg, sheetIndex: 1 })
    ]);

    const tops = page.lines.map(({ box }) => mapToUploadedPage(page, box).y * 2000);

    expect(tops).toEqual([expect.closeTo(280, -1), expect.closeTo(1250, -1)]);
  });
});

describe("timestamps", () => {
  const createLine = (text, y, height) => ({ text, box: { x: 0, y, width: 200, height } });

  test.each([
    ["the status bar's clock", createLine("9:41", 40, 34), 1],
    ["a small time beside a message", createLine("既読 15:02", 560, 18), 1],
    ["no time in the type of the message", createLine("13:30", 560, 28), 2]
  ])("removal drops %s", (_, line, expectedLineCount) => {
    const page = { width: 924, height: 2000, lines: [createLine("避難訓練", 500, 35), line] };

    expect(removeTimestamps(page).lines).toHaveLength(expectedLineCount);
  });
});

test("a grid with text in only one cell is a frame, not a table", () => {
  const cells = [{ lines: [] }, { lines: [] }, { lines: [{ text: "お知らせ" }] }];

  expect(removeFalseTables({ lines: [], tables: [{ cells }] })).toEqual({
    lines: [{ text: "お知らせ" }],
    tables: []
  });
});
