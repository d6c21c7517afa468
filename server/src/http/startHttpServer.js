import { once } from "node:events";
import { createServer } from "node:http";

// Longer than the usual 60 s idle timeout of a load balancer, which must be the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const HEADERS_TIMEOUT_MS = 10_000;
const TIMEOUT_CHECK_INTERVAL_MS = 2000;
const DEADLINE_MARGIN_MS = 5000;

/** Resolves to `{ port, drain }`. `drain()` refuses new connections and waits for open requests. */
export async function startHttpServer(app, { port, host, deadlineMs }) {
  const requestTimeout = deadlineMs + DEADLINE_MARGIN_MS;
  const server = createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    headersTimeout: Math.min(HEADERS_TIMEOUT_MS, requestTimeout),
    requestTimeout,
    connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS
  });
  const openResponses = new Set();

  // server.close() alone would wait for keep-alive connections until they time out.
  function closeConnectionsIfDrained() {
    if (!server.listening && openResponses.size === 0) server.closeAllConnections();
  }

  server.on("request", (request, response) => {
    openResponses.add(response);
    response.once("close", () => {
      openResponses.delete(response);
      closeConnectionsIfDrained();
    });
    if (!server.listening) response.setHeader("Connection", "close");
    app(request, response);
  });
  await once(server.listen(port, host), "listening");

  async function drain() {
    const timer = setTimeout(() => server.closeAllConnections(), requestTimeout);
    const closed = once(server.close(), "close");
    for (const response of openResponses) {
      if (!response.headersSent) response.setHeader("Connection", "close");
    }
    closeConnectionsIfDrained();
    await closed;
    clearTimeout(timer);
  }

  return { port: server.address().port, drain };
}
