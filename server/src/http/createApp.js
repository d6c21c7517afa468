import express from "express";
import helmet from "helmet";
import { ProblemError } from "../problems.js";
import { createErrorHandler } from "./createErrorHandler.js";
import { createReadHandler } from "./createReadHandler.js";
import { createRequestLogger } from "./createRequestLogger.js";

export function createApp({ readService, logger, trustProxy, timeouts, middleware }) {
  const app = express();
  app.set("trust proxy", trustProxy);
  app.set("etag", false);
  app.use(createRequestLogger(logger), helmet(), ...middleware);

  // Independent of the database: its outage must not make the platform restart every instance.
  app.get("/healthz", (request, response) => response.json({ status: "ok" }));
  app.post("/read", createReadHandler(readService, timeouts));

  app.use(() => {
    throw new ProblemError("notFound", "the routes are POST /read and GET /healthz");
  });
  app.use(createErrorHandler(timeouts));
  return app;
}
