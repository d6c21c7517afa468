import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createReadQueue } from "../../src/reading/createReadQueue.js";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const createQueue = (maxPendingReads = 8) =>
  createReadQueue({ maxPendingReads, maxConcurrentPages: 4, queueTimeoutMs: 100 });

/** Starts one read for each `[clientKey, pageCount]`, in a queue of 4 pages. */
function startReads(reads) {
  const queue = createQueue();
  const states = reads.map(() => "waiting");
  const slots = reads.map(([clientKey, pageCount], index) => {
    const slot = queue.acquireSlot(clientKey);
    slot.waitForEngine(pageCount, slot.startTimeout(new AbortController().signal)).then(
      () => (states[index] = "running"),
      (error) => (states[index] = error.message)
    );
    return slot;
  });
  return { states, slots };
}

describe("the reads of one client", () => {
  const startClientReads = (pageCounts) => startReads(pageCounts.map((count) => ["a", count]));

  test("run together while their pages fit", async () => {
    const { states } = startClientReads([1, 3, 1]);

    await vi.advanceTimersByTimeAsync(0);

    expect(states).toEqual(["running", "running", "waiting"]);
  });

  test("start in order, even when a later one is smaller", async () => {
    const { states } = startClientReads([1, 4, 1]);

    await vi.advanceTimersByTimeAsync(0);

    expect(states).toEqual(["running", "waiting", "waiting"]);
  });

  test("no longer wait behind a read that is released", async () => {
    const { states, slots } = startClientReads([1, 4, 1]);

    slots[1].release();
    await vi.advanceTimersByTimeAsync(0);

    expect(states[2]).toBe("running");
  });

  test("time out only while they wait", async () => {
    const { states } = startClientReads([4, 1]);

    await vi.advanceTimersByTimeAsync(100);

    expect(states).toEqual(["running", "the read could not start within 100 ms"]);
  });
});

test("a client that fills the engine does not make another client wait", async () => {
  const { states } = startReads([
    ["a", 4],
    ["a", 4],
    ["b", 4]
  ]);

  await vi.advanceTimersByTimeAsync(0);

  expect(states).toEqual(["running", "waiting", "running"]);
});

test("the reserve for other clients is 4 pages in all", async () => {
  const { states } = startReads([
    ["a", 4],
    ["b", 4],
    ["c", 1]
  ]);

  await vi.advanceTimersByTimeAsync(0);

  expect(states).toEqual(["running", "running", "waiting"]);
});

test("a client gets at most half of the slots", () => {
  const queue = createQueue(4);
  queue.acquireSlot("a");
  queue.acquireSlot("a");

  expect(() => queue.acquireSlot("a")).toThrow("2 reads of this client are already pending");
  expect(() => queue.acquireSlot("b")).not.toThrow();
});

test("all clients together get at most maxPendingReads slots", () => {
  const queue = createQueue(2);
  queue.acquireSlot("a");
  queue.acquireSlot("b");

  expect(() => queue.acquireSlot("c")).toThrow("2 reads are already pending");
});
