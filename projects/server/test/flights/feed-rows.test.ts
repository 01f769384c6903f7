import { buildArrivalFeedRow, buildFeedRow } from "@leylek/simulators/feed";
import { expect, it } from "vitest";

import { readFeedStatus } from "../../src/feed/feed-status";
import { setUpFlightPipeline } from "../support/flight-pipeline";

const { api, database, logEntries, pollFeed } = await setUpFlightPipeline();

it("maps a departure row to a flight in Istanbul time", async () => {
  await pollFeed([
    buildFeedRow({
      estimatedDatetime: "2027-01-09T14:55:00",
      remark: "Kontuar Açık",
      counter: "D-E",
      gate: "A11",
    }),
  ]);

  expect(await api.getFlights()).toEqual([
    {
      id: expect.stringMatching(/^[\da-f]{16}$/),
      direction: "departure",
      scope: "international",
      operatingCarrierCode: "TK",
      operatingFlightNumber: "TK0001",
      airlineName: "Turkish Airlines",
      logoUrl: expect.stringMatching(/^https:\/\/api\.leylek\.example\/media\/\w+\.png$/),
      codeshares: [],
      airportCode: "JFK",
      cityName: { en: "New York", tr: "New York" },
      countryCode: "US",
      scheduledTime: "2027-01-09T14:50:00+03:00",
      estimatedTime: "2027-01-09T14:55:00+03:00",
      actualTime: null,
      status: "on_time",
      passengerInstruction: "check_in_open",
      terminal: "main",
      checkInCounters: "D-E",
      gate: "A11",
      previousGate: null,
      carousel: null,
      previousCarousel: null,
      updatedAt: "2027-01-09T13:52:00+03:00",
    },
  ]);
});

it("names the origin of an arrival in both languages", async () => {
  await pollFeed([buildArrivalFeedRow({ fromCityCode: "MUC", fromCityName: "MÜNİH" })]);

  expect(await api.getFlights({ direction: "arrival" })).toMatchObject([
    { airportCode: "MUC", cityName: { en: "Munich", tr: "Münih" }, countryCode: "DE" },
  ]);
});

it.each([
  ["MÜNİH", 1, "Münih"],
  ["PARİS (CDG)", 1, "Paris (CDG)"],
  ["POINTE NOIRE ", 1, "Pointe Noire"],
  ["ADIYAMAN", 0, "Adıyaman"],
  ["RİZE-ARTVİN", 0, "Rize-Artvin"],
  ["", 1, "QQQ"],
])("names an unknown airport from %j", async (toCityName, isInternational, expectedName) => {
  await pollFeed([buildFeedRow({ toCityCode: "QQQ", toCityName, isInternational })]);

  expect(await api.getFlights()).toMatchObject([
    { cityName: { en: expectedName, tr: expectedName }, countryCode: null },
  ]);
});

it.each([
  [{ flightNumber: "tk 1" }, { operatingFlightNumber: "TK0001" }],
  [{ flightNumber: "TK0001D" }, { operatingFlightNumber: "TK0001D" }],
  [{ flightNumber: "A30991" }, { operatingCarrierCode: "A3" }],
  [{ flightNumber: "TBZ6602" }, { operatingCarrierCode: "TBZ" }],
  [{ gate: "-" }, { gate: null }],
  [{ gate: null }, { gate: null }],
  [{ gate: " G10A\u0000" }, { gate: "G10A" }],
  [{ estimatedDatetime: "" }, { estimatedTime: null }],
  [{ remarkCode: 7 }, { status: "scheduled" }],
  [
    { codeshare: ["JU8034", "sq 215", "JU8034", "TK0001", "", null] },
    { codeshares: [{ flightNumber: "JU8034" }, { flightNumber: "SQ0215" }] },
  ],
])("reads %j as %j", async (rowFields, expectedFields) => {
  await pollFeed([buildFeedRow(rowFields)]);

  expect(await api.getFlights()).toMatchObject([expectedFields]);
});

it.each([
  { flightNumber: "" },
  { flightNumber: null },
  { scheduledDatetime: "soon" },
  { scheduledDatetime: "2027-02-30T10:00:00", estimatedDatetime: "2027-01-09T15:00:00" },
  { estimatedDatetime: "15:00" },
  { toCityCode: "" },
  { gate: { name: "A11" } },
  { remark: "x".repeat(101) },
])("skips a row with %o and loads the rest", async (rowFields) => {
  await pollFeed([buildFeedRow({ flightNumber: "TK0003", ...rowFields }), buildFeedRow()]);

  expect(await api.getFlights()).toMatchObject([{ operatingFlightNumber: "TK0001" }]);
  expect(await readFeedStatus(database)).toMatchObject({ skippedRowCount: 1, lastError: null });
});

it("logs the flight number and the invalid field of a skipped row", async () => {
  await pollFeed([buildFeedRow({ toCityCode: "" })]);

  expect(logEntries).toMatchObject([
    { examples: [{ flightNumber: "TK0001", detail: "toCityCode: expected an airport code" }] },
  ]);
});

it("stores a flight once when both scopes list it", async () => {
  await pollFeed([buildFeedRow(), buildFeedRow({ isInternational: 0 })]);

  expect(await api.getFlights()).toMatchObject([{ scope: "international" }]);
});
