import { expect, test } from "vitest";
import { parseTextDocument } from "../../src/document/text/parseTextDocument.js";
import { formatCandidates, readDocument } from "./pageFixtures.js";

function readRowsOn(scanDate, ...lines) {
  return formatCandidates(readDocument(parseTextDocument(lines.join("\n")), scanDate).candidates);
}

test("takes the earlier printed month when the weekday fits two", () => {
  const lines = ["2/1(月) 朝会", "3/1(月) 集会", "", "8日(月)に身体測定を行います。"];

  expect(readRowsOn("2027-01-29", ...lines)).toContain("02-08 身体測定");
});

test("prefers the coming month to a distant printed one with the same weekdays", () => {
  const lines = ["12月4日(土)に発表会を行います。", "", "◆予定", "8日(水) 遠足"];

  expect(readRowsOn("2027-08-30", ...lines)).toContain("09-08 遠足");
});

test("flags every row of a list whose month is guessed", () => {
  const lines = ["5月7日(金)に遠足を行います。", "", "◆予定", "8日(火) 尿検査", "10日(木) 朝会"];

  expect(readRowsOn("2027-04-22", ...lines).slice(1)).toEqual(["06-08 尿検査 ?", "06-10 朝会 ?"]);
});

test("does not take the month of a past date in the paragraph", () => {
  const text = "2月12日の懇談会でお話ししたとおりです。カバーは5日(金)までにお戻しください。";

  expect(readRowsOn("2027-02-26", text).at(-1)).toMatch(/^03-05/);
});

test("takes the month from the brackets that end a heading", () => {
  expect(readRowsOn("2027-06-20", "■園庭開放(7月)", "26日 10:00〜11:00")[0]).toMatch(/^07-26/);
});
