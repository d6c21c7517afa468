import { onTestFinished } from "vitest";
import { createIsolatedEnvironment } from "../../dev/environment.js";
import { spawnServer } from "../../dev/spawnServer.js";
import { TEST_DATABASE_URL } from "./testDatabase.js";

/** Runs an entry in a child process until the test finishes. A key in server/.env is never used. */
export async function spawnTestServer(entry, environment) {
  const server = await spawnServer({
    entry,
    environment: {
      ...createIsolatedEnvironment(TEST_DATABASE_URL),
      ANTHROPIC_API_KEY: "",
      AI_ZERO_RETENTION: "",
      OCR_WORKER_COUNT: "1",
      ...environment
    }
  });
  onTestFinished(server.stop);
  return server;
}
