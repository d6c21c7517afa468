import { openDatabaseAsync } from "expo-sqlite";

import { createPrivateDirectory } from "./privateDirectory";
import { reuseStatements } from "./reuseStatements";

export async function openDatabase() {
  const directoryPath = await createPrivateDirectory("SQLite");
  // On Android a shared connection closes as soon as any of its JavaScript objects is collected.
  const options = { useNewConnection: true };
  return reuseStatements(await openDatabaseAsync("ashitaku.db", options, directoryPath));
}
