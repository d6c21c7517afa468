import { describe, expect, test } from "vitest";
import { createMessageReply } from "../../dev/fakeProvider.js";
import { parseCompactDate } from "../../src/provider/compactDate.js";
import { postRead } from "../support/client.js";
import { BLANK_PAGE } from "../support/images.js";
import { createPrintedDate } from "../support/printedSheets.js";
import { startProviderServer } from "../support/testServer.js";

const OUTING = { page: 1, dates: ["5/12水"], title: "遠足", confidence: 0.9 };

async function readOutput(entries, pages = []) {
  const server = await startProviderServer([createMessageReply({ pages, entries })]);
  const { body } = await postRead(server, { pages: [BLANK_PAGE, BLANK_PAGE] });
  return body.candidates;
}

test.each([
  ["6/9", createPrintedDate(6, 9)],
  ["6/6日", createPrintedDate(6, 6, { weekday: 0 })],
  ["14月", createPrintedDate(null, 14, { weekday: 1 })],
  ["2027/06/09", createPrintedDate(6, 9, { year: 2027 })],
  ["Ｒ９／６／９（水）", createPrintedDate(6, 9, { eraYear: 9, weekday: 3 })],
  ["13/1", null],
  ["7月中旬", null]
])("parses the compact date %s", (text, expected) => {
  expect(parseCompactDate(text)).toEqual(expected);
});

test("maps every field of an entry", async () => {
  const details = { items: ["水筒"], note: "雨天中止", kind: "deadline", audience: ["年中"] };

  const candidates = await readOutput([
    { ...OUTING, ...details, page: 2, start: "09:30", end: "12:00" }
  ]);

  expect(candidates).toEqual([
    {
      ...details,
      date: "2027-05-12",
      title: "遠足",
      confidence: 0.9,
      startTime: "09:30",
      endTime: "12:00",
      warnings: [],
      source: { pageIndex: 1, text: "5/12水 遠足", boundingBox: null }
    }
  ]);
});

test("a sheet without events gives no candidates", async () => {
  expect(await readOutput([])).toEqual([]);
});

test.each([
  ["a list and a range", ["6/2", "6/14~15"], {}, ["2027-06-02", "2027-06-14", "2027-06-15"]],
  ["no date", [], {}, [null]],
  ["an annual plan", ["3/3"], { schoolYear: "R9" }, ["2028-03-03"]],
  ["an issue date", ["6/9"], { issueDate: "R8/5/31" }, ["2026-06-09"]]
])("the shared steps resolve %s", async (_, dates, page, expected) => {
  const candidates = await readOutput([{ ...OUTING, dates }], [page]);

  expect(candidates.map(({ date }) => date)).toEqual(expected);
});

describe("a bad entry", () => {
  test("without a title does not discard the others", async () => {
    const candidates = await readOutput([null, "text", { ...OUTING, title: " " }, OUTING]);

    expect(candidates).toMatchObject([{ title: "遠足", confidence: 0.9 }]);
  });

  test.each([
    [{ start: "25:00" }, { date: "2027-05-12", startTime: null, confidence: 0.6 }],
    [{ confidence: 92 }, { date: "2027-05-12", confidence: 0 }],
    [{ page: 9 }, { source: { pageIndex: 1 }, confidence: 0.6 }],
    [{ dates: ["5/12~later"] }, { date: "2027-05-12", confidence: 0.6 }],
    [{ dates: ["May 12"] }, { date: null, source: { text: "May 12 遠足" } }]
  ])("with %j is kept for the parent to check", async (fields, expected) => {
    expect(await readOutput([{ ...OUTING, ...fields }])).toMatchObject([expected]);
  });
});
