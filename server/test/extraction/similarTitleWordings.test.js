import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText, readPlainTitles } from "./pageFixtures.js";

// Each title resembles a form that has another meaning.

describe("titles", () => {
  test.each([
    ["6月9日(水)は給食がありません。", ["06-09 給食なし"]],
    ["6月9日(水)の放課後、学童はお休みです。", ["06-09 学童お休み"]],
    ["6月9日(水) 陸上大会(昨年度優勝)", ["06-09 陸上大会(昨年度優勝)"]],
    [
      "6月9日(水) 1・2年 遠足 / 3・4年 社会科見学",
      ["06-09 1・2年 遠足", "06-09 3・4年 社会科見学"]
    ],
    ["6月9日(水)に参観を行います。10日(木)は13時下校です。", ["06-09 参観", "06-10 13時下校"]],
    [
      "6月9日(水)9時から内科検診、11日(金)10時から歯科検診を行います。",
      ["06-09 内科検診", "06-11 歯科検診"]
    ],
    [
      "6月5日(土)に運動会を行います。雨で中止の時は6日(日)に行います。",
      ["06-05 運動会", "06-06 運動会(予備日)"]
    ],
    ["6月生まれのお友だち\n6月22日(火)に誕生会を行います。", ["06-22 誕生会"]],
    [
      "6月9日(水) たなばたあそび\n\n6月9日(水)14時から保護者会を行います。",
      ["06-09 たなばたあそび", "06-09 保護者会"]
    ],
    [
      "学級閉鎖のお知らせ\n6月2日(水)は学級閉鎖とします。\n6月3日(木)から登校してください。",
      ["06-02 学級閉鎖", "06-03 登校再開"]
    ],
    [
      "6月11日(金)に体操服を持ち帰ります。14日(月)に持たせてください。",
      ["06-11 体操服の持ち帰り", "06-14 体操服"]
    ]
  ])("reads %j", (text, expected) => {
    expect(readPlainTitles(text)).toEqual(expected);
  });
});

describe("words that name no event", () => {
  test("お願 at a line's end is no form", () => {
    expect(readPlainTitles("6月9日締め切りの給食アンケートは、必ず回答をお願")).toEqual([
      "06-09 給食アンケートの回答"
    ]);
  });

  test("a rain date at 同時刻 takes its event's title", () => {
    expect(
      readPlainTitles(
        "天体観測会のお知らせ",
        "日時 6月9日(水) 19:30",
        "予備日 6月10日(木)の同時刻です。"
      )
    ).toEqual(["06-09 天体観測会", "06-10 天体観測会(予備日)"]);
  });

  test("a tag after the school year is left out of the title", () => {
    expect(readPlainTitles("令和9年度【前期】将棋講座のご案内", "日時 6月9日(水)")).toEqual([
      "06-09 将棋講座"
    ]);
  });
});

test("a later session is no more certain than the first, whose title it repeats", () => {
  const { candidates } = readPlainText(
    "さくらの森",
    "",
    "6月9日(水)",
    "6月16日(水)",
    "6月23日(水)"
  );
  const [first, ...others] = candidates.map(({ confidence }) => confidence);

  expect(Math.max(...others)).toBeLessThanOrEqual(first);
  expect(others).toHaveLength(2);
});

test.each([
  ["1月12日(水)にかるた大会を行います。", ["01-12 かるた大会"]],
  ["6月9日(水) 遠足 集金締切", ["06-09 遠足", "06-09 集金締切"]],
  ["6月9日(水) 歯科検診\n6月9日(水)に歯科健診を行います。", ["06-09 歯科検診"]],
  ["6月9日(水) 第2回 保護者会\n6月9日(水)に保護者会を行います。", ["06-09 第2回 保護者会"]],
  ["水泳 6月9日(水) 6月16日(水)", ["06-09 水泳", "06-16 水泳"]],
  ["■夏祭り実行委員会\n日時 6月9日(水) 19時", ["06-09 夏祭り実行委員会"]],
  ["6月9日水曜授業参観", ["06-09 授業参観"]],
  ["6月9日(水)の練習は9時に始まります。", ["06-09 練習"]],
  ["6月9日(水)の授業は14時に終わります。", []],
  ["6月21日(月)は通常どおり登校します。", []],
  ["6月9日(水) 参観(1年生・2年生・3年生のみ)", ["06-09 参観(1年生・2年生・3年生のみ)"]]
])("reads the titles of %j", (text, expected) => {
  expect(readPlainTitles(text)).toEqual(expected);
});

test("merges a birthday party with the article about its month", () => {
  const lines = ["6月9日(水) お誕生会", "", "■6月生まれさんのお誕生会", "日時 6月9日(水) 11:30"];

  expect(readPlainText(...lines).candidates).toMatchObject([{ startTime: "11:30" }]);
});

test.each([
  ["3月28日(火) 1日入園", ["03-28 1日入園"]],
  ["6月1日入園説明会", ["06-01 入園説明会"]],
  ["修学旅行のお知らせ\n1 旅行日 6月9日(水)", ["06-09 修学旅行"]],
  ["2 6月9日(水) 授業参観", ["06-09 授業参観"]],
  ["6月9日(水) ミニ遠足(雨天時は館内)", ["06-09 ミニ遠足"]]
])("reads the date and the title of %j", (text, expected) => {
  expect(readPlainTitles(text)).toEqual(expected);
});

test("keeps the numbered sessions of one day apart", () => {
  expect(readPlainRows("6月9日(水) 9:00 説明会1回目", "6月9日(水) 14:00 説明会2回目")).toEqual([
    "06-09 説明会1回目 09:00",
    "06-09 説明会2回目 14:00"
  ]);
});

test("keeps a word that ends in 日 as the title when its heading is about another thing", () => {
  expect(readPlainTitles("夏休みについて", "登校日 8月6日(金)")).toEqual(["08-06 登校日"]);
});

test("reads a 広場 after a time as an event", () => {
  const rows = ["6月2日(水) 9:00 なかよし広場", "6月9日(水) 10:00 リトミック"];

  expect(readPlainRows("6月の予定", ...rows)[0]).toBe("06-02 なかよし広場 09:00");
});
