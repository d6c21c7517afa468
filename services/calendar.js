import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";
import {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  SourceType
} from "expo-calendar";
import { getEventAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { toEntry, toEventDetails } from "./calendarEventDetails";
import { toPermission } from "./permission";

function findAndroidEvent(entryId) {
  return ExpoCalendarEvent.get(entryId).catch((error) => {
    // The native side returns null for a deleted event, and get() fails to set its prototype.
    if (error instanceof TypeError) return null;
    throw error;
  });
}

/** The extra days cover all-day events, which the two platforms place in different time zones. */
async function listEventsAround(calendarId, { startDate, endDate }) {
  const eventCalendar = await ExpoCalendar.get(calendarId);
  return eventCalendar.listEvents(subDays(startDate, 1), addDays(endDate, 1));
}

/**
 * On iOS an event's id is its calendarItemIdentifier, but ExpoCalendarEvent.get looks up an
 * eventIdentifier, and a false "not found" would duplicate the entry. The legacy lookup uses the
 * right one. Its update is avoided, because it erases alerts and a location added by the family.
 */
async function findIosEvent(entryId) {
  const summary = await getEventAsync(entryId).catch((error) => {
    if (error.code === "ERR_EVENT_NOT_FOUND") return null;
    throw error;
  });
  if (summary === null) return null;

  const { calendarId } = summary;
  const events = await listEventsAround(calendarId, summary);
  const event = events.find(({ id }) => id === entryId);
  if (!event) throw new Error(`entryId ${entryId} is not listed in calendarId ${calendarId}`);
  return event;
}

const findEvent = Platform.OS === "ios" ? findIosEvent : findAndroidEvent;

/** Android lists no events of a calendar that is hidden or not synced. iOS has neither field. */
function isWritable({ allowsModifications, isSynced, isVisible }) {
  return allowsModifications && isSynced !== false && isVisible !== false;
}

function describeCalendar({ id, title, color, source }) {
  const isLocal = !source || source.isLocalAccount === true || source.type === SourceType.LOCAL;
  // A local account's name is a system string such as "Default".
  return { id, title, accountName: isLocal ? "この端末" : source.name, color, isLocal };
}

export const calendar = {
  getPermission: async () => toPermission(await getCalendarPermissions()),
  requestPermission: async () => (await requestCalendarPermissions()).status,
  async listWritableCalendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    return calendars.filter(isWritable).map(describeCalendar);
  },
  async getEntry(entryId) {
    const event = await findEvent(entryId);
    return event && toEntry(event);
  },
  /** Leaves out recurring events, which the app never creates. */
  async listEntries(calendarId, year) {
    const range = { startDate: new Date(year, 0), endDate: new Date(year + 1, 0) };
    const events = await listEventsAround(calendarId, range);
    const entries = events.filter((event) => !event.recurrenceRule).map(toEntry);
    return entries.filter((entry) => entry.date.startsWith(String(year)));
  },
  async createEntry(calendarId, entry) {
    const targetCalendar = await ExpoCalendar.get(calendarId);
    const event = await targetCalendar.createEvent(toEventDetails(entry));
    return event.id;
  },
  async updateEntry(entryId, entry) {
    const event = await findEvent(entryId);
    if (event === null) return false;
    const details = toEventDetails(entry);
    // The iOS module sets the dates before allDay, and an all-day event keeps no time of day.
    if (Platform.OS === "ios" && event.allDay && !details.allDay) {
      await event.update({ allDay: false });
    }
    await event.update(details);
    return true;
  },
  async updateEntryNotes(entryId, notes) {
    const event = await findEvent(entryId);
    await event?.update({ notes });
  },
  async deleteEntry(entryId) {
    const event = await findEvent(entryId);
    await event?.delete();
  }
};
