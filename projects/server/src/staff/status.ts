import {
  type Direction,
  getAirportDate,
  getAirportMidnight,
  toAirportIsoTime,
} from "@leylek/shared";
import type { StaffStatus } from "@leylek/shared/staff";

import { readAlertCounts } from "../alerts/alert-counts";
import type { AlertService } from "../alerts/alert-service";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { readFeedStatus } from "../feed/feed-status";
import type { WeatherCache } from "../weather/weather-cache";

export interface StatusDependencies extends ServerContext {
  alertService: AlertService;
  weatherCache: WeatherCache;
}

async function countTodayFlights(
  database: Database,
  direction: Direction,
  now: Date,
): Promise<number> {
  const { flightCount } = await database
    .selectFrom("flights")
    .select(({ fn }) => fn.countAll<number>().as("flightCount"))
    .where("direction", "=", direction)
    .where("scheduledTime", ">=", getAirportMidnight(getAirportDate(now)))
    .where("scheduledTime", "<", getAirportMidnight(getAirportDate(now, 1)))
    .executeTakeFirstOrThrow();
  return flightCount;
}

export async function readStatus(dependencies: StatusDependencies): Promise<StaffStatus> {
  const { config, clock, database, alertService, weatherCache } = dependencies;
  const now = clock.getNow();
  const weather = weatherCache.getValue();
  return {
    now: toAirportIsoTime(now),
    feed: await readFeedStatus(database),
    flightsToday: {
      departureCount: await countTodayFlights(database, "departure", now),
      arrivalCount: await countTodayFlights(database, "arrival", now),
    },
    weather: {
      isConfigured: config.METAR_URL !== undefined,
      observedAt: weather && toAirportIsoTime(weather.observedAt),
    },
    alerts: await readAlertCounts(database, alertService.queue, now),
  };
}
