import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { Flight, ScopeFilter } from "../models";
import { getAirportDate, getAirportMidnight } from "../time";
import { getEffectiveMs, isFlightPending, isFlightRelevant } from "./flightTiming";

const TODAY_LOOKAHEAD_MS = 6 * millisecondsInHour;

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The order of every flight list. All API times carry +03:00, so they sort as text. */
export function sortFlights(flights: readonly Flight[]): Flight[] {
  return [...flights].sort(
    (first, second) =>
      compareText(first.scheduledTime, second.scheduledTime) ||
      compareText(first.operatingFlightNumber, second.operatingFlightNumber) ||
      compareText(first.id, second.id),
  );
}

export function isFlightInScope(flight: Flight, scope: ScopeFilter): boolean {
  return scope === "all" || flight.scope === scope;
}

function getDayStartMs(now: Date): number {
  return getAirportMidnight(getAirportDate(now)).getTime();
}

/**
 * Returns today's flights, yesterday's that are pending or whose effective time falls today, and
 * those of the next 6 h, in scheduled order.
 */
export function selectTodayFlights(flights: readonly Flight[], now: Date): Flight[] {
  const startMs = getDayStartMs(now);
  const lastMs = Math.max(startMs + millisecondsInDay - 1, now.getTime() + TODAY_LOOKAHEAD_MS);
  return sortFlights(
    flights.filter((flight) => {
      const scheduledMs = Date.parse(flight.scheduledTime);
      if (scheduledMs >= startMs) return scheduledMs <= lastMs;
      return isFlightPending(flight, now) || getEffectiveMs(flight) >= startMs;
    }),
  );
}

export function selectTomorrowFlights(flights: readonly Flight[], now: Date): Flight[] {
  const tomorrow = getAirportDate(now, 1);
  return sortFlights(flights.filter((flight) => getAirportDate(flight.scheduledTime) === tomorrow));
}

/** Returns the flights from today onwards, and the earlier ones that are still relevant. */
export function selectSearchableFlights(flights: readonly Flight[], now: Date): Flight[] {
  const startMs = getDayStartMs(now);
  return flights.filter(
    (flight) =>
      Date.parse(flight.scheduledTime) >= startMs ||
      getEffectiveMs(flight) >= startMs ||
      isFlightRelevant(flight, now),
  );
}
