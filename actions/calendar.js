import { findUnlinkedEntryId, markEntriesOutdated } from "../database/calendarLinks";
import { listEventsByIds } from "../database/events";
import { logError } from "../utils/logError";
import { linkEntry, loadEntry, refreshEntries } from "./calendarEntries";

/** Asks for permission if it was never asked, and checks that the export calendar still exists. */
export async function prepareExport({ calendar, settings }) {
  let permission = await calendar.getPermission();
  if (permission === "undetermined") permission = await calendar.requestPermission();
  if (permission !== "granted") return "permissionDenied";

  const { exportCalendarId } = settings.get();
  const calendars = await calendar.listWritableCalendars();
  return calendars.some(({ id }) => id === exportCalendarId) ? "ready" : "needsCalendar";
}

async function createEntry(services, id, calendarId, entry) {
  const calendarEventId = await services.calendar.createEntry(calendarId, entry);
  try {
    return await linkEntry(services, id, { calendarEventId, calendarId }, entry);
  } catch (error) {
    // Without the link, a later edit would leave this entry behind with its old date.
    await services.calendar.deleteEntry(calendarEventId).catch(logError);
    throw error;
  }
}

/** A restore, or a kill during an export, leaves an entry in the calendar without its link. */
async function linkOrCreateEntry(services, id, calendarId, entry) {
  const entryIds = await services.calendar.listIdenticalEntryIds(calendarId, entry);
  const calendarEventId = await findUnlinkedEntryId(services.database, entryIds);
  return calendarEventId
    ? linkEntry(services, id, { calendarEventId, calendarId }, entry)
    : createEntry(services, id, calendarId, entry);
}

/** Returns whether the event was edited while its entry was being written. */
async function writeEntry(services, id) {
  const { database, calendar, settings } = services;
  const { event, entry } = (await loadEntry(database, id)) ?? {};
  if (!event) throw new Error(`event ${id} does not exist`);

  const calendarId = settings.get().exportCalendarId;
  if (event.calendarEventId) {
    const isSameCalendar = event.calendarId === calendarId;
    if (isSameCalendar && (await calendar.updateEntry(event.calendarEventId, entry))) {
      return linkEntry(services, id, event, entry);
    }
    // Until its replacement is linked, the event must not appear to be in the calendar.
    await database.transact((transaction) => markEntriesOutdated(transaction, { id }));
    if (!isSameCalendar) await calendar.deleteEntry(event.calendarEventId);
  }
  return linkOrCreateEntry(services, id, calendarId, entry);
}

/** In the queue, the second tap of a double tap finds the first one's entry and updates it. */
async function enqueueExport(services, id) {
  const isOutdated = await services.enqueueCalendarTask(() => writeEntry(services, id));
  if (isOutdated) await refreshEntries(services, [id]);
}

export async function exportEvent(services, id) {
  const readiness = await prepareExport(services);
  if (readiness !== "ready") return readiness;

  await enqueueExport(services, id);
  return "exported";
}

/** Exports each event, continuing after a failure. Call it once prepareExport returns "ready". */
export async function exportEvents(services, ids, { onProgress } = {}) {
  const failedIds = [];
  for (const [index, id] of ids.entries()) {
    try {
      await enqueueExport(services, id);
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
