import { ProblemError, PROBLEMS } from "../problems.js";

const DEFAULT_RETRY_AFTER_SECONDS = 30;

const CODES_BY_STATUS = {
  401: "providerAuthenticationFailed",
  403: "providerAuthenticationFailed",
  429: "providerRateLimited",
  529: "providerOverloaded"
};

// An error event in a stream has a type but no status.
const CODES_BY_ERROR_TYPE = {
  rate_limit_error: "providerRateLimited",
  overloaded_error: "providerOverloaded"
};

const CODES_BY_STOP_REASON = {
  refusal: "providerRefused",
  max_tokens: "providerOutputTruncated",
  model_context_window_exceeded: "providerOutputTruncated"
};

function createProblem(code, detail, cause) {
  const requestedSeconds = Math.ceil(Number(cause?.headers?.get("retry-after")));
  const retryAfterSeconds = requestedSeconds > 0 ? requestedSeconds : DEFAULT_RETRY_AFTER_SECONDS;
  const isRetryable = PROBLEMS[code].status === 429;
  return new ProblemError(code, detail, isRetryable ? { cause, retryAfterSeconds } : { cause });
}

/**
 * Maps a failed SDK call. The provider's own message is not passed on: it can quote the request.
 */
export function mapRequestError(error) {
  const detail = error.status
    ? `the provider returned status ${error.status}`
    : "the provider sent no valid response";
  const code = CODES_BY_STATUS[error.status] ?? CODES_BY_ERROR_TYPE[error.type];
  return createProblem(code ?? "providerFailed", detail, error);
}

/** Maps a `stop_reason` other than "end_turn". */
export function mapStopReason(stopReason) {
  const code = CODES_BY_STOP_REASON[stopReason] ?? "providerOutputInvalid";
  return createProblem(code, `stop_reason is ${stopReason}`);
}
