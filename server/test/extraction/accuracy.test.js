import { expect, test } from "vitest";
import { countResults, summarizeCounts } from "../../bench/scoring.js";
import { getBundledDirectory, loadSheets, loadTrainingSheets } from "../../bench/sheets.js";
import { parseTextDocument } from "../../src/document/text/parseTextDocument.js";
import { readDocument } from "./pageFixtures.js";

function scoreSheets(sheets) {
  return summarizeCounts(
    sheets.map(({ text, scanDate, events }) =>
      countResults(readDocument(parseTextDocument(text), scanDate).candidates, events)
    )
  );
}

test("holds the accuracy floor on the announcements", () => {
  const summary = scoreSheets(loadSheets(getBundledDirectory("texts")));

  expect(summary.eventF1).toBeGreaterThanOrEqual(0.95);
  expect(summary.itemF1).toBeGreaterThanOrEqual(0.9);
  expect(summary.offeredItemRecall).toBeGreaterThanOrEqual(0.95);
  expect(summary.checkedRecall).toBeGreaterThanOrEqual(0.8);
  expect(summary.checkedErrorRate).toBeLessThanOrEqual(0.02);
});

test("holds the accuracy floor on the training announcements", { timeout: 60_000 }, () => {
  const summary = scoreSheets(loadTrainingSheets());

  expect(summary.eventF1).toBeGreaterThanOrEqual(0.92);
  expect(summary.itemF1).toBeGreaterThanOrEqual(0.82);
  expect(summary.checkedRecall).toBeGreaterThanOrEqual(0.8);
  expect(summary.checkedErrorRate).toBeLessThanOrEqual(0.03);
});
