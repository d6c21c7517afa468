import pg from "pg";

const POOL_TIMEOUT_MS = 2000;
const CLIENT_CONNECTION_TIMEOUT_MS = 5000;

/** The timeouts turn a database that hangs into a quick failure; the pool reconnects on demand. */
export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POOL_TIMEOUT_MS,
    query_timeout: POOL_TIMEOUT_MS
  });
  // Without a listener, the loss of an idle connection would end the process.
  pool.on("error", (error) => logger.warn({ err: error }, "idle database connection failed"));
  return pool;
}

/** Runs `operation(client)` on a connection of its own, and returns its result. */
export async function runWithClient(databaseUrl, operation) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CLIENT_CONNECTION_TIMEOUT_MS
  });
  try {
    await client.connect();
    return await operation(client);
  } finally {
    await client.end();
  }
}
