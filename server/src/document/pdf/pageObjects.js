import { ProblemError } from "../../problems.js";
import { pdfium, readOutputs } from "./pdfium.js";

const IMAGE_OBJECT_TYPE = 3;
const FORM_OBJECT_TYPE = 5;
// An A3 scan at 600 dpi has 70 million.
const MAX_IMAGE_PIXELS = 80_000_000;

function listChildren(parent, countObjects, getObject) {
  const children = Array.from({ length: countObjects(parent) }, (_, index) =>
    getObject(parent, index)
  );
  return children.flatMap((object) =>
    pdfium.FPDFPageObj_GetType(object) === FORM_OBJECT_TYPE
      ? listChildren(object, pdfium.FPDFFormObj_CountObjects, pdfium.FPDFFormObj_GetObject)
      : object
  );
}

/** Returns the page's objects in drawing order, with each form replaced by its contents. */
export function listObjects(page) {
  return listChildren(page, pdfium.FPDFPage_CountObjects, pdfium.FPDFPage_GetObject);
}

/** PDFium silently leaves out an image of an extreme size, which would lose a scanned page. */
export function checkImageSizes(objects) {
  for (const object of objects) {
    if (pdfium.FPDFPageObj_GetType(object) !== IMAGE_OBJECT_TYPE) continue;
    const [width, height] = readOutputs("i32", 2, (...outputs) =>
      pdfium.FPDFImageObj_GetImagePixelSize(object, ...outputs)
    );
    if (width * height > MAX_IMAGE_PIXELS) {
      const detail = `pdf has an image of ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS}`;
      throw new ProblemError("pdfTooComplex", detail);
    }
  }
}
