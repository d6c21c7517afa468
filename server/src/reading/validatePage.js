import sharp from "sharp";
import { MAX_PAGE_BYTES, MAX_PAGE_PIXELS } from "../limits.js";
import { ProblemError } from "../problems.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PROBE_SIZE = 64;

// The operation cache would keep decoded pages in memory after their request.
sharp.cache(false);

/** Checks a page by its content, cheapest check first. Rejects with a ProblemError. */
export async function validatePage(page, pageIndex) {
  const name = `pages[${pageIndex}]`;
  const throwUndecodable = (cause) => {
    throw new ProblemError("undecodableImage", `${name} is a truncated or corrupt JPEG`, { cause });
  };

  if (page.length === 0) throw new ProblemError("emptyImage", `${name} is 0 bytes`);
  if (page.length > MAX_PAGE_BYTES) {
    const detail = `${name} is ${page.length} bytes; the limit is ${MAX_PAGE_BYTES}`;
    throw new ProblemError("pageTooLarge", detail);
  }
  // Checked before sharp sees the bytes, so that its other decoders never run on an upload.
  if (!page.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ProblemError("notJpeg", `${name} does not start with the JPEG signature`);
  }

  const image = sharp(page, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUndecodable);
  if (width * height > MAX_PAGE_PIXELS) {
    const detail = `${name} is ${width}x${height} pixels; the limit is ${MAX_PAGE_PIXELS}`;
    throw new ProblemError("tooManyPixels", detail);
  }

  // Only decoding finds a truncated file. A small output lets libjpeg decode at 1/8 scale.
  await image
    .resize(PROBE_SIZE, PROBE_SIZE, { fit: "fill" })
    .raw()
    .toBuffer()
    .catch(throwUndecodable);
}
