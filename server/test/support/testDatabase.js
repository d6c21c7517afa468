// Importing this module gives the test file a migrated schema of its own, emptied before each test.
import pg from "pg";
import { afterAll, beforeEach } from "vitest";
import { createTemporarySchema } from "../../dev/database.js";
import { loadEnvironment } from "../../src/config.js";

const schema = await createTemporarySchema(loadEnvironment());
const pool = new pg.Pool({ connectionString: schema.databaseUrl });

export const TEST_DATABASE_URL = schema.databaseUrl;

export async function queryRows(statement) {
  return (await pool.query(statement)).rows;
}

beforeEach(async () => {
  await queryRows("DELETE FROM quota_counters");
});

afterAll(async () => {
  await pool.end();
  await schema.drop();
});
