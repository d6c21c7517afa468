import { doesAudienceExclude } from "../audience";

// Each case is [audience, the child's grade, the child's class].
test.each([
  [["年少"], "age4", null],
  [["年長組"], "age4", null],
  [["年長児のみ"], "age4", null],
  [["年長さん"], "age4", null],
  [["３歳児"], "age4", null],
  [["0〜2歳児"], "age4", null],
  [["5歳児クラス"], "age4", null],
  [["5年", "6年"], "elementary2", null],
  [["1・3年生"], "elementary2", null],
  [["三年生の保護者"], "elementary2", null],
  [["第3学年"], "elementary2", null],
  [["中2"], "elementary2", null],
  [["小学2年"], "juniorHigh2", null],
  [["1年"], "age5", null],
  [["高学年"], "elementary2", null],
  [["中学年"], "elementary5", null],
  [["低学年"], "elementary4", null],
  [["ぱんだ組"], "age4", "うさぎ組"],
  [["パンダぐみ"], null, "うさぎ"],
  [["3年1組"], "elementary2", "1組"],
  [["2年2組"], "elementary2", "2年1組"],
  [["2組"], "elementary2", "2-1"],
  [["B組"], "elementary2", "Ａ組"]
])("%j excludes a child in %s, class %s", (audience, grade, className) => {
  expect(doesAudienceExclude(audience, { grade, className })).toBe(true);
});

test.each([
  [[], "age4", null],
  [["年中"], "age4", null],
  [["4歳児"], "age4", null],
  [["3~5歳児"], "age4", null],
  [["年少", "年中"], "age4", null],
  [["年少"], null, null],
  [["全園児"], "age4", null],
  [["年少", "希望者"], "age4", null],
  [["3歳以上児"], "age4", null],
  [["満3歳児"], "age2", null],
  [["新1年生"], "age5", null],
  [["6年以外"], "elementary2", null],
  [["2年"], "juniorHigh2", null],
  [["中学1年"], "juniorHigh1", null],
  [["1〜3年"], "elementary2", null],
  [["低学年"], "elementary3", null],
  [["高学年"], "elementary4", null],
  [["ぱんだ組"], "age4", null],
  [["ウサギ組"], "age4", "うさぎぐみ"],
  [["うさき組"], "age4", "うさぎ組"],
  [["桜組"], "age4", "さくら組"],
  [["あか組"], "age4", "うさぎ組"],
  [["全クラス"], "age4", "桜組"],
  [["幼児クラス"], "age4", "桜組"],
  [["ひよこ・うさぎ組"], "age4", "うさぎ組"],
  [["2年1組"], "elementary2", "２年１組"],
  [["2年1組"], "elementary2", null],
  [["2年1組"], "elementary2", "一組"],
  [["2-1"], "elementary2", "1組"]
])("%j does not clearly exclude a child in %s, class %s", (audience, grade, className) => {
  expect(doesAudienceExclude(audience, { grade, className })).toBe(false);
});
