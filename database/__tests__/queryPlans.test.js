import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createEvent } from "../../test/factories";
import { listOutdatedEventIds, markEntriesOutdated } from "../calendarLinks";
import {
  countEvents,
  findRainDateEvent,
  getEvent,
  listDayMarkers,
  listEventsBetween,
  listEventsByIds,
  listEventsByScan,
  listEventsByTitle,
  listPastEvents,
  listUpcomingEventIds,
  listUpcomingEvents,
  searchEvents
} from "../events";
import { deleteEventRows, updateItemPacked, writeEvents } from "../eventWrites";
import { getNotificationIds, listEventsToRemind, updateNotificationIds } from "../reminders";
import { hasScansInProgress, listScans } from "../scans";

const today = "2027-05-12";
const range = { startDate: today, endDate: today };

/** Returns the steps of the plans of the statements that `query` runs. */
async function explainQuery(query, parameter) {
  const { connection } = await createSeededDatabase();
  const steps = [];
  const explain =
    (method) =>
    async (sql, parameters = []) => {
      const rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...rows.map((row) => row.detail));
      return connection[method](sql, parameters);
    };
  await query(
    {
      getAll: explain("getAllAsync"),
      getFirst: explain("getFirstAsync"),
      run: explain("runAsync")
    },
    parameter
  );
  return steps;
}

const filteredCases = [
  listUpcomingEvents,
  listPastEvents,
  listEventsBetween,
  listDayMarkers
].flatMap((query) => [
  [query, { today, ...range, limit: 50, filter: "all" }, "events_by_date"],
  [query, { today, ...range, limit: 50, filter: "none" }, "events_by_child"],
  [query, { today, ...range, limit: 50, filter: "hana" }, "events_by_child"]
]);

test.each([
  ...filteredCases,
  [getEvent, "id", "sqlite_autoindex_events_1"],
  [listEventsByIds, ["id"], "sqlite_autoindex_events_1"],
  [listEventsByScan, "id", "events_by_scan"],
  [listEventsByTitle, [{ title: "遠足", ...range }], "events_by_title"],
  [listUpcomingEventIds, { today }, "events_by_date"],
  [searchEvents, { query: "遠足", today, limit: 50 }, "events_by_date"],
  [countEvents, { childId: "id" }, "events_by_child"],
  [findRainDateEvent, createEvent(), "events_by_child"],
  [listEventsToRemind, { today, reminderCount: 71 }, "events_to_remind"],
  [getNotificationIds, undefined, "events_with_notification"],
  [updateNotificationIds, [["id", null]], "sqlite_autoindex_events_1"],
  [listOutdatedEventIds, undefined, "events_with_outdated_entry"],
  [markEntriesOutdated, { childId: "id" }, "events_by_child"],
  [writeEvents, [createEvent({ labels: ["水筒"] })], "items_by_event"],
  [deleteEventRows, { scanId: "id" }, "events_by_scan"],
  [updateItemPacked, "id", "sqlite_autoindex_items_1"],
  [listScans, { limit: 50 }, "scans_by_creation"],
  [hasScansInProgress, undefined, "scans_by_status"]
])("%p uses an index and scans no table (case %#)", async (query, parameter, indexName) => {
  const steps = await explainQuery(query, parameter);

  expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName}`));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (events|titled|items|scans)$/));
});

test.each([
  [listUpcomingEvents, "all"],
  [listUpcomingEvents, "hana"],
  [listPastEvents, "all"],
  [listPastEvents, "hana"]
])("%p with filter %s stops at its limit instead of sorting all rows", async (query, filter) => {
  const steps = await explainQuery(query, { today, filter, limit: 50 });

  expect(steps).not.toContain("USE TEMP B-TREE FOR ORDER BY");
});

test("writes 100 events with their items in 3 statements", async () => {
  const transaction = { run: jest.fn() };
  const events = Array.from({ length: 100 }, () => createEvent({ labels: ["水筒", "帽子"] }));

  await writeEvents(transaction, events);

  expect(transaction.run).toHaveBeenCalledTimes(3);
});
