import { clear, del, entries, set } from "idb-keyval";

import { renderPage, renderRotatedPage, renderThumbnail } from "../../services/pageImage";

const MISSING_PHOTO_URI = "data:image/jpeg;base64,";

const urisByBlob = new WeakMap();

function getBlobUri(blob) {
  if (!blob) return MISSING_PHOTO_URI;
  if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob));
  return urisByBlob.get(blob);
}

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function createJpegBlob(bytes) {
  return new Blob([bytes], { type: "image/jpeg" });
}

async function readBlob(blob) {
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

/** Photo files in IndexedDB, resized by the same code as on a phone. */
export async function createPreviewPhotos() {
  const photosByPath = new Map(await entries());

  async function storeFile(extension, blobs) {
    const path = `photos/${crypto.randomUUID()}.${extension}`;
    await set(path, blobs);
    photosByPath.set(path, blobs);
    return path;
  }

  async function storePhoto({ page, thumbnail }) {
    return storeFile("jpg", {
      page,
      thumbnail: thumbnail ?? (await fetchBlob(await renderThumbnail(getBlobUri(page))))
    });
  }

  return {
    importPage: async (sourceUri) =>
      storePhoto({ page: await fetchBlob(await renderPage(sourceUri)) }),
    importPdf: async (sourceUri) => storeFile("pdf", { page: await fetchBlob(sourceUri) }),
    /** A download stands in for the share sheet. */
    async sharePage(path, quarterTurnCount) {
      const href = await renderRotatedPage(
        getBlobUri(photosByPath.get(path).page),
        quarterTurnCount
      );
      Object.assign(document.createElement("a"), { href, download: "page.jpg" }).click();
    },
    getUri: (path) => getBlobUri(photosByPath.get(path)?.page),
    getThumbnailUri: (path) => getBlobUri(photosByPath.get(path)?.thumbnail),
    list: async () => [...photosByPath.keys()],
    async remove(path) {
      await del(path);
      photosByPath.delete(path);
    },
    async removeAll() {
      await clear();
      photosByPath.clear();
    },
    async clearCache() {},
    readBytes: (path) => readBlob(photosByPath.get(path)?.page),
    readThumbnailBytes: (path) => readBlob(photosByPath.get(path)?.thumbnail),
    writeBytes: (bytes, thumbnailBytes) =>
      storePhoto({
        page: createJpegBlob(bytes),
        thumbnail: thumbnailBytes && createJpegBlob(thumbnailBytes)
      }),
    writeBase64: async (jpegBase64) =>
      storePhoto({ page: await fetchBlob(`data:image/jpeg;base64,${jpegBase64}`) }),
    writePdfBytes: (bytes) =>
      storeFile("pdf", { page: new Blob([bytes], { type: "application/pdf" }) }),

    findPageFile: (path) => photosByPath.get(path)?.page ?? null,
    copyPage: (path) => storePhoto(photosByPath.get(path))
  };
}
