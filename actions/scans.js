import { MAX_PAGE_COUNT } from "../constants/limits";
import { getChild } from "../database/children";
import { deleteEventRows } from "../database/eventWrites";
import {
  deleteScanRow,
  getScan,
  resetReviewedScan,
  updateScanChild,
  updateScanStatus,
  writeScans
} from "../database/scans";
import { logError } from "../utils/logError";
import { deleteWithEntries } from "./calendarEntries";
import { discardPhotos } from "./photos";

async function getUnregisteredScan(database, id) {
  const scan = id ? await getScan(database, id) : null;
  return scan?.status === "done" ? null : scan;
}

async function buildNewScan(transaction, id, childId) {
  const child = childId ? await getChild(transaction, childId) : null;
  return { id, childId: child?.id ?? null, createdAt: new Date().toISOString(), eventCount: 0 };
}

async function writeDraft(transaction, scan, pagePaths) {
  const draft = { ...scan, pagePaths, status: "draft", errorCode: null };
  await writeScans(transaction, [draft]);
  return draft;
}

/** Imports one photo at a time, because a decoded 48-megapixel photo takes about 200 MB. */
async function importPages({ photos }, sourceUris, maxCount) {
  const paths = [];
  let failedCount = 0;
  for (const sourceUri of sourceUris) {
    if (paths.length === maxCount) break;
    try {
      paths.push(await photos.importPage(sourceUri));
    } catch (error) {
      logError(error);
      failedCount++;
    }
  }
  return { paths, failedCount, skippedCount: sourceUris.length - paths.length - failedCount };
}

/** Adds pages to a draft. It starts a new one when `scanId` is null, deleted or registered. */
export function addPages(services, { scanId, childId, sourceUris }) {
  const { database } = services;

  return services.enqueuePhotoTask(async () => {
    const draft = await getUnregisteredScan(database, scanId);
    const freePageCount = MAX_PAGE_COUNT - (draft?.pagePaths.length ?? 0);
    const { paths, ...counts } = await importPages(services, sourceUris, freePageCount);
    if (paths.length === 0) return { scan: draft, ...counts };

    try {
      const scan = await database.transact(async (transaction) => {
        const current =
          (await getUnregisteredScan(transaction, scanId)) ??
          (await buildNewScan(transaction, services.createId(), childId));
        return writeDraft(transaction, current, [...(current.pagePaths ?? []), ...paths]);
      });
      return { scan, ...counts };
    } catch (error) {
      await discardPhotos(services, paths);
      throw error;
    }
  });
}

/** Removes a page from a draft. Removing the last page deletes the draft. */
export function removePage(services, scanId, path) {
  return services.enqueuePhotoTask(async () => {
    const removedPaths = await services.database.transact(async (transaction) => {
      const scan = await getUnregisteredScan(transaction, scanId);
      if (!scan?.pagePaths.includes(path)) return [];

      const pagePaths = scan.pagePaths.filter((pagePath) => pagePath !== path);
      if (pagePaths.length > 0) await writeDraft(transaction, scan, pagePaths);
      else await deleteScanRow(transaction, scanId);
      return [path];
    });
    await discardPhotos(services, removedPaths);
  });
}

export async function setScanChild({ database }, scanId, childId) {
  await database.transact((transaction) => updateScanChild(transaction, scanId, childId));
}

/** Has no effect unless the scan is in review, so a registered or failed scan stays as it is. */
export async function returnScanToDraft({ database }, id) {
  await database.transact((transaction) => resetReviewedScan(transaction, id));
}

/** Completes the scan without registering an event. It stays in the library. */
export async function keepScan({ database }, id) {
  await database.transact((transaction) => updateScanStatus(transaction, id, "done"));
}

export function deleteScan(
  services,
  id,
  { shouldDeleteEvents = false, shouldRemoveEntries = false } = {}
) {
  async function deleteRows(transaction) {
    const entryIds = shouldDeleteEvents ? await deleteEventRows(transaction, { scanId: id }) : [];
    await deleteScanRow(transaction, id);
    return entryIds;
  }

  return services.enqueuePhotoTask(async () => {
    const scan = await getScan(services.database, id);
    const result = await deleteWithEntries(services, deleteRows, shouldRemoveEntries);
    // Files go after the commit, so that no row ever refers to a deleted photo.
    await discardPhotos(services, scan?.pagePaths ?? []);
    return result;
  });
}
