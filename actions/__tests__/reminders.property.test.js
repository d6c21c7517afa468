import { TextDecoder } from "node:util";

import * as fc from "fast-check";

import { deleteAllRecords, writeAllRecords } from "../../database/allData";
import { listAllEvents } from "../../database/events";
import { restartApp, setLocalTime, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createChild, createEvent, createEventInput } from "../../test/factories";
import { getModelDate, listExpectedReminders } from "../../test/reminderModel";
import { deleteChild, saveChild } from "../children";
import { deleteAllData } from "../deleteAllData";
import { deleteEvent, postponeEvent, saveEvent, setDeadlineSubmitted } from "../events";
import { syncReminders } from "../reminders";

setUpActionTests();

// sql.js decodes every string that it returns, and Expo's polyfill is much slower at that.
globalThis.TextDecoder = TextDecoder;

// Two days before daylight saving time begins in the United States.
const START_TIME = "2027-03-12T12:00";
const CHILDREN = [createChild({ name: "はな" }), createChild({ name: "そら" })];

function pickRecord(records, index) {
  return records[index % records.length];
}

function getFields(model, { title, labels, dayOffset, index, kind, remindEnabled }) {
  const childId = pickRecord([...model.children, { id: null }], index).id;
  return { title, labels, kind, remindEnabled, childId, date: getModelDate(dayOffset) };
}

// Each step acts on the app first and on the model second, so a rejected action changes neither.
const STEPS = {
  async addEvent({ services, model }, values) {
    const fields = getFields(model, values);
    const { event } = await saveEvent(services, createEventInput(fields));
    model.events.push({ ...fields, id: event.id, isSubmitted: false });
  },
  async editEvent({ services, model }, values, event) {
    if (!event) return;
    const fields = getFields(model, values);
    await saveEvent(services, createEventInput({ ...fields, id: event.id }));
    Object.assign(event, fields, { isSubmitted: event.isSubmitted && fields.kind === "deadline" });
  },
  async postponeEvent({ services, model }, { dayOffset }, event) {
    if (!event || model.events.some(({ kind }) => kind === "rainDate")) return;
    await postponeEvent(services, event.id, getModelDate(dayOffset));
    event.date = getModelDate(dayOffset);
  },
  async deleteEvent({ services, model }, values, event) {
    if (!event) return;
    await deleteEvent(services, event.id);
    model.events = model.events.filter((other) => other !== event);
  },
  async submitDeadline({ services }, { flag }, event) {
    if (event?.kind !== "deadline") return;
    await setDeadlineSubmitted(services, event.id, flag);
    event.isSubmitted = flag;
  },
  async renameChild({ services, model }, { index, flag }) {
    const child = pickRecord(model.children, index);
    if (!child) return;
    const name = flag ? "ゆい" : "れん";
    await saveChild(services, { ...child, name });
    child.name = name;
  },
  async deleteChild({ services, model }, { index, flag }) {
    const child = pickRecord(model.children, index);
    if (!child) return;
    await deleteChild(services, child.id, { shouldDeleteEvents: flag });
    model.children = model.children.filter((other) => other !== child);
    model.events = model.events
      .filter((event) => !(flag && event.childId === child.id))
      .map((event) => (event.childId === child.id ? { ...event, childId: null } : event));
  },
  async changeReminderTime({ services, model }, { reminderTime }) {
    await services.settings.update({ reminderTime });
    model.reminderTime = reminderTime;
  },
  async changeClock({ services, model }, { hourCount, flag }) {
    jest.setSystemTime(Date.now() + hourCount * 3_600_000);
    if (!flag) return;
    services.notifier.deliverDue();
    model.pending = model.pending.filter((reminder) => reminder.fireAt > new Date());
  },
  // Jest cannot change the zone. To the app, a new zone shifts every pending reminder's local time.
  async changeTimeZone({ services, model }) {
    const { store } = services.notifier;
    const shiftFireTime = (reminder) => ({ ...reminder, fireAt: reminder.fireAt + 9 * 3_600_000 });
    store.update({ pending: store.get().pending.map(shiftFireTime) });
    model.pending = [];
  },
  async changePermission({ services, model }, { index }) {
    model.isGranted = index % 3 > 0;
    services.notifier.setPermission(model.isGranted ? "granted" : "denied");
  },
  async restart(world) {
    world.services = await restartApp(world.services);
  },
  async deleteAll({ services, model }) {
    await deleteAllData(services);
    Object.assign(model, { children: [], events: [], pending: [], reminderTime: "19:00" });
  }
};

const stepArbitrary = fc.record({
  name: fc.constantFrom("addEvent", "addEvent", "addEvent", "changeClock", ...Object.keys(STEPS)),
  failure: fc.constantFrom(null, null, null, null, "schedule", "pending", "transaction"),
  values: fc.record({
    index: fc.nat(11),
    flag: fc.boolean(),
    title: fc.constantFrom("遠足", "身体測定", "参観日"),
    labels: fc.subarray(["水筒", "お弁当", "帽子"]),
    dayOffset: fc.constantFrom(-1, 0, 1, 1, 1, 2, 2, 3, 90),
    kind: fc.constantFrom("event", "deadline", "deadline", "rainDate"),
    remindEnabled: fc.constantFrom(true, true, true, false),
    reminderTime: fc.constantFrom("00:00", "06:30", "19:00", "23:55"),
    hourCount: fc.constantFrom(-30, -3, 1, 7, 8, 12, 24)
  })
});

/** Reuses the running app, because creating a database costs as much as a whole sequence. */
async function resetWorld(world, eventCount) {
  const { database, notifier, settings } = world.services;
  setLocalTime(START_TIME);
  const children = CHILDREN.map((child) => ({ ...child }));
  const events = Array.from({ length: eventCount }, (_, index) => {
    const childId = pickRecord([...children, { id: null }], index).id;
    return { ...createEvent({ date: getModelDate(Math.ceil(index / 2)), childId }), labels: [] };
  });
  world.model = { children, events, reminderTime: "19:00", isGranted: true, pending: [] };

  notifier.setPermission("granted");
  await notifier.cancelAll();
  await database.transact(
    async (transaction) => {
      await deleteAllRecords(transaction);
      await writeAllRecords(transaction, { children, scans: [], events });
    },
    { shouldNotify: false }
  );
  await settings.reset();
}

async function runStep(world, { name, failure, values }) {
  const { database, notifier } = world.services;
  const [target, method] = failure === "transaction" ? [database, "transact"] : [notifier, failure];
  const injectedError = new Error("injected");
  const original = target[method];
  if (failure) target[method] = () => Promise.reject(injectedError);

  try {
    await STEPS[name](world, values, pickRecord(world.model.events, values.index));
  } catch (error) {
    if (failure !== "transaction" || error !== injectedError) throw error;
  }
  if (!failure) return;
  await syncReminders(world.services);
  target[method] = original;
}

async function checkReminders({ services, model }) {
  await syncReminders(services);
  model.pending = listExpectedReminders(model);

  const describeAll = (reminders) =>
    reminders.map(({ fireAt, title, body }) => `${fireAt.getTime()} ${title} ${body}`).sort();
  expect(describeAll(await services.notifier.pending())).toEqual(describeAll(model.pending));
  expect(services.reminderStatus.get().hasFailed).toBe(false);
}

async function checkNotificationIds({ services, model }) {
  const events = await listAllEvents(services.database);
  const actualIds = events.filter((event) => event.notificationId).map((event) => event.id);
  expect(actualIds.sort()).toEqual(model.pending.flatMap(({ eventIds }) => eventIds).sort());
}

test("pending reminders match the model after each step of 1,000 random sequences", async () => {
  const world = { services: await startTestApp() };
  const property = fc.asyncProperty(
    // One sequence in 40 starts with more reminders than the limit of 60.
    fc.constantFrom(...Array(39).fill(2), 70),
    fc.array(stepArbitrary, { minLength: 2, maxLength: 7 }),
    async (eventCount, steps) => {
      await resetWorld(world, eventCount);
      await checkReminders(world);
      for (const step of steps) {
        await runStep(world, step);
        await checkReminders(world);
      }
      await checkNotificationIds(world);
    }
  );

  await fc.assert(property, { seed: 20270312, numRuns: 1000, unbiased: true });
});
