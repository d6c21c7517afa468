// Stands in for expo-calendar's two native modules, as their Swift and Kotlin sources behave.
// Import it before expo-calendar, whose JavaScript stays real.
import "./developmentBuild";

import { Platform } from "react-native";

const eventsById = new Map();

export const nativeCalendar = {
  calendars: [],
  getPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findEvent: jest.fn(),
  createEvent: jest.fn(),
  updateEvent: jest.fn(),
  countEvents: () => eventsById.size
};

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

class NativeEvent {
  async update(details) {
    nativeCalendar.updateEvent(details);
    Object.assign(eventsById.get(this.id), details);
  }

  async delete() {
    eventsById.delete(this.id);
  }
}

function toNativeEvent(fields) {
  return Object.assign(new NativeEvent(), fields);
}

class NativeCalendar {
  async createEvent(details) {
    nativeCalendar.createEvent(this.id, details);
    const id = String(nativeCalendar.createEvent.mock.calls.length);
    eventsById.set(id, { ...details, id, calendarId: this.id });
    return toNativeEvent(eventsById.get(id));
  }

  async listEvents(startDate, endDate) {
    return [...eventsById.values()]
      .filter((event) => event.calendarId === this.id)
      .filter((event) => event.startDate < endDate && event.endDate > startDate)
      .map(toNativeEvent);
  }
}

function listCalendars() {
  return nativeCalendar.calendars.map((fields) => Object.assign(new NativeCalendar(), fields));
}

globalThis.expo.modules.CalendarNext = {
  ExpoCalendar: NativeCalendar,
  ExpoCalendarEvent: NativeEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: nativeCalendar.getPermissions,
  requestCalendarPermissions: nativeCalendar.requestPermissions,
  async getCalendars(entityType) {
    // Without an entity type, iOS also demands the Reminders permission.
    if (entityType !== "event") throw createCodedError("ERR_MISSION_PERMISSIONS");
    return listCalendars();
  },
  async getCalendarById(calendarId) {
    const calendar = listCalendars().find(({ id }) => id === calendarId);
    if (!calendar) throw createCodedError("ERR_CALENDAR_ID_NOT_FOUND");
    return calendar;
  },
  async getEventById(id) {
    // iOS expects an eventIdentifier here, which the module never reveals.
    if (Platform.OS === "ios") throw createCodedError("ERR_EVENT_NOT_FOUND");
    const fields = nativeCalendar.findEvent(id);
    return fields ? toNativeEvent(fields) : null;
  }
};

globalThis.expo.modules.ExpoCalendar = {
  async getEventByIdAsync(id) {
    const fields = nativeCalendar.findEvent(id);
    if (!fields) throw createCodedError("ERR_EVENT_NOT_FOUND");
    return fields;
  }
};

export function resetNativeCalendar() {
  eventsById.clear();
  nativeCalendar.calendars = [
    {
      id: "family",
      title: "家族",
      color: "#E8A33D",
      allowsModifications: true,
      source: { name: "iCloud", type: "caldav" }
    }
  ];
  nativeCalendar.getPermissions.mockResolvedValue({ status: "granted" });
  nativeCalendar.requestPermissions.mockResolvedValue({ status: "granted" });
  nativeCalendar.findEvent.mockReset().mockImplementation((id) => eventsById.get(id));
  nativeCalendar.createEvent.mockReset();
  nativeCalendar.updateEvent.mockReset();
}
