import { MAX_PAGE_COUNT } from "../../limits.js";
import { ProblemError } from "../../problems.js";
import { copyToMemory, freeMemory, pdfium } from "./pdfium.js";
import { renderPage } from "./renderPage.js";

// FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY.
const ENCRYPTION_ERRORS = [4, 5];

const createUndecodableError = () =>
  new ProblemError("undecodablePdf", "pdf is truncated or corrupt");

/** PDFium would repair a truncated file, and silently leave out whatever was lost. */
const isTruncated = (pdf) => pdf.lastIndexOf("%%EOF") <= pdf.lastIndexOf("endobj");

function loadDocument(pointer, byteCount) {
  const document = pdfium.FPDF_LoadMemDocument(pointer, byteCount, "");
  if (document) return document;
  if (!ENCRYPTION_ERRORS.includes(pdfium.FPDF_GetLastError())) throw createUndecodableError();
  throw new ProblemError("encryptedPdf", "pdf cannot be opened without a password");
}

async function renderDocument(document, firstPageIndex) {
  const pageCount = pdfium.FPDF_GetPageCount(document);
  if (pageCount === 0) throw new ProblemError("emptyPdf", "pdf has 0 pages");
  if (firstPageIndex >= pageCount) {
    const detail = `firstPageIndex is ${firstPageIndex}; pdf has ${pageCount} pages`;
    throw new ProblemError("invalidField", detail);
  }

  const pages = [];
  const endPageIndex = Math.min(pageCount, firstPageIndex + MAX_PAGE_COUNT);
  for (let pageIndex = firstPageIndex; pageIndex < endPageIndex; pageIndex++) {
    const page = pdfium.FPDF_LoadPage(document, pageIndex);
    if (!page) throw createUndecodableError();
    try {
      pages.push(await renderPage(page));
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }
  return { pages, pageCount };
}

/** Renders up to MAX_PAGE_COUNT pages from `firstPageIndex`. Resolves to `{ pages, pageCount }`. */
export async function renderPages(pdf, firstPageIndex) {
  if (isTruncated(pdf)) throw createUndecodableError();
  const pointer = copyToMemory(pdf);
  let document = 0;
  try {
    document = loadDocument(pointer, pdf.length);
    return await renderDocument(document, firstPageIndex);
  } finally {
    if (document) pdfium.FPDF_CloseDocument(document);
    freeMemory(pointer);
  }
}
