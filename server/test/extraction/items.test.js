import { describe, expect, test } from "vitest";
import { formatCandidates, readPlainText } from "./pageFixtures.js";

const readCandidates = (...lines) => readPlainText(...lines).candidates;
const readNotice = (...lines) => formatCandidates(readCandidates(...lines));
const readOuting = (text) => readCandidates("6月9日(水)に遠足を行います。", text)[0];

describe("items inside a sentence", () => {
  test.each([
    ["水筒とおしぼりを持たせてください。", ["水筒", "おしぼり"]],
    ["敷物をご用意ください。", ["敷物"]],
    ["ビニール袋を2枚使います。", ["ビニール袋"]],
    ["長そで・長ズボンを着用します。", ["長そで", "長ズボン"]],
    ["体操服で登校してください。", ["体操服"]],
    ["封筒に300円を入れて持たせてください。", ["封筒", "300円"]],
    ["汚れてもよい服をお願いします。", ["汚れてもよい服"]],
    ["軍手は、名前を書いて持たせてください。", ["軍手"]],
    ["ご理解とご協力をお願いします。", []],
    ["バス代は積立金から1,200円を支出します。", []]
  ])("reads %s", (text, expected) => {
    expect(readOuting(text).items).toEqual(expected);
  });

  test("suggests an item that is only mentioned", () => {
    expect(readOuting("帽子のゴムを確認してください。")).toMatchObject({
      items: [],
      itemSuggestions: ["帽子"]
    });
  });

  test("does not suggest an item that is ruled out", () => {
    expect(readOuting("水筒はいりません。").itemSuggestions).toEqual([]);
  });

  test("gives each deadline of one sentence its own items", () => {
    const candidates = readCandidates(
      "はさみは6月8日(火)までに、のりは11日(金)までに持たせてください。"
    );

    expect(candidates.map(({ items }) => items)).toEqual([["はさみ"], ["のり"]]);
  });

  test("hands in the form that the sentence before handed out", () => {
    expect(readNotice("保健調査票を配りました。6月11日(金)までにご提出ください。")).toEqual([
      "06-11 保健調査票の提出 [保健調査票]"
    ]);
  });

  test("reads the list that a sentence introduces", () => {
    expect(readOuting("以下のものを持たせてください。\n・軍手\n・虫よけ").items).toEqual([
      "軍手",
      "虫よけ"
    ]);
  });

  test("takes no item from a reply slip", () => {
    expect(readNotice("6月9日(水) 遠足", "----- きりとり -----", "持ち物 水筒")).toEqual([
      "06-09 遠足"
    ]);
  });
});

describe("a list for several dates", () => {
  test("belongs to every session above it", () => {
    expect(
      readNotice("水泳教室のご案内", "第1回 7月26日(月)", "第2回 7月28日(水)", "持ち物 水着")
    ).toEqual(["07-26 水泳教室 [水着]", "07-28 水泳教室 [水着]"]);
  });

  test("belongs to every event when it says 毎回", () => {
    expect(
      readNotice("6月9日(水) 工作教室", "6月16日(水) 料理教室", "毎回、上履きをお持ちください。")
    ).toEqual(["06-09 工作教室 [上履き]", "06-16 料理教室 [上履き]"]);
  });
});

describe("a paragraph under a schedule", () => {
  const SCHEDULE = ["6月の予定", "9日(水) 親子遠足", "10日(木) 誕生会", ""];

  test.each([
    ["by name", "遠足は9時30分に集合です。水筒をお持ちください。"],
    ["by label", "遠足の持ち物：水筒\n集合 9時30分"],
    ["by day", "9日は9時30分に集合です。水筒をお持ちください。"],
    ["by heading", "◎親子遠足について\n9時30分に集合です。水筒をお持ちください。"]
  ])("details the row that it refers to %s", (_name, text) => {
    expect(readNotice(...SCHEDULE, text)).toEqual(["06-09 親子遠足 09:30 [水筒]", "06-10 誕生会"]);
  });

  test("only suggests its items when it refers to no row", () => {
    expect(readCandidates(...SCHEDULE, "タオルを持たせてください。")).toMatchObject([
      { items: [] },
      { items: [], itemSuggestions: ["タオル"] }
    ]);
  });
});

test("gives each of several events its own heading and fields", () => {
  const first = ["スライムづくり", "日時 6月8日(火) 14:00", "持ち物 空き容器", ""];
  const second = ["星を見る夕べ", "日時 6月18日(金) 19:00", "持ち物 懐中電灯"];

  expect(readNotice("児童館だより", "", ...first, ...second)).toEqual([
    "06-08 スライムづくり 14:00 [空き容器]",
    "06-18 星を見る夕べ 19:00 [懐中電灯]"
  ]);
});

test("reads numbered fields without taking a number for a day", () => {
  expect(readNotice("１　集金日　6月9日(水)", "２　金　額　3,200円")).toEqual([
    "06-09 集金日 [3,200円]"
  ]);
});

test("offers the other names of an event as suggestions", () => {
  expect(readCandidates("◆秋を見つけよう", "6月9日(水)に町たんけんに行きます。")).toMatchObject([
    { title: "町たんけん", titleSuggestions: ["秋を見つけよう"] }
  ]);
});

test("ends a list of items at a dismissal time", () => {
  expect(
    readCandidates("6月9日(水) 終業式", "持ち物:連絡帳、筆箱 下校 11:40ごろ")[0].items
  ).toEqual(["連絡帳", "筆箱"]);
});

test("continues a list of check boxes after a remark", () => {
  const lines = [
    "6月9日(水) おとまり会",
    "持ち物",
    "□パジャマ",
    "※名前を書いてください。",
    "□コップ"
  ];

  expect(readCandidates(...lines)[0].items).toEqual(["パジャマ", "コップ"]);
});

test("reads a form with its deadline in a field", () => {
  expect(
    readNotice("遠足のお知らせ", "日時 6月9日(水)", "提出物 健康調査票 6月1日(火)締切")
  ).toEqual(["06-01 健康調査票の提出 [健康調査票]", "06-09 遠足"]);
});

test("does not suggest the other words of a sentence as titles", () => {
  const [candidate] = readCandidates("6月9日(水)は、バスで朝から遠足に行きます。");

  expect(candidate).toMatchObject({ title: "遠足", titleSuggestions: [] });
});
