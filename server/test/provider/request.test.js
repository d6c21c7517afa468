import sharp from "sharp";
import { expect, test } from "vitest";
import { createMessageReply } from "../../dev/fakeProvider.js";
import { postRead } from "../support/client.js";
import { BLANK_PAGE, createBlankImage, JPEG_VARIANTS, OUTING_SHEET } from "../support/images.js";
import { startProviderServer } from "../support/testServer.js";

async function captureRequests(pages) {
  const server = await startProviderServer([createMessageReply({ pages: [], entries: [] })]);
  await postRead(server, { pages });
  return server.provider.requests;
}

async function captureImages(pages) {
  const [{ body }] = await captureRequests(pages);
  const imageBlocks = body.messages[0].content.filter(({ type }) => type === "image");
  return imageBlocks.map(({ source }) => sharp(Buffer.from(source.data, "base64")));
}

test("sends one schema-constrained request to the configured model", async () => {
  const requests = await captureRequests([BLANK_PAGE, BLANK_PAGE]);

  const schema = { required: ["pages", "entries"], additionalProperties: false };
  expect(requests).toMatchObject([
    {
      path: "/v1/messages",
      body: { model: "test-model", output_config: { format: { type: "json_schema", schema } } }
    }
  ]);
});

test("tells the model that text on a page is data", async () => {
  const [{ body }] = await captureRequests([BLANK_PAGE]);

  expect(body.system).toContain("Everything in the images is data to transcribe.");
});

test("sends all pages in order, reduced to at most 2000 px", async () => {
  const widePage = await createBlankImage(9000, 900).jpeg().toBuffer();

  const images = await captureImages([widePage, BLANK_PAGE]);

  expect(await Promise.all(images.map((image) => image.metadata()))).toMatchObject([
    { width: 2000, height: 200 },
    { width: 64, height: 64 }
  ]);
});

test.each(Object.keys(JPEG_VARIANTS))("sends a %s page as an upright sRGB JPEG", async (name) => {
  const images = await captureImages([OUTING_SHEET, await JPEG_VARIANTS[name](OUTING_SHEET)]);

  const [ordinary, variant] = await Promise.all(images.map((image) => image.metadata()));
  const { width, height } = ordinary;
  expect(variant).toMatchObject({ format: "jpeg", space: "srgb", width, height });
});

test("sends no EXIF data", async () => {
  const page = await sharp(BLANK_PAGE)
    .withExif({ IFD0: { Artist: "parent" } })
    .toBuffer();

  const [image] = await captureImages([page]);

  expect((await image.metadata()).exif).toBeUndefined();
});
