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

  test("rejects an entry for a deleted calendar", async () => {
    await expect(calendar.createEntry("deleted", ENTRY)).rejects.toThrow();
  });

  test("finds an entry again after it moved to another month", async () => {
    const entryId = await calendar.createEntry("family", ENTRY);
    await calendar.updateEntry(entryId, { ...ENTRY, date: "2027-09-01" });

    expect(await calendar.updateEntry(entryId, ENTRY)).toBe(true);
  });

  test.each([
    ["an all-day", ENTRY],
    ["a timed", { ...ENTRY, notes: "持ち物：水筒", startTime: "09:30", endTime: "14:00" }]
  ])("returns %s entry by its id", async (_name, entry) => {
    const id = await calendar.createEntry("family", entry);

    expect(await calendar.getEntry(id)).toEqual({ ...entry, id, calendarId: "family" });
  });

  test("returns null for a missing entry", async () => {
    expect(await calendar.getEntry("404")).toBeNull();
  });

  test("lists the entries of one year", async () => {
    for (const date of ["2026-12-31", "2027-01-01", "2027-12-31", "2028-01-01"]) {
      await calendar.createEntry("family", { ...ENTRY, date });
    }

    expect(await calendar.listEntries("family", 2027)).toMatchObject([
      { date: "2027-01-01" },
      { date: "2027-12-31" }
    ]);
  });

  test("updates only the notes", async () => {
    const entryId = await calendar.createEntry("family", ENTRY);

    await calendar.updateEntryNotes(entryId, "8時集合");

    expect(await calendar.getEntry(entryId)).toMatchObject({ ...ENTRY, notes: "8時集合" });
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
