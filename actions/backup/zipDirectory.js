import { strFromU8 } from "fflate";

import { MAX_BACKUP_SIZE } from "../../constants/limits";
import { assertWithinLimit, BackupError } from "./backupError";
import {
  assertIntact,
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  hasRecordAt,
  LOCAL_HEADER,
  readRange,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR
} from "./zipRecords";

// fflate's readers either need the whole file in memory or find an entry's end by searching for a
// signature, which a photo can contain, and neither verifies checksums.
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
// In the order of the ZIP64 extra field, which holds only those that are ZIP64_MARKER.
const ZIP64_FIELD_NAMES = ["size", "compressedSize", "headerOffset"];

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readZip64EndRecord(file, offset) {
  const record = createView(await readRange(file, offset, ZIP64_END_RECORD.size));
  assertIntact(hasRecordAt(record, 0, ZIP64_END_RECORD), `offset ${offset} has no ZIP64 record`);
  return {
    entryCount: getUint64(record, 32),
    directorySize: getUint64(record, 40),
    directoryOffset: getUint64(record, 48)
  };
}

async function readEndRecord(file) {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = createView(await readRange(file, file.size - tailSize, tailSize));
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset--) {
    if (!hasRecordAt(tail, offset, END_RECORD)) continue;
    const locatorOffset = offset - ZIP64_LOCATOR.size;
    if (locatorOffset >= 0 && hasRecordAt(tail, locatorOffset, ZIP64_LOCATOR)) {
      return readZip64EndRecord(file, getUint64(tail, locatorOffset + 8));
    }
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

/** Returns the values of the ZIP64 field among an entry's extra fields. */
function listZip64Values(extraBytes) {
  const view = createView(extraBytes);
  for (let offset = 0; offset + 4 <= view.byteLength;) {
    const end = offset + 4 + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_ID && end <= view.byteLength) {
      const length = Math.floor((end - offset - 4) / 8);
      return Array.from({ length }, (_, index) => getUint64(view, offset + 4 + index * 8));
    }
    offset = end;
  }
  return [];
}

/** Parses the directory header at the start of `bytes`. */
function parseDirectoryHeader(bytes) {
  const view = createView(bytes);
  assertIntact(hasRecordAt(view, 0, DIRECTORY_HEADER), "an entry has no directory header");
  const nameEnd = DIRECTORY_HEADER.size + view.getUint16(28, true);
  const extraEnd = nameEnd + view.getUint16(30, true);
  const entry = {
    // Some Windows tools write backslashes.
    name: strFromU8(bytes.subarray(DIRECTORY_HEADER.size, nameEnd)).replaceAll("\\", "/"),
    method: view.getUint16(10, true),
    checksum: view.getInt32(16, true),
    compressedSize: view.getUint32(20, true),
    size: view.getUint32(24, true),
    headerOffset: view.getUint32(42, true)
  };

  const zip64Values = listZip64Values(bytes.subarray(nameEnd, extraEnd));
  for (const fieldName of ZIP64_FIELD_NAMES) {
    if (entry[fieldName] === ZIP64_MARKER) entry[fieldName] = zip64Values.shift() ?? ZIP64_MARKER;
  }
  return { entry, headerSize: extraEnd + view.getUint16(32, true) };
}

/** Returns a Map from name to entry. `file` is { size, readRange(offset, length) }. */
export async function readZipDirectory(file) {
  assertWithinLimit("file size", file.size, MAX_BACKUP_SIZE);
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  let bytes = await readRange(file, directoryOffset, directorySize);

  const entries = new Map();
  while (entries.size < entryCount) {
    const { entry, headerSize } = parseDirectoryHeader(bytes);
    assertIntact(!entries.has(entry.name), `${entry.name} occurs twice`);
    entries.set(entry.name, entry);
    bytes = bytes.subarray(headerSize);
  }
  return entries;
}
