import { addHours } from "date-fns/addHours";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { formatInTimeZone, fromZonedTime } from "date-fns-tz";
import { Platform } from "react-native";

import { addDaysToDate } from "../utils/dates";
import { getTimeZone } from "./timeZone";

function countMillisecondsBetween(startDateTime, endDateTime) {
  return Date.parse(`${endDateTime}Z`) - Date.parse(`${startDateTime}Z`);
}

/** A time that a daylight-saving change skips moves forward by the change, as in a calendar app. */
function getInstant(date, time, timeZone) {
  const dateTime = `${date}T${time}`;
  const instant = fromZonedTime(dateTime, timeZone);
  const shownDateTime = formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm:ss");
  return addMilliseconds(instant, Math.max(0, countMillisecondsBetween(shownDateTime, dateTime)));
}

function getAllDaySchedule(date) {
  // Android reads an all-day event in UTC, so local midnight in Japan would show the day before.
  if (Platform.OS === "android") {
    return {
      allDay: true,
      startDate: getInstant(date, "00:00", "UTC"),
      endDate: getInstant(addDaysToDate(date, 1), "00:00", "UTC"),
      timeZone: "UTC",
      endTimeZone: "UTC"
    };
  }
  // iOS takes the local days that contain the two instants.
  return {
    allDay: true,
    startDate: getInstant(date, "00:00", getTimeZone()),
    endDate: getInstant(date, "23:59:59", getTimeZone())
  };
}

function getEndInstant(date, startTime, endTime, timeZone) {
  const startDate = getInstant(date, startTime, timeZone);
  if (!endTime) return addHours(startDate, 1);
  const endDate = getInstant(date, endTime, timeZone);
  if (endDate > startDate) return endDate;
  // A skipped start time has moved past the end, so the entry keeps its duration.
  const duration = countMillisecondsBetween(`${date}T${startTime}`, `${date}T${endTime}`);
  return addMilliseconds(startDate, duration);
}

function getTimedSchedule(date, startTime, endTime) {
  const timeZone = getTimeZone();
  return {
    allDay: false,
    startDate: getInstant(date, startTime, timeZone),
    endDate: getEndInstant(date, startTime, endTime, timeZone),
    timeZone,
    ...(Platform.OS === "android" && { endTimeZone: timeZone })
  };
}

/** Converts an entry to expo-calendar's event fields. */
export function toEventDetails({ title, notes, date, startTime, endTime }) {
  const schedule = startTime ? getTimedSchedule(date, startTime, endTime) : getAllDaySchedule(date);
  return { title, notes, ...schedule };
}

/** Converts an expo-calendar event to an entry, with its `id` and `calendarId`. */
export function toEntry({ id, calendarId, title, notes, allDay, startDate, endDate }) {
  const timeZone = allDay && Platform.OS === "android" ? "UTC" : getTimeZone();
  const formatTimeOfDay = (instant) =>
    allDay ? null : formatInTimeZone(new Date(instant), timeZone, "HH:mm");
  return {
    id,
    calendarId,
    title: title ?? "",
    notes: notes ?? "",
    date: formatInTimeZone(new Date(startDate), timeZone, "yyyy-MM-dd"),
    startTime: formatTimeOfDay(startDate),
    endTime: formatTimeOfDay(endDate)
  };
}
