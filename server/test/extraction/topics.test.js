import { expect, test } from "vitest";
import { createLine, createLines, readLines, readTextRows } from "./pageFixtures.js";

test("reads an indented outline from top to bottom", () => {
  const headings = [createLine("草取り", { y: 600 }), createLine("運動会", { y: 700 })];
  const fields = [
    createLine("日時 6月5日(土)", { x: 250, y: 636 }),
    createLine("日時 6月12日(土)", { x: 250, y: 736 })
  ];

  expect(readLines(headings, fields)).toEqual(["06-05 草取り", "06-12 運動会"]);
});

test("flags a second date field, and titles it with the line above", () => {
  const texts = ["◆草取り", "日時 6月5日(土)", "場所 校庭", "星を見る夕べ", "日時 6月12日(土)"];

  expect(readTextRows(...texts)).toEqual(["06-05 草取り", "06-12 星を見る夕べ ?"]);
});

test("flags the page's title on a date under a later heading", () => {
  const texts = ["草取りのお知らせ", "日時 6月5日(土)", "【その他の行事】", "6月12日(土)"];

  expect(readTextRows(...texts)).toEqual(["06-05 草取り", "06-12 草取り ?"]);
});

test("takes the title from a sentence that announces the event", () => {
  expect(readTextRows("生け花展が開催されます。", "日時 6月12日(土)")).toEqual(["06-12 生け花展"]);
});

test.each(["役員からのお知らせ", "◆登校時の注意"])("takes no title from the heading %s", (text) => {
  expect(readTextRows(text, "6月12日(土)")).toEqual([]);
});

test("does not take a row with a time for a heading", () => {
  expect(readTextRows("◆夏祭り", "会場準備 8時30分より", "日時 6月12日(土)")).toEqual([
    "06-12 夏祭り"
  ]);
});

test("flags an event that is named only after something unknown that it needs", () => {
  expect(readTextRows("6月12日(土)には、十分な休養が必要です。")).toEqual([
    "06-12 十分な休養 [十分な休養] ?"
  ]);
});

test("does not take a poster's large date for the issue date", () => {
  const title = createLine("講演会", { y: 100, size: 120 });
  const date = createLine("令和9年6月12日", { y: 400, size: 90 });

  expect(readLines(title, date, createLines(["入場無料", "申込不要", "文化ホール"]))).toEqual([
    "06-12 講演会"
  ]);
});

test("flags a title with an illegible character, even when it forms a word", () => {
  const line = createLine("6月9日(水) 地域半日");
  line.characterConfidences[11] = 0.4;

  expect(readLines(line)).toEqual(["06-09 地域半日 ?"]);
});
