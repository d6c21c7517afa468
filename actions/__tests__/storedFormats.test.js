import { readAllRecords } from "../../database/allData";
import { searchEvents } from "../../database/events";
import { restartApp, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createTestServices } from "../../test/createTestServices";
import { readFixture } from "../../test/readFixture";
import { pickBackup } from "../backup/pickBackup";
import { restoreBackup } from "../backup/restoreBackup";

setUpActionTests();

// The fixtures are what installed apps have stored. Add fixtures for a new version; keep these.
const VERSION_1_RECORDS = {
  children: [{ name: "はな", grade: "age4", gradeSchoolYear: 2027, className: "うさぎ組" }],
  scans: [{ childId: "child-1", status: "done", pagePaths: ["photos/page-1.jpg"] }],
  events: [
    {
      scanId: "scan-1",
      originScanId: "scan-1",
      childId: "child-1",
      title: "遠足",
      date: "2027-05-12",
      allDay: false,
      startTime: "09:30",
      endTime: "14:00",
      note: "雨天中止",
      remindEnabled: true,
      notificationId: "reminder_2027-05-12_child-1",
      items: [
        { label: "水筒", isPacked: true },
        { label: "お弁当", isPacked: false }
      ]
    }
  ]
};

const VERSION_2_RECORDS = {
  children: [{ name: "はな", className: "うさぎ組", classSchoolYear: 2027 }],
  scans: [
    { title: "園だより", isPinned: true, quarterTurnCounts: [1], text: "5月12日 遠足" },
    { title: "台風", pagePaths: [], text: "警報の日は休園です" },
    { status: "draft", batchIndex: 0, pdfPath: expect.stringMatching(/\.pdf$/) }
  ],
  events: [
    {
      title: "遠足",
      originScanId: "scan-1",
      dismissalTime: "13:30",
      advanceReminderDayCount: 3,
      reading: { pageIndex: 0, title: "遠定", items: ["水筒"] },
      items: [{ label: "水筒", isPacked: true }]
    }
  ],
  weeklyItems: [{ childId: "child-1", label: "上履き", weekdays: [1, 4] }],
  pauses: [{ name: "夏休み", startDate: "2027-07-21", endDate: "2027-08-31" }],
  oneOffItems: [{ date: "2027-05-11", label: "牛乳パック" }],
  packedMarks: [{ date: "2027-05-11", itemId: "one-off-1" }]
};

async function openDatabaseFixture(version) {
  const deviceServices = await createTestServices();
  const connection = await deviceServices.openDatabase();
  await connection.execAsync(new TextDecoder().decode(readFixture(`database-v${version}.sql`)));
  return (await restartApp(deviceServices)).database;
}

async function restoreBackupFixture(version) {
  const services = await startTestApp();
  services.backupFiles.setPickedBytes(readFixture(`backup-v${version}.zip`));
  await restoreBackup(services, await pickBackup(services));
  return services;
}

describe.each([
  [1, VERSION_1_RECORDS, { reminderTime: "20:30" }],
  [2, VERSION_2_RECORDS, { reminderTime: "20:30", morningReminderTime: "06:45" }]
])("version %i", (version, expectedRecords, expectedSettings) => {
  test("of the database opens whole", async () => {
    const database = await openDatabaseFixture(version);

    expect(await readAllRecords(database)).toMatchObject(expectedRecords);
  });

  test("of the database can be searched", async () => {
    const database = await openDatabaseFixture(version);

    const search = { query: "水筒", today: "2027-05-10", limit: 10 };
    expect(await searchEvents(database, search)).toHaveLength(1);
  });

  test("of the backup restores whole", async () => {
    const { database, settings } = await restoreBackupFixture(version);

    expect(await readAllRecords(database)).toMatchObject(expectedRecords);
    expect(settings.get()).toMatchObject(expectedSettings);
  });
});
