import { createOcrEngine } from "./reading/createOcrEngine.js";
import { createProviderEngine } from "./provider/createProviderEngine.js";
import { createLogger } from "./logger.js";
import { startServer } from "./startServer.js";

function waitForTerminationSignal() {
  // The listeners stay, so that a repeated signal (npm forwards Ctrl-C) does not cut the drain
  // short.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

/** Serves with the configured engine, and resolves once SIGTERM or SIGINT has drained it. */
export async function runServer({ config, middleware }) {
  const terminationSignal = waitForTerminationSignal();
  const logger = createLogger(config.logLevel);
  const engine = config.provider
    ? createProviderEngine(config.provider)
    : await createOcrEngine({ workerCount: config.ocrWorkerCount });

  try {
    const server = await startServer({ config, engine, logger, middleware });
    logger.info({ port: server.port, engine: config.provider ? "provider" : "ocr" }, "listening");
    logger.info({ signal: await terminationSignal }, "draining");
    await server.close();
  } finally {
    await engine.close();
  }
  logger.info("stopped");
}
