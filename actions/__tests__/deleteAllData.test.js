import { readAllRecords } from "../../database/allData";
import {
  addDraft,
  describeEntries,
  describeReminders,
  insertRecords,
  restartApp,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createTestDatabase } from "../../test/createTestDatabase";
import { createChild, createEvent, createEventInput, createScan } from "../../test/factories";
import { exportEvent } from "../calendar";
import { deleteAllData } from "../deleteAllData";
import { saveEvent } from "../events";

setUpActionTests();

async function startWithData() {
  const event = createEvent({ labels: ["水筒"] });
  const services = await startTestApp({
    children: [createChild()],
    events: [event],
    weeklyItems: [{ id: "weekly", childId: null, label: "上履き", weekdays: [1] }],
    pauses: [
      { id: "pause", childId: null, name: "夏休み", startDate: "2027-07-21", endDate: "2027-08-31" }
    ],
    oneOffItems: [{ id: "one-off", childId: null, date: "2027-05-11", label: "牛乳パック" }],
    packedMarks: [{ date: "2027-05-11", itemId: "one-off" }]
  });
  await addDraft(services);
  await exportEvent(services, event.id);
  await services.notifier.showNow("明日は遠足", "持ち物：水筒");
  return services;
}

test("removes rows, photos, and pending and delivered notifications", async () => {
  const services = await startWithData();

  await deleteAllData(services);

  expect(Object.values(await readAllRecords(services.database)).flat()).toEqual([]);
  expect(await services.photos.list()).toEqual([]);
  expect(await describeReminders(services)).toEqual([]);
  expect(services.notifier.getDelivered()).toEqual([]);
});

test("resets every stored setting but onboarded", async () => {
  const services = await startWithData();
  await services.settings.update({ reminderTime: "20:30", readConsentVersion: 2, onboarded: true });

  await deleteAllData(services);

  expect(JSON.parse(await services.keyValueStorage.getItem("settings"))).toEqual({
    reminderTime: "19:00",
    morningReminderTime: null,
    deadlineAdvanceDayCount: null,
    shouldMoveHolidayItems: true,
    readConsentVersion: 0,
    shouldExportNewEvents: false,
    exportCalendarId: null,
    eventFilter: "all",
    onboarded: true
  });
});

test.each([
  [true, []],
  [false, ["2027-05-12 遠足"]]
])("with shouldRemoveEntries %s leaves the entries %j", async (shouldRemoveEntries, expected) => {
  const services = await startWithData();

  await deleteAllData(services, { shouldRemoveEntries });

  expect(await describeEntries(services)).toEqual(expected);
});

test("leaves no deleted text in the database file", async () => {
  const { openDatabase, getFileBytes } = await createTestDatabase();
  const services = await restartApp({ ...(await startTestApp()), openDatabase });
  for (let index = 0; index < 30; index++) {
    await saveEvent(services, createEventInput({ note: "secret".repeat(80) }));
  }
  await insertRecords(services.database, {
    scans: [createScan({ pagePaths: [], text: "secret" })]
  });

  await deleteAllData(services);

  expect(new TextDecoder().decode(getFileBytes())).not.toContain("secret");
});

test("removes cached copies of picked and shared files", async () => {
  const services = await startWithData();
  const clearCache = jest.spyOn(services.photos, "clearCache");

  await deleteAllData(services);

  expect(clearCache).toHaveBeenCalled();
});

test("runs the remaining steps and rejects when the photos cannot be removed", async () => {
  const services = await startWithData();
  jest.spyOn(services.photos, "removeAll").mockRejectedValue(new Error("injected"));

  await expect(deleteAllData(services)).rejects.toThrow("injected");

  expect(services.notifier.getDelivered()).toEqual([]);
});
