import { clear, del, entries, set } from "idb-keyval";

import { renderPage, renderThumbnail } from "../../services/pageImage";

const MISSING_PHOTO_URI = "data:image/jpeg;base64,";

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Photo files in IndexedDB, resized by the same code as on a phone. */
export async function createPreviewPhotos() {
  const photosByPath = new Map();

  function rememberPhoto(path, { page, thumbnail }) {
    const uris = { uri: URL.createObjectURL(page), thumbnailUri: URL.createObjectURL(thumbnail) };
    photosByPath.set(path, { page, thumbnail, ...uris });
  }

  async function storePhoto({ page, thumbnail }) {
    const path = `photos/${crypto.randomUUID()}.jpg`;
    await set(path, { page, thumbnail });
    rememberPhoto(path, { page, thumbnail });
    return path;
  }

  async function storePage(pageUri) {
    const thumbnail = await fetchBlob(await renderThumbnail(pageUri));
    return storePhoto({ page: await fetchBlob(pageUri), thumbnail });
  }

  for (const [path, blobs] of await entries()) rememberPhoto(path, blobs);

  return {
    importPage: async (sourceUri) => storePage(await renderPage(sourceUri)),
    getUri: (path) => photosByPath.get(path)?.uri ?? MISSING_PHOTO_URI,
    getThumbnailUri: (path) => photosByPath.get(path)?.thumbnailUri ?? MISSING_PHOTO_URI,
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
    async readBytes(path) {
      const photo = photosByPath.get(path);
      return photo ? new Uint8Array(await photo.page.arrayBuffer()) : null;
    },
    writeBytes: (bytes) =>
      storePage(URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }))),

    findPageFile: (path) => photosByPath.get(path)?.page ?? null,
    copyPage: (path) => storePhoto(photosByPath.get(path))
  };
}
