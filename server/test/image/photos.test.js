import { afterAll, beforeAll, expect, test } from "vitest";
import { countResults, summarizeCounts } from "../../bench/scoring.js";
import { getBundledDirectory, loadSheet } from "../../bench/sheets.js";
import { createOcrEngine } from "../../src/reading/createOcrEngine.js";

let engine;
beforeAll(async () => {
  engine = await createOcrEngine({ workerCount: 2 });
});
afterAll(() => engine.close());

async function readPhoto(name) {
  const { image, scanDate, events } = loadSheet(getBundledDirectory("photos"), name);
  const input = { type: "photos", pages: [{ jpeg: image }] };
  return { ...(await engine.readSheet(input, { scanDate })), events };
}

test.each([
  "table-bowed-more",
  "table-finger",
  "table-tablecloth",
  "notice-creased",
  "screenshot-dark-mail",
  "two-sheets"
])("holds the accuracy floor on %s", async (name) => {
  const { candidates, events } = await readPhoto(name);

  const summary = summarizeCounts([countResults(candidates, events)]);

  expect(summary.eventF1).toBeGreaterThanOrEqual(0.92);
  expect(summary.itemF1).toBeGreaterThanOrEqual(0.85);
  expect(summary.checkedErrorRate).toBe(0);
});

test("does not take a chat's timestamp for a start time", async () => {
  const { candidates } = await readPhoto("screenshot-dark-chat");

  expect(candidates.map(({ startTime }) => startTime)).toEqual([null, "13:30", null]);
});
