import { splitSequence } from "../../collections.js";
import { pdfium, readOutputs } from "./pdfium.js";

/**
 * @typedef {import("../image/raster/bounds.js").Bounds & object} Glyph In pixels of the rendering.
 * @property {string} text One character.
 * @property {boolean} followsSpace Whether the PDF has a space before it.
 * @property {number} drawIndex Higher for a glyph that is drawn later.
 */

// FPDF_TEXTRENDERMODE_FILL, _STROKE and _FILL_STROKE. A scanner's text layer is _INVISIBLE.
const PAINTED_RENDER_MODES = [0, 1, 2];
const INVISIBLE_RENDER_MODE = 3;
// FPDF_PageToDevice rounds to integers, so the transform is measured on a much larger device.
const DEVICE_SCALE = 1000;
// In font sizes: the em square of a Japanese font. Fonts' own ascents differ by a third.
const ASCENT = 0.88;
const MAX_INK_SIZE = 1.6;
// In quarter turns. OCR reads text that is set at a steeper angle.
const MAX_SLANT = 0.1;
// A control, private-use, unassigned or replacement character, or one of a script that a font
// without a Unicode mapping yields by accident.
const UNMAPPED_CHARACTER =
  /[\p{C}\uFFFD]|[^\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Latn}\p{sc=Grek}\p{sc=Zyyy}\p{sc=Zinh}]/u;

/** Returns the function that maps a point of the page to pixels of the `view`. */
function createPixelMapper(page, { width, height, quarterTurnCount }) {
  const device = [0, 0, width * DEVICE_SCALE, height * DEVICE_SCALE, quarterTurnCount];
  const mapToDevice = (x, y) =>
    readOutputs("i32", 2, (...outputs) =>
      pdfium.FPDF_PageToDevice(page, ...device, x, y, ...outputs)
    );
  const distance = Math.max(pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page));
  const [origin, alongX, alongY] = [
    mapToDevice(0, 0),
    mapToDevice(distance, 0),
    mapToDevice(0, distance)
  ];
  return (x, y) =>
    origin.map(
      (start, axis) =>
        (start + (x * (alongX[axis] - start) + y * (alongY[axis] - start)) / distance) /
        DEVICE_SCALE
    );
}

function mapBounds(mapToPixels, [left, top, right, bottom]) {
  const [[x1, y1], [x2, y2]] = [mapToPixels(left, top), mapToPixels(right, bottom)];
  return {
    left: Math.min(x1, x2),
    top: Math.min(y1, y2),
    right: Math.max(x1, x2),
    bottom: Math.max(y1, y2)
  };
}

/** Returns a character's em square, and the clockwise quarter turns by which it is set. */
function measureCharacter(textPage, index, mapToPixels) {
  const readDoubles = (count, getter) =>
    readOutputs("double", count, (...outputs) => getter(textPage, index, ...outputs));
  const readFloatStruct = (count, getter) =>
    readOutputs("float", count, (struct) => getter(textPage, index, struct));
  const [x, y] = readDoubles(2, pdfium.FPDFText_GetCharOrigin);
  const [a, b, c, d] = readFloatStruct(6, pdfium.FPDFText_GetMatrix);
  const fontSize = pdfium.FPDFText_GetFontSize(textPage, index);
  const [originX, originY] = mapToPixels(x, y);
  const [forwardX, forwardY] = mapToPixels(x + a * fontSize, y + b * fontSize);
  const size = Math.abs(mapToPixels(x + c * fontSize, y + d * fontSize)[1] - originY);
  const turn = Math.atan2(forwardY - originY, forwardX - originX) / (Math.PI / 2);

  const [inkLeft, inkRight, inkBottom, inkTop] = readDoubles(4, pdfium.FPDFText_GetCharBox);
  const ink = mapBounds(mapToPixels, [inkLeft, inkTop, inkRight, inkBottom]);
  // The size of a Type 3 font is in units of its own.
  if (ink.bottom - ink.top > MAX_INK_SIZE * size) return { ...ink, turn };
  const advance = mapBounds(mapToPixels, readFloatStruct(4, pdfium.FPDFText_GetLooseCharBox));
  const top = originY - ASCENT * size;
  return { left: advance.left, top, right: advance.right, bottom: top + size, turn };
}

/** Returns the page's characters without spaces, each with its text `object`. */
export function readCharacters(page, view) {
  const mapToPixels = createPixelMapper(page, view);
  const textPage = pdfium.FPDFText_LoadPage(page);
  const characters = [];
  let followsSpace = false;
  for (let index = 0; index < pdfium.FPDFText_CountChars(textPage); index++) {
    if (pdfium.FPDFText_IsGenerated(textPage, index)) continue;
    const object = pdfium.FPDFText_GetTextObject(textPage, index);
    if (!PAINTED_RENDER_MODES.includes(pdfium.FPDFTextObj_GetTextRenderMode(object))) continue;

    const isMapped = !pdfium.FPDFText_HasUnicodeMapError(textPage, index);
    const codePoint = isMapped ? pdfium.FPDFText_GetUnicode(textPage, index) : 0;
    const text = String.fromCodePoint(codePoint <= 0x10ffff ? codePoint : 0);
    if (text.trim() !== "") {
      characters.push({
        text,
        followsSpace,
        object,
        ...measureCharacter(textPage, index, mapToPixels)
      });
    }
    followsSpace = text.trim() === "";
  }
  pdfium.FPDFText_ClosePage(textPage);
  return characters;
}

/**
 * Hides each text object whose `characters` are all upright and mapped to Unicode, and returns
 * their Glyphs. Other text stays in the next rendering, for OCR. `objects` are in drawing order.
 */
export function takeGlyphs(characters, objects) {
  const drawIndexes = new Map(objects.map((object, index) => [object, index]));
  const isUsable = ({ text, turn }) =>
    Math.abs(turn) <= MAX_SLANT && !UNMAPPED_CHARACTER.test(text);
  const groups = splitSequence(characters, ([first], next) => next.object !== first.object).filter(
    (group) => group.every(isUsable)
  );
  for (const [{ object }] of groups) {
    pdfium.FPDFTextObj_SetTextRenderMode(object, INVISIBLE_RENDER_MODE);
  }
  const createGlyph = ({ object, turn: _turn, ...glyph }) => ({
    ...glyph,
    drawIndex: drawIndexes.get(object)
  });
  // PDFium orders the objects of a row from the left, which reverses columns of vertical text.
  return groups
    .flat()
    .map(createGlyph)
    .sort((a, b) => a.drawIndex - b.drawIndex);
}
