import * as fc from "fast-check";
import { expect, test } from "vitest";
import { createLines, createPage, createTable, readPages, readPlainText } from "./pageFixtures.js";

// Each is damaged or dropped by a rule that is too eager: a repair, a bullet, a name or a location.
const TRICKY_TITLES = [
  "段ボール切り体験",
  "おみせやさん",
  "入賞作品展",
  "科学センター",
  "ロボット教室",
  "文化交流",
  "口腔指導",
  "全力リレー",
  "ブール代数",
  "くじ引き",
  "にこにこタイム",
  "生徒会選挙"
];
const KANJI = "文支友女央金全争包画園回量口工力二人和科賞室館春星森音絵本生切日月火";
const KATAKANA = "ロメルンエカニトツシソブプポボスクラリ";
const createWord = (characters) =>
  fc
    .array(fc.constantFrom(...characters), { minLength: 2, maxLength: 4 })
    .map((word) => word.join(""));
const titleArbitrary = fc.oneof(
  fc.constantFrom(...TRICKY_TITLES),
  fc
    .array(fc.oneof(createWord(KANJI), createWord(KATAKANA)), { minLength: 2, maxLength: 3 })
    .map((words) => words.join(""))
);

function makeExact(line) {
  return { ...line, characterConfidences: line.characterConfidences.map(() => 1) };
}

function readInList(title) {
  return readPages([
    createPage(createLines(["6月8日(火) 朝会", `6月9日(水) ${title}`]).map(makeExact))
  ]);
}

function readInTable(title) {
  const table = createTable(["日にち|行事", "6月8日(火)|朝会", `6月9日(水)|${title}`], [8, 16]);
  const cells = table.cells.map((cell) => ({ ...cell, lines: cell.lines.map(makeExact) }));
  return readPages([createPage([], [{ ...table, cells }])]);
}

const readInText = (title) => readPlainText("6月8日(火) 朝会", `6月9日(水) ${title}`).candidates;

test.each([
  ["a list", readInList],
  ["a table", readInTable],
  ["a plain text", readInText]
])("returns any title in %s unchanged at full confidence", (_name, readTitle) => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      expect(readTitle(title)).toMatchObject([
        { title: "朝会" },
        { date: "2027-06-09", title, kind: "event" }
      ]);
    }),
    { seed: 12, numRuns: 200, examples: TRICKY_TITLES.map((title) => [title]) }
  );
});
