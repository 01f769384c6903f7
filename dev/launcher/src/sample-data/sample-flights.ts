import type { FixtureData } from "@leylek/fixtures/server";
import { drawLogo } from "@leylek/server/airlines/airline-logo";
import airlineTable from "@leylek/server/content/airlines.json" with { type: "json" };
import { mergeFeedRow } from "@leylek/server/flights/flight-merge";
import { type StoredFlight, toFlight } from "@leylek/server/flights/stored-flight";
import { renderPng } from "@leylek/server/media/image-task";
import { getMediaUrl } from "@leylek/server/media/media-store";
import { type Airline, getAirportDate } from "@leylek/shared";
import type { WireRow } from "@leylek/simulators/feed";

import { parseWireRow } from "../wire-row";

const FICTIONAL_AIRLINE = { iata: "XX", icao: null, en: "Example Air", tr: null, icon: undefined };

const AIRLINES = [...airlineTable, FICTIONAL_AIRLINE].map(({ iata, icao, en, tr, icon }) => ({
  code: iata,
  iataCode: iata,
  icaoCode: icao,
  name: { en, tr: tr ?? en },
  logoFileName: `logo-${iata}.png`,
  isMonogram: !icon,
  version: 1,
  icon,
}));

const AIRLINES_BY_CODE = new Map(AIRLINES.map((airline) => [airline.code, airline]));

export const LOGO_MEDIA: FixtureData["media"] = Object.fromEntries(
  AIRLINES.map(({ logoFileName, code, icon }) => [
    logoFileName,
    async () => ({
      contentType: "image/png",
      content: await renderPng(await drawLogo(code, icon)),
    }),
  ]),
);

type FlightData = Pick<FixtureData, "flights" | "changeEventsByFlightId">;

export function listSampleAirlines(publicUrl: string): Airline[] {
  return AIRLINES.map(({ iataCode, icaoCode, name, logoFileName }) => ({
    iataCode,
    icaoCode,
    name,
    logoUrl: getMediaUrl(publicUrl, logoFileName),
  }));
}

/**
 * Returns a function that maps feed rows by the server's rules. It compares each flight with its
 * state at the previous call, which gives the previous gate and the change events.
 */
export function createFlightMapper(publicUrl: string): (rows: WireRow[], now: Date) => FlightData {
  let flightsById = new Map<string, StoredFlight>();

  function mergeRow(wireRow: WireRow, now: Date): StoredFlight | undefined {
    const row = parseWireRow(wireRow);
    // The id is the same in every run, so a saved flight survives a restart of the fixture server.
    const id = `${row.flightNumber}-${getAirportDate(row.scheduledTime)}`;
    const storedFlight = flightsById.get(id);
    const changedFlight = mergeFeedRow(row, storedFlight, 0, now);
    return changedFlight ? { ...changedFlight, id } : storedFlight;
  }

  return (rows, now) => {
    const flights = rows.flatMap((row) => mergeRow(row, now) ?? []);
    flightsById = new Map(flights.map((flight) => [flight.id, flight]));
    return {
      flights: flights.map((flight) => toFlight(flight, AIRLINES_BY_CODE, publicUrl)),
      changeEventsByFlightId: Object.fromEntries(
        flights.map(({ id, changeEvents }) => [id, changeEvents]),
      ),
    };
  };
}
