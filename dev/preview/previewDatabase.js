import { openDatabaseAsync } from "expo-sqlite";

/** Opens the real SQLite database, with the failures that `settings` selects. */
export async function openPreviewDatabase(settings) {
  if (settings.get().isDatabaseOpenFailing) throw new Error("injected database open failure");
  const connection = await openDatabaseAsync("ashitaku.db");

  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (...query) => connection.getAllAsync(...query),
    getFirstAsync: (...query) => connection.getFirstAsync(...query),
    closeAsync: () => connection.closeAsync(),
    async runAsync(...query) {
      if (settings.get().isDatabaseWriteFailing) throw new Error("database or disk is full");
      return connection.runAsync(...query);
    }
  };
}
