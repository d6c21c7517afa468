import sharp from "sharp";
import { getMemory, pdfium } from "./pdfium.js";

// The longest side in pixels, whatever the size of the paper: the size of the app's photos.
const PAGE_SIZE = 2000;
// At this quality even noise stays under MAX_PAGE_BYTES, so the app can upload the page again.
const JPEG_QUALITY = 80;
const WHITE = 0xffffffff;
// FPDF_ANNOT draws annotations, and FPDF_REVERSE_BYTE_ORDER gives RGB in place of BGR.
const RENDER_FLAGS = 0x01 | 0x10;
const CHANNEL_COUNT = 4;

sharp.cache(false);

function getPixelSize(page) {
  const sides = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
  const scale = PAGE_SIZE / Math.max(...sides);
  const [width, height] = sides.map((side) => Math.max(1, Math.round(side * scale)));
  return { width, height };
}

function renderPixels(page, { width, height }) {
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) throw new WebAssembly.RuntimeError(`no memory for ${width}x${height} pixels`);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
  const pixels = getMemory(
    pdfium.FPDFBitmap_GetBuffer(bitmap),
    width * height * CHANNEL_COUNT
  ).slice();
  pdfium.FPDFBitmap_Destroy(bitmap);
  return pixels;
}

export async function renderPage(page) {
  const size = getPixelSize(page);
  const jpeg = await sharp(renderPixels(page, size), { raw: { ...size, channels: CHANNEL_COUNT } })
    .removeAlpha()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { jpeg };
}
