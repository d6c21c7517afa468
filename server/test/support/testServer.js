import { afterAll, onTestFinished } from "vitest";
import { createIsolatedEnvironment } from "../../dev/environment.js";
import { FAKE_API_KEY, startFakeProvider } from "../../dev/fakeProvider.js";
import { parseConfig } from "../../src/config.js";
import { createProviderEngine } from "../../src/provider/createProviderEngine.js";
import { TIMEOUTS } from "../../src/limits.js";
import { createLogger } from "../../src/logger.js";
import { buildReadResult } from "../../src/reading/buildReadResult.js";
import { startServer } from "../../src/startServer.js";
import { createReadingPool } from "../../src/workers/createReadingPool.js";
import { createEntry, createSheet } from "./printedSheets.js";
import { TEST_DATABASE_URL } from "./testDatabase.js";

// Workers start slowly, so a test file's provider engines share one.
let readingPool;
afterAll(() => readingPool?.close());

function createResult(entries, { pages }, scanDate) {
  const document = {
    pages: pages.map((_, pageIndex) => ({ pageIndex, quarterTurnCount: 0, lines: [] }))
  };
  return buildReadResult({ printedSheet: createSheet(entries), document, scanDate });
}

export function createFixedEngine(entries = [createEntry()]) {
  return { readSheet: async (input, { scanDate }) => createResult(entries, input, scanDate) };
}

/** An engine whose reads stay open until `calls[index].finish()` or an abort. */
export function createManualEngine() {
  const calls = [];
  const readSheet = (input, { scanDate, signal }) =>
    new Promise((resolve, reject) => {
      calls.push({ signal, finish: () => resolve(createResult([], input, scanDate)) });
      signal.addEventListener("abort", () => reject(signal.reason));
    });
  return { calls, readSheet };
}

/** Starts the real server in this process, on loopback, until the test finishes. */
export async function startTestServer({
  engine = createFixedEngine(),
  pdfRenderer,
  environment,
  timeouts
} = {}) {
  const logLines = [];
  const server = await startServer({
    config: parseConfig({
      ...createIsolatedEnvironment(TEST_DATABASE_URL),
      PORT: "0",
      ...environment
    }),
    engine,
    pdfRenderer,
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    timeouts: { ...TIMEOUTS, ...timeouts }
  });
  onTestFinished(server.close);
  return { url: `http://127.0.0.1:${server.port}`, logLines };
}

export async function startTestProvider(replies) {
  const provider = await startFakeProvider(replies);
  onTestFinished(provider.close);
  return provider;
}

/** Starts the server with the provider engine, whose real SDK calls a fake that sends `replies`. */
export async function startProviderServer(replies, { apiKey = FAKE_API_KEY, ...options } = {}) {
  const provider = await startTestProvider(replies);
  readingPool ??= await createReadingPool(1);
  const engine = createProviderEngine({
    apiKey,
    baseUrl: provider.url,
    model: "test-model",
    pool: readingPool
  });
  return { provider, ...(await startTestServer({ engine, ...options })) };
}
