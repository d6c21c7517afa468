import { pino } from "pino";

/**
 * Omits the message and all other properties: a parser's or the provider's message can quote sheet
 * text, and a socket error names an address.
 */
export function serializeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.status,
    providerRequestId: error.requestID,
    frames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith("at ")),
    cause: error.cause && serializeError(error.cause)
  };
}

/** `destination` is a stream, by default standard output. */
export function createLogger(level, destination) {
  const options = {
    level,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: serializeError }
  };
  return pino(options, destination);
}
