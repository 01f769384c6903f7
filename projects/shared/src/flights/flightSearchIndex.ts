import type { Airline, CodeshareRef, Flight } from "../models";
import { listSearchTerms } from "../text";
import { AIRPORT_ALIASES } from "./airportAliases";
import { findAirline, getOperatingCarrier } from "./carriers";
import { sortFlights } from "./flightListing";
import { getRelevanceEndMs } from "./flightTiming";

export interface FlightSearchResult {
  flight: Flight;
  /** The partner's number that matched, or null when the flight itself matched. */
  codeshare: CodeshareRef | null;
}

/** One number of a flight: the operating number or a codeshare. */
export interface SearchEntry {
  result: FlightSearchResult;
  /** The index of the flight in scheduled order. */
  flightIndex: number;
  /** The number without its carrier code and leading zeros, in lower case. */
  numberKey: string;
  relevanceEndMs: number;
}

export interface FlightSearchIndex {
  flightCount: number;
  entries: SearchEntry[];
  /** Keyed by lower-case IATA and ICAO code. */
  entriesByCarrier: Map<string, SearchEntry[]>;
  /** The entries of each airline and of each airport, with the terms that find them. */
  namedGroups: { terms: string[]; entries: SearchEntry[] }[];
}

interface EntryGroup {
  names: string[];
  entries: SearchEntry[];
}

function createEntry(
  result: FlightSearchResult,
  flightIndex: number,
  relevanceEndMs: number,
): SearchEntry {
  const { carrierCode, flightNumber } = result.codeshare ?? getOperatingCarrier(result.flight);
  const numberKey = flightNumber.slice(carrierCode.length).replace(/^0+/, "").toLowerCase();
  return { result, flightIndex, numberKey, relevanceEndMs };
}

function addToGroup(
  groups: Map<string, EntryGroup>,
  key: string,
  listNames: () => string[],
  entry: SearchEntry,
): void {
  const group = groups.get(key);
  if (group) group.entries.push(entry);
  else groups.set(key, { names: listNames(), entries: [entry] });
}

function listAirportNames({ airportCode, cityName }: Flight): string[] {
  return [airportCode, cityName.en, cityName.tr, ...(AIRPORT_ALIASES[airportCode] ?? [])];
}

export function createFlightSearchIndex(
  flights: readonly Flight[],
  airlines: readonly Airline[],
): FlightSearchIndex {
  const entries = sortFlights(flights).flatMap((flight, flightIndex) => {
    const relevanceEndMs = getRelevanceEndMs(flight);
    return [null, ...flight.codeshares].map((codeshare) =>
      createEntry({ flight, codeshare }, flightIndex, relevanceEndMs),
    );
  });

  const carrierGroups = new Map<string, EntryGroup>();
  const airportGroups = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const { flight, codeshare } = entry.result;
    const { carrierCode, airlineName } = codeshare ?? getOperatingCarrier(flight);
    addToGroup(carrierGroups, carrierCode, () => [airlineName], entry);
    const airportKey = flight.airportCode + flight.cityName.en;
    addToGroup(airportGroups, airportKey, () => listAirportNames(flight), entry);
  }

  const entriesByCarrier = new Map<string, SearchEntry[]>();
  for (const [carrierCode, group] of carrierGroups) {
    const airline = findAirline(airlines, carrierCode);
    if (airline) group.names.push(airline.name.en, airline.name.tr);
    for (const code of new Set([carrierCode, airline?.iataCode, airline?.icaoCode])) {
      if (!code) continue;
      const key = code.toLowerCase();
      entriesByCarrier.set(key, group.entries.concat(entriesByCarrier.get(key) ?? []));
    }
  }

  const namedGroups = [...carrierGroups.values(), ...airportGroups.values()].map((group) => ({
    terms: [...new Set(group.names)].flatMap(listSearchTerms),
    entries: group.entries,
  }));
  return { flightCount: flights.length, entries, entriesByCarrier, namedGroups };
}
