import { describe, expect, test } from "vitest";
import { readTable, summarize } from "./pageFixtures.js";

const read = (...parameters) => summarize(readTable(...parameters));

describe("day tables", () => {
  const readDays = (...rows) => read("6月行事予定", rows, [2, 2, 14]);

  test("reads title and item columns by their headers", () => {
    const rows = ["日|曜|行事|持ち物", "8|火||", "9|水|遠足|水筒、帽子", "10|木|誕生会|"];

    expect(read("6月行事予定", rows, [2, 2, 8, 12])).toEqual([
      "06-09 遠足 [水筒,帽子]",
      "06-10 誕生会"
    ]);
  });

  test("reads side-by-side halves", () => {
    const rows = ["1|火|朝会|17|木|", "2|水||18|金|遠足", "3|木||19|土|"];

    expect(read("6月行事予定", rows, [2, 2, 8, 2, 2, 8])).toEqual(["06-01 朝会", "06-18 遠足"]);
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

    expect(read("活動予定", rows, [9, 8, 8])).toEqual([
      "06-06 清掃活動 09:00",
      "06-06 総会",
      "06-20 バザー"
    ]);
  });

  test("reads a rain date in the date cell", () => {
    const rows = ["6月5日(土)\n【予備日6月12日(土)】|運動会", "6月20日(日)|バザー"];

    expect(read("活動予定", rows, [14, 8])).toEqual([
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

    expect(read("6月行事予定", rows, [2, 2, 8, 5, 5])).toEqual(["06-08 朝会"]);
  });

  test("reads a circle in a lunch box column as an item", () => {
    const rows = ["日|曜|行事|弁当", "8|火|遠足|○", "9|水|朝会|×"];

    expect(read("6月行事予定", rows, [2, 2, 8, 2])).toEqual(["06-08 遠足 [お弁当]", "06-09 朝会"]);
  });

  test("titles a row of items after its header", () => {
    const rows = ["持ってくる日|準備物", "8日(火)|□はさみ\n□のり", "9日(水)|□ぞうきん(記名して)"];

    expect(read("6月の準備物", rows, [7, 14])).toEqual([
      "06-08 準備物 [はさみ,のり]",
      "06-09 準備物 [ぞうきん]"
    ]);
  });

  test("reads a title column to the left of the dates", () => {
    const rows = ["検査項目|実施日", "内科検診|6月8日(火)", "視力検査|6月10日(木)"];

    expect(read("健康診断の予定", rows, [8, 9])).toEqual(["06-08 内科検診", "06-10 視力検査"]);
  });

  test("matches days to titles by height when there are no horizontal rules", () => {
    const rows = ["日|行事", "8日(火)\n9日(水)\n11日(金)|朝会\n遠足\n誕生会"];

    expect(read("6月行事予定", rows, [6, 8])).toEqual(["06-08 朝会", "06-09 遠足", "06-11 誕生会"]);
  });

  test("titles a table of sessions after its heading", () => {
    const rows = ["日にち|時間|対象", "6月8日(火)|14:00〜|年少", "6月10日(木)|15:00〜|年長"];

    expect(read("個人面談について", rows, [9, 7, 4])).toEqual([
      "06-08 個人面談 14:00",
      "06-10 個人面談 15:00"
    ]);
  });

  test("finds no days in a numbered timetable", () => {
    expect(read("6月の時間割", ["1|国語|算数", "2|体育|音楽", "3|図工|生活"], [2, 4, 4])).toEqual(
      []
    );
  });
});

describe("calendar grids", () => {
  const readGrid = (...rows) => read("6月の予定", ["月|火|水|木|金", ...rows], [7, 7, 7, 7, 7]);

  test("reads seven columns", () => {
    const rows = ["日|月|火|水|木|金|土", "||1|2\n遠足|3|4|5", "6|7|8|9|10|11|12\n運動会"];

    expect(read("6月の予定", rows, Array(7).fill(14))).toEqual(["06-02 遠足", "06-12 運動会"]);
  });

  test("separates the same day number in two months", () => {
    const rows = [
      "5/31|1\n朝会|2|3|4",
      "7|8|9|10|11",
      "14|15|16|17|18",
      "21|22|23|24|25",
      "28|29|30|1\n七夕会|2"
    ];

    expect(readGrid(...rows)).toEqual(["06-01 朝会", "07-01 七夕会"]);
  });

  test("gives text to the number in the row above it", () => {
    expect(readGrid("7|8|9|10|11", "||遠足||", "14|15|16|17|18", "朝会||||")).toEqual([
      "06-09 遠足",
      "06-14 朝会"
    ]);
  });

  test("dates a cell whose number is unread", () => {
    expect(readGrid("7|8|昌\n遠足|10|11", "14|15|16|17|18")).toEqual(["06-09 遠足"]);
  });

  test("reads a grid whose header is unread", () => {
    const rows = ["||||", "7|8|9\n遠足|10|11", "14|15|16|17|18"];

    expect(read("6月の予定", rows, Array(5).fill(7))).toEqual(["06-09 遠足"]);
  });

  test("reads each line of a cell as an event", () => {
    expect(readGrid("7|8|9\n給食開始\n身体測定|10|11")).toEqual([
      "06-09 給食開始",
      "06-09 身体測定"
    ]);
  });

  test("joins a title that wraps", () => {
    expect(readGrid("7|8|9\n写真\n申し込み\n締め切り|10|11")).toEqual([
      "06-09 写真申し込み締め切り"
    ]);
  });

  test("joins an item that wraps", () => {
    expect(readGrid("7|8|9\n遠足\n持ち物:お弁\n当・水筒|10|11")).toEqual([
      "06-09 遠足 [お弁当,水筒]"
    ]);
  });
});

describe("weekly plans", () => {
  const widths = [4, 7, 7, 7];

  test("reads the event and item rows, and not the lessons", () => {
    const rows = [
      "|6/7(月)|6/8(火)|6/9(水)",
      "行事|朝会||遠足",
      "1|国語|算数|体育",
      "持ち物|||水筒\n帽子",
      "下校|14:30|15:20|14:30"
    ];

    expect(read("来週の予定", rows, widths)).toEqual(["06-07 朝会", "06-09 遠足 [水筒,帽子]"]);
  });

  test("finds the month from hiragana weekdays and the scan date", () => {
    const rows = ["|7|8|9", "|げつ|か|すい", "1|こくご|さんすう|たいいく", "もちもの||うわばき|"];

    expect(read("じかんわり", rows, widths)).toEqual(["06-08 持ち物 [うわばき]"]);
  });

  test("reads an event printed under the date in the header", () => {
    const rows = ["|7日(月)\n全校朝会|8日(火)|9日(水)", "1|国語|算数|体育", "持ち物|||水筒"];

    expect(read("6月の予定", rows, widths)).toEqual(["06-07 全校朝会", "06-09 持ち物 [水筒]"]);
  });
});

describe("annual plans", () => {
  const heading = "令和9年度 年間行事予定";

  test("takes each line's month from the cell beside it, and the year from the school year", () => {
    const candidates = readTable(heading, ["6月|9日(水) 遠足", "3月|3日(金) お別れ会"], [3, 20]);

    expect(candidates.map(({ date }) => date)).toEqual(["2027-06-09", "2028-03-03"]);
  });

  test("reads months that have one short line each", () => {
    const rows = [
      "月|主な行事",
      "6月|12日(土) 授業参観",
      "10月|9日(土) 運動会",
      "1月|11日(火) 始業式"
    ];

    expect(read(heading, rows, [3, 20])).toEqual([
      "06-12 授業参観",
      "10-09 運動会",
      "01-11 始業式"
    ]);
  });

  test("overrules a misread month that no weekday fits", () => {
    const rows = ["10月|2日(土) 運動会", "1月|9日(火) 遠足\n12日(金) 誕生会"];

    expect(read(heading, rows, [3, 20])).toEqual(["10-02 運動会", "11-09 遠足", "11-12 誕生会"]);
  });

  test("reads a month column beside a day column", () => {
    const rows = ["月|日|曜|行事", "6|9|水|遠足", "^|18|金|誕生会", "7|20|火|終業式"];

    expect(read(heading, rows, [2, 2, 2, 12])).toEqual([
      "06-09 遠足",
      "06-18 誕生会",
      "07-20 終業式"
    ]);
  });

  test("reads a planner whose months share one day column", () => {
    const rows = [
      "日|6月|<|7月|<|8月|<",
      "1|火|朝会|木||日|",
      "2|水||金|七夕会|月|",
      "3|木||土||火|登校日"
    ];

    expect(read(heading, rows, [2, 1, 6, 1, 6, 1, 6])).toEqual([
      "06-01 朝会",
      "07-02 七夕会",
      "08-03 登校日"
    ]);
  });
});

test("reads a notice whose fields are in a table", () => {
  const rows = ["日時|6月9日(水) 10:00〜", "場所|体育館", "持ち物|スリッパ"];

  expect(read("保護者会のお知らせ", rows, [4, 20])).toEqual(["06-09 保護者会 10:00 [スリッパ]"]);
});
