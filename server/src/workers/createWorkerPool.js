import { Tinypool } from "tinypool";
import { createRoundRobinLimiter } from "./createRoundRobinLimiter.js";

/**
 * Starts `workerCount` workers that run the exports of `workerUrl`, and resolves once they answer.
 * A worker that crashes, or exceeds `taskTimeoutMs`, fails its task and is replaced. Other options
 * are Tinypool's; workers are threads by default.
 */
export async function createWorkerPool({ workerUrl, workerCount, taskTimeoutMs, ...poolOptions }) {
  const pool = new Tinypool({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    ...poolOptions
  });
  // Tinypool has already replaced an idle worker that crashed; an unhandled event would end the
  // process.
  pool.on("error", () => {});
  // Tasks wait here and not in Tinypool's queue, so that the timeout measures only the work.
  const runLimited = createRoundRobinLimiter(workerCount);

  async function runWithTimeout(name, input) {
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
  }

  /**
   * Resolves to the result of `job(runTask)`, where `runTask(name, input)` runs an export in a
   * worker. Jobs share the workers in turn; jobs with the same `key` share one turn.
   *
   * Rejects as soon as `signal` aborts or the job fails, and then skips the job's queued tasks.
   * Running tasks finish: stopping one would terminate its worker, which is slow to start.
   */
  async function runJob(job, signal, key = Symbol()) {
    signal?.throwIfAborted();
    const ended = new AbortController();
    const aborted = new Promise((_, reject) => {
      signal?.addEventListener("abort", () => reject(signal.reason), { signal: ended.signal });
    });
    const runTask = (name, input) =>
      runLimited(key, () => {
        ended.signal.throwIfAborted();
        return runWithTimeout(name, input);
      });
    try {
      return await Promise.race([job(runTask), aborted]);
    } finally {
      ended.abort();
    }
  }

  await Promise.all(Array.from({ length: workerCount }, () => pool.run()));
  return { runJob, close: () => pool.destroy() };
}
