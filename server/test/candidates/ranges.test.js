import { expect, test } from "vitest";
import { buildCandidates } from "../../src/candidates/buildCandidates.js";
import { createEntry, createPrintedDate, createSheet } from "../support/printedSheets.js";

function expandRange(start, end, { scanDate = "2027-06-01", note = null } = {}) {
  const [date, endDate] = [start, end].map((parts) => createPrintedDate(...parts));
  return buildCandidates(createSheet([createEntry({ date, endDate, note })]), scanDate);
}

test.each([
  ["gives one candidate a day", [7, 22], [7, 24], ["2027-07-22", "2027-07-23", "2027-07-24"]],
  ["gives the end the start's month", [6, 14], [null, 15], ["2027-06-14", "2027-06-15"]],
  ["moves a smaller end day to the next month", [6, 30], [null, 1], ["2027-06-30", "2027-07-01"]],
  ["gives the start the end's month", [null, 8], [9, 9], ["2027-09-08", "2027-09-09"]],
  ["moves a larger start day back a month", [null, 31], [1, 1], ["2027-12-31", "2028-01-01"]],
  ["crosses the year", [12, 31], [1, 1], ["2027-12-31", "2028-01-01"]],
  ["keeps its days across a clock change", [11, 7], [11, 8], ["2027-11-07", "2027-11-08"]]
])("a range %s", (_, start, end, expected) => {
  expect(expandRange(start, end).map(({ date }) => date)).toEqual(expected);
});

test("a range of 7 days is complete", () => {
  const candidates = expandRange([6, 7], [6, 13]);

  expect(candidates.map(({ warnings }) => warnings)).toEqual(Array(7).fill([]));
});

test("a range of 8 days gives 7, each with a warning and the full range", () => {
  const candidates = expandRange([6, 7], [6, 14], { note: "雨天中止" });

  const expected = { warnings: ["rangeTruncated"], note: "期間：6月7日〜6月14日\n雨天中止" };
  expect(candidates).toMatchObject(Array(7).fill(expected));
});

test("a wrong weekday on the end marks every day", () => {
  const candidates = expandRange([6, 14, { weekday: 1 }], [6, 15, { weekday: 5 }]);

  expect(candidates).toMatchObject(Array(2).fill({ warnings: ["weekdayMismatch"] }));
});

test("only the days before the scan date are past", () => {
  const candidates = expandRange([6, 14], [6, 15], { scanDate: "2027-06-15" });

  expect(candidates.map(({ warnings }) => warnings)).toEqual([["pastDate"], []]);
});

test.each([
  ["before the start", [6, 10]],
  ["that is impossible", [6, 31]]
])("an end %s gives only the first day, as uncertain", (_, end) => {
  expect(expandRange([6, 14], end)).toMatchObject([{ date: "2027-06-14", confidence: 0.6 }]);
});

test.each([
  ["修学旅行", ["07:00", null]],
  ["個人面談", ["07:00", "07:00"]]
])("gives the days of %s the start times %j", (title, expected) => {
  const [date, endDate] = [createPrintedDate(6, 14), createPrintedDate(6, 15)];
  const sheet = createSheet([createEntry({ date, endDate, title, startTime: "07:00" })]);

  expect(buildCandidates(sheet, "2027-06-01").map(({ startTime }) => startTime)).toEqual(expected);
});
