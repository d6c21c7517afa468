import { Inflate, strFromU8, ZipPassThrough } from "fflate";

import { MAX_BACKUP_ENTRY_SIZE, MAX_BACKUP_SIZE } from "../../constants/limits";
import { assertWithinLimit, BackupError } from "./backupError";

// fflate's readers either need the whole file in memory or find an entry's end by searching for a
// signature, which a photo can contain, and neither verifies checksums. So this module reads the
// central directory itself. Field offsets are from PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
// DEFLATE expands at most 1,032 times, so one chunk yields at most about 4 MB.
const INFLATE_CHUNK_SIZE = 4096;

function assertIntact(isIntact, message) {
  if (!isIntact) throw new BackupError("damaged", message);
}

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasRecordAt(view, offset, { signature, size }) {
  return offset + size <= view.byteLength && view.getUint32(offset, true) === signature;
}

async function readRange(file, offset, length) {
  assertIntact(offset + length <= file.size, `${length} bytes at ${offset} pass the file's end`);
  assertWithinLimit(`size of the data at ${offset}`, length, MAX_BACKUP_ENTRY_SIZE);
  return file.readRange(offset, length);
}

async function readEndRecord(file) {
  const tailSize = Math.min(file.size, END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = createView(await readRange(file, file.size - tailSize, tailSize));
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset--) {
    if (!hasRecordAt(tail, offset, END_RECORD)) continue;
    return {
      entryCount: tail.getUint16(offset + 10, true),
      directorySize: tail.getUint32(offset + 12, true),
      directoryOffset: tail.getUint32(offset + 16, true)
    };
  }

  const head = createView(await readRange(file, 0, Math.min(file.size, LOCAL_HEADER.size)));
  const code = hasRecordAt(head, 0, LOCAL_HEADER) ? "damaged" : "foreign";
  throw new BackupError(code, `the file of ${file.size} bytes has no central directory`);
}

/** Returns a Map from name to entry. `file` is { size, readRange(offset, length) }. */
export async function readZipDirectory(file) {
  assertWithinLimit("file size", file.size, MAX_BACKUP_SIZE);
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  const bytes = await readRange(file, directoryOffset, directorySize);
  const view = createView(bytes);

  const entries = new Map();
  let offset = 0;
  for (let index = 0; index < entryCount; index++) {
    assertIntact(hasRecordAt(view, offset, DIRECTORY_HEADER), `entry ${index} has no header`);
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const name = strFromU8(bytes.subarray(nameOffset, nameEnd));
    assertIntact(!entries.has(name), `${name} occurs twice`);
    entries.set(name, {
      name,
      method: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true)
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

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

/** fflate exposes CRC-32 only as the `crc` of an entry that is being written. */
function computeChecksum(bytes) {
  const entry = new ZipPassThrough("");
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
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
    bytes.length === size && computeChecksum(bytes) === entry.checksum,
    `${name} does not match its size and checksum`
  );
  return bytes;
}
