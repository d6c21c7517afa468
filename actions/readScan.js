import { getScan, updateScan, updateScanStatus } from "../database/scans";
import { logError } from "../utils/logError";
import { ReadError } from "../utils/readError";
import { getReadingChanges } from "../utils/scan";
import { discardPhotos } from "./photos";
import { requestReading } from "./requestReading";

async function startReading(transaction, scanId) {
  const scan = await getScan(transaction, scanId);
  if (!scan) throw new Error(`scan ${scanId} does not exist`);
  await updateScanStatus(transaction, scanId, "reading");
  return scan;
}

function listRenderedPages(scan, { pages }) {
  const isRendered = scan.pdfPath && pages.every((page) => page.jpegBase64);
  return isRendered ? pages.map((page) => page.jpegBase64) : [];
}

/** Stores the sheet's title and text, and a PDF's rendered pages in place of any earlier ones. */
async function storeResponse(services, scan, response) {
  const pagePaths = [];
  try {
    for (const jpegBase64 of listRenderedPages(scan, response)) {
      pagePaths.push(await services.photos.writeBase64(jpegBase64));
    }
    const pdfChanges = pagePaths.length > 0 ? { pagePaths, pdfPageCount: response.pageCount } : {};
    const storedScan = await services.database.transact(async (transaction) => {
      await updateScanStatus(transaction, scan.id, "review");
      return updateScan(transaction, scan.id, (current) => ({
        ...getReadingChanges(current, response),
        ...pdfChanges
      }));
    });
    if (pagePaths.length > 0) await discardPhotos(services, scan.pagePaths);
    return storedScan;
  } catch (cause) {
    logError(cause);
    await discardPhotos(services, pagePaths);
    throw new ReadError("storageFailed", `cannot store the reading of scan ${scan.id}`, { cause });
  }
}

/**
 * Reads a scan, and returns the reader's response with the updated `scan`. The scan's pages are
 * kept whatever happens, and a scan that is done stays done.
 */
export async function readScan(services, scanId, { signal } = {}) {
  const { database } = services;
  const scan = await database.transact((transaction) => startReading(transaction, scanId));

  // If this write fails, the next launch returns the scan to draft.
  const storeFailure = (status, errorCode) =>
    database
      .transact((transaction) => updateScanStatus(transaction, scanId, status, errorCode))
      .catch(logError);

  try {
    const response = await requestReading(services, scan, signal);
    if (signal?.aborted) throw new ReadError("cancelled");
    const storedScan = await services.enqueuePhotoTask(() =>
      storeResponse(services, scan, response)
    );
    // The rendered pages are files now; a batch would otherwise hold them all in memory.
    const pages = response.pages.map(({ jpegBase64, ...page }) => page);
    return { ...response, pages, scan: storedScan };
  } catch (error) {
    const errorCode = error instanceof ReadError ? error.code : "server";
    await (errorCode === "cancelled" ? storeFailure("draft") : storeFailure("failed", errorCode));
    throw error;
  }
}
