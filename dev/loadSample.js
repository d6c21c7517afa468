import { addDays } from "date-fns/addDays";

import { CHILD_COLORS } from "../constants/colors";
import { deleteAllRecords, writeAllRecords } from "../database/allData";
import { prepareDatabase } from "../database/prepareDatabase";
import { loadSettings } from "../database/settings";
import { addDaysToDate, toDateString } from "../utils/dates";
import { getSchoolYear } from "../utils/grades";
import { buildDraft } from "../utils/scan";

function buildChild(child, index) {
  const now = new Date();
  return {
    id: `child-${index}`,
    color: CHILD_COLORS[index].dot,
    grade: null,
    gradeSchoolYear: child.grade ? getSchoolYear(toDateString(now)) : null,
    className: null,
    classSchoolYear: null,
    sortOrder: index,
    createdAt: now.toISOString(),
    ...child
  };
}

function getRecordId(prefix, index) {
  return index === undefined ? null : `${prefix}-${index}`;
}

function getDateFromToday(dayOffset = 0) {
  return addDaysToDate(toDateString(new Date()), dayOffset);
}

async function buildScan(sampleScan, index, createPage) {
  const { childIndex, dayOffset = 0, pageCount = 1, status = "done", ...scan } = sampleScan;
  const pagePaths = [];
  while (pagePaths.length < pageCount) pagePaths.push(await createPage());
  return buildDraft({
    id: `scan-${index}`,
    childId: getRecordId("child", childIndex),
    pagePaths,
    status,
    batchIndex: status === "done" ? null : index,
    createdAt: addDays(new Date(), dayOffset).toISOString(),
    ...scan
  });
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
    date: getDateFromToday(dayOffset),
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

function buildWeeklyItem({ childIndex, ...item }, index) {
  return { id: `weekly-${index}`, childId: getRecordId("child", childIndex), ...item };
}

function buildOneOffItem({ childIndex, dayOffset, ...item }, index) {
  const childId = getRecordId("child", childIndex);
  return { id: `one-off-${index}`, childId, date: getDateFromToday(dayOffset), ...item };
}

function buildPause({ childIndex, ...pause }, index) {
  return { id: `pause-${index}`, childId: getRecordId("child", childIndex), ...pause };
}

/**
 * Replaces all stored data with `sample` (see samples.js). Call it before the app starts.
 * `createPage()` stores one photo and resolves to its path.
 */
export async function loadSample(deviceServices, sample, createPage) {
  const { children = [], scans = [], events = [] } = sample;
  const { weeklyItems = [], oneOffItems = [], pauses = [], packedMarks = [] } = sample;
  await deviceServices.photos.removeAll();
  const records = {
    children: children.map(buildChild),
    scans: [],
    events: events.map(buildEvent),
    weeklyItems: weeklyItems.map(buildWeeklyItem),
    oneOffItems: oneOffItems.map(buildOneOffItem),
    pauses: pauses.map(buildPause),
    packedMarks
  };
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
