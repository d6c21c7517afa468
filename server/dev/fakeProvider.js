// A local fake of the provider's Messages API, built from the SDK's types. It shows how the engine
// handles each kind of response, not that the real provider accepts the request.
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

export const FAKE_API_KEY = "fake-provider-key";

const ERROR_TYPES = {
  400: "invalid_request_error",
  401: "authentication_error",
  403: "permission_error",
  429: "rate_limit_error",
  500: "api_error",
  529: "overloaded_error"
};

const TEXT_DELTA_LENGTH = 16;

function writeEvent(response, event) {
  response.write(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`);
}

function writeContentBlock(response, index, block, deltas) {
  writeEvent(response, { type: "content_block_start", index, content_block: block });
  for (const delta of deltas) writeEvent(response, { type: "content_block_delta", index, delta });
  writeEvent(response, { type: "content_block_stop", index });
}

/** Streams a message up to the end of `text`, and leaves the response open. */
function startMessage(response, model, text) {
  response.writeHead(200, { "content-type": "text/event-stream" });
  const message = { id: "msg_fake", type: "message", role: "assistant", model, content: [] };
  writeEvent(response, { type: "message_start", message: { ...message, stop_reason: null } });
  writeContentBlock(response, 0, { type: "thinking", thinking: "" }, [
    { type: "thinking_delta", thinking: "fake" }
  ]);
  const pieces = text.match(new RegExp(`.{1,${TEXT_DELTA_LENGTH}}`, "gsu")) ?? [];
  const deltas = pieces.map((piece) => ({ type: "text_delta", text: piece }));
  writeContentBlock(response, 1, { type: "text", text: "" }, deltas);
}

/** A reply with a message. `output` is its text, or an object to send as JSON text. */
export function createMessageReply(output, stopReason = "end_turn") {
  const text = typeof output === "string" ? output : JSON.stringify(output);
  return (response, { model }) => {
    startMessage(response, model, text);
    writeEvent(response, { type: "message_delta", delta: { stop_reason: stopReason } });
    writeEvent(response, { type: "message_stop" });
    response.end();
  };
}

/** A message that never continues after `text`. */
export function createUnfinishedReply(text) {
  return (response, { model }) => startMessage(response, model, text);
}

/** A message that ends early: with an error event like that of `status`, or with none. */
export function createInterruptedReply(status) {
  return (response, { model }) => {
    startMessage(response, model, "{");
    if (status) writeEvent(response, buildErrorBody(status));
    response.end();
  };
}

function buildErrorBody(status, message = "fake error") {
  return { type: "error", error: { type: ERROR_TYPES[status], message } };
}

export function createErrorReply(status, { message, headers } = {}) {
  return (response) => {
    const defaultHeaders = { "content-type": "application/json", "request-id": "req_fake" };
    response.writeHead(status, { ...defaultHeaders, ...headers });
    response.end(JSON.stringify(buildErrorBody(status, message)));
  };
}

export function createDisconnectReply() {
  return (response) => response.destroy();
}

export function createHangingReply() {
  return () => {};
}

/**
 * Answers requests with `replies` in order, repeating the last. Resolves to
 * `{ url, requests, close }`; each of `requests` is `{ path, body, isClosed }`.
 */
export async function startFakeProvider(replies) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const record = { path: request.url, body: await json(request), isClosed: false };
    requests.push(record);
    response.once("close", () => (record.isClosed = true));
    const reply =
      request.headers.authorization === `Bearer ${FAKE_API_KEY}`
        ? (replies[requests.length - 1] ?? replies.at(-1))
        : createErrorReply(401);
    reply(response, record.body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    }
  };
}
