import { getEvent } from "../../database/events";
import { listEventsForReview } from "../../database/reviewEvents";
import { getScan } from "../../database/scans";
import {
  addDraft,
  describeEntries,
  describeEvents,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createChild, createEvent, createReviewRow } from "../../test/factories";
import { createReading } from "../../test/reviewHelpers";
import { getMatchQuery } from "../../utils/savedMatch";
import { exportEvent } from "../calendar";
import { registerCandidates } from "../registerCandidates";

setUpActionTests();

async function registerRows(services, rows, options) {
  const scan = await addDraft(services);
  return registerCandidates(services, scan.id, rows.map(createReviewRow), options);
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

describe("a reissued sheet", () => {
  const event = createEvent({
    startTime: "09:00",
    note: "8時集合",
    items: [{ label: "水筒", isPacked: true }, { label: "酔い止め" }]
  });
  const updateEventId = event.id;

  test("adds items and changes the time, keeping the parent's items, packed state and note", async () => {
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

  test("replaces the rain date that it moves the event to, with its calendar entry", async () => {
    const rainDate = createEvent({ date: "2027-05-19", kind: "rainDate" });
    const services = await startTestApp({ events: [event, rainDate] });
    await exportEvent(services, event.id);
    await exportEvent(services, rainDate.id);

    await registerRows(services, [{ updateEventId, date: "2027-05-19" }]);

    expect(await describeEvents(services)).toEqual(["2027-05-19 遠足"]);
    expect(await describeEntries(services)).toEqual(["2027-05-19 遠足"]);
  });

  test("adds the second of two rows that would move one event", async () => {
    const services = await startTestApp({ events: [event] });

    await registerRows(services, [
      { updateEventId, date: "2027-05-20" },
      { updateEventId, date: "2027-05-21" }
    ]);

    expect(await describeEvents(services)).toEqual(["2027-05-20 遠足", "2027-05-21 遠足"]);
  });

  test("takes the event's source, and leaves it to its first sheet", async () => {
    const services = await startTestApp();
    const { events: firstEvents } = await registerRows(services, [{}]);
    const [{ id, scanId: firstScanId }] = firstEvents;
    const reading = createReading({ pageIndex: 1 });

    const { events } = await registerRows(services, [{ updateEventId: id, reading }]);

    expect(events).toMatchObject([{ id, originScanId: firstScanId, reading: { pageIndex: 1 } }]);
    expect(events[0].scanId).not.toBe(firstScanId);
  });
});

test("saves the rows of a stored sheet that is read again", async () => {
  const services = await startTestApp();
  const { events } = await registerRows(services, [{}]);
  const rows = [createReviewRow({ title: "参観日" })];

  await registerCandidates(services, events[0].scanId, rows, { isReread: true });

  expect(await describeEvents(services)).toEqual(["2027-05-12 遠足", "2027-05-12 参観日"]);
});

test("deletes nothing when a row is invalid", async () => {
  const event = createEvent();
  const services = await startTestApp({ events: [event] });

  const registration = registerRows(services, [{ title: "" }], { deletedEventIds: [event.id] });

  await expect(registration).rejects.toThrow();
  expect(await describeEvents(services)).toEqual(["2027-05-12 遠足"]);
});

test("lists for review the child's upcoming events, and those on or read for a row's date", async () => {
  const events = [
    createEvent({ id: "past", date: "2027-05-06" }),
    createEvent({ id: "sameDate", date: "2027-05-07" }),
    createEvent({ id: "upcoming", date: "2027-06-01" }),
    createEvent({ id: "sibling", date: "2027-06-01", childId: "sora" }),
    createEvent({ id: "tooLate", date: "2027-12-01" }),
    createEvent({
      id: "corrected",
      date: "2028-05-07",
      reading: createReading({ date: "2027-05-07" })
    })
  ];
  const { database } = await startTestApp({ events, children: [createChild({ id: "sora" })] });
  const query = getMatchQuery([createReviewRow({ date: "2027-05-07" })], "2027-05-10");

  const listedEvents = await listEventsForReview(database, query);

  expect(listedEvents.map(({ id }) => id)).toEqual(["sameDate", "upcoming", "corrected"]);
});
