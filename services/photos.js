import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { BACKUP_DIRECTORY_NAME } from "./backupFiles";
import { deleteIfExists } from "./fileSystem";
import { renderPage, renderThumbnail } from "./pageImage";
import { createPrivateDirectory } from "./privateDirectory";

const PAGE_DIRECTORY_NAME = "photos";
const THUMBNAIL_DIRECTORY_NAME = "thumbnails";
// The first three belong to expo-camera, expo-image-picker and expo-image-manipulator.
const CACHE_DIRECTORY_NAMES = ["Camera", "ImagePicker", "ImageManipulator", BACKUP_DIRECTORY_NAME];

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

// The page is written first and removed last, so that list() also covers every stray thumbnail.
async function removePage(path) {
  deleteIfExists(getThumbnailFile(path));
  deleteIfExists(getPageFile(path));
}

async function createThumbnail(path) {
  const thumbnailUri = await renderThumbnail(getPageFile(path).uri);
  await new File(thumbnailUri).move(getThumbnailFile(path));
}

async function storePage(writeFile, thumbnailBytes) {
  await createPrivateDirectory(PAGE_DIRECTORY_NAME);
  await createPrivateDirectory(THUMBNAIL_DIRECTORY_NAME);
  const path = `${PAGE_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  try {
    await writeFile(getPageFile(path));
    if (thumbnailBytes) await getThumbnailFile(path).write(thumbnailBytes);
    else await createThumbnail(path);
    return path;
  } catch (error) {
    await removePage(path);
    throw error;
  }
}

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
  writeBytes: (bytes, thumbnailBytes) => storePage((file) => file.write(bytes), thumbnailBytes)
};
