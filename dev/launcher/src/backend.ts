import type { Environment } from "@leylek/server/config";
import type { Clock } from "@leylek/server/context";
import {
  directionSchema,
  FEED_CHECKED_AT_HEADER,
  type Flight,
  flightListSchema,
} from "@leylek/shared";
import { type FeedContent, type FeedSimulator, startFeedSimulator } from "@leylek/simulators/feed";
import { startMetarSimulator } from "@leylek/simulators/metar";
import { startPushSimulator } from "@leylek/simulators/push";

import { type DevAddresses, getDevAddresses, getPublicUrl } from "./addresses";
import { createOffsetClock } from "./clock";
import { createTestDatabase } from "./database";
import { findFreePort } from "./ports";
import { spawnServer } from "./server-process";

const SERVER_ENTRY_PATH = "projects/server/src/index.ts";
const OFFSET_CLOCK_ENTRY_PATH = "dev/launcher/src/offset-clock-server.ts";

type PushSimulator = Awaited<ReturnType<typeof startPushSimulator>>;
type StopFunction = () => Promise<unknown>;

export interface BackendOptions {
  /** By default a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** By default free ports on the loopback interface. */
  addresses?: DevAddresses;
  /** The ISO time from which the clocks of the simulators and the server run. By default now. */
  startTime?: string;
  /** The server's entry point when there is no `startTime`, relative to the repository. */
  entryPath?: string;
  feed?: FeedContent;
  /** Overrides the server's variables. */
  environment?: Environment;
  /** Restarts the server when its source or content changes. */
  isWatchEnabled?: boolean;
  onPushMessage?: (message: PushSimulator["messages"][number]) => void;
}

export interface Backend {
  /** The API's origin on the loopback interface. */
  url: string;
  databaseUrl: string;
  /** The server's variables, with which a command or a second server process can run. */
  environment: Environment;
  clock: Clock;
  feed: FeedSimulator;
  push: PushSimulator;
  /** Resolves when the API serves the first feed read that has a row. */
  waitForFlights: () => Promise<void>;
  /** The API's departures and arrivals for `day`: a date, "today" or "tomorrow". */
  listFlights: (day: string) => Promise<Flight[]>;
  /** Ends the server process with SIGKILL. The simulators keep running. */
  killServer: () => Promise<void>;
  stop: () => Promise<void>;
}

async function findFreeAddresses(): Promise<DevAddresses> {
  const addresses = getDevAddresses({ DEV_HOST: "127.0.0.1" });
  return { ...addresses, ports: { ...addresses.ports, api: await findFreePort(), feed: 0 } };
}

async function fetchFlights(url: string, day: string): Promise<Flight[]> {
  const lists = directionSchema.options.map(async (direction) => {
    const response = await fetch(`${url}/flights?direction=${direction}&day=${day}`);
    return flightListSchema.parse(await response.json()).flights;
  });
  return (await Promise.all(lists)).flat();
}

/** Adds the stop function of each service to `stopFunctions` as soon as that service runs. */
async function startServices(
  options: BackendOptions,
  stopFunctions: StopFunction[],
): Promise<Omit<Backend, "stop">> {
  let { databaseUrl } = options;
  if (databaseUrl === undefined) {
    const database = await createTestDatabase();
    stopFunctions.push(database.drop);
    databaseUrl = database.url;
  }

  const clockOffsetMs = options.startTime ? Date.parse(options.startTime) - Date.now() : 0;
  const clock = createOffsetClock(clockOffsetMs);
  const metar = await startMetarSimulator({ clock });
  stopFunctions.push(metar.stop);
  const push = await startPushSimulator({ clock, onMessage: options.onPushMessage });
  stopFunctions.push(push.stop);

  const addresses = options.addresses ?? (await findFreeAddresses());
  const { listenHost: host, ports } = addresses;
  const feed = await startFeedSimulator({ ...options.feed, clock, host, port: ports.feed });
  stopFunctions.push(feed.stop);

  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(ports.api),
    PUBLIC_URL: getPublicUrl(addresses, "api"),
    WEB_URL: getPublicUrl(addresses, "web"),
    AUTH_SECRET: "development-secret-that-protects-no-real-account",
    LOG_LEVEL: "warn",
    FEED_URL: feed.url,
    FEED_POLL_INTERVAL_SECONDS: "1",
    METAR_URL: metar.url,
    CLOCK_OFFSET_MS: String(clockOffsetMs),
    ...push.environment,
    ...options.environment,
  };
  const { entryPath = SERVER_ENTRY_PATH } = options;
  const server = spawnServer({
    entryPath: options.startTime ? OFFSET_CLOCK_ENTRY_PATH : entryPath,
    port: ports.api,
    environment,
    isWatchEnabled: options.isWatchEnabled ?? false,
  });
  stopFunctions.push(server.stop);
  await server.waitForResponse("/health", (response) => response.ok);

  return {
    url: server.url,
    databaseUrl,
    environment,
    clock,
    feed,
    push,
    async waitForFlights() {
      for (const direction of directionSchema.options) {
        const path = `/flights?direction=${direction}&day=today`;
        await server.waitForResponse(path, ({ headers }) => headers.has(FEED_CHECKED_AT_HEADER));
      }
    },
    listFlights: (day) => fetchFlights(server.url, day),
    killServer: () => server.stop("SIGKILL"),
  };
}

/** Starts the simulators in this process and the real server in a child process. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const stopFunctions: StopFunction[] = [];

  async function stopServices(): Promise<void> {
    for (const stopService of stopFunctions.splice(0).reverse()) await stopService();
  }

  try {
    return { ...(await startServices(options, stopFunctions)), stop: stopServices };
  } catch (error) {
    await stopServices();
    throw error;
  }
}
