import { ProblemError } from "../problems.js";

const RETRY_AFTER_SECONDS = 10;

function createQueueFullError(detail) {
  return new ProblemError("queueFull", detail, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/**
 * Bounds one instance's work twice. `admit` bounds memory: it counts reads from before their upload
 * to their result. `schedule` bounds the engine's load, in pages, first come first served.
 */
export function createReadQueue({ maxPendingReads, maxConcurrentPages, queueTimeoutMs }) {
  let pendingReadCount = 0;
  let runningPageCount = 0;
  const waiters = new Set();

  function startWaiters() {
    for (const waiter of waiters) {
      if (runningPageCount + waiter.pageCount > maxConcurrentPages) return;
      runningPageCount += waiter.pageCount;
      waiter.start();
    }
  }

  function acquirePages(pageCount, signal) {
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        cancel(createQueueFullError(`the read could not start within ${queueTimeoutMs} ms`));
      }, queueTimeoutMs);
      const handleAbort = () => cancel(signal.reason);
      const waiter = { pageCount, start };

      function removeWaiter() {
        waiters.delete(waiter);
        clearTimeout(timer);
        signal.removeEventListener("abort", handleAbort);
      }
      function start() {
        removeWaiter();
        resolve();
      }
      function cancel(error) {
        removeWaiter();
        reject(error);
        startWaiters();
      }

      signal.addEventListener("abort", handleAbort);
      waiters.add(waiter);
      startWaiters();
    });
  }

  return {
    async admit(task) {
      if (pendingReadCount >= maxPendingReads) {
        throw createQueueFullError(`${pendingReadCount} reads are already pending`);
      }
      pendingReadCount += 1;
      try {
        return await task();
      } finally {
        pendingReadCount -= 1;
      }
    },

    async schedule(task, { pageCount, signal }) {
      await acquirePages(pageCount, signal);
      try {
        return await task();
      } finally {
        runningPageCount -= pageCount;
        startWaiters();
      }
    }
  };
}
