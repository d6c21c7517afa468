import { addToBatch } from "../actions/batch";
import { syncReminders } from "../actions/reminders";
import { startApp } from "../actions/startApp";
import { writeAllRecords } from "../database/allData";
import { listAllEvents } from "../database/events";
import { listBatchScans } from "../database/scans";
import { toDateString, toTimeString } from "../utils/dates";
import { createTestServices } from "./createTestServices";

// More than the background work of any test takes; every fake resolves within microtasks.
export function waitForBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Sets the clock to a local time such as "2027-05-10T12:00". */
export function setLocalTime(dateTime) {
  jest.setSystemTime(new Date(dateTime));
}

/** Fixes the clock at noon on 2027-05-10, and silences the errors that actions log. */
export function setUpActionTests() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });
    setLocalTime("2027-05-10T12:00");
    jest.spyOn(console, "warn").mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export function insertRecords(database, records) {
  return database.transact((transaction) => writeAllRecords(transaction, records));
}

/** Starts the app again on the same fakes, and so on the same stored data. */
export async function restartApp(services) {
  const restartedServices = await startApp(services);
  await waitForBackgroundWork();
  return restartedServices;
}

/** Starts the app on new fakes, with `records` stored and the family calendar chosen. */
export async function startTestApp(records = {}) {
  const services = await restartApp(await createTestServices());
  await services.settings.update({ exportCalendarId: "family" });
  await insertRecords(services.database, records);
  await syncReminders(services);
  return services;
}

export async function addDraft(services, { childId = null, sourceUris = ["sheet"] } = {}) {
  const inputs = sourceUris.map((uri) => ({ kind: "image", uri }));
  await addToBatch(services, inputs, { chosenChildId: childId });
  return (await listBatchScans(services.database)).at(-1);
}

/** Returns each stored event as "date title". */
export async function describeEvents({ database }) {
  return (await listAllEvents(database)).map((event) => `${event.date} ${event.title}`);
}

/** Returns each pending reminder as "date time title", once background work has finished. */
export async function describeReminders({ notifier }) {
  await waitForBackgroundWork();
  return (await notifier.pending())
    .map(({ fireAt, title }) => `${toDateString(fireAt)} ${toTimeString(fireAt)} ${title}`)
    .sort();
}

/** Returns each calendar entry as "date title", once background work has finished. */
export async function describeEntries({ calendar }) {
  await waitForBackgroundWork();
  return calendar.getEntries().map((entry) => `${entry.date} ${entry.title}`);
}
