import { availableParallelism } from "node:os";
import { createWorkerPool } from "./createWorkerPool.js";

// Each worker holds OpenCV and Tesseract; more would not fit the server in 1.5 GB.
const MAX_DEFAULT_WORKER_COUNT = 3;
// A task takes under a second, and a replacement worker a few seconds to start.
const TASK_TIMEOUT_MS = 20_000;
// With its default limits, V8 lets a heap grow to four times its live size between collections.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 24 };

/** Starts the threads that run the tasks of worker.js. Resolves when they are warm. */
export function createReadingPool(
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)
) {
  const workerUrl = new URL("./worker.js", import.meta.url);
  return createWorkerPool({
    workerUrl,
    workerCount,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS
  });
}
