import { expect, test } from "vitest";
import { readTableRows } from "./pageFixtures.js";

test("joins a title and its ending under one bullet of a cell", () => {
  const rows = ["日|曜|行事", "8|火|朝会", "9|水|○おそうじ\n大作戦"];

  expect(readTableRows("6月の予定", rows, [2, 2, 16])).toContain("06-09 おそうじ大作戦");
});

test.each([
  ["マラソン\n記録会", "06-09 マラソン記録会"],
  ["クラブ\n活動", "06-09 クラブ活動"],
  ["持久走\n試走", "06-09 持久走試走"],
  ["音楽会\nリハーサル", "06-09 音楽会リハーサル"],
  ["ドッジボール\n大会13:30〜", "06-09 ドッジボール大会 13:30"],
  ["保護者による\n読み聞かせ", "06-09 保護者による読み聞かせ"]
])("joins the lines of %j in a cell", (cell, expected) => {
  const rows = ["日|曜|行事", "8|火|朝会", `9|水|${cell}`];

  expect(readTableRows("6月の予定", rows, [2, 2, 16])).toEqual(["06-08 朝会", expected]);
});

test.each([
  ["歯科検診\n父母会", ["06-09 歯科検診", "06-09 父母会"]],
  ["★遠足\n歯科検診", ["06-09 遠足", "06-09 歯科検診"]]
])("keeps the two events of the cell %j apart", (cell, expected) => {
  const rows = ["日|曜|行事", "8|火|朝会", `9|水|${cell}`];

  expect(readTableRows("6月の予定", rows, [2, 2, 16])).toEqual(["06-08 朝会", ...expected]);
});
