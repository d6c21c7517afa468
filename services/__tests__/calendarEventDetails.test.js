import { Platform } from "react-native";

import { toEntry, toEventDetails } from "../calendarEventDetails";
import { getTimeZone } from "../timeZone";

jest.mock("../timeZone", () => ({ getTimeZone: jest.fn() }));

function convertEntry(timeZone, date, startTime = null, endTime = null) {
  getTimeZone.mockReturnValue(timeZone);
  return toEventDetails({ title: "遠足", notes: "", date, startTime, endTime });
}

describe("on the day of a daylight-saving change", () => {
  test("an all-day entry starts on its day although midnight is skipped", () => {
    const { startDate } = convertEntry("America/Santiago", "2027-09-05");

    expect(startDate.toISOString()).toBe(
      Platform.select({ ios: "2027-09-05T04:00:00.000Z", android: "2027-09-05T00:00:00.000Z" })
    );
  });

  test.each([
    ["America/Santiago", "2027-09-05", "00:30", "02:00", "04:30", "05:00"],
    ["America/New_York", "2027-03-14", "01:45", "02:15", "06:45", "07:15"],
    ["America/New_York", "2027-03-14", "02:30", "03:15", "07:30", "08:15"],
    ["Europe/Berlin", "2027-03-28", "01:45", "02:15", "00:45", "01:15"],
    ["America/New_York", "2027-11-07", "00:30", "02:30", "04:30", "07:30"]
  ])("in %s on %s, %s to %s is %s to %s UTC", (timeZone, date, startTime, endTime, ...expected) => {
    const { startDate, endDate } = convertEntry(timeZone, date, startTime, endTime);

    expect([startDate, endDate]).toEqual(expected.map((time) => new Date(`${date}T${time}Z`)));
  });
});

test.each([
  ["Asia/Tokyo", null, null],
  ["America/Los_Angeles", null, null],
  ["America/Los_Angeles", "21:30", "23:00"]
])("in %s, an entry from %s to %s is read back as written", (timeZone, startTime, endTime) => {
  const details = convertEntry(timeZone, "2027-05-12", startTime, endTime);

  expect(toEntry(details)).toMatchObject({ date: "2027-05-12", startTime, endTime });
});

test("an event without notes is read as having empty notes", () => {
  const details = convertEntry("Asia/Tokyo", "2027-05-12");

  expect(toEntry({ ...details, notes: null }).notes).toBe("");
});
