import { getScan, updateScanStatus } from "../database/scans";
import { toDateString } from "../utils/dates";
import { logError } from "../utils/logError";
import { ReadError } from "../utils/readError";

async function startReading(transaction, scanId) {
  const scan = await getScan(transaction, scanId);
  if (!scan || scan.status === "done") {
    throw new Error(`scan ${scanId} cannot be read; its status is ${scan?.status ?? "deleted"}`);
  }
  await updateScanStatus(transaction, scanId, "reading");
  return scan;
}

/** Sends the scan's pages to the reader and returns its response. The pages are always kept. */
export async function readScan({ database, reader }, scanId, { signal } = {}) {
  const { pagePaths } = await database.transact((transaction) => startReading(transaction, scanId));

  // If this write fails, the next launch returns the scan to draft.
  const storeOutcome = (status, errorCode) =>
    database
      .transact((transaction) => updateScanStatus(transaction, scanId, status, errorCode))
      .catch(logError);

  try {
    const response = await reader.read(pagePaths, toDateString(new Date()), { signal });
    if (signal?.aborted) throw new ReadError("cancelled");
    await storeOutcome("review");
    return response;
  } catch (error) {
    const errorCode = error instanceof ReadError ? error.code : "server";
    await (errorCode === "cancelled" ? storeOutcome("draft") : storeOutcome("failed", errorCode));
    throw error;
  }
}
