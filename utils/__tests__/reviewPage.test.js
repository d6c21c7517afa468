import {
  findLineMark,
  joinItemWords,
  joinTitleWords,
  listPageLines,
  listPageWords
} from "../reviewPage";

const WORDS = listPageWords([
  { words: ["水筒", "、", "空き箱", "と", "セロハン"] },
  { words: ["テープ", " ", "のり", "。"] }
]);

function chooseWords(...texts) {
  return WORDS.filter(({ text }) => texts.includes(text));
}

test("offers no space or punctuation as a word", () => {
  expect(WORDS.map(({ text }) => text).slice(-2)).toEqual(["テープ", "のり"]);
});

test.each([
  [["セロハン", "テープ"], ["セロハンテープ"]],
  [
    ["空き箱", "セロハン", "テープ"],
    ["空き箱", "セロハンテープ"]
  ],
  [
    ["水筒", "空き箱"],
    ["水筒", "空き箱"]
  ],
  [
    ["テープ", "のり"],
    ["テープ", "のり"]
  ]
])("the words %j give the items %j", (texts, expected) => {
  expect(joinItemWords(chooseWords(...texts))).toEqual(expected);
});

test("a title keeps the punctuation between its words", () => {
  expect(joinTitleWords(listPageWords([{ words: ["入学式", "・", "始業式"] }]))).toBe(
    "入学式・始業式"
  );
});

test("words that are apart give one title", () => {
  expect(joinTitleWords(chooseWords("空き箱", "のり"))).toBe("空き箱のり");
});

test.each([
  [0.8, "unchosen"],
  [0.1, "chosen"]
])("a tap on a line with an unchosen date of width %d means the %s mark", (width, expected) => {
  const line = { pageIndex: 0, boundingBox: { x: 0.1, y: 0.1, width: 0.8, height: 0.02 } };
  const marks = [
    { ...line, state: "chosen" },
    { ...line, state: "unchosen", boundingBox: { ...line.boundingBox, width } }
  ];

  expect(findLineMark(marks, line).state).toBe(expected);
});

test("a source that is on no line becomes one line", () => {
  const source = { pageIndex: 0, text: "12日 遠足", boundingBox: null };
  const result = { pages: [{ lines: [] }], candidates: [{ source }, { source }], otherDates: [] };

  expect(listPageLines(result, 0)).toMatchObject([{ words: ["12日", " ", "遠足"] }]);
});
