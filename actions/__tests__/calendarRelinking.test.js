import { getEvent } from "../../database/events";
import { describeEntries, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createEvent } from "../../test/factories";
import { createBackup } from "../backup/createBackup";
import { pickBackup } from "../backup/pickBackup";
import { restoreBackup } from "../backup/restoreBackup";
import { exportEvent, exportEvents } from "../calendar";
import { saveEvent } from "../events";

setUpActionTests();

const event = createEvent({ labels: ["水筒"] });

/** Exports the event and restores a backup, which keeps the entry and drops its link. */
async function startWithUnlinkedEntry() {
  const services = await startTestApp({ events: [event] });
  await exportEvent(services, event.id);
  await createBackup(services);
  services.backupFiles.setPickedBytes(services.backupFiles.getSharedFiles()[0].bytes);
  await restoreBackup(services, await pickBackup(services));
  return services;
}

test("exporting after a restore adds no second entry", async () => {
  const services = await startWithUnlinkedEntry();

  await exportEvent(services, event.id);

  expect(await describeEntries(services)).toEqual(["2027-05-12 遠足"]);
});

test("an entry that was linked again follows an edit", async () => {
  const services = await startWithUnlinkedEntry();
  await exportEvent(services, event.id);

  await saveEvent(services, { ...event, date: "2027-05-13" });

  expect(await describeEntries(services)).toEqual(["2027-05-13 遠足"]);
});

test("keeps the existing entry when its link cannot be stored", async () => {
  const services = await startWithUnlinkedEntry();
  jest.spyOn(services.database, "transact").mockRejectedValueOnce(new Error("disk full"));

  await expect(exportEvent(services, event.id)).rejects.toThrow("disk full");

  expect(await describeEntries(services)).toEqual(["2027-05-12 遠足"]);
});

test("an identical event does not take another event's entry", async () => {
  const identicalEvent = createEvent({ labels: ["水筒"] });
  const services = await startTestApp({ events: [event, identicalEvent] });

  await exportEvents(services, [event.id, identicalEvent.id]);

  expect((await getEvent(services.database, identicalEvent.id)).calendarEventId).toBe("entry-2");
});
