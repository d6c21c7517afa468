import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createOcrEngine } from "../../src/reading/createOcrEngine.js";
import { postRead, startCancellableRead } from "../support/client.js";
import { BLANK_PAGE, JPEG_VARIANTS, OUTING_SHEET } from "../support/images.js";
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

test("a text gives its event, and its lines without boxes", async () => {
  const text = "えんだより\r\n\r\n5月12日 遠足 水筒・お弁当・レジャーシート";

  const { body } = await postRead(await startTestServer({ engine }), { text });

  expect(body).toMatchObject({
    candidates: [{ ...OUTING, source: { pageIndex: 0, boundingBox: null } }],
    pageCount: 1,
    pages: [{ quarterTurnCount: 0, jpegBase64: null, lines: [{ boundingBox: null }, {}] }]
  });
});

test("a line's words join to its text, and separate its items", async () => {
  const text = "空き箱とセロハンテープ 2個";

  const { body } = await postRead(await startTestServer({ engine }), { text });

  const [{ words }] = body.pages[0].lines;
  expect(words.join("")).toBe(text);
  expect(words).toEqual(expect.arrayContaining(["と", " "]));
});

test("each uploaded page has its own turn count and lines, even a blank one", async () => {
  const pages = [BLANK_PAGE, await sharp(OUTING_SHEET).rotate(90).toBuffer()];

  const { body } = await postRead(await startTestServer({ engine }), { pages });

  expect(body.pages).toMatchObject([{ quarterTurnCount: 0, lines: [] }, { quarterTurnCount: 3 }]);
  expect(body.pages[1].lines.flatMap(({ words }) => words)).toContain("遠足");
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
