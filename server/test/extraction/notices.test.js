import { describe, expect, test } from "vitest";
import {
  createLine,
  createLines,
  createPage,
  readLines,
  readPages,
  readTexts,
  readTextRows
} from "./pageFixtures.js";

/** Creates a line whose characters at `unclearIndexes` have a low confidence. */
function createUnclearLine(text, unclearIndexes, options) {
  const line = createLine(text, options);
  for (const index of unclearIndexes) line.characterConfidences[index] = 0.3;
  return line;
}

describe("labels", () => {
  test.each(["1 実 施 日 ", "集合日時:", "にちじ:", "と き:", "<販売日> "])(
    "takes the date after %s for the notice's event",
    (label) => {
      expect(readTextRows("バザーのお知らせ", `${label}6月12日(土) 小雨決行`)).toEqual([
        "06-12 バザー"
      ]);
    }
  );

  test("takes the date after 順延の場合は for a rain date", () => {
    expect(
      readTextRows("草取りのお知らせ", "日時 6月12日(土)", "順延の場合は 6月19日(土)")
    ).toEqual(["06-12 草取り", "06-19 草取り(予備日)"]);
  });

  test("reads check boxes under a label whose bracket was read as kana", () => {
    expect(readTextRows("6月9日(水) 始業式", "ぐ持ってくるもの", "□あゆみ", "□上ばき")).toEqual([
      "06-09 始業式 [あゆみ,上ばき]"
    ]);
  });

  test("ends an item list at a contact label", () => {
    expect(readTextRows("6月9日(水) 遠足", "持ち物", "水筒", "連絡先 職員室")).toEqual([
      "06-09 遠足 [水筒]"
    ]);
  });

  test("does not take distant text for the rest of an item list", () => {
    const list = createLines(["6月9日(水) 遠足", "持ち物", "水筒"]);

    expect(readLines(list, createLine("なつのドリル", { y: 1200 }))).toEqual(["06-09 遠足 [水筒]"]);
  });

  test("joins a numbered name to the date at its tab stop", () => {
    const date = createLine("6月9日(水)より", { x: 400 });

    expect(readLines(createLine("2.制服採寸"), date)).toEqual(["06-09 制服採寸"]);
  });
});

describe("titles", () => {
  test.each(["水泳教室の実施", "水泳教室のご連絡", "◆水泳教室参加者募集", "ゅ水泳教室ゅ"])(
    "takes the event from the heading %s",
    (heading) => {
      expect(readTextRows(heading, "6月12日(土) 10:00〜")).toEqual(["06-12 水泳教室 10:00"]);
    }
  );

  test("gives the items under a heading in sentence form to its event", () => {
    const article = createLines(["遠足に行きます", "持ち物 水筒"], { y: 900 });

    expect(readLines(createLine("6月9日(水) 遠足"), article)).toEqual(["06-09 遠足 [水筒]"]);
  });

  test("removes a heading's closing mark that was read as a character", () => {
    const heading = createUnclearLine("●ハイキング画", [6], { y: 560 });

    expect(readLines(heading, createLine("日時:6月12日(土)"))).toEqual(["06-12 ハイキング"]);
  });

  test("removes clip art at the ends of a poster's title", () => {
    const title = createUnclearLine("及親子歓迎会あ", [0, 6], { y: 200, size: 90 });

    expect(readLines(title, createLines(["日時 6月12日(土)", "場所 体育館"]))).toEqual([
      "06-12 親子歓迎会"
    ]);
  });

  test("takes a numbered line above a date field for its title", () => {
    expect(readTextRows("1)倉庫の片づけ(詳細は後日です)", "日時 6月12日(土)")).toEqual([
      "06-12 倉庫の片づけ"
    ]);
  });

  test("takes the title from an announcement that names the event first", () => {
    expect(readTextRows("さて、総会を下記の日程で開催します。", "日時 6月12日(土)")).toEqual([
      "06-12 総会"
    ]);
  });

  test("does not join a heading to the exclamation above it", () => {
    const texts = ["ぜひご家族みなさんでご参加ください!", "2.草取りについて", "日時 6月12日(土)"];

    expect(readTextRows(...texts)).toEqual(["06-12 草取り"]);
  });

  test.each(["後半 6月12日(土)", "6月12日(土) 10:00〜11:00くらい", "6且12g"])(
    "takes the heading for the title of %s",
    (text) => {
      expect(readTexts("◆ラジオ体操", text)).toMatchObject([
        { date: "2027-06-12", title: "ラジオ体操" }
      ]);
    }
  );

  test("returns a flagged placeholder when the title was not read", () => {
    expect(readTextRows("日時 6月12日(土) 10:00〜")).toEqual(["06-12 行事 10:00 ?"]);
  });

  test("flags words beside a date outside a list that name no event", () => {
    expect(readTextRows("6月12日(土) 座席一覧")).toEqual(["06-12 座席一覧 ?"]);
  });

  test("flags an event with an illegible item", () => {
    const items = createUnclearLine("持ち物 后呈", [4, 5], { y: 636 });

    expect(readLines(createLine("6月9日(水) 遠足"), items)).toEqual(["06-09 遠足 [后呈] ?"]);
  });
});

test("warns of a wrong weekday that was read with a low confidence", () => {
  const line = createLine("6月9日(金) 遠足");
  line.characterConfidences[5] = 0.75;

  expect(readPages([createPage([line])])).toMatchObject([{ warnings: ["weekdayMismatch"] }]);
});

describe("dates that are not events", () => {
  test.each(["令和9年5月27日 1学年担任", "令和9年(2027年)5月27日 事務局"])(
    "skips the issue date in %s",
    (text) => {
      expect(readLines(createLine(text, { y: 100 }))).toEqual([]);
    }
  );

  test("keeps an event near the top that is printed with a year and a venue", () => {
    const line = createLine("制服採寸 令和9年6月9日(水) さくら幼稚園にて", { y: 300 });

    expect(readLines(line)).toEqual(["06-09 制服採寸"]);
  });

  test("skips a page number in the footer", () => {
    const footer = [createLine("1/6", { y: 1900 }), createLine("園務支援", { x: 200, y: 1900 })];

    expect(readLines(footer)).toEqual([]);
  });

  test.each([
    "令和7年4月2日〜令和8年4月1日生まれ 12名",
    "5/22 市民駅伝大会 男子3位",
    "5月21日の敬老会には多くの方が来てくださいました。"
  ])("skips %s", (text) => {
    expect(readTextRows(text)).toEqual([]);
  });
});
