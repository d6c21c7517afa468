import { createReadingPool } from "../workers/createReadingPool.js";
import { readDocument } from "./readDocument.js";

/**
 * Creates the engine that reads sheets on this machine. Resolves when its workers are warm.
 *
 * @returns {Promise<import("./engine.js").Engine>}
 */
export async function createOcrEngine({ workerCount } = {}) {
  const pool = await createReadingPool(workerCount);

  function readSheet(input, { scanDate, signal }) {
    return pool.runJob(async (runTask) => {
      const document = await readDocument(input, runTask);
      return runTask("extractReadResult", { document, scanDate });
    }, signal);
  }

  return { readSheet, close: pool.close };
}
