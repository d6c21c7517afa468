import { describe, expect, test } from "vitest";
import { collectStatuses, postRead, sendRequest } from "../support/client.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { BLANK_PAGE } from "../support/images.js";
import { queryRows } from "../support/testDatabase.js";
import { startTestServer } from "../support/testServer.js";

const ONE_READ_A_MINUTE = { CLIENT_READ_LIMIT_PER_MINUTE: "1" };

const createPages = (pageCount) => ({ pages: Array(pageCount).fill(BLANK_PAGE) });
const createForwarded = (address) => ({ headers: { "x-forwarded-for": address } });

describe("quota windows", () => {
  test.each([
    ["CLIENT_READ_LIMIT_PER_MINUTE", "clientQuotaExceeded", "1 reads a minute", 60],
    ["CLIENT_READ_LIMIT_PER_DAY", "clientQuotaExceeded", "1 reads a day", 86_400],
    ["GLOBAL_PAGE_LIMIT_PER_DAY", "globalQuotaExceeded", "1 pages a day for all clients", 86_400]
  ])("%s refuses the excess until its window ends", async (name, code, limit, windowSeconds) => {
    const server = await startTestServer({ environment: { [name]: "1" } });
    await postRead(server);

    const { body, headers } = await postRead(server);

    expect(body).toMatchObject({ status: 429, code, detail: `the limit is ${limit}` });
    expect(Number(headers["retry-after"])).toBeLessThanOrEqual(windowSeconds);
    expect(Number(headers["retry-after"])).toBeGreaterThan(windowSeconds - 60);
  });

  test("a counter starts again once it has expired", async () => {
    const server = await startTestServer({ environment: ONE_READ_A_MINUTE });
    await postRead(server);

    await queryRows("UPDATE quota_counters SET expire = expire - 60000");

    expect(await collectStatuses(server, [{}, {}])).toEqual([200, 429]);
  });

  test("a read refused for the minute does not use the day's quota", async () => {
    const environment = { ...ONE_READ_A_MINUTE, CLIENT_READ_LIMIT_PER_DAY: "2" };
    const server = await startTestServer({ environment });
    await collectStatuses(server, [{}, {}, {}]);

    await queryRows("UPDATE quota_counters SET expire = expire - 60000");

    expect((await postRead(server)).status).toBe(200);
  });
});

test.each(["CLIENT_READ_LIMIT_PER_MINUTE", "GLOBAL_PAGE_LIMIT_PER_DAY"])(
  "two instances on one database admit exactly %s",
  async (name) => {
    const environment = { [name]: "7", MAX_PENDING_READS: "40", CLIENT_HASH_SECRET: "s".repeat(32) };
    const servers = [
      await startTestServer({ environment }),
      await startTestServer({ environment })
    ];

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => postRead(servers[index % 2]))
    );

    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(7).fill(200), ...Array(13).fill(429)]);
  }
);

describe("the global page cap", () => {
  const environment = { GLOBAL_PAGE_LIMIT_PER_DAY: "5" };

  test("keeps its remainder after refusing a larger request", async () => {
    const server = await startTestServer({ environment });

    expect(await collectStatuses(server, [4, 2, 1, 1].map(createPages))).toEqual([
      200, 429, 200, 429
    ]);
  });

  test("is not used by invalid requests", async () => {
    const server = await startTestServer({ environment });
    const requests = [
      { ...createPages(4), scanDate: "today" },
      { pages: [BLANK_PAGE, BLANK_PAGE, Buffer.from("text")] },
      createPages(4)
    ];

    expect(await collectStatuses(server, requests)).toEqual([400, 415, 200]);
  });
});

describe("X-Forwarded-For", () => {
  test.each([
    ["is ignored by default", "", "192.0.2.1", "192.0.2.2", 429],
    ["is ignored from an unlisted proxy", "10.0.0.0/8", "192.0.2.1", "192.0.2.2", 429],
    ["separates clients behind a listed proxy", "loopback", "192.0.2.1", "192.0.2.2", 200],
    ["separates clients behind one hop", "1", "192.0.2.1", "192.0.2.2", 200],
    ["ignores what the client prepended", "1", "192.0.2.1", "192.0.2.9, 192.0.2.1", 429],
    ["ignores an IPv4 port", "1", "192.0.2.1", "192.0.2.1:5000", 429],
    ["ignores an IPv6 port", "1", "2001:db8::1", "[2001:db8::1]:5000", 429],
    ["joins an IPv6 /56", "1", "2001:db8:0:1::1", "2001:0DB8:0:ff:ffff::2", 429],
    ["separates IPv6 /56 networks", "1", "2001:db8:0:ff::1", "2001:db8:0:100::1", 200],
    ["joins an IPv4 address and its mapped form", "1", "192.0.2.1", "::ffff:192.0.2.1", 429],
    ["separates mapped IPv4 addresses", "1", "::ffff:192.0.2.1", "::ffff:192.0.2.2", 200],
    ["joins values that are not addresses", "1", "first", "second", 429]
  ])("%s", async (_, trustProxy, firstAddress, secondAddress, secondStatus) => {
    const environment = { ...ONE_READ_A_MINUTE, TRUST_PROXY: trustProxy };
    const server = await startTestServer({ environment });

    const requests = [firstAddress, secondAddress].map(createForwarded);

    expect(await collectStatuses(server, requests)).toEqual([200, secondStatus]);
  });
});

describe("a database outage", () => {
  async function startServerInOutage(mode) {
    const proxy = await startDatabaseProxy();
    const server = await startTestServer({ environment: { DATABASE_URL: proxy.databaseUrl } });
    // Leaves an idle connection in the pool for the outage to break.
    await postRead(server);
    proxy.setMode(mode);
    return { proxy, server };
  }

  test.each(["reset", "hang"])("of type %s gives 503 until it ends", async (mode) => {
    const { proxy, server } = await startServerInOutage(mode);

    const { body } = await postRead(server);
    proxy.setMode("forward");

    expect(body).toMatchObject({ status: 503, code: "databaseUnavailable" });
    expect((await postRead(server)).status).toBe(200);
  });

  test("does not fail /healthz", async () => {
    const { server } = await startServerInOutage("reset");

    expect((await sendRequest(server, "get", "/healthz")).status).toBe(200);
  });
});
