import { expect, test } from "vitest";
import { createLine, createLines, readLines } from "./pageFixtures.js";

test("keeps a lone date with its own box when the box beside it has a field on that row", () => {
  const left = createLines(["◆粘土教室", "6月8日(火)", "持ち物:エプロン"]);
  const right = createLines(["◆将棋大会", "初めての人も歓迎", "日時:6月19日(土)"], { x: 450 });

  expect(readLines(left, right)).toContain("06-08 粘土教室 [エプロン]");
});

test("reads numbered labels across the tab stop before their values", () => {
  const rows = [
    ["1. 制服採寸", "6月8日(火)"],
    ["2. 入園説明会", "6月19日(土)"]
  ].flatMap(([label, value], index) => [
    createLine(label, { y: 600 + index * 80 }),
    createLine(value, { x: 400, y: 600 + index * 80 })
  ]);

  expect(readLines(rows)).toEqual(["06-08 制服採寸", "06-19 入園説明会"]);
});

test("keeps a heading above the right column out of the left column", () => {
  const lead = createLine("梅雨の晴れ間に、子どもたちは毎日元気に園庭を走り回っています。", {
    y: 400
  });
  const left = createLines(["7月の予定", "1日 七夕会", "2日 誕生会"]);
  const right = createLines(["6月の予定", "8日 朝会", "9日 遠足"], { x: 500, y: 564 });

  expect(readLines(lead, left, right)).toEqual([
    "06-08 朝会",
    "06-09 遠足",
    "07-01 七夕会",
    "07-02 誕生会"
  ]);
});

test("does not let a picture separate a heading from its date", () => {
  const picture = createLine("ぁぁ", { x: 900, y: 520, size: 100, confidence: 0.6 });
  const lines = [createLine("陶芸教室"), createLine("日時:6月19日(土)", { y: 660 })];

  expect(readLines(picture, lines)).toEqual(["06-19 陶芸教室"]);
});

test("does not join the fields of a sidebar to the list beside it", () => {
  const sidebar = createLines(["場所", "本館ホール"]);
  const list = createLines(["6月8日(火) 人形劇", "7月6日(火) 七夕会"], { x: 400 });

  expect(readLines(sidebar, list)).toEqual(["06-08 人形劇", "07-06 七夕会"]);
});

test("ends two columns at a wide gap above a heading", () => {
  const left = createLines(["◆粘土教室", "日時:6月8日(火)", "場所:工作室"]);
  const right = createLines(["◆将棋大会", "日時:6月19日(土)", "場所:和室"], { x: 700 });
  const heading = createLine("◆紙すき体験", { y: 800 });
  const date = createLine("6月26日(土)", { x: 700, y: 840 });

  expect(readLines(left, right, heading, date).at(-1)).toBe("06-26 紙すき体験");
});
