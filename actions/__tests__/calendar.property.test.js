import * as fc from "fast-check";

import { listChildren } from "../../database/children";
import { listAllEvents } from "../../database/events";
import { setUpActionTests, startTestApp, waitForBackgroundWork } from "../../test/coreHelpers";
import { createChild, createEvent, createEventInput } from "../../test/factories";
import { addDaysToDate } from "../../utils/dates";
import { createBackup } from "../backup/createBackup";
import { pickBackup } from "../backup/pickBackup";
import { restoreBackup } from "../backup/restoreBackup";
import { exportEvents, prepareExport } from "../calendar";
import { refreshOutdatedEntries } from "../calendarEntries";
import { saveChild } from "../children";
import { deleteEvents, postponeEvent, saveEvent } from "../events";

setUpActionTests();

const CALENDAR_METHODS = ["getEntry", "listEntries", "createEntry", "updateEntry", "deleteEntry"];
const child = createChild({ id: "hana" });
const INITIAL_EVENTS = [
  createEvent({ childId: child.id }),
  createEvent({ childId: child.id, date: "2027-05-19", kind: "rainDate" }),
  createEvent({ title: "プール" })
];

/**
 * Each step takes the run's state, one stored event and its random values. `exportedIds` holds the
 * events that must end with an entry, and `keptIds` the deleted ones whose entry may remain.
 */
const STEPS = {
  async addEvent({ services, exportedIds }, _, { fields }) {
    const { event } = await saveEvent(services, createEventInput(fields));
    if (services.settings.get().shouldExportNewEvents) exportedIds.add(event.id);
  },
  editEvent: ({ services }, event, { fields }) => saveEvent(services, { ...event, ...fields }),
  postponeEvent: ({ services }, event) =>
    postponeEvent(services, event.id, addDaysToDate(event.date, 7)),
  async deleteEvent({ services, keptIds }, event, { flag: shouldRemoveEntries }) {
    // An event that awaits relinking is not known to be exported, so the parent is not asked.
    if (!shouldRemoveEntries || !event.calendarId) keptIds.add(event.id);
    await deleteEvents(services, [event.id], { shouldRemoveEntries });
  },
  renameChild: ({ services }, _, { flag }) =>
    saveChild(services, { ...child, name: flag ? "そら" : "はな" }),
  async exportAll({ services, exportedIds }, _, { flag: shouldMove }) {
    if ((await prepareExport(services)) !== "ready") return;
    const ids = (await listAllEvents(services.database)).map(({ id }) => id);
    ids.forEach((id) => exportedIds.add(id));
    await exportEvents(services, ids, { shouldMove });
  },
  changeCalendar: ({ services }, _, { flag }) =>
    services.settings.update({ exportCalendarId: flag ? "family" : "local" }),
  changeAutoExport: ({ services }, _, { flag }) =>
    services.settings.update({ shouldExportNewEvents: flag }),
  async backUp({ services }) {
    await createBackup(services);
    services.backupFiles.setPickedBytes(services.backupFiles.getSharedFiles().at(-1).bytes);
  },
  async restore({ services, exportedIds, keptIds }, _, { flag: shouldRemoveEntries }) {
    (await listAllEvents(services.database)).forEach(({ id }) => keptIds.add(id));
    exportedIds.clear();
    await restoreBackup(services, await pickBackup(services), { shouldRemoveEntries });
  },
  addForeignCopy({ services: { calendar }, foreignEntries }, _, { index }) {
    const entries = calendar.getEntries();
    if (entries.length === 0) return;
    const { id, notes, ...fields } = entries[index % entries.length];
    const copy = { ...fields, notes: notes.replace(/\s*\[あしたく.*/, ""), isForeign: true };
    foreignEntries.push(copy);
    calendar.store.update({
      entries: [...entries, { ...copy, id: `${id}-${foreignEntries.length}` }]
    });
  },
  /** As on another phone, each stored id now names a different entry. */
  rotateEntryIds({ services: { calendar } }) {
    const entries = calendar.getEntries();
    const takePreviousId = (entry, index) => ({ ...entry, id: entries.at(index - 1).id });
    calendar.store.update({ entries: entries.map(takePreviousId) });
  },
  changePermission: ({ services }, _, { flag }) =>
    services.calendar.setPermission(flag ? "granted" : "denied"),
  /** The next call of one method fails, before or after it has taken effect. */
  injectFailure({ services: { calendar }, realCalendar }, _, { index, flag: hasEffect }) {
    const name = CALENDAR_METHODS[index % CALENDAR_METHODS.length];
    calendar[name] = async (...parameters) => {
      calendar[name] = realCalendar[name];
      if (hasEffect) await realCalendar[name](...parameters);
      throw new Error(`injected ${name} failure`);
    };
  },
  returnToForeground: ({ services }) => refreshOutdatedEntries(services)
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "exportAll", "editEvent", "injectFailure"),
  index: fc.nat(59),
  flag: fc.boolean(),
  fields: fc.record({
    title: fc.constantFrom("遠足", "プール"),
    date: fc.constantFrom("2027-05-12", "2027-05-19", "2027-05-26", "2028-01-11"),
    kind: fc.constantFrom("event", "rainDate"),
    childId: fc.constantFrom(child.id, null)
  })
});

async function runSteps(steps) {
  const services = await startTestApp({ children: [child], events: INITIAL_EVENTS });
  const realCalendar = { ...services.calendar };
  const state = {
    services,
    realCalendar,
    exportedIds: new Set(),
    keptIds: new Set(),
    foreignEntries: []
  };
  await STEPS.backUp(state);

  for (const step of steps) {
    const events = await listAllEvents(services.database);
    if (events.length === 0) break;
    await STEPS[step.name](state, events[step.index % events.length], step);
    await waitForBackgroundWork();
  }

  Object.assign(services.calendar, realCalendar);
  services.calendar.setPermission("granted");
  await refreshOutdatedEntries(services);
  return state;
}

function hasMarkOf(entry, eventId) {
  return entry.notes.endsWith(`[あしたく ${eventId.slice(-12)}]`);
}

function describeExpectedEntry({ calendarId, date, title, kind, childId }, childName) {
  const prefix = childId ? `${childName}：` : "";
  return { calendarId, date, title: `${prefix}${title}${kind === "rainDate" ? "（予備日）" : ""}` };
}

async function expectConsistentCalendar({ services, exportedIds, keptIds, foreignEntries }) {
  const entries = services.calendar.getEntries();
  const events = await listAllEvents(services.database);
  const [{ name }] = await listChildren(services.database);

  expect(entries.filter((entry) => entry.isForeign)).toMatchObject(foreignEntries);
  for (const event of events) {
    const isExported = exportedIds.has(event.id) || event.calendarId !== null;
    expect(entries.filter((entry) => hasMarkOf(entry, event.id))).toMatchObject(
      isExported ? [describeExpectedEntry(event, name)] : []
    );
  }
  const allowedIds = [...events.map(({ id }) => id), ...keptIds];
  const isAllowed = (entry) => entry.isForeign || allowedIds.some((id) => hasMarkOf(entry, id));
  expect(entries.filter((entry) => !isAllowed(entry))).toEqual([]);
}

test("each exported event has exactly one right entry, and no foreign entry changes", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: "max" });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) =>
      expectConsistentCalendar(await runSteps(steps))
    ),
    { seed: 20270512, numRuns: 100 }
  );
}, 60_000);
