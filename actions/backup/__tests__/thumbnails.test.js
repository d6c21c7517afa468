import { unzipSync, zipSync } from "fflate";

import { setUpActionTests, startTestApp } from "../../../test/coreHelpers";
import { readFixture } from "../../../test/readFixture";
import { pickBackup } from "../pickBackup";
import { restoreBackup } from "../restoreBackup";

setUpActionTests();

const THUMBNAIL = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
const FILES_WITHOUT_THUMBNAIL = unzipSync(readFixture("backup-v1.zip"));

function zipWithThumbnail(bytes) {
  return zipSync({ "thumbnails/1.jpg": bytes, ...FILES_WITHOUT_THUMBNAIL }, { level: 0 });
}

/** Returns the thumbnail that restoring `backupBytes` passes to the photo store. */
async function restoreThumbnail(backupBytes) {
  const services = await startTestApp();
  const writeBytes = jest.spyOn(services.photos, "writeBytes");
  services.backupFiles.setPickedBytes(backupBytes);
  await restoreBackup(services, await pickBackup(services));
  return writeBytes.mock.calls[0][1];
}

test("restores a photo with the backup's thumbnail", async () => {
  expect(await restoreThumbnail(zipWithThumbnail(THUMBNAIL))).toEqual(THUMBNAIL);
});

test("restores a photo that has no thumbnail", async () => {
  expect(await restoreThumbnail(zipSync(FILES_WITHOUT_THUMBNAIL))).toBeNull();
});

test("ignores a thumbnail that is not a JPEG", async () => {
  expect(await restoreThumbnail(zipWithThumbnail(Uint8Array.of(1, 2, 3)))).toBeNull();
});

test("ignores a thumbnail with a wrong checksum", async () => {
  const backupBytes = zipWithThumbnail(THUMBNAIL);
  backupBytes[Buffer.from(backupBytes).indexOf(THUMBNAIL) + 3] = 0;

  expect(await restoreThumbnail(backupBytes)).toBeNull();
});
