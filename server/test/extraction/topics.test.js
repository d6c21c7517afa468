import { expect, test } from "vitest";
import { createLine, createLines, readLines, readPlainText, readTextRows } from "./pageFixtures.js";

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

test.each(["お申込み", "荒天中止", "先着順"])("%s does not name the date below it", (line) => {
  expect(readPlainText("◆和太鼓体験会", "", line, "6月9日(水)").candidates).toMatchObject([
    { title: "和太鼓体験会" }
  ]);
});

test("標記大会 is the event of the heading", () => {
  const { candidates } = readPlainText("綱引き大会のお知らせ", "標記大会を6月9日(水)に行います。");

  expect(candidates).toMatchObject([{ title: "綱引き大会" }]);
});

test("an event that is not held does not name the next date", () => {
  const text = "部活動は行いません。期末テストの2日目は、6月9日(水)に実施します。";

  expect(readPlainText(text).candidates[0].title).not.toBe("部活動");
});

test("the hour from which applications are taken is no deadline", () => {
  const { candidates } = readPlainText("申込:6月9日(水)9時から電話受付");

  expect(candidates).toMatchObject([{ kind: "event", title: expect.stringMatching(/受付開始$/) }]);
});

test.each([
  ["公園の草取り作業", "作業日:6月9日(水)"],
  ["英語検定", "試験日 6月9日(水)"],
  ["津波避難訓練", "6月9日(水) 午前9時 訓練開始"]
])("%s names the date of %s", (title, line) => {
  expect(readPlainText(`${title}について`, line).candidates).toMatchObject([{ title }]);
});

test.each([
  ["◆平日練習の実施日", "平日練習"],
  ["行事名 手持ち花火の夕べ", "手持ち花火の夕べ"],
  ["No.3 あいさつ回り", "あいさつ回り"],
  ["(霊)デイキャンプ", "デイキャンプ"]
])("the heading %s names %s", (heading, title) => {
  expect(readPlainText(heading, "日時 6月9日(水)").candidates).toMatchObject([{ title }]);
});

test("a poster is named by its largest heading", () => {
  const title = createLine("障がい者美術展", { y: 100, size: 96 });
  const body = createLines(["令和6年度の作品「永遠の海」", "日時 6月9日(水)", "場所 県立美術館"]);

  expect(readLines(title, body)).toEqual([expect.stringMatching(/^06-09 障がい者美術展/)]);
});

test("names a deadline after its form, and not after the fee beside it", () => {
  const text = "審査申込書と審査料3,000円を6月9日(水)までに提出してください。";

  expect(readPlainText(text).candidates).toMatchObject([{ title: "審査申込書の提出" }]);
});
