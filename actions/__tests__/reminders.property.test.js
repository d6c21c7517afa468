import { TextDecoder } from "node:util";

import * as fc from "fast-check";

import { deleteAllRecords, readAllRecords, writeAllRecords } from "../../database/allData";
import {
  setLocalTime,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { createChild, createEvent } from "../../test/factories";
import { getExpectedState, getModelDate, hasSameText } from "../../test/reminderModel";
import { pickRecord, STEPS, valuesArbitrary } from "../../test/reminderSteps";
import { syncReminders } from "../reminders";

setUpActionTests();

// sql.js decodes every string that it returns, and Expo's polyfill is much slower at that.
globalThis.TextDecoder = TextDecoder;

const CHILDREN = [createChild({ name: "はな" }), createChild({ name: "そら" })];
const FREQUENT_STEP_NAMES = ["addEvent", "changeClock", "changeEveningTime", "togglePacked"];

const startArbitrary = fc.record({
  // Before daylight saving time in the United States, a Monday holiday, and Golden Week.
  time: fc.constantFrom("2027-03-12T12:00", "2027-03-21T18:00", "2027-05-02T18:00"),
  // One sequence in 20 starts with more events than the limit of 60 reminders.
  eventCount: fc.constantFrom(...Array(19).fill(2), 80),
  weekdays: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4, 5, 6])),
  morningReminderTime: fc.constantFrom(null, "07:00")
});

const stepArbitrary = fc.record({
  name: fc.constantFrom(...FREQUENT_STEP_NAMES, ...FREQUENT_STEP_NAMES, ...Object.keys(STEPS)),
  failure: fc.constantFrom(...Array(6).fill(null), "schedule", "pending", "transaction"),
  values: valuesArbitrary
});

function createStartRecords({ eventCount, weekdays }) {
  const events = Array.from({ length: eventCount }, (_, index) =>
    createEvent({
      date: getModelDate(Math.ceil(index / 2)),
      childId: pickRecord([...CHILDREN, { id: null }], index).id,
      labels: ["水筒"]
    })
  );
  const weeklyItems = [{ id: "weekly", childId: CHILDREN[0].id, label: "帽子", weekdays }];
  return { children: CHILDREN, events, weeklyItems };
}

/** Reuses the running app, because creating a database costs as much as a whole sequence. */
async function resetContext(context, start) {
  const { database, notifier, settings } = context.services;
  setLocalTime(start.time);
  context.model = { isGranted: true, pending: [], delivered: [] };

  await settings.reset();
  await settings.update({ morningReminderTime: start.morningReminderTime });
  await waitForBackgroundWork();
  notifier.setPermission("granted");
  await notifier.cancelAll();
  await database.transact(async (transaction) => {
    await deleteAllRecords(transaction);
    await writeAllRecords(transaction, createStartRecords(start));
  });
}

async function readStoredData({ database, settings }) {
  await waitForBackgroundWork();
  return { ...(await readAllRecords(database)), ...settings.get() };
}

/** A reminder that has to be scheduled again is lost while scheduling fails. */
async function dropChangedReminders({ services, model }) {
  const { pending } = getExpectedState(model, await readStoredData(services));
  model.pending = model.pending.filter((old) =>
    pending.some((other) => hasSameText(old, other) && Number(old.fireAt) === Number(other.fireAt))
  );
}

async function runStep(context, { name, failure, values }, storedData) {
  if (!failure) return STEPS[name](context, values, storedData);

  const { database, notifier } = context.services;
  const [target, method] = failure === "transaction" ? [database, "transact"] : [notifier, failure];
  const injectedError = new Error("injected");
  const original = target[method];
  target[method] = () => Promise.reject(injectedError);
  try {
    await STEPS[name](context, values, storedData);
  } catch (error) {
    if (failure !== "transaction" || error !== injectedError) throw error;
  }
  await syncReminders(context.services);
  if (failure === "schedule") await dropChangedReminders(context);

  target[method] = original;
  return syncReminders(context.services);
}

/** Returns the stored data that it checked against. */
async function checkReminders({ services, model }) {
  const storedData = await readStoredData(services);
  Object.assign(model, getExpectedState(model, storedData));

  const describeAll = (reminders) =>
    reminders.map(({ fireAt, title, body }) => `${fireAt.toISOString()} ${title} ${body}`).sort();
  const pending = await services.notifier.pending();
  expect(describeAll(pending)).toEqual(describeAll(model.pending));
  expect(pending.length).toBeLessThanOrEqual(60);

  const { hasFailed, upcomingReminders } = services.reminderStatus.get();
  expect(hasFailed).toBe(false);
  expect(describeAll(upcomingReminders)).toEqual(
    describeAll(pending.filter(({ fireAt }) => fireAt > new Date()))
  );

  const notifiedIds = storedData.events.filter((event) => event.notificationId).map(({ id }) => id);
  const expectedIds = model.pending.flatMap(({ eveningEventIds = [] }) => eveningEventIds);
  expect(notifiedIds.sort()).toEqual(expectedIds.sort());
  return storedData;
}

test("pending reminders match the model after each step of 300 random sequences", async () => {
  const context = { services: await startTestApp() };
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 10 });
  const property = fc.asyncProperty(startArbitrary, stepsArbitrary, async (start, steps) => {
    await resetContext(context, start);
    let storedData = await checkReminders(context);
    for (const step of steps) {
      await runStep(context, step, storedData);
      storedData = await checkReminders(context);
    }
  });

  await fc.assert(property, { seed: 20270312, numRuns: 300, unbiased: true });
});
