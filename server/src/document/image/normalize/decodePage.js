import sharp from "sharp";
import { convertToGray } from "./convertToGray.js";

/** Every page is scaled to this longest side, so that later stages can state sizes in pixels. */
const PAGE_SIZE = 2000;
// A thinner image holds no text, and would have an empty thumbnail.
const MIN_SIDE = 64;

// libvips would otherwise keep recent pages in its operation cache.
sharp.cache(false);

/** Decodes a JPEG of any color space to a gray image, as displayed after EXIF orientation. */
export async function decodePage(jpeg) {
  const source = sharp(jpeg, { autoOrient: true, failOn: "error" });
  const { width, height } = (await source.metadata()).autoOrient;
  const scaleSide = (side) =>
    Math.max(MIN_SIDE, Math.round((side * PAGE_SIZE) / Math.max(width, height)));
  const { data, info } = await source
    .resize(scaleSide(width), scaleSide(height), { fit: "fill" })
    .removeAlpha()
    .toColorspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: convertToGray(data), width: info.width, height: info.height };
}
