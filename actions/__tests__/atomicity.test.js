import { readAllRecords } from "../../database/allData";
import {
  addDraft,
  describeEntries,
  restartApp,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { createChild, createEvent, createReviewRow } from "../../test/factories";
import { formatCalendarEntry } from "../../utils/calendarEntry";
import { createBackup } from "../backup/createBackup";
import { pickBackup } from "../backup/pickBackup";
import { restoreBackup } from "../backup/restoreBackup";
import { addToBatch, removePage } from "../batch";
import { exportEvent } from "../calendar";
import { deleteChild, saveChild } from "../children";
import { deleteAllData } from "../deleteAllData";
import { deleteEvents, postponeEvent, saveEvent } from "../events";
import { registerCandidates } from "../registerCandidates";
import { deleteScan } from "../scans";

setUpActionTests();

const child = createChild();
const event = createEvent({ childId: child.id, labels: ["水筒"] });
const rainDate = createEvent({ childId: child.id, date: "2027-05-19", kind: "rainDate" });
const rows = [
  createReviewRow({ title: "参観日", items: ["スリッパ"] }),
  createReviewRow({ date: "2027-05-14", childId: child.id, updateEventId: event.id })
];
const DELETE_EVERYTHING = { shouldDeleteEvents: true, shouldRemoveEntries: true };

const ACTIONS = {
  saveEvent: (services) => saveEvent(services, { ...event, date: "2027-05-13", items: [] }),
  postponeEvent: (services) => postponeEvent(services, event.id, rainDate.date),
  deleteEvent: (services) => deleteEvents(services, [event.id], DELETE_EVERYTHING),
  saveChild: (services) => saveChild(services, { ...child, name: "そら" }),
  deleteChild: (services) => deleteChild(services, child.id),
  addToBatch: (services) =>
    addToBatch(services, [{ kind: "image", uri: "c" }], { shouldContinueSheet: true }),
  removePage: (services) => removePage(services, "photos/page-1.jpg"),
  deleteScan: (services, scanId) => deleteScan(services, scanId, DELETE_EVERYTHING),
  registerCandidates: (services, scanId) => registerCandidates(services, scanId, rows),
  deleteAllData: (services) => deleteAllData(services, DELETE_EVERYTHING),
  restoreBackup: async (services) => restoreBackup(services, await pickBackup(services))
};

/** Wraps the storage and the calendar so that call number `faultIndex` fails or never returns. */
function injectFault(services, faultType) {
  const fault = { faultIndex: Infinity, callCount: 0, connection: null };

  function wrapMethods(target) {
    const wrapMethod =
      (name) =>
      async (...parameters) => {
        const index = fault.callCount++;
        if (faultType === "kill" && index >= fault.faultIndex) return new Promise(() => {});
        if (index === fault.faultIndex) throw new Error("database or disk is full");
        return target[name](...parameters);
      };
    return Object.fromEntries(Object.keys(target).map((name) => [name, wrapMethod(name)]));
  }

  const faultyServices = {
    ...services,
    photos: wrapMethods(services.photos),
    calendar: wrapMethods(services.calendar),
    keyValueStorage: wrapMethods(services.keyValueStorage),
    async openDatabase() {
      fault.connection = await services.openDatabase();
      return wrapMethods(fault.connection);
    }
  };
  return { fault, faultyServices };
}

async function describeData({ database, photos }) {
  const { children, scans, events } = await readAllRecords(database);
  const describeScan = async ({ status, childId, pagePaths }) => ({
    status,
    childId,
    pages: await Promise.all(pagePaths.map(async (path) => (await photos.readBytes(path)).join()))
  });
  return JSON.stringify({
    names: children.map(({ name }) => name),
    scans: await Promise.all(scans.map(describeScan)),
    events: events.map(({ title, date, childId, items }) => [title, date, childId, items.length])
  });
}

async function createFixture(backupBytes) {
  const services = await startTestApp({ children: [child], events: [event, rainDate] });
  const scan = await addDraft(services, { childId: child.id, sourceUris: ["a", "b"] });
  await exportEvent(services, event.id);
  services.backupFiles.setPickedBytes(backupBytes);
  await waitForBackgroundWork();
  return { services, scanId: scan.id };
}

async function createOtherBackup() {
  const services = await startTestApp({ events: [createEvent({ title: "運動会" })] });
  await addDraft(services, { sourceUris: ["x", "y"] });
  await createBackup(services);
  return services.backupFiles.getSharedFiles()[0].bytes;
}

/** Runs `action` with one fault, then launches the app again without any. */
async function runWithFault(action, faultType, faultIndex, backupBytes) {
  const { services, scanId } = await createFixture(backupBytes);
  const { fault, faultyServices } = injectFault(services, faultType);
  const faultyApp = await restartApp(faultyServices);
  Object.assign(fault, { faultIndex, callCount: 0 });

  let outcome = "unsettled";
  action(faultyApp, scanId).then(
    () => (outcome = "fulfilled"),
    () => (outcome = "rejected")
  );
  await waitForBackgroundWork();
  await fault.connection.closeAsync();
  return { outcome, callCount: fault.callCount, services: await restartApp(services) };
}

async function expectConsistentFiles(services) {
  const { children, scans, events } = await readAllRecords(services.database);
  expect(await services.photos.list()).toEqual(scans.flatMap((scan) => scan.pagePaths));

  for (const exported of events.filter(({ calendarEventId }) => calendarEventId)) {
    const owner = children.find(({ id }) => id === exported.childId);
    const { date, title } = formatCalendarEntry(exported, owner);
    expect(await describeEntries(services)).toContain(`${date} ${title}`);
  }
}

describe.each(["kill", "failure"])("a %s at any step", (faultType) => {
  test.each(Object.keys(ACTIONS))("of %s leaves all of the change or none", async (name) => {
    const backupBytes = await createOtherBackup();
    const runAt = (index) => runWithFault(ACTIONS[name], faultType, index, backupBytes);
    const dataBefore = await describeData((await createFixture(backupBytes)).services);
    const completeRun = await runAt(Infinity);
    const dataAfter = await describeData(completeRun.services);
    expect(dataAfter).not.toBe(dataBefore);

    for (let index = 0; index < completeRun.callCount; index++) {
      const { services, outcome } = await runAt(index);
      const data = await describeData(services);

      expect([dataBefore, dataAfter]).toContain(data);
      // deleteAllData also rejects for a failed clean-up, so that the parent runs it again.
      if (outcome === "rejected" && name !== "deleteAllData") expect(data).toBe(dataBefore);
      await expectConsistentFiles(services);
    }
  });
});
