import { listChildren } from "../../database/children";
import { listAllEvents } from "../../database/events";
import { toDateString, toTimeString } from "../../utils/dates";
import { runUntilIdle } from "./app";

export function listStoredChildren(device) {
  return listChildren(device.storedData);
}

export function listStoredEvents(device) {
  return listAllEvents(device.storedData);
}

/** Returns each pending reminder as "date time title". */
export async function listReminders({ notifier }) {
  return (await notifier.pending())
    .map(({ fireAt, title }) => `${toDateString(fireAt)} ${toTimeString(fireAt)} ${title}`)
    .sort();
}

/** Returns each calendar entry as "calendarId date title". */
export function listEntries({ calendar }) {
  return calendar.getEntries().map((entry) => `${entry.calendarId} ${entry.date} ${entry.title}`);
}

/** Makes the next transaction fail, as on a full disk. */
export function failNextWrite({ connection }) {
  jest.spyOn(connection, "execAsync").mockRejectedValueOnce(new Error("injected write failure"));
}

/** Holds `object[methodName]` at its next call. The returned function lets that call proceed. */
export function holdNextCall(object, methodName) {
  const method = object[methodName];
  let releaseCall;
  const release = new Promise((resolve) => (releaseCall = resolve));
  jest.spyOn(object, methodName).mockImplementationOnce(async (...parameters) => {
    await release;
    return method(...parameters);
  });
  return () => runUntilIdle(releaseCall);
}
