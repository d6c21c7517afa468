import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { buildPdf, drawImage, drawText } from "../../dev/buildPdf.js";
import { createMessageReply } from "../../dev/fakeProvider.js";
import { createPdfRenderer } from "../../src/workers/createPdfRenderer.js";
import { postRead } from "../support/client.js";
import { BLANK_PAGE } from "../support/images.js";
import { OUTING_PDF } from "../support/pdfs.js";
import { createOutputEntry, EMPTY_OUTPUT } from "../support/providerOutput.js";
import { queryRows } from "../support/testDatabase.js";
import { startProviderServer, startTestServer } from "../support/testServer.js";

const SIX_PAGE_PDF = buildPdf(
  [100, 200, 300, 400, 500, 600].map((width) => ({ size: [width, 1000] }))
);
const PASSWORD_HASH = `<${"ab".repeat(32)}>`;
const ENCRYPTED_PDF = buildPdf([{}], {
  trailerEntries: `/ID [<00> <00>]
    /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`
});

const pdfRenderer = await createPdfRenderer();
afterAll(pdfRenderer.close);

async function postPdf(pdf, fields) {
  const server = await startTestServer({ pdfRenderer });
  return (await postRead(server, { pdf, ...fields })).body;
}

async function measurePages({ pages }) {
  const images = pages.map(({ jpegBase64 }) => sharp(Buffer.from(jpegBase64, "base64")));
  const metadata = await Promise.all(images.map((image) => image.metadata()));
  return metadata.map(({ width, height }) => `${width}x${height}`);
}

describe("a PDF of 6 pages", () => {
  test("gives its first 4 pages as JPEGs, and its page count", async () => {
    const body = await postPdf(SIX_PAGE_PDF);

    expect(body.pageCount).toBe(6);
    expect(await measurePages(body)).toEqual(["200x2000", "400x2000", "600x2000", "800x2000"]);
  });

  test("gives the pages from firstPageIndex", async () => {
    const body = await postPdf(SIX_PAGE_PDF, { firstPageIndex: "4" });

    expect(await measurePages(body)).toEqual(["1000x2000", "1200x2000"]);
  });

  test("refuses a firstPageIndex past its end", async () => {
    expect(await postPdf(SIX_PAGE_PDF, { firstPageIndex: "6" })).toMatchObject({
      code: "invalidField",
      detail: "firstPageIndex is 6; pdf has 6 pages"
    });
  });

  test("counts only the pages that are read against the global cap", async () => {
    await postPdf(SIX_PAGE_PDF, { firstPageIndex: "3" });

    const rows = await queryRows("SELECT points FROM quota_counters WHERE key = 'global_day:all'");
    expect(rows).toEqual([{ points: 3 }]);
  });
});

test.each([
  ["is empty", Buffer.alloc(0), 400, "emptyPdf"],
  ["has no pages", buildPdf([]), 400, "emptyPdf"],
  ["is a JPEG", BLANK_PAGE, 415, "notPdf"],
  ["is cut in half", SIX_PAGE_PDF.subarray(0, SIX_PAGE_PDF.length / 2), 400, "undecodablePdf"],
  ["is corrupt", Buffer.from("%PDF-1.7\nnothing\n%%EOF"), 400, "undecodablePdf"],
  ["needs a password", ENCRYPTED_PDF, 400, "encryptedPdf"],
  ["has one byte too many", Buffer.concat([OUTING_PDF], 20971521), 413, "pdfTooLarge"]
])("a file that %s is refused", async (_, pdf, status, code) => {
  expect(await postPdf(pdf)).toMatchObject({ status, code });
});

test("a PDF of exactly 20 MiB is accepted", async () => {
  expect(await postPdf(Buffer.concat([OUTING_PDF], 20971520))).toMatchObject({ pageCount: 1 });
});

test("a page of 5 meters is rendered at the usual size", async () => {
  const body = await postPdf(buildPdf([{ size: [14400, 14400] }]));

  expect(await measurePages(body)).toEqual(["2000x2000"]);
});

test("an image of 10 gigapixels is refused", async () => {
  const image = { data: deflateSync("0"), width: 100_000, height: 100_000, filter: "FlateDecode" };

  const body = await postPdf(buildPdf([{ content: drawImage(), image }]));

  expect(body).toMatchObject({ status: 413, code: "pdfTooComplex" });
});

test("a scan that cannot be decoded in the memory limit is refused, not left blank", async () => {
  const size = { width: 8000, height: 9000 };
  const options = { progressive: true, chromaSubsampling: "4:4:4" };
  const data = await sharp(BLANK_PAGE).jpeg(options).toBuffer();
  // The decoder allocates by the size in the frame header, so the pixels need not exist.
  const frameOffset = data.indexOf(Buffer.from([0xff, 0xc2]));
  data.writeUInt16BE(size.height, frameOffset + 5);
  data.writeUInt16BE(size.width, frameOffset + 7);

  const body = await postPdf(buildPdf([{ content: drawImage(), image: { data, ...size } }]));

  expect(body).toMatchObject({ status: 413, code: "pdfTooComplex" });
});

test("content that expands past the memory limit is refused, and the next PDF is read", async () => {
  const content = deflateSync(deflateSync(Buffer.alloc(200_000_000, " "), { level: 1 }));
  const contentEntries = "/Filter [/FlateDecode /FlateDecode]";

  const body = await postPdf(buildPdf([{ content, contentEntries }]));

  expect(body).toMatchObject({ status: 413, code: "pdfTooComplex" });
  expect(await postPdf(OUTING_PDF)).toMatchObject({ pageCount: 1 });
});

test("content that takes too long to draw is refused", async () => {
  const renderer = await createPdfRenderer({ timeoutMs: 300 });
  onTestFinished(renderer.close);
  const pdf = buildPdf([{ content: "0 0 m 595 1 l 300 842 l f\n".repeat(100_000) }]);

  await expect(renderer.renderPdf(pdf, 0)).rejects.toMatchObject({ code: "pdfTooComplex" });
});

test("a PDF that waits too long for the renderer gets 429", async () => {
  const server = await startTestServer({ pdfRenderer, timeouts: { queueTimeoutMs: 1 } });

  const { body } = await postRead(server, { pdf: SIX_PAGE_PDF });

  expect(body).toMatchObject({ status: 429, code: "queueFull" });
});

test("the provider gets a PDF's pages as images, and its entries get the text's boxes", async () => {
  const reply = createMessageReply({ ...EMPTY_OUTPUT, entries: [createOutputEntry({ page: 2 })] });
  const server = await startProviderServer([reply], { pdfRenderer });
  const pdf = buildPdf([{}, { content: drawText("5月12日　遠足", 119, 421) }]);

  const { body } = await postRead(server, { pdf });

  const blocks = server.provider.requests[0].body.messages[0].content;
  expect(blocks.map(({ type }) => type)).toEqual(["text", "image", "text", "image", "text"]);
  expect(body.candidates[0].source).toMatchObject({
    pageIndex: 1,
    boundingBox: { x: expect.closeTo(0.2, 2), y: expect.closeTo(0.487, 2) }
  });
});
