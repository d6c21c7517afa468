import { resetNativeFiles } from "../../test/native/fileModules";

import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { backupFiles } from "../backupFiles";

beforeEach(resetNativeFiles);

test("shares the file as a ZIP archive", async () => {
  const writer = await backupFiles.create("ashitaku.zip");

  await backupFiles.share(await writer.finish());

  expect(shareAsync).toHaveBeenLastCalledWith("file:///mock/cache/backup/ashitaku.zip", {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
    dialogTitle: "バックアップの保存先"
  });
});

if (Platform.OS === "android") {
  test("saves a copy in the picked directory", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(Paths.document);
    const writer = await backupFiles.create("ashitaku.zip");

    expect(await backupFiles.saveToDirectory(await writer.finish())).toBe(true);
    expect(new File(Paths.document, "ashitaku.zip").exists).toBe(true);
  });

  test("saves nothing when the directory picker is cancelled", async () => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    const writer = await backupFiles.create("ashitaku.zip");

    expect(await backupFiles.saveToDirectory(await writer.finish())).toBe(false);
  });
}

test("deletes a discarded file", async () => {
  const writer = await backupFiles.create("ashitaku.zip");

  await writer.discard();

  expect(new File("file:///mock/cache/backup/ashitaku.zip").exists).toBe(false);
});

test("keeps only the latest backup in the cache", async () => {
  const firstUri = await (await backupFiles.create("first.zip")).finish();

  await backupFiles.create("second.zip");

  expect(new File(firstUri).exists).toBe(false);
});

test.each([
  ["copies the user's own document", "content://documents/1", "copy"],
  ["moves the picker's temporary copy", "file:///tmp/Inbox/ashitaku.zip", "move"]
])("%s", async (_, uri, methodName) => {
  const pickedFile = { uri, [methodName]: async (destination) => destination.write("PK") };
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: pickedFile });

  expect(await backupFiles.pick()).toMatchObject({ size: 2 });
});
