import { buf as computeCrc32 } from "crc-32";
import { Inflate } from "fflate";

import { MAX_BACKUP_ENTRY_SIZE } from "../../constants/limits";
import { assertWithinLimit, BackupError } from "./backupError";
import { assertIntact, createView, hasRecordAt, LOCAL_HEADER, readRange } from "./zipRecords";

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
// DEFLATE expands at most 1,032 times, so one chunk yields at most about 4 MB.
const INFLATE_CHUNK_SIZE = 4096;

/** Stops as soon as the output exceeds the declared size. */
function inflateEntry(compressedBytes, { name, size }) {
  const bytes = new Uint8Array(size);
  let writtenSize = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, writtenSize);
    writtenSize += chunk.length;
  });

  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_SIZE) {
      const end = offset + INFLATE_CHUNK_SIZE;
      inflater.push(compressedBytes.subarray(offset, end), end >= compressedBytes.length);
    }
  } catch (cause) {
    throw new BackupError("damaged", `${name} does not inflate to ${size} bytes`, { cause });
  }
  return bytes.subarray(0, writtenSize);
}

/** Returns an entry's verified bytes. It is deflated if another tool has repacked the backup. */
export async function readZipEntry(file, entry) {
  const { name, method, size, compressedSize, headerOffset } = entry;
  assertWithinLimit(`size of ${name}`, size, MAX_BACKUP_ENTRY_SIZE);
  assertIntact([STORED_METHOD, DEFLATED_METHOD].includes(method), `${name} has method ${method}`);

  const header = createView(await readRange(file, headerOffset, LOCAL_HEADER.size));
  assertIntact(hasRecordAt(header, 0, LOCAL_HEADER), `${name} has no local header`);
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await readRange(file, headerOffset + headerSize, compressedSize);

  const bytes = method === DEFLATED_METHOD ? inflateEntry(data, entry) : data;
  assertIntact(
    bytes.length === size && computeCrc32(bytes) === entry.checksum,
    `${name} does not match its size and checksum`
  );
  return bytes;
}
