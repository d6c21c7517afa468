import { listEventsByIds } from "../database/events";
import { logError } from "../utils/logError";
import { hasMissedReminder } from "../utils/reminderPlan";
import { refreshEntries } from "./calendarEntries";

export function createChangeContext({ createId, settings }) {
  const { shouldExportNewEvents, exportCalendarId } = settings.get();
  return {
    createId,
    timestamp: new Date().toISOString(),
    autoExportCalendarId: shouldExportNewEvents ? exportCalendarId : null
  };
}

async function refreshEvents(services, events) {
  const outdatedIds = events.filter((event) => event.isCalendarOutdated).map((event) => event.id);
  if (outdatedIds.length === 0) return events;

  await refreshEntries(services, outdatedIds);
  const refreshedEvents = await listEventsByIds(services.database, outdatedIds).catch(logError);
  return events.map((event) => refreshedEvents?.find(({ id }) => id === event.id) ?? event);
}

/** Updates the calendar entries of `events`, which are committed already, so it never rejects. */
export async function finishEventChanges(services, events) {
  return {
    events: await refreshEvents(services, events),
    hasMissedReminder: hasMissedReminder(events, services.settings.get().reminderTime, new Date())
  };
}
