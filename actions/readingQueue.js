import limitConcurrency from "p-limit";
import { sleep } from "../utils/sleep";
import { ReadError } from "../utils/readError";
import { readScan } from "./readScan";
import { returnScanToDraft } from "./scans";

// The length of the server's per-minute quota window. A longer Retry-After is the daily quota.
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Reads `scans` in order, one request at a time, while the parent reviews those already read. A
 * scan that fails is skipped and listed in `failures`.
 */
export function createReadingQueue(services, scans) {
  const controller = new AbortController();
  const { signal } = controller;
  const enqueueRequest = limitConcurrency(1);
  const failures = [];
  const entries = scans.map(createEntry);
  let takenCount = 0;
  let dailyQuotaError = null;

  async function readWithinQuota(scanId) {
    if (signal.aborted) throw new ReadError("cancelled");
    if (dailyQuotaError) throw dailyQuotaError;
    try {
      return await readScan(services, scanId, { signal });
    } catch (error) {
      if (error.retryDelayMs > MAX_RETRY_DELAY_MS) dailyQuotaError = error;
      // A single sheet reports the refusal at once, and the parent decides when to retry.
      if (!error.retryDelayMs || dailyQuotaError || entries.length === 1) throw error;
      await sleep(error.retryDelayMs, signal);
      return readScan(services, scanId, { signal });
    }
  }

  function createEntry(scan) {
    const entry = { scan, isSettled: false };
    entry.outcome = enqueueRequest(() => readWithinQuota(scan.id))
      .then(
        (result) => ({ result }),
        (error) => ({ error })
      )
      .finally(() => (entry.isSettled = true));
    return entry;
  }

  /** Candidates are never stored, so the scans that were read but not completed become drafts. */
  async function stopReading() {
    controller.abort();
    for (const { scan, outcome } of entries) {
      if ((await outcome).result) await returnScanToDraft(services, scan.id);
    }
  }

  /**
   * Resolves with the next scan's result, or null when none is left or the queue has stopped. It
   * calls `onWait({ scan, progress, cancel })` for each scan that it has to wait for.
   */
  async function takeNextResult(onWait) {
    while (takenCount < entries.length) {
      const entry = entries[takenCount++];
      const progress = entries.length > 1 ? { number: takenCount, count: entries.length } : null;
      const cancel = () => entry.isSettled || controller.abort();
      if (!entry.isSettled) onWait({ scan: entry.scan, progress, cancel });

      const { result, error } = await entry.outcome;
      if (signal.aborted) break;
      if (result) return { ...result, progress };
      if (!(error instanceof ReadError)) {
        await stopReading();
        throw error;
      }
      failures.push({ scan: entry.scan, code: error.code });
    }
    if (signal.aborted) await stopReading();
    return null;
  }

  return {
    failures,
    takeNextResult,
    stopReading,
    hasNext: () => takenCount < entries.length,
    countScans: () => entries.length,
    addScan: (scan) => entries.push(createEntry(scan)),
    /** Reads the scan of the last result again, as the next result. */
    repeatScan() {
      takenCount--;
      entries[takenCount] = createEntry(entries[takenCount].scan);
    }
  };
}
