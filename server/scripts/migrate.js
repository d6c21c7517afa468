import { parseDatabaseUrl } from "../src/config.js";
import { migrateDatabase } from "../src/database/migrateDatabase.js";
import { runCommand } from "../src/runCommand.js";

await runCommand(async (environment) => {
  const names = await migrateDatabase(parseDatabaseUrl(environment));
  console.log(names.length > 0 ? `Applied ${names.join(", ")}` : "No pending migrations");
});
