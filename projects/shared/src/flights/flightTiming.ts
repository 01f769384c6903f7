import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { Flight, FlightStatus } from "../models";

/** A flight whose estimate is at least this far behind its schedule is late. */
export const DELAY_THRESHOLD_MINUTES = 10;

const PENDING_GRACE_MS = millisecondsInHour;
const DISRUPTION_RELEVANCE_MS = 6 * millisecondsInHour;
const STALE_DATA_AGE_MS = 5 * millisecondsInMinute;

const FINISHED_STATUSES = new Set<FlightStatus>([
  "departed",
  "landed",
  "baggage",
  "cancelled",
  "diverted",
]);

type FlightTimes = Pick<Flight, "scheduledTime" | "estimatedTime" | "actualTime">;
type FlightProgress = FlightTimes & Pick<Flight, "status">;

export function getEffectiveTime(flight: FlightTimes): string {
  return flight.actualTime ?? flight.estimatedTime ?? flight.scheduledTime;
}

export function getEffectiveMs(flight: FlightTimes): number {
  return Date.parse(getEffectiveTime(flight));
}

/** Negative for an early flight. */
export function getDelayMinutes(flight: FlightTimes): number {
  const delayMs = getEffectiveMs(flight) - Date.parse(flight.scheduledTime);
  return Math.round(delayMs / millisecondsInMinute);
}

export function isFlightLate(flight: FlightTimes): boolean {
  return getDelayMinutes(flight) >= DELAY_THRESHOLD_MINUTES;
}

export function isFlightFinished(flight: Pick<Flight, "status">): boolean {
  return FINISHED_STATUSES.has(flight.status);
}

export function isCancelledOrDiverted(flight: Pick<Flight, "status">): boolean {
  return flight.status === "cancelled" || flight.status === "diverted";
}

/** Returns the epoch time until which `flight` ranks with the pending flights, or 0 for never. */
export function getRelevanceEndMs(flight: FlightProgress): number {
  if (isCancelledOrDiverted(flight)) {
    return Date.parse(flight.scheduledTime) + DISRUPTION_RELEVANCE_MS;
  }
  return isFlightFinished(flight) ? 0 : getEffectiveMs(flight) + PENDING_GRACE_MS;
}

/** True for a pending flight, and for a cancelled or diverted one until 6 h after its schedule. */
export function isFlightRelevant(flight: FlightProgress, now: Date): boolean {
  return now.getTime() < getRelevanceEndMs(flight);
}

/** True while the feed still expects `flight`. */
export function isFlightPending(flight: FlightProgress, now: Date): boolean {
  return !isFlightFinished(flight) && isFlightRelevant(flight, now);
}

/** `feedCheckedAt` is null when the server has never read the feed. */
export function isFlightDataStale(feedCheckedAt: string | null, now: Date): boolean {
  return feedCheckedAt === null || now.getTime() - Date.parse(feedCheckedAt) > STALE_DATA_AGE_MS;
}
