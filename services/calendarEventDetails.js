import { addHours } from "date-fns/addHours";
import { fromZonedTime } from "date-fns-tz";
import { Platform } from "react-native";

import { addDaysToDate } from "../utils/dates";
import { getTimeZone } from "./timeZone";

function getInstant(date, time, timeZone) {
  return fromZonedTime(`${date}T${time}`, timeZone);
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

function getTimedSchedule(date, startTime, endTime) {
  const timeZone = getTimeZone();
  const startDate = getInstant(date, startTime, timeZone);
  return {
    allDay: false,
    startDate,
    endDate: endTime ? getInstant(date, endTime, timeZone) : addHours(startDate, 1),
    timeZone,
    ...(Platform.OS === "android" && { endTimeZone: timeZone })
  };
}

/** Converts an entry to expo-calendar's event fields. */
export function toEventDetails({ title, notes, date, startTime, endTime }) {
  const schedule = startTime ? getTimedSchedule(date, startTime, endTime) : getAllDaySchedule(date);
  return { title, notes, ...schedule };
}
