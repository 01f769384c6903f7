import { isFlightRelevant } from "../flights";
import type { Flight } from "../models";
import { getMinutesBetween, JOURNEY_MINUTES } from "./durations";

export interface Connection<Leg> {
  /** Stable for a pair of flights, so that the traveller's answer can be stored under it. */
  id: string;
  arrival: Leg;
  departure: Leg;
}

// Scheduled times are compared, so that a pair is kept when a delay makes the arrival the later one.
function isWithinConnectionWindow(arrival: Flight, departure: Flight): boolean {
  const minutes = getMinutesBetween(arrival.scheduledTime, departure.scheduledTime);
  return minutes > 0 && minutes <= JOURNEY_MINUTES.maxConnection;
}

/**
 * Returns each pair of an arrival and a departure that follows it within 24 h, soonest departure
 * first. A pair is dropped when its departure is no longer relevant.
 */
export function findConnections<Leg extends { flight: Flight }>(
  legs: readonly Leg[],
  now: Date,
): Connection<Leg>[] {
  const sortedLegs = [...legs].sort((first, second) =>
    getMinutesBetween(second.flight.scheduledTime, first.flight.scheduledTime),
  );
  const arrivals = sortedLegs.filter(({ flight }) => flight.direction === "arrival");
  return sortedLegs
    .filter(({ flight }) => flight.direction === "departure" && isFlightRelevant(flight, now))
    .flatMap((departure) =>
      arrivals
        .filter((arrival) => isWithinConnectionWindow(arrival.flight, departure.flight))
        .map((arrival) => ({
          id: `${arrival.flight.id}:${departure.flight.id}`,
          arrival,
          departure,
        })),
    );
}
