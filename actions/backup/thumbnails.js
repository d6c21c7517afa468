import { logError } from "../../utils/logError";
import { isJpeg } from "./isJpeg";
import { readZipEntry } from "./zipReader";

// A backup carries thumbnails because making them again decodes every page, which takes minutes.
// They are optional: the photo store makes one that is missing or unusable.

export function getThumbnailName(pageName) {
  return pageName.replace("photos/", "thumbnails/");
}

/** Returns null when `entry` is undefined, damaged or not a JPEG. */
export async function readThumbnail(file, entry) {
  const bytes = entry && (await readZipEntry(file, entry).catch(logError));
  return bytes && isJpeg(bytes) ? bytes : null;
}
