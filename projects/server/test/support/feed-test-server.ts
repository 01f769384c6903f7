import { createTestClock } from "@leylek/fixtures/factories";
import { startFeedSimulator } from "@leylek/simulators/feed";
import { expect, vi } from "vitest";

import { DEPARTURES_PATH } from "./api-paths";
import { startTestServer } from "./test-server";

const WAIT_TIMEOUT_MS = 30_000;

/** Starts the whole server, polling a feed simulator that serves `rows` every second. */
export async function startFeedTestServer({ rows }) {
  const clock = createTestClock();
  const feed = await startFeedSimulator({ clock, rows });
  const server = await startTestServer({
    clock,
    environment: { FEED_URL: feed.url, FEED_POLL_INTERVAL_SECONDS: "1" },
  });

  /** Returns today's departure with `flightNumber` once it has `expectedFields`. */
  function waitForFlight(flightNumber, expectedFields = {}) {
    async function getMatchingFlight() {
      const { flights } = await server.getJson(DEPARTURES_PATH);
      const flight = flights.find((candidate) => candidate.operatingFlightNumber === flightNumber);
      expect(flight).toMatchObject({ operatingFlightNumber: flightNumber, ...expectedFields });
      return flight;
    }
    return vi.waitFor(getMatchingFlight, WAIT_TIMEOUT_MS);
  }

  return {
    ...server,
    feed,
    waitForFlight,
    async stop() {
      await server.stop();
      await feed.stop();
    },
  };
}
