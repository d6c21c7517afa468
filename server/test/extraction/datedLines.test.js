import { describe, expect, test } from "vitest";
import { readTexts, formatCandidates } from "./pageFixtures.js";

const readDates = (...texts) => readTexts(...texts).map(({ date }) => date);

describe("printed forms of a date", () => {
  test.each([
    "6月9日(水)",
    "６月９日（水）",
    "6 月　9 日 (水)",
    "6/9(水)",
    "6/ 9",
    "6月9(水)",
    "6月9日(水曜日)",
    "6月9日 水曜日",
    "2027年6月9日(水)",
    "令和9年6月9日(水)",
    "R9/6/9(水)",
    "9年6月9日(水)",
    "6がつ9にち(すい)",
    "六月九日",
    "明日(6月9日)",
    "9日(水)",
    "9 水",
    "6.9(水)",
    "06.09(水)",
    "6/9 WED",
    "6/9㊌"
  ])("reads %s as 9 June", (text) => {
    expect(formatCandidates(readTexts(`${text} 歯科健診`))).toEqual(["06-09 歯科健診"]);
  });

  test("reads a holiday mark beside the weekday", () => {
    expect(formatCandidates(readTexts("7月19日(月・祝) 夏まつり"))).toEqual(["07-19 夏まつり"]);
  });

  test.each([
    ["6月12日(土)・13日(日) 作品展", ["2027-06-12", "2027-06-13"]],
    ["6月2・16日 体操教室", ["2027-06-02", "2027-06-16"]],
    ["6/3、17 体操教室", ["2027-06-03", "2027-06-17"]]
  ])("gives one event for each listed day of %s", (text, expected) => {
    expect(readDates(text)).toEqual(expected);
  });

  test.each([
    "6月14日(月)〜6月16日(水)",
    "6月14日(月)～16日(水)",
    "6/14(月)〜16(水)",
    "6/14〜16",
    "6/14〜16(月〜水)",
    "6月14日から16日まで",
    "6月14日(月)ー16日(水)"
  ])("expands the range %s", (text) => {
    expect(formatCandidates(readTexts(`${text} 個人面談`))).toEqual([
      "06-14 個人面談",
      "06-15 個人面談",
      "06-16 個人面談"
    ]);
  });

  test("takes the start of a range from the month before its end", () => {
    expect(readDates("水泳週間(30日〜7/1日)")).toEqual(["2027-06-30", "2027-07-01"]);
  });

  test("gives only the first day of an open range", () => {
    expect(formatCandidates(readTexts("6月14日(月)〜 面談週間"))).toEqual(["06-14 面談週間"]);
  });
});

describe("months of bare days", () => {
  test("takes the nearest heading's month", () => {
    expect(readDates("6月の予定", "9日(水) 遠足", "7月の主な予定", "2日(金) 七夕会")).toEqual([
      "2027-06-09",
      "2027-07-02"
    ]);
  });

  test("carries down a month that is printed only when it changes", () => {
    expect(readDates("6/28 遠足", "30日 誕生会", "7/2 七夕会", "5日 朝会")).toEqual([
      "2027-06-28",
      "2027-06-30",
      "2027-07-02",
      "2027-07-05"
    ]);
  });

  test("enters the next month when the weekday says so", () => {
    expect(readDates("6月の予定", "30日(水) 遠足", "2日(金) 七夕会")).toEqual([
      "2027-06-30",
      "2027-07-02"
    ]);
  });

  test("keeps the heading's month when the weekdays fit another, and flags the days", () => {
    expect(formatCandidates(readTexts("6月の予定", "2日(金) 七夕会", "20日(火) 終業式"))).toEqual([
      "06-02 七夕会 ?",
      "06-20 終業式 ?"
    ]);
  });

  test("keeps the month for rows out of order", () => {
    expect(readDates("6月の予定", "21日(月) 遠足", "18日(金) 誕生会")).toEqual([
      "2027-06-18",
      "2027-06-21"
    ]);
  });
});

describe("times", () => {
  test.each([
    ["9:45〜11:15", "09:45", "11:15"],
    ["10時〜11時半", "10:00", "11:30"],
    ["午前9時30分から", "09:30", null],
    ["午後1時〜3時", "13:00", "15:00"],
    ["10:15〜12:00(受付9:45〜)", "10:15", "12:00"],
    ["10:20→10:00", "10:00", null],
    ["13:40下校", null, null],
    ["下校13:40", null, null],
    ["11時45分頃下校", null, null],
    ["3・4校時", null, null],
    ["5時間目", null, null],
    ["午前中", null, null]
  ])("reads %s after a title", (text, startTime, endTime) => {
    expect(readTexts(`6月9日(水) 授業参観 ${text}`)).toMatchObject([
      { title: "授業参観", startTime, endTime }
    ]);
  });

  test("keeps a dismissal time as the note", () => {
    expect(readTexts("6月9日(水) 研究授業 13:40下校")[0].note).toBe("13:40下校");
  });
});

describe("audiences", () => {
  test.each([
    ["視力検査23年", ["2年", "3年"]],
    ["3年校外学習", ["3年"]],
    ["講話 5・6年", ["5年", "6年"]],
    ["遠足(1〜3年)", ["1年", "2年", "3年"]],
    ["2年1組 調理実習", ["2年1組"]],
    ["体操教室(4・5歳児)", ["4歳児", "5歳児"]],
    ["お泊まり保育(長)", ["年長"]],
    ["保育参観(りす組)", ["りす組"]],
    ["6年生を送る会", []],
    ["クラブ活動(4年生以上)", ["4年", "5年", "6年"]],
    ["体操教室(年中以上)", ["年中", "年長"]],
    ["5時間授業(6年以外)", []],
    ["全校5時間授業(6年のみ6時間)", []]
  ])("reads %s as one event", (text, audience) => {
    expect(readTexts(`6月9日(水) ${text}`)).toMatchObject([{ audience }]);
  });
});

describe("rows", () => {
  test.each([
    ["two events", ["6月9日(水) 避難訓練、身体測定"], ["06-09 避難訓練", "06-09 身体測定"]],
    ["a title joined by ・", ["6月9日(水) 避難訓練・身体測定"], ["06-09 避難訓練・身体測定"]],
    ["two dates", ["6月9日(水) 遠足 6月10日(木) 誕生会"], ["06-09 遠足", "06-10 誕生会"]],
    [
      "titles before dates",
      ["終業式 7月20日(火) 始業式 9月1日(水)"],
      ["07-20 終業式", "09-01 始業式"]
    ],
    ["a title under its date", ["6月9日(水)", "かみしばい"], ["06-09 かみしばい"]],
    ["a title above its date", ["・夏季保育", "8月3日(火)"], ["08-03 夏季保育"]],
    [
      "an indented second event",
      ["6月9日(水) 遠足", "　　　　　誕生会"],
      ["06-09 遠足", "06-09 誕生会"]
    ],
    [
      "a location after the title",
      ["6月9日(水) 保護者会 14:00〜 体育館"],
      ["06-09 保護者会 14:00"]
    ],
    [
      "a sentence after the title",
      ["6月9日(水) 遠足 お弁当を持たせてください。"],
      ["06-09 遠足 [お弁当]"]
    ],
    [
      "an item inside the title",
      ["6月9日(水) 体操教室(年中組体操服)"],
      ["06-09 体操教室(年中組体操服) [体操服]"]
    ],
    [
      "a bracketed rain date",
      ["6月5日(土) 運動会【予備日6月12日(土)】"],
      ["06-05 運動会", "06-12 運動会(予備日)"]
    ],
    [
      "a conditional rain date",
      ["6月9日(水) 遠足(雨天時は11日(金)に延期)"],
      ["06-09 遠足", "06-11 遠足(予備日)"]
    ],
    ["a rain remark without a date", ["6月9日(水) 遠足 雨天中止・予備日なし"], ["06-09 遠足"]],
    ["an exception date", ["6月9日(水) 相談日 ※5年は6/23(水)"], ["06-09 相談日", "06-23 相談日 ?"]],
    ["a deadline in brackets", ["確認票(6月4日(金)締切)"], ["06-04 確認票締切"]],
    [
      "a long row above another",
      ["6月3日(木) 歯科健診 ※歯みがきをして登園", "6月4日(金) 朝会"],
      ["06-03 歯科健診", "06-04 朝会"]
    ],
    ["a list of birthdays", ["☆6月生まれのおともだち☆", "6月3日 やまだ はなこ"], []],
    ["a number of nights", ["6月19日(土) キャンプ(1泊2日)"], ["06-19 キャンプ(1泊2日)"]],
    ["grades after a comma", ["6月9日(水)、5・6年遠足"], ["06-09 5・6年遠足"]],
    ["a grade after a slash date", ["6/1 5年遠足"], ["06-01 5年遠足"]],
    ["a staff meeting", ["6月9日(水) 職員会議"], ["06-09 職員会議 ?"]],
    [
      "numbered sessions",
      ["◆親子教室", "①6月3日 ②6月17日 10:00〜"],
      ["06-03 親子教室 10:00", "06-17 親子教室 10:00"]
    ]
  ])("reads %s", (_name, texts, expected) => {
    expect(formatCandidates(readTexts(...texts))).toEqual(expected);
  });

  test.each([
    ["6月9日(水) 遠足(予備日)", "rainDate"],
    ["6月11日(金) 写真申込〆切", "deadline"],
    ["6月11日(金) 写真申込メ切", "deadline"],
    ["6月7日(月) 振替休業日(運動会)", "event"]
  ])("gives %s the kind %s", (text, kind) => {
    expect(readTexts(text)).toMatchObject([{ kind }]);
  });
});

describe("traps", () => {
  test.each([
    "令和9年5月31日",
    "令和9年5月31日発行 第3号",
    "令和6年4月2日生まれ〜",
    "6月9日 はなこちゃん",
    "誕生会(4月生まれ)",
    "7月3日間のみ 実施",
    "給食4日分 返金",
    "電話 555-0123 本町2-3-4",
    "延長保育 250円/30分",
    "7・8月号 第12回 台風9号",
    "3/4",
    "【6/16〜7/15の予定】",
    "学習予定(14日〜18日)",
    "7月中旬くらいまで 作品募集"
  ])("finds no event in %s", (text) => {
    expect(readTexts(text)).toEqual([]);
  });
});
