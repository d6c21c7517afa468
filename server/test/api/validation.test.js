import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createForm, postRead, sendRequest } from "../support/client.js";
import { BLANK_PAGE, createBlankImage, OUTING_SHEET, padPage } from "../support/images.js";
import { createEntry } from "../support/printedSheets.js";
import { createFixedEngine, startTestServer } from "../support/testServer.js";

const PNG_PAGE = await createBlankImage(64, 64).png().toBuffer();
const PROGRESSIVE_PAGE = await sharp(OUTING_SHEET).jpeg({ progressive: true }).toBuffer();
const TRUNCATED = "pages[1] is a truncated or corrupt JPEG";

test("GET /healthz reports ok", async () => {
  const response = await sendRequest(await startTestServer(), "get", "/healthz");

  expect(response.body).toEqual({ status: "ok" });
});

test("an unknown route is a problem document", async () => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/read`);

  expect(await response.json()).toMatchObject({ status: 404, code: "notFound" });
});

test("POST /read returns every field of a candidate", async () => {
  const entry = createEntry({ items: ["水筒"], startTime: "09:30", audience: ["年中"] });
  const server = await startTestServer({ engine: createFixedEngine([entry]) });

  const { body } = await postRead(server);

  expect(body.candidates).toEqual([
    {
      date: "2027-05-12",
      title: "遠足",
      titleSuggestions: [],
      items: ["水筒"],
      itemSuggestions: [],
      confidence: 0.9,
      startTime: "09:30",
      endTime: null,
      dismissalTime: null,
      note: null,
      kind: "event",
      audience: ["年中"],
      warnings: [],
      source: { pageIndex: 0, text: "5月12日 遠足", boundingBox: null }
    }
  ]);
});

test("more than 1000 candidates are refused, not cut off", async () => {
  const entries = Array.from({ length: 1001 }, (_, index) => createEntry({ title: `${index}` }));
  const server = await startTestServer({ engine: createFixedEngine(entries) });

  expect((await postRead(server)).body).toMatchObject({ status: 413, code: "tooManyCandidates" });
});

describe("fields", () => {
  test.each([
    [{ pages: null }, "expected exactly one of pages, pdf and text"],
    [{ text: "遠足", pdf: Buffer.from("%PDF-") }, "expected exactly one of pages, pdf and text"],
    [{ text: ["遠足", "水筒"] }, 'text is ["遠足","水筒"]; expected 1 text field'],
    [{ pdf: "letter.pdf" }, 'pdf is "letter.pdf"; expected 1 file part'],
    [{ firstPageIndex: "0" }, 'firstPageIndex is "0"; expected only with pdf'],
    [{ firstPageIndex: "-1" }, 'firstPageIndex is "-1"; expected an integer from 0'],
    [{ pages: "page.jpg" }, 'pages is "page.jpg"; expected 1 to 4 file parts'],
    [{ scanDate: null }, "scanDate is missing; expected a calendar date as YYYY-MM-DD"],
    [{ scanDate: "2027-02-30" }, 'scanDate is "2027-02-30"; expected a calendar date'],
    [{ scanDate: "2027/04/28" }, 'scanDate is "2027/04/28"; expected a calendar date'],
    [{ scanDate: "0009-04-28" }, 'scanDate is "0009-04-28"; expected a year from 2000 to 2999'],
    [{ scanDate: ["2027-04-28", "2027-04-29"] }, 'scanDate is ["2027-04-28","2027-04-29"]'],
    [{ timeZone: null }, "timeZone is missing; expected an IANA time zone name"],
    [{ timeZone: "Asia/Nowhere" }, 'timeZone is "Asia/Nowhere"; expected an IANA time zone name'],
    [{ "scanDate[0]": "2027-04-28" }, "scanDate[0]: Field name nesting too deep"],
    [{ childName: "はな" }, 'Unrecognized key: "childName"']
  ])("%j is refused", async (fields, detail) => {
    const { body } = await postRead(await startTestServer(), fields);

    expect(body).toMatchObject({ code: "invalidField", detail: expect.stringContaining(detail) });
  });

  test("a page without a filename is refused, not skipped", async () => {
    const form = createForm();
    form.append("pages", new Blob([BLANK_PAGE]), "");

    const { body } = await postRead(await startTestServer(), {}, { body: form });

    expect(body).toMatchObject({ code: "invalidField", detail: "pages: filename is missing" });
  });

  test("a file under another name is refused", async () => {
    const { body } = await postRead(await startTestServer(), { pages: null, image: [BLANK_PAGE] });

    expect(body).toMatchObject({ code: "invalidField", detail: "image: Unexpected file field" });
  });

  test.each([
    ["JSON", "application/json"],
    ["multipart without a boundary", "multipart/form-data"],
    ["multipart without its parts", "multipart/form-data; boundary=boundary"]
  ])("a body that is %s is refused", async (_, contentType) => {
    const options = { body: "{}", headers: { "content-type": contentType } };

    const { body } = await sendRequest(await startTestServer(), "post", "/read", options);

    expect(body).toMatchObject({ status: 400, code: "malformedUpload" });
  });
});

describe("pages", () => {
  test.each([
    ["an empty file", Buffer.alloc(0), 400, "emptyImage", "pages[1] is 0 bytes"],
    ["a PNG", PNG_PAGE, 415, "notJpeg", "pages[1] does not start with the JPEG signature"],
    ["a cut header", OUTING_SHEET.subarray(0, 100), 400, "undecodableImage", TRUNCATED],
    ["cut pixel data", OUTING_SHEET.subarray(0, -5000), 400, "undecodableImage", TRUNCATED],
    ["a cut last row", OUTING_SHEET.subarray(0, -20), 400, "undecodableImage", TRUNCATED],
    ["a cut last scan", PROGRESSIVE_PAGE.subarray(0, -20), 400, "undecodableImage", TRUNCATED],
    [
      "one byte too many",
      padPage(BLANK_PAGE, 3145729),
      413,
      "pageTooLarge",
      "pages[1] is 3145729 bytes; the limit is 3145728"
    ]
  ])("a second page with %s is refused", async (_, page, status, code, detail) => {
    const { body } = await postRead(await startTestServer(), { pages: [BLANK_PAGE, page] });

    expect(body).toMatchObject({ status, code, detail });
  });

  test("four pages of exactly 3 MiB are accepted", async () => {
    const pages = Array(4).fill(padPage(BLANK_PAGE, 3145728));

    expect((await postRead(await startTestServer(), { pages })).status).toBe(200);
  });

  test("five pages are refused", async () => {
    const { body } = await postRead(await startTestServer(), { pages: Array(5).fill(BLANK_PAGE) });

    expect(body).toMatchObject({ status: 413, code: "tooManyPages" });
  });

  test("exactly 25 megapixels are accepted", async () => {
    const page = await createBlankImage(5000, 5000).jpeg().toBuffer();

    expect((await postRead(await startTestServer(), { pages: [page] })).status).toBe(200);
  });

  test("more than 25 megapixels are refused", async () => {
    const page = await createBlankImage(5001, 5000).jpeg().toBuffer();

    const { body } = await postRead(await startTestServer(), { pages: [page] });

    expect(body).toMatchObject({
      code: "tooManyPixels",
      detail: "pages[0] is 5001x5000 pixels; the limit is 25000000"
    });
  });
});

describe("text", () => {
  test.each([
    ["no characters", "", 400, "emptyText"],
    ["only whitespace", " \u3000\n", 400, "emptyText"],
    ["10,001 characters", "あ".repeat(10_001), 413, "textTooLong"],
    ["100,000 characters", "あ".repeat(100_000), 413, "textTooLong"]
  ])("with %s is refused", async (_, text, status, code) => {
    expect((await postRead(await startTestServer(), { text })).body).toMatchObject({ status, code });
  });

  test.each([
    ["surrogate pairs", "𠮷".repeat(10_000)],
    ["line breaks, which are sent as CRLF", "あ\n".repeat(5000)]
  ])("of 10,000 code points with %s is accepted", async (_, text) => {
    expect((await postRead(await startTestServer(), { text })).status).toBe(200);
  });
});
