import { calculateQuantile } from "../../../collections.js";
import { estimateCharacterSize } from "../raster/components.js";
import { WHITE } from "../raster/grayImage.js";
import { getMedianY, listInkOffsets, measureInk } from "./edges.js";
import { findEmphases } from "./findEmphases.js";

const LINE_INK_QUANTILE = 0.4;
// Relative to the line's ink. A column with more holds a stroke of a character too.
const MIN_SHARED_INK = 1.3;
// Relative to the line's ink. The rest stays, because the stroke and the line overlap.
const ERASED_SHARED_INK = 0.6;
// Pixels of a highlight's outline, which blur makes as light as its text.
const OUTLINE_WIDTH = 2;
const FILL_QUANTILE = 0.4;
const TEXT_QUANTILE = 0.97;
const MIN_TEXT_CONTRAST = 40;

/** Erases the line along `edge`, and keeps the strokes that lie on it, such as the base of 上. */
function eraseLine(image, edge) {
  const inks = edge.map((point) => measureInk(image, point));
  const lineInk = calculateQuantile(inks, LINE_INK_QUANTILE);
  edge.forEach((point, index) => {
    const isShared = inks[index] > MIN_SHARED_INK * lineInk;
    let remainingInk = isShared ? Math.round(ERASED_SHARED_INK * lineInk) : inks[index];
    for (const offset of listInkOffsets(image, point)) {
      const ink = Math.min(remainingInk, WHITE - (image.data[offset] ?? WHITE));
      image.data[offset] += ink;
      remainingInk -= ink;
    }
  });
}

/** Lists the pixel offsets from `topEdge` to `bottomEdge`, less `inset` pixels on every side. */
function listEnclosedOffsets({ width }, { topEdge, bottomEdge }, inset) {
  return topEdge.flatMap(({ x, y }, index) => {
    if (index < inset || index >= topEdge.length - inset) return [];
    const length = bottomEdge[index].y + 1 - y - 2 * inset;
    return Array.from({ length }, (_, row) => (y + inset + row) * width + x);
  });
}

function eraseSides({ data, width }, { topEdge, bottomEdge }, sideWidth) {
  const [left, right] = [topEdge[0].x, topEdge.at(-1).x + 1];
  for (let y = Math.max(0, getMedianY(topEdge) - 1); y <= getMedianY(bottomEdge) + 1; y++) {
    data.fill(WHITE, y * width + Math.max(0, left - 1), y * width + left + sideWidth);
    data.fill(WHITE, y * width + right - sideWidth, y * width + right + 1);
  }
}

function eraseBox(image, box) {
  eraseLine(image, box.bottomEdge);
  eraseLine(image, box.topEdge);
  eraseSides(image, box, box.thickness + 1);
}

function invertHighlight(image, highlight) {
  const offsets = listEnclosedOffsets(image, highlight, OUTLINE_WIDTH);
  const levels = offsets.map((offset) => image.data[offset]);
  const [fill, text] = [FILL_QUANTILE, TEXT_QUANTILE].map((share) =>
    calculateQuantile(levels, share)
  );
  if (text - fill < MIN_TEXT_CONTRAST) return;

  for (const offset of listEnclosedOffsets(image, highlight, -1)) image.data[offset] = WHITE;
  eraseSides(image, highlight, 0);
  const pixels = new Uint8ClampedArray(image.data.buffer);
  offsets.forEach((offset, index) => {
    pixels[offset] = (WHITE * (text - levels[index])) / (text - fill);
  });
}

/** Removes the underlines, boxes and highlights of body text from `image`, in place. */
export function removeEmphasis(image, inkThreshold, components) {
  const characterSize = estimateCharacterSize(components);
  if (characterSize === null) return;
  for (const emphasis of findEmphases({ image, inkThreshold, components, characterSize })) {
    if (emphasis.type === "underline") eraseLine(image, emphasis.bottomEdge);
    else if (emphasis.type === "box") eraseBox(image, emphasis);
    else invertHighlight(image, emphasis);
  }
}
