import { getEvent } from "../../database/events";
import { getScan } from "../../database/scans";
import {
  addDraft,
  describeEntries,
  describeEvents,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createChild, createEvent, createReviewRow } from "../../test/factories";
import { exportEvent } from "../calendar";
import { registerCandidates } from "../registerCandidates";
import { listSavedEventsForReview } from "../review";

setUpActionTests();

async function registerRows(services, rows) {
  const scan = await addDraft(services);
  return registerCandidates(services, scan.id, rows.map(createReviewRow));
}

test("saves the rows with their scan, dropping blank items", async () => {
  const services = await startTestApp();

  const { events } = await registerRows(services, [{ items: ["水筒", " "], startTime: "09:30" }]);

  expect(events).toMatchObject([
    { allDay: false, remindEnabled: true, items: [{ label: "水筒" }] }
  ]);
  expect(await getScan(services.database, events[0].scanId)).toMatchObject({
    status: "done",
    eventCount: 1
  });
});

test("saves once for a double tap", async () => {
  const services = await startTestApp();
  const scan = await addDraft(services);
  const registerScan = () => registerCandidates(services, scan.id, [createReviewRow()]);

  await Promise.all([registerScan(), registerScan()]);

  expect(await describeEvents(services)).toEqual(["2027-05-12 遠足"]);
});

test("saves nothing when one row has no date", async () => {
  const services = await startTestApp();

  await expect(registerRows(services, [{}, { date: null }])).rejects.toThrow();

  expect(await describeEvents(services)).toEqual([]);
});

test.each([
  [null, "none"],
  ["hana", "all"]
])("with the filter on no child, a row for %s leaves it at %s", async (childId, expected) => {
  const services = await startTestApp({ children: [createChild({ id: "hana" })] });
  await services.settings.update({ eventFilter: "none" });

  await registerRows(services, [{ childId }]);

  expect(services.settings.get().eventFilter).toBe(expected);
});

describe("a reissued sheet", () => {
  const event = createEvent({
    startTime: "09:00",
    note: "8時集合",
    items: [{ label: "水筒", isPacked: true }, { label: "酔い止め" }]
  });
  const updateEventId = event.id;

  test("adds items and changes the time, keeping the parent's items, ticks and note", async () => {
    const services = await startTestApp({ events: [event] });

    await registerRows(services, [{ updateEventId, items: ["水 筒", "帽子"], startTime: "10:00" }]);

    expect(await getEvent(services.database, event.id)).toMatchObject({
      startTime: "10:00",
      note: "8時集合",
      items: [{ label: "水筒", isPacked: true }, { label: "酔い止め" }, { label: "帽子" }]
    });
  });

  test("moves the event and its calendar entry, keeping a time that it omits", async () => {
    const services = await startTestApp({ events: [event] });
    await exportEvent(services, event.id);

    const { events } = await registerRows(services, [{ updateEventId, date: "2027-05-20" }]);

    expect(events).toMatchObject([{ id: event.id, startTime: "09:00" }]);
    expect(await describeEntries(services)).toEqual(["2027-05-20 遠足"]);
  });

  test("adds the second of two rows that would move one event", async () => {
    const services = await startTestApp({ events: [event] });

    await registerRows(services, [
      { updateEventId, date: "2027-05-20" },
      { updateEventId, date: "2027-05-21" }
    ]);

    expect(await describeEvents(services)).toEqual(["2027-05-20 遠足", "2027-05-21 遠足"]);
  });

  test("adds a row that was retitled after the update was chosen", async () => {
    const services = await startTestApp({ events: [event] });

    await registerRows(services, [{ updateEventId, title: "参観日" }]);

    expect(await describeEvents(services)).toEqual(["2027-05-12 遠足", "2027-05-12 参観日"]);
  });
});

test("lists for review the saved events with a row's title within 30 days", async () => {
  const events = [
    createEvent({ title: "ＰＴＡ 総会", date: "2027-06-11" }),
    createEvent({ title: "PTA総会", date: "2027-06-12" }),
    createEvent({ title: "遠足" })
  ];
  const services = await startTestApp({ events });
  const rows = [createReviewRow({ title: "PTA総会" }), createReviewRow({ date: null })];

  expect(await listSavedEventsForReview(services, rows)).toMatchObject([{ date: "2027-06-11" }]);
});
