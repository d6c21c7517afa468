import sharp from "sharp";

import { pickPhotos } from "../support/controls";
import { openPreview } from "../support/preview";
import { expect, test } from "../support/test";

const ROTATE_CLOCKWISE_ORIENTATION = 6;

/** A white image whose top left quarter is black, which shows any rotation or flip. */
function createMarkedImage(width, height) {
  const create = { width: width / 2, height: height / 2, channels: 3, background: "black" };
  return sharp({ create }).extend({ right: width / 2, bottom: height / 2, background: "white" });
}

async function findMarkedCorner(buffer) {
  const pixels = await sharp(buffer).resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer();
  return ["topLeft", "topRight", "bottomLeft", "bottomRight"][pixels.indexOf(Math.min(...pixels))];
}

/** Picks `image` from the library, and describes the stored page, which is also what is uploaded. */
async function importImage(page, image, format) {
  const buffer = await image.toFormat(format).toBuffer();
  await openPreview(page, { path: "/scan", sample: "empty" });
  await pickPhotos(page, [{ name: `photo.${format}`, mimeType: `image/${format}`, buffer }]);

  const storedBase64 = await page.evaluate(async () => {
    const { photos } = globalThis.ashitakuDev.services;
    const bytes = await photos.readBytes((await photos.list())[0]);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  });
  const stored = Buffer.from(storedBase64, "base64");
  const metadata = await sharp(stored).metadata();
  return {
    description: `${metadata.format} ${metadata.width}x${metadata.height}`,
    markedCorner: await findMarkedCorner(stored),
    hasExif: metadata.exif !== undefined
  };
}

test("a small PNG becomes a JPEG and is not enlarged", async ({ page }) => {
  const stored = await importImage(page, createMarkedImage(600, 800), "png");

  expect(stored).toEqual({ description: "jpeg 600x800", markedCorner: "topLeft", hasExif: false });
});

test("a sideways photo is turned upright once and loses its location", async ({ page }) => {
  const image = createMarkedImage(4000, 3000)
    .withMetadata({ orientation: ROTATE_CLOCKWISE_ORIENTATION })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 41/1 0/1" } });

  const stored = await importImage(page, image, "jpeg");

  expect(stored).toEqual({
    description: "jpeg 1500x2000",
    markedCorner: "topRight",
    hasExif: false
  });
});

test("a 48-megapixel photo is reduced to 2000 px", async ({ page }) => {
  const stored = await importImage(page, createMarkedImage(8064, 6048), "jpeg");

  expect(stored).toEqual({
    description: "jpeg 2000x1500",
    markedCorner: "topLeft",
    hasExif: false
  });
});
