import { readFileSync } from "node:fs";
import sharp from "sharp";

/** Prints "5月12日 遠足 水筒・お弁当・レジャーシート". */
export const OUTING_SHEET = readFileSync(
  new URL("../sheets/cases/acceptance-3.jpg", import.meta.url)
);

export function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

export const BLANK_PAGE = await createBlankImage(64, 64).jpeg().toBuffer();

/** Decoders ignore bytes after the end of the image, so the result is still a valid JPEG. */
export function padPage(page, byteCount) {
  return Buffer.concat([page], byteCount);
}

/** Each converts an upright sRGB JPEG to one that displays the same. */
export const JPEG_VARIANTS = {
  greyscale: (page) => sharp(page).toColourspace("b-w").jpeg().toBuffer(),
  CMYK: (page) => sharp(page).toColourspace("cmyk").jpeg().toBuffer(),
  progressive: (page) => sharp(page).jpeg({ progressive: true }).toBuffer(),
  "EXIF-rotated": (page) =>
    sharp(page).rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  "EXIF-mirrored": (page) => sharp(page).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer()
};
