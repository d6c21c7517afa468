const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END_MARKER = [0xff, 0xd9];

/** In-memory photo files. A source URI that contains "corrupt" fails to import. */
export function createFakePhotos() {
  const bytesByPath = new Map();
  let writtenCount = 0;
  let isFailing = false;

  async function writeBytes(bytes) {
    if (isFailing) throw new Error("injected photo write failure");
    writtenCount += 1;
    const path = `photos/page-${writtenCount}.jpg`;
    bytesByPath.set(path, bytes.slice());
    return path;
  }

  return {
    async importPage(sourceUri) {
      if (sourceUri.includes("corrupt")) throw new Error(`cannot decode ${sourceUri}`);
      const content = new TextEncoder().encode(sourceUri);
      return writeBytes(Uint8Array.of(...JPEG_SIGNATURE, ...content, ...JPEG_END_MARKER));
    },
    getUri: (path) => `file:///documents/${path}`,
    getThumbnailUri: (path) => `file:///documents/thumbnails/${path}`,
    list: async () => [...bytesByPath.keys()],
    async remove(path) {
      bytesByPath.delete(path);
    },
    removeAll: async () => bytesByPath.clear(),
    async clearCache() {},
    readBytes: async (path) => bytesByPath.get(path) ?? null,
    writeBytes,

    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    }
  };
}
