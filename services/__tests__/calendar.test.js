import { nativeCalendar, resetNativeCalendar } from "../../test/native/calendarModule";

import { Platform } from "react-native";

import { calendar } from "../calendar";
import { getTimeZone } from "../timeZone";

jest.mock("../timeZone", () => ({ getTimeZone: jest.fn() }));

const TEXT = { title: "はな：遠足", notes: "持ち物：水筒" };
const ALL_DAY_ENTRY = { ...TEXT, date: "2027-05-12", startTime: null, endTime: null };
const TIMED_ENTRY = { ...ALL_DAY_ENTRY, startTime: "09:30", endTime: "14:00" };

async function createAndGetDetails(entry, timeZone) {
  getTimeZone.mockReturnValue(timeZone);
  await calendar.createEntry("family", entry);
  return nativeCalendar.createEvent.mock.lastCall[1];
}

beforeEach(() => {
  resetNativeCalendar();
  getTimeZone.mockReturnValue("Asia/Tokyo");
});

test.each([
  ["Asia/Tokyo", "2027-05-11T15:00:00.000Z", "2027-05-12T14:59:59.000Z"],
  ["America/Los_Angeles", "2027-05-12T07:00:00.000Z", "2027-05-13T06:59:59.000Z"]
])("puts an all-day entry on its day in %s", async (timeZone, localStart, localEnd) => {
  const expectedSchedule = Platform.select({
    ios: { startDate: localStart, endDate: localEnd },
    android: {
      startDate: "2027-05-12T00:00:00.000Z",
      endDate: "2027-05-13T00:00:00.000Z",
      timeZone: "UTC",
      endTimeZone: "UTC"
    }
  });

  const details = await createAndGetDetails(ALL_DAY_ENTRY, timeZone);

  expect(details).toEqual({ ...TEXT, allDay: true, ...expectedSchedule });
});

test.each([
  ["Asia/Tokyo", "2027-05-12", "2027-05-12T00:30:00.000Z", "2027-05-12T05:00:00.000Z"],
  ["America/Los_Angeles", "2027-05-12", "2027-05-12T16:30:00.000Z", "2027-05-12T21:00:00.000Z"],
  ["America/Los_Angeles", "2027-11-07", "2027-11-07T17:30:00.000Z", "2027-11-07T22:00:00.000Z"]
])("puts a timed entry at local time in %s on %s", async (timeZone, date, startDate, endDate) => {
  const details = await createAndGetDetails({ ...TIMED_ENTRY, date }, timeZone);

  expect(details).toEqual({
    ...TEXT,
    allDay: false,
    startDate,
    endDate,
    timeZone,
    endTimeZone: Platform.select({ android: timeZone })
  });
});

test("gives an entry without an end time one hour, across midnight too", async () => {
  const details = await createAndGetDetails({ ...ALL_DAY_ENTRY, startTime: "23:30" }, "Asia/Tokyo");

  expect(details).toMatchObject({
    startDate: "2027-05-12T14:30:00.000Z",
    endDate: "2027-05-12T15:30:00.000Z"
  });
});

test("updates only the fields that the app owns", async () => {
  const entryId = await calendar.createEntry("family", TIMED_ENTRY);

  await calendar.updateEntry(entryId, { ...TIMED_ENTRY, date: "2027-05-19" });

  expect(nativeCalendar.updateEvent.mock.calls).toEqual([
    [
      {
        ...TEXT,
        allDay: false,
        startDate: "2027-05-19T00:30:00.000Z",
        endDate: "2027-05-19T05:00:00.000Z",
        timeZone: "Asia/Tokyo",
        endTimeZone: Platform.select({ android: "Asia/Tokyo" })
      }
    ]
  ]);
});

test("clears allDay before setting a time, on iOS only", async () => {
  const entryId = await calendar.createEntry("family", ALL_DAY_ENTRY);

  await calendar.updateEntry(entryId, TIMED_ENTRY);

  const timedUpdate = expect.objectContaining({ startDate: "2027-05-12T00:30:00.000Z" });
  expect(nativeCalendar.updateEvent.mock.calls.flat()).toEqual(
    Platform.select({ ios: [{ allDay: false }, timedUpdate], android: [timedUpdate] })
  );
});

test("rejects, and does not report a missing entry, when the lookup fails", async () => {
  const entryId = await calendar.createEntry("family", ALL_DAY_ENTRY);
  nativeCalendar.findEvent.mockImplementation(() => {
    throw new Error("CALENDAR permission is required");
  });

  await expect(calendar.updateEntry(entryId, ALL_DAY_ENTRY)).rejects.toThrow("permission");
});

test("removes the native event", async () => {
  await calendar.deleteEntry(await calendar.createEntry("family", ALL_DAY_ENTRY));

  expect(nativeCalendar.countEvents()).toBe(0);
});

test("leaves out read-only, unsynced and hidden calendars", async () => {
  const [family] = nativeCalendar.calendars;
  nativeCalendar.calendars.push(
    { ...family, id: "holidays", allowsModifications: false },
    { ...family, id: "unsynced", isSynced: false },
    { ...family, id: "hidden", isVisible: false }
  );

  expect(await calendar.listWritableCalendars()).toMatchObject([{ id: "family" }]);
});

test("marks a calendar of the local account", async () => {
  nativeCalendar.calendars[0].source = Platform.select({
    ios: { name: "Default", type: "local" },
    android: { name: "local account", type: "LOCAL", isLocalAccount: true }
  });

  expect(await calendar.listWritableCalendars()).toMatchObject([
    { accountName: "この端末", isLocal: true }
  ]);
});

test.each([
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"]
])("reports the permission %j as %s", async (response, expected) => {
  nativeCalendar.getPermissions.mockResolvedValue(response);

  expect(await calendar.getPermission()).toBe(expected);
});

test("asks for full access, not write-only access", async () => {
  await calendar.requestPermission();

  expect(nativeCalendar.requestPermissions).toHaveBeenLastCalledWith();
});
