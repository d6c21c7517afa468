import { ConfigError, loadEnvironment } from "./config.js";

function describeSetupError(error) {
  if (error instanceof ConfigError) return error.message;
  if (error.code === "EADDRINUSE") return `PORT ${error.port} is in use; free it or set another.`;
  return null;
}

/** Runs `command(environment)`. A set-up mistake prints one line and exits with status 1. */
export async function runCommand(command) {
  try {
    await command(loadEnvironment());
  } catch (error) {
    console.error(describeSetupError(error) ?? error);
    process.exitCode = 1;
  }
}
