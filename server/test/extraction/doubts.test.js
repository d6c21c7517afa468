import { describe, expect, test } from "vitest";
import {
  createLine,
  createPage,
  createTable,
  formatCandidates,
  readPages,
  readPlainRows,
  readPlainText
} from "./pageFixtures.js";

const readCheckedRows = (...lines) => readPlainRows(...lines).filter((row) => !row.endsWith("?"));

describe("a date that is probably no event", () => {
  test.each([
    ["a day for those who missed another", "欠席の場合は6月16日(水)に歯科検診があります。"],
    ["a day of last spring", "4月10日の入学式で配った名札を使います。"],
    ["a weekday of no particular week", "月曜日 全校朝会"]
  ])("is not checked: %s", (_name, text) => {
    expect(readCheckedRows(text)).toEqual([]);
  });

  test("lists no menu day among the other dates", () => {
    const { candidates, otherDates } = readPlainText(
      "6月の献立",
      "6月9日(水) ごはん、みそ汁、牛乳"
    );

    expect([...candidates, ...otherDates]).toEqual([]);
  });
});

describe("applications", () => {
  test("tells their first day from a deadline", () => {
    expect(readPlainRows("◆工作教室", "申込 6月1日(火)から")).toEqual([
      expect.stringContaining("06-01 工作教室 受付開始")
    ]);
  });

  test("names a bare deadline after its heading", () => {
    expect(readPlainRows("◆工作教室", "6月4日(金) 申込締切")).toEqual(["06-04 工作教室 申込締切"]);
  });

  test("takes the last day of a period", () => {
    expect(readPlainRows("申込書を6月1日(火)〜4日(金)までに提出してください。")).toEqual([
      "06-04 申込書の提出 [申込書]"
    ]);
  });
});

test("leaves out an item that a later sentence says is not needed", () => {
  expect(readPlainRows("6月9日(水) 遠足", "持ち物:水筒、弁当", "弁当はいりません。")).toEqual([
    "06-09 遠足 [水筒]"
  ]);
});

test.each([
  ["2027-06-09 遠足", "06-09 遠足"],
  ["6月9日 遠足 ごご2じ30ぷん", "06-09 遠足 14:30"],
  ["6月9日 遠足 9:00-11:00", "06-09 遠足 09:00"]
])("reads the spelling of %s", (text, expected) => {
  expect(readPlainRows(text)).toEqual([expected]);
});

test("does not check the one day of a weekly list that has another weekday", () => {
  expect(readCheckedRows("6月の予定", "読み聞かせ 5・13・19・26日(土)")).toEqual([
    "06-05 読み聞かせ",
    "06-19 読み聞かせ",
    "06-26 読み聞かせ"
  ]);
});

test("flags a line that resembles a table's event on the same day", () => {
  const table = createTable(["日にち|行事", "6月8日(火)|朝会", "6月9日(水)|お話の広場"], [8, 16]);
  const page = createPage([createLine("●お話の時間 6月9日(水)", { y: 1400 })], [table]);

  expect(formatCandidates(readPages([page]))).toEqual([
    "06-08 朝会",
    "06-09 お話の広場",
    "06-09 お話の時間 ?"
  ]);
});

test.each([
  "本校は明治9年11月2日に開校し、今にいたります。",
  "けがは全体の約1/3です。",
  "5月19日に植えた苗が育っています。",
  "卒業まで あと24日!",
  "・給食は週5日。",
  "受信 5/28 17:30",
  "2027年5月28日 PTA厚生委員会"
])("finds no event in %s", (text) => {
  expect(readPlainText(text).candidates).toEqual([]);
});

test.each(["午前)パパサンデー", "午前1●発達相談", "腹話術ショー(元気な人形"])(
  "leaves the garbled title %s unchecked",
  (title) => {
    expect(readPlainRows("6月8日(火) 朝会", `6月9日(水) ${title}`).at(-1)).toMatch(/ \?$/);
  }
);

test("leaves a restriction on the opening hours unchecked", () => {
  expect(readPlainRows("6月8日(火) 朝会", "6月9日(水) 午前行事のみ")).toContain(
    "06-09 午前行事のみ ?"
  );
});

test("offers the date of a row whose text is all in an unclosed bracket", () => {
  const { otherDates } = readPlainText("6月8日(火) 朝会", "6月9日(水) (午前パパサンデー");

  expect(otherDates).toMatchObject([{ date: "2027-06-09" }]);
});
