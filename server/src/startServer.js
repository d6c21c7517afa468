import { createPool } from "./database/connection.js";
import { createApp } from "./http/createApp.js";
import { startHttpServer } from "./http/startHttpServer.js";
import { TIMEOUTS } from "./limits.js";
import { createQuotas } from "./quotas/createQuotas.js";
import { createReadQueue } from "./reading/createReadQueue.js";
import { createReadService } from "./reading/createReadService.js";

/**
 * Wires the layers and listens. Resolves to `{ port, close }`; `close()` drains open requests and
 * leaves `engine` and `pdfRenderer` to the caller. `middleware` runs before the routes.
 */
export async function startServer({
  config,
  engine,
  pdfRenderer,
  logger,
  middleware = [],
  timeouts = TIMEOUTS
}) {
  const { port, host, trustProxy } = config;
  const pool = createPool(config.databaseUrl, logger);
  const readService = createReadService({
    engine,
    pdfRenderer,
    clientHashSecret: config.clientHashSecret,
    quotas: createQuotas(pool, config.quotaLimits),
    queue: createReadQueue({ ...config.capacity, queueTimeoutMs: timeouts.queueTimeoutMs })
  });
  const app = createApp({ readService, logger, trustProxy, timeouts, middleware });
  const httpServer = await startHttpServer(app, { port, host, deadlineMs: timeouts.deadlineMs });

  return {
    port: httpServer.port,
    async close() {
      await httpServer.drain();
      await pool.end();
    }
  };
}
