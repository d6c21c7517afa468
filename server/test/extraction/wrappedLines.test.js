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
