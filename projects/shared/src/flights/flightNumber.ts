// A three-letter ICAO code or a two-character IATA code, up to four digits, and an optional letter.
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])0*(\d{1,4})([A-Z]?)$/;
const PADDED_DIGIT_COUNT = 4;

export interface FlightNumberParts {
  carrierCode: string;
  /** Without leading zeros. */
  digits: string;
  suffix: string;
}

/** Ignores case, spaces and hyphens. Returns null when `text` is not a flight number. */
export function parseFlightNumber(text: string): FlightNumberParts | null {
  const match = FLIGHT_NUMBER_PATTERN.exec(text.replace(/[\s-]/g, "").toUpperCase());
  if (!match) return null;
  const [, carrierCode = "", digits = "", suffix = ""] = match;
  return { carrierCode, digits, suffix };
}

/** Pads as the airport's board does: TK0001. */
export function formatFlightNumber({ carrierCode, digits, suffix }: FlightNumberParts): string {
  return carrierCode + digits.padStart(PADDED_DIGIT_COUNT, "0") + suffix;
}
