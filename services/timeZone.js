import { getCalendars } from "expo-localization";

/** Returns the device's current IANA time zone. */
export function getTimeZone() {
  return getCalendars()[0].timeZone;
}
