import { readFileSync } from "node:fs";
import dotenv from "dotenv";
import { expect, test } from "vitest";
import { parseConfig, parseProductionConfig } from "../../src/config.js";

const REQUIRED = { DATABASE_URL: "postgres://127.0.0.1/test", CLIENT_HASH_SECRET: "s".repeat(32) };

test("defaults to the OCR engine, the stated quotas and no trusted proxy", () => {
  expect(parseProductionConfig(REQUIRED)).toMatchObject({
    port: 3000,
    trustProxy: false,
    provider: undefined,
    quotaLimits: { clientReadsPerMinute: 20, clientReadsPerDay: 200, globalPagesPerDay: 5000 }
  });
});

test("treats an empty variable as unset", () => {
  const config = parseConfig({ ...REQUIRED, PORT: "", ANTHROPIC_API_KEY: "" });

  expect(config).toMatchObject({ port: 3000, provider: undefined });
});

test("accepts .env.example with every line enabled", () => {
  const example = readFileSync(new URL("../../.env.example", import.meta.url), "utf8");
  const environment = dotenv.parse(example.replace(/^# ([A-Z_]+=)/gm, "$1"));

  expect(parseProductionConfig({ ...environment, ...REQUIRED }).trustProxy).toBe(1);
});

test.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "mysql://127.0.0.1/test"],
  ["CLIENT_HASH_SECRET", ""],
  ["CLIENT_HASH_SECRET", "short"],
  ["PORT", "http"],
  ["CLIENT_READ_LIMIT_PER_MINUTE", "0"],
  ["GLOBAL_PAGE_LIMIT_PER_DAY", "1.5"],
  ["MAX_CONCURRENT_PAGES", "3"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "0.0.0.0/0"],
  ["TRUST_PROXY", "proxy.example"],
  ["AI_ZERO_RETENTION", "yes"]
])("refuses %s=%s and names the variable", (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(`${name}: `);
});

test("does not repeat a secret in its message", () => {
  expect(() => parseConfig({ ...REQUIRED, CLIENT_HASH_SECRET: "short" })).toThrow(
    /^Invalid configuration. CLIENT_HASH_SECRET: must have at least 32 characters.$/
  );
});

test("splits a list of trusted proxies", () => {
  const config = parseConfig({ ...REQUIRED, TRUST_PROXY: "loopback, 10.0.0.0/8,2001:db8::1" });

  expect(config.trustProxy).toEqual(["loopback", "10.0.0.0/8", "2001:db8::1"]);
});
