import { logError } from "../utils/logError";
import { createDatabase } from "./createDatabase";
import { MIGRATIONS } from "./migrations";

async function migrateDatabase(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version", []);
  if (version > migrations.length) {
    throw new Error(`user_version is ${version}; this app supports up to ${migrations.length}`);
  }

  await connection.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;"
  );
  const database = createDatabase(connection);
  for (let index = version; index < migrations.length; index++) {
    await database.transact((transaction) =>
      transaction.execute(`${migrations[index]}; PRAGMA user_version = ${index + 1};`)
    );
  }
  return database;
}

/** Configures and migrates `connection`. On failure it closes it and leaves the file as it was. */
export async function prepareDatabase(connection, migrations = MIGRATIONS) {
  try {
    return await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.closeAsync().catch(logError);
    throw error;
  }
}
