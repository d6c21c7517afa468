import { setTimeout as sleep } from "node:timers/promises";
import { ProblemError } from "../problems.js";
import { mapRequestError, mapStopReason } from "./providerProblems.js";

const RETRY_DELAYS_MS = [500, 1500];
// About ten entries. With less output by the deadline, the provider was slow, not the sheet dense.
const MIN_DENSE_OUTPUT_LENGTH = 2000;

/** Resolves to the `{ text, stopReason }` of one streamed message. */
async function streamMessage(client, request, signal) {
  let text = "";
  for await (const event of await client.messages.create(
    { ...request, stream: true },
    { signal }
  )) {
    if (event.type === "message_delta" && event.delta.stop_reason) {
      return { text, stopReason: event.delta.stop_reason };
    }
    if (event.delta?.type === "text_delta") text += event.delta.text;
  }
  // The SDK ends an aborted stream without an error.
  if (signal.reason?.code === "deadlineExceeded" && text.length >= MIN_DENSE_OUTPUT_LENGTH) {
    const detail = `the output had ${text.length} characters at the deadline; send fewer pages`;
    throw new ProblemError("tooManyCandidates", detail);
  }
  throw new Error("the stream ended without a stop_reason");
}

/** A lost connection and an error event in a stream have no status. */
const isTransientError = ({ status, type }) =>
  status ? status >= 500 : type !== "rate_limit_error";

/**
 * Replaces the SDK's retries, which sleep for any Retry-After: a rate limit would then hold the
 * request until the deadline, and be reported as a timeout.
 */
async function streamWithRetries(client, request, signal) {
  for (let retryIndex = 0; ; retryIndex++) {
    try {
      return await streamMessage(client, request, signal);
    } catch (error) {
      if (error instanceof ProblemError) throw error;
      signal.throwIfAborted();
      const canRetry = isTransientError(error) && retryIndex < RETRY_DELAYS_MS.length;
      if (!canRetry) throw mapRequestError(error);
    }
    await sleep(RETRY_DELAYS_MS[retryIndex], null, { signal }).catch(() => signal.throwIfAborted());
  }
}

/** Resolves to the model's JSON text. Rejects with a ProblemError or `signal.reason`. */
export async function requestOutput(client, request, signal) {
  let message = await streamWithRetries(client, request, signal);
  if (message.stopReason === "schema_enforcement_failed") {
    message = await streamWithRetries(client, request, signal);
  }
  if (message.stopReason !== "end_turn") throw mapStopReason(message.stopReason);
  return message.text;
}
