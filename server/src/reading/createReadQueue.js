import { MAX_PAGE_COUNT } from "../limits.js";
import { ProblemError } from "../problems.js";

const RETRY_AFTER_SECONDS = 10;

function createQueueFullError(detail) {
  return new ProblemError("queueFull", detail, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/**
 * Bounds one instance's work twice. Slots bound memory: a read holds one from before its upload to
 * its result. `maxConcurrentPages` bounds the engine's load.
 */
export function createReadQueue({ maxPendingReads, maxConcurrentPages, queueTimeoutMs }) {
  const maxClientReads = Math.max(1, Math.floor(maxPendingReads / 2));
  const reads = new Set();
  /** Maps each waiting read, in order of arrival, to the function that starts it. */
  const waiters = new Map();

  const listClientReads = (clientKey) => [...reads].filter((read) => read.clientKey === clientKey);
  const isClientIdle = ({ clientKey }) =>
    !listClientReads(clientKey).some((read) => read.isRunning);

  /**
   * A client with nothing in the engine goes first, and may use a reserve of one full read, so that
   * it never waits for a single other client.
   */
  function startWaiters() {
    const waitingReads = [...waiters.keys()];
    const read = waitingReads.find(isClientIdle) ?? waitingReads[0];
    if (!read) return;
    const runningReads = [...reads].filter(({ isRunning }) => isRunning);
    const pageCount = runningReads.reduce((sum, other) => sum + other.pageCount, read.pageCount);
    const reservePageCount = isClientIdle(read) ? MAX_PAGE_COUNT : 0;
    if (pageCount > maxConcurrentPages + reservePageCount) return;

    read.isRunning = true;
    waiters.get(read)();
    waiters.delete(read);
    startWaiters();
  }

  function waitForEngine(read, pageCount, signal) {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener("abort", () => reject(signal.reason));
      read.pageCount = pageCount;
      waiters.set(read, resolve);
      startWaiters();
    });
  }

  function startTimeout(read, signal) {
    const timeout = new AbortController();
    read.timer = setTimeout(() => {
      timeout.abort(createQueueFullError(`the read could not start within ${queueTimeoutMs} ms`));
    }, queueTimeoutMs);
    return AbortSignal.any([signal, timeout.signal]);
  }

  /**
   * Throws when the instance or the client's half of it is full. Otherwise returns a slot:
   * - `startTimeout(signal)` returns a signal that also aborts after `queueTimeoutMs`;
   * - `waitForEngine(pageCount, signal)` resolves when the pages fit;
   * - `release()` must be called however the read ends.
   */
  function acquireSlot(clientKey) {
    if (reads.size >= maxPendingReads) {
      throw createQueueFullError(`${maxPendingReads} reads are already pending`);
    }
    if (listClientReads(clientKey).length >= maxClientReads) {
      throw createQueueFullError(`${maxClientReads} reads of this client are already pending`);
    }
    const read = { clientKey, pageCount: 0, isRunning: false };
    reads.add(read);
    return {
      startTimeout: (signal) => startTimeout(read, signal),
      waitForEngine: (pageCount, signal) => waitForEngine(read, pageCount, signal),
      release() {
        clearTimeout(read.timer);
        reads.delete(read);
        waiters.delete(read);
        startWaiters();
      }
    };
  }

  return { acquireSlot };
}
