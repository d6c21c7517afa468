import { requestEntries } from "../database/calendarLinks";
import { listEventsByIds } from "../database/events";
import { logError } from "../utils/logError";
import { createEntryFinder } from "./calendarLookup";
import { relinkEntries } from "./calendarRelinking";
import { exportEntry } from "./calendarSync";

/** Asks for permission if it was never asked, and checks that the export calendar still exists. */
export async function prepareExport(services) {
  const { calendar, settings } = services;
  let permission = await calendar.getPermission();
  if (permission === "undetermined") permission = await calendar.requestPermission();
  if (permission !== "granted") return "permissionDenied";

  // On a new phone, this is the first time since the restore that the calendar can be read.
  await relinkEntries(services);
  const { exportCalendarId } = settings.get();
  const calendars = await calendar.listWritableCalendars();
  return calendars.some(({ id }) => id === exportCalendarId) ? "ready" : "needsCalendar";
}

/**
 * Exports each event, continuing after a failure, which stays recorded for a retry. An entry in
 * another calendar is updated there, unless `shouldMove`. Call it once prepareExport is "ready".
 */
export async function exportEvents(services, ids, { shouldMove = false, onProgress } = {}) {
  const { database, calendar, settings, enqueueCalendarTask } = services;
  const calendarId = settings.get().exportCalendarId;
  await database.transact((transaction) => requestEntries(transaction, ids, calendarId));

  const findEntry = createEntryFinder(calendar);
  const failedIds = [];
  for (const [index, id] of ids.entries()) {
    try {
      await enqueueCalendarTask(() =>
        exportEntry(services, id, findEntry, { calendarId, shouldMove })
      );
    } catch (error) {
      logError(error);
      failedIds.push(id);
    }
    onProgress?.(index + 1);
  }
  return {
    exportedCount: ids.length - failedIds.length,
    failedEvents: await listEventsByIds(database, failedIds)
  };
}

/** Resolves with "exported" or the status of prepareExport, and rejects when the export fails. */
export async function exportEvent(services, id, options) {
  const readiness = await prepareExport(services);
  if (readiness !== "ready") return readiness;

  const { exportedCount } = await exportEvents(services, [id], options);
  if (exportedCount === 0) throw new Error(`event ${id} could not be exported`);
  return "exported";
}
