import { openDatabaseAsync } from "expo-sqlite";

import { createPrivateDirectory } from "./privateDirectory";

export async function openDatabase() {
  const directoryPath = await createPrivateDirectory("SQLite");
  return openDatabaseAsync("ashitaku.db", {}, directoryPath);
}
