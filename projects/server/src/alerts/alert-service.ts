import { millisecondsInMinute } from "date-fns/constants";

import type { ServerContext } from "../context";
import { createDatabase } from "../db/database";
import { STALL_TIMEOUT_OPTIONS } from "../db/stall-timeouts";
import type { OnFlightsChanged } from "../flights/flight-ingest";
import { type BackgroundTask, startPeriodicTask } from "../lib/periodic-task";
import { createPushOutcomeCounter, registerQueueDepthGauge } from "../metrics/alert-metrics";
import { createHttp2Thread } from "../push/http2-thread";
import { loadPushSenders } from "../push/load-push-senders";
import type { PushSenders } from "../push/push-sender";
import { countQueuedAlerts } from "./alert-counts";
import { createAlertJobHandler } from "./alert-job-handler";
import { enqueueDueRetries, enqueueFlightAlerts } from "./alert-jobs";
import { type AlertQueue, openAlertQueue } from "./alert-queue";
import { deleteUntaggedDevices } from "./device-store";
import { deleteExpiredTags } from "./tag-store";

const RETRY_CHECK_INTERVAL_MS = 1000;
const EXPIRY_INTERVAL_MS = millisecondsInMinute;
// With a small pool of its own, a fan-out takes no connection from the API, and adds the results
// of only a few queries to each event loop iteration.
const DELIVERY_POOL_OPTIONS = {
  ...STALL_TIMEOUT_OPTIONS,
  max: 3,
  // This also limits the wait for a free connection. An outcome that is not stored is sent again.
  connectionTimeoutMillis: 30_000,
};

export interface AlertService extends BackgroundTask {
  senders: PushSenders;
  queue: AlertQueue;
  onFlightsChanged: OnFlightsChanged;
}

/**
 * Starts the alert workers, the retries and the expiry of tags and devices.
 * @throws ConfigError for unusable push credentials.
 */
export async function startAlertService(context: ServerContext): Promise<AlertService> {
  const { config, logger, clock, database } = context;
  const http2Thread = createHttp2Thread();
  const senders = await loadPushSenders({ ...context, createClient: http2Thread.createClient });
  const queue = await openAlertQueue(config.DATABASE_URL, logger);
  registerQueueDepthGauge(context, () => countQueuedAlerts(database, queue));
  const countOutcome = createPushOutcomeCounter(context.metricsRegistry);
  const deliveryDatabase = createDatabase(config.DATABASE_URL, logger, DELIVERY_POOL_OPTIONS);
  const deliveryContext = { database: deliveryDatabase, logger, clock, countOutcome };
  for (const [platform, sender] of senders) {
    const handleJobs = createAlertJobHandler({ ...deliveryContext, platform, sender });
    await queue.startWorkers(platform, handleJobs);
  }

  const tasks = [
    startPeriodicTask({
      name: "alert retry",
      logger,
      run: () => enqueueDueRetries(database, queue, clock.getNow()),
      getDelayMs: () => RETRY_CHECK_INTERVAL_MS,
    }),
    startPeriodicTask({
      name: "tag expiry",
      logger,
      async run() {
        await deleteExpiredTags(database, clock.getNow());
        await deleteUntaggedDevices(database, clock.getNow());
      },
      getDelayMs: () => EXPIRY_INTERVAL_MS,
    }),
  ];

  return {
    senders,
    queue,
    onFlightsChanged: (transaction, flightIds) =>
      enqueueFlightAlerts(transaction, queue, flightIds),
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
      await queue.stop();
      await Promise.all([http2Thread.stop(), deliveryDatabase.destroy()]);
    },
  };
}
