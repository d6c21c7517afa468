import { expect, test } from "vitest";
import { createErrorReply, createMessageReply, FAKE_API_KEY } from "../../dev/fakeProvider.js";
import { postRead, startCancellableRead } from "../support/client.js";
import { createManualEngine, startProviderServer, startTestServer } from "../support/testServer.js";

async function waitForLogLine(server) {
  await expect.poll(() => server.logLines).toHaveLength(1);
  return server.logLines[0];
}

test("a read logs only its request id, route, outcome and duration", async () => {
  const server = await startTestServer();

  const { headers } = await postRead(server);

  expect(JSON.parse(await waitForLogLine(server))).toEqual({
    level: 30,
    time: expect.any(String),
    requestId: headers["x-request-id"],
    method: "POST",
    route: "/read",
    status: 200,
    candidateCount: 1,
    durationMs: expect.any(Number),
    msg: "request completed"
  });
});

test("a problem's request id finds its log line", async () => {
  const server = await startTestServer();

  const { body } = await postRead(server, { scanDate: null });

  const record = JSON.parse(await waitForLogLine(server));
  expect(record).toMatchObject({ requestId: body.requestId, status: 400, code: "invalidField" });
});

test("a disconnect is logged as an abort, not as an error", async () => {
  const engine = createManualEngine();
  const server = await startTestServer({ engine });
  const cancelRead = startCancellableRead(server);
  await expect.poll(() => engine.calls).toHaveLength(1);

  await cancelRead();

  const record = JSON.parse(await waitForLogLine(server));
  expect(record).toMatchObject({ level: 30, msg: "request aborted" });
});

test("an unexpected error keeps its type and frames but not its message", async () => {
  const error = Object.assign(new TypeError("遠足\n    at 水筒"), { text: "お弁当" });
  const server = await startTestServer({ engine: { readSheet: () => Promise.reject(error) } });

  const { body } = await postRead(server);

  const line = await waitForLogLine(server);
  expect(JSON.parse(line).err).toEqual({
    type: "TypeError",
    frames: expect.arrayContaining([expect.stringContaining("logs.test.js")])
  });
  expect(line + JSON.stringify(body)).not.toMatch(/遠足|水筒|お弁当/);
});

test.each([
  ["output that is not JSON", createMessageReply("遠足"), "SyntaxError"],
  ["error message", createErrorReply(400, { message: `遠足 ${FAKE_API_KEY}` }), "BadRequestError"]
])("text in the provider's %s is not logged", async (_, reply, causeType) => {
  const server = await startProviderServer([reply]);

  await postRead(server);

  const line = await waitForLogLine(server);
  expect(JSON.parse(line).err.cause.type).toBe(causeType);
  expect(line).not.toMatch(new RegExp(`遠足|${FAKE_API_KEY}|127\\.0\\.0\\.1`));
});
