import { getEvent } from "../../database/events";
import {
  describeEntries,
  restartApp,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { createChild, createEvent } from "../../test/factories";
import { exportEvent, exportEvents } from "../calendar";
import { deleteChild, saveChild } from "../children";
import { deleteEvents, saveEvent } from "../events";

setUpActionTests();

const child = createChild();
const event = createEvent({
  id: "trip",
  childId: child.id,
  labels: ["水筒", "帽子"],
  note: "8時集合"
});
const movedEvent = { ...event, date: "2027-05-13" };

function startWithEvent() {
  return startTestApp({ children: [child], events: [event] });
}

async function startWithExportedEvent() {
  const services = await startWithEvent();
  await exportEvent(services, event.id);
  return services;
}

describe("exporting", () => {
  test("creates an entry with the child's name, the items, the note and the mark", async () => {
    const services = await startWithEvent();

    expect(await exportEvent(services, event.id)).toBe("exported");
    expect(services.calendar.getEntries()).toMatchObject([
      {
        calendarId: "family",
        title: "はな：遠足",
        notes: "持ち物：水筒・帽子\n\n8時集合\n\n[あしたく trip]"
      }
    ]);
  });

  test("starts the notes with the dismissal time", async () => {
    const events = [createEvent({ id: "visit", dismissalTime: "12:10" })];
    const services = await startTestApp({ events });

    await exportEvent(services, "visit");

    expect(services.calendar.getEntries()[0].notes).toBe("12:10下校\n\n[あしたく visit]");
  });

  test("creates one entry for a double tap", async () => {
    const services = await startWithEvent();

    await Promise.all([exportEvent(services, event.id), exportEvent(services, event.id)]);

    expect(await describeEntries(services)).toEqual(["2027-05-12 はな：遠足"]);
  });

  test.each([
    ["undetermined", "granted", "exported"],
    ["undetermined", "denied", "permissionDenied"],
    ["denied", "granted", "permissionDenied"]
  ])("with permission %s and the answer %s returns %s", async (permission, answer, expected) => {
    const services = await startWithEvent();
    services.calendar.setPermission(permission, answer);

    expect(await exportEvent(services, event.id)).toBe(expected);
  });

  test.each([null, "removed"])("needs a calendar when exportCalendarId is %s", async (id) => {
    const services = await startWithEvent();
    await services.settings.update({ exportCalendarId: id });

    expect(await exportEvent(services, event.id)).toBe("needsCalendar");
  });

  test("recreates an entry that was deleted outside the app", async () => {
    const services = await startWithExportedEvent();
    await services.calendar.deleteEntry("entry-1");

    await exportEvent(services, event.id);

    expect((await getEvent(services.database, event.id)).calendarEventId).toBe("entry-2");
  });

  test("creates no second entry when the update fails", async () => {
    const services = await startWithExportedEvent();
    jest.spyOn(services.calendar, "updateEntry").mockRejectedValue(new Error("injected"));

    await expect(exportEvent(services, event.id)).rejects.toThrow("injected");

    expect(await describeEntries(services)).toHaveLength(1);
  });

  test("completes an export at the next launch when its link could not be stored", async () => {
    const services = await startWithEvent();
    const { createEntry } = services.calendar;
    jest.spyOn(services.calendar, "createEntry").mockImplementationOnce((...parameters) => {
      jest.spyOn(services.database, "transact").mockRejectedValueOnce(new Error("disk full"));
      return createEntry(...parameters);
    });
    await exportEvents(services, [event.id]);

    await restartApp(services);

    expect((await getEvent(services.database, event.id)).calendarEventId).toBe("entry-1");
  });

  test.each([
    [undefined, "family"],
    [true, "local"]
  ])(
    "to another calendar with shouldMove %s leaves the entry in %s",
    async (shouldMove, calendarId) => {
      const services = await startWithExportedEvent();
      await services.settings.update({ exportCalendarId: "local" });

      await exportEvent(services, event.id, { shouldMove });

      expect(services.calendar.getEntries()).toMatchObject([{ calendarId }]);
    }
  );

  test("applies an edit that is saved while the entry is being created", async () => {
    const services = await startWithEvent();
    const { createEntry } = services.calendar;
    services.calendar.createEntry = async (...parameters) => {
      saveEvent(services, movedEvent);
      await waitForBackgroundWork();
      return createEntry(...parameters);
    };

    await exportEvent(services, event.id);

    expect(await describeEntries(services)).toEqual(["2027-05-13 はな：遠足"]);
  });

  test("lists each calendar year once for a bulk export", async () => {
    const events = [createEvent(), createEvent(), createEvent()];
    const services = await startTestApp({ events });
    jest.spyOn(services.calendar, "listEntries");

    await exportEvents(
      services,
      events.map(({ id }) => id)
    );

    expect(services.calendar.listEntries.mock.calls.sort()).toEqual([
      ["family", 2026],
      ["family", 2027],
      ["family", 2028]
    ]);
  });

  test("continues a bulk export after a failure, and reports progress and failures", async () => {
    const events = [createEvent({ title: "遠足" }), createEvent({ title: "参観日" })];
    const services = await startTestApp({ events });
    jest.spyOn(services.calendar, "createEntry").mockRejectedValueOnce(new Error("injected"));
    const onProgress = jest.fn();

    const result = await exportEvents(services, [events[0].id, events[1].id], { onProgress });

    expect(result).toMatchObject({ exportedCount: 1, failedEvents: [{ title: "遠足" }] });
    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });
});

describe("changing an exported event", () => {
  test("updates its entry", async () => {
    const services = await startWithExportedEvent();

    const result = await saveEvent(services, movedEvent);

    expect(result.event.isCalendarOutdated).toBe(false);
    expect(await describeEntries(services)).toEqual(["2027-05-13 はな：遠足"]);
  });

  test.each([
    ["the calendar fails", (calendar) => calendar.setFailing(true)],
    ["permission was revoked", (calendar) => calendar.setPermission("denied")]
  ])("marks it out of date when %s", async (_, breakCalendar) => {
    const services = await startWithExportedEvent();
    breakCalendar(services.calendar);

    const result = await saveEvent(services, movedEvent);

    expect(result.event).toMatchObject({ date: "2027-05-13", isCalendarOutdated: true });
  });

  test("retries a failed update at the next launch", async () => {
    const services = await startWithExportedEvent();
    services.calendar.setFailing(true);
    await saveEvent(services, movedEvent);
    services.calendar.setFailing(false);

    await restartApp(services);

    expect(await describeEntries(services)).toEqual(["2027-05-13 はな：遠足"]);
  });

  test("unlinks an entry that was deleted outside the app, without recreating it", async () => {
    const services = await startWithExportedEvent();
    await services.calendar.deleteEntry("entry-1");

    const result = await saveEvent(services, movedEvent);

    expect(result.event.calendarEventId).toBeNull();
    expect(await describeEntries(services)).toEqual([]);
  });

  test("renames the entry with the child", async () => {
    const services = await startWithExportedEvent();

    await saveChild(services, { ...child, name: "そら" });

    expect(await describeEntries(services)).toEqual(["2027-05-12 そら：遠足"]);
  });

  test("drops a deleted child's name from the entry", async () => {
    const services = await startWithExportedEvent();

    await deleteChild(services, child.id, { shouldDeleteEvents: false });

    expect(await describeEntries(services)).toEqual(["2027-05-12 遠足"]);
  });
});

describe("deleting an exported event", () => {
  test.each([
    [true, []],
    [false, ["2027-05-12 はな：遠足"]]
  ])("with shouldRemoveEntries %s leaves %j", async (shouldRemoveEntries, expected) => {
    const services = await startWithExportedEvent();

    await deleteEvents(services, [event.id], { shouldRemoveEntries });

    expect(await describeEntries(services)).toEqual(expected);
  });

  test("counts an entry that cannot be removed", async () => {
    const services = await startWithExportedEvent();
    services.calendar.setFailing(true);

    const result = await deleteEvents(services, [event.id], { shouldRemoveEntries: true });

    expect(result).toEqual({ failedEntryCount: 1 });
  });
});
