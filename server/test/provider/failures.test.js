import { expect, test } from "vitest";
import {
  createDisconnectReply,
  createErrorReply,
  createHangingReply,
  createInterruptedReply,
  createMessageReply,
  createUnfinishedReply
} from "../../dev/fakeProvider.js";
import { postRead, startCancellableRead } from "../support/client.js";
import { EMPTY_OUTPUT } from "../support/providerOutput.js";
import { startProviderServer } from "../support/testServer.js";

const TEXT_FIELDS = { text: "5月12日 遠足" };

test.each([
  ["a refusal", "", "refusal", 429, "providerRefused"],
  ["truncated output", '{"pages":[],"entries":[{"pa', "max_tokens", 502, "providerOutputTruncated"],
  ["failed enforcement", EMPTY_OUTPUT, "schema_enforcement_failed", 502, "providerOutputInvalid"],
  ["prose", "予定はありません", "end_turn", 502, "providerOutputInvalid"],
  ["JSON of another shape", { events: [] }, "end_turn", 502, "providerOutputInvalid"],
  ["only invalid entries", { pages: [], entries: [{}] }, "end_turn", 502, "providerOutputInvalid"]
])("%s is an error, not an empty sheet", async (_, output, stopReason, status, code) => {
  const server = await startProviderServer([createMessageReply(output, stopReason)]);

  expect((await postRead(server, TEXT_FIELDS)).body).toMatchObject({ status, code });
});

test.each([
  [400, 502, "providerFailed", 1],
  [403, 502, "providerAuthenticationFailed", 1],
  [429, 429, "providerRateLimited", 1],
  [500, 502, "providerFailed", 3],
  [529, 429, "providerOverloaded", 3]
])(
  "provider status %i gives %i %s after %i attempts",
  async (cause, status, code, attemptCount) => {
    const server = await startProviderServer([createErrorReply(cause)]);

    expect((await postRead(server, TEXT_FIELDS)).body).toMatchObject({ status, code });
    expect(server.provider.requests).toHaveLength(attemptCount);
  }
);

test("a bad key gives 502", async () => {
  const server = await startProviderServer([createMessageReply(EMPTY_OUTPUT)], { apiKey: "wrong" });

  const { body } = await postRead(server, TEXT_FIELDS);

  expect(body).toMatchObject({ status: 502, code: "providerAuthenticationFailed" });
});

test("the provider's Retry-After is passed on instead of waited for", async () => {
  const reply = createErrorReply(429, { headers: { "retry-after": "120" } });

  const { headers } = await postRead(await startProviderServer([reply]), TEXT_FIELDS);

  expect(headers["retry-after"]).toBe("120");
});

test.each([
  ["a lost connection", createDisconnectReply()],
  ["a stream that ends early", createInterruptedReply()],
  ["an error event in the stream", createInterruptedReply(529)],
  ["failed enforcement", createMessageReply("{", "schema_enforcement_failed")]
])("%s is retried", async (_, reply) => {
  const server = await startProviderServer([reply, createMessageReply(EMPTY_OUTPUT)]);

  expect((await postRead(server, TEXT_FIELDS)).status).toBe(200);
});

test("failed enforcement is retried only once", async () => {
  const server = await startProviderServer([createMessageReply("{", "schema_enforcement_failed")]);

  await postRead(server, TEXT_FIELDS);

  expect(server.provider.requests).toHaveLength(2);
});

test("an overload that is reported in the stream gives providerOverloaded", async () => {
  const server = await startProviderServer([createInterruptedReply(529)]);

  expect((await postRead(server, TEXT_FIELDS)).body.code).toBe("providerOverloaded");
});

test.each([
  ["the call", createHangingReply()],
  ["the stream", createUnfinishedReply("{")],
  ["the retries", createErrorReply(529)]
])("the deadline covers %s", async (_, reply) => {
  const server = await startProviderServer([reply], { timeouts: { deadlineMs: 400 } });

  const { body } = await postRead(server, TEXT_FIELDS);

  expect(body).toMatchObject({ status: 504, code: "deadlineExceeded" });
});

test("a long output that is unfinished at the deadline asks for fewer pages", async () => {
  const reply = createUnfinishedReply(`{"entries":[${"{},".repeat(1000)}`);
  const server = await startProviderServer([reply], { timeouts: { deadlineMs: 3000 } });

  const { body } = await postRead(server, TEXT_FIELDS);

  expect(body).toMatchObject({ status: 413, code: "tooManyCandidates" });
});

test("a client disconnect closes the provider request", async () => {
  const server = await startProviderServer([createHangingReply()]);
  const cancelRead = startCancellableRead(server, TEXT_FIELDS);
  await expect.poll(() => server.provider.requests).toHaveLength(1);

  await cancelRead();

  await expect.poll(() => server.provider.requests[0].isClosed).toBe(true);
});
