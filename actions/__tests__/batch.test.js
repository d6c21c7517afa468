import { getScan, listBatchScans } from "../../database/scans";
import {
  addDraft,
  restartApp,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { addToBatch, clearBatch, removePage, resumeDraft, startSheetAtPage } from "../batch";
import { removeOrphanedPhotos } from "../photos";
import { keepScan } from "../scans";

setUpActionTests();

const PDF = { kind: "pdf", uri: "picked.pdf", name: "園だより.pdf", size: 1000 };

let services;
let scan;

beforeEach(async () => {
  services = await startTestApp();
  scan = await addDraft(services);
});

function addPhotos(uris) {
  const inputs = uris.map((uri) => ({ kind: "image", uri }));
  return addToBatch(services, inputs, { shouldContinueSheet: true });
}

async function listPageCounts() {
  return (await listBatchScans(services.database)).map((draft) => draft.pagePaths.length);
}

test("reports a photo that cannot be imported, and keeps the others", async () => {
  const result = await addPhotos(["a", "corrupt", "b"]);

  expect(result).toEqual({ addedCount: 2, problems: ["unreadable"] });
  expect(await listPageCounts()).toEqual([3]);
});

test("stops at 40 photos, also when two additions overlap", async () => {
  const uris = Array(20).fill("a");

  const results = await Promise.all([addPhotos(uris), addPhotos(uris)]);

  expect(results[1].problems).toEqual(["batchFull"]);
  expect(await services.photos.list()).toHaveLength(40);
});

test("creates a draft without a child when the chosen child has been deleted", async () => {
  await clearBatch(services);

  expect((await addDraft(services, { childId: "gone" })).childId).toBeNull();
});

test("never adds a page to a kept sheet", async () => {
  await keepScan(services, scan.id);

  await addPhotos(["a"]);

  expect(await listBatchScans(services.database)).toMatchObject([
    { pagePaths: ["photos/page-2.jpg"] }
  ]);
});

test("keeps photos, PDFs and texts, in order and with their files, over a restart", async () => {
  await addPhotos(["a"]);
  await addToBatch(services, [PDF, { kind: "text", text: " 5月12日\r\n遠足 " }]);
  await startSheetAtPage(services, "photos/page-2.jpg");

  await restartApp(services);

  expect(await listBatchScans(services.database)).toMatchObject([
    { pagePaths: ["photos/page-1.jpg"] },
    { pagePaths: ["photos/page-2.jpg"] },
    { title: "園だより", pdfPath: "photos/page-3.pdf" },
    { text: "5月12日\n遠足" }
  ]);
  expect(await services.photos.list()).toHaveLength(3);
});

test("resuming a draft twice lists it once", async () => {
  await clearBatch(services);

  await resumeDraft(services, scan.id);
  await resumeDraft(services, scan.id);

  expect(await listPageCounts()).toEqual([1]);
});

test("removes a page with its file", async () => {
  await addPhotos(["a"]);

  await removePage(services, "photos/page-1.jpg");

  expect((await getScan(services.database, scan.id)).pagePaths).toEqual(["photos/page-2.jpg"]);
  expect(await services.photos.list()).toEqual(["photos/page-2.jpg"]);
});

test("deletes the draft with its last page", async () => {
  await removePage(services, "photos/page-1.jpg");

  expect(await getScan(services.database, scan.id)).toBeNull();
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

  await addPhotos(["a"]);
  await waitForBackgroundWork();

  expect(await services.photos.list()).toEqual(["photos/page-1.jpg", "photos/page-2.jpg"]);
});
