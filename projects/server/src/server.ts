import type { Logger } from "pino";
import { Registry } from "prom-client";

import { watchAds } from "./ads/ad-cache";
import { watchAirlines } from "./airlines/airline-cache";
import { seedAirlines } from "./airlines/airline-seed";
import { startAlertService } from "./alerts/alert-service";
import { createApp } from "./app";
import type { Config } from "./config";
import { watchContent } from "./content/content-cache";
import { loadInitialContent } from "./content/initial-content";
import { seedContent } from "./content/seed-content";
import type { Clock, ServerContext } from "./context";
import { createDatabase } from "./db/database";
import { createDatasetWatcher } from "./db/dataset-watcher";
import { migrateDatabase } from "./db/migrate";
import { STALL_TIMEOUT_OPTIONS } from "./db/stall-timeouts";
import { startFeedPoller } from "./feed/feed-poller";
import { watchFlights } from "./flights/flight-cache";
import { startListener } from "./http/listener";
import { type BackgroundTask, startPeriodicTask } from "./lib/periodic-task";
import { cleanUpMedia } from "./media/media-cleanup";
import { MEDIA_CLEANUP_INTERVAL_MS } from "./media/media-expiry";
import { registerFeedAgeGauge } from "./metrics/feed-metrics";
import { startMetricsListener } from "./metrics/metrics-listener";
import { watchWeather } from "./weather/weather-cache";
import { startWeatherPoller } from "./weather/weather-poller";

const CACHE_REFRESH_INTERVAL_MS = 250;
const CACHE_RETRY_INTERVAL_MS = 2000;

/** Has a pool of its own without stall timeouts, because a migration may take minutes. */
async function prepareDatabase(config: Config, logger: Logger, clock: Clock): Promise<void> {
  const database = createDatabase(config.DATABASE_URL, logger);
  try {
    await migrateDatabase(database);
    await seedAirlines(database, clock.getNow());
    await seedContent(database, await loadInitialContent(), clock.getNow());
  } finally {
    await database.destroy();
  }
}

/** Migrates the database, starts the background tasks and listens on `config.PORT`. */
export async function startServer(
  config: Config,
  logger: Logger,
  clock: Clock,
): Promise<BackgroundTask> {
  await prepareDatabase(config, logger, clock);
  const database = createDatabase(config.DATABASE_URL, logger, STALL_TIMEOUT_OPTIONS);
  const datasetWatcher = createDatasetWatcher(database);
  const context: ServerContext = {
    config,
    logger,
    clock,
    database,
    datasetWatcher,
    metricsRegistry: new Registry(),
  };

  const flightCache = await watchFlights(context);
  const airlineCache = await watchAirlines(context);
  const contentCache = await watchContent(context);
  const adCache = await watchAds(context);
  const weatherCache = await watchWeather(context);
  const alertService = await startAlertService(context);

  const app = createApp({
    ...context,
    alertService,
    flightCache,
    airlineCache,
    contentCache,
    adCache,
    weatherCache,
  });
  registerFeedAgeGauge(context, flightCache);
  const metricsListener = await startMetricsListener(context);
  const listener = await startListener(app, config.HOST, config.PORT);
  logger.info({ port: listener.port }, "server listening");

  const backgroundTasks: BackgroundTask[] = [
    startPeriodicTask({
      name: "cache refresh",
      logger,
      run: datasetWatcher.refreshCaches,
      getDelayMs: (failureCount) =>
        failureCount === 0 ? CACHE_REFRESH_INTERVAL_MS : CACHE_RETRY_INTERVAL_MS,
    }),
    startPeriodicTask({
      name: "media cleanup",
      logger,
      run: () => cleanUpMedia(database, clock.getNow()),
      getDelayMs: () => MEDIA_CLEANUP_INTERVAL_MS,
    }),
    startFeedPoller(context, alertService.onFlightsChanged),
    startWeatherPoller(context),
  ];

  return {
    async stop() {
      await Promise.all([listener.stop(), metricsListener?.stop()]);
      await Promise.all(backgroundTasks.map((task) => task.stop()));
      await alertService.stop();
      await database.destroy();
    },
  };
}
