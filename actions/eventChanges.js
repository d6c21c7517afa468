import { listEventsByIds } from "../database/events";
import { deleteEventsByIds, writeEvents } from "../database/eventWrites";
import { findObsoleteRainDates } from "../database/rainDates";
import { applyEventChanges, canMergeEvents } from "../utils/eventChanges";
import { logError } from "../utils/logError";
import { inheritFromReplacedEvents } from "../utils/postponement";
import { refreshEntries } from "./calendarEntries";

export function createChangeContext({ createId, settings }) {
  const { shouldExportNewEvents, exportCalendarId } = settings.get();
  return {
    createId,
    timestamp: new Date().toISOString(),
    autoExportCalendarId: shouldExportNewEvents ? exportCalendarId : null
  };
}

/**
 * Writes `savedEvent` with `fields`. It replaces the events `replacedIds` and the rain dates that a
 * new date surely makes obsolete, unless their notes do not fit in one. Resolves with
 * { event, isMerged, entryReferences }; the last are the replaced events' entries, to be removed.
 */
export async function writeEventChanges(
  transaction,
  savedEvent,
  fields,
  context,
  replacedIds = []
) {
  const editedEvent = { ...savedEvent, ...fields };
  const { sureRainDates } = await findObsoleteRainDates(transaction, savedEvent, editedEvent);
  const ids = [...sureRainDates.map(({ id }) => id), ...replacedIds];
  const otherEvents = ids.length > 0 ? await listEventsByIds(transaction, ids) : [];
  const sameDayEvents = otherEvents.filter(({ date }) => date === editedEvent.date);
  const replacedEvents = canMergeEvents([editedEvent, ...sameDayEvents]) ? otherEvents : [];

  const changes = inheritFromReplacedEvents(savedEvent, fields, replacedEvents);
  const event = applyEventChanges(savedEvent, changes, context);
  await writeEvents(transaction, [event]);
  const entryReferences = await deleteEventsByIds(
    transaction,
    replacedEvents.map(({ id }) => id)
  );
  return { event, isMerged: replacedEvents.length > 0, entryReferences };
}

/**
 * Writes the calendar entries of `events`, and resolves with { events } as they then are. They are
 * committed already, so it never rejects.
 */
export async function finishEventChanges(services, events) {
  const outdatedIds = events.filter((event) => event.isCalendarOutdated).map((event) => event.id);
  if (outdatedIds.length === 0) return { events };

  await refreshEntries(services, outdatedIds);
  const refreshedEvents = await listEventsByIds(services.database, outdatedIds).catch(logError);
  const findRefreshed = (event) => refreshedEvents?.find(({ id }) => id === event.id) ?? event;
  return { events: events.map(findRefreshed) };
}
