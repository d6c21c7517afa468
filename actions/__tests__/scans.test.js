import { getScan } from "../../database/scans";
import {
  addDraft,
  describeEvents,
  restartApp,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { createReviewRow } from "../../test/factories";
import { removeOrphanedPhotos } from "../photos";
import { readScan } from "../readScan";
import { registerCandidates } from "../registerCandidates";
import { addPages, deleteScan, removePage, returnScanToDraft } from "../scans";

setUpActionTests();

let services;
let scan;

beforeEach(async () => {
  services = await startTestApp();
  scan = await addDraft(services);
});

function addToScan(sourceUris) {
  return addPages(services, { scanId: scan.id, childId: null, sourceUris });
}

function getStoredScan() {
  return getScan(services.database, scan.id);
}

describe("pages", () => {
  test("fills the draft to 4 pages, and counts failed and skipped photos", async () => {
    const result = await addToScan(["a", "corrupt", "b", "c", "d", "e"]);

    expect(result).toMatchObject({ failedCount: 1, skippedCount: 2 });
    expect((await getStoredScan()).pagePaths).toHaveLength(4);
  });

  test("keeps the limit when two additions overlap", async () => {
    await Promise.all([addToScan(["a", "b"]), addToScan(["c", "d"])]);

    expect(await services.photos.list()).toHaveLength(4);
  });

  test("creates no draft when no photo can be imported", async () => {
    expect(await addDraft(services, { sourceUris: ["corrupt"] })).toBeNull();
  });

  test("creates a draft without a child when the chosen child has been deleted", async () => {
    expect((await addDraft(services, { childId: "gone" })).childId).toBeNull();
  });

  test("starts a new draft instead of changing a registered scan", async () => {
    await registerCandidates(services, scan.id, [createReviewRow()]);

    const result = await addToScan(["a"]);

    expect(result.scan.pagePaths).toEqual(["photos/page-2.jpg"]);
  });

  test("removes a page with its file", async () => {
    await addToScan(["a"]);

    await removePage(services, scan.id, "photos/page-1.jpg");

    expect((await getStoredScan()).pagePaths).toEqual(["photos/page-2.jpg"]);
    expect(await services.photos.list()).toEqual(["photos/page-2.jpg"]);
  });

  test("deletes the draft with its last page", async () => {
    await removePage(services, scan.id, "photos/page-1.jpg");

    expect(await getStoredScan()).toBeNull();
  });

  test("removes an orphaned photo at launch", async () => {
    await services.photos.importPage("orphan");

    await restartApp(services);

    expect(await services.photos.list()).toEqual(["photos/page-1.jpg"]);
  });

  test("does not take a photo that is being imported for an orphan", async () => {
    const { importPage } = services.photos;
    services.photos.importPage = async (sourceUri) => {
      const path = await importPage(sourceUri);
      removeOrphanedPhotos(services);
      await waitForBackgroundWork();
      return path;
    };

    await addToScan(["a"]);
    await waitForBackgroundWork();

    expect(await services.photos.list()).toEqual(["photos/page-1.jpg", "photos/page-2.jpg"]);
  });
});

describe("reading", () => {
  test("sends the pages with today's date and moves the scan to review", async () => {
    const read = jest.spyOn(services.reader, "read");

    expect((await readScan(services, scan.id)).candidates).toMatchObject([{ title: "遠足" }]);
    expect(read.mock.calls[0].slice(0, 2)).toEqual([["photos/page-1.jpg"], "2027-05-10"]);
    expect((await getStoredScan()).status).toBe("review");
  });

  test("stores the error code of a failure and keeps the pages", async () => {
    services.reader.setMode("timeout");

    await expect(readScan(services, scan.id)).rejects.toMatchObject({ code: "timeout" });

    expect(await getStoredScan()).toMatchObject({
      status: "failed",
      errorCode: "timeout",
      pagePaths: ["photos/page-1.jpg"]
    });
  });

  test("ignores a response that arrives after Cancel", async () => {
    const controller = new AbortController();
    services.reader.read = async () => {
      controller.abort();
      return [];
    };

    await expect(readScan(services, scan.id, controller)).rejects.toMatchObject({
      code: "cancelled"
    });

    expect((await getStoredScan()).status).toBe("draft");
  });

  test.each([
    ["reading", "pending"],
    ["review", "fixed"]
  ])("returns a scan in %s to draft after a restart", async (status, mode) => {
    services.reader.setMode(mode);
    readScan(services, scan.id);
    await waitForBackgroundWork();
    expect((await getStoredScan()).status).toBe(status);

    await restartApp(services);

    expect((await getStoredScan()).status).toBe("draft");
  });

  test.each([
    ["fixed", "draft"],
    ["timeout", "failed"]
  ])("closing Review after a read in mode %s leaves the status %s", async (mode, expected) => {
    services.reader.setMode(mode);
    await Promise.allSettled([readScan(services, scan.id)]);

    await returnScanToDraft(services, scan.id);

    expect((await getStoredScan()).status).toBe(expected);
  });

  test("never reopens a registered scan", async () => {
    await registerCandidates(services, scan.id, [createReviewRow()]);

    await returnScanToDraft(services, scan.id);

    await expect(readScan(services, scan.id)).rejects.toThrow("its status is done");
  });
});

test.each([
  [true, []],
  [false, ["2027-05-12 遠足"]]
])("deleteScan with shouldDeleteEvents %s leaves %j", async (shouldDeleteEvents, expected) => {
  await registerCandidates(services, scan.id, [createReviewRow()]);

  await deleteScan(services, scan.id, { shouldDeleteEvents });

  expect(await describeEvents(services)).toEqual(expected);
  expect(await services.photos.list()).toEqual([]);
});
