import limitConcurrency from "p-limit";
import { Piscina } from "piscina";

/**
 * Starts `workerCount` threads that run the exports of `workerUrl`, and resolves once they answer.
 * A worker that crashes, or exceeds `taskTimeoutMs`, fails its task and is replaced.
 */
export async function createWorkerPool({ workerUrl, workerCount, taskTimeoutMs }) {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount
  });
  // Piscina has already replaced an idle worker that crashed; an unhandled event would end the
  // process.
  pool.on("error", () => {});
  // Tasks wait here and not in Piscina's queue, so that the timeout measures only the work.
  const runLimited = limitConcurrency(workerCount);

  /**
   * Piscina aborts a task by terminating its worker. Tasks are short and workers start slowly, so
   * the caller's `signal` only skips tasks that have not started.
   */
  function runTask(name, input, signal) {
    return runLimited(async () => {
      signal?.throwIfAborted();
      const timeout = new AbortController();
      const message = `task ${name} exceeded taskTimeoutMs=${taskTimeoutMs}`;
      const timer = setTimeout(() => timeout.abort(new Error(message)), taskTimeoutMs);
      try {
        return await pool.run(input, { name, signal: timeout.signal });
      } catch (error) {
        throw timeout.signal.reason ?? error;
      } finally {
        clearTimeout(timer);
      }
    });
  }

  await Promise.all(Array.from({ length: workerCount }, () => pool.run()));
  return { runTask, close: () => pool.destroy() };
}
