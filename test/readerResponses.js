/** Returns a page of the reader's response with `lines` of text. */
export function createResponsePage(lines = [], fields = {}) {
  return { lines: lines.map((line) => ({ words: [line], boundingBox: null })), ...fields };
}

/** Returns the fields of a response for `renderedCount` pages of a PDF that has `pageCount`. */
export function createPdfResponse(renderedCount, pageCount = renderedCount) {
  const page = createResponsePage([], { jpegBase64: btoa("rendered page") });
  return { pageCount, pages: Array(renderedCount).fill(page) };
}
