import { strFromU8, unzipSync, zipSync } from "fflate";

import { readAllRecords } from "../../../database/allData";
import {
  addDraft,
  describeEntries,
  describeEvents,
  describeReminders,
  insertRecords,
  setUpActionTests,
  startTestApp
} from "../../../test/coreHelpers";
import { createChild, createEvent, createReviewRow, createScan } from "../../../test/factories";
import { exportEvent } from "../../calendar";
import { registerCandidates } from "../../registerCandidates";
import { createBackup } from "../createBackup";
import { pickBackup } from "../pickBackup";
import { restoreBackup } from "../restoreBackup";

setUpActionTests();

const child = createChild({ grade: "age4", className: "うさぎ組" });
const deadline = createEvent({
  title: "👨‍👩‍👧".repeat(60),
  date: "2027-05-14",
  kind: "deadline",
  isSubmitted: true,
  startTime: "09:00",
  note: '1行目\n"2行目"',
  items: [{ label: "調査票", isPacked: true }, { label: "印鑑" }]
});

async function startOldPhone() {
  const services = await startTestApp({ children: [child], events: [deadline] });
  // The second page contains the signatures of a ZIP data descriptor and of an end record.
  const scan = await addDraft(services, { sourceUris: ["a", "PK\x07\x08PK\x05\x06"] });
  await registerCandidates(services, scan.id, [createReviewRow({ childId: child.id })]);
  await exportEvent(services, deadline.id);
  await services.settings.update({ reminderTime: "20:30" });
  return services;
}

async function createBackupBytes(services) {
  await createBackup(services);
  return services.backupFiles.getSharedFiles().at(-1).bytes;
}

async function restoreBytes(services, bytes, options) {
  services.backupFiles.setPickedBytes(bytes);
  await restoreBackup(services, await pickBackup(services), options);
  return services;
}

async function readPortableData({ database, photos }) {
  const { children, scans, events } = await readAllRecords(database);
  return {
    children,
    scans: scans.map((scan) => ({ ...scan, pagePaths: scan.pagePaths.length })),
    pages: await Promise.all(scans.flatMap((scan) => scan.pagePaths).map(photos.readBytes)),
    events: events.map((event) => ({ ...event, calendarEventId: null, calendarId: null }))
  };
}

test("brings every record and photo to a new phone", async () => {
  const oldPhone = await startOldPhone();

  const newPhone = await restoreBytes(await startTestApp(), await createBackupBytes(oldPhone));

  expect(await readPortableData(newPhone)).toEqual(await readPortableData(oldPhone));
});

test("brings weekly items, pauses, one-off items and their packed marks to a new phone", async () => {
  const routine = {
    weeklyItems: [{ id: "weekly", childId: child.id, label: "上履き", weekdays: [1] }],
    pauses: [
      { id: "pause", childId: null, name: "夏休み", startDate: "2027-07-21", endDate: "2027-08-31" }
    ],
    oneOffItems: [{ id: "one-off", childId: child.id, date: "2027-05-11", label: "牛乳パック" }],
    packedMarks: [{ date: "2027-05-11", itemId: "one-off" }]
  };
  const bytes = await createBackupBytes(await startTestApp({ children: [child], ...routine }));

  const { database } = await restoreBytes(await startTestApp(), bytes);

  expect(await readAllRecords(database)).toMatchObject(routine);
});

test("brings a pasted message to a new phone", async () => {
  const scan = createScan({ pagePaths: [], title: "台風", text: "警報の日は休校", isPinned: true });
  const bytes = await createBackupBytes(await startTestApp({ scans: [scan] }));

  const { database } = await restoreBytes(await startTestApp(), bytes);

  expect((await readAllRecords(database)).scans).toMatchObject([scan]);
});

test("brings an unread PDF to a new phone", async () => {
  const oldPhone = await startTestApp();
  const pdfPath = await oldPhone.photos.writePdfBytes(Uint8Array.of(37, 80, 68, 70));
  const scans = [createScan({ pagePaths: [], pdfPath, status: "draft" })];
  await insertRecords(oldPhone.database, { scans });

  const { database, photos } = await restoreBytes(
    await startTestApp(),
    await createBackupBytes(oldPhone)
  );

  const [scan] = (await readAllRecords(database)).scans;
  expect(await photos.readBytes(scan.pdfPath)).toEqual(Uint8Array.of(37, 80, 68, 70));
});

test("keeps an event with equal start and end times, which the form refuses", async () => {
  const events = [createEvent({ startTime: "09:00", endTime: "09:00" })];
  const bytes = await createBackupBytes(await startTestApp({ events }));

  const newPhone = await restoreBytes(await startTestApp(), bytes);

  expect(await describeEvents(newPhone)).toEqual(["2027-05-12 遠足"]);
});

test("schedules the reminders at the restored time", async () => {
  const bytes = await createBackupBytes(await startOldPhone());

  const newPhone = await restoreBytes(await startTestApp(), bytes);

  expect(await describeReminders(newPhone)).toEqual(["2027-05-11 20:30 はな：明日は遠足"]);
});

test("writes the photos, their thumbnails and the manifest", async () => {
  const files = unzipSync(await createBackupBytes(await startOldPhone()));

  expect(Object.keys(files)).toEqual([
    "photos/1.jpg",
    "thumbnails/1.jpg",
    "photos/2.jpg",
    "thumbnails/2.jpg",
    "manifest.json"
  ]);
});

test("writes no calendar or notification id", async () => {
  const files = unzipSync(await createBackupBytes(await startOldPhone()));

  expect(strFromU8(files["manifest.json"])).not.toMatch(/calendar|notification/i);
});

test("summarises a picked backup", async () => {
  const services = await startOldPhone();
  services.backupFiles.setPickedBytes(await createBackupBytes(services));

  expect((await pickBackup(services)).summary).toEqual({
    createdAt: new Date(2027, 4, 10, 12).toISOString(),
    childCount: 1,
    eventCount: 2,
    sheetCount: 1
  });
});

test("returns null when the picker is cancelled", async () => {
  expect(await pickBackup(await startTestApp())).toBeNull();
});

test("replaces the current rows, photos, filter and, on request, calendar entries", async () => {
  const bytes = await createBackupBytes(await startTestApp());
  const services = await startOldPhone();
  await services.settings.update({ eventFilter: child.id });

  await restoreBytes(services, bytes, { shouldRemoveEntries: true });

  expect(await describeEvents(services)).toEqual([]);
  expect(await services.photos.list()).toEqual([]);
  expect(services.settings.get().eventFilter).toBe("all");
  expect(await describeEntries(services)).toEqual([]);
});

test("keeps the calendar entries of the events that the backup holds", async () => {
  const services = await startOldPhone();

  await restoreBytes(services, await createBackupBytes(services), { shouldRemoveEntries: true });

  expect(await describeEntries(services)).toEqual([`2027-05-14 ${deadline.title}`]);
});

test("restores a backup that another tool has compressed and added files to", async () => {
  const oldPhone = await startOldPhone();
  const files = unzipSync(await createBackupBytes(oldPhone));

  const bytes = zipSync({ ...files, "../.DS_Store": Uint8Array.of(1) });
  const newPhone = await restoreBytes(await startTestApp(), bytes);

  expect(await readPortableData(newPhone)).toEqual(await readPortableData(oldPhone));
});

test("keeps the events of a scan whose photos are missing", async () => {
  const oldPhone = await startOldPhone();
  await oldPhone.photos.removeAll();

  const newPhone = await restoreBytes(await startTestApp(), await createBackupBytes(oldPhone));

  expect(await readAllRecords(newPhone.database)).toMatchObject({
    scans: [],
    events: [{ scanId: null }, { scanId: null }]
  });
});

test("restores more rows than one batch holds", async () => {
  const events = Array.from({ length: 700 }, () => createEvent({ labels: ["a", "b", "c"] }));
  const bytes = await createBackupBytes(await startTestApp({ events }));

  const { database } = await restoreBytes(await startTestApp(), bytes);

  const restored = await readAllRecords(database);
  expect(restored.events.flatMap((event) => event.items)).toHaveLength(2100);
});

test("discards the partial file when the disk fills", async () => {
  const services = await startOldPhone();
  const file = { write: jest.fn().mockRejectedValue(new Error("disk full")), discard: jest.fn() };
  file.discard.mockResolvedValue();
  services.backupFiles.create = async () => file;

  await expect(createBackup(services)).rejects.toThrow("disk full");

  expect(file.discard).toHaveBeenCalledTimes(1);
});

describe("streaming", () => {
  const PHOTO_SIZE = 100_000;

  async function startWithLargePhotos() {
    const services = await startTestApp();
    const photo = new Uint8Array(PHOTO_SIZE).fill(0xff);
    photo[1] = 0xd8;
    for (let index = 0; index < 3; index++) {
      const pagePaths = [await services.photos.writeBytes(photo)];
      await insertRecords(services.database, { scans: [createScan({ pagePaths })] });
    }
    return services;
  }

  test("writes each photo before it reads the next", async () => {
    const services = await startWithLargePhotos();
    const calls = [];
    const { readBytes } = services.photos;
    services.photos.readBytes = (path) => calls.push("read") && readBytes(path);
    services.backupFiles.share = async () => {};
    services.backupFiles.create = async () => ({
      write: async (bytes) => bytes.length === PHOTO_SIZE && calls.push("write"),
      finish: async () => "uri"
    });

    await createBackup(services);

    expect(calls).toEqual(["read", "write", "read", "write", "read", "write"]);
  });

  test("stores each photo before it reads the next", async () => {
    const services = await startWithLargePhotos();
    services.backupFiles.setPickedBytes(await createBackupBytes(services));
    const picked = await pickBackup(services);
    const readRange = jest.spyOn(picked.file, "readRange");
    const readSizes = [];

    await restoreBackup(services, picked, {
      onProgress: () =>
        readSizes.push(readRange.mock.calls.reduce((sum, [, size]) => sum + size, 0))
    });

    expect(readSizes.map((size) => Math.round(size / PHOTO_SIZE))).toEqual([1, 2, 3]);
  });
});
