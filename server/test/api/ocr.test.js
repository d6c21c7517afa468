import { afterAll, beforeAll, expect, test } from "vitest";
import { createOcrEngine } from "../../src/reading/createOcrEngine.js";
import { postRead, startCancellableRead } from "../support/client.js";
import { createBlankImage, JPEG_VARIANTS, OUTING_SHEET } from "../support/images.js";
import { startTestServer } from "../support/testServer.js";

const OUTING = { date: "2027-05-12", title: "遠足", items: ["水筒", "お弁当", "レジャーシート"] };

let engine;
beforeAll(async () => {
  engine = await createOcrEngine({ workerCount: 1 });
});
afterAll(() => engine.close());

async function readPage(page) {
  const { body } = await postRead(await startTestServer({ engine }), { pages: [page] });
  return body.candidates;
}

test.each(Object.keys(JPEG_VARIANTS))("a JPEG that is %s reads like an ordinary one", async (name) => {
  expect(await readPage(await JPEG_VARIANTS[name](OUTING_SHEET))).toMatchObject([OUTING]);
});

test.each([
  [1, 1],
  [20_000, 2]
])("a blank page of %ix%i pixels has no candidates", async (width, height) => {
  expect(await readPage(await createBlankImage(width, height).jpeg().toBuffer())).toEqual([]);
});

test("an OCR read that passes the deadline gets 504", async () => {
  const server = await startTestServer({ engine, timeouts: { deadlineMs: 300 } });

  const { body } = await postRead(server, { pages: Array(4).fill(OUTING_SHEET) });

  expect(body).toMatchObject({ status: 504, code: "deadlineExceeded" });
});

test("a client disconnect ends the OCR read, and the next read succeeds", async () => {
  const reads = [];
  function readSheet(input, options) {
    reads.push(engine.readSheet(input, options));
    return reads.at(-1);
  }
  const server = await startTestServer({ engine: { readSheet } });
  const cancelRead = startCancellableRead(server, { pages: Array(4).fill(OUTING_SHEET) });
  await expect.poll(() => reads, { interval: 5 }).toHaveLength(1);

  await cancelRead();

  await expect(reads[0]).rejects.toMatchObject({ name: "AbortError" });
  expect(await readPage(OUTING_SHEET)).toMatchObject([OUTING]);
});
