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

test("opens and searches a version 1 database", async () => {
  const deviceServices = await createTestServices();
  const connection = await deviceServices.openDatabase();
  await connection.execAsync(new TextDecoder().decode(readFixture("database-v1.sql")));

  const { database } = await restartApp(deviceServices);

  expect(await readAllRecords(database)).toMatchObject(VERSION_1_RECORDS);
  const search = { query: "弁当", today: "2027-05-10", limit: 10 };
  expect(await searchEvents(database, search)).toHaveLength(1);
});

test("restores a version 1 backup", async () => {
  const services = await startTestApp();
  services.backupFiles.setPickedBytes(readFixture("backup-v1.zip"));

  await restoreBackup(services, await pickBackup(services));

  expect(await readAllRecords(services.database)).toMatchObject(VERSION_1_RECORDS);
  expect(services.settings.get().reminderTime).toBe("20:30");
});
