import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createFakeBackupFiles } from "../../../dev/fakeBackupFiles";
import { readFixture } from "../../../test/readFixture";
import { BackupError } from "../backupError";
import { pickBackup } from "../pickBackup";
import { createZipWriter } from "../zipWriter";

const VALID_BYTES = readFixture("backup-v1.zip");
const VALID_FILES = unzipSync(VALID_BYTES);

function pickBytes(bytes) {
  const backupFiles = createFakeBackupFiles();
  backupFiles.setPickedBytes(bytes);
  return pickBackup({ backupFiles });
}

function editManifest(edit, extraFiles) {
  const manifest = JSON.parse(strFromU8(VALID_FILES["manifest.json"]));
  edit(manifest);
  const manifestBytes = strToU8(JSON.stringify(manifest));
  return zipSync({ ...VALID_FILES, "manifest.json": manifestBytes, ...extraFiles });
}

/** Overwrites the uncompressed size that the central directory declares for every photo. */
function declarePhotoSize(bytes, size) {
  const view = new DataView(bytes.buffer);
  for (const { index } of strFromU8(bytes, true).matchAll(/PK\x01\x02.{42}photos\//gs)) {
    view.setUint32(index + 24, size, true);
  }
  return bytes;
}

function zipWithPhoto(photoBytes) {
  return zipSync({ ...VALID_FILES, "photos/1.jpg": photoBytes });
}

test.each([
  ["an empty file", "foreign", () => new Uint8Array()],
  ["a photo", "foreign", () => VALID_FILES["photos/1.jpg"]],
  ["another ZIP", "foreign", () => zipSync({ "a.txt": strToU8("a") })],
  ["another app's manifest", "foreign", () => zipSync({ "manifest.json": strToU8("null") })],
  ["a truncated backup", "damaged", () => VALID_BYTES.slice(0, -30)],
  ["a manifest that is not JSON", "damaged", () => zipSync({ "manifest.json": strToU8("{") })],
  ["a photo that is not a JPEG", "damaged", () => zipWithPhoto(strToU8("<html>"))],
  [
    "a photo that inflates past its declared size",
    "damaged",
    () => declarePhotoSize(zipWithPhoto(new Uint8Array(1_000_000)), 6)
  ],
  ["a photo of 1 GB", "oversized", () => declarePhotoSize(zipSync(VALID_FILES), 2 ** 30)]
])("refuses %s as %s", async (_, code, createBytes) => {
  await expect(pickBytes(createBytes())).rejects.toMatchObject({ code });
});

test.each([
  ["a directory prefix", (name) => `バックアップ/${name}`],
  ["backslashes", (name) => `backup/${name}`.replaceAll("/", "\\")]
])("accepts a backup that was zipped again with %s", async (_, renameEntry) => {
  const files = Object.entries(VALID_FILES).map(([name, bytes]) => [renameEntry(name), bytes]);

  const { summary } = await pickBytes(zipSync(Object.fromEntries(files)));

  expect(summary).toMatchObject({ eventCount: 1, sheetCount: 1 });
});

test("accepts a backup that was zipped again as ZIP64", async () => {
  const { summary } = await pickBytes(readFixture("backup-v1-zip64.zip"));

  expect(summary).toMatchObject({ eventCount: 1, sheetCount: 1 });
});

test("refuses a tiny file with 100,000 empty events before it inflates them", async () => {
  const bytes = editManifest((manifest) => (manifest.events = Array(100_000).fill({})));

  await expect(pickBytes(bytes)).rejects.toThrow(/^size of manifest.json is 30\d{4};/);
});

test("refuses photos that together expand far beyond the file", async () => {
  const bytes = editManifest((manifest) => manifest.scans[0].pagePaths.push("photos/2.jpg"), {
    "photos/2.jpg": VALID_FILES["photos/1.jpg"]
  });

  await expect(pickBytes(declarePhotoSize(bytes, 30_000_000))).rejects.toThrow(
    "total photo size is 60000000"
  );
});

test("refuses a file over 4 GB without reading it", async () => {
  const backupFiles = { pick: async () => ({ size: 2 ** 32 }) };

  await expect(pickBackup({ backupFiles })).rejects.toMatchObject({ code: "oversized" });
});

test("refuses a newer version before it looks at the contents", async () => {
  const bytes = editManifest((manifest) => Object.assign(manifest, { version: 3, events: 0 }));

  await expect(pickBytes(bytes)).rejects.toMatchObject({ code: "newer" });
});

test.each([
  ["a missing photo", ({ scans }) => (scans[0].pagePaths = ["photos/9.jpg"])],
  ["a photo outside photos/", ({ scans }) => (scans[0].pagePaths = ["../1.jpg"])],
  ["a photo used twice", ({ scans }) => scans.push({ ...scans[0], id: "scan-2" })],
  ["an unknown child", ({ events }) => (events[0].childId = "child-9")],
  ["an unknown scan", ({ events }) => (events[0].scanId = "scan-9")],
  ["a repeated item id", ({ events }) => events.push({ ...events[0], id: "event-2" })],
  ["an impossible date", ({ events }) => (events[0].date = "2027-02-30")],
  ["an end before the start", ({ events }) => (events[0].endTime = "08:00")],
  ["a title over the limit", ({ events }) => (events[0].title = "あ".repeat(61))],
  ["an invalid reminder time", ({ settings }) => (settings.reminderTime = "7pm")],
  [
    "a pause of thousands of years",
    (manifest) =>
      (manifest.pauses = [
        { id: "pause", name: "休み", startDate: "2027-07-21", endDate: "9999-01-01" }
      ])
  ],
  ["a child with the id all", ({ children }) => children.push({ ...children[0], id: "all" })],
  [
    "11 children",
    ({ children }) => children.push(...[..."0123456789"].map((id) => ({ ...children[0], id })))
  ]
])("refuses a manifest with %s as damaged", async (_, edit) => {
  const bytes = editManifest(edit, { "../1.jpg": VALID_FILES["photos/1.jpg"] });

  await expect(pickBytes(bytes)).rejects.toMatchObject({ code: "damaged" });
});

test("any one changed byte is refused or leaves the contents the same", async () => {
  const { manifest } = await pickBytes(VALID_BYTES);

  for (let offset = 0; offset < VALID_BYTES.length; offset++) {
    const bytes = VALID_BYTES.slice();
    bytes[offset] ^= 0x08;
    const result = await pickBytes(bytes).catch((error) => error);

    if (!(result instanceof BackupError)) expect(result.manifest).toEqual(manifest);
  }
});

test("the writer refuses an entry that the reader would refuse", async () => {
  const zip = createZipWriter({ write: async () => {} });

  await expect(zip.addEntry("photos/1.jpg", new Uint8Array(2 ** 25 + 1))).rejects.toMatchObject({
    code: "oversized"
  });
});
