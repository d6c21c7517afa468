// The dev server for browser tests: the OCR engine, raised quotas and a temporary schema.
import { runCommand } from "../src/runCommand.js";
import { createTemporarySchema } from "./database.js";
import { createIsolatedEnvironment } from "./environment.js";
import { runDevServer } from "./runDevServer.js";

await runCommand(async (environment) => {
  // Named after the port, so that the next run replaces the schema of one that was killed.
  const schema = await createTemporarySchema(environment, `port_${Number(environment.PORT) || 0}`);
  try {
    await runDevServer({
      ...environment,
      ...createIsolatedEnvironment(schema.databaseUrl),
      ANTHROPIC_API_KEY: ""
    });
  } finally {
    await schema.drop();
  }
});
