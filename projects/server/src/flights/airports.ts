import type { Flight } from "@leylek/shared";

import airportTable from "../../content/airports.json" with { type: "json" };

const AIRPORTS_BY_CODE = new Map(airportTable.map((airport) => [airport.code, airport]));

/** An airport that content/airports.json lacks has `feedCityName` in both languages. */
export function describeAirport(
  airportCode: string,
  feedCityName: string,
): Pick<Flight, "cityName" | "countryCode"> {
  const airport = AIRPORTS_BY_CODE.get(airportCode);
  if (!airport) return { cityName: { en: feedCityName, tr: feedCityName }, countryCode: null };
  return { cityName: { en: airport.en, tr: airport.tr }, countryCode: airport.country };
}
