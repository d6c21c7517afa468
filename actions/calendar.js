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
 * Records the request, so that a failed or interrupted export is retried, and returns a function
 * that exports one of `ids`. An entry in another calendar is updated there, unless `shouldMove`.
 */
async function beginExport(services, ids, { shouldMove = false }) {
  const calendarId = services.settings.get().exportCalendarId;
  await services.database.transact((transaction) => requestEntries(transaction, ids, calendarId));
  const findEntry = createEntryFinder(services.calendar);
  return (id) =>
    services.enqueueCalendarTask(() =>
      exportEntry(services, id, findEntry, { calendarId, shouldMove })
    );
}

/** Exports each event, continuing after a failure. Call it once prepareExport returns "ready". */
export async function exportEvents(services, ids, { onProgress, ...options } = {}) {
  const exportById = await beginExport(services, ids, options);
  const failedIds = [];
  for (const [index, id] of ids.entries()) {
    try {
      await exportById(id);
    } catch (error) {
      logError(error);
      failedIds.push(id);
    }
    onProgress?.(index + 1);
  }
  return {
    exportedCount: ids.length - failedIds.length,
    failedEvents: await listEventsByIds(services.database, failedIds)
  };
}

/** Resolves with "exported" or the status of prepareExport, and rejects when the export fails. */
export async function exportEvent(services, id, options = {}) {
  const readiness = await prepareExport(services);
  if (readiness !== "ready") return readiness;

  const exportById = await beginExport(services, [id], options);
  await exportById(id);
  return "exported";
}
