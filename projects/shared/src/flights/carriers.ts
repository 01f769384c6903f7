import type { Airline, CodeshareRef, Flight } from "../models";

/** Returns the operating carrier in the shape of a codeshare, so that code can treat both alike. */
export function getOperatingCarrier(flight: Flight): CodeshareRef {
  return {
    carrierCode: flight.operatingCarrierCode,
    flightNumber: flight.operatingFlightNumber,
    airlineName: flight.airlineName,
    logoUrl: flight.logoUrl,
  };
}

/** Returns the codeshare with `flightNumber`, or else the operating carrier. */
export function getCarrierByNumber(flight: Flight, flightNumber: string | undefined): CodeshareRef {
  const codeshare = flight.codeshares.find((candidate) => candidate.flightNumber === flightNumber);
  return codeshare ?? getOperatingCarrier(flight);
}

/** The feed names most carriers by IATA code and a few by ICAO code. */
export function findAirline(
  airlines: readonly Airline[],
  carrierCode: string,
): Airline | undefined {
  return airlines.find(
    ({ iataCode, icaoCode }) => iataCode === carrierCode || icaoCode === carrierCode,
  );
}
