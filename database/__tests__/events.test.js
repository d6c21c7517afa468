import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createChild, createEvent, createScan } from "../../test/factories";
import {
  countEvents,
  hasEvents,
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
      { id: "lastYear", date: "2026-05-04", kind: "deadline" }
    ]);
  });

  test.each([
    ["all", ["lastYear", "overdue", "allDay", "morning", "afternoon", "tomorrow"]],
    ["hana", ["allDay", "tomorrow"]],
    ["none", ["lastYear", "overdue", "morning", "afternoon"]]
  ])("upcoming events with filter %s are %j", async (filter, expected) => {
    expect(getIds(await listUpcomingEvents(database, { today, filter, limit: 10 }))).toEqual(
      expected
    );
  });

  test.each([
    [listUpcomingEvents, ["overdue", "allDay"]],
    [listPastEvents, ["submitted", "overdue"]]
  ])("a page of %p starts at its offset", async (listEvents, expected) => {
    expect(getIds(await listEvents(database, { today, limit: 2, offset: 1 }))).toEqual(expected);
  });

  test("past events start with the latest day", async () => {
    const events = await listPastEvents(database, { today, filter: "all", limit: 3 });

    expect(getIds(events)).toEqual(["yesterday", "submitted", "overdue"]);
  });

  test("a date range includes both ends", async () => {
    const range = { startDate: "2027-05-10", endDate: "2027-05-11", filter: "all" };

    expect(getIds(await listEventsBetween(database, range))).toEqual(["submitted", "yesterday"]);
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
