import { findInputProblem, getFileKind } from "../sheetInputs";

test.each([
  ["application/pdf", "42", "pdf"],
  ["application/octet-stream", "園だより.PDF", "pdf"],
  ["image/heic", "IMG_1.HEIC", "image"],
  ["application/msword", "園だより.doc", "unsupported"],
  [undefined, "園だより", "unsupported"]
])("a file of type %s named %s is %s", (mimeType, name, expected) => {
  expect(getFileKind(mimeType, name)).toBe(expected);
});

test.each([
  [0, "emptyPdf"],
  [20_971_520, null],
  [20_971_521, "pdfTooLarge"]
])("a PDF of %i bytes has the problem %s", (size, expected) => {
  expect(findInputProblem({ kind: "pdf", size })).toBe(expected);
});

test.each([
  ["only spaces", "emptyText", " 　\n"],
  ["only a link", "url", "https://example.com/a.pdf\n"],
  ["a link and words", null, "https://example.com/ 5月12日は遠足です"],
  ["10,000 code points", null, "𠮷".repeat(10_000)],
  ["10,001 code points", "textTooLong", "あ".repeat(10_001)]
])("a text of %s has the problem %s", (_, expected, text) => {
  expect(findInputProblem({ kind: "text", text })).toBe(expected);
});
