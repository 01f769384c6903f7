import { createTestClock } from "@leylek/fixtures/factories";
import { startFeedSimulator } from "@leylek/simulators/feed";
import { afterAll, beforeEach } from "vitest";

import { createFeedPoll } from "../../src/feed/feed-poller";
import { createLogger } from "../../src/lib/logger";
import { startFlightApi } from "./flight-api";
import { createMigratedDatabase } from "./migrated-database";

const INITIAL_TIME = "2027-01-09T13:52:00+03:00";

/**
 * Connects feed simulator, poller, PostgreSQL and HTTP API for one test file, without timers: the
 * test runs each poll. Each test starts with no flights; airlines are not seeded and not reset.
 */
export async function setUpFlightPipeline() {
  const clock = createTestClock(INITIAL_TIME);
  const { database, drop } = await createMigratedDatabase();
  const feed = await startFeedSimulator({ clock, rows: [] });
  const api = await startFlightApi(database, clock);
  const logEntries = [];
  const changedIdBatches = [];
  const logger = createLogger("debug", { write: (line) => logEntries.push(JSON.parse(line)) });
  const config = { FEED_URL: feed.url, FEED_POLL_INTERVAL_SECONDS: 30 };
  let runPoll;

  function restartPoller() {
    runPoll = createFeedPoll({ config, logger, clock, database }, async (_transaction, ids) => {
      changedIdBatches.push(ids);
    });
  }

  /** Runs one poll, against `rows` when they are given, and reloads the API's caches. */
  async function pollFeed(rows) {
    if (rows) feed.setRows(rows);
    feed.requests.length = 0;
    await runPoll(new AbortController().signal);
    await api.refreshCaches();
  }

  async function resetPipeline() {
    for (const table of ["flights", "flightLists", "feedBoards", "feedAnomalies"]) {
      await database.deleteFrom(table).execute();
    }
    await database.deleteFrom("datasetRevisions").where("dataset", "=", "flights").execute();
    await api.refreshCaches();
    clock.setNow(INITIAL_TIME);
    feed.setRows([]);
    feed.setFailure(null);
    logEntries.length = 0;
    changedIdBatches.length = 0;
    restartPoller();
  }

  beforeEach(resetPipeline);
  afterAll(async () => {
    await Promise.all([api.stop(), feed.stop()]);
    await drop();
  });

  return {
    api,
    feed,
    clock,
    database,
    logEntries,
    changedIdBatches,
    pollFeed,
    restartPoller,
    resetPipeline,
  };
}
