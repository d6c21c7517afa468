import { listChildren } from "../../database/children";
import { listAllEvents } from "../../database/events";
import { getScan } from "../../database/scans";
import { setLocalTime, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createChild, createEvent, createScan } from "../../test/factories";
import { listPromotions } from "../../utils/grades";
import { exportEvents } from "../calendar";
import { refreshOutdatedEntries } from "../calendarEntries";
import { deleteChild, promoteChildren, saveChild } from "../children";

setUpActionTests();

const COLOR = "#E57F9A";

test("lists children in the order in which they were added", async () => {
  const services = await startTestApp();

  const first = await saveChild(services, { name: " はな ", color: COLOR });
  await saveChild(services, { name: "あお", color: COLOR });
  await saveChild(services, { ...first, className: "うさぎ組" });

  expect(await listChildren(services.database)).toMatchObject([{ name: "はな" }, { name: "あお" }]);
});

test("refuses an eleventh child, even when two are added at once", async () => {
  const services = await startTestApp({
    children: Array.from({ length: 9 }, (_, index) => createChild({ name: `子${index}` }))
  });

  const results = await Promise.allSettled(
    ["はな", "そら"].map((name) => saveChild(services, { name, color: COLOR }))
  );

  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected"]);
});

test("refuses a second child with one name, even when both are added at once", async () => {
  const services = await startTestApp();

  await Promise.allSettled([1, 2].map(() => saveChild(services, { name: "はな", color: COLOR })));

  expect(await listChildren(services.database)).toHaveLength(1);
});

describe("deleting two children and keeping their events", () => {
  async function exportToFamily(services, ids) {
    await services.settings.update({ exportCalendarId: "family" });
    await exportEvents(services, ids);
  }

  async function deleteBoth(hanaEvent, soraEvent, prepareServices) {
    const services = await startTestApp({
      children: [createChild({ id: "hana" }), createChild({ id: "sora", name: "そら" })],
      events: [
        createEvent({ id: "first", title: "プール", childId: "hana", ...hanaEvent }),
        createEvent({ id: "second", title: "プール", childId: "sora", ...soraEvent })
      ]
    });
    await prepareServices?.(services);
    await deleteChild(services, "hana");
    await deleteChild(services, "sora");
    await refreshOutdatedEntries(services);
    return { services, events: await listAllEvents(services.database) };
  }

  test("merges the same event into one, with the items and notes of both", async () => {
    const { events } = await deleteBoth(
      { labels: ["水着", "タオル"], note: "検温" },
      { labels: ["水着", "ゴーグル"], note: "爪を切る" }
    );

    expect(events).toMatchObject([{ childId: null, note: "検温\n爪を切る" }]);
    expect(events[0].items.map((item) => item.label)).toEqual(["水着", "タオル", "ゴーグル"]);
  });

  test.each([
    [{ startTime: "09:00" }, { startTime: "13:00" }],
    [{ date: "2027-05-12" }, { date: "2027-05-13" }],
    [{ kind: "deadline", isSubmitted: true }, { kind: "deadline" }],
    [{ note: "あ".repeat(300) }, { note: "い".repeat(300) }]
  ])("keeps both of two events that differ (case %#)", async (hanaEvent, soraEvent) => {
    const { events } = await deleteBoth(hanaEvent, soraEvent);

    expect(events).toHaveLength(2);
  });

  test.each([[["first"]], [["second"]], [["first", "second"]]])(
    "leaves one calendar entry when %j were exported",
    async (ids) => {
      const { services } = await deleteBoth({}, {}, (app) => exportToFamily(app, ids));

      expect(services.calendar.getEntries()).toMatchObject([{ title: "プール" }]);
    }
  );
});

describe("deleteChild", () => {
  const child = createChild();
  const scan = createScan({ childId: child.id });
  const records = {
    children: [child],
    scans: [scan],
    events: [createEvent({ childId: child.id })]
  };

  test.each([
    [true, []],
    [false, [{ childId: null }]]
  ])("with shouldDeleteEvents %s leaves %j", async (shouldDeleteEvents, expected) => {
    const services = await startTestApp(records);

    await deleteChild(services, child.id, { shouldDeleteEvents });

    expect(await listAllEvents(services.database)).toMatchObject(expected);
  });

  test("clears the child from scans", async () => {
    const services = await startTestApp(records);

    await deleteChild(services, child.id, { shouldDeleteEvents: true });

    expect((await getScan(services.database, scan.id)).childId).toBeNull();
  });

  test("resets a filter on the child", async () => {
    const services = await startTestApp(records);
    await services.settings.update({ eventFilter: child.id });

    await deleteChild(services, child.id);

    expect(services.settings.get().eventFilter).toBe("all");
  });
});

describe("a new school year", () => {
  async function startInNextYear() {
    const services = await startTestApp();
    const fields = { name: "はな", color: COLOR, grade: "age5", className: "ぞう組" };
    const children = [
      await saveChild(services, fields),
      await saveChild(services, { ...fields, name: "あお" })
    ];
    setLocalTime("2028-04-01T08:00");
    return { services, children };
  }

  test("moves up only the chosen child, once, and clears the old class", async () => {
    const { services, children } = await startInNextYear();

    await promoteChildren(services, { [children[0].id]: "" });
    await promoteChildren(services, { [children[0].id]: "" });

    expect(await listChildren(services.database)).toMatchObject([
      { grade: "elementary1", className: null },
      { grade: "age5", className: "ぞう組" }
    ]);
  });

  test("does not repeat a declined offer", async () => {
    const { services } = await startInNextYear();

    await promoteChildren(services, {});

    expect(listPromotions(await listChildren(services.database), "2028-04-01")).toEqual([]);
  });

  test("keeps the offer after a rename, but not after the grade is edited", async () => {
    const { services, children } = await startInNextYear();

    await saveChild(services, { ...children[0], name: "そら" });
    await saveChild(services, { ...children[1], grade: "elementary1", className: "1組" });

    expect(listPromotions(await listChildren(services.database), "2028-04-01")).toMatchObject([
      { child: { name: "そら" }, nextGrade: "elementary1" }
    ]);
  });
});
