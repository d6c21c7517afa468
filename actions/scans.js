import { deleteEventRows } from "../database/eventWrites";
import {
  deleteScanRow,
  getScan,
  resetReviewedScan,
  updateScan,
  updateScanChild,
  updateScanStatus
} from "../database/scans";
import { getQuarterTurnCount, listFilePaths, toSheetTitle } from "../utils/scan";
import { cleanMultilineText } from "../utils/text";
import { deleteWithEntries } from "./calendarEntries";
import { discardPhotos } from "./photos";

function changeScan({ database }, id, getChanges) {
  return database.transact((transaction) => updateScan(transaction, id, getChanges));
}

export async function setScanChild({ database }, id, childId) {
  await database.transact((transaction) => updateScanChild(transaction, id, childId));
}

/** A blank `title` brings back the default, the scan's date. */
export function setScanTitle(services, id, title) {
  return changeScan(services, id, () => ({ title: toSheetTitle(title) }));
}

export function setScanPinned(services, id, isPinned) {
  return changeScan(services, id, () => ({ isPinned }));
}

export function setDraftText(services, id, text) {
  const changes = { text: cleanMultilineText(text), title: null, status: "draft", errorCode: null };
  return changeScan(services, id, (scan) => (scan.status === "done" ? {} : changes));
}

/** Turns the page clockwise. Its file stays as it is, so that the boxes of events stay right. */
export function rotatePage(services, id, pageIndex) {
  return changeScan(services, id, (scan) => ({
    quarterTurnCounts: scan.pagePaths.map(
      (_, index) => (getQuarterTurnCount(scan, index) + (index === pageIndex ? 1 : 0)) % 4
    )
  }));
}

/** Has no effect unless the scan is in review, so a registered or failed scan stays as it is. */
export async function returnScanToDraft({ database }, id) {
  await database.transact((transaction) => resetReviewedScan(transaction, id));
}

/** Completes the scan without registering an event. It stays in the library. */
export async function keepScan({ database }, id) {
  await database.transact((transaction) => updateScanStatus(transaction, id, "done"));
}

/** `shouldDeleteEvents` covers the events first registered from this scan, not those it reissued. */
export function deleteScan(
  services,
  id,
  { shouldDeleteEvents = false, shouldRemoveEntries = false } = {}
) {
  async function deleteRows(transaction) {
    const scope = { originScanId: id };
    const entryReferences = shouldDeleteEvents ? await deleteEventRows(transaction, scope) : [];
    await deleteScanRow(transaction, id);
    return entryReferences;
  }

  return services.enqueuePhotoTask(async () => {
    const scan = await getScan(services.database, id);
    const result = await deleteWithEntries(services, deleteRows, shouldRemoveEntries);
    // Files go after the commit, so that no row ever refers to a deleted photo.
    await discardPhotos(services, scan ? listFilePaths(scan) : []);
    return result;
  });
}
