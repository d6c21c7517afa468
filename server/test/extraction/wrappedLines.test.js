import { expect, test } from "vitest";
import {
  createLines,
  createPage,
  createTable,
  formatCandidates,
  readPages,
  readTextRows
} from "./pageFixtures.js";

test.each([
  [["参観は6月9日", "(水)に行います。"], "06-09 参観"],
  [["参観は6月9", "日(水)に行います。"], "06-09 参観"],
  [["図書室の本の返却は", "6月11日(金)までです。"], "06-11 図書室の本の返却 [図書室の本]"],
  [["入園説明会を", "6月9日(水)10時からホールで", "開きます。"], "06-09 入園説明会 10:00"],
  [["●作品展", "は、6月9日(水)に行います。"], "06-09 作品展"]
])("joins the lines of the sentence %j in a narrow column", (lines, expected) => {
  expect(readTextRows(...lines)).toEqual([expected]);
});

test("keeps a heading apart from a line that starts with が", () => {
  expect(readTextRows("●お楽しみ会", "がんばった記念に、6月9日(水)に開きます。")).toEqual([
    "06-09 お楽しみ会"
  ]);
});

test("joins the lines of a cell whose name the page prints whole", () => {
  const table = createTable(["日|曜|行事", "8|火|朝会", "9|水|水でっぽう\nバトル"], [2, 2, 16]);
  const lines = createLines(["6月の予定", "水でっぽうバトル"], { y: 100 });

  expect(formatCandidates(readPages([createPage(lines, [table])]))).toContain(
    "06-09 水でっぽうバトル"
  );
});

test("joins the end of a range on the next line", () => {
  expect(readTextRows("6月9日(水) 修学旅行", "(〜10日)")).toEqual([
    "06-09 修学旅行",
    "06-10 修学旅行"
  ]);
});

test.each([
  [["持ち物:水筒、ぞうきん2", "枚"], "[水筒,ぞうきん2枚]"],
  [["持ち物:水筒、おし", "ぼり"], "[水筒,おしぼり]"],
  [["持ち物:水筒、帽", "子"], "[水筒,帽子]"],
  [["持ち物:書き初め用", "紙、新聞紙"], "[書き初め用紙,新聞紙]"]
])("joins the item that the lines %j split", (lines, items) => {
  expect(readTextRows("6月9日(水) 体験会", ...lines)).toEqual([`06-09 体験会 ${items}`]);
});

test("joins a listed title that a line break splits", () => {
  expect(readTextRows("6月9日(水) 避難", "訓練")).toEqual(["06-09 避難訓練"]);
});

test("joins a day that a line break splits after its first digit", () => {
  expect(readTextRows("6月号", "○口座振替依頼書は1", "6日(水)が締切です。")).toEqual([
    "06-16 口座振替依頼書の提出 [口座振替依頼書]"
  ]);
});

test("joins a sentence that starts in a field", () => {
  const lines = ["その他 班長の方は、6月9日(水)に地区の集会", "所で事前説明会を行います。"];

  expect(readTextRows(...lines)).toEqual(["06-09 事前説明会"]);
});

test.each([
  [["調査票は6月9日(水)までにお願いし", "ます。"], "06-09 調査票の提出 [調査票]"],
  [["6月9日(水)に1年生を迎え", "る会を行います。"], "06-09 1年生を迎える会"]
])("joins the verb that the lines %j split", (lines, expected) => {
  expect(readTextRows(...lines)).toEqual([expected]);
});
