import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildDocument } from "../../src/document/buildDocument.js";
import { extractSheet } from "../../src/extraction/extractSheet.js";
import {
  SCAN_DATE,
  createLine,
  createLines,
  createPage,
  createTable,
  readLines,
  readPages,
  readTexts,
  formatCandidates
} from "./pageFixtures.js";

describe("reading order", () => {
  test("reads two columns one after the other", () => {
    const left = createLines(["6月の予定", "9日(水) 朝会", "10日(木) 誕生会"]);
    const right = createLines(
      ["◆いもほりについて", "6/15(火)にいもほりを行います。長ぐつ、軍", "手を持たせてください。"],
      { x: 700 }
    );

    expect(readLines(left, right)).toEqual([
      "06-09 朝会",
      "06-10 誕生会",
      "06-15 いもほり [長ぐつ,軍手]"
    ]);
  });

  test("joins a date and a title that a tab stop separates", () => {
    expect(readLines(createLine("6月9日(水)"), createLine("遠足", { x: 450 }))).toEqual([
      "06-09 遠足"
    ]);
  });

  test("reads a table without vertical rules by its tab stops", () => {
    const dates = createLines(["6/6(日)", "6/20(日)", "7/17(土)"]);
    const titles = createLines(["公園清掃", "バザー", "夏祭り"], { x: 900 });

    expect(readLines(dates, titles)).toEqual(["06-06 公園清掃", "06-20 バザー", "07-17 夏祭り"]);
  });

  test("reads a number beside a column of weekdays as a day", () => {
    const days = createLines(["7", "8", "9", "10"]);
    const weekdays = createLines(["月", "火", "水", "木"], { x: 200 });

    expect(readLines(days, weekdays, createLine("朝会", { x: 300 }))).toEqual(["06-07 朝会"]);
  });

  test("gives a centered date both of the lines beside it", () => {
    const titles = createLines(["誕生会", "避難訓練"], { x: 400, y: 582 });

    expect(readLines(createLine("6月9日(水)"), titles)).toEqual(["06-09 誕生会", "06-09 避難訓練"]);
  });

  test("joins a date that wraps inside a sentence", () => {
    const candidates = readTexts(
      "かねてよりお伝えしておりましたとおり、来る6月1",
      "5日(火)に避難訓練を行います。"
    );

    expect(formatCandidates(candidates)).toEqual(["06-15 避難訓練"]);
  });

  test("takes a poster's title from its largest text", () => {
    const title = createLine("もちつき大会", { y: 300, size: 90 });

    expect(readLines(title, createLines(["6月12日(土)", "10:00から", "主催 自治会"]))).toEqual([
      "06-12 もちつき大会 10:00"
    ]);
  });
});

describe("sheet context", () => {
  test("carries the month to the back page", () => {
    const front = createPage([createLine("学年だより 7月号", { y: 100 })]);
    const back = createPage(createLines(["9日 遠足"]));

    expect(readPages([front, back])).toMatchObject([
      { date: "2027-07-09", source: { pageIndex: 1 } }
    ]);
  });

  test("reports the issue date", () => {
    const page = createPage([createLine("令和9年5月27日", { y: 60 })]);

    expect(
      extractSheet(buildDocument([page]), { scanDate: SCAN_DATE }).pages[0].issueDate
    ).toMatchObject({
      eraYear: 9,
      month: 5,
      day: 27
    });
  });

  test("ignores a barely legible issue date in another year", () => {
    const page = createPage([
      createLine("令和3年5月27日", { y: 60, confidence: 0.4 }),
      createLine("6月9日 遠足")
    ]);

    expect(readPages([page])[0].date).toBe("2027-06-09");
  });

  test("gives the line's text and box as the source", () => {
    expect(readTexts("6月9日 遠足")[0].source).toEqual({
      pageIndex: 0,
      text: "6月9日 遠足",
      boundingBox: {
        x: 0.0625,
        y: 0.3,
        width: expect.closeTo(0.105),
        height: expect.closeTo(0.012)
      }
    });
  });

  test("merges an event that a list and an article name differently", () => {
    const candidates = readTexts(
      "6月9日(水) 春の遠足",
      "◆遠足",
      "6月9日(水)は遠足です。水筒を持たせてください。"
    );

    expect(formatCandidates(candidates)).toEqual(["06-09 春の遠足 [水筒]"]);
  });
});

describe("recognition errors", () => {
  const readUnclear = (text) => readLines(createLine(text, { confidence: 0.4 }));

  test.each([
    ["6月9日(水) ブール開き", "06-09 プール開き"],
    ["6月9日(水) クツキング", "06-09 クッキング"],
    ["6月9日(水) おさんぼぽ", "06-09 おさんぽ"],
    ["6月9日(水) 韻足", "06-09 遠足"],
    ["6月9日(水) 身体別定", "06-09 身体測定"],
    ["6月l0日(本) 遠足", "06-10 遠足"],
    ["6@月9日(水) 遠足", "06-09 遠足"],
    ["文6月9日(水) 遠足", "06-09 遠足"],
    ["6月9日(水) Sp(●)rts大会", expect.stringContaining("06-09 Sports大会")]
  ])("repairs %s", (text, expected) => {
    expect(readUnclear(text)).toEqual([expected]);
  });

  test.each(["音読集会", "合奏練習", "歯科検査", "かるた会"])(
    "keeps the unlisted word %s",
    (title) => {
      expect(
        readPages([createPage([createLine(`6月9日(水) ${title}`, { confidence: 0.6 })])])[0].title
      ).toBe(title);
    }
  );

  test("flags an illegible title", () => {
    expect(readUnclear("6月9日(水) 仙体息目")).toEqual(["06-09 仙体息目 ?"]);
  });

  test("flags a day that it repaired from the weekday", () => {
    expect(readUnclear("6月23日(月) 遠足")).toEqual(["06-28 遠足 ?"]);
  });

  test("leaves a clearly printed wrong weekday to be flagged", () => {
    expect(readTexts("6月23日(月) 遠足")).toMatchObject([
      { date: "2027-06-23", warnings: ["weekdayMismatch"] }
    ]);
  });
});

test("returns titled entries with a valid confidence for any mixture of fragments", () => {
  const fragments =
    "6月 9日 31 1 12 / (水) 月 火 水 木 ( ) 〜 ・ 、 。 ※ : 時 遠足 水筒 持ち物 日時 予備日 までに を 行います 締切 〃 【 】 について".split(
      " "
    );
  const text = fc
    .array(fc.constantFrom(...fragments, " "), { maxLength: 9 })
    .map((parts) => parts.join(""));
  const cell = fc.oneof(
    text,
    fc.constantFrom("", "1", "2", "3", "月", "火", "水", "6月", "9日(水)", "行事")
  );
  const row = fc.array(cell, { minLength: 5, maxLength: 5 }).map((cells) => cells.join("|"));

  fc.assert(
    fc.property(fc.array(text), fc.array(row, { minLength: 2, maxLength: 6 }), (texts, rows) => {
      const page = createPage(createLines(texts, { y: 50 }), [createTable(rows, [4, 4, 4, 4, 4])]);
      const { entries } = extractSheet(buildDocument([page]), { scanDate: SCAN_DATE });

      return entries.every(
        ({ title, confidence }) => title !== "" && confidence >= 0 && confidence <= 1
      );
    }),
    { seed: 6, numRuns: 300 }
  );
});
