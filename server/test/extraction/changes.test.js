import { describe, expect, test } from "vitest";
import {
  formatCandidates,
  readPlainRows,
  readPlainText,
  readTable,
  readTableRows,
  readTexts
} from "./pageFixtures.js";

const listOtherDates = (...lines) => readPlainText(...lines).otherDates.map(({ date }) => date);

describe("cancellations", () => {
  test.each([
    ["6月9日(水) 親子遠足(中止)", "親子遠足"],
    ["6月9日(水) 英語教室お休み", "英語教室"],
    ["6月9日(水) マラソン大会は中止", "マラソン大会"],
    ["6月9日(水)の遠足は中止します。", "遠足"]
  ])("returns %s under the event's own title, with a warning", (text, title) => {
    expect(readTexts(text)).toMatchObject([{ date: "2027-06-09", title, warnings: ["cancelled"] }]);
  });

  test("returns an event that is called off without a date", () => {
    expect(readTexts("マラソン大会は中止")).toMatchObject([
      { date: null, title: "マラソン大会", warnings: ["cancelled"] }
    ]);
  });

  test("marks the row of an event that a later sentence calls off", () => {
    expect(readTexts("6月9日(水) 遠足", "6月10日(木) 誕生会", "※遠足は中止します。")).toMatchObject(
      [
        { title: "遠足", warnings: ["cancelled"] },
        { title: "誕生会", warnings: [] }
      ]
    );
  });

  test("does not cancel an event under a condition", () => {
    expect(readTexts("6月9日(水)は遠足です。雨天の場合、遠足は中止します。")).toMatchObject([
      { warnings: [] }
    ]);
  });
});

describe("a replaced date", () => {
  const CHANGES = [
    "遠足 6月9日(水)→6月16日(水)",
    "遠足 ~~6月9日(水)~~ 6月16日(水)",
    `遠足 ${[..."6月9日(水)"].join("\u0336")}\u0336 6月16日(水)`,
    "遠足は6月9日(水)から6月16日(水)に変更します。",
    "遠足について\n変更前 6月9日(水)\n変更後 6月16日(水)"
  ];

  test.each(CHANGES)("gives only the new date of %j", (text) => {
    expect(formatCandidates(readPlainText(text).candidates)).toEqual(["06-16 遠足"]);
  });

  test.each(CHANGES)("lists the old date of %j among the other dates", (text) => {
    expect(listOtherDates(text)).toEqual(["2027-06-09"]);
  });

  test("flags two dates with nothing between them, as one may be struck out", () => {
    const candidates = readTexts("遠足について", "日時 6月9日(水) 6月16日(水)");

    expect(formatCandidates(candidates)).toEqual(["06-09 遠足 ?", "06-16 遠足 ?"]);
  });
});

describe("other dates", () => {
  test("hold a future date that names no event, with its source", () => {
    const text = "6月14日以降の予定は変更になる場合があります。";

    expect(readPlainText(text).otherDates).toEqual([
      { date: "2027-06-14", source: { pageIndex: 0, text, boundingBox: null } }
    ]);
  });

  test("hold the end of a range that is too long to expand", () => {
    expect(listOtherDates("6月14日(月)〜7月16日(金) 水泳指導")).toEqual(["2027-07-16"]);
  });

  test.each([
    ["an issue date", ["令和9年5月31日"]],
    ["a past date", ["5月22日(土)に運動会を行いました。"]],
    ["a birth date", ["対象 4月2日生まれ以降"]],
    ["a birthday", ["6月生まれのおともだち", "6月3日 やまだ はなこ"]],
    ["a menu day", ["6月の献立", "1日(火) ごはん 牛乳 みそ汁"]],
    ["a candidate's date", ["6月9日(水) 遠足", "6月9日以降は未定です。"]]
  ])("do not hold %s", (_name, lines) => {
    expect(listOtherDates(...lines)).toEqual([]);
  });
});

test("reads から and へ as a change of date, and not as a range", () => {
  const [candidate] = readPlainText("発表会は6月1日(火)から6月15日(火)へ繰り下げます。").candidates;

  expect(candidate).toMatchObject({ date: "2027-06-15", title: "発表会", warnings: [] });
});

test("does not check a date that was only planned", () => {
  const [candidate] = readPlainText(
    "6月9日(水)に予定していた個人面談ですが、出張が入りました。"
  ).candidates;

  expect(candidate.confidence).toBeLessThan(0.7);
});

test.each([
  "6月9日(水)の遠足ですが、都合により16日(水)へ日程を移すことになりました。",
  "6/9(水)の遠足、6/16(水)で仕切り直しさせてください。",
  "遠足は6/9(水)じゃなくて6/16(水)です!",
  "6月9日(水)の遠足はいったん白紙とします。"
])("does not check the old date of %s", (text) => {
  const rows = formatCandidates(readPlainText(text).candidates);

  expect(rows.filter((row) => row.startsWith("06-09") && !row.endsWith("?"))).toEqual([]);
});

test("gives only the new date of an event that is moved forward", () => {
  const text = "6月16日(水)とご案内していた参観を、6月9日(水)に早めます。";

  expect(readPlainText(text).candidates).toMatchObject([{ date: "2027-06-09", title: "参観" }]);
});

test.each([
  "6月9日(水)の川遊びですが、水がにごっており、今年は取りやめます。",
  "6月9日(水)の川遊びはナシです。",
  "川遊びの取りやめについて\n6月9日(水) 川遊び"
])("flags the event that %j calls off", (text) => {
  expect(readPlainText(text).candidates).toMatchObject([
    { title: "川遊び", warnings: ["cancelled"] }
  ]);
});

test("moves an event that is put off to its new day", () => {
  const lines = ["6月12日(土)の夏まつりは先送りにします。", "新しい日にち 6月19日(土)"];

  expect(readPlainText(...lines).candidates.at(-1)).toMatchObject({
    date: "2027-06-19",
    title: "夏まつり"
  });
});

test("reads the day for when an event cannot be held as its rain date", () => {
  const lines = ["6月9日(水) 着衣水泳", "入水できないときは6月11日(金)に実施します。"];

  expect(readPlainText(...lines).candidates[1].kind).toBe("rainDate");
});

test("reads the new column of a table of changes", () => {
  const rows = ["|変更前|変更後", "期日|6月9日(水)|6月16日(水)", "時間|午前8時|午前9時"];

  expect(readTableRows("バス旅行の日程変更について", rows, [4, 8, 8])).toEqual([
    "06-16 バス旅行 09:00"
  ]);
});

test("replaces the date that としていた follows", () => {
  expect(readPlainRows("6月9日(水)としていた離任式を、6月16日(水)に行います。")).toEqual([
    "06-16 離任式"
  ]);
});

test("calls nothing off for the days on which an alert is issued", () => {
  expect(readPlainRows("警報が出た日は、外あそびを中止します。")).toEqual([]);
});

test("finds the new column of a table of changes when it comes first", () => {
  const rows = ["変更後|変更前|行事", "6月16日(水)|6月9日(水)|遠足"];

  expect(readTable("日程変更のお知らせ", rows, [8, 8, 8])).toMatchObject([
    { date: "2027-06-16", title: "遠足" }
  ]);
});

test("keeps the items that a table of changes leaves as they were", () => {
  const rows = ["|変更前|変更後", "日時|6月9日(水)|6月16日(水)", "持ち物|水筒、弁当|同左"];

  expect(readTableRows("遠足の日程変更のお知らせ", rows, [4, 8, 8])).toEqual([
    "06-16 遠足 [水筒,弁当]"
  ]);
});
