import { openDatabaseAsync } from "expo-sqlite";

import { createPrivateDirectory } from "./privateDirectory";
import { reuseStatements } from "./reuseStatements";

export async function openDatabase() {
  const directoryPath = await createPrivateDirectory("SQLite");
  return reuseStatements(await openDatabaseAsync("ashitaku.db", {}, directoryPath));
}
