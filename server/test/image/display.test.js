import { describe, expect, test } from "vitest";
import { addDisplayLines } from "../../src/document/image/display/addDisplayLines.js";
import { findDisplayLines } from "../../src/document/image/display/findDisplayLines.js";
import { hasArtwork } from "../../src/document/image/display/hasArtwork.js";
import { matchLine } from "../../src/document/image/recognize/recognizeLine.js";
import { createImage, drawParagraph, drawRectangle } from "./drawing.js";
import { printText } from "./printing.js";

describe("finding display text", () => {
  const readLines = async (shapes, knownBoxes = []) =>
    findDisplayLines(await createImage(shapes), knownBoxes).map(
      ({ parts }) => matchLine(parts).text
    );
  const drawTile = async () =>
    drawRectangle(80, 80, 400, 200, "#777") +
    (await printText("親子遠足", 120, 140, { size: 64, color: "white" }));

  test("reads white text on a tile", async () => {
    expect(await readLines([await drawTile()])).toEqual(["親子遠足"]);
  });

  test("reads text that touches a paler picture", async () => {
    const picture = `<circle cx="200" cy="150" r="110" fill="#999"/>`;

    expect(await readLines([picture, await printText("運動会", 120, 140, { size: 64 })])).toEqual([
      "運動会"
    ]);
  });

  test("skips text that is already read", async () => {
    expect(
      await readLines([await drawTile()], [{ x: 110, y: 130, width: 280, height: 90 }])
    ).toEqual([]);
  });

  test("is needed on a page with filled shapes", async () => {
    const tiles = [100, 400, 700].map((x) => drawRectangle(x, 100, 200, 400, "#777"));

    expect(hasArtwork(await createImage(tiles))).toBe(true);
  });

  test("is not needed on a page of body text", async () => {
    expect(hasArtwork(await createImage([drawParagraph(100, 100, 8, 25)]))).toBe(false);
  });
});

describe("adding display text", () => {
  const createLine = (text, x, confidence = 0.95) => ({
    text,
    box: { x, y: 100, width: 40 * text.length, height: 40 },
    characterConfidences: Array(text.length).fill(confidence)
  });
  const listTexts = ({ lines }) => lines.map(({ text }) => text);
  const createTable = () => ({
    box: { x: 0, y: 0, width: 600, height: 200 },
    cells: [0, 300].map((x) => ({ box: { x, y: 0, width: 300, height: 200 }, lines: [] }))
  });

  test("replaces an illegible reading of the same print", () => {
    const page = { lines: [createLine("麗難鬱", 0, 0.5)], tables: [] };

    expect(listTexts(addDisplayLines(page, [createLine("運動会", 0)]))).toEqual(["運動会"]);
  });

  test("keeps a legible line of which it is only a part", () => {
    const page = { lines: [createLine("3月 11日 ひな祭り", 0, 0.76)], tables: [] };

    const result = addDisplayLines(page, [createLine("11日 ひな祭り", 120)]);

    expect(listTexts(result)).toEqual(["3月 11日 ひな祭り"]);
  });

  test("replaces a line with all of its phrases, so that none is lost", () => {
    const page = { lines: [createLine("3月 11日 ひ鬱祭", 0, 0.7)], tables: [] };

    const result = addDisplayLines(page, [createLine("3月", 0), createLine("11日 ひな祭", 120)]);

    expect(listTexts(result)).toEqual(["3月 11日 ひな祭"]);
  });

  test("keeps a legible line to which it only adds a piece of a rule", () => {
    const page = { lines: [createLine("受付開始", 40)], tables: [] };

    expect(listTexts(addDisplayLines(page, [createLine("1受付開始", 0)]))).toEqual(["受付開始"]);
  });

  test("puts a line in the cell that holds it", () => {
    const page = addDisplayLines({ lines: [], tables: [createTable()] }, [
      createLine("運動会", 320)
    ]);

    expect(page.tables[0].cells.map(listTexts)).toEqual([[], ["運動会"]]);
  });

  test("drops a line that crosses the rule between two cells", () => {
    const page = { lines: [], tables: [createTable()] };

    expect(addDisplayLines(page, [createLine("25土曜", 220)])).toEqual(page);
  });
});
