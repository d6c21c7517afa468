import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { runWithClient } from "./connection.js";

/** Applies pending migrations in the connection's current schema, and returns their names. */
export function migrateDatabase(databaseUrl) {
  return runWithClient(databaseUrl, async (client) => {
    const { rows } = await client.query("SELECT current_schema()");
    const migrations = await runner({
      dbClient: client,
      dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
      direction: "up",
      schema: rows[0].current_schema,
      migrationsTable: "pgmigrations",
      advisoryLockMode: "wait",
      log: () => {}
    });
    return migrations.map(({ name }) => name);
  });
}
