-- Up Migration

-- rate-limiter-flexible inserts by position, so the column order is fixed.
CREATE TABLE quota_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint -- milliseconds since the Unix epoch
);

-- Down Migration

DROP TABLE quota_counters;
