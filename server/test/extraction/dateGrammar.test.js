import { expect, test } from "vitest";
import { findDates } from "../../src/japanese/dates.js";
import { readTexts } from "./pageFixtures.js";

const listDays = (text) =>
  findDates(text).flatMap(({ days }) => days.map(({ date }) => `${date.month}/${date.day}`));

test("does not read the number of a line as a day", () => {
  expect(listDays("2.6月9日(水)は遠足です。")).toEqual(["6/9"]);
});

test("does not read the weeks of a recurring rule as days", () => {
  expect(listDays("毎月第2・4水曜日")).toEqual([]);
});

test("reads a range of hours that prints its unit once", () => {
  expect(readTexts("6月19日(土) 工作教室 10-12時")).toMatchObject([
    { startTime: "10:00", endTime: "12:00" }
  ]);
});

test("flags a date whose weekday is cut off by a misread digit", () => {
  const [candidate] = readTexts("6月1エ日(火) 誕生会");

  expect(candidate.confidence).toBeLessThan(0.7);
});

test.each(["第4号 5月27日", "2027/05/27 15:20 全学年"])("takes %s for the issue date", (text) => {
  expect(readTexts("◆遠足について", text)).toEqual([]);
});

test.each([
  ["7.19(月・祝)", ["2027-07-19"]],
  ["7.18 日曜日", ["2027-07-18"]],
  ["7/17(土)/18(日)", ["2027-07-17", "2027-07-18"]],
  ["7月17日(土)▶19日(月)", ["2027-07-17", "2027-07-18", "2027-07-19"]]
])("reads the poster date %s", (text, dates) => {
  expect(readTexts(`${text} 夏祭り`).map(({ date }) => date)).toEqual(dates);
});

test.each([
  ["13:00開場 13:30開演", "13:30"],
  ["正午〜15時", "12:00"],
  ["よる7時", "19:00"]
])("reads the start time of %s", (text, startTime) => {
  expect(readTexts(`7月18日(日) 音楽会 ${text}`)).toMatchObject([{ startTime }]);
});
