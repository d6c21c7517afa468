import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_PAGE_SIDE = 2000;
const MAX_THUMBNAIL_SIDE = 640;
const JPEG_QUALITY = 0.8;

/** The manipulator applies EXIF rotation while decoding, and writes none of the source's EXIF. */
async function renderJpeg(sourceUri, maxSide, quarterTurnCount = 0) {
  const context = ImageManipulator.manipulate(sourceUri);
  if (quarterTurnCount > 0) context.rotate(quarterTurnCount * 90);
  // A decoded 48-megapixel photo holds about 190 MB, too much to leave to garbage collection.
  const nativeObjects = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSide) {
      context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Returns the URI of a temporary upright JPEG, reduced to the upload size and never enlarged. */
export function renderPage(sourceUri) {
  return renderJpeg(sourceUri, MAX_PAGE_SIDE);
}

export function renderRotatedPage(pageUri, quarterTurnCount) {
  return renderJpeg(pageUri, MAX_PAGE_SIDE, quarterTurnCount);
}

export function renderThumbnail(pageUri) {
  return renderJpeg(pageUri, MAX_THUMBNAIL_SIDE);
}
