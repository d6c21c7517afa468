import { describe, expect, test } from "vitest";
import { readPlainRows, readPlainText } from "./pageFixtures.js";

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

test("gives the items of 当日 to the event, and not to its deadline", () => {
  const text =
    "6月9日(水)に遠足に行きます。6月8日(火)までに同意書を提出してください。当日は水筒を持たせてください。";

  expect(readPlainRows(text)).toEqual(["06-08 同意書の提出 [同意書]", "06-09 遠足 [水筒]"]);
});

test("does not give an event the list of what is brought every day", () => {
  expect(readPlainRows("6月9日(水) 遠足", "毎日持ってくる物：ハンカチ、ティッシュ")).toEqual([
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

test.each(["印鑑を押して", "はんこをおして"])("%s does not make the seal an item", (action) => {
  const { candidates } = readPlainText(
    `6月9日に通知表を配布します。${action}、14日(月)までに提出をお願いします。`
  );

  expect(candidates.at(-1)).toMatchObject({ title: "通知表の提出", items: ["通知表"] });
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

test.each([
  ["6月号\n15日に洗った上ばきを持たせてください。", "上ばき"],
  ["6月9日(水)に、学校から配られた封筒を持たせてください。", "封筒"]
])("keeps the item of %j", (text, item) => {
  expect(readPlainText(text).candidates[0].items.join()).toContain(item);
});
