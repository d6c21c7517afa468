import { z } from "zod";

import { parseJson } from "../utils/parseJson";
import { ReadError } from "../utils/readError";

/** The ReadError code for each problem code of server/openapi.json. */
export const ERROR_CODES_BY_PROBLEM = {
  invalidField: "invalidRequest",
  malformedUpload: "network",
  uploadStalled: "uploadStalled",
  requestTooLarge: "requestTooLarge",
  tooManyPages: "requestTooLarge",
  emptyImage: "imageRejected",
  undecodableImage: "imageRejected",
  notJpeg: "imageRejected",
  pageTooLarge: "imageTooLarge",
  tooManyPixels: "imageTooLarge",
  emptyPdf: "emptyPdf",
  undecodablePdf: "undecodablePdf",
  notPdf: "notPdf",
  encryptedPdf: "encryptedPdf",
  pdfTooLarge: "pdfTooLarge",
  pdfTooComplex: "pdfTooComplex",
  emptyText: "emptyText",
  textTooLong: "textTooLong",
  tooManyCandidates: "tooManyEvents",
  providerOutputTruncated: "tooManyEvents",
  clientQuotaExceeded: "quotaExceeded",
  globalQuotaExceeded: "quotaExceeded",
  queueFull: "refused",
  providerRefused: "refused",
  providerRateLimited: "refused",
  providerOverloaded: "refused",
  deadlineExceeded: "serverTimeout",
  notFound: "server",
  internalError: "server",
  databaseUnavailable: "server",
  providerAuthenticationFailed: "server",
  providerOutputInvalid: "server",
  providerFailed: "server"
};

// For a response without a known problem code, which comes from a proxy or a newer server.
const ERROR_CODES_BY_STATUS = {
  401: "refused",
  403: "refused",
  408: "uploadStalled",
  413: "requestTooLarge",
  429: "refused",
  504: "serverTimeout",
  511: "loginPage"
};

const problemSchema = z
  .object({ code: z.enum(Object.keys(ERROR_CODES_BY_PROBLEM)) })
  .catch({ code: null });

/** Returns the ReadError for a `POST /read` response whose status is not 2xx. */
export function parseReadProblem({ status, headers }, responseText) {
  const problem = problemSchema.parse(parseJson(responseText));
  const code = ERROR_CODES_BY_PROBLEM[problem.code] ?? ERROR_CODES_BY_STATUS[status] ?? "server";
  // The model's refusal concerns this sheet, and says nothing about when to send the next.
  const isThrottled = status === 429 && problem.code !== "providerRefused";
  const retryDelayMs = (isThrottled && Number(headers.get("Retry-After")) * 1000) || null;
  const message = `POST /read returned status ${status} with code ${problem.code}`;
  return new ReadError(code, message, { retryDelayMs });
}
