import { expect, test } from "vitest";
import { readTableRows } from "./pageFixtures.js";

test("reads items under a header that is not listed", () => {
  const rows = ["日|曜|行事|必要な物", "8|火|朝会|", "9|水|遠足|水筒、帽子"];

  expect(readTableRows("6月の予定", rows, [2, 2, 8, 8])).toContain("06-09 遠足 [水筒,帽子]");
});

test("reads the title under 内容 when the cell under 行事 is empty", () => {
  const rows = ["日|曜|行事|内容", "8|火||朝会", "9|水||遠足"];

  expect(readTableRows("6月の予定", rows, [2, 2, 8, 8])).toContain("06-09 遠足");
});

test("reads the dishes of a course that has two sessions in one week", () => {
  const rows = ["日|メニュー", "6/2(水)|カレー", "6/5(土)|サラダうどん", "6/16(水)|手打ちそば"];

  expect(readTableRows("料理教室", rows, [10, 10])).toHaveLength(3);
});
