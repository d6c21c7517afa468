import { addHours } from "date-fns/addHours";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { isEqual } from "date-fns/isEqual";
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

/** Tells whether the calendar's `event` is a single event with the text and times of `details`. */
export function hasSameDetails(event, details) {
  return (
    !event.recurrenceRule &&
    event.title === details.title &&
    (event.notes ?? "") === details.notes &&
    event.allDay === details.allDay &&
    isEqual(event.startDate, details.startDate) &&
    // An all-day event may be reported as ending at 23:59:59 or at the next midnight.
    Math.abs(differenceInSeconds(event.endDate, details.endDate)) <= 1
  );
}

/** Converts an entry to expo-calendar's event fields. */
export function toEventDetails({ title, notes, date, startTime, endTime }) {
  const schedule = startTime ? getTimedSchedule(date, startTime, endTime) : getAllDaySchedule(date);
  return { title, notes, ...schedule };
}
