import { format } from "date-fns/format";

import { readAllRecords } from "../../database/allData";
import { logError } from "../../utils/logError";
import { isJpeg } from "./isJpeg";
import { encodeManifest, listPhotoNames, MANIFEST_NAME } from "./manifest";
import { getThumbnailName } from "./thumbnails";
import { createZipWriter } from "./zipWriter";

/** Returns a Map from path to entry name. A missing or unusable photo is left out. */
async function writePhotos({ photos }, zip, paths, onProgress) {
  const namesByPath = new Map();
  for (const [index, path] of paths.entries()) {
    const bytes = await photos.readBytes(path);
    if (bytes && isJpeg(bytes)) {
      const name = `photos/${index + 1}.jpg`;
      namesByPath.set(path, name);
      await zip.addEntry(name, bytes);
      const thumbnailBytes = await photos.readThumbnailBytes(path);
      if (thumbnailBytes) await zip.addEntry(getThumbnailName(name), thumbnailBytes);
    }
    onProgress?.(index + 1, paths.length);
  }
  return namesByPath;
}

/** A scan with no photo left is dropped, and its events are kept. */
function toManifestRecords({ children, scans, events }, namesByPath) {
  const keptScans = scans
    .map((scan) => ({
      ...scan,
      pagePaths: scan.pagePaths.flatMap((path) => namesByPath.get(path) ?? []),
      status: scan.status === "done" ? "done" : "draft"
    }))
    .filter((scan) => scan.pagePaths.length > 0);
  const scanIds = new Set(keptScans.map((scan) => scan.id));

  return {
    children,
    scans: keptScans,
    events: events.map((event) => (scanIds.has(event.scanId) ? event : { ...event, scanId: null }))
  };
}

async function writeBackupFile(services, onProgress) {
  const { database, settings, backupFiles } = services;
  const now = new Date();
  const records = await database.transact(readAllRecords, { shouldNotify: false });
  // The time keeps a second backup of the day from colliding with the first in its directory.
  const file = await backupFiles.create(`ashitaku-backup-${format(now, "yyyy-MM-dd-HHmmss")}.zip`);

  try {
    const zip = createZipWriter(file);
    const namesByPath = await writePhotos(services, zip, listPhotoNames(records), onProgress);
    const manifest = encodeManifest({
      createdAt: now.toISOString(),
      settings: settings.get(),
      ...toManifestRecords(records, namesByPath)
    });
    await zip.addEntry(MANIFEST_NAME, manifest);
    await zip.end();
    return await file.finish();
  } catch (error) {
    await file.discard().catch(logError);
    throw error;
  }
}

/** Writes a backup file and opens the share sheet. `onProgress(done, total)` counts photos. */
export async function createBackup(services, { onProgress } = {}) {
  const uri = await services.enqueuePhotoTask(() => writeBackupFile(services, onProgress));
  await services.backupFiles.share(uri);
}

/** Like createBackup, but copies the file to a directory. Returns false when none is picked. */
export async function saveBackup(services, { onProgress } = {}) {
  const uri = await services.enqueuePhotoTask(() => writeBackupFile(services, onProgress));
  return services.backupFiles.saveToDirectory(uri);
}
