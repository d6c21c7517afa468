import { expect, test } from "vitest";
import { createSourceLocator } from "../../src/provider/createSourceLocator.js";
import { createEntry, createPrintedDate } from "../support/printedSheets.js";

const MODEL_SOURCE = { pageIndex: 0, text: "5/12 遠足", boundingBox: null };

/** Locates 5/12 `title` among lines given as `[text, x, y]`, each 0.125 wide and 1/32 high. */
function locateSource(lines, title = "遠足") {
  const createLine = ([text, x, y]) => ({
    text,
    boundingBox: { x, y, width: 0.125, height: 1 / 32 }
  });
  const document = { pages: [{ pageIndex: 0, lines: lines.map(createLine) }] };
  const entry = createEntry({ date: createPrintedDate(5, 12), title, source: MODEL_SOURCE });
  return createSourceLocator(document)(entry);
}

test("a title that is printed twice gets the box of its own day's row", () => {
  const source = locateSource([
    ["11", 0, 0.46],
    ["遠足", 0.25, 0.46],
    ["12", 0, 0.5],
    ["遠足", 0.25, 0.5]
  ]);

  expect(source).toEqual({
    pageIndex: 0,
    text: "12 遠足",
    boundingBox: { x: 0, y: 0.5, width: 0.375, height: 1 / 32 }
  });
});

test("a title is found although OCR misread a character", () => {
  expect(locateSource([["引き渡し訓諌", 0, 0]], "引き渡し訓練").text).toBe("引き渡し訓諌");
});

test("a title that is not printed gets the line of its date", () => {
  const lines = [
    ["12月は休みです", 0, 0],
    ["５月１２日までに出してください", 0, 0.5]
  ];

  expect(locateSource(lines, "申込書の提出").text).toBe("５月１２日までに出してください");
});

test("a title on several lines, none near its date, gets no box", () => {
  const lines = [
    ["遠足", 0, 0],
    ["遠足", 0, 0.5]
  ];

  expect(locateSource(lines)).toEqual(MODEL_SOURCE);
});
