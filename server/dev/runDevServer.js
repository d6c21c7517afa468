import cors from "cors";
import { parseConfig } from "../src/config.js";
import { runServer } from "../src/runServer.js";
import { generateSecret } from "./environment.js";

/** Differs from production in three ways: a generated secret, CORS, and no zero-retention check. */
export function runDevServer(environment) {
  const secret = environment.CLIENT_HASH_SECRET || generateSecret();
  return runServer({
    config: parseConfig({ ...environment, CLIENT_HASH_SECRET: secret }),
    middleware: [cors({ exposedHeaders: ["Retry-After", "X-Request-Id"] })]
  });
}
