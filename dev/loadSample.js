import { CHILD_COLORS } from "../constants/colors";
import { deleteAllRecords, writeAllRecords } from "../database/allData";
import { prepareDatabase } from "../database/prepareDatabase";
import { loadSettings } from "../database/settings";
import { addDaysToDate, toDateString } from "../utils/dates";
import { getSchoolYear } from "../utils/grades";

function buildChild(child, index) {
  const now = new Date();
  return {
    id: `child-${index}`,
    color: CHILD_COLORS[index].dot,
    grade: null,
    gradeSchoolYear: child.grade ? getSchoolYear(toDateString(now)) : null,
    className: null,
    sortOrder: index,
    createdAt: now.toISOString(),
    ...child
  };
}

function getRecordId(prefix, index) {
  return index === undefined ? null : `${prefix}-${index}`;
}

async function buildScan({ childIndex, pageCount = 1, ...scan }, index, createPage) {
  const pagePaths = [];
  while (pagePaths.length < pageCount) pagePaths.push(await createPage());
  return {
    id: `scan-${index}`,
    childId: getRecordId("child", childIndex),
    pagePaths,
    status: "done",
    errorCode: null,
    createdAt: new Date().toISOString(),
    ...scan
  };
}

function buildEvent(sampleEvent, index) {
  const {
    dayOffset = 0,
    childIndex,
    scanIndex,
    items = [],
    packedItems = [],
    ...event
  } = sampleEvent;
  const now = new Date();
  return {
    id: `event-${index}`,
    scanId: getRecordId("scan", scanIndex),
    originScanId: getRecordId("scan", scanIndex),
    childId: getRecordId("child", childIndex),
    date: addDaysToDate(toDateString(now), dayOffset),
    startTime: null,
    endTime: null,
    allDay: !event.startTime,
    kind: "event",
    note: "",
    remindEnabled: true,
    isSubmitted: false,
    notificationId: null,
    calendarEventId: null,
    calendarId: null,
    isCalendarOutdated: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    items: items.map((label, itemIndex) => ({
      id: `item-${index}-${itemIndex}`,
      label,
      isPacked: packedItems.includes(label)
    })),
    ...event
  };
}

/**
 * Replaces all stored data with `sample` (see samples.js). Call it before the app starts.
 * `createPage()` stores one photo and resolves to its path.
 */
export async function loadSample(deviceServices, sample, createPage) {
  const { children = [], scans = [], events = [] } = sample;
  await deviceServices.photos.removeAll();
  const records = { children: children.map(buildChild), scans: [], events: events.map(buildEvent) };
  for (const [index, scan] of scans.entries()) {
    records.scans.push(await buildScan(scan, index, createPage));
  }

  const database = await prepareDatabase(await deviceServices.openDatabase());
  await database.transact(async (transaction) => {
    await deleteAllRecords(transaction);
    await writeAllRecords(transaction, records);
  });

  const settings = await loadSettings(deviceServices.keyValueStorage);
  await settings.reset();
  await settings.update({ onboarded: true, ...sample.settings });
}
