import sharp from "sharp";
import { countMatches, findMaximum } from "../../collections.js";
import { checkImageSizes, listObjects } from "./pageObjects.js";
import { getMemory, pdfium } from "./pdfium.js";
import { readCharacters, takeGlyphs } from "./readGlyphs.js";

/**
 * @typedef {object} RenderedPage
 * @property {Uint8Array} jpeg
 * @property {TextLayer | null} textLayer Null when OCR must read the whole page, as for a scan.
 *
 * @typedef {object} TextLayer
 * @property {import("./readGlyphs.js").Glyph[]} glyphs The visible ones, in content order.
 * @property {import("../image/raster/grayImage.js").GrayImage} background The page without them.
 */

// The longest side in pixels, whatever the size of the paper: the size of the app's photos.
const PAGE_SIZE = 2000;
// A thinner image holds no text, and would have an empty thumbnail.
const MIN_SIDE = 64;
// At this quality even noise stays under MAX_PAGE_BYTES, so the app can upload the page again.
const JPEG_QUALITY = 80;
const WHITE = 0xffffffff;
// FPDF_ANNOT draws annotations, and FPDF_REVERSE_BYTE_ORDER gives RGB in place of BGR.
const RENDER_FLAGS = 0x01 | 0x10;
const CHANNEL_COUNT = 4;
const MIN_VISIBLE_CONTRAST = 16;
// A font with a wrong Unicode mapping yields mostly symbols and Latin letters.
const JAPANESE_CHARACTER = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]/u;
const MIN_JAPANESE_SHARE = 0.15;
// A dense A3 annual plan has about 6000.
const MAX_GLYPH_COUNT = 20_000;

sharp.cache(false);

function createView(page, quarterTurnCount) {
  const sides = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
  if (quarterTurnCount % 2 === 1) sides.reverse();
  const scale = PAGE_SIZE / Math.max(...sides);
  const [width, height] = sides.map((side) => Math.max(MIN_SIDE, Math.round(side * scale)));
  return { width, height, quarterTurnCount };
}

/** Returns the view in which most of the page's text is upright, and its characters there. */
function findUprightView(page) {
  const view = createView(page, 0);
  const characters = readCharacters(page, view);
  const quarterTurnCount = findMaximum([0, 1, 2, 3], (turnCount) =>
    countMatches(characters, ({ turn }) => Math.round(turn + turnCount) % 4 === 0)
  );
  if (quarterTurnCount === 0) return { view, characters };
  const turnedView = createView(page, quarterTurnCount);
  return { view: turnedView, characters: readCharacters(page, turnedView) };
}

function renderPixels(page, { width, height, quarterTurnCount }) {
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new WebAssembly.RuntimeError(`no memory for ${width}x${height} pixels`);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, quarterTurnCount, RENDER_FLAGS);
  const byteCount = width * height * CHANNEL_COUNT;
  const pixels = getMemory(pdfium.FPDFBitmap_GetBuffer(bitmap), byteCount).slice();
  pdfium.FPDFBitmap_Destroy(bitmap);
  return pixels;
}

function createImage(pixels, { width, height }) {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } }).removeAlpha();
}

/** Text can be white on white, clipped, or under a picture. Hiding it then changes no pixel. */
function isVisible(glyph, pixels, backgroundPixels, { width, height }) {
  const left = Math.max(0, Math.ceil(glyph.left));
  const right = Math.min(width, Math.floor(glyph.right));
  for (let y = Math.max(0, Math.ceil(glyph.top)); y < Math.min(height, glyph.bottom); y++) {
    const end = (y * width + right) * CHANNEL_COUNT;
    for (let offset = (y * width + left) * CHANNEL_COUNT; offset < end; offset++) {
      if (Math.abs(pixels[offset] - backgroundPixels[offset]) >= MIN_VISIBLE_CONTRAST) return true;
    }
  }
  return false;
}

async function readTextLayer(page, { view, characters, objects, pixels }) {
  const japaneseCount = countMatches(characters, ({ text }) => JAPANESE_CHARACTER.test(text));
  const isPlausible = japaneseCount > MIN_JAPANESE_SHARE * characters.length;
  if (!isPlausible || characters.length > MAX_GLYPH_COUNT) return null;

  const allGlyphs = takeGlyphs(characters, objects);
  const backgroundPixels = renderPixels(page, view);
  const glyphs = allGlyphs.filter((glyph) => isVisible(glyph, pixels, backgroundPixels, view));
  if (glyphs.length === 0) return null;
  const data = await createImage(backgroundPixels, view).extractChannel("green").raw().toBuffer();
  return { glyphs, background: { data, width: view.width, height: view.height } };
}

/** @returns {Promise<RenderedPage>} */
export async function renderPage(page) {
  const objects = listObjects(page);
  checkImageSizes(objects);
  const upright = findUprightView(page);
  const pixels = renderPixels(page, upright.view);
  const [jpeg, textLayer] = await Promise.all([
    createImage(pixels, upright.view).jpeg({ quality: JPEG_QUALITY }).toBuffer(),
    readTextLayer(page, { ...upright, objects, pixels })
  ]);
  return { jpeg, textLayer };
}
