import { describe, expect, test } from "vitest";
import { SeededRandom } from "../../bench/renderer/random.js";
import { getHeight } from "../../src/document/image/raster/bounds.js";
import { transformPoint } from "../../src/document/image/raster/homography.js";
import { warpImage } from "../../src/document/image/raster/resampleImage.js";
import { findLayout } from "../../src/document/image/layout/findLayout.js";
import { estimateInkThreshold } from "../../src/document/image/normalize/estimateInkThreshold.js";
import { findLevelingWarp } from "../../src/document/image/normalize/findLevelingWarp.js";
import { findSheetOutlines } from "../../src/document/image/outline/findSheetOutlines.js";
import { invertDarkBands } from "../../src/document/image/normalize/invertDarkBands.js";
import { normalizePage } from "../../src/document/image/normalize/normalizePage.js";
import { isSideways, turnImage } from "../../src/document/image/normalize/quarterTurns.js";
import { removeShadow } from "../../src/document/image/normalize/removeShadow.js";
import {
  createImage,
  createJpeg,
  createTurnedPng,
  drawDenseText,
  drawParagraph,
  drawPath,
  drawRectangle,
  drawText,
  findInk,
  getPixel,
  INK_THRESHOLD
} from "./drawing.js";

const TILTED_SHEET = `<path d="M100 50L900 100L850 550L150 500z" fill="white"/>`;
const PARAGRAPH = drawParagraph(100, 100, 8, 28);

/** Returns the height of the tallest line; a line of PARAGRAPH is 24 pixels high when level. */
function measureTallestLine(image) {
  return Math.max(...findLayout({ image, inkThreshold: INK_THRESHOLD }).lines.map(getHeight));
}

describe("page outline", () => {
  test("finds the corners of a sheet on a dark desk", async () => {
    const image = await createImage([drawRectangle(0, 0, 1000, 600, "#543"), TILTED_SHEET]);

    const corners = findSheetOutlines(image)[0].map(({ x, y }) =>
      [x, y].map((value) => Math.round(value / 50) * 50)
    );

    expect(corners).toEqual([
      [100, 50],
      [900, 100],
      [850, 550],
      [150, 500]
    ]);
  });

  test("finds a sheet whose shadowed side is darker than the lit desk", async () => {
    const shadow = `<linearGradient id="s"><stop offset="0.4" stop-opacity="0"/><stop offset="0.8" stop-opacity="0.65"/></linearGradient>`;
    const image = await createImage([
      drawRectangle(0, 0, 1000, 600, "#999"),
      TILTED_SHEET,
      shadow,
      drawRectangle(0, 0, 1000, 600, "url(#s)")
    ]);

    expect(findSheetOutlines(image)[0][1].x).toBeGreaterThan(880);
  });

  test("does not take a white panel on a colored page for the sheet", async () => {
    const image = await createImage([
      drawRectangle(0, 0, 1000, 600, "#9bd"),
      drawDenseText(100, 50, 6),
      drawRectangle(50, 150, 900, 400, "white")
    ]);

    expect(findSheetOutlines(image)).toEqual([]);
  });

  test("does not take a printed frame for the edge of the sheet", async () => {
    const image = await createImage([drawPath("M50 50H950V550H50z"), PARAGRAPH]);

    expect(findSheetOutlines(image)).toEqual([]);
  });
});

describe("lighting", () => {
  test("turns shadowed paper white and keeps its text dark", async () => {
    const image = await createImage([
      drawRectangle(500, 0, 500, 600, "#666"),
      drawText(700, 300, 3)
    ]);

    const evenImage = removeShadow(image);

    expect(getPixel(evenImage, 800, 100)).toBeGreaterThan(245);
    expect(findInk(evenImage).filter(({ left }) => left >= 600)).toHaveLength(3);
  });

  test.each([
    ["black", 180],
    ["#bbb", 210]
  ])("uses for %s print the ink threshold %i", async (color, expected) => {
    const image = await createImage([drawText(100, 100, 20, { color })]);

    expect(estimateInkThreshold(image)).toBe(expected);
  });

  test("repaints white text on a dark banner as dark text", async () => {
    const image = await createImage([
      drawRectangle(100, 100, 400, 60, "#335"),
      drawText(140, 118, 5, { color: "white" })
    ]);

    invertDarkBands(image);

    expect([getPixel(image, 400, 130), getPixel(image, 152, 130)]).toEqual([255, 0]);
  });

  test("does not take a heavy square character for a banner", async () => {
    const image = await createImage([
      drawRectangle(100, 100, 100, 90, "black"),
      drawRectangle(130, 130, 40, 30, "white")
    ]);

    invertDarkBands(image);

    expect(getPixel(image, 150, 145)).toBe(255);
  });
});

describe("leveling", () => {
  test.each([
    ["a level paragraph", PARAGRAPH],
    ["a single short line", drawText(100, 100, 6)],
    ["a blank page", ""]
  ])("leaves %s as it is", async (_, shape) => {
    expect(findLevelingWarp(await createImage([shape]), INK_THRESHOLD)).toBeNull();
  });

  test("does not tilt a picture that has no rows", async () => {
    const random = new SeededRandom(1);
    const rings = Array.from({ length: 60 }, () => {
      const [x, y] = [random.pickNumber(0, 1414), random.pickNumber(0, 2000)];
      const radius = random.pickNumber(40, 120);
      return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="black" stroke-width="9"/>`;
    });
    const image = await createImage(rings, { width: 1414, height: 2000 });

    expect(findLevelingWarp(image, INK_THRESHOLD)).toBeNull();
  });

  test("does not tilt level text to the stripes beside it", async () => {
    const stripes = Array.from({ length: 16 }, (_, index) =>
      drawPath(`M0 ${300 + 14 * index}l1000 140`)
    );
    const image = await createImage([drawParagraph(100, 60, 3, 12), ...stripes], { height: 700 });

    expect(findLevelingWarp(image, INK_THRESHOLD)).toBeNull();
  });

  test.each([
    ["skew", [0.99, 0.1, -40, -0.1, 0.99, 40, 0, 0, 1]],
    ["perspective", [1, 0, 0, 0.03, 1, -10, 0.0001, 0, 1]]
  ])("removes %s that no page edge shows", async (_, homography) => {
    const image = warpImage(await createImage([PARAGRAPH]), {
      homography,
      width: 1100,
      height: 700
    });

    const levelImage = warpImage(image, findLevelingWarp(image, INK_THRESHOLD));

    expect(measureTallestLine(levelImage)).toBeLessThan(33);
  });
});

describe("quarter turns", () => {
  test.each([
    [1, true],
    [2, false],
    [3, true]
  ])("after %i turns, a page is sideways: %s", async (quarterTurnCount, expected) => {
    const { image } = turnImage(await createImage([PARAGRAPH]), quarterTurnCount);

    expect(isSideways(findInk(image))).toBe(expected);
  });

  test.each([
    [1, { x: 0, y: 1 }],
    [2, { x: 1, y: 1 }],
    [3, { x: 1, y: 0 }]
  ])("after %i turns, the top left corner maps back to %o", async (quarterTurnCount, expected) => {
    const { mapping } = await normalizePage(await createJpeg([PARAGRAPH]), quarterTurnCount);

    expect(transformPoint(mapping.homography, { x: 0, y: 0 })).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(expected.y)
    });
  });

  test.each([
    [90, 0],
    [180, 2],
    [270, 2]
  ])("a page turned by %i° gives the pixels of the upright page", async (angle, turnCount) => {
    const shapes = [`<g transform="rotate(3)">${PARAGRAPH}</g>`];
    const upright = await normalizePage(await createTurnedPng(shapes, 0));

    const turned = await normalizePage(await createTurnedPng(shapes, angle), turnCount);

    expect(Buffer.compare(turned.image.data, upright.image.data)).toBe(0);
  });
});
