import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import type { BackgroundTask } from "../lib/periodic-task";

// Longer than the app's refresh interval, so a phone reuses its connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_TIMEOUT_MS = 5000;

interface Listener extends BackgroundTask {
  port: number;
}

/** On stop, requests in progress have DRAIN_TIMEOUT_MS to finish. */
export async function startListener(
  handleRequest: RequestListener,
  host: string,
  port: number,
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
  await once(server.listen(port, host), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearTimeout(drainTimer);
    },
  };
}
