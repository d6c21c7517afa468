import sharp from "sharp";

/** Every page is scaled to this longest side, so that later stages can state sizes in pixels. */
export const PAGE_SIZE = 2000;

// libvips would otherwise keep recent pages in its operation cache.
sharp.cache(false);

/** Decodes a JPEG of any color space to a gray image, as displayed after EXIF orientation. */
export async function decodePage(jpeg) {
  const { data, info } = await sharp(jpeg, { failOn: "error" })
    .autoOrient()
    .resize(PAGE_SIZE, PAGE_SIZE, { fit: "inside" })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}
