import { type PushPlatform, pushPlatformSchema } from "@leylek/shared";
import { secondsInHour } from "date-fns/constants";
import { fromKysely, PgBoss, type Queue, type WorkOptions } from "pg-boss";
import type { Logger } from "pino";

import type { Database } from "../db/database";
import { STALL_TIMEOUT_OPTIONS } from "../db/stall-timeouts";
import type { BackgroundTask } from "../lib/periodic-task";

const QUEUE_OPTIONS = {
  // One active job for each flight. A policy that also merges queued jobs would lose a change when
  // the job that it merged into reads the flight before that change commits.
  policy: "singleton",
  notify: true,
  // The minimum. With the supervise and polling intervals, a killed process's job resumes in 14 s.
  heartbeatSeconds: 10,
  // These retries are for a crash or a database error. A refused message is retried by its tag.
  retryLimit: 120,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 30,
  deleteAfterSeconds: secondsInHour,
} satisfies Omit<Queue, "name">;

const WORK_OPTIONS = {
  localConcurrency: 4,
  batchSize: 50,
  burstWhenBatchFull: true,
  // pg-boss sends no notification for a job whose heartbeat has expired.
  notifyPollingIntervalSeconds: 2,
} satisfies WorkOptions;

interface AlertJob {
  flightId: string;
  platform: PushPlatform;
}

/** Throws when `signal` aborts, so that the jobs run again. */
export type AlertJobHandler = (flightIds: string[], signal: AbortSignal) => Promise<void>;

export interface AlertQueue extends BackgroundTask {
  /** The jobs start when `transaction` commits. */
  enqueueJobs: (transaction: Database, jobs: AlertJob[]) => Promise<void>;
  /** The jobs that no worker has started. */
  listQueuedJobs: () => Promise<AlertJob[]>;
  startWorkers: (platform: PushPlatform, handleJobs: AlertJobHandler) => Promise<void>;
}

/** Each platform has its own queue and workers, so an outage of one does not delay the other. */
function getQueueName(platform: PushPlatform): string {
  return `alerts-${platform}`;
}

export async function openAlertQueue(databaseUrl: string, logger: Logger): Promise<AlertQueue> {
  const stopController = new AbortController();
  const boss = new PgBoss({
    ...STALL_TIMEOUT_OPTIONS,
    connectionString: databaseUrl,
    max: 3,
    useListenNotify: true,
    schedule: false,
    superviseIntervalSeconds: 1,
    monitorIntervalSeconds: 1,
    maintenanceIntervalSeconds: secondsInHour,
  });
  // pg-boss emits some errors as plain objects that include PostgreSQL's row details.
  boss.on("error", ({ message }) => logger.error({ reason: message }, "alert queue failed"));
  boss.on("warning", ({ message }) => logger.warn({ reason: message }, "alert queue warning"));

  await boss.start();
  for (const platform of pushPlatformSchema.options) {
    await boss.createQueue(getQueueName(platform), QUEUE_OPTIONS);
  }

  return {
    async enqueueJobs(transaction, jobs) {
      for (const [platform, platformJobs] of Map.groupBy(jobs, (job) => job.platform)) {
        await boss.insert(
          getQueueName(platform),
          platformJobs.map((job) => ({ data: job, singletonKey: job.flightId })),
          { db: fromKysely(transaction) },
        );
      }
    },
    async listQueuedJobs() {
      const jobLists = pushPlatformSchema.options.map((platform) =>
        boss.findJobs<AlertJob>(getQueueName(platform), { queued: true }),
      );
      return (await Promise.all(jobLists)).flat().map((job) => job.data);
    },
    async startWorkers(platform, handleJobs) {
      await boss.work<AlertJob>(getQueueName(platform), WORK_OPTIONS, async (jobs) => {
        const flightIds = jobs.map((job) => job.data.flightId);
        const signal = AbortSignal.any([stopController.signal, ...jobs.map((job) => job.signal)]);
        try {
          await handleJobs(flightIds, signal);
        } catch (error) {
          if (!signal.aborted) logger.error({ err: error, platform }, "alert job failed");
          throw error;
        }
      });
    },
    async stop() {
      stopController.abort();
      await boss.stop();
    },
  };
}
