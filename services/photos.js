import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { BACKUP_DIRECTORY_NAME } from "./backupFiles";
import { deleteIfExists } from "./fileSystem";
import { SHARE_DIRECTORY_NAME } from "./incomingShares";
import { renderPage, renderRotatedPage, renderThumbnail } from "./pageImage";
import { createPrivateDirectory } from "./privateDirectory";

const PAGE_DIRECTORY_NAME = "photos";
const THUMBNAIL_DIRECTORY_NAME = "thumbnails";
// The literal names belong to the Expo modules that they are named after.
const CACHE_DIRECTORY_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
  BACKUP_DIRECTORY_NAME,
  SHARE_DIRECTORY_NAME
];

// Paths are relative to the documents directory, whose absolute path changes on iOS updates.
function getPageFile(path) {
  return new File(Paths.document, path);
}

function getThumbnailFile(path) {
  return new File(Paths.document, THUMBNAIL_DIRECTORY_NAME, Paths.basename(path));
}

export function findPageFile(path) {
  const file = getPageFile(path);
  return file.exists ? file : null;
}

// The page is written first and removed last, so that list() also covers every orphaned thumbnail.
async function removePage(path) {
  deleteIfExists(getThumbnailFile(path));
  deleteIfExists(getPageFile(path));
}

async function createThumbnail(path) {
  const thumbnailUri = await renderThumbnail(getPageFile(path).uri);
  await new File(thumbnailUri).move(getThumbnailFile(path));
}

/** Calls `writeFiles(file, path)` for a new path, and leaves nothing behind when it fails. */
async function storeFile(extension, writeFiles) {
  await createPrivateDirectory(PAGE_DIRECTORY_NAME);
  await createPrivateDirectory(THUMBNAIL_DIRECTORY_NAME);
  const path = `${PAGE_DIRECTORY_NAME}/${randomUUID()}.${extension}`;
  try {
    await writeFiles(getPageFile(path), path);
    return path;
  } catch (error) {
    await removePage(path);
    throw error;
  }
}

function storePage(writePage, thumbnailBytes) {
  return storeFile("jpg", async (file, path) => {
    await writePage(file);
    if (thumbnailBytes) await getThumbnailFile(path).write(thumbnailBytes);
    else await createThumbnail(path);
  });
}

/** The files of the scans: pages with their thumbnails, and PDFs. */
export const photos = {
  /** `sourceUri` is the camera's or picker's cache copy, which still has EXIF data. */
  async importPage(sourceUri) {
    try {
      const pageUri = await renderPage(sourceUri);
      return await storePage((file) => new File(pageUri).move(file));
    } finally {
      deleteIfExists(new File(sourceUri));
    }
  },
  importPdf: (sourceUri) => storeFile("pdf", (file) => new File(sourceUri).move(file)),
  /** Shares an upright copy. The receiving app may read it later, so it stays in the cache. */
  async sharePage(path, quarterTurnCount) {
    const uri = await renderRotatedPage(getPageFile(path).uri, quarterTurnCount);
    await shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
  },
  getUri: (path) => getPageFile(path).uri,
  getThumbnailUri: (path) => getThumbnailFile(path).uri,
  async list() {
    const directory = new Directory(Paths.document, PAGE_DIRECTORY_NAME);
    if (!directory.exists) return [];
    return directory.list().map((file) => `${PAGE_DIRECTORY_NAME}/${file.name}`);
  },
  remove: removePage,
  async removeAll() {
    deleteIfExists(new Directory(Paths.document, THUMBNAIL_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.document, PAGE_DIRECTORY_NAME));
  },
  async clearCache() {
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    await Image.clearDiskCache();
  },
  readBytes: async (path) => findPageFile(path)?.bytes() ?? null,
  async readThumbnailBytes(path) {
    const file = getThumbnailFile(path);
    return file.exists ? file.bytes() : null;
  },
  /** Without `thumbnailBytes`, it makes the thumbnail from the page. */
  writeBytes: (bytes, thumbnailBytes) => storePage((file) => file.write(bytes), thumbnailBytes),
  writeBase64: (jpegBase64) => storePage((file) => file.write(jpegBase64, { encoding: "base64" })),
  writePdfBytes: (bytes) => storeFile("pdf", (file) => file.write(bytes))
};
