import { fireEvent, screen } from "expo-router/testing-library";

import { createCandidate } from "../../factories";
import { openApp, runUntilIdle, setUpScreenTests } from "../app";
import { listStoredEvents } from "../device";
import {
  getButton,
  getCheckbox,
  getHeading,
  listEventRows,
  openReview,
  pressControl,
  pressButtons
} from "../interactions";
import { DRAFT } from "../records";

setUpScreenTests();

const LINES = [
  ["図工", "の", "材料"],
  ["14日", "に", "工作", "を", "します", "。"],
  ["空き箱", "と", "セロハン"],
  ["テープ", "を", "ください"],
  ["6月14日", "から", "水泳"]
].map((words, index) => ({
  words,
  boundingBox: { x: 0.1, y: 0.1 * (index + 1), width: 0.6, height: 0.02 }
}));

function createSource(lineIndex, pageIndex = 0) {
  const { words, boundingBox } = LINES[lineIndex];
  return { pageIndex, text: words[0], boundingBox: { ...boundingBox, width: 0.1 } };
}

const CRAFT = { date: "2027-05-14", title: "空き箱", source: createSource(1) };
const SHEET = {
  title: "2年生だより",
  otherDates: [{ date: "2027-06-14", source: createSource(4) }],
  pages: [{ lines: LINES }]
};

async function openSheetReview(candidates, sheet = SHEET, draft = DRAFT) {
  const device = await openApp("/scan", { scans: [draft] });
  device.reader.setCandidates(candidates.map(createCandidate), sheet);
  await pressButtons("読み取る");
  return device;
}

function tapPage(testId) {
  return runUntilIdle(() => fireEvent.press(screen.getByTestId(testId)));
}

async function chooseWords(...words) {
  for (const word of words) await pressControl("checkbox", word);
}

test("the list shows the sheet's title, and counts the dates that are not chosen", async () => {
  await openSheetReview([{ ...CRAFT, confidence: 0.5 }]);

  expect(getHeading("2年生だより")).toBeOnTheScreen();
  expect(getButton("まだ選んでいない日付 2件")).toBeOnTheScreen();
});

test("an open row shows its part of the photo, or its text when it has no box", async () => {
  const source = { pageIndex: 0, text: "20日 参観", boundingBox: null };

  await openSheetReview([CRAFT, { date: "2027-05-20", source }]);

  expect(screen.getByTestId("source-crop")).toBeOnTheScreen();
  expect(screen.getByText("「20日 参観」")).toBeOnTheScreen();
});

test("the page marks what was read and what is not chosen", async () => {
  await openSheetReview([CRAFT]);

  await pressControl("radio", "おたよりで確認");

  expect(screen.getByTestId("mark-chosen")).toBeOnTheScreen();
  expect(screen.getByTestId("mark-unchosen")).toBeOnTheScreen();
});

test("words of a heading become the title of the row whose date was tapped", async () => {
  await openSheetReview([CRAFT]);
  await pressControl("radio", "おたよりで確認");

  await tapPage("date-14日");
  await tapPage("line-図工の材料");
  await chooseWords("図工", "の", "材料");
  await pressButtons("タイトルにする");

  expect(getButton("入れる予定、5月14日(金) 図工の材料")).toBeOnTheScreen();
});

test("a word that wraps becomes one item of the row that asked for it", async () => {
  await openSheetReview([CRAFT]);

  await pressButtons("おたよりから選ぶ");
  await tapPage("line-空き箱とセロハン");
  await chooseWords("空き箱", "セロハン");
  await pressButtons("次の行");
  await chooseWords("テープ");
  await pressButtons("持ち物に追加", "1件を登録する");

  expect(listEventRows()).toEqual(["5月14日(金)、空き箱、持ち物 空き箱・セロハンテープ"]);
});

test("tapping a missed date adds its row, which is saved with its box", async () => {
  const device = await openSheetReview([]);
  await pressButtons("まだ選んでいない日付 1件");

  await tapPage("date-6月14日");
  await chooseWords("水泳");
  await pressButtons("タイトルにする", "リストで開く", "1件を登録する");

  expect(await listStoredEvents(device)).toMatchObject([
    { date: "2027-06-14", title: "水泳", reading: { boundingBox: createSource(4).boundingBox } }
  ]);
});

test("a missed date that gets no title is not saved", async () => {
  await openSheetReview([CRAFT]);
  await pressControl("radio", "おたよりで確認");

  await tapPage("date-6月14日");
  await pressControl("radio", "リスト");

  expect(getButton("1件を登録する")).toBeEnabled();
});

test("tapping an unchecked row's date opens it, to be checked", async () => {
  await openSheetReview([{ ...CRAFT, confidence: 0.5 }]);
  await pressControl("radio", "おたよりで確認");

  await tapPage("date-14日");
  await pressControl("checkbox", "空き箱を登録する");

  expect(screen.getByTestId("mark-chosen")).toBeOnTheScreen();
});

test("words can go into another row than the nearest", async () => {
  await openSheetReview([{}, CRAFT]);
  await pressControl("radio", "おたよりで確認");
  await tapPage("line-空き箱とセロハン");

  await pressButtons("入れる予定、5月14日(金) 空き箱");
  await pressControl("radio", "5月12日(水) 遠足");
  await chooseWords("空き箱");
  await pressButtons("持ち物に追加");

  expect(getButton("入れる予定、5月12日(水) 遠足、空き箱")).toBeOnTheScreen();
});

test("a screen reader reaches each line and its words as text", async () => {
  await openSheetReview([CRAFT]);
  await pressControl("radio", "おたよりで確認");

  await pressButtons("文字で見る", "6月14日から水泳、まだ選んでいない日付");
  await chooseWords("水泳");
  await pressButtons("タイトルにする");

  expect(getCheckbox("水泳を登録する")).toBeChecked();
});

test("text input is shown as lines, whose dates are found without boxes", async () => {
  const source = { ...CRAFT.source, boundingBox: null };
  const sheet = { pages: [{ lines: LINES.map(({ words }) => ({ words, boundingBox: null })) }] };
  const draft = { ...DRAFT, pagePaths: [], text: "図工の材料" };
  await openSheetReview([{ ...CRAFT, source }], sheet, draft);
  await pressControl("radio", "おたよりで確認");

  await pressButtons("14日に工作をします。、読み取った予定");
  await chooseWords("工作");
  await pressButtons("タイトルにする");

  expect(getButton("入れる予定、5月14日(金) 工作")).toBeOnTheScreen();
});

test("with only the four basic fields, the photo is still shown", async () => {
  await openReview([{}]);
  expect(screen.queryByText("おたよりから選ぶ")).toBeNull();

  await pressControl("radio", "おたよりで確認");

  expect(screen.getByLabelText("おたよりの1ページ目")).toBeOnTheScreen();
});

describe("a row from the second page", () => {
  function openTwoPages() {
    const sheet = { pages: [{ lines: [] }, { lines: LINES }] };
    const draft = { ...DRAFT, pagePaths: ["front", "back"] };
    return openSheetReview([{ ...CRAFT, source: createSource(1, 1) }], sheet, draft);
  }

  test("opens that page from its excerpt", async () => {
    await openTwoPages();

    await pressButtons("おたよりの該当部分、14日");

    expect(screen.getByLabelText("おたよりの2ページ目")).toBeOnTheScreen();
  });

  test("opens that page from its saved event", async () => {
    await openTwoPages();

    await pressButtons("1件を登録する", /^5月14日/, "おたよりの写真を見る");

    expect(screen.getByText("2 / 2")).toBeOnTheScreen();
  });
});
