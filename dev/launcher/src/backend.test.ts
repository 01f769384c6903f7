import { flightStatusSchema } from "@leylek/shared";
import { generateFeedRows } from "@leylek/simulators/feed";
import { afterAll, beforeAll, expect, it } from "vitest";

import { startBackend } from "./backend";
import { findUpcomingDeparture } from "./upcoming-departure";

// Late in the day, so that the diversion has happened.
const START_TIME = "2027-01-09T20:00:00+03:00";

let backend;
beforeAll(async () => {
  backend = await startBackend({ startTime: START_TIME });
  await backend.waitForFlights();
}, 240_000);
afterAll(() => backend.stop());

it("serves every generated flight of a date", async () => {
  const rows = generateFeedRows("2027-01-10", new Date(START_TIME));

  const flights = await backend.listFlights("tomorrow");

  expect(flights.map((flight) => flight.operatingFlightNumber).sort()).toEqual(
    rows.map((row) => row.flightNumber).sort(),
  );
});

it("serves a flight in every status", async () => {
  const flights = [
    ...(await backend.listFlights("today")),
    ...(await backend.listFlights("tomorrow")),
  ];

  const statuses = flights.map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(flightStatusSchema.options));
});

it("names the fictional partner on TK0001", async () => {
  const flights = await backend.listFlights("today");

  expect(
    flights.find((flight) => flight.operatingFlightNumber === "TK0001").codeshares,
  ).toContainEqual(expect.objectContaining({ flightNumber: "XX5001", airlineName: "Example Air" }));
});

it("finds a departure in about an hour for the printed example", async () => {
  expect(await findUpcomingDeparture(backend)).toMatchObject({
    direction: "departure",
    scheduledTime: expect.stringMatching(/^2027-01-09T21:/),
  });
});
