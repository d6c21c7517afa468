import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createChild, createEvent, createScan } from "../../test/factories";
import {
  countEvents,
  findRainDateEvent,
  hasEvents,
  listDayMarkers,
  listEventsBetween,
  listPastEvents,
  listUpcomingEventIds,
  listUpcomingEvents,
  searchEvents
} from "../events";

const today = "2027-05-12";

async function createDatabaseWith(eventOverrides) {
  const { database } = await createSeededDatabase({
    children: [createChild({ id: "hana" })],
    scans: [createScan({ id: "sheet" })],
    events: eventOverrides.map(createEvent)
  });
  return database;
}

function getIds(events) {
  return events.map((event) => event.id);
}

describe("lists", () => {
  let database;

  beforeAll(async () => {
    database = await createDatabaseWith([
      { id: "tomorrow", date: "2027-05-13", childId: "hana", calendarEventId: "entry" },
      { id: "afternoon", startTime: "13:00", scanId: "sheet" },
      { id: "morning", startTime: "09:00" },
      { id: "allDay", childId: "hana" },
      { id: "yesterday", date: "2027-05-11" },
      { id: "submitted", date: "2027-05-10", kind: "deadline", isSubmitted: true },
      { id: "overdue", date: "2027-05-05", kind: "deadline" },
      { id: "expired", date: "2027-05-04", kind: "deadline" }
    ]);
  });

  test.each([
    ["all", 10, ["overdue", "allDay", "morning", "afternoon", "tomorrow"]],
    ["all", 2, ["overdue", "allDay"]],
    ["hana", 10, ["allDay", "tomorrow"]],
    ["none", 10, ["overdue", "morning", "afternoon"]]
  ])("upcoming events with filter %s and limit %i are %j", async (filter, limit, expected) => {
    expect(getIds(await listUpcomingEvents(database, { today, filter, limit }))).toEqual(expected);
  });

  test("past events start with the latest day", async () => {
    const events = await listPastEvents(database, { today, filter: "all", limit: 3 });

    expect(getIds(events)).toEqual(["yesterday", "submitted", "overdue"]);
  });

  test("a date range includes both ends", async () => {
    const range = { startDate: "2027-05-10", endDate: "2027-05-11", filter: "all" };

    expect(getIds(await listEventsBetween(database, range))).toEqual(["submitted", "yesterday"]);
  });

  test("a day has one marker for each child", async () => {
    const range = { startDate: today, endDate: today, filter: "all" };

    expect(await listDayMarkers(database, range)).toEqual([
      { date: today, childId: "hana" },
      { date: today, childId: null }
    ]);
  });

  test("the ids to export start today", async () => {
    const ids = await listUpcomingEventIds(database, { today });

    expect(ids).toEqual(["allDay", "morning", "afternoon", "tomorrow"]);
  });

  test.each([
    [undefined, { eventCount: 8, exportedCount: 1 }],
    [{ childId: "hana" }, { eventCount: 2, exportedCount: 1 }],
    [{ scanId: "sheet" }, { eventCount: 1, exportedCount: 0 }]
  ])("the counts for %j are %j", async (scope, expected) => {
    expect(await countEvents(database, scope)).toEqual(expected);
  });

  test("hasEvents tells a filled database from an empty one", async () => {
    expect(await hasEvents(database)).toBe(true);
    expect(await hasEvents(await createDatabaseWith([]))).toBe(false);
  });
});

describe("searchEvents", () => {
  test.each([
    ["ぷーる", ["pool"]],
    ["ﾌﾟｰﾙ", ["pool"]],
    ["ごーぐる", ["pool"]],
    ["ｐｔａ", ["meeting"]],
    ["体育館", ["meeting"]],
    ["総会　体育館", ["meeting"]],
    ["総会 プール", []],
    ["開きゴーグル", []],
    ["予備日", ["rain"]],
    ["%", ["meeting"]],
    ["_", []],
    ["'\"\\", []],
    ["　", []]
  ])("finds for %s the events %j", async (query, expected) => {
    const database = await createDatabaseWith([
      { id: "pool", title: "プール開き", labels: ["ゴーグル"] },
      { id: "meeting", title: "PTA総会", note: "体育館\n出席率50％" },
      { id: "rain", kind: "rainDate" }
    ]);

    expect(getIds(await searchEvents(database, { query, today, limit: 10 }))).toEqual(expected);
  });

  test("lists the nearest upcoming events first, then the latest past ones", async () => {
    const dates = ["2027-05-01", "2027-06-01", "2027-05-11", "2027-05-12"];
    const database = await createDatabaseWith(dates.map((date) => ({ id: date, date })));

    const events = await searchEvents(database, { query: "遠足", today, limit: 3 });

    expect(getIds(events)).toEqual(["2027-05-12", "2027-06-01", "2027-05-11"]);
  });
});

test.each([
  [{ title: "親子遠足" }, true],
  [{ title: "親子遠足（雨天予備日）" }, true],
  [{ title: "遠足予備日", scanId: "sheet" }, true],
  [{ title: "遠足予備日" }, false],
  [{ title: "予備日", scanId: "sheet" }, false],
  [{ title: "運動会", scanId: "sheet" }, false],
  [{ title: "親子遠足", childId: "hana" }, false],
  [{ title: "親子遠足", date: "2027-05-11" }, false],
  [{ title: "親子遠足", date: "2027-10-20" }, false],
  [{ title: "親子遠足", kind: "event" }, false]
])("%j is the rain date of 親子遠足: %s", async (overrides, expected) => {
  const database = await createDatabaseWith([
    { date: "2027-05-19", kind: "rainDate", ...overrides }
  ]);
  const event = createEvent({ title: "親子遠足", scanId: "sheet" });

  expect((await findRainDateEvent(database, event)) !== null).toBe(expected);
});
