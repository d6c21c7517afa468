import { openDatabaseAsync } from "expo-sqlite";

import { reuseStatements } from "../../services/reuseStatements";

/** Opens the real SQLite database, with the failures that `settings` selects. */
export async function openPreviewDatabase(settings) {
  if (settings.get().isDatabaseOpenFailing) throw new Error("injected database open failure");
  const connection = reuseStatements(await openDatabaseAsync("ashitaku.db"));
  // The browser build has no shared memory, and without this it ignores the app's request for WAL.
  await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");

  async function runRead(read) {
    const { databaseReadMode } = settings.get();
    if (databaseReadMode === "failing") throw new Error("injected database read failure");
    return databaseReadMode === "pending" ? new Promise(() => {}) : read();
  }

  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (...query) => runRead(() => connection.getAllAsync(...query)),
    getFirstAsync: (...query) => runRead(() => connection.getFirstAsync(...query)),
    closeAsync: () => connection.closeAsync(),
    async runAsync(...query) {
      if (settings.get().isDatabaseWriteFailing) throw new Error("database or disk is full");
      return connection.runAsync(...query);
    }
  };
}
