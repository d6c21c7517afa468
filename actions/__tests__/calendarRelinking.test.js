import { getEvent } from "../../database/events";
import { describeEntries, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createEvent } from "../../test/factories";
import { createBackup } from "../backup/createBackup";
import { pickBackup } from "../backup/pickBackup";
import { restoreBackup } from "../backup/restoreBackup";
import { exportEvent } from "../calendar";
import { relinkRestoredEvents } from "../calendarEntries";
import { deleteAllData } from "../deleteAllData";
import { deleteEvents, saveEvent } from "../events";

setUpActionTests();

const event = createEvent({ id: "trip", labels: ["水筒"] });
const movedEvent = { ...event, date: "2027-05-13" };
const UNMARKED_ENTRY = {
  title: "遠足",
  notes: "持ち物：水筒",
  date: "2027-05-12",
  startTime: null,
  endTime: null
};
const DENTIST_ENTRY = { ...UNMARKED_ENTRY, title: "歯医者", notes: "" };

async function startWithExportedEvent() {
  const services = await startTestApp({ events: [event] });
  await exportEvent(services, event.id);
  return services;
}

function editEntries({ calendar }, editEntry) {
  calendar.store.update({ entries: calendar.getEntries().map(editEntry) });
}

describe("when the stored id names another entry, as after a phone-to-phone transfer", () => {
  async function startAfterTransfer() {
    const services = await startWithExportedEvent();
    const [ownEntry] = services.calendar.getEntries();
    const dentistEntry = { ...ownEntry, ...DENTIST_ENTRY };
    services.calendar.store.update({ entries: [dentistEntry, { ...ownEntry, id: "entry-90" }] });
    return services;
  }

  test("an edit updates the event's own entry", async () => {
    const services = await startAfterTransfer();

    await saveEvent(services, movedEvent);

    expect(await describeEntries(services)).toEqual(["2027-05-12 歯医者", "2027-05-13 遠足"]);
  });

  test("delete all removes only the event's own entry", async () => {
    const services = await startAfterTransfer();

    await deleteAllData(services, { shouldRemoveEntries: true });

    expect(await describeEntries(services)).toEqual(["2027-05-12 歯医者"]);
  });
});

test("an identical entry that the partner made is not deleted with the event", async () => {
  const services = await startTestApp({ events: [event] });
  const partnerEntryId = await services.calendar.createEntry("family", UNMARKED_ENTRY);
  await exportEvent(services, event.id);

  await deleteEvents(services, [event.id], { shouldRemoveEntries: true });

  expect(services.calendar.getEntries()).toMatchObject([{ id: partnerEntryId }]);
});

test("a mark pasted into another event's note does not claim that event's entry", async () => {
  const visit = createEvent({ title: "参観", note: "[あしたく trip]" });
  const services = await startTestApp({ events: [event, visit] });
  await exportEvent(services, visit.id);

  await exportEvent(services, event.id);

  expect(await describeEntries(services)).toEqual(["2027-05-12 参観", "2027-05-12 遠足"]);
});

describe("after a restore", () => {
  async function startWithBackup() {
    const services = await startWithExportedEvent();
    await createBackup(services);
    services.backupFiles.setPickedBytes(services.backupFiles.getSharedFiles()[0].bytes);
    return services;
  }

  async function restorePickedBackup(services) {
    await restoreBackup(services, await pickBackup(services));
  }

  test("an entry follows an edit", async () => {
    const services = await startWithBackup();
    await restorePickedBackup(services);

    await saveEvent(services, movedEvent);

    expect(await describeEntries(services)).toEqual(["2027-05-13 遠足"]);
  });

  test("an entry that moved after the backup returns to the restored date", async () => {
    const services = await startWithBackup();
    await saveEvent(services, { ...event, date: "2028-01-20" });

    await restorePickedBackup(services);

    expect(await describeEntries(services)).toEqual(["2027-05-12 遠足"]);
  });

  test("an entry keeps what the family added to its notes", async () => {
    const services = await startWithBackup();
    editEntries(services, (entry) => ({ ...entry, notes: `パパが行く\n${entry.notes}` }));

    await restorePickedBackup(services);

    expect(services.calendar.getEntries()[0].notes).toContain("パパが行く");
  });

  test("without permission, a later export finds the entry of an event that has moved", async () => {
    const services = await startWithBackup();
    services.calendar.setPermission("undetermined", "granted");
    await restorePickedBackup(services);
    await saveEvent(services, movedEvent);

    await exportEvent(services, event.id);

    expect(await describeEntries(services)).toEqual(["2027-05-13 遠足"]);
  });

  test.each([
    [true, "持ち物：水筒", "entry-1"],
    [true, "パパの予定", null],
    [false, "持ち物：水筒", null]
  ])(
    "with hasUnmarkedEntries %s, an unmarked entry with the notes %s gives the link %s",
    async (hasUnmarkedEntries, notes, expected) => {
      const services = await startTestApp({ events: [event] });
      await services.calendar.createEntry("family", { ...UNMARKED_ENTRY, notes });

      await relinkRestoredEvents(services, { hasUnmarkedEntries });

      expect((await getEvent(services.database, event.id)).calendarEventId).toBe(expected);
    }
  );
});
