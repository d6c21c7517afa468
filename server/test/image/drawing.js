import sharp from "sharp";
import { findComponents } from "../../src/document/image/raster/components.js";

// Pages are drawn from shapes, so that the tests need no font.

export const INK_THRESHOLD = 180;
const CHARACTER_SIZE = 24;
const CHARACTER_PITCH = 28;

/** Draws `characterCount` characters shaped like 工, whose top left corner is at (x, y). */
export function drawText(x, y, characterCount, { size = CHARACTER_SIZE, color = "black" } = {}) {
  const scale = size / CHARACTER_SIZE;
  return Array.from({ length: characterCount }, (_, index) => {
    const transform = `translate(${x + index * CHARACTER_PITCH * scale} ${y}) scale(${scale})`;
    return `<path d="M3 0h18v3h-7v18h10v3h-24v-3h11v-18h-8z" fill="${color}" transform="${transform}"/>`;
  }).join("");
}

/** Draws characters shaped like 田, which have several strokes in each row of pixels. */
export function drawDenseText(x, y, characterCount) {
  return Array.from({ length: characterCount }, (_, index) =>
    drawPath(`M${x + index * CHARACTER_PITCH} ${y}h22v22h-22zm11 0v22m-11 -11h22`)
  ).join("");
}

export function drawParagraph(x, y, lineCount, characterCount) {
  return Array.from({ length: lineCount }, (_, index) =>
    drawText(x, y + index * 48, characterCount)
  ).join("");
}

export function drawPath(path, attributes = "") {
  return `<path d="${path}" fill="none" stroke="black" stroke-width="2" ${attributes}/>`;
}

export function drawRectangle(x, y, width, height, color) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

/** Draws a table of 8 rows from (100, 100) to (900, 500), with a label and a title in each. */
export function drawSchedule() {
  const rows = Array.from({ length: 8 }, (_, index) => {
    const y = 100 + index * 50;
    return drawPath(`M100 ${y}h800v50h-800z`) + drawText(130, y + 13, 1) + drawText(220, y + 13, 6);
  });
  return rows.join("") + drawPath("M200 100V500");
}

function renderShapes(shapes, width, height) {
  const content = [drawRectangle(0, 0, width, height, "white"), ...shapes].join("");
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`)
  ).grayscale();
}

export async function createImage(shapes, { width = 1000, height = 600 } = {}) {
  return { data: await renderShapes(shapes, width, height).raw().toBuffer(), width, height };
}

export function createJpeg(shapes) {
  return renderShapes(shapes, 1414, 2000).jpeg({ quality: 90 }).toBuffer();
}

/** Returns a losslessly encoded page, turned clockwise by `angle` degrees. */
export async function createTurnedPng(shapes, angle) {
  const page = await renderShapes(shapes, 1414, 2000).png().toBuffer();
  return sharp(page).rotate(angle).png().toBuffer();
}

export function getPixel({ data, width }, x, y) {
  return data[y * width + x];
}

export const findInk = (image) => findComponents(image, INK_THRESHOLD);
