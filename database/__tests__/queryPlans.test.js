import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createEvent } from "../../test/factories";
import { listOutdatedEventIds, markEntriesOutdated } from "../calendarLinks";
import { listUnassignedDuplicates } from "../duplicateEvents";
import {
  countEvents,
  getEvent,
  listEventsBetween,
  listEventsByIds,
  listEventsByScan,
  listPastEvents,
  listUpcomingEventIds,
  listUpcomingEvents,
  searchEvents
} from "../events";
import { deleteEventRows, updateItemPacked, writeEvents } from "../eventWrites";
import { listSheets } from "../library";
import { listUnansweredOutings } from "../rainDates";
import { getNotificationIds, findLastReminderDate, updateNotificationIds } from "../reminders";
import { hasScansInProgress, listBatchScans } from "../scans";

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

const filteredCases = [listUpcomingEvents, listPastEvents, listEventsBetween].flatMap((query) => [
  [query, { today, ...range, limit: 50, filter: "all" }, "events_by_date"],
  [query, { today, ...range, limit: 50, filter: "none" }, "events_by_child"],
  [query, { today, ...range, limit: 50, filter: "hana" }, "events_by_child"]
]);

test.each([
  ...filteredCases,
  [getEvent, "id", "sqlite_autoindex_events_1"],
  [listEventsByIds, ["id"], "sqlite_autoindex_events_1"],
  [listEventsByScan, "id", "events_by_scan"],
  [listUnassignedDuplicates, "id", "events_by_child"],
  [listUnansweredOutings, { today }, "events_by_date"],
  [listUpcomingEventIds, { today }, "events_by_date"],
  [searchEvents, { query: "遠足", today, limit: 50 }, "events_by_date"],
  [countEvents, { childId: "id" }, "events_by_child"],
  [listUpcomingEvents, { today, limit: 50, filter: "hana" }, "events_to_submit"],
  [findLastReminderDate, { today, reminderCount: 71 }, "events_to_remind"],
  [getNotificationIds, undefined, "events_with_notification"],
  [updateNotificationIds, [["id", null]], "sqlite_autoindex_events_1"],
  [listOutdatedEventIds, undefined, "events_with_outdated_entry"],
  [markEntriesOutdated, { childId: "id" }, "events_by_child"],
  [writeEvents, [createEvent({ labels: ["水筒"] })], "items_by_event"],
  [deleteEventRows, { scanId: "id" }, "events_by_scan"],
  [updateItemPacked, "id", "sqlite_autoindex_items_1"],
  [listSheets, { limit: 50 }, "scans_in_library"],
  [listSheets, { filter: "hana", limit: 50 }, "scans_by_child"],
  [listBatchScans, undefined, "scans_in_batch"],
  [hasScansInProgress, undefined, "scans_by_status"]
])("%p uses an index and scans no table (case %#)", async (query, parameter, indexName) => {
  const steps = await explainQuery(query, parameter);

  expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName}`));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (events|titled|items|scans)$/));
});

describe.each(["all", "hana"])("with filter %s", (filter) => {
  const SORT_STEP = "USE TEMP B-TREE FOR ORDER BY";

  test("past events are read in index order up to the limit", async () => {
    expect(await explainQuery(listPastEvents, { today, filter, limit: 50 })).not.toContain(
      SORT_STEP
    );
  });

  test("upcoming events are merged in index order, and only the page is sorted", async () => {
    const steps = await explainQuery(listUpcomingEvents, { today, filter, limit: 50 });

    expect(steps).toContain("MERGE (UNION ALL)");
    expect(steps.indexOf(SORT_STEP)).toBe(steps.length - 1);
  });
});

test("writing 100 events takes no more round trips than writing one", async () => {
  async function countRoundTrips(eventCount) {
    const transaction = { run: jest.fn() };
    const events = Array.from({ length: eventCount }, () =>
      createEvent({ labels: ["水筒", "帽子"] })
    );
    await writeEvents(transaction, events);
    return transaction.run.mock.calls.length;
  }

  expect(await countRoundTrips(100)).toBe(await countRoundTrips(1));
});
