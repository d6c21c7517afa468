import { expect, test } from "vitest";
import { createMessageReply, FAKE_API_KEY } from "../../dev/fakeProvider.js";
import { postRead, sendRequest } from "../support/client.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { EMPTY_OUTPUT } from "../support/providerOutput.js";
import { spawnTestServer } from "../support/serverProcess.js";
import { startTestProvider } from "../support/testServer.js";

const EMPTY_SHEET_REPLY = createMessageReply(EMPTY_OUTPUT);

async function spawnWithProvider(entry, environment, reply = EMPTY_SHEET_REPLY) {
  const provider = await startTestProvider([reply]);
  const server = await spawnTestServer(entry, {
    ANTHROPIC_API_KEY: FAKE_API_KEY,
    ANTHROPIC_BASE_URL: provider.url,
    ...environment
  });
  return { ...server, provider };
}

test("production refuses a key without the zero-retention declaration, and says why", async () => {
  await expect(spawnWithProvider("src/index.js")).rejects.toThrow(
    /code 1: .*AI_ZERO_RETENTION is not true. The app promises that the AI does not keep the image/
  );
});

test("production reads with AI_MODEL and sends no CORS header", async () => {
  const environment = { AI_ZERO_RETENTION: "true", AI_MODEL: "chosen-model" };
  const server = await spawnWithProvider("src/index.js", environment);

  const { headers } = await postRead(server);

  expect(server.provider.requests).toMatchObject([{ body: { model: "chosen-model" } }]);
  expect(headers["access-control-allow-origin"]).toBeUndefined();
});

test("SIGTERM refuses new connections, finishes the open read and exits with 0", async () => {
  let sendReply;
  const holdReply = (response, body) => (sendReply = () => EMPTY_SHEET_REPLY(response, body));
  const server = await spawnWithProvider("src/index.js", { AI_ZERO_RETENTION: "true" }, holdReply);
  const response = postRead(server);
  await expect.poll(() => sendReply).toBeDefined();

  const exitCode = server.stop();
  await expect.poll(() => server.logLines.join()).toContain("draining");
  await expect(sendRequest(server, "get", "/healthz")).rejects.toThrow("fetch failed");
  sendReply();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("the dev entry needs only the key, and allows the browser preview's origin", async () => {
  const server = await spawnWithProvider("dev/index.js", { CLIENT_HASH_SECRET: "" });

  expect(await postRead(server)).toMatchObject({
    status: 200,
    headers: { "access-control-allow-origin": "*" }
  });
});

test("the dev entry gives one line of advice when DATABASE_URL is missing", async () => {
  await expect(spawnTestServer("dev/index.js", { DATABASE_URL: "" })).rejects.toThrow(
    /code 1: DATABASE_URL is not set\. Start PostgreSQL [^\n]*server\/\.env\.$/
  );
});

test("the dev entry gives one line of advice when the database is unreachable", async () => {
  const proxy = await startDatabaseProxy();
  proxy.setMode("reset");

  const server = spawnTestServer("dev/index.js", { DATABASE_URL: proxy.databaseUrl });

  await expect(server).rejects.toThrow(
    /code 1: DATABASE_URL is unreachable [^\n]*server\/\.env\.$/
  );
});
