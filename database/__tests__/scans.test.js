import { createSeededDatabase } from "../../test/createSeededDatabase";
import { createEvent, createScan } from "../../test/factories";
import { listScans } from "../scans";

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
