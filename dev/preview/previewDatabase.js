import { openDatabaseAsync } from "expo-sqlite";

/** Opens the real SQLite database, with the failures that `settings` selects. */
export async function openPreviewDatabase(settings) {
  if (settings.get().isDatabaseOpenFailing) throw new Error("injected database open failure");
  const connection = await openDatabaseAsync("ashitaku.db");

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
