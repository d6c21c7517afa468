import { resetNativeCalendar } from "../../../test/native/calendarModule";

import { createFakeCalendar } from "../../../dev/fakeCalendar";
import { calendar as adapter } from "../../calendar";

jest.mock("../../timeZone", () => ({ getTimeZone: () => "Asia/Tokyo" }));

const ENTRY = { title: "遠足", notes: "", date: "2027-05-12", startTime: null, endTime: null };

describe.each([
  ["fake", createFakeCalendar],
  ["adapter", () => adapter]
])("calendar %s", (_, createCalendar) => {
  let calendar;

  beforeEach(() => {
    resetNativeCalendar();
    calendar = createCalendar();
  });

  test("describes a writable calendar", async () => {
    expect(await calendar.listWritableCalendars()).toContainEqual({
      id: "family",
      title: "家族",
      accountName: "iCloud",
      color: "#E8A33D",
      isLocal: false
    });
  });

  test("gives each entry its own id", async () => {
    const firstId = await calendar.createEntry("family", ENTRY);

    expect(await calendar.createEntry("family", ENTRY)).not.toBe(firstId);
  });

  test("rejects an entry for a calendar that has gone", async () => {
    await expect(calendar.createEntry("gone", ENTRY)).rejects.toThrow();
  });

  test("finds an entry again after it moved to another month", async () => {
    const entryId = await calendar.createEntry("family", ENTRY);
    await calendar.updateEntry(entryId, { ...ENTRY, date: "2027-09-01" });

    expect(await calendar.updateEntry(entryId, ENTRY)).toBe(true);
  });

  test.each([
    ["an all-day", ENTRY],
    ["a timed", { ...ENTRY, notes: "持ち物：水筒", startTime: "09:30", endTime: "14:00" }]
  ])("lists %s entry as identical to itself", async (_name, entry) => {
    const entryId = await calendar.createEntry("family", entry);

    expect(await calendar.listIdenticalEntryIds("family", entry)).toEqual([entryId]);
  });

  test.each([
    { title: "親子遠足" },
    { notes: "8時集合" },
    { date: "2027-05-13" },
    { startTime: "09:00" },
    { endTime: "15:00" },
    { startTime: null, endTime: null }
  ])("does not list an entry that differs in %j as identical", async (difference) => {
    const entry = { ...ENTRY, startTime: "09:30", endTime: "14:00" };
    await calendar.createEntry("family", { ...entry, ...difference });

    expect(await calendar.listIdenticalEntryIds("family", entry)).toEqual([]);
  });

  test("reports that a deleted entry cannot be updated", async () => {
    const entryId = await calendar.createEntry("family", ENTRY);
    await calendar.deleteEntry(entryId);

    expect(await calendar.updateEntry(entryId, ENTRY)).toBe(false);
  });

  test("ignores the deletion of a missing entry", async () => {
    await expect(calendar.deleteEntry("404")).resolves.toBeUndefined();
  });

  test("reports the permission", async () => {
    expect(await calendar.getPermission()).toBe("granted");
  });
});
