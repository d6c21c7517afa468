import { format } from "date-fns/format";

import { readAllRecords } from "../../database/allData";
import { logError } from "../../utils/logError";
import { isJpeg } from "./isJpeg";
import { encodeManifest, MANIFEST_NAME } from "./manifest";
import { listPageNames, listPdfNames } from "./manifestSchema";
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

/** Like writePhotos, for the PDFs that have pages still to be read. */
async function writePdfs({ photos }, zip, paths) {
  const namesByPath = new Map();
  for (const [index, path] of paths.entries()) {
    const bytes = await photos.readBytes(path);
    if (!bytes) continue;
    namesByPath.set(path, `documents/${index + 1}.pdf`);
    await zip.addEntry(namesByPath.get(path), bytes);
  }
  return namesByPath;
}

function toManifestScan(scan, namesByPath) {
  const isPageKept = (_, pageIndex) => namesByPath.has(scan.pagePaths[pageIndex]);
  return {
    ...scan,
    pagePaths: scan.pagePaths.filter(isPageKept).map((path) => namesByPath.get(path)),
    quarterTurnCounts: scan.quarterTurnCounts.filter(isPageKept),
    pdfPath: namesByPath.get(scan.pdfPath) ?? null,
    status: scan.status === "done" ? "done" : "draft"
  };
}

/** A scan with no file or text left is dropped, and its events are kept. */
function toManifestRecords(records, namesByPath) {
  const scans = records.scans
    .map((scan) => toManifestScan(scan, namesByPath))
    .filter((scan) => scan.pagePaths.length > 0 || scan.pdfPath || scan.text);
  const scanIds = new Set(scans.map((scan) => scan.id));
  const getKeptScanId = (id) => (scanIds.has(id) ? id : null);
  const events = records.events.map((event) => ({
    ...event,
    scanId: getKeptScanId(event.scanId),
    originScanId: getKeptScanId(event.originScanId)
  }));
  return { ...records, scans, events };
}

async function writeBackupFile(services, onProgress) {
  const { database, settings, backupFiles } = services;
  const now = new Date();
  const records = await database.transact(readAllRecords, { shouldNotify: false });
  // The time keeps a second backup of the day from colliding with the first in its directory.
  const file = await backupFiles.create(`ashitaku-backup-${format(now, "yyyy-MM-dd-HHmmss")}.zip`);

  try {
    const zip = createZipWriter(file);
    const namesByPath = new Map([
      ...(await writePhotos(services, zip, listPageNames(records), onProgress)),
      ...(await writePdfs(services, zip, listPdfNames(records)))
    ]);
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
