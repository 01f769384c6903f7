import { millisecondsInMinute } from "date-fns/constants";

import type { ServerContext } from "../context";
import type { OnFlightsChanged } from "../flights/flight-ingest";
import { type BackgroundTask, startPeriodicTask } from "../lib/periodic-task";
import { createPushOutcomeCounter, registerQueueDepthGauge } from "../metrics/alert-metrics";
import { loadPushSenders } from "../push/load-push-senders";
import type { PushSenders } from "../push/push-sender";
import { countQueuedAlerts } from "./alert-counts";
import { createAlertJobHandler } from "./alert-delivery";
import { enqueueDueRetries, enqueueFlightAlerts } from "./alert-jobs";
import { type AlertQueue, openAlertQueue } from "./alert-queue";
import { deleteUntaggedDevices } from "./device-store";
import { deleteExpiredTags } from "./tag-store";

const RETRY_CHECK_INTERVAL_MS = 1000;
const EXPIRY_INTERVAL_MS = millisecondsInMinute;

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
  const senders = await loadPushSenders(config, logger, clock);
  const queue = await openAlertQueue(config.DATABASE_URL, logger);
  registerQueueDepthGauge(context, () => countQueuedAlerts(database, queue));
  const countOutcome = createPushOutcomeCounter(context.metricsRegistry);
  for (const [platform, sender] of senders) {
    const handleJobs = createAlertJobHandler({ ...context, platform, sender, countOutcome });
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
      for (const sender of senders.values()) sender.closeConnections();
    },
  };
}
