import { expect, test } from "vitest";
import { fitTables } from "../../bench/fit/fitTables.js";
import { listExamples } from "../../bench/fit/listExamples.js";
import { parseTextDocument } from "../../src/document/text/parseTextDocument.js";
import { getProbability } from "../../src/extraction/scoring.js";

const createTitleExample = (isPositive, weight) => ({
  options: [["row"]],
  credits: [Number(isPositive)],
  noTitleCredit: Number(!isPositive),
  weight
});
const fitRowWeight = (titleExamples, initialWeight) =>
  fitTables({ titleExamples, itemExamples: [] }, { TITLE_WEIGHTS: { row: initialWeight } })
    .TITLE_WEIGHTS;

test("gives a title that is right nine times in ten a probability of 0.9", () => {
  const weights = fitRowWeight([createTitleExample(true, 900), createTitleExample(false, 100)], 0);

  expect(getProbability(["row"], weights)).toBeCloseTo(0.9, 2);
});

test("keeps the weight of a feature without examples", () => {
  expect(fitRowWeight([], 1.5)).toEqual({ row: 1.5 });
});

test("does not change the sign of a weight", () => {
  expect(fitRowWeight([createTitleExample(false, 100)], 1)).toEqual({ row: 0.1 });
});

test("lowers the link of an item that is right only on its own date", () => {
  const createExample = (linkFeature, isPositive) => ({
    options: [{ itemFeatures: ["itemsField"], linkFeatures: [linkFeature] }],
    isPositive,
    weight: 100
  });
  const itemExamples = [createExample("own", true), createExample("next", false)];

  const { LINK_WEIGHTS } = fitTables(
    { titleExamples: [], itemExamples },
    { ITEM_WEIGHTS: { itemsField: 0 }, LINK_WEIGHTS: { own: 0, next: 0 } }
  );

  expect([LINK_WEIGHTS.own, LINK_WEIGHTS.next].map(Math.sign)).toEqual([1, -1]);
});

test("marks the labeled item of a sheet as right, and the other as wrong", () => {
  const { itemExamples } = listExamples({
    document: parseTextDocument("6月9日(水) 遠足\n持ち物:水筒、帽子"),
    scanDate: "2027-05-28",
    events: [{ date: "2027-06-09", titles: ["遠足"], items: ["水筒"] }],
    weight: 1
  });

  expect(itemExamples.map(({ options, isPositive }) => [options[0].name, isPositive])).toEqual([
    ["水筒", true],
    ["帽子", false]
  ]);
});
