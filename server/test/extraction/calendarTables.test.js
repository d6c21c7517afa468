import { describe, expect, test } from "vitest";
import {
  createLine,
  createPage,
  createTable,
  formatCandidates,
  readPages,
  readTable,
  readTableRows
} from "./pageFixtures.js";

describe("calendar grids", () => {
  const readGrid = (...rows) =>
    readTableRows("6月の予定", ["月|火|水|木|金", ...rows], [7, 7, 7, 7, 7]);

  test("reads seven columns", () => {
    const rows = ["日|月|火|水|木|金|土", "||1|2\n遠足|3|4|5", "6|7|8|9|10|11|12\n運動会"];

    expect(readTableRows("6月の予定", rows, Array(7).fill(14))).toEqual([
      "06-02 遠足",
      "06-12 運動会"
    ]);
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

    expect(readTableRows("6月の予定", rows, Array(5).fill(7))).toEqual(["06-09 遠足"]);
  });

  test("reads each line of a cell as an event", () => {
    expect(readGrid("7|8|9\n給食開始\n身体測定|10|11")).toEqual([
      "06-09 給食開始",
      "06-09 身体測定"
    ]);
  });

  test("reads the time after a lesson count as the dismissal", () => {
    const rows = ["月|火|水|木|金", "7|8|9\n歯科検診\n5時間 14:20|10|11"];

    expect(readTable("6月の予定", rows, Array(5).fill(9))).toMatchObject([
      { title: "歯科検診", startTime: null, dismissalTime: "14:20" }
    ]);
  });

  test("joins a title that wraps", () => {
    expect(readGrid("7|8|9\n写真\n申し込み\n締め切り|10|11")).toEqual([
      "06-09 写真申し込み締め切り"
    ]);
  });

  test("joins a katakana title that wraps before the border", () => {
    expect(readGrid("7|8|9\nキッズ\nダンス|10|11")).toEqual(["06-09 キッズダンス"]);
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

    expect(readTableRows("来週の予定", rows, widths)).toEqual([
      "06-07 朝会",
      "06-09 遠足 [水筒,帽子]"
    ]);
  });

  test("finds the month from hiragana weekdays and the scan date", () => {
    const rows = ["|7|8|9", "|げつ|か|すい", "1|こくご|さんすう|たいいく", "もちもの||うわばき|"];

    expect(readTableRows("じかんわり", rows, widths)).toEqual(["06-08 持ち物 [うわばき]"]);
  });

  test("reads an event printed under the date in the header", () => {
    const rows = ["|7日(月)\n全校朝会|8日(火)|9日(水)", "1|国語|算数|体育", "持ち物|||水筒"];

    expect(readTableRows("6月の予定", rows, widths)).toEqual([
      "06-07 全校朝会",
      "06-09 持ち物 [水筒]"
    ]);
  });
});

describe("annual plans", () => {
  const heading = "令和9年度 年間行事予定";

  test("takes each line's month from the cell beside it, and the year from the school year", () => {
    const candidates = readTable(heading, ["6月|9日(水) 遠足", "3月|3日(金) お別れ会"], [3, 20]);

    expect(candidates.map(({ date }) => date)).toEqual(["2027-06-09", "2028-03-03"]);
  });

  test("recognizes the plan when 年間 is misread as 年問", () => {
    const candidates = readTable(
      "令和9年度 年問行事予定",
      ["6月|9日(水) 遠足", "3月|31日(金) 離任式"],
      [3, 20]
    );

    expect(candidates[1].date).toBe("2028-03-31");
  });

  test("reads months that have one short line each", () => {
    const rows = [
      "月|主な行事",
      "6月|12日(土) 授業参観",
      "10月|9日(土) 運動会",
      "1月|11日(火) 始業式"
    ];

    expect(readTableRows(heading, rows, [3, 20])).toEqual([
      "06-12 授業参観",
      "10-09 運動会",
      "01-11 始業式"
    ]);
  });

  test("keeps a printed month that no weekday fits, and flags its days", () => {
    const rows = ["10月|2日(土) 運動会", "1月|9日(火) 遠足\n12日(金) 誕生会"];

    expect(readTableRows(heading, rows, [3, 20])).toEqual([
      "10-02 運動会",
      "01-09 遠足 ?",
      "01-12 誕生会 ?"
    ]);
  });

  test("reads a month column beside a day column", () => {
    const rows = ["月|日|曜|行事", "6|9|水|遠足", "^|18|金|誕生会", "7|20|火|終業式"];

    expect(readTableRows(heading, rows, [2, 2, 2, 12])).toEqual([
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

    expect(readTableRows(heading, rows, [2, 1, 6, 1, 6, 1, 6])).toEqual([
      "06-01 朝会",
      "07-02 七夕会",
      "08-03 登校日"
    ]);
  });
});

test("reads a notice whose fields are in a table", () => {
  const rows = ["日時|6月9日(水) 10:00〜", "場所|体育館", "持ち物|スリッパ"];

  expect(readTableRows("保護者会のお知らせ", rows, [4, 20])).toEqual([
    "06-09 保護者会 10:00 [スリッパ]"
  ]);
});

test("gives a daily dismissal time to each event of its day, and makes no row of it", () => {
  const rows = [
    "月|火|水|木|金",
    "5/31\n14:40下校|6/1\n朝会\n14:40下校|2\n歯科検診\n避難訓練\n13:50下校|3\n14:40下校|4\n14:40下校",
    "7\n14:40下校|8\n14:40下校|9\n13:50下校|10\n14:40下校|11\n14:40下校"
  ];

  expect(readTable("6月の予定", rows, [9, 9, 9, 9, 9])).toMatchObject([
    { title: "朝会", dismissalTime: "14:40" },
    { title: "歯科検診", dismissalTime: "13:50" },
    { title: "避難訓練", dismissalTime: "13:50" }
  ]);
});

test("gives the sheet's title to days that are listed under their months", () => {
  const rows = ["6月|7月", "12(土)\n26(土)|10(土)"];

  expect(readTable("書道教室のご案内", rows, [6, 6])).toMatchObject([
    { date: "2027-06-12", title: "書道教室" },
    { date: "2027-06-26", title: "書道教室" },
    { date: "2027-07-10", title: "書道教室" }
  ]);
});

test("does not take a cell whose border is lost between two days for a list of days", () => {
  const table = createTable(
    ["月|火|水|木|金", "7|8|9|10|11", "14|<|16|17\n遠足|18"],
    Array(5).fill(7)
  );
  const { lines, box } = table.cells.find(({ columnSpan }) => columnSpan === 2);
  lines.push(createLine("15", { x: box.x + box.width / 2 + 8, y: box.y + 8 }));
  lines.push(createLine("1", { x: box.x + box.width / 2, y: box.y + 100 }));

  expect(formatCandidates(readPages([createPage([], [table])]))).toEqual(["06-17 遠足"]);
});
