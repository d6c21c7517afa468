import { describe, expect, test } from "vitest";
import { formatCandidates, readPlainText } from "./pageFixtures.js";

// The scan date is Friday 28 May 2027.
const readMessage = (...lines) => formatCandidates(readPlainText(...lines).candidates);

describe("relative dates", () => {
  test.each([
    ["明日は遠足です。", "05-29 遠足"],
    ["あさって漢字テストがあります。", "05-30 漢字テスト"],
    ["来週の月曜日は遠足です。", "05-31 遠足"],
    ["再来週の水曜日は遠足です。", "06-09 遠足"],
    ["今週の日曜日は運動会です。", "05-30 運動会"],
    ["火曜日までに同意書を提出してください。", "06-01 同意書の提出 [同意書]"]
  ])("counts %s from the scan date", (text, expected) => {
    expect(readMessage(text)).toEqual([expected]);
  });

  test("counts from the issue date when there is one", () => {
    expect(readMessage("令和9年5月31日", "明日は遠足です。")).toEqual(["06-01 遠足"]);
  });

  test("counts from the day on which a mail was sent", () => {
    expect(readMessage("送信日時: 2027/05/27 15:02", "あさっては運動会です。")).toEqual([
      "05-29 運動会"
    ]);
  });

  test("prefers the printed date that follows a relative word", () => {
    expect(readMessage("明日6月1日(火)は休園とします。")).toEqual(["06-01 休園"]);
  });

  test("counts the weekdays of a list from its heading", () => {
    expect(readMessage("来週の予定", "月曜日 朝会", "水曜日 遠足")).toEqual([
      "05-31 朝会",
      "06-02 遠足"
    ]);
  });

  test("takes no date from a weekday in an example", () => {
    expect(readMessage("月曜日に発熱した場合は、土曜日までが出席停止です。")).toEqual([]);
  });
});

describe("chats", () => {
  test.each([
    ["on its own line", ["6月9日(水) 遠足", "15:02"]],
    ["after 既読", ["6月9日(水) 遠足", "既読 15:02"]],
    ["after the message", ["6月9日(水)は遠足です 15:02"]],
    ["in an export", ["15:02\t田中\t6月9日(水)は遠足です"]]
  ])("takes no start time from a timestamp %s", (_name, lines) => {
    expect(readMessage(...lines)).toEqual(["06-09 遠足"]);
  });

  test("ends a sentence at an emoji", () => {
    expect(readMessage("6/9は遠足です🚌水筒持ってきてくださーい😊")).toEqual(["06-09 遠足 [水筒]"]);
  });
});

test("joins the lines of a mail that wraps inside a sentence", () => {
  const lines = [
    "６月９日（水）１４時より、大地震を",
    "想定した引き渡し訓練を行います。スリッパを",
    "お持ちください。"
  ];

  expect(readMessage(...lines)).toEqual(["06-09 引き渡し訓練 14:00 [スリッパ]"]);
});

test("reads a letter that is punctuated with ， and ．", () => {
  expect(readMessage("6月9日(水)は遠足です．水筒，帽子を持たせてください．")).toEqual([
    "06-09 遠足 [水筒,帽子]"
  ]);
});

test("reads kanji numerals", () => {
  expect(readMessage("六月十二日（土）　運動会　午前九時三十分から")).toEqual([
    "06-12 運動会 09:30"
  ]);
});

test("keeps a circled number apart from the date after it", () => {
  expect(readMessage("◆親子教室", "①6月3日 ②6月17日")).toEqual([
    "06-03 親子教室",
    "06-17 親子教室"
  ]);
});

test.each([
  [["件名：【桜小】引き渡し訓練について", "保護者の皆様"], "【桜小】引き渡し訓練について"],
  [["保護者各位", "親子遠足のお知らせ", "日時 6月9日(水)"], "親子遠足のお知らせ"],
  [["6月9日(水)は遠足です。"], null]
])("gives %j the title %s", (lines, expected) => {
  expect(readPlainText(...lines).title).toBe(expected);
});
