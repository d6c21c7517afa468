import { listAllEvents } from "../../database/events";
import { getScan, listBatchScans } from "../../database/scans";
import { describeEvents, setUpActionTests, startTestApp } from "../../test/coreHelpers";
import { createEvent, createScan } from "../../test/factories";
import { addToBatch } from "../batch";
import { deleteScan, returnScanToDraft, rotatePage } from "../scans";

setUpActionTests();

const BOX = { x: 0, y: 0, width: 1, height: 0.5 };

let services;

beforeEach(async () => {
  services = await startTestApp({
    scans: [createScan({ id: "original", pagePaths: ["a", "b"] }), createScan({ id: "reissue" })],
    events: [
      createEvent({
        title: "遠足",
        scanId: "reissue",
        originScanId: "original",
        reading: { pageIndex: 0, boundingBox: BOX }
      }),
      createEvent({ title: "参観", scanId: "reissue" })
    ]
  });
});

test.each([
  [false, ["2027-05-12 遠足", "2027-05-12 参観"]],
  [true, ["2027-05-12 遠足"]]
])(
  "deleting a reissue with shouldDeleteEvents %s leaves %j",
  async (shouldDeleteEvents, expected) => {
    await deleteScan(services, "reissue", { shouldDeleteEvents });

    expect(await describeEvents(services)).toEqual(expected);
  }
);

test("a reissued event returns to its first sheet, without its position on the reissue", async () => {
  await deleteScan(services, "reissue");

  expect(await listAllEvents(services.database)).toMatchObject([
    { scanId: "original", reading: { pageIndex: null, boundingBox: null } },
    { scanId: null }
  ]);
});

test("deleting a scan removes its files", async () => {
  await addToBatch(services, [
    { kind: "image", uri: "a" },
    { kind: "pdf", uri: "b", name: "b.pdf", size: 1 }
  ]);

  for (const { id } of await listBatchScans(services.database)) await deleteScan(services, id);

  expect(await services.photos.list()).toEqual([]);
});

test("closing Review does not reopen a scan that is done", async () => {
  await returnScanToDraft(services, "original");

  expect((await getScan(services.database, "original")).status).toBe("done");
});

test.each([
  [1, [0, 1]],
  [4, [0, 0]]
])("%i rotations of the second page give %j", async (rotationCount, expected) => {
  for (let index = 0; index < rotationCount; index++) await rotatePage(services, "original", 1);

  expect((await getScan(services.database, "original")).quarterTurnCounts).toEqual(expected);
});
