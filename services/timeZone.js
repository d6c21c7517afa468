import { getCalendars } from "expo-localization";

/** Returns the device's current IANA time zone. Only a browser can report none. */
export function getTimeZone() {
  return getCalendars()[0].timeZone ?? "Asia/Tokyo";
}
