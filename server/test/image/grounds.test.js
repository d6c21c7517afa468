import { describe, expect, test } from "vitest";
import { findLayout } from "../../src/document/image/layout/findLayout.js";
import { convertToGray } from "../../src/document/image/normalize/convertToGray.js";
import { invertDarkBands } from "../../src/document/image/normalize/invertDarkBands.js";
import { whitenGround } from "../../src/document/image/normalize/whitenGround.js";
import { convertToBox } from "../../src/document/image/raster/bounds.js";
import { createImage, drawRectangle, drawText, INK_THRESHOLD } from "./drawing.js";

const fillPage = (color) => drawRectangle(0, 0, 1000, 600, color);
const drawBubble = (color) =>
  `<rect x="70" y="170" width="620" height="84" rx="30" fill="${color}"/>`;

describe("a line of text is found", () => {
  test.each([
    ["on a dark gray screen", fillPage("#36393f"), "#ddd"],
    ["in a dark bubble on black", fillPage("black") + drawBubble("#2c2c2e"), "white"],
    ["in a light bubble on black", fillPage("black") + drawBubble("#86d97b"), "black"],
    ["in white on a rounded dark banner", drawBubble("#335"), "white"],
    ["in white on a pale banner", drawBubble("#b4b4b4"), "white"]
  ])("%s", async (_, ground, color) => {
    const image = whitenGround(await createImage([ground, drawText(100, 200, 20, { color })]));
    invertDarkBands(image);

    const { lines } = findLayout({ image, inkThreshold: INK_THRESHOLD });

    expect(lines.map(convertToBox)).toContainEqual({ x: 100, y: 200, width: 556, height: 24 });
  });
});

test("magenta print on a green ground of the same luma keeps its contrast", () => {
  const [magenta, green] = [
    [240, 20, 240],
    [20, 170, 20]
  ];
  const rgb = Uint8Array.from(
    Array.from({ length: 4000 }, (_, index) => (index % 10 < 3 ? magenta : green)).flat()
  );

  const gray = convertToGray(rgb);

  expect(Math.abs(gray[0] - gray[5])).toBeGreaterThanOrEqual(150);
});
