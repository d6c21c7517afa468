import { randomUUID } from "node:crypto";
import { pinoHttp } from "pino-http";
import { serializeError } from "../logger.js";

function assignRequestId(request, response) {
  const requestId = randomUUID();
  response.setHeader("X-Request-Id", requestId);
  return requestId;
}

function buildLogFields(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.headersSent ? response.statusCode : undefined,
    code: response.locals.problemCode,
    candidateCount: response.locals.candidateCount,
    durationMs: responseTime,
    err: response.err
  };
}

/**
 * Logs one line a request. pino-http's own fields hold the address, URL and headers: none is kept.
 */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    autoLogging: { ignore: (request) => request.path === "/healthz" },
    customAttributeKeys: { reqId: "requestId" },
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: serializeError },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? "error" : "info"),
    customSuccessObject: buildLogFields,
    customErrorObject: (request, response, error, fields) =>
      buildLogFields(request, response, fields)
  });
}
