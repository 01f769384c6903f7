import { buildFeedRow } from "@leylek/simulators/feed";
import { beforeEach, expect, it, onTestFinished } from "vitest";

import { startFlightApi } from "../support/flight-api";
import { backUpFlights } from "../support/flight-backup";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, clock, database, feed, pollFeed, resetPipeline, restartPoller } =
  await setUpFlightPipeline();

const ROWS = [
  buildFeedRow(),
  buildFeedRow({ flightNumber: "TK0003", scheduledDatetime: "2027-01-09T17:00:00" }),
];

let initialList;
beforeEach(async () => {
  await pollFeed(ROWS);
  initialList = await api.getList();
});

async function changeFlight(flightNumber, rowFields) {
  feed.updateFlight(flightNumber, rowFields);
  restartPoller();
  await pollFeed();
}

it("sends only the flights that changed since the revision", async () => {
  await changeFlight("TK0001", { gate: "F7" });

  expect(await api.getList({ sinceRevision: initialList.revision })).toMatchObject({
    isDelta: true,
    flights: [{ operatingFlightNumber: "TK0001", gate: "F7" }],
    removedIds: [],
  });
});

it("sends only the changed fields with deltaFormat=patches", async () => {
  await changeFlight("TK0001", { counter: "K" });

  const delta = await api.getList({ sinceRevision: initialList.revision, deltaFormat: "patches" });

  expect(delta).toMatchObject({ isDelta: true, flights: [] });
  expect(delta.patches).toEqual([{ id: initialList.flights[0].id, checkInCounters: "K" }]);
});

it("sends whole flights without deltaFormat, after another client has asked for patches", async () => {
  await changeFlight("TK0001", { gate: "F7" });
  await api.getList({ sinceRevision: initialList.revision, deltaFormat: "patches" });

  const delta = await api.getList({ sinceRevision: initialList.revision });

  expect(delta.flights).toMatchObject([{ operatingFlightNumber: "TK0001", gate: "F7" }]);
});

it("sends whole flights for a revision that is more than ten versions old", async () => {
  for (let gateNumber = 1; gateNumber <= 11; gateNumber += 1) {
    await changeFlight("TK0001", { gate: `F${gateNumber}` });
  }

  const delta = await api.getList({ sinceRevision: initialList.revision, deltaFormat: "patches" });

  expect(delta.flights).toMatchObject([{ operatingFlightNumber: "TK0001", gate: "F11" }]);
});

it("answers the request after a delta with a 304", async () => {
  await changeFlight("TK0001", { gate: "F7" });
  const deltaResponse = await api.requestList({ sinceRevision: initialList.revision });

  const response = await api.requestList(
    { sinceRevision: (await deltaResponse.json()).revision },
    { "If-None-Match": deltaResponse.headers.get("etag") },
  );

  expect(response.status).toBe(304);
});

it.each([
  ["date", { scheduledDatetime: "2027-01-10T01:00:00" }],
  ["scope", { isInternational: 0 }],
])("removes a flight that moves to another %s", async (_description, rowFields) => {
  await changeFlight("TK0001", rowFields);

  const delta = await api.getList({ scope: "international", sinceRevision: initialList.revision });

  expect(delta).toMatchObject({ flights: [], removedIds: [initialList.flights[0].id] });
});

it("does not remove a flight that left the list and returned", async () => {
  await changeFlight("TK0001", { scheduledDatetime: "2027-01-10T01:00:00" });
  await changeFlight("TK0001", { scheduledDatetime: "2027-01-09T14:50:00" });

  const delta = await api.getList({ sinceRevision: initialList.revision });

  expect(delta).toMatchObject({ flights: [{ id: initialList.flights[0].id }], removedIds: [] });
});

it("removes a flight that is more than 24 h past", async () => {
  clock.setNow("2027-01-10T15:00:00+03:00");
  await pollFeed();

  const delta = await api.getList({ day: "2027-01-09", sinceRevision: initialList.revision });

  expect(delta).toMatchObject({ flights: [], removedIds: [initialList.flights[0].id] });
});

it.each([0, 1, Number.MAX_SAFE_INTEGER])(
  "sends the full list for the unknown revision %d",
  async (sinceRevision) => {
    expect(await api.getList({ sinceRevision })).toEqual(initialList);
  },
);

it("sends whole flights for a revision that precedes the start of the server", async () => {
  await changeFlight("TK0001", { gate: "F7" });
  const restartedApi = await startFlightApi(database, clock);
  onTestFinished(restartedApi.stop);

  const delta = await restartedApi.getList({
    sinceRevision: initialList.revision,
    deltaFormat: "patches",
  });

  expect(delta).toMatchObject({ isDelta: true, flights: [{ gate: "F7" }] });
});

it("sends the full list from a server that has not reached the revision", async () => {
  const laggingApi = await startFlightApi(database, clock);
  onTestFinished(laggingApi.stop);
  await changeFlight("TK0001", { gate: "F7" });
  const { revision } = await api.getList();

  expect(await laggingApi.getList({ sinceRevision: revision })).toEqual(initialList);
});

it("sends the full list for a revision from before the database was recreated", async () => {
  await resetPipeline();
  await pollFeed(ROWS);
  await changeFlight("TK0001", { gate: "F7" });

  expect(await api.getList({ sinceRevision: initialList.revision })).toEqual(await api.getList());
});

it("sends the full list for a revision that a restored backup lacks", async () => {
  const restoreBackup = await backUpFlights(database);
  await changeFlight("TK0001", { gate: "F7" });
  const { revision: lostRevision } = await api.getList();
  await restoreBackup();
  feed.resetFlights();
  await changeFlight("TK0003", { gate: "B5" });

  expect(await api.getList({ sinceRevision: lostRevision })).toEqual(await api.getList());
});

it("sends every flight with its new logo URL after PUBLIC_URL changes", async () => {
  const etag = (await api.requestList()).headers.get("etag");
  const movedApi = await startFlightApi(database, clock, "https://new.leylek.example");
  onTestFinished(movedApi.stop);

  const response = await movedApi.requestList(
    { sinceRevision: initialList.revision },
    { "If-None-Match": etag },
  );

  const { flights } = await response.json();
  const logoHosts = flights.map(({ logoUrl }) => new URL(logoUrl).host);
  expect(logoHosts).toEqual(["new.leylek.example", "new.leylek.example"]);
});
