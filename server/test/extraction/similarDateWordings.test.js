import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText, readPlainTitles, readTextRows } from "./pageFixtures.js";

// Each date, time or change resembles a form that has another meaning.

describe("a date that is no duration", () => {
  test.each([
    ["参観のあと6月11日(金)までに同意書を提出してください。", "06-11 同意書の提出"],
    ["遠足は15日を予定しています。", "06-15 遠足"],
    ["今月の15日に参観を行います。", "06-15 参観"],
    ["来月の7日は七夕会です。", "07-07 七夕会"],
    ["来週15日に歯科健診があります。", "06-15 歯科健診"]
  ])("is read in %s", (text, expected) => {
    expect(readPlainTitles("6月号", text)).toEqual([expected]);
  });
});

describe("a text that changes no date", () => {
  test("keeps the day of an event with a day off in lieu", () => {
    expect(readPlainTitles("6月5日(土) 運動会(6月7日(月)に振替休業)")).toContain("06-05 運動会");
  });

  test("keeps the day of an event before another change", () => {
    const text = "6月9日(水)は避難訓練を行い、6月10日(木)は下校時刻を14時に変更します。";

    expect(readPlainTitles(text)).toContain("06-09 避難訓練");
  });

  test.each([
    "6月9日(水)の参観は実施しますが、懇談会は中止します。",
    "6月9日(水) 水泳指導\n気温が低いときは水泳指導を中止します。"
  ])("cancels nothing on the date of %j", (text) => {
    expect(readPlainText(text).candidates[0]).toMatchObject({ date: "2027-06-09", warnings: [] });
  });
});

describe("a day that the sheet prints in two months", () => {
  const SCHEDULE = ["6月の予定", "9日(水) 遠足", "7月の予定", "9日(金) 夏祭り", ""];

  test("is the one whose event the sentence names", () => {
    expect(readPlainRows(...SCHEDULE, "9日の夏祭りには甚平を着せてください。")).toEqual([
      "06-09 遠足",
      "07-09 夏祭り [甚平]"
    ]);
  });

  test("is flagged when the sentence names neither", () => {
    expect(readPlainRows(...SCHEDULE, "9日に保護者会を行います。")).toContain("06-09 保護者会 ?");
  });
});

test("takes no start time from a sentence about the return", () => {
  expect(readPlainRows("6月9日(水)に遠足へ行きます。学校には15時に戻る予定です。")).toEqual([
    "06-09 遠足"
  ]);
});

test("takes the new time of a row that changes it", () => {
  expect(readPlainRows("6月9日(水) 参観 時間変更 10:20→10:00")).toEqual(["06-09 参観 10:00"]);
});

test.each([
  ["6月9日(水)は終業式で、給食はなしです。", "06-09 終業式"],
  ["6月9日(水)は運動会ですが、親子競技は中止します。", "06-09 運動会"],
  ["6月9日(水)の遠足は公園へ行きます。雨天の場合は中止します。", "06-09 遠足"],
  ["6月9日(水)に調査票を配りますので、6月11日(金)までに早めにご提出ください。", "06-09 調査票配布"],
  ["6月9日(水) 給食試食会1年生対象", "06-09 給食試食会1年生対象"],
  ["6月12日土曜日参観", "06-12 参観"],
  ["お知らせします。今月の行事は\n6月9日(水) 遠足\n6月11日(金) 参観", "06-09 遠足"]
])("keeps the event of %j checked", (text, expected) => {
  expect(readPlainRows(text)).toContain(expected);
});

test("returns a postponement that names no event as other dates", () => {
  const { candidates, otherDates } = readPlainText("6月9日(水)を6月16日(水)に延期します。");

  expect(candidates).toEqual([]);
  expect(otherDates.map(({ date }) => date)).toContain("2027-06-16");
});

test.each([
  ["6月12日(土)9時から12時まで、運動会を行います。", "06-12 運動会 09:00"],
  ["6月9日(水)の遠足は8時30分までに学校に集合してください。", "06-09 遠足"],
  ["6月9日(水)の授業参観は14時までです。", "06-09 授業参観"],
  ["個人面談は6月15日(火)、希望調査票は6月4日(金)までに提出してください。", "06-15 個人面談"]
])("takes the event of %j for no deadline", (text, expected) => {
  expect(readPlainRows(text)).toContain(expected);
});

test.each([
  "6月9日(水) 遠足\nおやつを取りやめ、遠足は予定どおり行います。",
  "6月9日(水)の遠足ですが、おやつの持参を中止します。",
  "6月9日(水)の駐車場はなしです。"
])("does not mark the day of %j as cancelled", (text) => {
  expect(readPlainText(text).candidates[0].warnings).toEqual([]);
});

test("takes a coming day beside the school's name for the issue date", () => {
  const lines = ["桜小学校 令和9年6月1日(火)", "遠足のお知らせ", "6月9日(水)に遠足を行います。"];

  expect(readTextRows(...lines)).toEqual(["06-09 遠足"]);
});

test.each([
  "6月9日(水) 臨時休業\n学童は、6月9日は11時から開室します。",
  "6月9日(水)は臨時休業とします。学童は11時から開室します。"
])("gives a closure no start time from the other sentence of %j", (text) => {
  expect(readPlainText(text).candidates[0]).toMatchObject({ title: "臨時休業", startTime: null });
});

test.each(["9日本読み会", "9日本校創立記念日"])("finds the day in %s, which has 日本", (row) => {
  expect(readPlainTitles("6月の予定", row)).toEqual([`06-09 ${row.slice(2)}`]);
});

test("does not join a title's last digit to the day below it", () => {
  expect(readPlainTitles("6月の予定", "2日(水) 個人面談1", "7日(月)は歯科検診です。")).toEqual([
    "06-02 個人面談1",
    "06-07 歯科検診"
  ]);
});

test("does not join numbered rows into the sessions of one event", () => {
  expect(readPlainTitles("①運動会 6/12(土) ②6/14(月)振替休業日")).toEqual([
    "06-12 運動会",
    "06-14 振替休業日"
  ]);
});

test("keeps a deadline whose hours start with から", () => {
  expect(readPlainText("申込締切 6月9日(水)9時から17時まで").candidates).toMatchObject([
    { kind: "deadline" }
  ]);
});

test("does not take the date of an earlier letter for an event", () => {
  expect(readPlainTitles("5月31日付文書でお知らせした遠足は6月9日(水)です。")).toEqual([
    "06-09 遠足"
  ]);
});
