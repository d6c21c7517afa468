import { createBlankRow } from "../utils/review";
import { buildDraft } from "../utils/scan";

const TIMESTAMP = "2027-04-01T00:00:00.000Z";
let recordCount = 0;

function createId(prefix) {
  recordCount++;
  return `${prefix}-${recordCount}`;
}

export function createChild(overrides = {}) {
  return {
    id: createId("child"),
    name: "はな",
    color: "#E57F9A",
    grade: null,
    gradeSchoolYear: overrides.grade ? 2027 : null,
    className: null,
    classSchoolYear: null,
    sortOrder: recordCount,
    createdAt: TIMESTAMP,
    ...overrides
  };
}

export function createScan({ status = "done", ...overrides } = {}) {
  return buildDraft({
    id: createId("scan"),
    pagePaths: [`photos/${createId("photo")}.jpg`],
    status,
    batchIndex: status === "done" ? null : 0,
    createdAt: TIMESTAMP,
    ...overrides
  });
}

/** `labels` is short for the items, as in `{ labels: ["水筒"] }`. */
export function createEventInput({ labels = [], ...overrides } = {}) {
  return {
    title: "遠足",
    date: "2027-05-12",
    allDay: !overrides.startTime,
    startTime: null,
    endTime: null,
    dismissalTime: null,
    childId: null,
    kind: "event",
    note: "",
    remindEnabled: true,
    advanceReminderDayCount: null,
    items: labels.map((label) => ({ label })),
    ...overrides
  };
}

export function createEvent(overrides = {}) {
  const input = createEventInput(overrides);
  return {
    id: createId("event"),
    scanId: null,
    originScanId: overrides.scanId ?? null,
    reading: null,
    isSubmitted: false,
    notificationId: null,
    calendarEventId: null,
    calendarId: null,
    isCalendarOutdated: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...input,
    items: input.items.map((item) => ({ id: createId("item"), isPacked: false, ...item }))
  };
}

export function createCandidate(overrides = {}) {
  return {
    date: "2027-05-12",
    title: "遠足",
    items: [],
    confidence: 0.92,
    startTime: null,
    endTime: null,
    dismissalTime: null,
    titleSuggestions: [],
    itemSuggestions: [],
    note: null,
    kind: "event",
    audience: [],
    warnings: [],
    source: null,
    ...overrides
  };
}

export function createReviewRow(overrides = {}) {
  return {
    ...createBlankRow(createId("row"), null),
    date: "2027-05-12",
    title: "遠足",
    ...overrides
  };
}
