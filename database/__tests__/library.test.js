import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createChild, createEvent, createScan } from "../../test/factories";
import { listSheets, searchSheets } from "../library";

const createSheet = (id, day, fields) =>
  createScan({ id, createdAt: `2027-05-0${day}T00:00:00.000Z`, ...fields });

let database;

beforeAll(async () => {
  ({ database } = await createSeededDatabase({
    children: [createChild({ id: "hana" })],
    scans: [
      createSheet("draft", 1, { status: "failed" }),
      createSheet("pinned", 2, {
        isPinned: true,
        title: "5月の献立表",
        text: "ｶﾚｰライス\n果汁100%"
      }),
      createSheet("older", 3, { childId: "hana", text: `${"あ".repeat(300)}カレー作り` }),
      createSheet("newer", 4)
    ],
    events: [createEvent({ scanId: "older" })]
  }));
});

async function listIds(parameters) {
  return (await listSheets(database, { limit: 10, ...parameters })).map((scan) => scan.id);
}

test("lists drafts, then pinned sheets, then the newest", async () => {
  expect(await listIds({})).toEqual(["draft", "pinned", "newer", "older"]);
});

test("continues at an offset, and counts a sheet's events", async () => {
  expect(await listSheets(database, { limit: 1, offset: 3 })).toMatchObject([
    { id: "older", eventCount: 1 }
  ]);
});

test.each([
  ["hana", ["older"]],
  ["none", ["draft", "pinned", "newer"]]
])("the filter %s lists %j", async (filter, expected) => {
  expect(await listIds({ filter })).toEqual(expected);
});

test.each([
  ["かれー", ["pinned", "older"]],
  ["５月　カレー", ["pinned"]],
  ["%", ["pinned"]],
  ["_", []],
  ["'; --", []]
])("the query %s finds %j", async (query, expected) => {
  expect(await listIds({ query })).toEqual(expected);
});

test("a search without a word finds nothing", async () => {
  expect(await searchSheets(database, { query: "　", limit: 10 })).toEqual([]);
});
