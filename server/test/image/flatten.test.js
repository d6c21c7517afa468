import { describe, expect, test } from "vitest";
import { flattenSheet } from "../../src/document/image/flatten/flattenSheet.js";
import { findLayout } from "../../src/document/image/layout/findLayout.js";
import { mapToUploadedPage } from "../../src/document/image/mapToUploadedPage.js";
import { convertToBox, getHeight } from "../../src/document/image/raster/bounds.js";
import { createScaling } from "../../src/document/image/raster/homography.js";
import { resampleImage } from "../../src/document/image/raster/resampleImage.js";
import {
  createImage,
  drawParagraph,
  drawPath,
  drawSchedule,
  drawText,
  findInk,
  INK_THRESHOLD
} from "./drawing.js";

const PARAGRAPH = drawParagraph(100, 100, 8, 28);
const bowRows = ({ x, y }) => ({ x, y: y - 40 * Math.sin((Math.PI * x) / 1000) });
const foldRows = ({ x, y }) => ({ x, y: y - Math.abs(x - 500) / 12 });
const bowColumns = ({ x, y }) => ({ x: x - 25 * Math.sin((Math.PI * y) / 600), y });

async function flattenShapes(shapes, bend = (point) => point) {
  const flatImage = await createImage(shapes);
  const bentImage = resampleImage(flatImage, flatImage, bend);
  const sheet = flattenSheet(bentImage, findInk(bentImage));
  return { ...sheet, ...findLayout({ image: sheet.image, inkThreshold: INK_THRESHOLD }) };
}

describe("a bent page", () => {
  test.each([
    ["bowed rows", bowRows],
    ["a fold", foldRows],
    ["bowed columns", bowColumns]
  ])("gives the grid of a table with %s", async (_, bend) => {
    const { tables } = await flattenShapes([drawSchedule()], bend);

    expect(tables).toMatchObject([{ rowCount: 8, columnCount: 2 }]);
  });

  test("is flattened by its text when it has no rules", async () => {
    const { lines } = await flattenShapes([PARAGRAPH], bowRows);

    expect(Math.max(...lines.map(getHeight))).toBeLessThan(30);
  });

  test("maps a box back to its position in the photo", async () => {
    const { lines, fields } = await flattenShapes([PARAGRAPH, drawText(488, 500, 1)], bowRows);
    const mapping = { ...fields, homography: createScaling(1 / 1000, 1 / 600) };

    const box = mapToUploadedPage(
      { sheets: [{ box: { y: 0 }, mapping }] },
      convertToBox(lines.at(-1))
    );

    expect([box.x * 1000, box.y * 600]).toEqual([expect.closeTo(488, -1), expect.closeTo(540, -1)]);
  });

  test("is reported when its rows cannot be straightened together", async () => {
    const crumpleRows = ({ x, y }) => ({ x, y: y + 12 * Math.sin(x / 90 + y / 35) });

    expect((await flattenShapes([drawSchedule()], crumpleRows)).isBent).toBe(true);
  });
});

describe("a flat page", () => {
  test.each([
    ["a table", [drawSchedule()]],
    ["a curved ornament", [PARAGRAPH, drawPath("M100 520q400 90 800 0M100 540q400 90 800 0")]],
    ["no print", []]
  ])("with %s is left as it is", async (_, shapes) => {
    expect(await flattenShapes(shapes)).toMatchObject({
      fields: { rowField: null, columnField: null },
      isBent: false
    });
  });
});
