import { listOutdatedEventIds, unlinkOutdatedEvents } from "../database/calendarLinks";
import { deleteRemovals, insertRemovals, listRemovals } from "../database/calendarRemovals";
import { logError } from "../utils/logError";
import { createEntryFinder } from "./calendarLookup";
import { relinkEntries, requestRelinks } from "./calendarRelinking";
import { refreshEntry } from "./calendarSync";

// The calendar follows the database. What cannot be written now stays recorded, and is retried.

/** Never rejects: an event whose entry cannot be written stays marked as out of date. */
export async function refreshEntries(services, eventIds) {
  const { calendar, enqueueCalendarTask } = services;
  if (eventIds.length === 0) return;
  if ((await calendar.getPermission().catch(logError)) !== "granted") return;

  const findEntry = createEntryFinder(calendar);
  for (const id of eventIds) {
    await enqueueCalendarTask(() => refreshEntry(services, id, findEntry)).catch(logError);
  }
}

async function removeRecordedEntries({ database, calendar }) {
  const references = await listRemovals(database);
  if (references.length === 0 || (await calendar.getPermission()) !== "granted") return;

  const findEntry = createEntryFinder(calendar);
  const removedIds = [];
  for (const reference of references) {
    try {
      const entry = await findEntry(reference);
      if (entry) await calendar.deleteEntry(entry.id);
      removedIds.push(reference.eventId);
    } catch (error) {
      logError(error);
    }
  }
  await database.transact((transaction) => deleteRemovals(transaction, removedIds));
}

/** Removes the entries of deleted events. Never rejects: a failed removal stays recorded. */
export function removePendingEntries(services) {
  return services.enqueueCalendarTask(() => removeRecordedEntries(services)).catch(logError);
}

/** Retries everything that is recorded. There can be hundreds, so callers need not wait. */
export async function refreshOutdatedEntries(services) {
  await removePendingEntries(services);
  await relinkEntries(services);
  const eventIds = await listOutdatedEventIds(services.database).catch(logError);
  await refreshEntries(services, eventIds ?? []);
}

/**
 * Commits `deleteRows(transaction)`, which returns the results of its deleteEventRows calls, then
 * removes those entries on request. `failedEntryCount` counts the ones left for a retry.
 */
export async function deleteWithEntries(services, deleteRows, shouldRemoveEntries) {
  const removals = await services.database.transact(async (transaction) => {
    const references = await deleteRows(transaction);
    const requestedRemovals = shouldRemoveEntries ? references : [];
    await insertRemovals(transaction, requestedRemovals);
    return requestedRemovals;
  });
  if (removals.length === 0) return { failedEntryCount: 0 };

  await removePendingEntries(services);
  const remainingRemovals = (await listRemovals(services.database).catch(logError)) ?? removals;
  const remainingIds = new Set(remainingRemovals.map(({ eventId }) => eventId));
  return { failedEntryCount: removals.filter(({ eventId }) => remainingIds.has(eventId)).length };
}

/** Links restored events to their entries, now or once permission is granted. Never rejects. */
export async function relinkRestoredEvents(services, { hasUnmarkedEntries = false } = {}) {
  const storeRequests = () =>
    services.database.transact((transaction) =>
      requestRelinks(transaction, { hasUnmarkedEntries })
    );
  await services.enqueueCalendarTask(storeRequests).catch(logError);
  await refreshOutdatedEntries(services);
}

/** Stops retrying, and leaves the calendar as it is. */
export function discardPendingEntries({ database, enqueueCalendarTask }) {
  async function discardRecords(transaction) {
    const removals = await listRemovals(transaction);
    await deleteRemovals(
      transaction,
      removals.map(({ eventId }) => eventId)
    );
    await unlinkOutdatedEvents(transaction);
  }
  return enqueueCalendarTask(() => database.transact(discardRecords));
}
