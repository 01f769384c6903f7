import { getEffectiveMs } from "../flights";
import type { Flight } from "../models";
import { assessConnection, type ConnectionLeg } from "./connectionAssessment";
import { getGateDeadline } from "./deadlines";
import { hasLongDelay, isBeforeBoarding } from "./flightPhase";

/** Airports that are listed under their own town and serve a larger city. */
const CITY_NAMES_BY_AIRPORT_CODE: Partial<Record<string, string>> = {
  BGY: "Milan",
  CRL: "Brussels",
  EWR: "New York",
};

/** True for a departure that is cancelled, or 2 h or more late. */
export function isDepartureDisrupted(flight: Flight): boolean {
  if (flight.direction !== "departure") return false;
  return flight.status === "cancelled" || hasLongDelay(flight);
}

function getCityName(flight: Flight): string {
  return CITY_NAMES_BY_AIRPORT_CODE[flight.airportCode] ?? flight.cityName.en;
}

function isSameCity(first: Flight, second: Flight): boolean {
  return first.countryCode === second.countryCode && getCityName(first) === getCityName(second);
}

function canConnect(inboundLeg: ConnectionLeg, departure: Flight, now: Date): boolean {
  const onwardLeg = { ...inboundLeg, flight: departure };
  return assessConnection(inboundLeg, onwardLeg, now).verdict !== "insufficient";
}

/**
 * Returns the `candidates` to any airport of the city of `flight` that leave at or after its
 * scheduled time and can still be reached, soonest first. Empty once `flight` has departed.
 * With `inboundLeg`, a candidate must also leave time for the transfer from that arrival.
 */
export function findLaterFlights(
  candidates: readonly Flight[],
  flight: Flight,
  now: Date,
  inboundLeg?: ConnectionLeg,
): Flight[] {
  if (flight.status === "departed") return [];
  return candidates
    .filter(
      (candidate) =>
        candidate.id !== flight.id &&
        isSameCity(candidate, flight) &&
        getEffectiveMs(candidate) >= Date.parse(flight.scheduledTime) &&
        isBeforeBoarding(candidate, now) &&
        now.getTime() < Date.parse(getGateDeadline(candidate)) &&
        (!inboundLeg || canConnect(inboundLeg, candidate, now)),
    )
    .sort((first, second) => getEffectiveMs(first) - getEffectiveMs(second));
}
