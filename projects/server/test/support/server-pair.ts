import { EventEmitter } from "node:events";

import { startBackend } from "@leylek/launcher/backend";
import { createTestDatabase } from "@leylek/launcher/database";
import { seedTags } from "@leylek/launcher/seed-tags";
import { buildFeedRow } from "@leylek/simulators/feed";
import { vi } from "vitest";

import { DEPARTURES_PATH } from "./api-paths";
import { startDatabaseProxy } from "./database-proxy";

/** Covers the timeouts by which a server detects a dead process or a stalled connection. */
export const RECOVERY_TIMEOUT_MS = 120_000;

const FEED_ROWS = [
  buildFeedRow({ flightNumber: "TK0001", gate: "A11" }),
  buildFeedRow({ flightNumber: "TK0003", scheduledDatetime: "2027-01-09T15:30:00" }),
];

/** Each process has its own simulators, whose records show which process polled or sent. */
async function startServerProcess(databaseUrl) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const pushEvents = new EventEmitter();
  const backend = await startBackend({
    databaseUrl: proxy.url,
    startTime: "2027-01-09T13:52:00+03:00",
    feed: { rows: FEED_ROWS },
    environment: { PUBLIC_URL: "https://api.leylek.example", LOG_LEVEL: "silent" },
    onPushMessage: ({ platform }) => pushEvents.emit(platform),
  });
  await backend.waitForFlights();

  const sendRequest = (path, init) => fetch(backend.url + path, init);
  const getJson = async (path) => (await sendRequest(path)).json();
  const getFlight = async () => (await getJson(DEPARTURES_PATH)).flights[0];

  return {
    ...backend,
    proxy,
    /** Emits the platform of each accepted push. */
    pushEvents,
    sendRequest,
    getJson,
    /** Returns TK0001. */
    getFlight,
    getFeedCheckedAt: async () =>
      (await sendRequest(DEPARTURES_PATH)).headers.get("x-feed-checked-at"),
  };
}

/** Starts two server processes on one database. Their feeds list TK0001 at gate A11, and TK0003. */
export async function startServerPair() {
  const database = await createTestDatabase();
  const servers = await Promise.all([0, 1].map(() => startServerProcess(database.url)));

  /** Returns the first server that satisfies `isMatch`, and then the other one. */
  async function waitForServer(isMatch) {
    const server = await vi.waitUntil(() => servers.find(isMatch), RECOVERY_TIMEOUT_MS);
    return [server, servers.find((other) => other !== server)];
  }

  return {
    servers,
    waitForServer,
    /** Returns the server that polls, and then the other one. */
    waitForPollingServer() {
      for (const { feed } of servers) feed.requests.length = 0;
      return waitForServer(({ feed }) => feed.requests.length > 0);
    },
    /** Changes the gate of TK0001 in both feeds. */
    publishGate(gate) {
      for (const { feed } of servers) feed.updateFlight("TK0001", { gate });
    },
    /** Tags TK0001 on new devices, half on each platform. Returns their push tokens. */
    addDevices: async (deviceCount) =>
      seedTags(database.url, (await servers[0].getFlight()).gate, deviceCount),
    /** Returns the token of each accepted push that announces `gate`, whichever server sent it. */
    listAlertedTokens: (gate) =>
      servers
        .flatMap(({ push }) => push.messages)
        .filter(({ body }) => new RegExp(`^(New gate|Yeni kapı) ${gate} `).test(body))
        .map(({ token }) => token),
    async stop() {
      for (const server of servers) {
        await server.killServer();
        await Promise.all([server.stop(), server.proxy.stop()]);
      }
      await database.drop();
    },
  };
}
