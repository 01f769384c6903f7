import { isFlightPending } from "../flights";
import type { Flight, FlightChangeEvent } from "../models";

/**
 * Returns the first scheduled time in `changeEvents`, which are oldest first. Returns null unless
 * `flight` is pending and now has a different one.
 */
export function getOriginalScheduledTime(
  flight: Flight,
  changeEvents: FlightChangeEvent[],
  now: Date,
): string | null {
  const originalTime = changeEvents.find(({ field }) => field === "scheduledTime")?.previousValue;
  if (!originalTime || !isFlightPending(flight, now)) return null;
  return Date.parse(originalTime) === Date.parse(flight.scheduledTime) ? null : originalTime;
}
