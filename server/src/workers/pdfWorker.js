// The entry of the PDF process: each export is a task of the pool.
import { renderPages } from "../document/pdf/renderPages.js";

export async function renderPdf({ pdf, firstPageIndex }) {
  try {
    return await renderPages(Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length), firstPageIndex);
  } catch (error) {
    // PDFium traps when it runs out of memory, and is then unusable. The pool starts a new process.
    if (error instanceof WebAssembly.RuntimeError) process.exit(1);
    throw error;
  }
}

export default function confirmReady() {}
