import { areTitlesSimilar, getTitleKey } from "../titleMatch";

test.each([
  ["授業参観（変更）", "授業参観"],
  ["【日程変更】授業参観", "授業参観"],
  ["授業参観の日程変更について", "授業参観"],
  ["授業 参観（延期）", "授業参観"],
  ["授業参観（2年）", "授業参観(2年)"],
  ["変更届の提出", "変更届の提出"],
  ["変更", "変更"]
])("the key of %s is %s", (title, expected) => {
  expect(getTitleKey(title)).toBe(expected);
});

test.each([
  ["発育測定", "発音測定", true],
  ["遠足", "親子遠足", true],
  ["引き渡し避難訓練", "引き波し避難訓線", true],
  ["身体測定", "体力測定", false],
  ["遠足", "健診", false],
  ["", "遠足", false]
])("%s and %s have areTitlesSimilar %s", (first, second, expected) => {
  expect(areTitlesSimilar(first, second)).toBe(expected);
});
