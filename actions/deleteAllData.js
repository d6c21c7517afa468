import { deleteAllRecords } from "../database/allData";
import { deleteWithEntries } from "./calendarEntries";
import { syncReminders } from "./reminders";

/**
 * Deletes everything that the app stores. Rows go first, so an interruption leaves only what the
 * next launch cleans up. If a later step fails, the others still run and the call rejects.
 */
export function deleteAllData(services, { shouldRemoveEntries = false } = {}) {
  const { database, notifier, photos, settings } = services;

  return services.enqueuePhotoTask(async () => {
    const result = await deleteWithEntries(services, deleteAllRecords, shouldRemoveEntries);
    const steps = [
      () => photos.removeAll(),
      () => photos.clearCache(),
      // A sync that started earlier could otherwise schedule after cancelAll.
      () => syncReminders(services),
      () => notifier.cancelAll(),
      // VACUUM needs disk space, which removing the photos has just freed.
      () => database.purgeDeletedData(),
      () => settings.reset()
    ];

    const errors = [];
    for (const runStep of steps) {
      await runStep().catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    return result;
  });
}
