import { describe, expect, test } from "vitest";
import { buildCandidates } from "../../src/candidates/buildCandidates.js";
import { createEntry, createPrintedDate, createSheet } from "../support/printedSheets.js";

function buildFromEntries(...overrides) {
  return buildCandidates(createSheet(overrides.map(createEntry)), "2027-04-28");
}

test("sorts by date, with undated candidates last", () => {
  const candidates = buildFromEntries({ date: null }, { date: createPrintedDate(6, 1) }, {});

  expect(candidates.map(({ date }) => date)).toEqual(["2027-05-12", "2027-06-01", null]);
});

describe("repeats", () => {
  test("merge a table row with the prose about it", () => {
    const candidates = buildFromEntries(
      { title: "ＰＴＡ 総会", items: ["スリッパ"] },
      { title: "PTA総会", items: ["ｽﾘｯﾊﾟ", "名札"], startTime: "09:30", note: "体育館" }
    );

    expect(candidates).toMatchObject([
      { title: "ＰＴＡ 総会", items: ["スリッパ", "名札"], startTime: "09:30", note: "体育館" }
    ]);
  });

  test("with two start times keep the earlier, as uncertain", () => {
    const candidates = buildFromEntries({ startTime: "10:00" }, { startTime: "09:00" });

    expect(candidates).toMatchObject([{ startTime: "09:00", confidence: 0.6 }]);
  });

  test("keep the warning of either", () => {
    const candidates = buildFromEntries({}, { date: createPrintedDate(5, 12, { weekday: 1 }) });

    expect(candidates).toMatchObject([{ warnings: ["weekdayMismatch"] }]);
  });

  test("do not include the same title on another date", () => {
    expect(buildFromEntries({}, { date: createPrintedDate(5, 13) })).toHaveLength(2);
  });

  test("do not include the same title for another class", () => {
    expect(buildFromEntries({ audience: ["年中"] }, { audience: ["年長"] })).toHaveLength(2);
  });
});

describe("limits", () => {
  test("keep a title of 60 code points", () => {
    const title = "𠮷".repeat(60);

    expect(buildFromEntries({ title })).toMatchObject([{ title, note: null }]);
  });

  test("shorten a longer title and put all of it in the note", () => {
    const title = "𠮷".repeat(61);

    expect(buildFromEntries({ title })).toMatchObject([
      { title: `${"𠮷".repeat(59)}…`, note: title }
    ]);
  });

  test("shorten a long item and put all of it in the note", () => {
    const item = "あ".repeat(41);

    expect(buildFromEntries({ items: [item] })).toMatchObject([
      { items: [`${"あ".repeat(39)}…`], note: item }
    ]);
  });

  test("shorten a note to 500 code points", () => {
    expect(buildFromEntries({ note: "あ".repeat(501) })[0].note).toBe(`${"あ".repeat(499)}…`);
  });
});

test("drops blank and repeated items", () => {
  expect(buildFromEntries({ items: [" 水筒", "　", "水筒"] })[0].items).toEqual(["水筒"]);
});

test("gives a blank title a default, as uncertain", () => {
  expect(buildFromEntries({ title: " " })).toMatchObject([{ title: "予定", confidence: 0.6 }]);
});

test.each([
  ["has no start", null],
  ["is before the start", "13:00"]
])("drops an end time that %s", (_, startTime) => {
  expect(buildFromEntries({ startTime, endTime: "12:00" })[0].endTime).toBeNull();
});
