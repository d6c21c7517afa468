import { describe, expect, test } from "vitest";
import { analyzeLayout } from "../../src/document/image/analyzePage.js";
import { invertDarkBands } from "../../src/document/image/normalize/invertDarkBands.js";
import { removeShadow } from "../../src/document/image/normalize/removeShadow.js";
import { listLines } from "../../src/document/image/pageLines.js";
import {
  createImage,
  drawParagraph,
  drawRectangle,
  drawSchedule,
  INK_THRESHOLD
} from "./drawing.js";

const drawFold = (path) => `<path d="${path}" stroke="black" stroke-width="3" opacity="0.45"/>`;
const drawFinger = (tipX) => `<ellipse cx="0" cy="300" rx="${tipX}" ry="60" fill="#8d5a3c"/>`;

async function analyzeShapes(shapes) {
  const image = removeShadow(await createImage(shapes));
  return analyzeLayout({ image, inkThreshold: INK_THRESHOLD });
}

function listUncertainRows({ tables: [{ cells }] }) {
  const uncertainCells = cells.filter(({ lines }) => lines.some((line) => line.isLayoutUncertain));
  return [...new Set(uncertainCells.map(({ rowIndex }) => rowIndex))];
}

describe("folds", () => {
  test.each([
    ["through a column", "M600 0V600"],
    ["through a row", "M0 232H1000"],
    ["along a rule", "M0 301H1000"]
  ])("a fold %s leaves the grid as printed", async (_, path) => {
    const { tables } = await analyzeShapes([drawSchedule(), drawFold(path)]);

    expect(tables).toMatchObject([{ rowCount: 8, columnCount: 2 }]);
  });

  test("two folds across a letter make no table, and cut no line", async () => {
    const layout = await analyzeShapes([
      drawParagraph(100, 100, 8, 28),
      drawFold("M504 0V600M0 280H1000")
    ]);

    expect([layout.tables.length, layout.lines.length]).toEqual([0, 8]);
  });
});

describe("a finger", () => {
  test("on the border merges no rows", async () => {
    const { tables } = await analyzeShapes([drawSchedule(), drawFinger(112)]);

    expect(tables).toMatchObject([{ rowCount: 8, columnCount: 2 }]);
  });

  test("makes the rows whose labels it hides uncertain", async () => {
    expect(listUncertainRows(await analyzeShapes([drawSchedule(), drawFinger(190)]))).toEqual([
      3, 4
    ]);
  });
});

test("a blank dark cell hides no rule", async () => {
  const image = await createImage([drawSchedule(), drawRectangle(200, 300, 700, 50, "black")]);
  invertDarkBands(image);

  const { tables } = analyzeLayout({ image, inkThreshold: INK_THRESHOLD });

  expect(tables).toMatchObject([{ rowCount: 8, columnCount: 2 }]);
});

describe("uncertain rows", () => {
  test("include two rows whose rule is missing", async () => {
    const layout = await analyzeShapes([drawSchedule(), drawRectangle(102, 296, 796, 8, "white")]);

    expect(listUncertainRows(layout)).toEqual([3]);
  });

  test("do not occur in an intact table", async () => {
    expect(listUncertainRows(await analyzeShapes([drawSchedule()]))).toEqual([]);
  });

  test("are all lines of a page that is still bent", async () => {
    const image = await createImage([drawParagraph(100, 100, 2, 10)]);

    const layout = analyzeLayout({ image, inkThreshold: INK_THRESHOLD, isBent: true });

    expect(listLines(layout).map((line) => line.isLayoutUncertain)).toEqual([true, true]);
  });
});
