import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText, readTableRows } from "./pageFixtures.js";

describe("a row", () => {
  test.each([
    ["6月9日(水)/自転車点検/ヘルメット", "06-09 自転車点検 [ヘルメット]"],
    ["6月9日(水)|自転車点検|ヘルメット", "06-09 自転車点検 [ヘルメット]"],
    ["6月12日 土曜公開授業", "06-12 土曜公開授業"],
    ["6月9日(水) も ち つ き 大会", "06-09 もちつき大会"],
    ["6月9日(水) 給食終了 13:30下校", "06-09 給食終了"],
    ["2.9日(水) 大そうじ", "06-09 大そうじ"]
  ])("%s is %s", (line, expected) => {
    expect(readPlainRows(line)).toEqual([expected]);
  });

  test.each(["※2日本代表の選手は除く", "女子(1日開催)"])("%s has no date", (line) => {
    expect(readPlainText(line)).toMatchObject({ candidates: [], otherDates: [] });
  });
});

describe("the dates under a heading", () => {
  test.each([
    ["・回収日:6月8日(火)、7月6日(火)"],
    ["・6月:8日(火)", "・7月:6日(火)"],
    ["日時 ①6月8日(火)②7月6日(火)"],
    ["◆次回からの開催日", "6月8日(火)、7月6日(火)"]
  ])("have its title in %s", (...lines) => {
    const { candidates } = readPlainText("◆資源回収のお知らせ", ...lines);

    expect(candidates).toMatchObject([
      { date: "2027-06-08", title: "資源回収" },
      { date: "2027-07-06", title: "資源回収" }
    ]);
  });

  test("are not named after their venues", () => {
    const { candidates } = readPlainText(
      "【説明会を開催】",
      "6月8日(火) 19時〜20時 中央公民館",
      "6月9日(水) 19時〜20時 南区合同庁舎",
      "6月10日(木) 19時〜20時 サンプラザ"
    );

    expect(candidates.map(({ title }) => title)).toEqual(["説明会", "説明会", "説明会"]);
  });

  test("are no menu days when the heading only quotes a menu", () => {
    const { candidates } = readPlainText("「夏のメニュー」調理実習について", "6月9日(水) 冷や汁");

    expect(candidates).toMatchObject([{ date: "2027-06-09" }]);
  });

  test("are birthdays under おたんじょうび おめでとう", () => {
    expect(readPlainRows("6月号", "", "おたんじょうび おめでとう", "4日 はるとくん")).toEqual([]);
  });
});

describe("a day table", () => {
  test("keeps the title of a day beside a note that is merged from above", () => {
    const rows = ["日にち|こうもく|気をつけること", "6/8|身体計測|髪を結ばない", "6/9|視力検査|^"];

    expect(readTableRows("健康診断の予定", rows, [4, 6, 12])).toEqual([
      "06-08 身体計測",
      "06-09 視力検査"
    ]);
  });

  test("keeps a day whose cell is a sentence", () => {
    const rows = ["日|曜|行事", "8|火|朝会", "9|水|お弁当を持たせてください。"];

    expect(readTableRows("6月の予定", rows, [2, 2, 16]).at(-1)).toMatch(/^06-09 .*\[お弁当\]/);
  });

  test("reads columns headed じかんめ as lessons", () => {
    const rows = ["ひにち|1じかんめ|2じかんめ", "6/8|こくご|さんすう", "6/9|こくご|しかけんしん"];

    expect(readTableRows("よてい", rows, [4, 6, 6])).toEqual(["06-09 しかけんしん"]);
  });

  test("removes a day number that touches the digit of its title", () => {
    const rows = ["月|火|水|木|金", "14|15|16|17|186年生を送る会"];

    expect(readTableRows("6月の予定", rows, [9, 9, 9, 9, 9])).toEqual(["06-18 6年生を送る会"]);
  });
});

describe("a title is kept", () => {
  test.each(["通学班会", "分館対抗ソフトバレー大会", "付き添い登校"])("when it is %s", (title) => {
    expect(readPlainText(`6月9日(水)${title}`).candidates).toMatchObject([{ title }]);
  });

  test("when every title of its table starts with *", () => {
    const rows = ["日|曜|行事", "8|火|*全校集会", "9|水|*附中ランド"];

    expect(readTableRows("6月の予定", rows, [2, 2, 16]).at(-1)).toMatch(/^06-09 附中ランド/);
  });

  test("when it is a listed event among a table's remarks", () => {
    const rows = ["日|曜|活動内容|備考", "8|火|練習試合|", "9|水||終業式"];

    expect(readTableRows("6月の予定", rows, [2, 2, 8, 8]).at(-1)).toBe("06-09 終業式");
  });
});

test("a session's number does not join its row to the one above", () => {
  const lines = ["◆料理教室", "第1回 6月9日(水) 肉じゃが", "第2回 7月7日(水) さんまの塩焼き"];

  expect(readPlainText(...lines).candidates.map(({ date }) => date)).toEqual([
    "2027-06-09",
    "2027-07-07"
  ]);
});

test("gives each event the items that a list prints for its day", () => {
  const rows = ["8日(火) 写真撮影", "9日(水) 水泳記録会", "10日(木) 発表会"];
  const items = ["<持ち物>", "8日 白いシャツ", "9日 水着、ゴーグル"];

  expect(readPlainRows("6月の予定", ...rows, ...items)).toEqual([
    "06-08 写真撮影 [白いシャツ]",
    "06-09 水泳記録会 [水着,ゴーグル]",
    "06-10 発表会"
  ]);
});
