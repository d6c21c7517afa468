import { expect, test } from "vitest";
import { readPlainRows, readPlainText } from "./pageFixtures.js";

// Each text resembles a request that has another meaning.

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

test.each(["印鑑を押して", "はんこをおして"])("%s does not make the seal an item", (action) => {
  const { candidates } = readPlainText(
    `6月9日に通知表を配布します。${action}、14日(月)までに提出をお願いします。`
  );

  expect(candidates.at(-1)).toMatchObject({ title: "通知表の提出", items: ["通知表"] });
});

test.each([
  ["6月号\n15日に洗った上ばきを持たせてください。", "上ばき"],
  ["6月9日(水)に、学校から配られた封筒を持たせてください。", "封筒"]
])("keeps the item of %j", (text, item) => {
  expect(readPlainText(text).candidates[0].items.join()).toContain(item);
});

test.each([
  ["6月9日(水) 遠足\nお弁当を忘れずに\n6月10日(木) 参観があります。", ["お弁当"]],
  ["6月9日(水)に遠足を行います。持ち物(裏面参照)を確認してください。", []],
  ["6月9日(水) 遠足\n備考 水筒、帽子", ["水筒", "帽子"]],
  ["6月9日(水) 遠足\n持ち物 水筒、500円", ["水筒", "500円"]],
  ["6月9日(水) 遠足\n持ち物(毎日) ハンカチ、ティッシュ", []],
  ["6月9日(水)の参観で作品をお見せします。", []]
])("reads the items of %j", (text, expected) => {
  expect(readPlainText(text).candidates[0].items).toEqual(expected);
});

test("asks for what was taken home when a later sentence says to hand it in", () => {
  const text = "6月9日(水)に体操服を持ち帰ります。14日(月)に提出してください。";

  expect(readPlainRows(text)).toContain("06-14 体操服の提出 [体操服]");
});

test("returns an item once when it is also named without its quantity", () => {
  const text = "6月9日(水)は大掃除でぞうきんを使います。ぞうきん1枚を持たせてください。";

  expect(readPlainText(text).candidates[0].items).toHaveLength(1);
});
