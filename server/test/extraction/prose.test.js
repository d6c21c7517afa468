import { describe, expect, test } from "vitest";
import { formatCandidates, readPlainText, readTexts } from "./pageFixtures.js";

describe("events in sentences", () => {
  test.each([
    ["6月9日(水)にいもほりを行います。", "06-09 いもほり"],
    ["避難訓練を6月9日(水)に実施します。", "06-09 避難訓練"],
    ["6月9日(水)は、お弁当の日です。", "06-09 お弁当の日"],
    ["次回の保護者会は6月9日(水)です。", "06-09 保護者会"],
    ["6月9日(水)の5時間目に、学級懇談会があります。", "06-09 学級懇談会"],
    ["6月9日(水)午後2時より、体育館で入学説明会を開催いたします。", "06-09 入学説明会 14:00"],
    ["6月9日(水)から水泳学習が始まります。", "06-09 水泳学習"],
    ["6月9日(水)に、3年生は社会科見学に行きます。", "06-09 社会科見学"],
    ["6月9日(水)に教材を配布します。", "06-09 教材配布"],
    ["6月9日(水)に授業参観を行うことになりました。", "06-09 授業参観"],
    ["6月9日(水)の遠足には、水筒と帽子を持たせてください。", "06-09 遠足 [水筒,帽子]"],
    ["8月13日(金)は、お盆のため休園となります。", "08-13 休園"],
    ["6月11日(金)はお弁当が必要です。", "06-11 お弁当 [お弁当]"],
    ["6月16日(水)に予定していた遠足は、6月23日(水)に変更になりました。", "06-23 遠足"],
    ["【水泳学習】6月14日(月)から始まります。", "06-14 水泳学習"],
    ["給食は7月15日(木)で終了です。", "07-15 給食終了"],
    ["6月5日(土)の運動会は6日(日)に延期します。", "06-06 運動会"]
  ])("reads %s", (text, expected) => {
    expect(formatCandidates(readTexts(text))).toEqual([expected]);
  });

  test("reads two events from one sentence", () => {
    const candidates = readTexts("6月9日(水)に内科検診、11日(金)に歯科検診を行います。");

    expect(formatCandidates(candidates)).toEqual(["06-09 内科検診", "06-11 歯科検診"]);
  });

  test("takes the title from the heading when the sentence has none", () => {
    const candidates = readTexts("◆町たんけんについて", "6月9日(水)に実施します。");

    expect(formatCandidates(candidates)).toEqual(["06-09 町たんけん"]);
  });

  test("inherits the month inside a paragraph", () => {
    const candidates = readTexts(
      "6月号",
      "7月2日に通知表を配布します。8日(木)までに通知表を返却してください。"
    );

    expect(candidates.map(({ date }) => date)).toEqual(["2027-07-02", "2027-07-08"]);
  });

  test("adds a rain date to the event before it", () => {
    const candidates = readTexts("6月9日(水)に遠足を行います。雨天の場合は11日(金)に延期します。");

    expect(formatCandidates(candidates)).toEqual(["06-09 遠足", "06-11 遠足(予備日)"]);
  });

  test.each([
    "5月22日(土)に運動会を行いました。",
    "先日5月22日(土)の運動会へのご協力に感謝します。",
    "6月14日以降の予定は変更になる場合があります。",
    "1日3回、歯みがきをしましょう。",
    "楽しい1日になることを願っています。"
  ])("finds no event in %s", (text) => {
    expect(readTexts(text)).toEqual([]);
  });
});

describe("deadlines", () => {
  test.each([
    ["参加申込書は6月11日(金)までに提出してください。", "06-11 参加申込書の提出 [参加申込書]"],
    ["6月11日(金)までに、同意書を担任へご提出ください。", "06-11 同意書の提出 [同意書]"],
    [
      "調査票に必要事項をご記入のうえ、6月11日(金)までにご提出ください。",
      "06-11 調査票の提出 [調査票]"
    ],
    ["空き箱を6月11日(金)までに持たせてください。", "06-11 空き箱 [空き箱]"],
    ["写真の申し込み締め切りは6月11日(金)です。", "06-11 写真の申し込み"],
    ["アンケートは6月11日(金)までにご回答ください。", "06-11 アンケートの回答"]
  ])("reads %s", (text, expected) => {
    const candidates = readTexts(text);

    expect([formatCandidates(candidates), candidates[0].kind]).toEqual([[expected], "deadline"]);
  });

  test("takes the items of a request from the sentence before it", () => {
    const candidates = readTexts(
      "図工で空き箱やカップを使います。6月11日(金)までに持たせてください。"
    );

    expect(candidates).toMatchObject([{ date: "2027-06-11", items: ["空き箱", "カップ"] }]);
  });

  test("names a deadline without an object after its heading", () => {
    const candidates = readTexts(
      "【絵画コンクールについて】",
      "6月11日(金)までに封筒に300円を入れて提出してください。"
    );

    expect(formatCandidates(candidates)).toEqual(["06-11 絵画コンクールの提出 [封筒,300円]"]);
  });
});

describe("items", () => {
  const readItems = (...texts) =>
    readTexts("◆遠足について", "6月9日(水)に遠足を行います。", ...texts)[0].items;

  test.each([
    ["持ち物：うわばき・水筒", ["うわばき", "水筒"]],
    ["≪持ち物≫ □うわばき □水筒", ["うわばき", "水筒"]],
    ["じゅんびするもの ぞうきん2まい、なわとび(2年生のみ)", ["ぞうきん2まい", "なわとび"]],
    ["準備物：えのぐセット(ふで・パレット)", ["えのぐセット", "ふで", "パレット"]],
    ["当日は、着がえとタオルをご用意ください。", ["着がえ", "タオル"]],
    ["スリッパをご持参のうえ、お越しください。", ["スリッパ"]],
    ["給食はありませんのでお弁当を持たせてください。", ["お弁当"]],
    ["汚れることがあるため、替えの服やタオルなどを持たせてください。", ["替えの服", "タオル"]],
    ["持ち物は、通知表、ぞうきん2枚です。", ["通知表", "ぞうきん2枚"]],
    ["集金額は1,500円です。", ["1,500円"]],
    ["おやつは園で用意します。", []],
    ["お金を持たせないでください。", []],
    ["毎日、水筒を持たせてください。", []],
    ["持ち物にはすべて名前を書いてください。", []]
  ])("reads %s", (text, expected) => {
    expect(readItems(text)).toEqual(expected);
  });

  test("reads a list on the lines under its label", () => {
    expect(readItems("【持ち物】", "○水筒", "○帽子")).toEqual(["水筒", "帽子"]);
  });

  test("removes an item that a later sentence negates", () => {
    expect(readItems("持ち物：帽子、水筒", "※水筒はいりません。")).toEqual(["帽子"]);
  });

  test("does not give an undated request's list to the event above it", () => {
    expect(readItems("◆書き初めの準備について", "必要な物：筆、半紙")).toEqual([]);
  });

  test("gives a list under a heading to the event of that name elsewhere", () => {
    const candidates = readTexts(
      "6月9日(水) 春の遠足",
      "6月10日(木) 誕生会",
      "【遠足について】",
      "持ち物：水筒"
    );

    expect(formatCandidates(candidates)).toEqual(["06-09 春の遠足 [水筒]", "06-10 誕生会"]);
  });
});

describe("notices", () => {
  test("builds one event from the heading and the labeled fields", () => {
    const candidates = readTexts(
      "親子遠足のお知らせ",
      "1 日 時 6月9日(水) 午前9時30分〜午後2時",
      "2 場 所 中央公園",
      "3 対象 年長",
      "4 持ち物 お弁当、水筒"
    );

    expect(candidates).toMatchObject([
      {
        date: "2027-06-09",
        title: "親子遠足",
        startTime: "09:30",
        endTime: "14:00",
        note: "場所:中央公園",
        audience: ["年長"],
        items: ["お弁当", "水筒"]
      }
    ]);
  });

  test("takes the time from its own field", () => {
    const candidates = readTexts(
      "夏まつりのご案内",
      "【日にち】7月17日(土)",
      "【時間】17:00〜19:00"
    );

    expect(formatCandidates(candidates)).toEqual(["07-17 夏まつり 17:00"]);
  });

  test("reads values on the lines under their labels", () => {
    const candidates = readTexts(
      "資源回収のお知らせ",
      "◆実施日",
      "6月20日(日)",
      "◆予備日",
      "6月27日(日)"
    );

    expect(formatCandidates(candidates)).toEqual(["06-20 資源回収", "06-27 資源回収(予備日)"]);
  });

  test("names a labeled deadline after the notice", () => {
    const candidates = readTexts("夏まつりのご案内", "申込締切：6月11日(金)");

    expect(candidates).toMatchObject([{ title: "夏まつり 申込締切", kind: "deadline" }]);
  });

  test("takes the title from the announcement when there is no heading", () => {
    const candidates = readTexts("下記のとおり給食試食会を行います。", "日時 6月9日(水)");

    expect(formatCandidates(candidates)).toEqual(["06-09 給食試食会"]);
  });

  test("treats a timed program under one date as one event", () => {
    const candidates = readTexts(
      "学校公開について",
      "日時 6月12日(土)",
      "8:45〜9:30 1時間目",
      "9:40〜10:25 講演会"
    );

    expect(formatCandidates(candidates)).toEqual(["06-12 学校公開 08:45"]);
  });
});

test("takes the title from the heading when the sentence's subject only acts", () => {
  const candidates = readTexts("■ベルマーク集め", "児童会が6/9(水)に昇降口で行います。");

  expect(formatCandidates(candidates)).toEqual(["06-09 ベルマーク集め"]);
});

test.each([
  ["6月9日(水)が終業式で、11時40分に下校します。", "06-09 終業式"],
  ["6月9日(水)は点検作業のため休室とします。", "06-09 休室"],
  ["6月9日(水)は、弁当はいりません。", "06-09 弁当なし"],
  ["6月9日(水)より授業を再開します。", "06-09 授業再開"],
  ["給食は6月9日(水)で終わります。", "06-09 給食終了"],
  ["6月号\n9日のいも掘りは、畑で行います。", "06-09 いも掘り"],
  ["2学期は9月1日(水)からです。", "09-01 2学期開始"],
  ["9月1日(水) 始業式\n\n9月1日(水)から2学期が始まります。", "09-01 始業式"],
  ["明日のお迎えのときに集金させてください。", "05-29 集金"],
  ["■林間学校\n7月21日(水)から1泊2日で出かけます。", "07-21 林間学校"],
  ["■参加承諾書\n※6月11日(金)までに全員提出", "06-11 参加承諾書の提出"],
  ["リハーサル 6月9日(水)※園児のみ", "06-09 リハーサル"],
  ["やぐら組みは6月12日(土)午前9時より。", "06-12 やぐら組み"]
])("names the day of %j", (text, expected) => {
  const { candidates } = readPlainText(text);

  expect(candidates.map(({ date, title }) => `${date.slice(5)} ${title}`)).toEqual([expected]);
});
