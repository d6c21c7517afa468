import { readRequestSchema } from "../api/schemas.js";
import { ProblemError } from "../problems.js";
import { receiveUpload } from "./receiveUpload.js";

const MAX_QUOTED_LENGTH = 100;

function describeIssue({ path: [field], message }, fields) {
  if (!field) return message;
  const value = fields[field];
  if (value === undefined) return `${field} is missing; ${message}`;
  return `${field} is ${JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH)}; ${message}`;
}

function parseReadRequest(fields) {
  const { data, error } = readRequestSchema.safeParse(fields);
  if (data) return data;
  throw new ProblemError("invalidField", describeIssue(error.issues[0], fields));
}

/** The signal aborts at the deadline, and when the client disconnects. */
function createRequestSignal(response, deadlineMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new ProblemError("deadlineExceeded", `the deadline is ${deadlineMs} ms`));
  }, deadlineMs);
  response.once("close", () => {
    clearTimeout(timer);
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}

export function createReadHandler(readService, { deadlineMs, uploadTimeoutMs }) {
  return async function handleRead(request, response) {
    const signal = createRequestSignal(response, deadlineMs);
    const uploadOptions = { signal, timeoutMs: uploadTimeoutMs };
    const result = await readService.readSheet({
      clientAddress: request.ip,
      receiveRequest: () => receiveUpload(request, response, uploadOptions).then(parseReadRequest),
      signal
    });
    response.locals.candidateCount = result.candidates.length;
    // The read's slot is free now, so a client that stops receiving must not hold a PDF's pages.
    response.setTimeout(uploadTimeoutMs);
    response.set("Cache-Control", "no-store").json(result);
  };
}
