/**
 * Something that the parent hands to the app, from the camera, a picker or the share sheet.
 * @typedef {{ kind: "image", uri: string }
 *   | { kind: "pdf", uri: string, name: string, size: number }
 *   | { kind: "text", text: string }
 *   | { kind: "url" | "unsupported" | "unreadable" }} SheetInput
 */

// The limits of `POST /read`.
export const MAX_PDF_SIZE = 20 * 2 ** 20;
export const MAX_TEXT_LENGTH = 10_000;

const PDF_EXTENSION = /\.pdf$/i;
const URL_ONLY = /^https?:\/\/[!-~]+$/i;

/** Some Android apps report every download as application/octet-stream, so the name counts too. */
export function getFileKind(mimeType, name) {
  if (mimeType === "application/pdf" || PDF_EXTENSION.test(name)) return "pdf";
  return mimeType?.startsWith("image/") ? "image" : "unsupported";
}

/** Returns null for a name without the extension, which is an id from an Android content URI. */
export function getPdfBaseName(name) {
  return PDF_EXTENSION.test(name) ? name.replace(PDF_EXTENSION, "") : null;
}

/** Counts code points, as the server does. */
export function getTextLength(text) {
  return [...text].length;
}

/** Returns the code of the reason why `input` cannot become a draft, or null. */
export function findInputProblem(input) {
  switch (input.kind) {
    case "image":
      return null;
    case "pdf":
      if (input.size === 0) return "emptyPdf";
      return input.size > MAX_PDF_SIZE ? "pdfTooLarge" : null;
    case "text": {
      const text = input.text.trim();
      if (text === "") return "emptyText";
      if (URL_ONLY.test(text)) return "url";
      return getTextLength(text) > MAX_TEXT_LENGTH ? "textTooLong" : null;
    }
    default:
      return input.kind;
  }
}
