import { addDays, differenceInCalendarDays, format, parseISO } from "date-fns";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildCandidates } from "../../src/candidates/buildCandidates.js";
import { createEntry, createPrintedDate, createSheet } from "../support/printedSheets.js";

function resolveCandidate(date, scanDate, page = {}) {
  return buildCandidates(createSheet([createEntry({ date })], [page]), scanDate)[0];
}

describe("a date without a year", () => {
  test.each([
    ["keeps the year for April scanned in March", 4, 8, "2027-03-10", "2027-04-08", []],
    ["takes the next year for January scanned in December", 1, 8, "2026-12-10", "2027-01-08", []],
    ["is not past on the scan date", 5, 12, "2027-05-12", "2027-05-12", []],
    ["is past exactly 60 days before the scan", 4, 1, "2027-05-31", "2027-04-01", ["pastDate"]],
    ["takes the next year 61 days before the scan", 7, 1, "2026-08-31", "2027-07-01", []],
    ["is certain 305 days ahead", 11, 2, "2027-01-01", "2027-11-02", []],
    ["is uncertain 306 days ahead", 11, 3, "2027-01-01", "2027-11-03", ["uncertainYear"]],
    ["finds a leap day in the next year", 2, 29, "2027-12-10", "2028-02-29", []],
    ["is null for a leap day in a common year", 2, 29, "2027-02-01", null, []],
    ["is null when impossible", 2, 30, "2027-02-01", null, []]
  ])("%s", (_, month, day, scanDate, date, warnings) => {
    const candidate = resolveCandidate(createPrintedDate(month, day), scanDate);

    expect(candidate).toMatchObject({ date, warnings });
  });

  test("resolves to itself whenever it is within 300 days after the scan", () => {
    const offsets = [fc.integer({ min: 0, max: 3000 }), fc.integer({ min: 0, max: 300 })];
    const property = fc.property(...offsets, (scanOffset, eventOffset) => {
      const scanDay = addDays(new Date(2026, 0, 1), scanOffset);
      const day = addDays(scanDay, eventOffset);
      const printed = createPrintedDate(day.getMonth() + 1, day.getDate(), {
        weekday: day.getDay()
      });

      const { date, warnings } = resolveCandidate(printed, format(scanDay, "yyyy-MM-dd"));

      expect(differenceInCalendarDays(parseISO(date), scanDay)).toBe(eventOffset);
      expect(warnings).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe("a printed year", () => {
  test.each([
    [{ year: 2029 }, "2029-06-09"],
    [{ eraYear: 9 }, "2027-06-09"],
    [{ eraYear: 1 }, "2019-06-09"]
  ])("%o wins over an annual plan's school year", (year, expected) => {
    const date = createPrintedDate(6, 9, year);

    expect(resolveCandidate(date, "2027-04-01", { annualPlanSchoolYear: 2030 }).date).toBe(
      expected
    );
  });
});

describe("an annual plan", () => {
  test.each([
    [4, "2027-04-20"],
    [12, "2027-12-20"],
    [1, "2028-01-20"],
    [3, "2028-03-20"]
  ])("resolves month %i to its school year without a warning", (month, date) => {
    const page = { annualPlanSchoolYear: 2027 };

    const candidate = resolveCandidate(createPrintedDate(month, 20), "2027-04-08", page);

    expect(candidate).toMatchObject({ date, warnings: [] });
  });
});

describe("an issue date", () => {
  const issueDate = createPrintedDate(5, 31, { eraYear: 9 });

  test("keeps an old sheet's dates in the past", () => {
    const candidate = resolveCandidate(createPrintedDate(6, 9), "2027-11-01", { issueDate });

    expect(candidate).toMatchObject({ date: "2027-06-09", warnings: ["pastDate"] });
  });

  test("is ignored without a year", () => {
    const page = { issueDate: createPrintedDate(5, 31) };

    expect(resolveCandidate(createPrintedDate(6, 9), "2027-11-01", page).date).toBe("2028-06-09");
  });

  test("also applies to the back page", () => {
    const entry = createEntry({ date: createPrintedDate(6, 9), source: { pageIndex: 1 } });

    const [candidate] = buildCandidates(createSheet([entry], [{ issueDate }, {}]), "2027-11-01");

    expect(candidate.date).toBe("2027-06-09");
  });
});

describe("a weekday", () => {
  test("that disagrees gives a warning and does not move the date", () => {
    const candidate = resolveCandidate(createPrintedDate(5, 20, { weekday: 5 }), "2027-04-28");

    expect(candidate).toMatchObject({ date: "2027-05-20", warnings: ["weekdayMismatch"] });
  });

  test("of Sunday is checked too", () => {
    const candidate = resolveCandidate(createPrintedDate(5, 20, { weekday: 0 }), "2027-04-28");

    expect(candidate.warnings).toEqual(["weekdayMismatch"]);
  });
});

describe("a date without a month", () => {
  test.each([
    ["takes the month that fits the weekday", 14, 1, "2027-05-28", "2027-06-14", 0.9],
    ["stays in this month when the weekday fits a past day", 7, 1, "2027-06-20", "2027-06-07", 0.9],
    ["crosses the year", 11, 2, "2027-12-24", "2028-01-11", 0.9],
    ["is uncertain when two months fit", 3, 3, "2027-02-26", "2027-03-03", 0.6],
    ["is uncertain without a weekday", 14, null, "2027-05-28", "2027-06-14", 0.6],
    ["skips a month that lacks the day", 31, 6, "2027-06-20", "2027-07-31", 0.9]
  ])("%s", (_, day, weekday, scanDate, date, confidence) => {
    const candidate = resolveCandidate(createPrintedDate(null, day, { weekday }), scanDate);

    expect(candidate).toMatchObject({ date, confidence });
  });
});
