import { randomBytes } from "node:crypto";
import pg from "pg";
import { ConfigError, parseDatabaseUrl } from "../src/config.js";
import { runWithClient } from "../src/database/connection.js";
import { migrateDatabase } from "../src/database/migrateDatabase.js";

const ADVICE =
  "Start PostgreSQL and set DATABASE_URL=postgres://user:password@127.0.0.1:5432/database " +
  "in the environment or in server/.env.";

/**
 * Returns DATABASE_URL once a connection has succeeded; else rejects with a one-line ConfigError.
 */
export async function verifyDatabaseUrl(environment) {
  if (!environment.DATABASE_URL) throw new ConfigError(`DATABASE_URL is not set. ${ADVICE}`);
  const databaseUrl = parseDatabaseUrl(environment);
  await runWithClient(databaseUrl, (client) => client.query("SELECT 1")).catch((error) => {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    throw new ConfigError(
      `DATABASE_URL is unreachable (${error.message || error.code}). ${ADVICE}`
    );
  });
  return databaseUrl;
}

/**
 * Creates a migrated schema, replacing one of the same name. Resolves to `{ databaseUrl, drop }`;
 * connections to that `databaseUrl` see only the new schema.
 */
export async function createTemporarySchema(environment, suffix = randomBytes(6).toString("hex")) {
  const baseUrl = await verifyDatabaseUrl(environment);
  const schemaName = `ashitaku_temporary_${suffix}`;
  const identifier = pg.escapeIdentifier(schemaName);
  const runStatement = (statement) => runWithClient(baseUrl, (client) => client.query(statement));
  const drop = () => runStatement(`DROP SCHEMA IF EXISTS ${identifier} CASCADE`);

  await drop();
  await runStatement(`CREATE SCHEMA ${identifier}`);
  const options = encodeURIComponent(`-c search_path=${schemaName}`);
  const databaseUrl = `${baseUrl}${baseUrl.includes("?") ? "&" : "?"}options=${options}`;
  await migrateDatabase(databaseUrl);
  return { databaseUrl, drop };
}
