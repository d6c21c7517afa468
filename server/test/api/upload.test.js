import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { postRead } from "../support/client.js";
import { BLANK_PAGE, padPage } from "../support/images.js";
import { encodeForm, startManualUpload } from "../support/manualUpload.js";
import { queryRows } from "../support/testDatabase.js";
import { createManualEngine, startTestServer } from "../support/testServer.js";

const ONE_PENDING_READ = { MAX_PENDING_READS: "1" };

async function startFullServer() {
  const engine = createManualEngine();
  const server = await startTestServer({ engine, environment: ONE_PENDING_READ });
  const response = postRead(server);
  await expect.poll(() => engine.calls).toHaveLength(1);
  onTestFinished(() => {
    engine.calls[0].finish();
    return response;
  });
  return server;
}

async function waitForAdmission() {
  await expect.poll(() => queryRows("SELECT key FROM quota_counters")).toHaveLength(2);
}

test("a stalled upload gets 408", async () => {
  const server = await startTestServer({ timeouts: { uploadTimeoutMs: 100 } });
  const { request, body, getResponse } = await startManualUpload(server);

  request.write(body.subarray(0, 300));

  expect((await getResponse()).body).toMatchObject({ status: 408, code: "uploadStalled" });
});

test("an upload that never pauses but is too slow gets 408", async () => {
  const server = await startTestServer({ timeouts: { uploadTimeoutMs: 200 } });
  const { request, body, getResponse } = await startManualUpload(server);

  request.write(body.subarray(0, 300));
  const timer = setInterval(() => request.write("0"), 10);
  onTestFinished(() => clearInterval(timer));

  expect((await getResponse()).body).toMatchObject({ status: 408, code: "uploadStalled" });
});

test("an upload that is unfinished at the deadline gets 504", async () => {
  const server = await startTestServer({ timeouts: { deadlineMs: 100 } });
  const { request, body, getResponse } = await startManualUpload(server);

  request.write(body.subarray(0, 300));

  expect((await getResponse()).body).toMatchObject({ status: 504, code: "deadlineExceeded" });
});

test("a chunked upload is read", async () => {
  const { request, body, getResponse } = await startManualUpload(await startTestServer());

  request.end(body);

  expect((await getResponse()).status).toBe(200);
});

test.each([
  ["pages", "requestTooLarge", 21037056],
  ["pdf", "pdfTooLarge", 20971520]
])("a declared length over the limit is refused at the start of %s", async (field, code, limit) => {
  const { request, body, getResponse } = await startManualUpload(await startTestServer(), {
    fields: { [field]: BLANK_PAGE },
    headers: { "content-length": "50000000" }
  });

  request.write(body);

  expect((await getResponse()).body).toMatchObject({
    code,
    detail: `the body is at least 50000000 bytes; the limit is ${limit}`
  });
});

test("a chunked body over the limit is refused before it ends", async () => {
  const fields = { pages: [padPage(BLANK_PAGE, 22_000_000)] };
  const server = await startTestServer();
  const { request, body, getResponse } = await startManualUpload(server, { fields });

  request.write(body);

  expect((await getResponse()).body).toMatchObject({ status: 413, code: "requestTooLarge" });
});

test("an abandoned upload frees its slot", async () => {
  const server = await startTestServer({ environment: ONE_PENDING_READ });
  const { request, body } = await startManualUpload(server);
  request.write(body.subarray(0, 300));
  await waitForAdmission();

  request.destroy();

  await expect.poll(async () => (await postRead(server)).status, { timeout: 8000 }).toBe(200);
});

test("a full queue answers 429 before any of the body", async () => {
  const { getResponse } = await startManualUpload(await startFullServer());

  expect(await getResponse()).toMatchObject({
    body: { status: 429, code: "queueFull" },
    headers: { "retry-after": "10" }
  });
});

test("the 429 reaches a client that reads only after sending 12 MB", async () => {
  const { port } = new URL((await startFullServer()).url);
  const { body, contentType } = await encodeForm({ pages: Array(4).fill(Buffer.alloc(3e6)) });
  const socket = connect(port, "127.0.0.1").pause();
  await once(socket, "connect");

  socket.write(`POST /read HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n`);
  socket.write(`Content-Type: ${contentType}\r\nContent-Length: ${body.length}\r\n\r\n`);
  await promisify(socket.write).call(socket, body);

  expect(await text(socket)).toMatch(/^HTTP\/1.1 429 .*"code":"queueFull"/s);
});
