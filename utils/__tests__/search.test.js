import { findMatchingLine } from "../search";

test.each([
  ["kana", "プール開き\n水着", "ぷーる", ["", "プール", "開き"]],
  ["width", "持ち物\n青いﾊﾞｯｸﾞです", "バッグ", ["青い", "ﾊﾞｯｸﾞ", "です"]],
  ["letter case", "ＰＴＡ総会", "pta", ["", "ＰＴＡ", "総会"]],
  ["spaces", "遠 足 の日", "遠足", ["", "遠 足", " の日"]],
  [
    "a line break",
    "朝のうちに暴風\n警報が出たら",
    "暴風警報",
    ["朝のうちに", "暴風警報", "が出たら"]
  ],
  ["a word found only in the title", "カレーの日", "献立 カレー", ["", "カレー", "の日"]]
])("finds the printed line despite %s", (_, text, query, [before, match, after]) => {
  expect(findMatchingLine(text, query)).toEqual({ before, match, after });
});

test("shortens a long start, so that the match stays visible", () => {
  expect(findMatchingLine(`${"あ".repeat(30)}台風`, "台風").before).toBe(`…${"あ".repeat(10)}`);
});

test("finds no line when the text has none of the words", () => {
  expect(findMatchingLine("カレーの日", "献立")).toBeNull();
});
