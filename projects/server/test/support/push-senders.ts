import { createTestClock } from "@leylek/fixtures/factories";
import { startPushSimulator } from "@leylek/simulators/push";
import { onTestFinished } from "vitest";

import { parseConfig } from "../../src/config";
import { createLogger } from "../../src/lib/logger";
import { createHttp2Thread } from "../../src/push/http2-thread";
import { loadPushSenders } from "../../src/push/load-push-senders";

const UNUSED_URL = "http://localhost";

export const PUSH_MESSAGE = {
  title: "TK0001 · New York",
  body: "Yeni kapı F7 (önceki A11)",
  data: { flightId: "flight-1", eventId: "event-1" },
};

/** Loads the senders as the server does at start-up, from the push variables of `environment`. */
export function loadTestSenders(environment, clock = createTestClock()) {
  const config = parseConfig({
    DATABASE_URL: "postgres://localhost",
    PUBLIC_URL: UNUSED_URL,
    FEED_URL: UNUSED_URL,
    WEB_URL: UNUSED_URL,
    AUTH_SECRET: "3f9c1b7e5a2d48c6b0e4f8a1d7c35e92",
    ...environment,
  });
  const { createClient, stop } = createHttp2Thread();
  onTestFinished(stop);
  return loadPushSenders({ config, logger: createLogger("silent"), clock, createClient });
}

/** Starts the real sender of `platform` and a simulator. Both stop when the test ends. */
export async function startSender(platform, environment = {}) {
  const clock = createTestClock();
  const simulator = await startPushSimulator({ clock });
  const senders = await loadTestSenders({ ...simulator.environment, ...environment }, clock);
  const sender = senders.get(platform);
  onTestFinished(simulator.stop);

  const service = simulator[platform];
  return {
    clock,
    simulator,
    service,
    sendMessage: (token = "token-1") => sender.sendMessage(token, PUSH_MESSAGE),
    countCredentials: () =>
      new Set(service.attempts.map((push) => push.headers.authorization)).size,
  };
}
