import { MAX_PDF_BYTES, MAX_TEXT_LENGTH } from "../limits.js";
import { ProblemError } from "../problems.js";
import { validatePage } from "./validatePage.js";

// Readers accept this many bytes before a PDF's header.
const MAX_PDF_HEADER_OFFSET = 1024;

async function preparePhotos(jpegs) {
  for (const [pageIndex, jpeg] of jpegs.entries()) await validatePage(jpeg, pageIndex);
  return { type: "photos", pages: jpegs.map((jpeg) => ({ jpeg })), pageCount: jpegs.length };
}

async function preparePdf({ pdf, firstPageIndex = "0" }, { pdfRenderer, ...options }) {
  if (pdf.length === 0) throw new ProblemError("emptyPdf", "pdf is 0 bytes");
  if (pdf.length > MAX_PDF_BYTES) {
    throw new ProblemError(
      "pdfTooLarge",
      `pdf is ${pdf.length} bytes; the limit is ${MAX_PDF_BYTES}`
    );
  }
  if (!pdf.subarray(0, MAX_PDF_HEADER_OFFSET).includes("%PDF-")) {
    throw new ProblemError("notPdf", "pdf does not start with the PDF header");
  }
  return { type: "pdf", ...(await pdfRenderer.renderPdf(pdf, Number(firstPageIndex), options)) };
}

function prepareText(uploadedText) {
  // FormData sends each line break as CRLF, which must not count twice.
  const text = uploadedText.replaceAll("\r\n", "\n");
  if (text.trim() === "") throw new ProblemError("emptyText", "text is empty or only whitespace");
  const { length } = [...text];
  if (length > MAX_TEXT_LENGTH) {
    const detail = `text has ${length} code points; the limit is ${MAX_TEXT_LENGTH}`;
    throw new ProblemError("textTooLong", detail);
  }
  return { type: "text", pages: [{ text }], pageCount: 1 };
}

/**
 * Validates the content of a request, and renders a PDF. Rejects with a ProblemError.
 *
 * @returns {Promise<import("./engine.js").ReadInput>}
 */
export async function prepareInput(request, options) {
  if (request.pages) return preparePhotos(request.pages);
  if (request.pdf) return preparePdf(request, options);
  return prepareText(request.text);
}
