import { describe, expect, test } from "vitest";
import {
  createLine,
  createLines,
  readLines,
  readTable,
  readTexts,
  formatCandidates,
  readTableRows,
  readTextRows
} from "./pageFixtures.js";

const readJune = (...texts) => formatCandidates(readTexts("6月の予定", ...texts));

describe("lists", () => {
  test("repeats the title above for a ditto mark", () => {
    expect(readJune("9日(水) 身体測定(乳児)", "10日(木) 〃(幼児)")).toEqual([
      "06-09 身体測定(乳児)",
      "06-10 身体測定(幼児)"
    ]);
  });

  test("reads a marked row with leader dots before its days", () => {
    expect(readJune("※えいご…9日、23日")).toEqual(["06-09 えいご", "06-23 えいご"]);
  });

  test("takes a bulleted line under a lone date for its title", () => {
    expect(readJune("9日(水)", "●保育参観")).toEqual(["06-09 保育参観"]);
  });

  test("treats 通常登校 beside an event as a note", () => {
    expect(readJune("9日(水) 始業式 通常登校")).toEqual(["06-09 始業式"]);
  });

  test("treats the text after an event's name and a colon as its agenda", () => {
    expect(readJune("9日(水) 役員会:会計報告、予算審議")).toEqual(["06-09 役員会"]);
  });

  test("keeps 生徒会 with the event that it holds", () => {
    expect(readJune("9日(水) 生徒会役員選挙")).toEqual(["06-09 生徒会役員選挙"]);
  });

  test("moves a long bracket from the title to the note", () => {
    expect(readTexts("6月9日(水) 荷物点検(大きいかばんで登校する)")).toMatchObject([
      { title: "荷物点検", note: "大きいかばんで登校する" }
    ]);
  });

  test("does not take a hiragana class name for a title", () => {
    expect(readJune("1ねん2くみ 6がつ7にち〜11にち")).toEqual([]);
  });

  test("ignores the dashes of a frame", () => {
    expect(readLines(createLine("l", { x: 20 }), createLine("6月9日(水) 遠足"))).toEqual([
      "06-09 遠足"
    ]);
  });
});

describe("columns", () => {
  test("does not take a gap in the masthead for the gutter", () => {
    const masthead = [createLine("学校だより", { x: 300, y: 100, size: 60 })];
    const left = createLines(["6月の予定", "9日(水) 朝会", "10日(木) 誕生会"], { x: 100 });
    const right = createLines(["7月の予定", "1日(木) 七夕会", "2日(金) 遠足"], { x: 500 });

    expect(readLines(masthead, createLine("第3号", { x: 1200, y: 560 }), left, right)).toEqual([
      "06-09 朝会",
      "06-10 誕生会",
      "07-01 七夕会",
      "07-02 遠足"
    ]);
  });

  test("does not give a row the second title of a day in the next list", () => {
    const days = ["7日(月)", "8日(火)", "9日(水)", "10日(木)"];
    const left = [
      createLines(["6月の予定", ...days]),
      createLines(["朝会", "遠足", "誕生会", "身体測定"], { x: 300, y: 636 })
    ];
    const right = [
      createLines(["7月の予定", "1日(木)", "2日(金)", "5日(月)"], { x: 700 }),
      createLines(["七夕会", "保育参観", "避難訓練", "内科検診"], { x: 900, y: 636 })
    ];

    expect(readLines(...left, ...right).slice(3)).toEqual([
      "06-10 身体測定",
      "07-01 七夕会",
      "07-02 保育参観",
      "07-05 避難訓練",
      "07-05 内科検診"
    ]);
  });

  test("does not give a row the bulleted item of the column beside it", () => {
    expect(readLines(createLine("6月9日(水) 朝会"), createLine("・水筒", { x: 550 }))).toEqual([
      "06-09 朝会"
    ]);
  });
});

describe("sentences", () => {
  test.each([
    ["9日(水)に牛乳パックを2本使います。", "06-09 牛乳パック [牛乳パック]"],
    ["9日(水)は遠足です。お弁当がいります。", "06-09 遠足 [お弁当]"],
    ["避難訓練は23日です。", "06-23 避難訓練"],
    ["来月7日(水)には七夕集会があります。", "07-07 七夕集会"],
    ["就労証明書の提出は11日(金)までです。", "06-11 就労証明書の提出 [就労証明書]"],
    ["毛糸などを、11日(金)までに持たせてください。", "06-11 毛糸 [毛糸]"],
    ["植木鉢は、11日(金)までに持ってきてください。", "06-11 植木鉢 [植木鉢]"],
    ["上ばきを持ち帰ります。14日(月)に持たせてください。", "06-14 上ばき [上ばき]"],
    ["9日(水)は歯科検診です。手鏡がありましたら持たせてください。", "06-09 歯科検診 [手鏡]"]
  ])("reads %s", (text, expected) => {
    expect(readJune(text)).toEqual([expected]);
  });

  test("reads a deadline without a verb", () => {
    expect(readJune("◆バザー", "申込は6月11日(金)まで!")).toEqual(["06-11 バザーの申し込み"]);
  });
});

describe("tables", () => {
  test("replaces an impossible school year by the current one", () => {
    const rows = ["日付|行事", "6月9日(水)|遠足", "1月11日(火)|始業式"];

    const candidates = readTable("令和99年度 年間行事予定", rows, [8, 10]);

    expect(candidates.map(({ date }) => date)).toEqual(["2027-06-09", "2028-01-11"]);
  });

  test("skips rows that have only a month among full dates", () => {
    const rows = ["6月6日(日)|役員会", "7月|集金", "8月|清掃", "9月5日(日)|防災訓練", "10月|会議"];

    expect(readTableRows("活動予定", [...rows, "11月7日(日)|総会"], [8, 10])).toEqual([
      "06-06 役員会",
      "09-05 防災訓練",
      "11-07 総会"
    ]);
  });

  test("reads a bare range and skips a vague day in a plan for the school year", () => {
    const rows = [
      "月|日|行事",
      "7|21〜22|ラジオ体操",
      "10|中旬|秋祭り",
      "12|19|大掃除",
      "3|12|送別会"
    ];

    const candidates = readTable("2027年度 子ども会 行事予定", rows, [2, 5, 10]);

    expect(candidates.map(({ date }) => date)).toEqual([
      "2027-07-21",
      "2027-07-22",
      "2027-12-19",
      "2028-03-12"
    ]);
  });

  test("flags every day when the weekdays contradict the month", () => {
    const rows = ["日|曜|行事", "7|木|朝会", "8|金|遠足", "9|土|誕生会"];

    const summaries = readTableRows("6月の予定", rows, [2, 2, 10]);

    expect(summaries.map((summary) => summary.at(-1))).toEqual(["?", "?", "?"]);
  });

  test("does not take rows of month headers for weeks", () => {
    const rows = [
      "6月|7月|8月|9月|10月",
      "9日(水)\n遠足|7日(水)\n七夕会|||",
      "11月|12月|1月|2月|3月",
      "|||3日(木)\n豆まき|"
    ];

    expect(readTableRows("令和9年度 年間行事予定", rows, [8, 8, 8, 8, 8])).toEqual([
      "06-09 遠足",
      "07-07 七夕会",
      "02-03 豆まき"
    ]);
  });

  test.each([
    ["園外保育\n弁当・水筒", "06-09 園外保育 [弁当,水筒]"],
    ["6月生まれ\n誕生会", "06-09 6月生まれ誕生会"]
  ])("reads the two lines of the cell %j as one event", (cell, expected) => {
    const rows = ["日|曜|行事", `9|水|${cell}`, "10|木|"];

    expect(readTableRows("6月の予定", rows, [2, 2, 12])).toEqual([expected]);
  });
});

test("reads the month of a heading between wave dashes", () => {
  expect(readTextRows("〜8月の主な予定〜", "2日 登校日", "9日 プール開放")).toEqual([
    "08-02 登校日",
    "08-09 プール開放"
  ]);
});

test("keeps a deadline's words with what is due", () => {
  expect(readTextRows("6月11日(金) 卒業文集 清書〆切")).toEqual(["06-11 卒業文集清書〆切"]);
});

test.each([
  ["6月12日 土曜参観日→6月14日(月)代休", "06-12 土曜参観日"],
  ["6月9日(水) 交通安全教室(1年)自転車教室(3年)", "06-09 自転車教室(3年)"]
])("finds the title in %s", (row, expected) => {
  expect(readTextRows(row)).toContain(expected);
});

test("takes the number of a line for no month", () => {
  expect(readTextRows("1 10月13日(水) 給食試食会")).toEqual(["10-13 給食試食会"]);
});
