import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createEvent, createScan } from "../../test/factories";
import { getLatestDraft, listScans } from "../scans";

const records = {
  scans: [
    createScan({ id: "failed", status: "failed", createdAt: "2027-05-02T00:00:00.000Z" }),
    createScan({ id: "done", createdAt: "2027-05-03T00:00:00.000Z" }),
    createScan({ id: "draft", status: "draft", createdAt: "2027-05-01T00:00:00.000Z" })
  ],
  events: [createEvent({ scanId: "done" })]
};

test("lists the newest scans with their event counts", async () => {
  const { database } = await createSeededDatabase(records);

  expect(await listScans(database, { limit: 2 })).toMatchObject([
    { id: "done", eventCount: 1 },
    { id: "failed", eventCount: 0 }
  ]);
});

test("takes a failed scan as the latest draft", async () => {
  const { database } = await createSeededDatabase(records);

  expect((await getLatestDraft(database)).id).toBe("failed");
});
