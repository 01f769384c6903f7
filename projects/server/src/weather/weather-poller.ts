import { millisecondsInMinute } from "date-fns/constants";

import type { ServerContext } from "../context";
import { type BackgroundTask, startPeriodicTask } from "../lib/periodic-task";
import { USER_AGENT } from "../lib/user-agent";
import { extractMetar, parseObservation } from "./metar";
import { storeMetar } from "./weather-store";

const POLL_INTERVAL_MS = 10 * millisecondsInMinute;
const RETRY_INTERVAL_STEP_MS = millisecondsInMinute;
const REQUEST_TIMEOUT_MS = 10_000;

async function fetchMetar(metarUrl: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(metarUrl, {
    headers: { "User-Agent": USER_AGENT },
    signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
  });
  const text = await response.text();
  if (response.status !== 200) throw new Error(`METAR_URL answered status ${response.status}`);
  return extractMetar(text);
}

/**
 * Every server process polls, since storing the same report twice changes nothing. A failed request
 * keeps the stored report, and an answer without a usable report makes the weather unavailable.
 */
export function startWeatherPoller(context: ServerContext): BackgroundTask {
  const { config, logger, clock, database } = context;
  const metarUrl = config.METAR_URL;
  if (metarUrl === undefined) {
    logger.info("METAR_URL is unset; GET /weather answers 503");
    return { stop: () => Promise.resolve() };
  }

  return startPeriodicTask({
    name: "weather poll",
    logger,
    async run(signal) {
      const metar = await fetchMetar(metarUrl, signal);
      await storeMetar(database, metar, clock.getNow());
      if (!parseObservation(metar, clock.getNow())) {
        throw new Error(`METAR_URL returned no report with a temperature, received "${metar}"`);
      }
    },
    getDelayMs: (failureCount) =>
      failureCount === 0
        ? POLL_INTERVAL_MS
        : Math.min(failureCount * RETRY_INTERVAL_STEP_MS, POLL_INTERVAL_MS),
  });
}
