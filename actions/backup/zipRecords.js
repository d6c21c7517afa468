import { MAX_BACKUP_ENTRY_SIZE } from "../../constants/limits";
import { assertWithinLimit, BackupError } from "./backupError";

// Signatures and field offsets are from PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

export function assertIntact(isIntact, message) {
  if (!isIntact) throw new BackupError("damaged", message);
}

export function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasRecordAt(view, offset, { signature, size }) {
  return offset + size <= view.byteLength && view.getUint32(offset, true) === signature;
}

export async function readRange(file, offset, length) {
  assertIntact(offset + length <= file.size, `${length} bytes at ${offset} pass the file's end`);
  assertWithinLimit(`size of the data at ${offset}`, length, MAX_BACKUP_ENTRY_SIZE);
  return file.readRange(offset, length);
}
