import { runCommand } from "../src/runCommand.js";
import { verifyDatabaseUrl } from "./database.js";

await runCommand(verifyDatabaseUrl);
