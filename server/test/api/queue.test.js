import { expect, test } from "vitest";
import { postRead, startCancellableRead } from "../support/client.js";
import { BLANK_PAGE } from "../support/images.js";
import { queryRows } from "../support/testDatabase.js";
import { createManualEngine, startTestServer } from "../support/testServer.js";

const FOUR_PAGES = { pages: Array(4).fill(BLANK_PAGE) };

/** Starts a server whose engine is fully occupied by one four-page read. */
async function startBusyServer({ environment, timeouts } = {}) {
  const engine = createManualEngine();
  const server = await startTestServer({
    engine,
    environment: { MAX_CONCURRENT_PAGES: "4", ...environment },
    timeouts
  });
  const cancelRead = startCancellableRead(server, FOUR_PAGES);
  await expect.poll(() => engine.calls).toHaveLength(1);
  return { server, engine, cancelRead };
}

test("a client disconnect aborts the engine's work", async () => {
  const { engine, cancelRead } = await startBusyServer();

  await cancelRead();

  await expect.poll(() => engine.calls[0].signal.aborted).toBe(true);
});

test("a queued read starts when the running one ends", async () => {
  const { server, engine, cancelRead } = await startBusyServer();
  const response = postRead(server);

  await cancelRead();
  await expect.poll(() => engine.calls).toHaveLength(2);
  engine.calls[1].finish();

  expect((await response).status).toBe(200);
});

test("a read that cannot start in time gets 429 and never reaches the engine", async () => {
  const { server, engine, cancelRead } = await startBusyServer({ timeouts: { queueTimeoutMs: 50 } });

  const { body } = await postRead(server);
  await cancelRead();

  expect(body).toMatchObject({ status: 429, code: "queueFull" });
  expect(engine.calls).toHaveLength(1);
});

test("a request refused by the full queue uses no quota", async () => {
  const { server, cancelRead } = await startBusyServer({ environment: { MAX_PENDING_READS: "1" } });

  await postRead(server);
  await cancelRead();

  const rows = await queryRows("SELECT points FROM quota_counters ORDER BY key");
  expect(rows).toEqual([{ points: 1 }, { points: 1 }, { points: 4 }]);
});

test("an invalid request is answered without waiting for the engine", async () => {
  const { server, cancelRead } = await startBusyServer();

  const { body } = await postRead(server, { pages: [Buffer.from("text")] });
  await cancelRead();

  expect(body.code).toBe("notJpeg");
});

test("a read that passes the deadline gets 504", async () => {
  const engine = createManualEngine();
  const server = await startTestServer({ engine, timeouts: { deadlineMs: 300 } });

  expect((await postRead(server)).body).toMatchObject({ status: 504, code: "deadlineExceeded" });
});

test("an engine failure gets 500 and frees the slot", async () => {
  const engine = { readSheet: () => Promise.reject(new Error("worker exited")) };
  const environment = { MAX_PENDING_READS: "1", MAX_CONCURRENT_PAGES: "4" };
  const server = await startTestServer({ engine, environment });
  await postRead(server, FOUR_PAGES);

  expect((await postRead(server)).body).toMatchObject({ status: 500, code: "internalError" });
});
