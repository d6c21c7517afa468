/** Every error that the API returns, by its stable code. openapi.json is built from this table. */
export const PROBLEMS = {
  invalidField: { status: 400, title: "A field is missing, unknown or invalid" },
  malformedUpload: { status: 400, title: "The body is not valid multipart/form-data" },
  emptyImage: { status: 400, title: "A page is an empty file" },
  undecodableImage: { status: 400, title: "A page is truncated or corrupt" },
  emptyPdf: { status: 400, title: "The PDF is an empty file or has no pages" },
  undecodablePdf: { status: 400, title: "The PDF is truncated or corrupt" },
  encryptedPdf: { status: 400, title: "The PDF needs a password" },
  emptyText: { status: 400, title: "The text is blank" },
  notFound: { status: 404, title: "The route does not exist" },
  uploadStalled: { status: 408, title: "The upload stalled or is too slow" },
  requestTooLarge: { status: 413, title: "The request body has too many bytes" },
  tooManyPages: { status: 413, title: "The request has too many pages" },
  pageTooLarge: { status: 413, title: "A page has too many bytes" },
  tooManyPixels: { status: 413, title: "A page has too many pixels" },
  pdfTooLarge: { status: 413, title: "The PDF has too many bytes" },
  pdfTooComplex: { status: 413, title: "The PDF takes too much time or memory to render" },
  textTooLong: { status: 413, title: "The text has too many characters" },
  tooManyCandidates: { status: 413, title: "The pages hold too many events" },
  notJpeg: { status: 415, title: "A page is not a JPEG" },
  notPdf: { status: 415, title: "The file is not a PDF" },
  clientQuotaExceeded: { status: 429, title: "The client's read quota is used up" },
  globalQuotaExceeded: { status: 429, title: "The daily page cap is used up" },
  queueFull: { status: 429, title: "The server is at capacity" },
  providerRefused: { status: 429, title: "The provider declined to read the pages" },
  providerRateLimited: { status: 429, title: "The provider's rate limit was reached" },
  providerOverloaded: { status: 429, title: "The provider is overloaded" },
  internalError: { status: 500, title: "The server failed unexpectedly" },
  providerAuthenticationFailed: { status: 502, title: "The provider rejected the API key" },
  providerOutputTruncated: { status: 502, title: "The provider's output was truncated" },
  providerOutputInvalid: { status: 502, title: "The provider's output was invalid" },
  providerFailed: { status: 502, title: "The provider request failed" },
  databaseUnavailable: { status: 503, title: "The quota database is unavailable" },
  deadlineExceeded: { status: 504, title: "The read did not finish in time" }
};

export class ProblemError extends Error {
  /** `code` is a key of PROBLEMS. `detail` goes to the client and is never logged. */
  constructor(code, detail, { retryAfterSeconds, cause } = {}) {
    super(detail, { cause });
    this.name = "ProblemError";
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
