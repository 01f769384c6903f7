import { startBackend } from "@leylek/launcher/backend";
import { createFlightSearchIndex, searchFlights } from "@leylek/shared";
import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { afterAll, beforeAll, expect, it } from "vitest";

import { readSampleCsv } from "./sample-data";

const MOVEMENTS = readSampleCsv("feed/composite-day.csv");
const DATE = "2027-01-09";
const START_TIME = `${DATE}T13:52:00+03:00`;

function listCodeshares(movement) {
  return movement.codeshares.split(" ").filter(Boolean);
}

/** Every carrier code in the file has two characters. */
function padFlightNumber(flightNumber) {
  return flightNumber.slice(0, 2) + flightNumber.slice(2).padStart(4, "0");
}

function toFeedRow(movement) {
  const fields = {
    isInternational: movement.scope === "international" ? 1 : 0,
    flightNumber: padFlightNumber(movement.flight),
    airlineCode: movement.flight.slice(0, 2),
    airlineName: movement.airline,
    scheduledDatetime: `${DATE}T${movement.time_local}:00`,
    codeshare: listCodeshares(movement),
    gate: movement.gate,
    carousel: movement.carousel,
  };
  const { airport } = movement;
  return movement.direction === "departure"
    ? buildFeedRow({ ...fields, toCityCode: airport, toCityName: airport })
    : buildArrivalFeedRow({ ...fields, fromCityCode: airport, fromCityName: airport });
}

let backend;
let flights;
let searchIndex;
beforeAll(async () => {
  backend = await startBackend({ startTime: START_TIME, feed: { rows: MOVEMENTS.map(toFeedRow) } });
  await backend.waitForFlights();
  flights = await backend.listFlights(DATE);
  const { airlines } = await (await fetch(`${backend.url}/airlines`)).json();
  searchIndex = createFlightSearchIndex(flights, airlines);
});
afterAll(() => backend.stop());

/** True when `query` finds the flight of `movement` under the number that was searched. */
function isFoundBy(movement, query) {
  return searchFlights(searchIndex, query, new Date(START_TIME)).some(
    ({ flight, codeshare }) =>
      flight.direction === movement.direction &&
      flight.operatingFlightNumber === padFlightNumber(movement.flight) &&
      flight.scheduledTime === `${DATE}T${movement.time_local}:00+03:00` &&
      (codeshare?.flightNumber ?? flight.operatingFlightNumber) === padFlightNumber(query),
  );
}

it("serves all 1,495 movements", () => {
  expect(flights).toHaveLength(1495);
});

it.each([
  ["operating number", (movement) => [movement.flight]],
  ["padded operating number", (movement) => [padFlightNumber(movement.flight)]],
  ["codeshare number", listCodeshares],
])("finds the flight of every %s", (_name, listQueries) => {
  const failedQueries = MOVEMENTS.flatMap((movement) =>
    listQueries(movement).filter((query) => !isFoundBy(movement, query)),
  );

  expect(failedQueries).toEqual([]);
});
