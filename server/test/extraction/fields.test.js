import { expect, test } from "vitest";
import {
  createLine,
  createLines,
  readLines,
  readPlainRows,
  readTableRows
} from "./pageFixtures.js";

test("reads a table of labels as the fields of one event", () => {
  const rows = ["実施日|6月6日(日) 午前8時30分開始", "予備日|6月13日(日)", "場所|集会所"];

  expect(readTableRows("資源回収のお知らせ", rows, [5, 20])).toEqual([
    "06-06 資源回収 08:30",
    "06-13 資源回収(予備日)"
  ]);
});

test("joins a poster's title that is broken before the kind of event", () => {
  const title = [
    createLine("夏の星空", { y: 100, size: 80 }),
    createLine("観察会", { y: 200, size: 80 })
  ];

  expect(readLines(title, createLines(["日時 6月9日(水)", "場所 校庭", "対象 小学生"]))).toEqual([
    "06-09 夏の星空観察会"
  ]);
});

test("gives a deadline the amount of the fee field that it names", () => {
  expect(
    readPlainRows(
      "遠足のお知らせ",
      "日時 6月9日(水)",
      "参加費 500円",
      "申込書に参加費を添えて、6月1日(火)までに提出してください。"
    )[0]
  ).toMatch(/^06-01 .*\[申込書,500円\]$/);
});

test("takes a mail's timestamp for its issue date", () => {
  expect(readPlainRows("2027年5月27日 15:05", "明日は遠足です。")).toEqual(["05-28 遠足"]);
});

test("attaches a paragraph whose heading is in tortoise shell brackets", () => {
  expect(
    readPlainRows("6/9(水) 保育参観", "6/10(木) 誕生会", "", "〔保育参観〕はさみをお持ちください。")
  ).toEqual(["06-09 保育参観 [はさみ]", "06-10 誕生会"]);
});

test.each([
  ["a check box that was read as ロ", "ロスポーツタオル", "[スポーツタオル]"],
  ["a word that starts with ロ", "ロープ", "[ロープ]"],
  ["a short word that starts with ロ and that the dictionary lacks", "ロコモ手帳", "[ロコモ手帳]"],
  ["a bracket that was read as 〈", "水筒〈お茶を入れます)", "[水筒]"]
])("reads the item in %s", (_name, text, expected) => {
  const lines = createLines(["6月9日(水) 遠足", `持ち物: ${text}`], { confidence: 0.9 });

  expect(readLines(lines)[0]).toContain(expected);
});

test("repairs a misread 帽 and a spurious 和 in items", () => {
  const lines = createLines(["6月9日(水) 遠足", "持ち物:ニット幅、たこ和糸"], { confidence: 0.6 });

  expect(readLines(lines)[0]).toContain("[ニット帽,たこ糸]");
});
