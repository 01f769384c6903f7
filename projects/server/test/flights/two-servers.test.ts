import { createTestClock } from "@leylek/fixtures/factories";
import { createTestDatabase } from "@leylek/launcher/database";
import { buildFeedRow } from "@leylek/simulators/feed";
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from "vitest";

import { startDatabaseProxy } from "../support/database-proxy";
import { startFeedTestServer } from "../support/feed-test-server";

const LIST_PATH = "/flights?direction=departure&day=today";

const clock = createTestClock();
let database;
let servers;
let pollingServer;
let standbyServer;

/** Each server has its own feed simulator, whose requests show which of them polls. */
async function startProxiedServer() {
  const proxy = await startDatabaseProxy(database.url);
  const environment = { DATABASE_URL: proxy.url, PUBLIC_URL: "https://api.leylek.example" };
  return { ...(await startFeedTestServer({ clock, environment })), proxy };
}

function serveGate(gate) {
  for (const { feed } of servers) feed.setRows([buildFeedRow({ gate })]);
}

async function getFeedCheckedAt(server) {
  return (await server.request(LIST_PATH)).headers.get("x-feed-checked-at");
}

beforeAll(async () => {
  database = await createTestDatabase();
  servers = await Promise.all([startProxiedServer(), startProxiedServer()]);
});

beforeEach(async () => {
  clock.setNow("2027-01-09T13:52:00+03:00");
  serveGate("A11");
  for (const server of servers) {
    await server.waitForFlight("TK0001", { gate: "A11" });
    await expect.poll(() => getFeedCheckedAt(server)).toBe("2027-01-09T13:52:00+03:00");
    server.feed.requests.length = 0;
  }
  await expect.poll(() => servers.some(({ feed }) => feed.requests.length > 0)).toBe(true);
  pollingServer = servers.find(({ feed }) => feed.requests.length > 0);
  standbyServer = servers.find((server) => server !== pollingServer);
});

afterEach(() => pollingServer.proxy.reconnect());

afterAll(async () => {
  for (const server of servers) {
    await server.stop();
    await server.proxy.stop();
  }
  await database.drop();
});

it("polls the feed from one server only", async () => {
  await expect.poll(() => pollingServer.feed.requests.length).toBeGreaterThan(8);

  expect(standbyServer.feed.requests).toEqual([]);
});

it.each([LIST_PATH, "/airlines"])("gives %s the same ETag on both servers", async (path) => {
  const etag = (await pollingServer.request(path)).headers.get("etag");

  const response = await standbyServer.request(path, { headers: { "If-None-Match": etag } });

  expect(response.status).toBe(304);
});

it("takes over the polling when the other server's database connection is cut", async () => {
  pollingServer.proxy.disconnect();
  serveGate("F7");

  const flight = await standbyServer.waitForFlight("TK0001", { gate: "F7" });

  expect(flight.previousGate).toBe("A11");
});

it("serves a list with its true age while the database is unreachable", async () => {
  pollingServer.proxy.disconnect();
  clock.setNow("2027-01-09T13:58:00+03:00");
  await expect.poll(() => getFeedCheckedAt(standbyServer)).toBe("2027-01-09T13:58:00+03:00");

  expect((await pollingServer.getJson(LIST_PATH)).flights).toMatchObject([{ gate: "A11" }]);
  expect(await getFeedCheckedAt(pollingServer)).toBe("2027-01-09T13:52:00+03:00");
});

it("catches up unaided when the database is reachable again", async () => {
  pollingServer.proxy.disconnect();
  serveGate("F7");
  const flight = await standbyServer.waitForFlight("TK0001", { gate: "F7" });

  pollingServer.proxy.reconnect();

  expect(await pollingServer.waitForFlight("TK0001", { gate: "F7" })).toEqual(flight);
});
