// PDFium, compiled to WebAssembly without its JavaScript engine. It sees no file and no network.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { init } from "@embedpdf/pdfium";

const FONT_PATH = "@expo-google-fonts/biz-udgothic/400Regular/BIZUDGothic_400Regular.ttf";
const SHIFT_JIS_CHARSET = 128;
const FONT_HANDLE = 1;
const BYTE_COUNTS = { i32: 4, float: 4, double: 8 };

const readPackageFile = (path) => readFileSync(createRequire(import.meta.url).resolve(path));

/** After a failed allocation, PDFium would silently leave an image out: a scan would be blank. */
function throwIfOutOfMemory(message) {
  if (message.startsWith("Failed to grow the heap")) throw new WebAssembly.RuntimeError(message);
}

export const pdfium = await init({
  wasmBinary: readPackageFile("@embedpdf/pdfium/pdfium.wasm"),
  // By default, diagnostics would be mixed into the server's JSON log.
  print() {},
  printErr: throwIfOutOfMemory
});
const runtime = pdfium.pdfium;

/** Returns a view of PDFium's memory, which is valid until the next call into PDFium. */
export const getMemory = (pointer, byteCount) =>
  runtime.HEAPU8.subarray(pointer, pointer + byteCount);

/** Copies `bytes` into PDFium's memory. The caller passes the returned pointer to `freeMemory`. */
export function copyToMemory(bytes) {
  const pointer = runtime.wasmExports.malloc(bytes.length);
  if (!pointer) throw new WebAssembly.RuntimeError(`malloc(${bytes.length}) failed`);
  getMemory(pointer, bytes.length).set(bytes);
  return pointer;
}

export const freeMemory = (pointer) => runtime.wasmExports.free(pointer);

const outputPointer = copyToMemory(new Uint8Array(64));

/** Calls `call(...pointers)` with `count` adjacent output parameters, and returns their values. */
export function readOutputs(type, count, call) {
  const pointers = Array.from(
    { length: count },
    (_, index) => outputPointer + index * BYTE_COUNTS[type]
  );
  call(...pointers);
  return pointers.map((pointer) => runtime.getValue(pointer, type));
}

/** Gives PDFium one font for the Japanese fonts that a PDF names but does not embed. */
function registerJapaneseFont() {
  const font = readPackageFile(FONT_PATH);
  const mapFont = (self, weight, isItalic, charset) =>
    charset === SHIFT_JIS_CHARSET ? FONT_HANDLE : 0;
  function getFontData(self, handle, table, pointer, byteCount) {
    // Table 0 is the whole file.
    if (table !== 0) return 0;
    if (byteCount >= font.length) getMemory(pointer, font.length).set(font);
    return font.length;
  }
  // The members of FPDF_SYSFONTINFO, in order. The optional callbacks are null.
  const fontInfo = {
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: runtime.addFunction(mapFont, "iiiiiiii"),
    GetFont: 0,
    GetFontData: runtime.addFunction(getFontData, "iiiiii"),
    GetFaceName: 0,
    GetFontCharset: runtime.addFunction(() => SHIFT_JIS_CHARSET, "iii"),
    DeleteFont: runtime.addFunction(() => {}, "vii")
  };
  const { buffer } = Int32Array.from(Object.values(fontInfo));
  pdfium.FPDF_SetSystemFontInfo(copyToMemory(new Uint8Array(buffer)));
}

pdfium.PDFiumExt_Init();
registerJapaneseFont();
