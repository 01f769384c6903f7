import { applyFlightListDelta, applyFlightPatches } from "@leylek/shared";
import { buildFeedRow } from "@leylek/simulators/feed";
import { addHours } from "date-fns/addHours";
import * as fc from "fast-check";
import { expect, it } from "vitest";

import { updateAirline } from "../../src/airlines/airline-update";
import { parseFeedRow } from "../../src/feed/feed-row";
import { ingestFeedRead } from "../../src/flights/flight-ingest";
import { applyFlightRetention } from "../../src/flights/flight-retention";
import { startFlightApi } from "../support/flight-api";
import { backUpFlights } from "../support/flight-backup";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { clock, database, resetPipeline } = await setUpFlightPipeline();

const LIST_QUERIES = [
  { day: "2027-01-09", scope: "all" },
  { day: "2027-01-09", scope: "domestic" },
  { day: "2027-01-10", scope: "all" },
].flatMap((query) => [query, { ...query, deltaFormat: "patches" }]);

const rowArbitrary = fc
  .record({
    flightNumber: fc.constantFrom("TK0001", "TK0003", "TK0005"),
    scheduledDatetime: fc.constantFrom(
      "2027-01-09T18:00:00",
      "2027-01-09T23:30:00",
      "2027-01-10T02:00:00",
    ),
    gate: fc.constantFrom("", "A11", "F7"),
    codeshare: fc.constantFrom([], ["XX5001"]),
    scope: fc.constantFrom("international", "domestic"),
  })
  .map(({ scope, ...fields }) =>
    parseFeedRow(buildFeedRow(fields), { direction: "departure", scope }),
  );

function ingestRows(rows) {
  return database.transaction().execute(async (transaction) => {
    const read = { rows, coversFlight: () => true };
    await ingestFeedRead(transaction, read, clock.getNow(), async () => {});
    await applyFlightRetention(transaction, clock.getNow());
  });
}

/** Each action receives the state of the run and the random values of its step. */
const ACTIONS = {
  ingestRows: (_run, { rows }) => ingestRows(rows),
  async advanceClock(_run, { hourCount }) {
    clock.setNow(addHours(clock.getNow(), hourCount).toISOString());
    await ingestRows([]);
  },
  async renameAirline(_run, { carrierCode, airlineName }) {
    const name = { en: airlineName, tr: airlineName };
    await database
      .transaction()
      .execute((transaction) => updateAirline(transaction, carrierCode, { name }, clock.getNow()));
  },
  async restartServer(run, { serverIndex }) {
    await run.servers[serverIndex].stop();
    run.servers[serverIndex] = await startFlightApi(database, clock);
  },
  async backUpDatabase(run) {
    run.restoreBackup = await backUpFlights(database);
  },
  restoreDatabase: (run) => run.restoreBackup(),
};

const stepArbitrary = fc.record({
  action: fc.oneof(fc.constant("ingestRows"), fc.constantFrom(...Object.keys(ACTIONS))),
  rows: fc.uniqueArray(rowArbitrary, {
    minLength: 1,
    maxLength: 3,
    selector: (row) => row.flightNumber,
  }),
  hourCount: fc.constantFrom(6, 30),
  carrierCode: fc.constantFrom("TK", "XX"),
  airlineName: fc.constantFrom("Example Air", "Sample Air"),
  serverIndex: fc.constantFrom(0, 1),
  isServerLagging: fc.constantFrom(false, false, true),
  isClientOffline: fc.constantFrom(false, false, true),
});

function getDeltaType({ patches = [], removedIds }) {
  if (removedIds.length > 0) return "delta_with_removals";
  return patches.length > 0 ? "delta_with_patches" : "delta";
}

/** Refreshes as the app does, and returns the client's next cache entry. */
async function refreshList(server, query, entry) {
  const response = entry
    ? await server.requestList(
        { ...query, sinceRevision: entry.list.revision },
        { "If-None-Match": entry.etag },
      )
    : await server.requestList(query);
  if (response.status === 304) return { ...entry, responseType: "not_modified" };

  const body = await response.json();
  const etag = response.headers.get("etag");
  if (!body.isDelta) return { etag, list: body, responseType: "full" };
  const flights = [...body.flights, ...applyFlightPatches(entry.list.flights, body.patches ?? [])];
  const list = applyFlightListDelta(entry.list, { ...body, flights });
  return { etag, list, responseType: getDeltaType(body) };
}

async function verifySteps(steps, responseTypes) {
  await resetPipeline();
  const run = {
    servers: [await startFlightApi(database, clock), await startFlightApi(database, clock)],
    // Restoring this first, empty backup is the same as recreating the database.
    restoreBackup: await backUpFlights(database),
  };
  const clientCache = new Map();
  try {
    for (const step of steps) {
      await ACTIONS[step.action](run, step);
      const server = run.servers[step.serverIndex];
      if (!step.isServerLagging) await server.refreshCaches();
      if (step.isClientOffline) continue;

      for (const query of LIST_QUERIES) {
        const entry = await refreshList(server, query, clientCache.get(query));
        clientCache.set(query, entry);
        responseTypes.add(entry.responseType);
        expect(entry.list).toEqual(await server.getList(query));
      }
    }
  } finally {
    await Promise.all(run.servers.map((server) => server.stop()));
  }
}

it("gives the full list after any sequence of deltas", { timeout: 180_000 }, async () => {
  const responseTypes = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 25 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => verifySteps(steps, responseTypes)),
    { seed: 20_270_109, numRuns: 15 },
  );

  expect(responseTypes).toEqual(
    new Set(["full", "not_modified", "delta", "delta_with_patches", "delta_with_removals"]),
  );
});
