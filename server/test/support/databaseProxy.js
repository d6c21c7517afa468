import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";
import { TEST_DATABASE_URL } from "./testDatabase.js";

/**
 * Puts a TCP proxy in front of the database, so that a test can cause an outage without stopping
 * PostgreSQL. `setMode` takes "forward", "reset" (connections are closed) or "hang" (no replies).
 */
export async function startDatabaseProxy() {
  const url = new URL(TEST_DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let mode = "forward";

  const server = createServer((socket) => {
    sockets.add(socket.on("error", () => {}));
    if (mode === "reset") socket.destroy();
    if (mode === "forward") pipeline(socket, connect(target), socket, () => {});
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === "hang") socket.unpipe();
      else socket.destroy();
    }
  }
  onTestFinished(() => {
    setMode("reset");
    server.close();
  });

  url.host = `127.0.0.1:${server.address().port}`;
  return { databaseUrl: url.href, setMode };
}
