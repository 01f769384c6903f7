import { setTimeout } from "node:timers/promises";

import pg from "pg";

import type { ServerContext } from "../context";
import { type BackgroundTask, startPeriodicTask } from "../lib/periodic-task";

const CHECK_INTERVAL_MS = 1000;
// A holder whose connection is cut stops its task before PostgreSQL releases the lock.
const QUERY_TIMEOUT_MS = 5000;
const IDLE_SESSION_TIMEOUT_MS = 10_000;

async function waitForLock(client: pg.Client, name: string, signal: AbortSignal): Promise<void> {
  const query = "select 1 where pg_try_advisory_lock(hashtext($1))";
  while ((await client.query(query, [name])).rowCount === 0) {
    await setTimeout(CHECK_INTERVAL_MS, undefined, { signal });
  }
}

/** Rejects when `signal` aborts or the connection fails. */
async function keepSessionAlive(client: pg.Client, signal: AbortSignal): Promise<never> {
  for (;;) {
    await setTimeout(CHECK_INTERVAL_MS, undefined, { signal });
    await client.query("select 1");
  }
}

/**
 * Runs the task of `startTask` while this process holds the advisory lock for `name`. Another
 * process takes over when the holder stops, dies or loses its connection.
 */
export function startExclusiveTask(
  { config, logger }: ServerContext,
  name: string,
  startTask: () => BackgroundTask,
): BackgroundTask {
  async function runWithLock(signal: AbortSignal): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on("error", (error) => logger.warn({ err: error }, `${name} lock connection lost`));
    let task: BackgroundTask | undefined;
    try {
      await client.connect();
      await client.query(`set idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
      await waitForLock(client, name, signal);
      logger.info(`${name} lock acquired`);
      task = startTask();
      await keepSessionAlive(client, signal);
    } finally {
      await task?.stop();
      await client.end();
    }
  }

  return startPeriodicTask({
    name: `${name} lock`,
    logger,
    run: runWithLock,
    getDelayMs: () => CHECK_INTERVAL_MS,
  });
}
