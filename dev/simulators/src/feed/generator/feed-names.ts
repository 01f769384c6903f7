import airlines from "@leylek/server/content/airlines.json" with { type: "json" };
import airports from "@leylek/server/content/airports.json" with { type: "json" };
import { toUpperCaseInLanguage } from "@leylek/shared";

/** The board adds the airport code to the name of these cities. */
const AIRPORTS_WITH_CODE_SUFFIX = ["CDG", "ORY", "JFK", "EWR", "LHR", "LGW", "SVO", "VKO"];

const UNTRIMMED_CITY_NAMES = { BER: "BERLIN ", COV: "ÇUKUROVA ", MXP: "MİLANO " };

const AIRLINE_NAMES = new Map<string | null, string>([
  ...airlines.map(({ iata, en }) => [iata, en] as const),
  ["JU", "AIR SERBIA"],
  ["XX", "Example Air"],
]);

const CITY_NAMES = new Map([
  ...airports.map(({ code, tr }) => [code, toUpperCaseInLanguage(tr, "tr")] as const),
  ...Object.entries(UNTRIMMED_CITY_NAMES),
]);

export function getFeedAirlineName(carrierCode: string): string {
  const name = AIRLINE_NAMES.get(carrierCode);
  if (!name) throw new Error(`airlines.json lacks carrierCode "${carrierCode}"`);
  return name;
}

export function getFeedCityName(airportCode: string): string {
  const name = CITY_NAMES.get(airportCode);
  if (!name) throw new Error(`airports.json lacks airportCode "${airportCode}"`);
  return AIRPORTS_WITH_CODE_SUFFIX.includes(airportCode) ? `${name} (${airportCode})` : name;
}
