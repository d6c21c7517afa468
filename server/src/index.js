import { parseProductionConfig } from "./config.js";
import { runCommand } from "./runCommand.js";
import { runServer } from "./runServer.js";

await runCommand((environment) => runServer({ config: parseProductionConfig(environment) }));
