import { isFlightRelevant, sortFlights } from "../flights";
import type { Flight } from "../models";
import { getMinutesBetween, JOURNEY_MINUTES } from "./durations";

export interface Connection {
  /** Stable for a pair of flights, so that the traveller's answer can be stored under it. */
  id: string;
  arrival: Flight;
  departure: Flight;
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
export function findConnections(flights: readonly Flight[], now: Date): Connection[] {
  const sortedFlights = sortFlights(flights);
  const arrivals = sortedFlights.filter((flight) => flight.direction === "arrival");
  return sortedFlights
    .filter((flight) => flight.direction === "departure" && isFlightRelevant(flight, now))
    .flatMap((departure) =>
      arrivals
        .filter((arrival) => isWithinConnectionWindow(arrival, departure))
        .map((arrival) => ({ id: `${arrival.id}:${departure.id}`, arrival, departure })),
    );
}
