import { describe, expect, test } from "vitest";
import { findLayout } from "../../src/document/image/layout/findLayout.js";
import {
  createImage,
  drawParagraph,
  drawPath,
  drawRectangle,
  drawText,
  getPixel,
  INK_THRESHOLD
} from "./drawing.js";

const FRAME = drawPath("M100 100H700V400H100z");
const COLUMN_RULE = drawPath("M300 100V400");
const ROW_RULES = drawPath("M100 200H700M100 300H700");
const TEXT_IN_SECOND_ROW = drawText(320, 240, 5);

async function findLayoutOf(shapes) {
  return findLayout({ image: await createImage(shapes), inkThreshold: INK_THRESHOLD });
}

const describeLines = (lines) => lines.map(({ left, top, right }) => [left, top, right]);
const describeCells = (table) =>
  table.cells.map((cell) => [cell.rowIndex, cell.columnIndex, cell.rowSpan, cell.columnSpan]);

describe("tables", () => {
  test("puts text into the cell that encloses it", async () => {
    const { tables } = await findLayoutOf([FRAME, COLUMN_RULE, ROW_RULES, TEXT_IN_SECOND_ROW]);

    expect(tables[0].cells.map(({ lines }) => lines.length)).toEqual([0, 0, 0, 1, 0, 0]);
  });

  test("gives a merged cell its span", async () => {
    const rowRules = drawPath("M300 200H700M100 300H700");

    const { tables } = await findLayoutOf([FRAME, COLUMN_RULE, rowRules, TEXT_IN_SECOND_ROW]);

    expect(describeCells(tables[0])).toEqual([
      [0, 0, 2, 1],
      [0, 1, 1, 1],
      [1, 1, 1, 1],
      [2, 0, 1, 1],
      [2, 1, 1, 1]
    ]);
  });

  test.each([
    ["dashed row rules", [FRAME, drawPath("M100 200H700M100 300H700", 'stroke-dasharray="6 4"')]],
    [
      "light gray row rules",
      [FRAME, drawRectangle(100, 200, 600, 1, "#ccc"), drawRectangle(100, 300, 600, 1, "#ccc")]
    ],
    ["a gap in a row rule", [FRAME, drawPath("M100 200H700M100 300H420M470 300H700")]],
    ["no rules at its sides", [drawPath("M100 100H700M100 400H700"), ROW_RULES]],
    ["a boxed label in the corner of a cell", [FRAME, ROW_RULES, drawPath("M300 345H450V300")]]
  ])("finds the grid of a table with %s", async (_, shapes) => {
    const { tables } = await findLayoutOf([...shapes, COLUMN_RULE, TEXT_IN_SECOND_ROW]);

    expect(tables).toMatchObject([{ rowCount: 3, columnCount: 2 }]);
  });

  test("keeps the cells of a table whose rules overshoot on two sides", async () => {
    const overshoots = drawPath("M300 40V100M700 200H780");

    const { tables } = await findLayoutOf([
      FRAME,
      COLUMN_RULE,
      ROW_RULES,
      overshoots,
      TEXT_IN_SECOND_ROW
    ]);

    expect(tables[0].cells.filter(({ lines }) => lines.length > 0)).toMatchObject([
      { left: 300, top: 200, right: 700, bottom: 300 }
    ]);
  });

  test("does not take a frame for a table", async () => {
    const layout = await findLayoutOf([FRAME, TEXT_IN_SECOND_ROW]);

    expect(layout).toMatchObject({ tables: [], lines: [{ left: 320, top: 240 }] });
  });
});

describe("lines", () => {
  test("ends a line at a column gutter", async () => {
    const { lines } = await findLayoutOf([drawText(100, 100, 10), drawText(430, 100, 10)]);

    expect(describeLines(lines)).toEqual([
      [100, 100, 376],
      [430, 100, 706]
    ]);
  });

  test("separates two lines that touch", async () => {
    const bridge = drawRectangle(111, 124, 3, 4, "black");

    const { lines } = await findLayoutOf([drawText(100, 100, 12), bridge, drawText(100, 128, 12)]);

    expect(lines).toHaveLength(2);
  });

  test("leaves an underline out of its line", async () => {
    const { lines } = await findLayoutOf([drawText(100, 100, 10), drawPath("M90 129H400")]);

    expect(lines).toMatchObject([{ left: 100, right: 376, bottom: 124 }]);
  });

  test("does not take a column of 1s for a dashed rule", async () => {
    const ones = Array.from(
      { length: 10 },
      (_, index) =>
        drawRectangle(90, 102 + index * 34, 3, 20, "black") + drawText(100, 100 + index * 34, 3)
    );

    const { lines } = await findLayoutOf(ones);

    expect(lines.map(({ left }) => left)).toEqual(Array(10).fill(90));
  });

  test("leaves the corners of a rounded frame out of its line", async () => {
    const frame = drawPath("M110 88H370a24 24 0 0 1 0 48H110a24 24 0 0 1 0 -48");

    const { lines } = await findLayoutOf([frame, drawText(104, 100, 10)]);

    expect(describeLines(lines)).toEqual([[104, 100, 380]]);
  });

  test("leaves the box around a word out of its line", async () => {
    const box = `<rect x="90" y="90" width="100" height="44" rx="12" fill="none" stroke="black" stroke-width="3"/>`;

    const { lines } = await findLayoutOf([box, drawText(100, 100, 3), drawText(100, 300, 9)]);

    expect(describeLines(lines)[0]).toEqual([100, 100, 180]);
  });

  test("keeps a line that the pieces of a picture reach", async () => {
    const pieces = [40, 80, 160].map((size, index) =>
      drawRectangle(390 + index * 50, 112 - size / 2, 44, size, "black")
    );

    const { lines } = await findLayoutOf([drawText(100, 100, 10), ...pieces]);

    expect(describeLines(lines)).toContainEqual([100, 100, 376]);
  });

  test("drops furigana", async () => {
    const { lines } = await findLayoutOf([
      drawText(100, 86, 4, { size: 12 }),
      drawParagraph(100, 100, 2, 10)
    ]);

    expect(lines.map(({ top }) => top)).toEqual([100, 148]);
  });

  test("keeps lines apart beside a picture", async () => {
    const picture = `<circle cx="120" cy="160" r="70"/>`;

    const { lines } = await findLayoutOf([picture, drawParagraph(200, 100, 3, 10)]);

    expect(describeLines(lines.filter(({ left }) => left >= 200))).toEqual([
      [200, 100, 476],
      [200, 148, 476],
      [200, 196, 476]
    ]);
  });
});

test("does not erase the bars of touching characters as a rule", async () => {
  const stems = Array.from({ length: 20 }, (_, index) => `M${100 + 8 * index} 300v24`).join("");
  const touchingText = drawPath(`M100 312h154${stems}`).replace('"2"', '"3"');

  const { image } = await findLayoutOf([drawParagraph(100, 100, 3, 20), touchingText]);

  expect(getPixel(image, 104, 312)).toBe(0);
});

test("drops a stroke that is too low to be a 1", async () => {
  const { lines } = await findLayoutOf([drawText(100, 100, 8), drawPath("M500 300v12")]);

  expect(lines).toHaveLength(1);
});

test("leaves the bar before a heading out of its line", async () => {
  const { lines } = await findLayoutOf([
    drawRectangle(100, 94, 10, 36, "black"),
    drawText(120, 100, 6)
  ]);

  expect(describeLines(lines)).toEqual([[120, 100, 284]]);
});

test("keeps apart two columns that are closer than two words", async () => {
  const { lines } = await findLayoutOf([
    drawParagraph(100, 100, 3, 12),
    drawParagraph(462, 100, 3, 12)
  ]);

  expect(lines.map(({ left }) => left)).toEqual([100, 462, 100, 462, 100, 462]);
});

test("does not move a table's rule toward a short stroke beside it", async () => {
  const stroke = drawPath("M288 200V300");
  const { tables } = await findLayoutOf([
    FRAME,
    COLUMN_RULE,
    ROW_RULES,
    stroke,
    TEXT_IN_SECOND_ROW
  ]);

  expect(tables[0].cells[0].right).toBe(300);
});
