import { finished } from "node:stream";
import { ProblemError, PROBLEMS } from "../problems.js";

/**
 * Discards the rest of the upload before ending the response. Closing a socket with unread data
 * resets it, and a client that is still sending would see a network error instead of the status.
 */
function endAfterUpload(request, response, idleTimeoutMs) {
  request.setTimeout(idleTimeoutMs);
  finished(request.resume(), () => response.end());
}

/** Converts every error to an application/problem+json response. */
export function createErrorHandler({ uploadTimeoutMs }) {
  return function handleError(error, request, response, next) {
    if (response.destroyed) return;
    if (response.headersSent) return next(error);

    const isProblem = error instanceof ProblemError;
    const code = isProblem ? error.code : "internalError";
    const { status, title } = PROBLEMS[code];
    const detail = isProblem ? error.message : "see the server's log for this requestId";
    const body = JSON.stringify({ title, status, code, detail, requestId: request.id });

    response.locals.problemCode = code;
    if (status >= 500) response.err = error;
    if (isProblem && error.retryAfterSeconds) response.set("Retry-After", error.retryAfterSeconds);
    response.status(status).type("application/problem+json");

    if (code === "uploadStalled") return response.set("Connection", "close").send(body);
    // With its length declared, the client has the whole response before it is ended.
    response.set("Content-Length", Buffer.byteLength(body)).write(body);
    endAfterUpload(request, response, uploadTimeoutMs);
  };
}
