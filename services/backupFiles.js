import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { sleep } from "../utils/sleep";
import { deleteIfExists } from "./fileSystem";

export const BACKUP_DIRECTORY_NAME = "backup";

/** Android's receiving app reads a shared file after the share sheet closes, so it is kept. */
function replaceBackupDirectory() {
  const directory = new Directory(Paths.cache, BACKUP_DIRECTORY_NAME);
  deleteIfExists(directory);
  directory.create();
  return directory;
}

function withHandle(file, mode, operation) {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

async function readFileRange(file, offset, length) {
  // Handles are synchronous, so checking a large backup would otherwise freeze the screen.
  await sleep(0);
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

/**
 * iOS hands over a temporary copy. Android hands over the user's own document, which a cloud
 * provider may serve through a pipe that cannot seek.
 */
async function importPickedFile(pickedFile) {
  const destination = new File(replaceBackupDirectory(), "picked.zip");
  if (pickedFile.uri.startsWith("content:")) await pickedFile.copy(destination);
  else await pickedFile.move(destination);
  return destination;
}

/** Returns false when the parent cancels the picker. */
async function saveToDirectory(uri) {
  try {
    await new File(uri).copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (error.code === "ERR_PICKER_CANCELLED") return false;
    throw error;
  }
}

export const backupFiles = {
  async create(fileName) {
    const file = new File(replaceBackupDirectory(), fileName);
    file.create();
    return {
      // On iOS a full disk crashes File.write with `append`, whereas a handle throws.
      write: async (bytes) =>
        withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      finish: async () => file.uri,
      discard: async () => deleteIfExists(file)
    };
  },
  share: (uri) =>
    shareAsync(uri, {
      mimeType: "application/zip",
      UTI: "public.zip-archive",
      dialogTitle: "バックアップの保存先"
    }),
  // iOS's share sheet has "Save to Files"; many Android phones have no such target.
  saveToDirectory: Platform.OS === "android" ? saveToDirectory : null,
  async pick() {
    // Chat and storage apps label ZIP files with several MIME types, so none is filtered out.
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    if (canceled) return null;
    const file = await importPickedFile(result);
    return {
      size: file.size,
      readRange: (offset, length) => readFileRange(file, offset, length)
    };
  }
};
