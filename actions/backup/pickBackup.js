import { MAX_BACKUP_ENTRY_SIZE } from "../../constants/limits";
import { assertWithinLimit, BackupError } from "./backupError";
import { isJpeg } from "./isJpeg";
import { decodeManifest, MANIFEST_NAME } from "./manifest";
import { listPageNames, listPdfNames } from "./manifestSchema";
import { getThumbnailName } from "./thumbnails";
import { readZipDirectory } from "./zipDirectory";
import { readZipEntry } from "./zipReader";

// JPEGs barely compress, so photos much larger than their file are a decompression bomb.
const MAX_PHOTO_EXPANSION = 2;
// A real manifest compresses about tenfold. Parsed JSON takes many times its size in memory.
const MAX_MANIFEST_EXPANSION = 100;

/** Names entries relative to the manifest: zipping an unpacked backup adds a directory prefix. */
function rebaseEntries(entries) {
  const manifestPath = [...entries.keys()].find((name) => name.split("/").pop() === MANIFEST_NAME);
  if (!manifestPath) throw new BackupError("foreign", `${MANIFEST_NAME} is missing`);
  const prefix = manifestPath.slice(0, -MANIFEST_NAME.length);
  return new Map(
    [...entries.values()]
      .filter((entry) => entry.name.startsWith(prefix))
      .map((entry) => ({ ...entry, name: entry.name.slice(prefix.length) }))
      .map((entry) => [entry.name, entry])
  );
}

async function readManifest(file, entry) {
  assertWithinLimit(
    `size of ${entry.name}`,
    entry.size,
    entry.compressedSize * MAX_MANIFEST_EXPANSION
  );
  return decodeManifest(await readZipEntry(file, entry));
}

/** Entry names are only looked up, never used as file paths, and other entries are never read. */
function listFileEntries(entries, manifest) {
  function getEntry(name) {
    if (!entries.has(name)) throw new BackupError("damaged", `${name} is missing`);
    return entries.get(name);
  }
  return {
    photoEntries: listPageNames(manifest).map((name) => ({
      page: getEntry(name),
      thumbnail: entries.get(getThumbnailName(name))
    })),
    pdfEntries: listPdfNames(manifest).map(getEntry)
  };
}

function assertTotalSize(file, { photoEntries, pdfEntries }) {
  const totalSize = [
    ...photoEntries.flatMap(({ page, thumbnail }) => [page, thumbnail]),
    ...pdfEntries
  ]
    .filter(Boolean)
    .reduce((sum, entry) => sum + Math.max(entry.size, entry.compressedSize), 0);
  const maxTotalSize = file.size * MAX_PHOTO_EXPANSION + MAX_BACKUP_ENTRY_SIZE;
  assertWithinLimit("total photo size", totalSize, maxTotalSize);
}

/**
 * Lets the parent pick a backup and validates all of it, changing nothing. Returns null when the
 * picker is cancelled, else the value for restoreBackup. `onProgress(done, total)` counts photos.
 */
export async function pickBackup({ backupFiles }, { onProgress } = {}) {
  const file = await backupFiles.pick();
  if (!file) return null;

  const entries = rebaseEntries(await readZipDirectory(file));
  const manifest = await readManifest(file, entries.get(MANIFEST_NAME));

  const { photoEntries, pdfEntries } = listFileEntries(entries, manifest);
  assertTotalSize(file, { photoEntries, pdfEntries });
  for (const entry of pdfEntries) await readZipEntry(file, entry);
  for (const [index, { page }] of photoEntries.entries()) {
    const bytes = await readZipEntry(file, page);
    if (!isJpeg(bytes)) throw new BackupError("damaged", `${page.name} is not a JPEG`);
    onProgress?.(index + 1, photoEntries.length);
  }

  const summary = {
    createdAt: manifest.createdAt,
    childCount: manifest.children.length,
    eventCount: manifest.events.length,
    sheetCount: manifest.scans.length
  };
  return { summary, file, manifest, photoEntries, pdfEntries };
}
