import { expect, test } from "vitest";
import { countResults, summarizeCounts } from "../../bench/scoring.js";
import { getBundledDirectory, loadSheets } from "../../bench/sheets.js";
import { parseTextDocument } from "../../src/document/text/parseTextDocument.js";
import { readDocument } from "./pageFixtures.js";

test("holds the accuracy floor on the announcements", () => {
  const sheetCounts = loadSheets(getBundledDirectory("texts")).map(({ text, scanDate, events }) =>
    countResults(readDocument(parseTextDocument(text), scanDate).candidates, events)
  );

  const summary = summarizeCounts(sheetCounts);

  expect(summary.eventF1).toBeGreaterThanOrEqual(0.95);
  expect(summary.itemF1).toBeGreaterThanOrEqual(0.9);
  expect(summary.offeredItemRecall).toBeGreaterThanOrEqual(0.95);
  expect(summary.checkedRecall).toBeGreaterThanOrEqual(0.8);
  expect(summary.checkedErrorRate).toBeLessThanOrEqual(0.02);
});
