import { createOcrEngine } from "./reading/createOcrEngine.js";
import { createProviderEngine } from "./provider/createProviderEngine.js";
import { createLogger } from "./logger.js";
import { startServer } from "./startServer.js";
import { createPdfRenderer } from "./workers/createPdfRenderer.js";
import { createReadingPool } from "./workers/createReadingPool.js";

function waitForTerminationSignal() {
  // The listeners stay, so that a repeated signal (npm forwards Ctrl-C) does not cut the drain
  // short.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

async function createEngine({ provider, ocrWorkerCount }) {
  if (!provider) return createOcrEngine({ workerCount: ocrWorkerCount });
  return createProviderEngine({ ...provider, pool: await createReadingPool(ocrWorkerCount) });
}

/** Serves with the configured engine, and resolves once SIGTERM or SIGINT has drained it. */
export async function runServer({ config, middleware }) {
  const terminationSignal = waitForTerminationSignal();
  const logger = createLogger(config.logLevel);
  const [engine, pdfRenderer] = await Promise.all([createEngine(config), createPdfRenderer()]);

  try {
    const server = await startServer({ config, engine, pdfRenderer, logger, middleware });
    logger.info({ port: server.port, engine: config.provider ? "provider" : "ocr" }, "listening");
    logger.info({ signal: await terminationSignal }, "draining");
    await server.close();
  } finally {
    await Promise.all([engine.close(), pdfRenderer.close()]);
  }
  logger.info("stopped");
}
