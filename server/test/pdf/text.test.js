import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { buildPdf, drawImage, drawTable, drawText } from "../../dev/buildPdf.js";
import { buildLines } from "../../src/document/pdf/buildLines.js";
import { recognizePdfPage } from "../../src/document/pdf/recognizePdfPage.js";
import { createPdfRenderer } from "../../src/workers/createPdfRenderer.js";
import { createReadingPool } from "../../src/workers/createReadingPool.js";
import { OUTING_SHEET } from "../support/images.js";

const { width, height } = await sharp(OUTING_SHEET).metadata();
const OUTING_IMAGE = { data: await sharp(OUTING_SHEET).jpeg().toBuffer(), width, height };

const [renderer, pool] = await Promise.all([createPdfRenderer(), createReadingPool(1)]);
afterAll(() => Promise.all([renderer.close(), pool.close()]));

async function renderPage(page) {
  return (await renderer.renderPdf(buildPdf([page]), 0)).pages[0];
}

async function recognizePage(page) {
  const renderedPage = await renderPage(page);
  return pool.runJob((runTask) => recognizePdfPage(renderedPage, runTask));
}

const listTexts = ({ lines }) => lines.map(({ text }) => text);
const readLines = async (...contents) =>
  listTexts(await recognizePage({ content: contents.join("") }));

test("a font that is not embedded is drawn legibly", async () => {
  const { jpeg } = await renderPage({ content: drawText("運動会の持ち物について", 60, 100) });

  const page = await pool.runJob((runTask) => recognizePdfPage({ jpeg, textLayer: null }, runTask));

  expect(listTexts(page)).toEqual(["運動会の持ち物について"]);
});

test("text is exact, with full confidence and the box of its glyphs", async () => {
  const { lines } = await recognizePage({ content: drawText("齋藤さん　薔薇", 100, 100) });

  expect(lines).toMatchObject([
    { text: "齋藤さん 薔薇", confidence: 1, box: { x: 237, y: 212, width: 200 } }
  ]);
});

test("one string that crosses a table's rules is divided between the cells", async () => {
  const grid = drawTable(Array(3).fill(["", "", ""]), {
    x: 60,
    y: 100,
    columnWidths: [30, 24, 200]
  });

  const { tables } = await recognizePage({ content: grid + drawText("12　水　遠足", 69, 116) });

  expect(tables[0].cells.slice(0, 3).map(listTexts)).toEqual([["12"], ["水"], ["遠足"]]);
});

test("radicals and vertical forms become the characters that they look like", () => {
  const glyphs = [..."⽉⽇︓年⻑"].map((text, index) => ({
    text,
    left: 20 * index,
    top: 0,
    right: 20 * (index + 1),
    bottom: 20
  }));

  expect(buildLines(glyphs)).toMatchObject([{ text: "月日:年長" }]);
});

describe("lines", () => {
  test("of two columns stay apart", async () => {
    const lines = await readLines(
      drawText("あいうえお", 60, 100),
      drawText("かきくけこ", 60, 120),
      drawText("さしすせそ", 132, 100)
    );

    expect(lines).toEqual(["あいうえお", "さしすせそ", "かきくけこ"]);
  });

  test("are joined from pieces in any order", async () => {
    const lines = await readLines(drawText("遠足", 96, 100), drawText("あしたは", 48, 100));

    expect(lines).toEqual(["あしたは遠足"]);
  });

  test("have no spaces from letter spacing", async () => {
    expect(await readLines("8 Tc ", drawText("運動会予行", 60, 100))).toEqual(["運動会予行"]);
  });

  test("leave out furigana", async () => {
    const lines = await readLines(
      drawText("あしたは", 60, 100),
      drawText("えんそく", 108, 88, { size: 6 }),
      drawText("遠足です", 108, 100)
    );

    expect(lines).toEqual(["あしたは遠足です"]);
  });

  test("that are staggered beside a centered label stay apart", async () => {
    const lines = await readLines(
      drawText("持ち物", 60, 106),
      drawText("すいとう", 100, 100),
      drawText("おべんとう", 100, 112)
    );

    expect(lines.sort()).toEqual(["おべんとう", "すいとう", "持ち物"]);
  });

  test("of a vertical sentence are joined", async () => {
    const lines = await readLines(
      drawText("あしたの遠足には水筒を持た", 300, 100, { isVertical: true }),
      drawText("せてください", 282, 100, { isVertical: true })
    );

    expect(lines).toEqual(["あしたの遠足には水筒を持たせてください"]);
  });

  test("can be vertical", async () => {
    const lines = await readLines(
      drawText("あしたは遠足です", 300, 100, { isVertical: true }),
      drawText("水筒がいります", 282, 100, { isVertical: true })
    );

    expect(lines.sort()).toEqual(["あしたは遠足です", "水筒がいります"]);
  });
});

describe("text that a reader of the page would not use is left out:", () => {
  const heading = drawText("遠足のお知らせ", 60, 60);
  const oldDate = drawText("5月12日", 60, 100);

  test.each([
    ["white on white", `q 1 g ${oldDate} Q`],
    ["invisible", `q 3 Tr ${oldDate} Q`],
    ["under a white patch", `${oldDate} q 1 g 50 735 80 25 re f Q`],
    ["outside the page", drawText("5月12日", 700, 100)],
    ["struck out", `${oldDate} 60 746.5 m 102 746.5 l S`]
  ])("%s", async (_, content) => {
    expect(await readLines(heading, content)).toEqual(["遠足のお知らせ"]);
  });

  test("corrected on a white patch", async () => {
    const correction = `q 1 g 50 735 80 25 re f Q ${drawText("6月20日", 61, 101)}`;

    expect(await readLines(oldDate, correction)).toEqual(["6月20日"]);
  });
});

test.each([
  ["an underline", "60 739.5 m 102 739.5 l S"],
  ["a drawing behind it", "60 746 m 102 746 l S 0.5 g 86 730 3 30 re f"],
  ["a rule that passes behind it", "20 746.5 m 400 746.5 l S"]
])("text with %s is kept", async (_, line) => {
  expect(await readLines(drawText("5月12日", 60, 100), line)).toEqual(["5月12日"]);
});

test.each([
  ["by the page", { entries: "/Rotate 90", content: drawText("あしたは遠足", 60, 100) }],
  ["by its content", { content: `0 1 -1 0 842 0 cm ${drawText("あしたは遠足", 60, 400)}` }]
])("text that is turned %s is rendered upright", async (_, page) => {
  const { lines, quarterTurnCount } = await recognizePage(page);

  expect(quarterTurnCount).toBe(0);
  expect(lines).toMatchObject([{ text: "あしたは遠足", box: { width: 171 } }]);
});

describe("OCR reads", () => {
  const readOutingImage = async (content) =>
    listTexts(await recognizePage({ content, image: OUTING_IMAGE })).join(" ");

  test("a picture beside the PDF's own text", async () => {
    const text = await readOutingImage(
      drawImage() + drawText("齋藤さんからのお知らせです", 60, 500)
    );

    expect(text).toMatch(/レジャーシート.*齋藤さん/);
  });

  test.each([
    ["invisible", `${drawImage()} 3 Tr ${drawText("6月20日　運動会", 60, 100)}`],
    ["under the picture", drawText("6月20日　運動会", 60, 100) + drawImage()]
  ])("a scan, and not the scanner's text that is %s", async (_, content) => {
    const text = await readOutingImage(content);

    expect(text).toContain("遠足");
    expect(text).not.toContain("運動会");
  });
});
