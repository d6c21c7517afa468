import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { postRead } from "../support/client.js";
import { OUTING_SHEET } from "../support/images.js";
import { spawnTestServer } from "../support/serverProcess.js";
import { queryRows } from "../support/testDatabase.js";

test("an OCR read leaves no trace in the log, the database or the temporary directory", async () => {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "ashitaku-"));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  const environment = { TMPDIR: temporaryDirectory, TRUST_PROXY: "1" };
  const server = await spawnTestServer("src/index.js", environment);
  const headers = { "x-forwarded-for": "192.0.2.1" };

  const { body } = await postRead(server, { pages: [OUTING_SHEET] }, { headers });
  const fileNames = await readdir(temporaryDirectory);
  await server.stop();

  expect(body.candidates).toMatchObject([{ title: "遠足" }]);
  expect(fileNames).toEqual([]);

  expect(server.logLines.map((line) => JSON.parse(line).msg)).toEqual([
    "listening",
    "request completed",
    "draining",
    "stopped"
  ]);
  // Japanese text, either address, or a run long enough to be image data.
  expect(server.logLines.join("")).not.toMatch(/[^ -~]|192\.0\.2\.1|127\.0\.0\.1|[\w+/]{64}/);

  expect(
    await queryRows(
      "SELECT tablename FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1"
    )
  ).toEqual([{ tablename: "pgmigrations" }, { tablename: "quota_counters" }]);
  expect(await queryRows("SELECT * FROM quota_counters ORDER BY key")).toEqual(
    [/^client_day:[0-9a-f]{64}$/, /^client_minute:[0-9a-f]{64}$/, /^global_day:all$/].map(
      (key) => ({ key: expect.stringMatching(key), points: 1, expire: expect.any(String) })
    )
  );
});
