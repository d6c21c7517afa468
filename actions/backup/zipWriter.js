import { Zip, ZipPassThrough } from "fflate";

import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_ENTRY_SIZE,
  MAX_BACKUP_SIZE
} from "../../constants/limits";
import { assertWithinLimit } from "./backupError";

/**
 * Streams entries to `file`, holding one at a time. They are stored uncompressed, since JPEGs do
 * not compress. It enforces the reader's limits, so it never writes a file that cannot be restored.
 */
export function createZipWriter(file) {
  const chunks = [];
  let fileSize = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of chunks.splice(0)) {
      fileSize += chunk.length;
      assertWithinLimit("file size", fileSize, MAX_BACKUP_SIZE);
      await file.write(chunk);
    }
  }

  return {
    async addEntry(name, bytes) {
      entryCount++;
      assertWithinLimit("entry count", entryCount, MAX_BACKUP_ENTRY_COUNT);
      assertWithinLimit(`size of ${name}`, bytes.length, MAX_BACKUP_ENTRY_SIZE);
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async end() {
      zip.end();
      await flushChunks();
    }
  };
}
