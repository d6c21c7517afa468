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

test.each([
  ["新聞紙を使いますので、忘れずに持たせてください。", ["新聞紙"]],
  ["長靴と、おいもを入れるビニール袋を持たせてください。", ["長靴", "ビニール袋"]],
  ["当日の朝、牛乳パックを持ってきてください。", ["牛乳パック"]],
  ["手ぶくろがあるとよいです。", ["手ぶくろ"]],
  ["湯のみを持たせてください。", ["湯のみ"]],
  ["ガーゼだけお願いします。", ["ガーゼ"]],
  ["軍手持参で!", ["軍手"]],
  ["すね当てと水筒を必ず持ってくること", ["すね当て", "水筒"]],
  ["当日持参するもの:上ばき", ["上ばき"]],
  ["道具:スコップ、長靴", ["スコップ", "長靴"]],
  ["持ち物:1、450円", ["1,450円"]]
])("reads the items of %s", (request, items) => {
  expect(readPlainText("6月9日(水)に体験会を行います。", request).candidates).toMatchObject([
    { items }
  ]);
});

test("does not take the box for handing in for an item", () => {
  const { candidates } = readPlainText("申込用紙を6月9日(水)までに玄関の箱に入れてください。");

  expect(candidates).toMatchObject([{ title: "申込用紙の提出", items: ["申込用紙"] }]);
});

test.each([
  ["マウスガード必須です。", ["マウスガード"]],
  ["持ちものは、リュックとおやつです。", ["リュック", "おやつ"]],
  ["体育館ばきがいります。", ["体育館ばき"]],
  ["二十歳の自分への手紙を持たせてください。", ["二十歳の自分への手紙"]],
  ["[持ち物]ゼッケン\n[種目]マット、とび箱", ["ゼッケン"]]
])("gives only the things that %j asks for", (request, items) => {
  expect(readPlainText("6月9日(水)に体験会を行います。", request).candidates).toMatchObject([
    { items }
  ]);
});

test("gives each row only the items of its own field", () => {
  expect(readPlainRows("6月9日(水) 持ち物:水着", "6月10日(木) 持ち物:絵の具")).toEqual([
    "06-09 持ち物 [水着]",
    "06-10 持ち物 [絵の具]"
  ]);
});

test("does not join an item of one character to the line above", () => {
  expect(readPlainRows("6月9日(水) 書写", "持ち物:新聞、すずり", "筆、墨")).toEqual([
    "06-09 書写 [新聞,すずり,筆,墨]"
  ]);
});

test("reads the things that go into a bag, and the bag", () => {
  const text = "6月9日(水)は遠足です。水筒、お弁当を入れたリュックを持たせてください。";

  expect(readPlainText(text).candidates[0].items.toSorted()).toEqual([
    "お弁当",
    "リュック",
    "水筒"
  ]);
});
