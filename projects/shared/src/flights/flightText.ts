import type { Direction, Flight, Language } from "../models";
import { getLocalizedText } from "../text";

// A Turkish suffix depends on how the city's name is pronounced, so the templates attach none.
const ROUTE_TEMPLATES: Record<Language, Record<Direction, (city: string) => string>> = {
  en: { departure: (city) => `to ${city}`, arrival: (city) => `from ${city}` },
  tr: { departure: (city) => `${city} gidiş`, arrival: (city) => `${city} geliş` },
};

/** Returns "TK0001 to New York". `flightNumber` is the operating number or a codeshare. */
export function formatFlightTitle(
  flight: Flight,
  flightNumber: string,
  language: Language,
): string {
  const city = getLocalizedText(flight.cityName, language);
  return `${flightNumber} ${ROUTE_TEMPLATES[language][flight.direction](city)}`;
}

/** Returns the path of a flight in the app's deep links and, after the language, on the web. */
export function getFlightPath(flightId: string, flightNumber: string): string {
  return `flights/${encodeURIComponent(flightId)}?flightNumber=${encodeURIComponent(flightNumber)}`;
}
