import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ProblemError } from "../problems.js";

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * 60;
const DATABASE_RETRY_SECONDS = 5;
const GLOBAL_KEY = "all";

/**
 * A fixed-window counter in PostgreSQL. One atomic upsert counts and checks, so instances that
 * share the database admit exactly `limit`.
 */
function createCounter(pool, { name, limit, windowSeconds, problemCode, unit }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "quota_counters",
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds
  });

  /** Resolves to the limiter's rejection, or to null when `count` fits. */
  async function tryConsume(key, count) {
    try {
      await limiter.consume(key, count);
      return null;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      // A refused request must not use up a remainder that a smaller one could still have.
      if (rejection.consumedPoints - count < limit) await limiter.reward(key, count);
      return rejection;
    }
  }

  return async function consumeQuota(key, count) {
    const rejection = await tryConsume(key, count).catch((cause) => {
      throw new ProblemError("databaseUnavailable", "the quota counters could not be updated", {
        retryAfterSeconds: DATABASE_RETRY_SECONDS,
        cause
      });
    });
    if (!rejection) return;
    throw new ProblemError(problemCode, `the limit is ${limit} ${unit}`, {
      retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))
    });
  };
}

/** Each method rejects with a ProblemError when the quota is used up or the database fails. */
export function createQuotas(pool, quotaLimits) {
  const consumeMinuteReads = createCounter(pool, {
    name: "client_minute",
    limit: quotaLimits.clientReadsPerMinute,
    windowSeconds: MINUTE_SECONDS,
    problemCode: "clientQuotaExceeded",
    unit: "reads a minute"
  });
  const consumeDayReads = createCounter(pool, {
    name: "client_day",
    limit: quotaLimits.clientReadsPerDay,
    windowSeconds: DAY_SECONDS,
    problemCode: "clientQuotaExceeded",
    unit: "reads a day"
  });
  const consumeDayPages = createCounter(pool, {
    name: "global_day",
    limit: quotaLimits.globalPagesPerDay,
    windowSeconds: DAY_SECONDS,
    problemCode: "globalQuotaExceeded",
    unit: "pages a day for all clients"
  });

  return {
    async consumeClientRead(clientKey) {
      await consumeMinuteReads(clientKey, 1);
      await consumeDayReads(clientKey, 1);
    },
    consumeGlobalPages: (pageCount) => consumeDayPages(GLOBAL_KEY, pageCount)
  };
}
