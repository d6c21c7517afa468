import { pickPhotos, pressButton } from "../../support/controls";
import { setFakeState } from "../../support/preview";
import { renderSheet } from "../../support/sheets";

// A newsletter and the reader's response to it. Every character is full-width, so each box follows
// from its text. A space separates words, and is not printed.

const PAGE = { width: 1414, height: 2000 };
const FONT_SIZE = 46;
const LINE_HEIGHT = 96;
const MARGIN = 120;

const TEXTS = [
  "２年生 だより 　 ５月号",
  "新しい 学級 に も 慣れ 、 元気 な 声 が 響いて います 。",
  "５日（水） 　 こどもの日",
  "１１日（火） 　 身体 測定 （ 体操服 ）",
  "１２日（水） 　 避難 訓練",
  "１３日（木） 　 遠足 　 ９：００ 出発",
  "１７日（月）〜２１日（金） 　 個人 面談",
  "２４日（月） 　 内科 健診 （ ６年 ）",
  "２８日（金） 　 授業 参観",
  "○ 図工 の 材料 について",
  "１４日（金） に 「 はこをつかって 」 を します 。",
  "空き箱 と セロハン テープ を 持たせて ください 。",
  "○ 集金 について",
  "２５日（火） まで に 教材費 を お願い します 。",
  "○ 水泳 学習 について",
  "６月１４日（月） から 始まる 予定 です 。"
];

function getBox(lineIndex, text) {
  return {
    x: (MARGIN - 4) / PAGE.width,
    y: (MARGIN + lineIndex * LINE_HEIGHT) / PAGE.height,
    width: (text.length * FONT_SIZE + 8) / PAGE.width,
    height: (FONT_SIZE * 1.3) / PAGE.height
  };
}

const LINES = TEXTS.map((text, index) => {
  const words = text.split(" ");
  return { words, boundingBox: getBox(index, words.join("")) };
});

function createSource(lineIndex, wordCount) {
  const text = LINES[lineIndex].words.slice(0, wordCount).join("");
  return { pageIndex: 0, text, boundingBox: getBox(lineIndex, text) };
}

function createCandidate(day, title, source, fields) {
  return { date: `2027-05-${day}`, title, items: [], confidence: 0.95, source, ...fields };
}

const CANDIDATES = [
  createCandidate("05", "こどもの日", createSource(2)),
  createCandidate("11", "身体測定", createSource(3), { items: ["体操服"] }),
  createCandidate("12", "避難訓練", createSource(4)),
  createCandidate("13", "遠足", createSource(5), {
    items: ["水筒", "お弁当", "レジャーシート"],
    startTime: "09:00"
  }),
  createCandidate("14", "空き箱", createSource(10, 1), {
    items: ["空き箱"],
    confidence: 0.5,
    titleSuggestions: ["図工の材料", "はこをつかって"],
    itemSuggestions: ["セロハンテープ"]
  }),
  ...["17", "18", "19", "20", "21"].map((day) =>
    createCandidate(day, "個人面談", createSource(6), { dismissalTime: "13:30" })
  ),
  createCandidate("24", "内科健診", createSource(7), { audience: ["6年"] }),
  createCandidate("25", "教材費の集金", createSource(13, 4), {
    kind: "deadline",
    items: ["1,850円"]
  }),
  createCandidate("28", "授業参観", createSource(8))
];

const SHEET = {
  title: "2年生だより 5月号",
  otherDates: [{ date: "2027-06-14", source: createSource(15, 1) }],
  pages: [{ lines: LINES }]
};

function createLineHtml({ words }, index) {
  const position = `position: absolute; left: ${MARGIN}px; top: ${MARGIN + index * LINE_HEIGHT}px`;
  return `<div style="${position}; font: ${FONT_SIZE}px/1.2 Sheet">${words.join("")}</div>`;
}

/** A step that photographs the newsletter and opens its Review. */
export async function readNewsletter(page) {
  const photo = await renderSheet(page.context().browser(), LINES.map(createLineHtml).join(""));
  await setFakeState(page, { reader: { mode: "fixed", candidates: CANDIDATES, sheet: SHEET } });
  await pickPhotos(page, [photo]);
  await pressButton(page, "読み取る");
}

/** `testId` names a line or a date on the page, which have no role. */
export function tapPage(testId) {
  return (page) => page.getByTestId(testId).click();
}
