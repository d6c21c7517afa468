function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** In-memory backup files. The picker is cancelled until `setPickedBytes` gives it a file. */
export function createFakeBackupFiles() {
  const filesByUri = new Map();
  const sharedFiles = [];
  const savedFiles = [];
  let pickedBytes = null;

  return {
    async create(fileName) {
      const uri = `file:///cache/${fileName}`;
      const chunks = [];
      return {
        async write(bytes) {
          chunks.push(bytes.slice());
        },
        async finish() {
          filesByUri.set(uri, { fileName, bytes: concatenateChunks(chunks) });
          return uri;
        },
        async discard() {
          filesByUri.delete(uri);
        }
      };
    },
    async share(uri) {
      if (!filesByUri.has(uri)) throw new Error(`${uri} does not exist`);
      sharedFiles.push(filesByUri.get(uri));
    },
    async saveToDirectory(uri) {
      savedFiles.push(filesByUri.get(uri));
      return true;
    },
    async pick() {
      const bytes = pickedBytes;
      if (bytes === null) return null;
      return {
        size: bytes.length,
        readRange: async (offset, length) => bytes.slice(offset, offset + length)
      };
    },

    getSavedFiles: () => savedFiles,
    getSharedFiles: () => sharedFiles,
    setPickedBytes(bytes) {
      pickedBytes = bytes;
    }
  };
}
