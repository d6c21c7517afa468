import { describe, expect, test } from "vitest";
import {
  createLine,
  createPage,
  createTable,
  formatCandidates,
  readPages,
  readTable,
  readTableRows,
  readTextRows,
  readTexts
} from "./pageFixtures.js";

describe("a menu", () => {
  const ROWS = [
    "1|火|ごはん 牛乳 みそ汁",
    "2|水|お誕生会",
    "3|木|パン 牛乳 サラダ",
    "4|金|カレーライス ゼリー"
  ];

  test.each([
    ["its heading", "6月の献立表", ROWS],
    ["its column header", "6月号", ["日|曜|こんだて", ...ROWS]],
    ["its dishes", "6月号", ROWS]
  ])("that is known by %s gives only its special event", (_name, heading, rows) => {
    expect(readTableRows(heading, rows, [2, 2, 14])).toEqual(["06-02 お誕生会"]);
  });

  test("in a list gives only its special event", () => {
    expect(readTextRows("6月の献立", "1日(火) ちらしずし", "2日(水) お誕生会")).toEqual([
      "06-02 お誕生会"
    ]);
  });
});

describe("a lesson plan", () => {
  test("gives its special event, and one row for another day's items", () => {
    const rows = [
      "日|曜|学習内容|持ち物",
      "7|月|国語\n算数\n社会|はさみ\nのり",
      "8|火|身体測定\n国語|",
      "9|水|理科\n音楽|"
    ];

    expect(readTableRows("6月の予定", rows, [2, 2, 10, 8])).toEqual([
      "06-07 持ち物 [はさみ,のり]",
      "06-08 身体測定"
    ]);
  });

  test("takes its dates from the title when its columns have only weekdays", () => {
    const rows = [
      "校時|月|火|水|木|金",
      "1|国語|図工\n絵の具|算数|国語|社会",
      "2|算数|国語|音楽|避難訓練|理科"
    ];

    expect(readTableRows("時間割(6月7日〜11日)", rows, [2, 8, 8, 8, 8, 8])).toEqual([
      "06-08 持ち物 [絵の具]",
      "06-10 避難訓練"
    ]);
  });
});

describe("dismissal times", () => {
  test.each([
    ["6月9日(水) 研究授業 13:40下校", "13:40"],
    ["6月9日(水)は終業式です。降園は11時30分です。", "11:30"],
    ["6月9日(水) 遠足 お迎え3時", "15:00"],
    ["6月9日(水) 遠足 9:00〜14:00", null]
  ])("reads %s", (text, dismissalTime) => {
    expect(readTexts(text)).toMatchObject([{ dismissalTime }]);
  });

  test("come from a table's 下校 column", () => {
    const rows = ["日|曜|行事|下校", "8|火||15:20", "9|水|研究授業|13:40"];

    expect(readTable("6月の予定", rows, [2, 2, 8, 5])).toMatchObject([
      { title: "研究授業", dismissalTime: "13:40" }
    ]);
  });

  test("make no row when every day prints one", () => {
    const rows = ["8|火|14:40下校", "9|水|遠足\n13:50下校", "10|木|14:40下校"];

    expect(readTableRows("6月の予定", rows, [2, 2, 12])).toEqual(["06-09 遠足"]);
  });
});

describe("a planner", () => {
  test("without a title keeps March in the school year", () => {
    const rows = ["日|10月|11月|12月|1月|2月|3月", "1|運動会|||||", "2||||||お別れ会"];

    const candidates = readPages(
      [createPage([], [createTable(rows, [2, 5, 5, 5, 5, 5, 5])])],
      "2027-04-26"
    );

    expect(candidates.map(({ date }) => date)).toEqual(["2027-10-01", "2028-03-02"]);
  });

  test("keeps a month whose header is misread, and flags it", () => {
    const rows = ["日|6月|7且|8月|9月", "1|朝会|||", "2||七夕会||"];

    expect(readTableRows("令和9年度 年間行事予定", rows, [2, 5, 5, 5, 5])).toEqual([
      "06-01 朝会",
      "07-02 七夕会 ?"
    ]);
  });
});

describe("a line whose row is uncertain", () => {
  test("is flagged in a list", () => {
    const line = { ...createLine("6月9日(水) 遠足"), isLayoutUncertain: true };

    expect(formatCandidates(readPages([createPage([line])]))).toEqual(["06-09 遠足 ?"]);
  });

  test("is flagged in a table, and the other rows are not", () => {
    const table = createTable(["6/8(火)|朝会", "6/9(水)|遠足"], [6, 8]);
    table.cells.at(-1).lines[0].isLayoutUncertain = true;

    expect(formatCandidates(readPages([createPage([], [table])]))).toEqual([
      "06-08 朝会",
      "06-09 遠足 ?"
    ]);
  });
});

test("gives each of two sheets in one photo its own month", () => {
  const lines = [
    createLine("6月号", { y: 100 }),
    createLine("9日 遠足"),
    createLine("7月号", { y: 2100 }),
    createLine("9日 誕生会", { y: 2600 })
  ];
  const page = createPage(lines);
  const [sheet] = page.sheets;
  page.sheets.push({ ...sheet, box: { ...sheet.box, y: sheet.box.height } });

  expect(readPages([page])).toMatchObject([
    { date: "2027-06-09", source: { pageIndex: 0 } },
    { date: "2027-07-09", source: { pageIndex: 0 } }
  ]);
});

test("takes no item from the ingredients of a menu", () => {
  const rows = ["日|曜|献立|材料", "8|火|ごはん みそ汁|ぶた肉", "9|水|パン スープ|焼きのり"];

  expect(readTableRows("6月の献立", rows, [2, 2, 10, 10])).toEqual([]);
});

test("finds a day off in a menu", () => {
  const rows = ["日|曜|献立", "7|月|ふりかえ休業日", "8|火|ごはん みそ汁", "9|水|パン スープ"];

  expect(readTableRows("6月の献立", rows, [2, 2, 10])).toEqual(["06-07 ふりかえ休業日"]);
});

test("finds an event in kana among the lessons of a weekly plan", () => {
  const rows = [
    "|7日(月)|8日(火)|9日(水)",
    "1|こくご|さんすう|こくご",
    "2|さんすう|しりょくけんさ|たいいく",
    "3|せいかつ|こくご|おんがく"
  ];

  expect(readTable("6月 じかんわり", rows, [2, 8, 8, 8])).toMatchObject([
    { date: "2027-06-08", title: "しりょくけんさ" }
  ]);
});
