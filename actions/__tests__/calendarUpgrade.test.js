import { getEvent } from "../../database/events";
import { describeEntries, restartApp, setUpActionTests } from "../../test/coreHelpers";
import { createTestServices } from "../../test/createTestServices";
import { readFixture } from "../../test/readFixture";
import { deleteEvents, saveEvent } from "../events";

setUpActionTests();

// The fixture's one event, as version 1.0 exported it.
const EVENT_ID = "event-1";
const UNMARKED_ENTRY = {
  title: "はな：遠足",
  notes: "持ち物：水筒・お弁当\n\n雨天中止",
  date: "2027-05-12",
  startTime: "09:30",
  endTime: "14:00"
};

/** Launches the app on a version 1 database whose event is linked to `entry`. */
async function upgradeApp(entry, { permission = "granted", kind = "event" } = {}) {
  const deviceServices = await createTestServices();
  const entryId = await deviceServices.calendar.createEntry("family", entry);
  deviceServices.calendar.setPermission(permission);
  const connection = await deviceServices.openDatabase();
  await connection.execAsync(new TextDecoder().decode(readFixture("database-v1.sql")));
  await connection.runAsync(
    "UPDATE events SET calendar_id = 'family', calendar_event_id = ?, kind = ?",
    [entryId, kind]
  );
  return restartApp(deviceServices);
}

async function moveEvent(services) {
  const event = await getEvent(services.database, EVENT_ID);
  await saveEvent(services, { ...event, date: "2027-05-13" });
}

test("an exported entry is marked, and keeps the family's notes", async () => {
  const services = await upgradeApp({ ...UNMARKED_ENTRY, notes: "パパが行く" });

  expect(services.calendar.getEntries()[0].notes).toBe("パパが行く\n\n[あしたく event-1]");
});

test("a rain date's entry is recognized by its longer title", async () => {
  const entry = { ...UNMARKED_ENTRY, title: "はな：遠足（予備日）" };

  const services = await upgradeApp(entry, { kind: "rainDate" });

  expect(services.calendar.getEntries()[0].notes).toContain("[あしたく event-1]");
});

test("an entry follows an edit that was saved before it could be marked", async () => {
  const services = await upgradeApp(UNMARKED_ENTRY, { permission: "denied" });
  await moveEvent(services);
  services.calendar.setPermission("granted");

  await restartApp(services);

  expect(await describeEntries(services)).toEqual(["2027-05-13 はな：遠足"]);
});

test.each([{ title: "歯医者" }, { date: "2027-05-11" }, { startTime: "09:00" }])(
  "the entry with the stored id is left alone when it differs in %j",
  async (difference) => {
    const entry = { ...UNMARKED_ENTRY, ...difference };
    const services = await upgradeApp(entry);

    await moveEvent(services);

    expect(services.calendar.getEntries()).toMatchObject([entry]);
  }
);

test("an unmarked entry is recognized only once", async () => {
  const services = await upgradeApp(UNMARKED_ENTRY);
  await services.calendar.updateEntry("entry-1", UNMARKED_ENTRY);

  await deleteEvents(services, [EVENT_ID], { shouldRemoveEntries: true });

  expect(services.calendar.getEntries()).toMatchObject([UNMARKED_ENTRY]);
});
