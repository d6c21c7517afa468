import { listScanFilePaths } from "../database/scans";
import { logError } from "../utils/logError";

/** Removes files that no row refers to. One that cannot be removed is retried at the next launch. */
export async function discardPhotos({ photos }, paths) {
  for (const path of paths) {
    await photos.remove(path).catch(logError);
  }
}

/**
 * Removes what an interrupted import, deletion or restore left behind. The queue keeps it from
 * running while a new file exists whose row is not yet committed.
 */
export function removeOrphanedPhotos(services) {
  const { database, photos } = services;
  return services.enqueuePhotoTask(async () => {
    const storedPaths = await photos.list();
    const referencedPaths = new Set(await listScanFilePaths(database));
    const orphanedPaths = storedPaths.filter((path) => !referencedPaths.has(path));
    await discardPhotos(services, orphanedPaths);
    await photos.clearCache();
  });
}
