import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createReadQueue } from "../../src/reading/createReadQueue.js";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Schedules one never-ending task for each page count, in a queue of 4 pages. */
function scheduleTasks(pageCounts) {
  const queue = createReadQueue({ maxPendingReads: 8, maxConcurrentPages: 4, queueTimeoutMs: 100 });
  const states = pageCounts.map(() => "waiting");
  const controllers = pageCounts.map((pageCount, index) => {
    const controller = new AbortController();
    const task = () => new Promise(() => (states[index] = "running"));
    queue
      .schedule(task, { pageCount, signal: controller.signal })
      .catch((error) => (states[index] = error.message));
    return controller;
  });
  return { states, controllers };
}

test("runs tasks together while their pages fit", async () => {
  const { states } = scheduleTasks([1, 3, 1]);

  await vi.advanceTimersByTimeAsync(0);

  expect(states).toEqual(["running", "running", "waiting"]);
});

test("does not let a small task overtake a waiting large one", async () => {
  const { states } = scheduleTasks([1, 4, 1]);

  await vi.advanceTimersByTimeAsync(0);

  expect(states).toEqual(["running", "waiting", "waiting"]);
});

test("rejects an aborted waiter with the reason and starts the next", async () => {
  const { states, controllers } = scheduleTasks([1, 4, 1]);

  controllers[1].abort(new Error("deadline"));
  await vi.advanceTimersByTimeAsync(0);

  expect(states).toEqual(["running", "deadline", "running"]);
});

test("applies the queue timeout only to waiting tasks", async () => {
  const { states } = scheduleTasks([4, 1]);

  await vi.advanceTimersByTimeAsync(100);

  expect(states).toEqual(["running", "the read could not start within 100 ms"]);
});
