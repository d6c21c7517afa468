import { listBatchScans } from "../../database/scans";
import { setUpActionTests, startTestApp, waitForBackgroundWork } from "../../test/coreHelpers";
import { ReadError } from "../../utils/readError";
import { addToBatch } from "../batch";
import { createReadingQueue } from "../readingQueue";

setUpActionTests();

let services;
let scans;
let read;

beforeEach(async () => {
  services = await startTestApp();
  await addToBatch(
    services,
    ["a", "b", "c"].map((text) => ({ kind: "text", text }))
  );
  scans = await listBatchScans(services.database);
  read = jest.spyOn(services.reader, "read");
});

function createQuotaError(retryDelayMs) {
  return new ReadError("quotaExceeded", undefined, { retryDelayMs });
}

async function takeText(queue) {
  return (await queue.takeNextResult(() => {}))?.scan.text ?? null;
}

function listSentTexts() {
  return read.mock.calls.map(([source]) => source.text);
}

async function listStatuses() {
  return (await listBatchScans(services.database)).map((scan) => scan.status);
}

test("sends one request at a time", async () => {
  services.reader.setMode("pending");

  createReadingQueue(services, scans);
  await waitForBackgroundWork();

  expect(listSentTexts()).toEqual(["a"]);
});

test("has read the next sheet by the time that it is taken", async () => {
  const queue = createReadingQueue(services, scans);
  const onWait = jest.fn();
  await takeText(queue);
  await waitForBackgroundWork();

  expect((await queue.takeNextResult(onWait)).progress).toEqual({ number: 2, count: 3 });
  expect(onWait).not.toHaveBeenCalled();
});

test("skips a sheet that fails, and reports it", async () => {
  read.mockRejectedValueOnce(new ReadError("server"));
  const queue = createReadingQueue(services, scans);

  expect([await takeText(queue), await takeText(queue)]).toEqual(["b", "c"]);
  expect(queue.failures).toMatchObject([{ scan: { text: "a" }, code: "server" }]);
});

test("waits for the per-minute quota's Retry-After before it sends anything more", async () => {
  read.mockRejectedValueOnce(createQuotaError(30_000));
  const queue = createReadingQueue(services, scans);
  await waitForBackgroundWork();

  await jest.advanceTimersByTimeAsync(29_999);
  expect(listSentTexts()).toEqual(["a"]);
  await jest.advanceTimersByTimeAsync(1);

  expect(await takeText(queue)).toBe("a");
});

test("sends nothing more once the daily quota is exceeded", async () => {
  read.mockRejectedValueOnce(createQuotaError(3_600_000));
  const queue = createReadingQueue(services, scans);

  expect(await takeText(queue)).toBeNull();
  expect(listSentTexts()).toEqual(["a"]);
  expect(queue.failures).toHaveLength(3);
});

test("reports the refusal of a single sheet without waiting", async () => {
  read.mockRejectedValueOnce(createQuotaError(30_000));

  expect(await takeText(createReadingQueue(services, [scans[0]]))).toBeNull();
});

test("repeats a sheet before the rest", async () => {
  const queue = createReadingQueue(services, scans);
  await takeText(queue);

  queue.repeatScan();

  expect([await takeText(queue), await takeText(queue)]).toEqual(["a", "b"]);
});

test("leaves every sheet a draft when it stops", async () => {
  const queue = createReadingQueue(services, scans);
  await takeText(queue);

  await queue.stopReading();

  expect(await listStatuses()).toEqual(["draft", "draft", "draft"]);
});

test("sends no further sheet after Cancel", async () => {
  services.reader.setMode("pending");
  const onWait = jest.fn();
  const result = createReadingQueue(services, scans).takeNextResult(onWait);
  await waitForBackgroundWork();

  onWait.mock.lastCall[0].cancel();

  expect(await result).toBeNull();
  expect(listSentTexts()).toEqual(["a"]);
});
