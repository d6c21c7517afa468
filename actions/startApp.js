import limitConcurrency from "p-limit";
import { prepareDatabase } from "../database/prepareDatabase";
import { hasScansInProgress, resetScansInProgress } from "../database/scans";
import { loadSettings } from "../database/settings";
import { logError } from "../utils/logError";
import { createStore } from "../utils/store";
import { coalesceRuns } from "../utils/taskQueue";
import { refreshOutdatedEntries } from "./calendarEntries";
import { resetStaleFilter } from "./eventFilter";
import { removeOrphanedPhotos } from "./photos";
import { reconcileReminders } from "./reconcileReminders";

/** Candidates live in memory only, so a scan that was being read or reviewed starts over. */
async function recoverScans({ database }) {
  if (await hasScansInProgress(database)) await database.transact(resetScansInProgress);
}

function describeReminderSettings(settings) {
  const { reminderTime, morningReminderTime, shouldMoveHolidayItems } = settings.get();
  return JSON.stringify([reminderTime, morningReminderTime, shouldMoveHolidayItems]);
}

function watchReminderInputs({ database, settings, requestReminderSync }) {
  let reminderSettings = describeReminderSettings(settings);
  database.subscribe(requestReminderSync);
  settings.subscribe(() => {
    if (describeReminderSettings(settings) === reminderSettings) return;
    reminderSettings = describeReminderSettings(settings);
    requestReminderSync();
  });
}

/** Opens the stored data, and returns the services object that every action takes. */
export async function startApp(deviceServices) {
  const settings = await loadSettings(deviceServices.keyValueStorage);
  const database = await prepareDatabase(await deviceServices.openDatabase());
  const services = {
    ...deviceServices,
    database,
    settings,
    reminderStatus: createStore({
      permission: null,
      hasFailed: false,
      upcomingReminders: [],
      deliveredReminders: []
    }),
    requestReminderSync: coalesceRuns(() => reconcileReminders(services)),
    // To avoid deadlock, queues nest only in this order: photos, calendar, database.
    enqueuePhotoTask: limitConcurrency(1),
    enqueueCalendarTask: limitConcurrency(1)
  };

  // A full disk must not keep the parent from reading the events.
  await recoverScans(services).catch(logError);
  await resetStaleFilter(services);

  watchReminderInputs(services);
  services.requestReminderSync();
  removeOrphanedPhotos(services).catch(logError);
  refreshOutdatedEntries(services);
  return services;
}
