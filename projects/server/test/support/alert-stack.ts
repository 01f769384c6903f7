import { setTimeout } from "node:timers/promises";

import { createTestClock } from "@leylek/fixtures/factories";
import { buildFeedRow, startFeedSimulator } from "@leylek/simulators/feed";
import { startPushSimulator } from "@leylek/simulators/push";
import { add } from "date-fns/add";
import pg from "pg";

import { createTestDevice } from "./test-device";
import { startTestServer } from "./test-server";

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 40_000;
const FIRST_FLIGHT_NUMBER = 1001;

/** Starts the whole chain: feed simulator → poller → queue → real senders → push simulator. */
export async function startAlertStack({ environment = {} } = {}) {
  const clock = createTestClock();
  const rows = [];
  const feed = await startFeedSimulator({ clock, rows: [] });
  const push = await startPushSimulator({ clock });
  const serverEnvironment = {
    FEED_URL: feed.url,
    FEED_POLL_INTERVAL_SECONDS: "1",
    ...push.environment,
    ...environment,
  };
  const server = await startTestServer({ clock, environment: serverEnvironment });
  const pool = new pg.Pool({ connectionString: server.databaseUrl, max: 1 });

  async function queryDatabase(text, values) {
    return (await pool.query(text, values)).rows;
  }

  async function waitForRow(text, values) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    while (!signal.aborted) {
      const [row] = await queryDatabase(text, values);
      if (row) return row;
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`No row within ${WAIT_TIMEOUT_MS} ms for: ${text}`);
  }

  /** Resolves when no job is queued or active and no retry is due. */
  function waitForIdleQueue() {
    return waitForRow(
      `select 1
       where not exists (select from pgboss.job where state <= 'active')
         and not exists (select from tags where retry_at <= $1)`,
      [clock.getNow()],
    );
  }

  /** Adds a row to the feed, by default a departure with a number of its own at gate A11. */
  async function addFlight(overrides = {}) {
    const flightNumber = `TK${FIRST_FLIGHT_NUMBER + rows.length}`;
    const row = buildFeedRow({ flightNumber, gate: "A11", ...overrides });
    const rowIndex = rows.push(row) - 1;
    feed.setRows([...rows]);
    const { id } = await waitForRow(
      "select id from flights where operating_flight_number = $1 and scheduled_time = $2",
      [row.flightNumber, `${row.scheduledDatetime}+03:00`],
    );

    /** Resolves when the server has stored `changes`, which must alter the flight. */
    async function publishChange(changes) {
      const { revision } = await waitForRow("select revision from flights where id = $1", [id]);
      rows[rowIndex] = { ...rows[rowIndex], ...changes };
      feed.setRows([...rows]);
      await waitForRow("select 1 from flights where id = $1 and revision > $2", [id, revision]);
    }

    /** Publishes each of `reads` in turn and waits for its alerts to be sent. */
    async function applyReads(...reads) {
      for (const changes of reads) {
        await publishChange(changes);
        await waitForIdleQueue();
      }
    }

    return { id, flightNumber: row.flightNumber, publishChange, applyReads };
  }

  return {
    clock,
    feed,
    push,
    server,
    serverEnvironment,
    queryDatabase,
    waitForIdleQueue,
    addFlight,
    createDevice: (registration) => createTestDevice(server, push, registration),
    /** Registers a new device and adds its tag for `flight`. */
    async saveFlight(flight, registration) {
      const device = createTestDevice(server, push, registration);
      await device.registerDevice();
      const response = await device.addTag(flight);
      if (!response.ok) throw new Error(`Adding the tag failed: ${await response.text()}`);
      return device;
    },
    /** Moves the clock by a date-fns `duration` and waits for the retries that become due. */
    async advanceClock(duration) {
      clock.setNow(add(clock.getNow(), duration).toISOString());
      await waitForIdleQueue();
    },
    async stop() {
      await pool.end();
      await server.stop();
      await Promise.all([feed.stop(), push.stop()]);
    },
  };
}
