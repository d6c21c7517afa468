import { describe, expect, test } from "vitest";
import { createLine, createPage, createTable, readPages, readTableRows } from "./pageFixtures.js";

describe("day tables", () => {
  const readDays = (...rows) => readTableRows("6月行事予定", rows, [2, 2, 14]);

  test("reads title and item columns by their headers", () => {
    const rows = ["日|曜|行事|持ち物", "8|火||", "9|水|遠足|水筒、帽子", "10|木|誕生会|"];

    expect(readTableRows("6月行事予定", rows, [2, 2, 8, 12])).toEqual([
      "06-09 遠足 [水筒,帽子]",
      "06-10 誕生会"
    ]);
  });

  test("reads side-by-side halves", () => {
    const rows = ["1|火|朝会|17|木|", "2|水||18|金|遠足", "3|木||19|土|"];

    expect(readTableRows("6月行事予定", rows, [2, 2, 8, 2, 2, 8])).toEqual([
      "06-01 朝会",
      "06-18 遠足"
    ]);
  });

  test("takes months from band rows", () => {
    expect(readDays("7月|<|<", "19|月|", "20|火|終業式", "9月|<|<", "1|水|始業式")).toEqual([
      "07-20 終業式",
      "09-01 始業式"
    ]);
  });

  test("reads a first row that belongs to the previous month", () => {
    expect(readDays("31|月|朝会", "1|火|", "2|水|遠足")).toEqual(["05-31 朝会", "06-02 遠足"]);
  });

  test("repairs a misread day from its neighbors", () => {
    expect(readDays("27|日|", "23|月|遠足", "29|火|", "30|水|")).toEqual(["06-28 遠足"]);
  });

  test("tells an unread day from a blank cell that continues a day", () => {
    expect(readDays("8|火|", "||遠足", "10|木|朝会", "||誕生会", "11|金|")).toEqual([
      "06-09 遠足",
      "06-10 朝会",
      "06-10 誕生会"
    ]);
  });

  test("does not pull skipped days into a sequence", () => {
    expect(readDays("7|月|朝会", "16|水|遠足", "18|金|誕生会")).toEqual([
      "06-07 朝会",
      "06-16 遠足",
      "06-18 誕生会"
    ]);
  });

  test("flags a clearly printed wrong weekday", () => {
    expect(readDays("8|火|", "9|金|遠足", "10|木|")).toEqual(["06-09 遠足 ?"]);
  });

  test("gives a merged date cell to both of its rows", () => {
    const rows = [
      "日にち|行事|時間",
      "6月6日(日)|清掃活動|9:00〜",
      "^|総会|",
      "6月20日(日)|バザー|"
    ];

    expect(readTableRows("活動予定", rows, [9, 8, 8])).toEqual([
      "06-06 清掃活動 09:00",
      "06-06 総会",
      "06-20 バザー"
    ]);
  });

  test("reads a rain date in the date cell", () => {
    const rows = ["6月5日(土)\n【予備日6月12日(土)】|運動会", "6月20日(日)|バザー"];

    expect(readTableRows("活動予定", rows, [14, 8])).toEqual([
      "06-05 運動会",
      "06-12 運動会(予備日)",
      "06-20 バザー"
    ]);
  });

  test("repeats the row above for a ditto mark", () => {
    expect(readDays("8|火|個人面談", "9|水|〃")).toEqual(["06-08 個人面談", "06-09 個人面談"]);
  });

  test("starts a range at the row's day", () => {
    expect(readDays("16|水|", "17|木|宿泊学習 〜6/18")).toEqual([
      "06-17 宿泊学習",
      "06-18 宿泊学習"
    ]);
  });

  test("ignores lesson counts and dismissal times", () => {
    const rows = ["日|曜|行事|1年|2年", "8|火|朝会|5\n13:45|6\n14:30", "9|水||5\n13:45|5\n13:45"];

    expect(readTableRows("6月行事予定", rows, [2, 2, 8, 5, 5])).toEqual(["06-08 朝会"]);
  });

  test("reads a circle in a lunch box column as an item", () => {
    const rows = ["日|曜|行事|弁当", "8|火|遠足|○", "9|水|朝会|×"];

    expect(readTableRows("6月行事予定", rows, [2, 2, 8, 2])).toEqual([
      "06-08 遠足 [お弁当]",
      "06-09 朝会"
    ]);
  });

  test("titles a row of items after its header", () => {
    const rows = ["持ってくる日|準備物", "8日(火)|□はさみ\n□のり", "9日(水)|□ぞうきん(記名して)"];

    expect(readTableRows("6月の準備物", rows, [7, 14])).toEqual([
      "06-08 準備物 [はさみ,のり]",
      "06-09 準備物 [ぞうきん]"
    ]);
  });

  test("separates the contents of a container where their brackets wrap", () => {
    const rows = ["日付|準備物", "8日(火)|筆箱(定規・消しゴム\nはさみ・のり)", "9日(水)|ぞうきん"];

    expect(readTableRows("6月の準備物", rows, [7, 12])[0]).toContain("消しゴム,はさみ");
  });

  test("reads a title column to the left of the dates", () => {
    const rows = ["検査項目|実施日", "内科検診|6月8日(火)", "視力検査|6月10日(木)"];

    expect(readTableRows("健康診断の予定", rows, [8, 9])).toEqual([
      "06-08 内科検診",
      "06-10 視力検査"
    ]);
  });

  test("matches days to titles by height when there are no horizontal rules", () => {
    const rows = ["日|行事", "8日(火)\n9日(水)\n11日(金)|朝会\n遠足\n誕生会"];

    expect(readTableRows("6月行事予定", rows, [6, 8])).toEqual([
      "06-08 朝会",
      "06-09 遠足",
      "06-11 誕生会"
    ]);
  });

  test("titles a table of sessions after its heading", () => {
    const rows = ["日にち|時間|対象", "6月8日(火)|14:00〜|年少", "6月10日(木)|15:00〜|年長"];

    expect(readTableRows("個人面談について", rows, [9, 7, 4])).toEqual([
      "06-08 個人面談 14:00",
      "06-10 個人面談 15:00"
    ]);
  });

  test("titles a table of numbered sessions after its heading", () => {
    const rows = ["第1回|6月12日(土)", "第2回|7月10日(土)"];

    expect(readTableRows("廃品回収について", rows, [6, 9])).toEqual([
      "06-12 廃品回収",
      "07-10 廃品回収"
    ]);
  });

  test("does not take a column of times without a header for the titles", () => {
    const rows = ["6/8(火)|10:00〜|絵本の会", "6/19(土)|13:30〜|工作教室"];

    expect(readTableRows("今後の予定", rows, [7, 7, 9])).toEqual([
      "06-08 絵本の会 10:00",
      "06-19 工作教室 13:30"
    ]);
  });

  test("reads a date whose month is misread by its weekday and its neighbors", () => {
    const rows = ["b/8(火)|朝会", "b79(水)|遠足", "6/10(木)|誕生会"];

    expect(readTableRows("予定", rows, [7, 9])).toEqual([
      "06-08 朝会",
      "06-09 遠足",
      "06-10 誕生会"
    ]);
  });

  test("finds no days in a numbered timetable", () => {
    expect(
      readTableRows("6月の時間割", ["1|国語|算数", "2|体育|音楽", "3|図工|生活"], [2, 4, 4])
    ).toEqual([]);
  });
});

test("keeps legible days that are out of order in a table without a month", () => {
  const rows = [
    "日にち|項目",
    "3日(木)|歯科検診",
    "10日(木)|内科検診",
    "8日(火)|心電図検査",
    "16日(水)|尿検査"
  ];

  expect(readTableRows("健康診断", rows, [8, 10])).toEqual([
    "06-03 歯科検診",
    "06-08 心電図検査",
    "06-10 内科検診",
    "06-16 尿検査"
  ]);
});

test("reads the months of a plan that has no rules between their days", () => {
  const rows = [
    "月|日|曜|行事",
    "6\n6\n6|2\n9\n16|水\n水\n水|朝会\n遠足\n参観",
    "7\n7\n7|1\n8\n20|木\n木\n火|集会\n面談\n終業式",
    "8|2|月|登校日"
  ];

  expect(readTableRows("年間行事予定", rows, [2, 2, 2, 8])).toEqual([
    "06-02 朝会",
    "06-09 遠足",
    "06-16 参観",
    "07-01 集会",
    "07-08 面談",
    "07-20 終業式",
    "08-02 登校日"
  ]);
});

test("reads days whose weekdays are in kana", () => {
  const rows = ["ひ|もちもの", "7\nげつ|うわばき", "8\nか|すいとう"];

  expect(readTableRows("6がつのよてい", rows, [3, 8])).toEqual([
    "06-07 もちもの [うわばき]",
    "06-08 もちもの [すいとう]"
  ]);
});

test("does not continue the items of the last row below the table", () => {
  const table = createTable(["日|曜|持ち物", "8|火|のり", "9|水|はさみ\n※"], [2, 2, 8]);
  const lines = [createLine("6月の予定", { y: 100 }), createLine("保護者の方へ", { y: 1200 })];

  expect(readPages([createPage(lines, [table])]).at(-1).items).toEqual(["はさみ"]);
});

test("dates the rows of a timetable from the week in its title", () => {
  const rows = ["|もちもの", "月|うわばき", "火|えのぐ", "水|ものさし"];

  expect(readTableRows("よてい 6月7日〜6月11日", rows, [2, 8])).toEqual([
    "06-07 もちもの [うわばき]",
    "06-08 もちもの [えのぐ]",
    "06-09 もちもの [ものさし]"
  ]);
});

test("reads a table of one day", () => {
  expect(readTableRows("6月の予定", ["9日(水)|育児相談|5組"], [6, 8, 3])).toEqual([
    "06-09 育児相談"
  ]);
});
