import { describe, expect, test } from "vitest";
import {
  createLine,
  readLines,
  readPlainRows,
  readPlainText,
  readTableRows
} from "./pageFixtures.js";

const DATE_FIELD = "日時 6月12日(土)";

describe("the title of a flyer", () => {
  test.each([
    [["●竹細工教室●〜地元の竹で作る〜"], "竹細工教室"],
    [["■親子ヨガ教室", "〜朝の光のなかで〜"], "親子ヨガ教室"],
    [["『 七夕まつり 』"], "七夕まつり"],
    [["みどりフェスタ2027"], "みどりフェスタ2027"],
    [["■夏休み こども映画会"], "夏休み こども映画会"],
    [["みどり市PTA連合会", "", "家庭教育講演会"], "家庭教育講演会"],
    [["■星空観察会", "見るだけの参加も大歓迎"], "星空観察会"],
    [["ふしぎラボ", "色が変わる水を調べよう!"], "ふしぎラボ"],
    [["■健康体操教室", "「動く・笑う」で元気に!"], "健康体操教室"],
    [["英語であそぼう", "2歳対象"], "英語であそぼう"],
    [["■親子体操入門", "《2回講座》"], "親子体操入門"],
    [["■物品販売(体操服・通学かばん・上靴)"], "物品販売"],
    [["消防署見学の日程がかわりました"], "消防署見学"],
    [["着衣水泳の実施と持ち物について"], "着衣水泳"],
    [["今年度最後の運営委員会を開催します。"], "運営委員会"],
    [["■夏の講座", "", "■竹を編む"], "竹を編む"]
  ])("is read from %j", (lines, expected) => {
    expect(readPlainText(...lines, DATE_FIELD).candidates).toMatchObject([{ title: expected }]);
  });
});

test("reads a date with its venue as the event's, and not as the issue date", () => {
  const lines = ["町民運動会のご案内", "1.開催期日", "令和9年6月12日(土) 於:みどり小学校"];

  expect(readPlainRows(...lines)).toEqual(["06-12 町民運動会"]);
});

test("repeats a title for a session after a line with only a time", () => {
  const lines = ["■おはなし会", "6月9日(水)", "10:00〜11:00", "6月23日(水)"];

  expect(readPlainText(...lines).candidates.map(({ title }) => title)).toEqual([
    "おはなし会",
    "おはなし会"
  ]);
});

test("takes a session's number and classes for no title", () => {
  const lines = ["奉仕作業について", "第1回 6月12日(土) 各学年1組"];

  expect(readPlainText(...lines).candidates).toMatchObject([{ title: "奉仕作業" }]);
});

describe("the table of a course", () => {
  test("has its events under 学習内容", () => {
    const rows = ["期日|学習内容", "6/10(木)|防犯の心得", "7/8(木)|苔玉づくり"];

    expect(readTableRows("寿大学", rows, [8, 12])).toEqual([
      "06-10 防犯の心得",
      "07-08 苔玉づくり"
    ]);
  });

  test("leaves the second topic of a session unchecked", () => {
    const rows = ["期日|内容", "6/10(木)|開講式、体力測定", "7/8(木)|苔玉づくり"];

    expect(readTableRows("寿大学", rows, [8, 12])).toContain("06-10 体力測定 ?");
  });

  test("takes no item from a misread time", () => {
    const rows = ["期日|時間|内容", "6/10(木)|92〜7のり|開講式", "7/8(木)|10:00|苔玉づくり"];

    expect(readTableRows("寿大学", rows, [8, 8, 12])).toContain("06-10 開講式");
  });
});

test("takes the groups on duty for no title", () => {
  const rows = ["実施日|当番", "6/12(土)|1班・子ども会", "6/13(日)|2班・婦人会"];

  expect(readTableRows("夜回りのお知らせ", rows, [8, 12])[0]).toMatch(/^06-12 夜回り/);
});

test("takes the 内容 beside a 行事名 for no event", () => {
  const rows = [
    "日時|行事名|内容",
    "6/10(木)|育児相談|看護師と個別相談",
    "6/12(土)|親子教室|飾りづくり"
  ];

  expect(readTableRows("6月の予定", rows, [8, 8, 12])).toEqual([
    "06-10 育児相談",
    "06-12 親子教室"
  ]);
});

test.each([
  ["6月9日(水) 《午前》発達相談 予約制", "06-09 発達相談"],
  ["6月9日(水) 身体測定 0歳児専用", "06-09 身体測定 0歳児専用"]
])("finds one event in %s", (row, expected) => {
  expect(readPlainRows(row)).toEqual([expected]);
});

test("takes the time of the return for no start", () => {
  const lines = ["修学旅行について", "期日 6月3日(木)・4日(金)", "帰着 4日 午後5時"];

  expect(readPlainRows(...lines)).toEqual(["06-03 修学旅行", "06-04 修学旅行"]);
});

test.each(["対 象小学生 20人", "●対象小学3〜6年生20人"])("reads %s as a field", (field) => {
  expect(readPlainRows("■工作教室", DATE_FIELD, field, "持ち物 はさみ")).toEqual([
    "06-12 工作教室 [はさみ]"
  ]);
});

test("reads a label whose characters are far apart", () => {
  const lines = [
    createLine("■水彩画教室", { y: 560 }),
    createLine("【日", { y: 600 }),
    createLine("時】6月12日(土)", { x: 220, y: 600 })
  ];

  expect(readLines(lines)).toEqual(["06-12 水彩画教室"]);
});
