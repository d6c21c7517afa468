import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import { MAX_PAGE_COUNT } from "./limits.js";

const PROXY_RANGE_NAMES = ["loopback", "linklocal", "uniquelocal"];

// OCR is bound by the processor. A provider read also runs OCR, but mostly waits on the network.
const OCR_CAPACITY = { maxPendingReads: 8, maxConcurrentPages: 8 };
const PROVIDER_CAPACITY = { maxPendingReads: 16, maxConcurrentPages: 16 };

export class ConfigError extends Error {}

const createCountSchema = (minimum = 1) => z.coerce.number().int().min(minimum).max(1_000_000_000);

const isProxyRange = (range) =>
  PROXY_RANGE_NAMES.includes(range) ||
  ipaddr.isValid(range) ||
  (ipaddr.isValidCIDR(range) && !range.endsWith("/0"));

/** Express reads a number as a hop count but a numeric string as an address, so convert first. */
function parseTrustProxy(value) {
  if (value === "false") return false;
  return /^\d+$/.test(value) ? Number(value) : value.split(",").map((range) => range.trim());
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string("is required")
    .regex(/^postgres(ql)?:\/\//, "must be a URL such as postgres://user:password@host/database")
});

const environmentSchema = databaseSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  CLIENT_HASH_SECRET: z.string("is required").min(32, "must have at least 32 characters"),
  CLIENT_READ_LIMIT_PER_MINUTE: createCountSchema().default(20),
  CLIENT_READ_LIMIT_PER_DAY: createCountSchema().default(200),
  GLOBAL_PAGE_LIMIT_PER_DAY: createCountSchema().default(5000),
  TRUST_PROXY: z
    .string()
    .transform(parseTrustProxy)
    .refine(
      (value) => !Array.isArray(value) || value.every(isProxyRange),
      "must be a hop count or a list of proxy addresses; trusting all lets clients forge theirs"
    )
    .default(false),
  MAX_PENDING_READS: createCountSchema().optional(),
  MAX_CONCURRENT_PAGES: createCountSchema(MAX_PAGE_COUNT).optional(),
  OCR_WORKER_COUNT: createCountSchema().optional(),
  ANTHROPIC_API_KEY: z.string().optional(),
  ANTHROPIC_BASE_URL: z.url({ protocol: /^https?$/ }).default("https://api.anthropic.com"),
  AI_MODEL: z.string().default("claude-sonnet-5-6"),
  AI_ZERO_RETENTION: z.enum(["true", "false"]).default("false")
});

/** An empty variable counts as unset. Messages omit the values, since some are secrets. */
function parseEnvironment(schema, environment) {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(variables));
  if (data) return data;
  const reasons = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
  throw new ConfigError(`Invalid configuration. ${reasons.join(". ")}.`);
}

/** Returns process.env after adding the variables of server/.env that it does not define. */
export function loadEnvironment() {
  dotenv.config({ path: fileURLToPath(new URL("../.env", import.meta.url)), quiet: true });
  return process.env;
}

export function parseDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  const provider = variables.ANTHROPIC_API_KEY && {
    apiKey: variables.ANTHROPIC_API_KEY,
    baseUrl: variables.ANTHROPIC_BASE_URL,
    model: variables.AI_MODEL,
    hasZeroRetention: variables.AI_ZERO_RETENTION === "true"
  };
  const defaultCapacity = provider ? PROVIDER_CAPACITY : OCR_CAPACITY;
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    clientHashSecret: variables.CLIENT_HASH_SECRET,
    quotaLimits: {
      clientReadsPerMinute: variables.CLIENT_READ_LIMIT_PER_MINUTE,
      clientReadsPerDay: variables.CLIENT_READ_LIMIT_PER_DAY,
      globalPagesPerDay: variables.GLOBAL_PAGE_LIMIT_PER_DAY
    },
    capacity: {
      maxPendingReads: variables.MAX_PENDING_READS ?? defaultCapacity.maxPendingReads,
      maxConcurrentPages: variables.MAX_CONCURRENT_PAGES ?? defaultCapacity.maxConcurrentPages
    },
    ocrWorkerCount: variables.OCR_WORKER_COUNT,
    provider
  };
}

export function parseProductionConfig(environment) {
  const config = parseConfig(environment);
  if (config.provider && !config.provider.hasZeroRetention) {
    throw new ConfigError(
      "ANTHROPIC_API_KEY is set but AI_ZERO_RETENTION is not true. The app promises that the AI " +
        "does not keep the image, and the provider keeps inputs unless the account has a " +
        "zero-retention agreement. Set AI_ZERO_RETENTION=true once it has one, or unset the key."
    );
  }
  return config;
}
