import { resetNativeFiles } from "../../../test/native/fileModules";

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createFakeBackupFiles } from "../../../dev/fakeBackupFiles";
import { backupFiles as adapter } from "../../backupFiles";

function setUpFake() {
  const backupFiles = createFakeBackupFiles();
  return {
    backupFiles,
    getSharedBytes: () => backupFiles.getSharedFiles()[0].bytes,
    setPickedBytes: backupFiles.setPickedBytes
  };
}

function setUpAdapter() {
  resetNativeFiles();
  const pickFile = jest.spyOn(File, "pickFileAsync");
  pickFile.mockResolvedValue({ canceled: true, result: null });
  return {
    backupFiles: adapter,
    getSharedBytes: () => new File(shareAsync.mock.lastCall[0]).bytesSync(),
    setPickedBytes(bytes) {
      const file = new File(Paths.cache, "inbox.zip");
      file.write(bytes);
      pickFile.mockResolvedValue({ canceled: false, result: file });
    }
  };
}

describe.each([
  ["fake", setUpFake],
  ["adapter", setUpAdapter]
])("backupFiles %s", (_, setUp) => {
  test("shares the written chunks in order", async () => {
    const { backupFiles, getSharedBytes } = setUp();
    const writer = await backupFiles.create("ashitaku.zip");
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));

    await backupFiles.share(await writer.finish());

    expect([...getSharedBytes()]).toEqual([1, 2, 3]);
  });

  test("picks null when cancelled", async () => {
    expect(await setUp().backupFiles.pick()).toBeNull();
  });

  test.each([
    [1, 2, [20, 30]],
    [3, 5, [40]]
  ])("reads a picked file from offset %i with length %i", async (offset, length, expected) => {
    const { backupFiles, setPickedBytes } = setUp();
    setPickedBytes(Uint8Array.of(10, 20, 30, 40));

    const picked = await backupFiles.pick();

    expect(picked.size).toBe(4);
    expect([...(await picked.readRange(offset, length))]).toEqual(expected);
  });
});
