import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { postRead } from "../support/client.js";
import { OUTING_SHEET } from "../support/images.js";
import { OUTING_PDF } from "../support/pdfs.js";
import { spawnTestServer } from "../support/serverProcess.js";
import { queryRows } from "../support/testDatabase.js";
import { startTestServer } from "../support/testServer.js";

const FORWARDED = { headers: { "x-forwarded-for": "192.0.2.1" } };

/** Starts the production entry, and has it read a photo, a PDF and a text. */
async function readEachSource(environment) {
  const server = await spawnTestServer("src/index.js", { TRUST_PROXY: "1", ...environment });
  for (const fields of [{ pages: OUTING_SHEET }, { pdf: OUTING_PDF }, { text: "5月12日 遠足" }]) {
    const { body } = await postRead(server, fields, FORWARDED);
    expect(body.candidates).toMatchObject([{ title: "遠足" }]);
  }
  return server;
}

test("reads write nothing to the temporary directory", async () => {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "ashitaku-"));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));

  await readEachSource({ TMPDIR: temporaryDirectory });

  expect(await readdir(temporaryDirectory)).toEqual([]);
});

test("the process's output holds no sheet text, address or image data", async () => {
  const server = await readEachSource();

  await server.stop();

  expect(server.logLines.map((line) => JSON.parse(line).msg)).toEqual([
    "listening",
    ...Array(3).fill("request completed"),
    "draining",
    "stopped"
  ]);
  // Japanese text, either address, or a run long enough to be image data.
  expect(server.logLines.join("")).not.toMatch(/[^ -~]|192\.0\.2\.1|127\.0\.0\.1|[\w+/]{64}/);
});

test("the database has no table but the quota counters and the migrations", async () => {
  const rows = await queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1"
  );

  expect(rows).toEqual([{ tablename: "pgmigrations" }, { tablename: "quota_counters" }]);
});

test("a counter holds a hash of the client's address, not the address", async () => {
  const server = await startTestServer({ environment: { TRUST_PROXY: "1" } });

  await postRead(server, {}, FORWARDED);

  expect(await queryRows("SELECT * FROM quota_counters ORDER BY key")).toEqual(
    [/^client_day:[0-9a-f]{64}$/, /^client_minute:[0-9a-f]{64}$/, /^global_day:all$/].map(
      (key) => ({ key: expect.stringMatching(key), points: 1, expire: expect.any(String) })
    )
  );
});
