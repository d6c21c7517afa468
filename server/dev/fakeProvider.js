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

function sendJson(response, status, body, headers) {
  response.writeHead(status, { "content-type": "application/json", ...headers });
  response.end(JSON.stringify(body));
}

/** A reply with a message. `output` is its text, or an object to send as JSON text. */
export function createMessageReply(output, stopReason = "end_turn") {
  const text = typeof output === "string" ? output : JSON.stringify(output);
  return (response, { model }) =>
    sendJson(response, 200, {
      id: "msg_fake",
      type: "message",
      role: "assistant",
      model,
      content: [
        { type: "thinking", thinking: "", signature: "fake" },
        { type: "text", text }
      ],
      stop_reason: stopReason,
      stop_sequence: null,
      usage: { input_tokens: 1, output_tokens: 1 }
    });
}

export function createErrorReply(status, { message = "fake error", headers } = {}) {
  const body = { type: "error", error: { type: ERROR_TYPES[status], message } };
  return (response) => sendJson(response, status, body, { "request-id": "req_fake", ...headers });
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
