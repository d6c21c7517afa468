import { expect, onTestFinished, test } from "vitest";
import { createWorkerPool } from "../../src/workers/createWorkerPool.js";

async function createPool(taskTimeoutMs = 60_000) {
  const workerUrl = new URL("./fakeWorker.js", import.meta.url);
  const pool = await createWorkerPool({ workerUrl, workerCount: 1, taskTimeoutMs });
  onTestFinished(pool.close);
  return pool;
}

const runSingleTask = (pool, name, signal) => pool.runJob((runTask) => runTask(name), signal);

test("fails the task of a worker that crashes, and replaces the worker", async () => {
  const pool = await createPool();
  const firstThreadId = await runSingleTask(pool, "getThreadId");

  await expect(runSingleTask(pool, "crashWorker")).rejects.toThrow("simulated crash");

  expect(await runSingleTask(pool, "getThreadId")).toBeGreaterThan(firstThreadId);
});

test("fails the task of a stuck worker, and runs the next task on a new worker", async () => {
  const pool = await createPool(3000);

  const results = await Promise.allSettled([
    runSingleTask(pool, "loopForever"),
    runSingleTask(pool, "getThreadId")
  ]);

  expect(results).toMatchObject([
    { reason: { message: "task loopForever exceeded taskTimeoutMs=3000" } },
    { status: "fulfilled" }
  ]);
});

test("skips a queued task whose signal aborts, and keeps the worker", async () => {
  const pool = await createPool();
  const controller = new AbortController();
  const runningTask = runSingleTask(pool, "getThreadId");
  const queuedTask = runSingleTask(pool, "loopForever", controller.signal);

  controller.abort(new Error("client disconnected"));

  await expect(queuedTask).rejects.toThrow("client disconnected");
  expect(await runSingleTask(pool, "getThreadId")).toBe(await runningTask);
});

test("runs the tasks of two jobs in turn", async () => {
  const pool = await createPool();
  const finishedJobNames = [];
  function runJob(name, taskCount) {
    return pool.runJob((runTask) => {
      const runAndRecord = () => runTask("getThreadId").then(() => finishedJobNames.push(name));
      return Promise.all(Array.from({ length: taskCount }, runAndRecord));
    });
  }

  await Promise.all([runJob("A", 5), runJob("B", 2)]);

  expect(finishedJobNames.join("")).toBe("ABABAAA");
});

test("gives jobs with the same key one turn together", async () => {
  const pool = await createPool();
  const finishedKeys = [];
  const runJob = (key) =>
    pool
      .runJob((runTask) => runTask("getThreadId"), undefined, key)
      .then(() => finishedKeys.push(key));

  await Promise.all([..."AAAB"].map(runJob));

  expect(finishedKeys.join("")).toBe("ABAA");
});
