import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";

/**
 * Creates `name` in the documents directory and excludes it from iCloud backup, for which Expo has
 * no API. Android's cloud backup is off for the whole app in app.json. Returns the absolute path.
 */
export async function createPrivateDirectory(name) {
  const path = `${DocumentDirectoryPath}/${name}`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}
