import { randomBytes } from "node:crypto";

const RAISED_LIMIT = "1000000";

export function generateSecret() {
  return randomBytes(32).toString("hex");
}

/** Variables for a server under test: loopback only, and quotas that no run reaches. */
export function createIsolatedEnvironment(databaseUrl) {
  return {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    CLIENT_HASH_SECRET: generateSecret(),
    CLIENT_READ_LIMIT_PER_MINUTE: RAISED_LIMIT,
    CLIENT_READ_LIMIT_PER_DAY: RAISED_LIMIT,
    GLOBAL_PAGE_LIMIT_PER_DAY: RAISED_LIMIT
  };
}
