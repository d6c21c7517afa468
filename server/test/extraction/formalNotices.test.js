import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText } from "./pageFixtures.js";

describe("kanji numerals", () => {
  test("number the fields of a letter", () => {
    expect(
      readPlainRows(
        "遠足のお知らせ",
        "一 日時 6月9日(水)",
        "二 行き先 海岸",
        "三 持ち物 くまで、水筒"
      )
    ).toEqual(["06-09 遠足 [くまで,水筒]"]);
  });

  test("number the fields of a letter with commas", () => {
    expect(readPlainRows("遠足のお知らせ", "一、日時 6月9日(水)", "二、持ち物 水筒")).toEqual([
      "06-09 遠足 [水筒]"
    ]);
  });

  test("stay in a list of grades", () => {
    expect(readPlainRows("一、二年生遠足のお知らせ", "日時 6月9日(水)")).toEqual([
      "06-09 一、二年生遠足"
    ]);
  });

  test("number sessions", () => {
    expect(readPlainRows("第一回 6月9日(水) 開講式", "第二回 6月16日(水) 読み聞かせ")).toEqual([
      "06-09 第1回 開講式",
      "06-16 第2回 読み聞かせ"
    ]);
  });
});

test.each([
  "「『芋掘り』のお知らせ」",
  "芋掘りの実施について(ひまわり組対象)",
  "芋掘り開催のご通知"
])("takes the title from the heading %s", (heading) => {
  expect(readPlainRows(heading, "日時 6月9日(水)")).toEqual(["06-09 芋掘り"]);
});

test.each(["参加無料", "申込方法", "募集人数", "◇3歳◇", "桜地区社会福祉協議会"])(
  "does not take %s for the title",
  (line) => {
    const { candidates } = readPlainText("体験会のお知らせ", "", line, "日時 6月9日(水)");

    expect(candidates.map(({ title }) => title)).toEqual(["体験会"]);
  }
);

test.each([
  ["軍手とスノーダンプをお持ちのうえ、お集まりください。", ["軍手", "スノーダンプ"]],
  ["持ち物:水筒のみ", ["水筒"]],
  ["持ち物は2回とも、水着、タオルです。", ["水着", "タオル"]]
])("reads the items of %s", (line, expected) => {
  const [{ items }] = readPlainText("6月9日(水)に除雪作業を行います。", line).candidates;

  expect(items).toEqual(expected);
});

test("keeps the event of a heading that ends in its terms", () => {
  const [{ title }] = readPlainText("親子ヨガ体験 参加無料", "日時 6月9日(水)").candidates;

  expect(title).toContain("親子ヨガ体験");
});
