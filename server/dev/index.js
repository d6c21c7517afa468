import { migrateDatabase } from "../src/database/migrateDatabase.js";
import { runCommand } from "../src/runCommand.js";
import { verifyDatabaseUrl } from "./database.js";
import { runDevServer } from "./runDevServer.js";

await runCommand(async (environment) => {
  await migrateDatabase(await verifyDatabaseUrl(environment));
  await runDevServer(environment);
});
