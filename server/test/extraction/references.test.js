import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText, readTableRows } from "./pageFixtures.js";

describe("a request under a schedule", () => {
  const SCHEDULE = ["(1)草取り 6月9日(水)", "(2)写生会 6月10日(木)", "(3)誕生会 6月11日(金)"];

  test("belongs to the events that it names by number", () => {
    expect(readPlainRows(...SCHEDULE, "※(1)と(2)の日は、帽子を持たせてください。")).toEqual([
      "06-09 草取り [帽子]",
      "06-10 写生会 [帽子]",
      "06-11 誕生会"
    ]);
  });

  test("belongs to the event that it names in passing", () => {
    expect(readPlainRows(...SCHEDULE, "", "写生会の日は、画板を持たせてください。")).toEqual([
      "06-09 草取り",
      "06-10 写生会 [画板]",
      "06-11 誕生会"
    ]);
  });
});

test("gives the new title of a row that replaces one", () => {
  expect(readPlainRows("6月12日(土) 練習試合→校内練習")).toEqual(["06-12 校内練習"]);
});

test.each([
  "発表会を6/12(土)から6/19(土)13:30に変更します。",
  "発表会は6月12日(土)から6月19日(土)へ1週間ずらします。",
  "12日に予定していた発表会は、6月19日(土)に行います。",
  "発表会は、6月12日(土)ではなく6月19日(土)に行います。"
])("gives only the new date of %s", (text) => {
  expect(readPlainText(text).candidates).toMatchObject([{ date: "2027-06-19", title: "発表会" }]);
});

test("keeps an item's quantity in brackets", () => {
  expect(readPlainRows("6月9日(水) 調理実習", "持ち物:ふきん(2枚)、マスク(記名)")).toEqual([
    "06-09 調理実習 [ふきん(2枚),マスク]"
  ]);
});

test("joins a title that a cell breaks before its last word", () => {
  const rows = ["日|曜|行事", "8|火|朝会", "9|水|なわとび\n記録会"];

  expect(readTableRows("6月の予定", rows, [2, 2, 16])).toEqual([
    "06-08 朝会",
    "06-09 なわとび記録会"
  ]);
});

test("takes the dishes of a monthly cooking class for its events", () => {
  const rows = ["期日|献立", "6/12(土)|手打ちうどん", "7/10(土)|夏野菜の天ぷら"];

  expect(readTableRows("料理教室", rows, [8, 12])).toEqual([
    "06-12 手打ちうどん",
    "07-10 夏野菜の天ぷら"
  ]);
});

test("gives the time of 両日 only to the days that its heading names", () => {
  const schedule = ["6月9日(水) 誕生会", "6月14日(月)・15日(火) 夏用品の販売", "6月18日(金) 参観"];

  expect(readPlainRows(...schedule, "", "◇用品販売", "両日とも16時から玄関で行います。")).toEqual([
    "06-09 誕生会",
    "06-14 夏用品の販売 16:00",
    "06-15 夏用品の販売 16:00",
    "06-18 参観"
  ]);
});

test("gives an item for 両日 to the last two days, and not to the whole schedule", () => {
  const schedule = ["6月2日(水) 朝会", "6月9日(水) 陸上大会", "6月10日(木) 写生会"];

  expect(readPlainRows(...schedule, "両日ともお弁当をご用意ください。")).toEqual([
    "06-02 朝会",
    "06-09 陸上大会 [お弁当]",
    "06-10 写生会 [お弁当]"
  ]);
});

test("does not give いつも使っている things to every event", () => {
  const lines = [
    "■誕生会 6月2日(水)",
    "",
    "■歯科相談 6月9日(水)",
    "持ち物:いつも使っている歯ブラシ"
  ];

  expect(readPlainRows(...lines)[0]).toBe("06-02 誕生会");
});

test.each([
  ["調理実習", "【家庭科】", "9日は青菜をゆでます。エプロンを持たせてください。"],
  ["林間学校1日目", "【林間学校について】", "9日はエプロンを持たせてください。"]
])("gives the row %s the items under %s", (title, heading, sentence) => {
  expect(readPlainRows("6月の予定", `9日(水) ${title}`, heading, sentence)).toEqual([
    `06-09 ${title} [エプロン]`
  ]);
});

test("does not check a range whose days the schedule lists under other titles", () => {
  const rows = readPlainRows(
    "6月8日(火) 個人面談(1)",
    "6月9日(水) 個人面談(2)",
    "個人面談は6月8日(火)〜9日(水)に行います。"
  );

  expect(rows.filter((row) => !row.endsWith("?"))).toEqual([
    "06-08 個人面談(1)",
    "06-09 個人面談(2)"
  ]);
});
