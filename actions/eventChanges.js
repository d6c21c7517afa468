import { listEventsByIds } from "../database/events";
import { logError } from "../utils/logError";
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
