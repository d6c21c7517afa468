const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END_MARKER = [0xff, 0xd9];

function createJpeg(text) {
  return Uint8Array.of(...JPEG_SIGNATURE, ...new TextEncoder().encode(text), ...JPEG_END_MARKER);
}

/** In-memory photo files. A source URI that contains "corrupt" fails to import. */
export function createFakePhotos() {
  const photosByPath = new Map();
  const sharedPages = [];
  let writtenCount = 0;
  let isFailing = false;

  function createPath(extension) {
    if (isFailing) throw new Error("injected photo write failure");
    writtenCount += 1;
    return `photos/page-${writtenCount}.${extension}`;
  }

  async function writePdfBytes(bytes) {
    const path = createPath("pdf");
    photosByPath.set(path, { page: bytes.slice() });
    return path;
  }

  async function writeBytes(bytes, thumbnailBytes) {
    const path = createPath("jpg");
    photosByPath.set(path, {
      page: bytes.slice(),
      thumbnail: thumbnailBytes?.slice() ?? createJpeg(`thumbnail of ${path}`)
    });
    return path;
  }

  return {
    async importPage(sourceUri) {
      if (sourceUri.includes("corrupt")) throw new Error(`cannot decode ${sourceUri}`);
      return writeBytes(createJpeg(sourceUri));
    },
    importPdf: (sourceUri) => writePdfBytes(new TextEncoder().encode(`%PDF-1.7 ${sourceUri}`)),
    async sharePage(path, quarterTurnCount) {
      sharedPages.push({ path, quarterTurnCount });
    },
    getUri: (path) => `file:///documents/${path}`,
    getThumbnailUri: (path) => `file:///documents/thumbnails/${path}`,
    list: async () => [...photosByPath.keys()],
    async remove(path) {
      photosByPath.delete(path);
    },
    removeAll: async () => photosByPath.clear(),
    async clearCache() {},
    readBytes: async (path) => photosByPath.get(path)?.page ?? null,
    readThumbnailBytes: async (path) => photosByPath.get(path)?.thumbnail ?? null,
    writeBytes,
    writeBase64: (jpegBase64) =>
      writeBytes(Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0))),
    writePdfBytes,

    sharedPages,
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    }
  };
}
