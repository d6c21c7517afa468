import { deleteAllRecords, writeAllRecords } from "../../database/allData";
import { listLinkedReferences } from "../../database/calendarLinks";
import { NO_CALENDAR_LINK } from "../../utils/eventChanges";
import { logError } from "../../utils/logError";
import { deleteWithEntries, relinkRestoredEvents } from "../calendarEntries";
import { resetStaleFilter } from "../eventFilter";
import { discardPhotos, removeOrphanedPhotos } from "../photos";
import { syncReminders } from "../reminders";
import { readThumbnail } from "./thumbnails";
import { readZipEntry } from "./zipReader";

function toRecords(manifest, pathsByName) {
  return {
    ...manifest,
    scans: manifest.scans.map((scan) => ({
      ...scan,
      pagePaths: scan.pagePaths.map((name) => pathsByName.get(name)),
      pdfPath: pathsByName.get(scan.pdfPath) ?? null,
      errorCode: null
    })),
    events: manifest.events.map((event) => ({
      ...event,
      ...NO_CALENDAR_LINK,
      notificationId: null
    }))
  };
}

function excludeRestoredEvents(entryReferences, manifest) {
  const restoredIds = new Set(manifest.events.map((event) => event.id));
  return entryReferences.filter(({ eventId }) => !restoredIds.has(eventId));
}

/** Counts the exported events that restoring `picked` would delete. */
export async function countDroppedEntries({ database }, picked) {
  return excludeRestoredEvents(await listLinkedReferences(database), picked.manifest).length;
}

/** Photos get new paths, so the current data is untouched until the one transaction commits. */
async function replaceData(services, picked, { onProgress, shouldRemoveEntries }) {
  const { photos, settings } = services;
  const { file, manifest, photoEntries, pdfEntries } = picked;
  const previousSettings = settings.get();
  const pathsByName = new Map();

  async function replaceRecords(transaction) {
    const entryReferences = await deleteAllRecords(transaction);
    await writeAllRecords(transaction, toRecords(manifest, pathsByName));
    // Settings are stored outside SQLite. Writing them last lets a failure roll back the rows.
    await settings.update(manifest.settings);
    return excludeRestoredEvents(entryReferences, manifest);
  }

  try {
    for (const { page, thumbnail } of photoEntries) {
      const pageBytes = await readZipEntry(file, page);
      const thumbnailBytes = await readThumbnail(file, thumbnail);
      pathsByName.set(page.name, await photos.writeBytes(pageBytes, thumbnailBytes));
      onProgress?.(pathsByName.size, photoEntries.length);
    }
    for (const entry of pdfEntries) {
      pathsByName.set(entry.name, await photos.writePdfBytes(await readZipEntry(file, entry)));
    }
    return await deleteWithEntries(services, replaceRecords, shouldRemoveEntries);
  } catch (error) {
    await discardPhotos(services, [...pathsByName.values()]);
    await settings.update(previousSettings).catch(logError);
    throw error;
  }
}

/**
 * Replaces all data with the result of pickBackup, or rejects and changes nothing.
 * `shouldRemoveEntries` removes the calendar entries of the events that the backup lacks.
 */
export async function restoreBackup(services, picked, options = {}) {
  const result = await services.enqueuePhotoTask(() => replaceData(services, picked, options));
  await relinkRestoredEvents(services, { hasUnmarkedEntries: picked.manifest.version === 1 });
  await resetStaleFilter(services);
  await removeOrphanedPhotos(services).catch(logError);
  await syncReminders(services);
  return result;
}
