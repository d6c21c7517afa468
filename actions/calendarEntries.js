import { listOutdatedEventIds, updateCalendarLink } from "../database/calendarLinks";
import { getChild } from "../database/children";
import { getEvent } from "../database/events";
import { NO_CALENDAR_LINK } from "../utils/eventChanges";
import { formatCalendarEntry } from "../utils/eventText";
import { logError } from "../utils/logError";

/** Returns the event with the entry that it should have, or null when it has been deleted. */
export async function loadEntry(database, id) {
  const event = await getEvent(database, id);
  if (!event) return null;
  const child = event.childId && (await getChild(database, event.childId));
  return { event, entry: formatCalendarEntry(event, child) };
}

/** Links the event to the entry just written. Returns whether an edit has already outdated it. */
export function linkEntry({ database }, id, { calendarEventId, calendarId }, writtenEntry) {
  return database.transact(async (transaction) => {
    const { entry } = await loadEntry(transaction, id);
    const isCalendarOutdated = JSON.stringify(entry) !== JSON.stringify(writtenEntry);
    await updateCalendarLink(transaction, id, { calendarEventId, calendarId, isCalendarOutdated });
    return isCalendarOutdated;
  });
}

/** Rewrites an outdated entry in place. One that was deleted outside the app is not recreated. */
async function refreshEntry(services, id) {
  const { database, calendar } = services;
  if ((await calendar.getPermission()) !== "granted") return;
  const { event, entry } = (await loadEntry(database, id)) ?? {};
  if (!event?.isCalendarOutdated) return;

  if (await calendar.updateEntry(event.calendarEventId, entry)) {
    await linkEntry(services, id, event, entry);
  } else {
    await database.transact((transaction) => updateCalendarLink(transaction, id, NO_CALENDAR_LINK));
  }
}

/** Never rejects: an event whose entry cannot be rewritten stays marked as out of date. */
export async function refreshEntries(services, eventIds) {
  for (const id of eventIds) {
    await services.enqueueCalendarTask(() => refreshEntry(services, id)).catch(logError);
  }
}

/** Refreshes every outdated entry. There can be hundreds, so callers need not wait. */
export async function refreshOutdatedEntries(services) {
  try {
    await refreshEntries(services, await listOutdatedEventIds(services.database));
  } catch (error) {
    logError(error);
  }
}

/**
 * Commits `deleteRows(transaction)`, which returns the entry ids of the events that it deleted,
 * then removes those entries on request. The queue keeps an export from running in between.
 */
export function deleteWithEntries(services, deleteRows, shouldRemoveEntries) {
  return services.enqueueCalendarTask(async () => {
    const entryIds = await services.database.transact(deleteRows);
    let failedEntryCount = 0;
    for (const entryId of shouldRemoveEntries ? entryIds : []) {
      try {
        await services.calendar.deleteEntry(entryId);
      } catch (error) {
        logError(error);
        failedEntryCount++;
      }
    }
    return { failedEntryCount };
  });
}
