import { expect, test } from "vitest";
import { createLine, createPage, readPages, formatCandidates } from "./pageFixtures.js";

const COLUMN_PITCH = 260;
const ROW_PITCH = 60;

/** Sets rows such as "9|10|11" with tab stops and no rules, under a June heading. */
function readUnruledRows(rowTexts, { isCentered = false } = {}) {
  const lines = rowTexts.flatMap((rowText, rowIndex) =>
    rowText.split("|").flatMap((text, columnIndex) => {
      const x = 130 + columnIndex * COLUMN_PITCH - (isCentered ? text.length * 12 : 0);
      return text === "" ? [] : createLine(text, { x, y: 600 + rowIndex * ROW_PITCH });
    })
  );
  return formatCandidates(readPages([createPage([createLine("6月の予定", { y: 100 }), ...lines])]));
}

test("reads a calendar whose text is centered under the weekdays", () => {
  const rows = ["月|火|水|木|金", "7|8|9|10|11", "|英語で|歯科検診", "|あそぼう", "14|15|16|17|18"];

  expect(readUnruledRows([...rows, "||||誕生会"], { isCentered: true })).toEqual([
    "06-08 英語であそぼう",
    "06-09 歯科検診",
    "06-18 誕生会"
  ]);
});

test("reads a weekly plan with a row of events and a row of items", () => {
  const rows = ["7日(月)|8日(火)|9日(水)|10日(木)|11日(金)", "体操教室||親子遠足", "体操服||水筒"];

  expect(readUnruledRows(rows)).toEqual(["06-07 体操教室 [体操服]", "06-09 親子遠足 [水筒]"]);
});

test("assigns fields by their headers when the title comes before the date", () => {
  const rows = ["活動名|日時|持ち物", "草取り|6/9(水)|軍手", "窓ふき|6/12(土)|ぞうきん"];

  expect(readUnruledRows(rows)).toEqual(["06-09 草取り [軍手]", "06-12 窓ふき [ぞうきん]"]);
});

test("ends the table at a sentence", () => {
  const rows = ["日付|行事|場所", "6/9(水)|朝会|校庭", "6/10(木)|誕生会|ホール"];

  expect(readUnruledRows([...rows, "6月18日(金)は遠足です。"])).toEqual([
    "06-09 朝会",
    "06-10 誕生会",
    "06-18 遠足"
  ]);
});
