import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText, readTextRows } from "./pageFixtures.js";

// Each text resembles a form that has another meaning.
const readTitles = (...lines) =>
  readPlainText(...lines).candidates.map(({ date, title }) => `${date.slice(5)} ${title}`);

describe("a date that is no duration", () => {
  test.each([
    ["参観のあと6月11日(金)までに同意書を提出してください。", "06-11 同意書の提出"],
    ["遠足は15日を予定しています。", "06-15 遠足"],
    ["今月の15日に参観を行います。", "06-15 参観"],
    ["来月の7日は七夕会です。", "07-07 七夕会"],
    ["来週15日に歯科健診があります。", "06-15 歯科健診"]
  ])("is read in %s", (text, expected) => {
    expect(readTitles("6月号", text)).toEqual([expected]);
  });
});

describe("a text that changes no date", () => {
  test("keeps the day of an event with a day off in lieu", () => {
    expect(readTitles("6月5日(土) 運動会(6月7日(月)に振替休業)")).toContain("06-05 運動会");
  });

  test("keeps the day of an event before another change", () => {
    const text = "6月9日(水)は避難訓練を行い、6月10日(木)は下校時刻を14時に変更します。";

    expect(readTitles(text)).toContain("06-09 避難訓練");
  });

  test.each([
    "6月9日(水)の参観は実施しますが、懇談会は中止します。",
    "6月9日(水) 水泳指導\n気温が低いときは水泳指導を中止します。"
  ])("cancels nothing on the date of %j", (text) => {
    expect(readPlainText(text).candidates[0]).toMatchObject({ date: "2027-06-09", warnings: [] });
  });
});

describe("titles", () => {
  test.each([
    ["6月9日(水)は給食がありません。", ["06-09 給食なし"]],
    ["6月9日(水)の放課後、学童はお休みです。", ["06-09 学童お休み"]],
    ["6月9日(水) 陸上大会(昨年度優勝)", ["06-09 陸上大会(昨年度優勝)"]],
    [
      "6月9日(水) 1・2年 遠足 / 3・4年 社会科見学",
      ["06-09 1・2年 遠足", "06-09 3・4年 社会科見学"]
    ],
    ["6月9日(水)に参観を行います。10日(木)は13時下校です。", ["06-09 参観", "06-10 13時下校"]],
    [
      "6月9日(水)9時から内科検診、11日(金)10時から歯科検診を行います。",
      ["06-09 内科検診", "06-11 歯科検診"]
    ],
    [
      "6月5日(土)に運動会を行います。雨で中止の時は6日(日)に行います。",
      ["06-05 運動会", "06-06 運動会(予備日)"]
    ],
    ["6月生まれのお友だち\n6月22日(火)に誕生会を行います。", ["06-22 誕生会"]],
    [
      "6月9日(水) たなばたあそび\n\n6月9日(水)14時から保護者会を行います。",
      ["06-09 たなばたあそび", "06-09 保護者会"]
    ],
    [
      "学級閉鎖のお知らせ\n6月2日(水)は学級閉鎖とします。\n6月3日(木)から登校してください。",
      ["06-02 学級閉鎖", "06-03 登校再開"]
    ],
    [
      "6月11日(金)に体操服を持ち帰ります。14日(月)に持たせてください。",
      ["06-11 体操服の持ち帰り", "06-14 体操服"]
    ]
  ])("reads %j", (text, expected) => {
    expect(readTitles(text)).toEqual(expected);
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

describe("words that name no event", () => {
  test("お願 at a line's end is no form", () => {
    expect(readTitles("6月9日締め切りの給食アンケートは、必ず回答をお願")).toEqual([
      "06-09 給食アンケートの回答"
    ]);
  });

  test("a rain date at 同時刻 takes its event's title", () => {
    expect(
      readTitles(
        "天体観測会のお知らせ",
        "日時 6月9日(水) 19:30",
        "予備日 6月10日(木)の同時刻です。"
      )
    ).toEqual(["06-09 天体観測会", "06-10 天体観測会(予備日)"]);
  });

  test("a tag after the school year is left out of the title", () => {
    expect(readTitles("令和9年度【前期】将棋講座のご案内", "日時 6月9日(水)")).toEqual([
      "06-09 将棋講座"
    ]);
  });
});

test("a later session is no more certain than the first, whose title it repeats", () => {
  const { candidates } = readPlainText(
    "さくらの森",
    "",
    "6月9日(水)",
    "6月16日(水)",
    "6月23日(水)"
  );
  const [first, ...others] = candidates.map(({ confidence }) => confidence);

  expect(Math.max(...others)).toBeLessThanOrEqual(first);
  expect(others).toHaveLength(2);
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

test.each([
  ["1月12日(水)にかるた大会を行います。", ["01-12 かるた大会"]],
  ["6月9日(水) 遠足 集金締切", ["06-09 遠足", "06-09 集金締切"]],
  ["6月9日(水) 歯科検診\n6月9日(水)に歯科健診を行います。", ["06-09 歯科検診"]],
  ["6月9日(水) 第2回 保護者会\n6月9日(水)に保護者会を行います。", ["06-09 第2回 保護者会"]],
  ["水泳 6月9日(水) 6月16日(水)", ["06-09 水泳", "06-16 水泳"]],
  ["■夏祭り実行委員会\n日時 6月9日(水) 19時", ["06-09 夏祭り実行委員会"]],
  ["6月9日水曜授業参観", ["06-09 授業参観"]],
  ["6月9日(水)の練習は9時に始まります。", ["06-09 練習"]],
  ["6月9日(水)の授業は14時に終わります。", []],
  ["6月21日(月)は通常どおり登校します。", []],
  ["6月9日(水) 参観(1年生・2年生・3年生のみ)", ["06-09 参観(1年生・2年生・3年生のみ)"]]
])("reads the titles of %j", (text, expected) => {
  expect(readTitles(text)).toEqual(expected);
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

test("merges a birthday party with the article about its month", () => {
  const lines = ["6月9日(水) お誕生会", "", "■6月生まれさんのお誕生会", "日時 6月9日(水) 11:30"];

  expect(readPlainText(...lines).candidates).toMatchObject([{ startTime: "11:30" }]);
});

test.each([
  ["3月28日(火) 1日入園", ["03-28 1日入園"]],
  ["6月1日入園説明会", ["06-01 入園説明会"]],
  ["修学旅行のお知らせ\n1 旅行日 6月9日(水)", ["06-09 修学旅行"]],
  ["2 6月9日(水) 授業参観", ["06-09 授業参観"]],
  ["6月9日(水) ミニ遠足(雨天時は館内)", ["06-09 ミニ遠足"]]
])("reads the date and the title of %j", (text, expected) => {
  expect(readTitles(text)).toEqual(expected);
});

test("keeps the numbered sessions of one day apart", () => {
  expect(readPlainRows("6月9日(水) 9:00 説明会1回目", "6月9日(水) 14:00 説明会2回目")).toEqual([
    "06-09 説明会1回目 09:00",
    "06-09 説明会2回目 14:00"
  ]);
});

test.each(["9日本読み会", "9日本校創立記念日"])("finds the day in %s, which has 日本", (row) => {
  expect(readTitles("6月の予定", row)).toEqual([`06-09 ${row.slice(2)}`]);
});

test("does not join a title's last digit to the day below it", () => {
  expect(readTitles("6月の予定", "2日(水) 個人面談1", "7日(月)は歯科検診です。")).toEqual([
    "06-02 個人面談1",
    "06-07 歯科検診"
  ]);
});

test("does not join numbered rows into the sessions of one event", () => {
  expect(readTitles("①運動会 6/12(土) ②6/14(月)振替休業日")).toEqual([
    "06-12 運動会",
    "06-14 振替休業日"
  ]);
});

test("keeps a word that ends in 日 as the title when its heading is about another thing", () => {
  expect(readTitles("夏休みについて", "登校日 8月6日(金)")).toEqual(["08-06 登校日"]);
});

test("keeps a deadline whose hours start with から", () => {
  expect(readPlainText("申込締切 6月9日(水)9時から17時まで").candidates).toMatchObject([
    { kind: "deadline" }
  ]);
});

test("reads a 広場 after a time as an event", () => {
  const rows = ["6月2日(水) 9:00 なかよし広場", "6月9日(水) 10:00 リトミック"];

  expect(readPlainRows("6月の予定", ...rows)[0]).toBe("06-02 なかよし広場 09:00");
});

test("does not take the date of an earlier letter for an event", () => {
  expect(readTitles("5月31日付文書でお知らせした遠足は6月9日(水)です。")).toEqual(["06-09 遠足"]);
});
