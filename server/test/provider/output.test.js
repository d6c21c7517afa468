import { describe, expect, test } from "vitest";
import { createMessageReply } from "../../dev/fakeProvider.js";
import { parseCompactDate } from "../../src/provider/compactDate.js";
import { postRead } from "../support/client.js";
import { BLANK_PAGE, OUTING_SHEET } from "../support/images.js";
import { createPrintedDate } from "../support/printedSheets.js";
import { createOutputEntry } from "../support/providerOutput.js";
import { startProviderServer } from "../support/testServer.js";

const OUTING = createOutputEntry();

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
    {
      ...OUTING,
      ...details,
      page: 2,
      otherTitles: ["春の遠足"],
      otherItems: ["帽子"],
      start: "09:30",
      end: "12:00",
      dismissal: "13:30",
      cancelled: true
    }
  ]);

  expect(candidates).toEqual([
    {
      ...details,
      date: "2027-05-12",
      title: "遠足",
      confidence: 0.9,
      startTime: "09:30",
      endTime: "12:00",
      dismissalTime: "13:30",
      titleSuggestions: ["春の遠足"],
      itemSuggestions: ["帽子"],
      warnings: ["cancelled"],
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

test("maps the sheet's title and other dates", async () => {
  const output = { title: "5月の予定", pages: [{ otherDates: ["6/14", "未定"] }], entries: [] };
  const server = await startProviderServer([createMessageReply(output)]);

  const { body } = await postRead(server, { text: "5月の予定\n6月14日ごろに決まります" });

  expect(body).toMatchObject({
    title: "5月の予定",
    otherDates: [{ date: "2027-06-14", source: { text: "6月14日ごろに決まります" } }]
  });
});

test("an entry's box is that of its line on the page", async () => {
  const server = await startProviderServer([createMessageReply({ pages: [], entries: [OUTING] })]);

  const { body } = await postRead(server, { pages: [OUTING_SHEET] });

  const { x, y, width, height } = body.candidates[0].source.boundingBox;
  expect(y + height / 2).toBeCloseTo(0.122, 2);
  expect(x + width).toBeLessThan(0.8);
});

describe("a bad entry", () => {
  test("that skips its items is kept for the parent to check", async () => {
    const candidates = await readOutput([{ ...OUTING, items: undefined }]);

    expect(candidates).toMatchObject([{ title: "遠足", confidence: 0.6 }]);
  });

  test("with no content does not discard the others", async () => {
    const candidates = await readOutput([null, "text", { page: 1 }, OUTING]);

    expect(candidates).toMatchObject([{ title: "遠足", confidence: 0.9 }]);
  });

  test.each([
    [{ start: "25:00" }, { date: "2027-05-12", startTime: null, confidence: 0.6 }],
    [
      { title: " ", items: ["水筒"] },
      { title: "予定", items: ["水筒"], confidence: 0.6 }
    ],
    [{ confidence: 92 }, { date: "2027-05-12", confidence: 0 }],
    [{ page: 9 }, { source: { pageIndex: 1 }, confidence: 0.6 }],
    [{ dates: ["5/12~later"] }, { date: "2027-05-12", confidence: 0.6 }],
    [{ dates: ["May 12"] }, { date: null, source: { text: "May 12 遠足" } }]
  ])("with %j is kept for the parent to check", async (fields, expected) => {
    expect(await readOutput([{ ...OUTING, ...fields }])).toMatchObject([expected]);
  });
});
