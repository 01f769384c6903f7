import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { getDelayMinutes, getEffectiveMs, isFlightPending, isFlightRelevant } from "../flights";
import type { Flight } from "../models";
import type { SavedFlight } from "./savedFlight";

const MAX_HOME_FLIGHT_COUNT = 3;
const LANDED_RELEVANCE_MS = 2 * millisecondsInHour;

function hasLanded(flight: Flight): boolean {
  return flight.status === "landed" || flight.status === "baggage";
}

function hasLandedRecently(flight: Flight, now: Date): boolean {
  return hasLanded(flight) && now.getTime() < getEffectiveMs(flight) + LANDED_RELEVANCE_MS;
}

/** A flight that is delayed or still boarding is expected later even without an estimate. */
function isFlightPast(flight: Flight, now: Date): boolean {
  const isExpectedLater =
    getDelayMinutes(flight) > 0 || flight.status === "delayed" || flight.status === "boarding";
  if (isExpectedLater && isFlightPending(flight, now)) return false;
  return now.getTime() > Date.parse(flight.scheduledTime);
}

function selectSoonestFirst(
  savedFlights: readonly SavedFlight[],
  predicate: (flight: Flight) => boolean,
): SavedFlight[] {
  return savedFlights
    .filter(({ flight }) => predicate(flight))
    .sort(
      (first, second) =>
        getEffectiveMs(first.flight) - getEffectiveMs(second.flight) ||
        first.savedNumber.localeCompare(second.savedNumber),
    );
}

/** True 24 h after the scheduled time, unless a long delay still keeps `flight` on Home. */
export function isSavedFlightExpired(flight: Flight, now: Date): boolean {
  if (isFlightPending(flight, now) || hasLandedRecently(flight, now)) return false;
  return now.getTime() >= Date.parse(flight.scheduledTime) + millisecondsInDay;
}

/** `upcoming` has the soonest flight first, and `past` the most recent. */
export function groupSavedFlights(
  savedFlights: readonly SavedFlight[],
  now: Date,
): { upcoming: SavedFlight[]; past: SavedFlight[] } {
  return {
    upcoming: selectSoonestFirst(savedFlights, (flight) => !isFlightPast(flight, now)),
    past: selectSoonestFirst(savedFlights, (flight) => isFlightPast(flight, now)).reverse(),
  };
}

/**
 * Returns up to three flights: the pending ones, soonest first, then arrivals until 2 h after they
 * land, then the others, most recent first.
 */
export function selectHomeFlights(savedFlights: readonly SavedFlight[], now: Date): SavedFlight[] {
  const relevant = selectSoonestFirst(savedFlights, (flight) => isFlightRelevant(flight, now));
  const landed = selectSoonestFirst(savedFlights, (flight) => hasLandedRecently(flight, now));
  const others = selectSoonestFirst(
    savedFlights,
    (flight) => !isFlightRelevant(flight, now) && !hasLanded(flight),
  );
  return [...relevant, ...landed.reverse(), ...others.reverse()].slice(0, MAX_HOME_FLIGHT_COUNT);
}
