import { describe, expect, test } from "vitest";
import { repairLine } from "../../src/document/image/repair/repairLine.js";

/** Repairs a line of legible `text` that is followed by an `illegibleEnd`. */
function repairText(text, illegibleEnd = "") {
  const confidences = [...Array(text.length).fill(0.9), ...Array(illegibleEnd.length).fill(0.1)];
  return repairLine({ text: text + illegibleEnd, confidences }).text;
}

describe("illegible kanji at the end of a line", () => {
  test("are removed after a closing mark", () => {
    expect(repairText("写生大会(雨天中止)", "鬱轟")).toBe("写生大会(雨天中止)");
  });

  test("are kept when they may complete a word", () => {
    expect(repairText("親子で楽しむ陶", "轟")).toBe("親子で楽しむ陶轟");
  });
});

test("an exclamation mark before a month is not a digit", () => {
  expect(repairText("お待たせしました!2月から")).toBe("お待たせしました!2月から");
});

test("(十) after a day is Saturday", () => {
  expect(repairText("12日(十)")).toBe("12日(土)");
});

test("a doubtful stroke before a month is its first digit, not a bullet", () => {
  const line = { text: "j0月3日", confidences: [0.6, 0.9, 0.9, 0.9, 0.9] };

  expect(repairLine(line).text).toBe("10月3日");
});

test.each([
  ["ー年生テスト", "一年生テスト"],
  ["図エ室", "図工室"],
  ["親子エコ工作", "親子エコ工作"],
  ["スキー学期末合宿", "スキー学期末合宿"]
])("a katakana that stands alone in %s is a kanji", (text, expected) => {
  expect(repairText(text)).toBe(expected);
});

test.each([
  ["びよびよ広場", "ぴよぴよ広場"],
  ["第12ロ歴史ウォーク", "第12回歴史ウォーク"]
])("%s is repaired to %s", (text, expected) => {
  expect(repairText(text)).toBe(expected);
});

test.each([
  ["8月3旧(月)", "8月31日(月)"],
  ["ll月11日", "11月11日"],
  ["10時11時", "10時〜11時"],
  ["10時ン11時", "10時〜11時"],
  ["3,5□0円", "3,500円"],
  ["|Cカード", "ICカード"],
  ["5月1611(土)", "5月16日(土)"],
  ["お申し込みくださいo", "お申し込みください。"],
  ["マ日時 6月9日", "●日時 6月9日"]
])("%s is %s", (text, expected) => {
  expect(repairText(text)).toBe(expected);
});

test.each([
  "ょうだいの物でも",
  "10時と11時",
  "10時1時間",
  "1時限2時限",
  "5月11(火)",
  "6/3 □",
  "□ぞうきん1 □帽子"
])("%s is kept", (text) => {
  expect(repairText(text)).toBe(text);
});
