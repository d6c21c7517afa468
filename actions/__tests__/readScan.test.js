import { getScan, listBatchScans } from "../../database/scans";
import {
  addDraft,
  restartApp,
  setLocalTime,
  setUpActionTests,
  startTestApp,
  waitForBackgroundWork
} from "../../test/coreHelpers";
import { createPdfResponse, createResponsePage } from "../../test/readerResponses";
import { ReadError } from "../../utils/readError";
import { addRemainingPdfPages, addToBatch } from "../batch";
import { readScan } from "../readScan";
import { keepScan, returnScanToDraft, rotatePage, setScanTitle } from "../scans";

setUpActionTests();

let services;
let scan;
let read;

beforeEach(async () => {
  services = await startTestApp();
  read = jest.spyOn(services.reader, "read");
});

function getStoredScan() {
  return getScan(services.database, scan.id);
}

async function addInput(input) {
  await addToBatch(services, [input]);
  [scan] = await listBatchScans(services.database);
}

describe("photos", () => {
  const SHEET = {
    title: "園だより",
    pages: [createResponsePage(["園だより", "遠足"], { quarterTurnCount: 3 })]
  };

  beforeEach(async () => {
    scan = await addDraft(services);
  });

  test("are sent with today's date", async () => {
    await readScan(services, scan.id);

    expect(read.mock.lastCall.slice(0, 2)).toEqual([
      { pagePaths: ["photos/page-1.jpg"] },
      "2027-05-10"
    ]);
  });

  test("store the title, text and rotation that were read", async () => {
    services.reader.setCandidates([], SHEET);

    await readScan(services, scan.id);

    expect(await getStoredScan()).toMatchObject({
      status: "review",
      title: "園だより",
      text: "園だより\n遠足",
      quarterTurnCounts: [3]
    });
  });

  test("of a stored sheet gain their text, and keep the parent's corrections", async () => {
    await keepScan(services, scan.id);
    await setScanTitle(services, scan.id, "大事");
    await rotatePage(services, scan.id, 0);
    services.reader.setCandidates([], SHEET);

    await readScan(services, scan.id);

    expect(await getStoredScan()).toMatchObject({
      status: "done",
      title: "大事",
      text: "園だより\n遠足",
      quarterTurnCounts: [1]
    });
  });

  test("are kept after a failure, with its code", async () => {
    services.reader.setMode("timeout");

    await expect(readScan(services, scan.id)).rejects.toMatchObject({ code: "timeout" });

    expect(await getStoredScan()).toMatchObject({
      status: "failed",
      errorCode: "timeout",
      pagePaths: ["photos/page-1.jpg"]
    });
  });

  test("ignore a response that arrives after Cancel", async () => {
    const controller = new AbortController();
    read.mockImplementation(async () => controller.abort());

    await expect(readScan(services, scan.id, controller)).rejects.toMatchObject({
      code: "cancelled"
    });

    expect((await getStoredScan()).status).toBe("draft");
  });

  test.each([
    ["reading", "pending"],
    ["review", "fixed"]
  ])("in %s are a draft again after a restart", async (status, mode) => {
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
  ])("read in mode %s have the status %s once Review closes", async (mode, expected) => {
    services.reader.setMode(mode);
    await Promise.allSettled([readScan(services, scan.id)]);

    await returnScanToDraft(services, scan.id);

    expect((await getStoredScan()).status).toBe(expected);
  });
});

describe("a PDF", () => {
  beforeEach(async () => {
    await addInput({ kind: "pdf", uri: "picked.pdf", name: "5月号.pdf", size: 1000 });
    services.reader.setCandidates([], createPdfResponse(4, 6));
  });

  test("that is read twice has only the latest rendered pages", async () => {
    await readScan(services, scan.id);
    await readScan(services, scan.id);

    const { pdfPath, pagePaths } = await getStoredScan();
    expect(pagePaths).toHaveLength(4);
    expect(await services.photos.list()).toEqual([pdfPath, ...pagePaths]);
  });

  test("fails as storageFailed when its pages cannot be stored", async () => {
    services.photos.setFailing(true);

    await expect(readScan(services, scan.id)).rejects.toMatchObject({ code: "storageFailed" });
  });

  test("continues after the pages that were read", async () => {
    await readScan(services, scan.id);
    await keepScan(services, scan.id);

    const draft = await addRemainingPdfPages(services, scan.id);
    await readScan(services, draft.id);

    expect(read.mock.lastCall[0]).toEqual({ pdfPath: "photos/page-1.pdf", firstPageIndex: 4 });
    expect((await getStoredScan()).pdfPath).toBeNull();
  });
});

test("a text is sent, and stays as it was pasted", async () => {
  await addInput({ kind: "text", text: "遠足\n\n５月１２日" });
  services.reader.setCandidates([], { pages: [createResponsePage(["遠足", "5月12日"])] });

  await readScan(services, scan.id);

  expect(read.mock.lastCall[0]).toEqual({ text: "遠足\n\n５月１２日" });
  expect((await getStoredScan()).text).toBe("遠足\n\n５月１２日");
});

describe("the phone", () => {
  async function leaveAppAndFail() {
    services.appActivity.setInBackground(true);
    throw new ReadError("network");
  }

  async function readUntilReturn() {
    const outcome = readScan(services, scan.id).catch((error) => error.code);
    await waitForBackgroundWork();
    const backgroundCallCount = read.mock.calls.length;
    services.appActivity.setInBackground(false);
    return { backgroundCallCount, outcome: await outcome };
  }

  beforeEach(async () => {
    scan = await addDraft(services);
  });

  test("cannot lock its screen until the reading ends", async () => {
    const controller = new AbortController();
    services.reader.setMode("pending");
    const reading = readScan(services, scan.id, controller);
    await waitForBackgroundWork();
    expect(services.appActivity.canScreenLock()).toBe(false);

    controller.abort();
    await Promise.allSettled([reading]);

    expect(services.appActivity.canScreenLock()).toBe(true);
  });

  test("repeats an interrupted reading on return to the app", async () => {
    read.mockImplementationOnce(leaveAppAndFail);

    expect(await readUntilReturn()).toMatchObject({
      backgroundCallCount: 1,
      outcome: { candidates: [{ title: "遠足" }] }
    });
  });

  test("repeats it only once", async () => {
    read.mockImplementation(leaveAppAndFail);

    expect((await readUntilReturn()).outcome).toBe("network");
    expect(read).toHaveBeenCalledTimes(2);
  });

  test("does not repeat a reading that failed in the foreground", async () => {
    read.mockRejectedValueOnce(new ReadError("network"));

    expect((await readUntilReturn()).outcome).toBe("network");
  });
});

test("sends the day on which the sheet was added, also when it is read later", async () => {
  const draft = await addDraft(services);
  setLocalTime("2027-05-13T12:00");

  await readScan(services, draft.id);

  expect(read.mock.lastCall[1]).toBe("2027-05-10");
});
