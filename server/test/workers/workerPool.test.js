import { expect, onTestFinished, test } from "vitest";
import { createWorkerPool } from "../../src/workers/createWorkerPool.js";

async function createPool(taskTimeoutMs = 60_000) {
  const workerUrl = new URL("./fakeWorker.js", import.meta.url);
  const pool = await createWorkerPool({ workerUrl, workerCount: 1, taskTimeoutMs });
  onTestFinished(pool.close);
  return pool;
}

test("fails the task of a worker that crashes, and replaces the worker", async () => {
  const pool = await createPool();
  const firstThreadId = await pool.runTask("getThreadId");

  await expect(pool.runTask("crashWorker")).rejects.toThrow("simulated crash");

  expect(await pool.runTask("getThreadId")).toBeGreaterThan(firstThreadId);
});

test("fails the task of a stuck worker, and runs the next task on a new worker", async () => {
  const pool = await createPool(5000);

  const results = await Promise.allSettled([
    pool.runTask("loopForever"),
    pool.runTask("getThreadId")
  ]);

  expect(results).toMatchObject([
    { reason: { message: "task loopForever exceeded taskTimeoutMs=5000" } },
    { status: "fulfilled" }
  ]);
});

test("skips a queued task whose signal aborts, and keeps the worker", async () => {
  const pool = await createPool();
  const controller = new AbortController();
  const runningTask = pool.runTask("getThreadId");
  const queuedTask = pool.runTask("loopForever", null, controller.signal);

  controller.abort(new Error("client left"));

  await expect(queuedTask).rejects.toThrow("client left");
  expect(await pool.runTask("getThreadId")).toBe(await runningTask);
});
