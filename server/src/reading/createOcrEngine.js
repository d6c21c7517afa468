import { availableParallelism } from "node:os";
import { createWorkerPool } from "../workers/createWorkerPool.js";
import { extractSheet } from "../extraction/extractSheet.js";
import { transformBox } from "../document/image/raster/homography.js";
import { recognizePage } from "../document/image/recognizePage.js";

// Each worker holds OpenCV and Tesseract; more would not fit the server in 1.5 GB.
const MAX_DEFAULT_WORKER_COUNT = 3;
// A task takes under a second, and a replacement worker a few seconds to start.
const TASK_TIMEOUT_MS = 20_000;

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Converts a box in pixels of the normalized page to fractions of the uploaded page. */
function mapToUploadedPage(box, homography) {
  const { x, y, width, height } = transformBox(homography, box);
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(clampFraction);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Creates the engine that reads sheets on this machine. Resolves when its workers are warm. */
export async function createOcrEngine({
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)
} = {}) {
  const workerUrl = new URL("../workers/worker.js", import.meta.url);
  const pool = await createWorkerPool({ workerUrl, workerCount, taskTimeoutMs: TASK_TIMEOUT_MS });

  /** Settles as soon as `signal` aborts or a task fails; either skips the tasks still queued. */
  async function recognizePages(pages, signal) {
    signal?.throwIfAborted();
    const reading = new AbortController();
    const runTask = (name, input) => pool.runTask(name, input, reading.signal);
    const aborted = new Promise((_, reject) => {
      signal?.addEventListener("abort", () => reject(signal.reason), { signal: reading.signal });
    });
    try {
      return await Promise.race([
        Promise.all(pages.map((jpeg) => recognizePage(jpeg, runTask))),
        aborted
      ]);
    } finally {
      reading.abort();
    }
  }

  async function readSheet(pages, { scanDate, signal }) {
    const recognizedPages = await recognizePages(pages, signal);
    const sheet = extractSheet(recognizedPages, { scanDate });
    const entries = sheet.entries.map(({ source, ...entry }) => {
      const { homography } = recognizedPages[source.pageIndex];
      const boundingBox = source.boundingBox && mapToUploadedPage(source.boundingBox, homography);
      return { ...entry, source: { ...source, boundingBox } };
    });
    return { ...sheet, entries };
  }

  return { readSheet, close: pool.close };
}
