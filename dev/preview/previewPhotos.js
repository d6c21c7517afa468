import { clear, del, entries, set } from "idb-keyval";

import { renderPage, renderThumbnail } from "../../services/pageImage";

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

  async function storePhoto({ page, thumbnail }) {
    const path = `photos/${crypto.randomUUID()}.jpg`;
    const photo = {
      page,
      thumbnail: thumbnail ?? (await fetchBlob(await renderThumbnail(getBlobUri(page))))
    };
    await set(path, photo);
    photosByPath.set(path, photo);
    return path;
  }

  return {
    importPage: async (sourceUri) =>
      storePhoto({ page: await fetchBlob(await renderPage(sourceUri)) }),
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

    findPageFile: (path) => photosByPath.get(path)?.page ?? null,
    copyPage: (path) => storePhoto(photosByPath.get(path))
  };
}
