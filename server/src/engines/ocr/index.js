import { availableParallelism } from "node:os";
import { createWorkerPool } from "./createWorkerPool.js";
import { extractSheet } from "./extract/extractSheet.js";
import { transformBox } from "./image/homography.js";
import { recognizePage } from "./recognizePage.js";

const MAX_DEFAULT_WORKER_COUNT = 4;

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Converts a box in pixels of the normalized page to fractions of the uploaded page. */
function mapToUploadedPage(box, homography) {
  const { x, y, width, height } = transformBox(homography, box);
  const left = clampFraction(x);
  const top = clampFraction(y);
  return {
    x: left,
    y: top,
    width: clampFraction(x + width) - left,
    height: clampFraction(y + height) - top
  };
}

/** Creates the engine that reads sheets on this machine. Resolves when its workers are warm. */
export async function createOcrEngine({
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)
} = {}) {
  const pool = await createWorkerPool({
    workerUrl: new URL("./worker.js", import.meta.url),
    workerCount
  });

  async function readSheet(pages, { scanDate, signal }) {
    const runTask = (name, input) => pool.runTask(name, input, signal);
    const recognizedPages = await Promise.all(pages.map((jpeg) => recognizePage(jpeg, runTask)));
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
